import fc from 'fast-check';

import { KIB } from '@/base/bytes';
import { describeFirmware, FIRMWARE_KINDS } from '@/firmware/describe';
import { containerOf, refusalFor } from '@/firmware/foreign';
import { applyFlashOptions } from '@/firmware/patchHeader';
import {
  buildEsp8266Image,
  buildFilesystem,
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  OTA_TABLE,
} from '@dev/images';

import { app, at, base, bootloader, reviewOn } from './reviewOn';

const SMALL_TABLE = OTA_TABLE.map((row, i) =>
  i < 2 ? row : { ...row, offset: (i - 1) * 0x10000, sizeBytes: 0x10000 },
);
const flash = buildMerged([
  ...base(SMALL_TABLE),
  at(0x9000, app({ sizeBytes: KIB })),
  at(0xe000, buildOtadata(1)),
  at(0x10000, app()),
  at(0x20000, app()),
]);
const sdkApp = Uint8Array.of(
  0xea,
  4,
  0,
  1,
  4,
  0,
  0x10,
  0x40,
  ...new Uint8Array(8),
  ...buildEsp8266Image(),
);
const SEEDS = [
  flash,
  flash.subarray(0x1000),
  app(),
  bootloader(),
  buildEsp8266Image(),
  sdkApp,
  buildPartitionTable(SMALL_TABLE),
  buildOtadata(0),
  buildFilesystem(16 * KIB),
];

// Random bytes stop at the first magic number, so most inputs are sound files with broken headers.
const inHeader = fc
  .tuple(
    fc.constantFrom(0, 0, 0x1000, 0x7000, 0x8000, 0xe000, 0x10000),
    fc.oneof(fc.nat(40), fc.nat(255)),
  )
  .map(([start, offset]) => start + offset);
const edits = fc.array(fc.tuple(inHeader, fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff))), {
  maxLength: 6,
});
const broken = (seeds) =>
  fc
    .tuple(fc.constantFrom(...seeds), edits, fc.oneof(inHeader, fc.constant(Infinity)))
    .map(([seed, changes, length]) => {
      const bytes = seed.slice(0, length);
      for (const [offset, value] of changes) bytes[offset] = value;
      return bytes;
    });

const word = fc.oneof(
  fc.nat(0x60).map((n) => n * 0x1000),
  fc.nat(0x60000),
  fc.constant(0xffffffff),
);
const row = fc.record({
  label: fc.string({ unit: 'binary' }),
  type: fc.nat(2),
  subtype: fc.constantFrom(0, 2, 0x10, 0x11, 0x1f, 0x20, 0x82, 0xff),
  offset: word,
  sizeBytes: word,
});
const wildTable = fc
  .array(row, { minLength: 1, maxLength: 95 })
  .map((rows) => buildMerged([at(0, flash), ...base(rows)]));

const anyFile = fc.oneof(
  { arbitrary: broken(SEEDS), weight: 4 },
  wildTable,
  fc.uint8Array({ maxLength: 300, size: 'max' }),
);

const refusedClearly = (error) => expect(error).toMatchObject({ code: 'INPUT_REFUSED' });

test('any bytes are described, and patched without changing their length', () => {
  const options = { flashMode: 'dout', flashFreq: 'keep', flashSize: '4MB' };
  fc.assert(
    fc.property(anyFile, (bytes) => {
      const { kind, chipFamily = 'ESP32', address = 0 } = describeFirmware(bytes);
      expect(FIRMWARE_KINDS).toContain(kind);
      expect([refusalFor(bytes), containerOf(bytes)]).toContain(null);
      expect(applyFlashOptions(bytes, address, chipFamily, options).length).toBe(bytes.length);
    }),
    { seed: 6, numRuns: 1500 },
  );
});

test('any job on any board gets a review, and its fixes come to an end', async () => {
  const offset = fc.constantFrom('auto', 'auto', 0, 0x1000, 0x3000, 0x8000, 0x10000, 0x22000);
  const entries = fc.array(fc.record({ offset, bytes: anyFile }), { minLength: 1, maxLength: 2 });
  const board = fc.record({
    family: fc.constantFrom('ESP32', 'ESP32', 'ESP32', 'ESP8266'),
    contents: fc.oneof(fc.constant(flash), broken([flash]), anyFile).map((bytes) => [at(0, bytes)]),
    flashSizeBytes: fc.constant(512 * KIB),
  });
  await fc.assert(
    fc.asyncProperty(board, entries, fc.boolean(), (target, files, eraseAll) =>
      reviewOn(target, files, { eraseAll }).then((first) => {
        let outcome = first;
        for (let taps = 0; outcome.findings.some(({ fix }) => fix); taps++) {
          expect(taps).toBeLessThan(8);
          outcome = outcome.fix();
        }
        for (const { text } of first.findings) expect(text).not.toMatch(/undefined|NaN|Infinity/);
      }, refusedClearly),
    ),
    { seed: 6, numRuns: 1000 },
  );
});
