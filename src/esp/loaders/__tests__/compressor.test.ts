import { inflateSync } from 'node:zlib';

import { concatBytes, KIB, MIB } from '@/base/bytes';
import { Compressor } from '@/esp/loaders/compressor';
import { contentsOf } from '@/esp/region';
import { codeLike, noise } from '@dev/images';
import { VirtualClock } from '@dev/sim';

const FRAME_SIZE = 16 * KIB;
const regionOf = (bytes) => ({ offset: 0x9000, sizeBytes: bytes.length + 1000, bytes });

it.each([
  ['code', codeLike(300_001)],
  ['noise', noise(100_000)],
  ['zeros', new Uint8Array(MIB)],
  ['code between zeros', concatBytes([new Uint8Array(MIB), codeLike(90_000), new Uint8Array(MIB)])],
])(
  'makes one zlib stream of %s, in chunks that the chip can write in time',
  async (_kind, bytes) => {
    const region = regionOf(bytes);
    const compressor = new Compressor(region, FRAME_SIZE, new VirtualClock());
    const chunks = [];
    for (let chunk; (chunk = await compressor.next());) chunks.push(chunk);

    const inflated = inflateSync(concatBytes(chunks.map((chunk) => chunk.bytes)));
    expect(inflated.equals(contentsOf(region))).toBe(true);
    expect(chunks.at(-1).coveredBytes).toBe(region.sizeBytes);
    chunks.forEach((chunk, index) => {
      expect(chunk.bytes.length).toBeLessThanOrEqual(FRAME_SIZE);
      expect(chunk.coveredBytes - (chunks[index - 1]?.coveredBytes ?? 0)).toBeLessThanOrEqual(
        128 * KIB,
      );
    });
  },
);

it('gives the JS thread back while it works', async () => {
  let time = 0;
  const slowPhone = { now: () => (time += 5), schedule: jest.fn((_ms, resume) => resume()) };
  await new Compressor(regionOf(codeLike(100_000)), FRAME_SIZE, slowPhone).next();
  expect(slowPhone.schedule.mock.calls.length).toBeGreaterThan(3);
});
