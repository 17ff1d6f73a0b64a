import { MIB } from '@/base/bytes';
import { contentsOf } from '@/firmware/contents';
import { findDamage } from '@/firmware/damage';
import { buildBootloader, buildEsp8266Image, noise } from '@dev/images';
import { memoryProbe } from '@dev/images/memoryProbe';

const damageOf = (bytes, tools = {}) =>
  findDamage(bytes, contentsOf(bytes), { ...memoryProbe({}), ...tools });

test('the length and CRC that Arduino stamps into a sketch are not damage', async () => {
  const image = buildEsp8266Image();
  const stamp = image.subarray(0x1010, 0x1018);
  // As built, the checksum counts the stamp as zeros.
  image[image.length - 1] ^= stamp.reduce((sum, byte) => sum ^ byte);
  stamp.set(noise(8));
  expect(await damageOf(image)).toBeNull();
});

test('nor is a bootloader whose header was changed without its SHA-256', async () => {
  expect(await damageOf(buildBootloader({ family: 'ESP32-C3' }).fill(3, 2, 3))).toBeNull();
});

test('a large checksum lets other work run meanwhile', async () => {
  const pause = jest.fn();
  expect(await damageOf(buildEsp8266Image({ sizeBytes: MIB }), { pause })).toBeNull();
  expect(pause.mock.calls.length).toBeGreaterThanOrEqual(8);
});
