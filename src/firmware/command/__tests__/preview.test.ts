import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { CHIP_FAMILIES } from '@/esp/chips';
import { FLASH_FREQS, FLASH_MODES, FLASH_SIZES, KEEP_OPTIONS } from '@/firmware/flashOptions';

import { findCommands, readArgumentFile } from '../findCommands';
import { baseName } from '../paths';
import { esptoolCommand, fileNameOf, flashArgsFile } from '../preview';

const jobOf = (entries, rest = {}) => ({
  baud: 0,
  eraseAll: false,
  options: KEEP_OPTIONS,
  entries,
  ...rest,
});

test('lists the settings, then the offsets and files in order', () => {
  const entries = [
    { offset: 0x10000, name: 'app.bin' },
    { offset: 0, name: 'boot.bin' },
  ];
  const options = { flashMode: 'dio', flashFreq: 'keep', flashSize: '4MB' };
  expect(
    esptoolCommand(
      jobOf(entries, { chipFamily: 'ESP32-C3', baud: 921600, eraseAll: true, options }),
    ),
  ).toBe(
    'esptool --chip esp32c3 --baud 921600 write-flash --flash-mode dio --flash-size 4MB --erase-all 0x10000 app.bin 0x0 boot.bin',
  );
});

test.each([
  ['my app (1).bin', 'my app (1).bin'],
  [`it's "new".bin`, `it's "new".bin`],
  ['$HOME `date` $(date) *.bin', '$HOME `date` $(date) *.bin'],
  ['--erase-all', './--erase-all'],
  ['@args', './@args'],
  ['~', '~'],
  ['../up\n.bin', '.._up_.bin'],
])('a shell hands %j to esptool as one literal file', (name, argument) => {
  const script = `esptool() { printf '%s\\n' "$@"; }; ${esptoolCommand(jobOf([{ offset: 0, name }]))}`;
  expect(execFileSync('sh', ['-c', script], { encoding: 'utf8' })).toBe(
    `write-flash\n0x0\n${argument}\n`,
  );
});

test('different files with one name get a folder each, and one file keeps one path', () => {
  const entry = (offset, md5) => ({ offset, name: 'fw.bin', md5: md5.repeat(32) });
  expect(esptoolCommand(jobOf([entry(0, 'a'), entry(0x1000, 'b')]))).toContain(
    '0x0 aaaaaaaa/fw.bin 0x1000 bbbbbbbb/fw.bin',
  );
  expect(esptoolCommand(jobOf([entry(0, 'a'), entry(0x1000, 'a')]))).toContain(
    '0x0 fw.bin 0x1000 fw.bin',
  );
});

test('any preview, and any flash_args, reads back as the same job', () => {
  const awkward = fc.constantFrom(
    ...` '"\\$%!^\`#@-–—,;&|<>()[]“”‘’.é`,
    '0x10',
    '.bin',
    '%~dp0',
    ' write-flash ',
  );
  const name = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })),
    minLength: 1,
  });
  const job = fc.record({
    chipFamily: fc.constantFrom(undefined, ...CHIP_FAMILIES),
    baud: fc.constantFrom(0, 460800),
    eraseAll: fc.boolean(),
    options: fc.record({
      flashMode: fc.constantFrom(...FLASH_MODES),
      flashFreq: fc.constantFrom(...FLASH_FREQS),
      flashSize: fc.constantFrom(...FLASH_SIZES),
    }),
    entries: fc.array(fc.record({ offset: fc.nat(4095).map((n) => n * 4096), name }), {
      minLength: 1,
    }),
  });
  fc.assert(
    fc.property(job, (given) => {
      const commands = findCommands(esptoolCommand(given));
      expect(commands.map(({ chipFamily }) => chipFamily)).toEqual([given.chipFamily]);
      for (const { problem, options, eraseAll, parts } of [
        commands[0],
        readArgumentFile(flashArgsFile(given)),
      ]) {
        expect([problem, options, eraseAll]).toEqual([undefined, given.options, given.eraseAll]);
        expect(parts.map(({ offset, path }) => [offset, baseName(path)])).toEqual(
          given.entries.map((entry) => [entry.offset, fileNameOf(entry.name)]),
        );
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
