import { KIB, MIB } from '@/base/bytes';
import { chipByImageId, CHIPS } from '@/esp/chips';
import { flashSizeOf } from '@/esp/spiFlash';

it.each(CHIPS.map((chip) => [chip.family, chip]))(
  '%s has an id of its own and a stub',
  (_family, chip) => {
    expect(chipByImageId(chip.imageId)).toBe(chip);
    for (const revision of [0, 300]) {
      expect(chip.stub(revision)).toMatchObject({
        text: expect.any(String),
        data: expect.any(String),
        entry: expect.any(Number),
      });
    }
  },
);

it.each([
  ['GigaDevice GD25Q32', 0x1640c8, 4 * MIB],
  ['Winbond W25Q20', 0x1250ef, 256 * KIB],
  ['Winbond W25Q512', 0x2040ef, 64 * MIB],
  ['Macronix octal', 0x3980c2, 32 * MIB],
  ['Adesto AT25SF081', 0x01851f, MIB],
  ['a bus that floats high', 0xffffff, null],
  ['a bus that is held low', 0, null],
])('sizes the flash id of %s', (_part, id, sizeBytes) => {
  expect(flashSizeOf(id)).toBe(sizeBytes);
});
