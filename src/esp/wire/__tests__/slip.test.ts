import fc from 'fast-check';

import { concatBytes } from '@/base/bytes';
import { encodeFrame, FrameDecoder } from '@/esp/wire/slip';

const awkwardBytes = fc
  .array(fc.oneof(fc.constantFrom(0xc0, 0xdb, 0xdc, 0xdd), fc.nat(255)), { minLength: 1 })
  .map((bytes) => Uint8Array.from(bytes));

it('escapes the two special bytes', () => {
  const frame = encodeFrame(Uint8Array.of(1, 0xc0, 0xdb));
  expect(Buffer.from(frame).toString('hex')).toBe('c001dbdcdbddc0');
});

it('finds a frame after any noise, however the stream is cut up', () => {
  fc.assert(
    fc.property(awkwardBytes, awkwardBytes, fc.nat(30), (noise, payload, cut) => {
      const stream = concatBytes([noise, encodeFrame(payload)]);
      const decoder = new FrameDecoder();
      const frames = [stream.slice(0, cut), stream.slice(cut)].flatMap((part) =>
        decoder.push(part),
      );
      expect(frames.at(-1)).toEqual(payload);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each([
  ['a bad escape', Uint8Array.of(0xc0, 1, 0xdb, 0, 2, 0xc0)],
  ['endless printing', concatBytes([new Uint8Array(100_000).fill(0x41), Uint8Array.of(0xc0)])],
])('makes no frame of %s', (_case, stream) => {
  expect(new FrameDecoder().push(stream)).toEqual([]);
});
