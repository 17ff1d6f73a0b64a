import { KIB, MIB } from '@/base/bytes';
import { parseAddress } from '@/firmware/address';
import { checkLayout } from '@/firmware/layoutCheck';

describe('parseAddress', () => {
  test.each([
    ['0x10000', 0x10000],
    [' 0XE000\n', 0xe000],
    ['e0000', 0xe0000],
    ['10000', 0x10000],
    ['0', 0],
  ])('reads %j', (text, address) => {
    expect(parseAddress(text)).toEqual({ address });
  });

  test.each([
    ['0x10010', '4 KiB aligned'],
    ['65536', '4 KiB aligned'],
    ['', 'Enter an address'],
    ['0x', 'Enter an address'],
    ['64K', 'hex digits'],
    ['-0x1000', 'hex digits'],
    ['0x1000 0', 'hex digits'],
    ['0x100000000', 'beyond'],
  ])('refuses %j', (text, cause) => {
    expect(parseAddress(text)).toEqual({ problem: expect.stringContaining(cause) });
  });
});

describe('checkLayout', () => {
  const entry = (id, offset, sizeBytes) => ({ id, name: `${id}.bin`, offset, sizeBytes });
  const problems = (entries, size = 4 * MIB) =>
    checkLayout(entries, size).map(({ code, entryIds }) => [code, ...entryIds].join(' '));

  test('entries may touch each other and the end of the flash', () => {
    expect(problems([entry('a', 0, MIB), entry('b', MIB, 3 * MIB)])).toEqual([]);
  });

  test('finds every overlap, in any order', () => {
    const entries = [entry('c', 0x3000, 1), entry('a', 0x1000, 8 * KIB + 1), entry('b', 0x2000, 1)];
    expect(problems(entries)).toEqual(['overlap a b', 'overlap a c']);
  });

  test('an overrun shows once the size is known', () => {
    const entries = [entry('a', 3 * MIB, MIB + 1)];
    expect([problems(entries), problems(entries, null)]).toEqual([['overrun a'], []]);
  });

  test('refuses an empty layout and an unaligned entry', () => {
    expect([problems([]), problems([entry('a', 0x10010, 1)])]).toEqual([
      ['empty'],
      ['unaligned a'],
    ]);
  });
});
