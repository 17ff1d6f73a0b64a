import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { dataRequest, parseReply, request } from '@/esp/wire/protocol';

const parse = (hex) => parseReply(Uint8Array.from(Buffer.from(hex, 'hex')));

it('frames a request as the ROM transcripts have it', () => {
  expect(bytesToHex(request('READ_REG', 0x40001000).frame)).toBe('c0000a04000000000000100040c0');
});

it('checksums the payload of a data block, and not its header', () => {
  const { frame } = dataRequest('MEM_DATA', 3, Uint8Array.of(0x0f, 0xf0));
  expect(bytesToHex(frame)).toBe(
    'c00007120010000000' + '02000000030000000000000000000000' + '0ff0c0',
  );
});

it.each([
  ['a ROM', '010a0400831df00000000000', { value: 0xf01d83, refusal: null }],
  ['the stub', '010a0200831df0000000', { value: 0xf01d83, refusal: null }],
  ['a ROM that refuses', '010804000707122001050000', { refusal: 0x05 }],
  ['a ROM whose last reason went stale', '010304000707122000070000', { refusal: null }],
  ['the stub when it refuses', '010e020000000000c300', { refusal: 0xc3 }],
])('reads the reply of %s', (_who, hex, reply) => {
  expect(parse(hex)).toMatchObject(reply);
});

it.each([
  ['an echo of the request', '000a04000000000000100040'],
  ['a reply that lost a byte', '010a0400831df000000000'],
  ['the greeting', '4f484149'],
])('takes %s for no reply', (_what, hex) => {
  expect(parse(hex)).toBeNull();
});

it('never reads past the end of a frame', () => {
  fc.assert(
    fc.property(fc.nat(12), fc.uint8Array({ maxLength: 16 }), (length, rest) => {
      const reply = parseReply(Uint8Array.of(1, 10, length, 0, ...rest));
      expect(reply?.data.length ?? 0).toBeLessThanOrEqual(rest.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
