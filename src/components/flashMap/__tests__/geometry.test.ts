import fc from 'fast-check';

import { KIB, MIB } from '@/base/bytes';
import { placeFlags } from '@/components/flashMap/addressFlags';
import { scaleMap } from '@/components/flashMap/mapScale';
import { describeMap } from '@/components/flashMap/regions';

const WIDTH = 300;
const region = (offset, sizeBytes, label = 'a.bin') => ({ offset, sizeBytes, label });

test('3 KiB stays visible on 16 MiB, and the rest stays to scale', () => {
  const regions = [region(0x1000, 26 * KIB), region(0x8000, 3 * KIB), region(0x10000, 8 * MIB)];
  const { spanOf, conflicts } = scaleMap(regions, 16 * MIB, WIDTH);
  const [bootloader, table, app] = regions.map(spanOf);

  expect(table.width).toBeGreaterThanOrEqual(4);
  expect(table.x).toBeGreaterThanOrEqual(bootloader.x + bootloader.width);
  expect(app.x).toBeGreaterThanOrEqual(table.x + table.width);
  expect(Math.abs(app.width - WIDTH / 2)).toBeLessThan(3);
  expect(conflicts).toEqual([]);
});

test('an overlap is marked where the regions meet', () => {
  const regions = [region(0x1000, 8 * KIB), region(0x2000, MIB)];
  const { spanOf, conflicts } = scaleMap(regions, 4 * MIB, WIDTH);
  expect(conflicts).toEqual([{ x: spanOf(regions[1]).x, width: expect.closeTo(4.3, 1) }]);
});

test('an overrun shows past the end without crowding out the flash', () => {
  const { spanOf, conflicts } = scaleMap([region(0x10000000, KIB)], 4 * MIB, WIDTH);
  expect(spanOf(region(0, 4 * MIB)).width).toBeGreaterThan(0.75 * WIDTH);
  expect(conflicts).toEqual([{ x: expect.closeTo(WIDTH - 4, 1), width: expect.closeTo(4, 1) }]);
});

const flagsAt = (poles) =>
  placeFlags(
    poles.map((pole) => ({ text: String(pole), pole, width: 60 })),
    WIDTH,
  );

test('every address of a usual table gets its label', () => {
  expect(flagsAt([0.3, 6, 10, 15, 20, 108, 196, 292])).toHaveLength(8);
});

test('labels never collide or leave the map', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(WIDTH), { minLength: 1, maxLength: 40 }), (poles) => {
      const flags = flagsAt(poles);
      expect(flags.length).toBeGreaterThan(0);
      for (const flag of flags) {
        expect(flag.x >= 0 && flag.x + flag.width <= WIDTH).toBe(true);
        expect(flags.filter(({ x, row }) => row === flag.row && Math.abs(x - flag.x) < 60)).toEqual(
          [flag],
        );
      }
    }),
    { seed: 3 },
  );
});

test('a screen reader hears what the colours show', () => {
  expect(describeMap([region(0x2000, MIB, 'b.bin'), region(0x1000, 8 * KIB)], MIB)).toBe(
    'Map of the 1 MiB flash. a.bin at 0x1000, 8 KiB, overlaps b.bin. b.bin at 0x2000, 1 MiB, overlaps a.bin, runs past the end.',
  );
});
