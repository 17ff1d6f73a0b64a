import { readFileSync } from 'node:fs';

import { concatBytes, KIB } from '@/base/bytes';
import { CHIP_FAMILIES } from '@/esp/chips';
import {
  buildEsp8266Image,
  buildFilesystem,
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  factoryFlash,
  noise,
  OTA_TABLE,
  SAFEBOOT_TABLE,
  updatedFlash,
} from '@dev/images';

import { app, at, auto, base, bootloader, reviewOn } from './reviewOn';

const healthy = { contents: factoryFlash('ESP32') };
const updated = { contents: updatedFlash('ESP32') };
const unasked = (...offsets) => ({ offsets, verdicts: [] });

const MOVED_TABLE = [
  { label: 'nvs', type: 1, subtype: 2, offset: 0xe000, sizeBytes: 0x6000 },
  { label: 'factory', type: 0, subtype: 0, offset: 0x20000, sizeBytes: 0x100000 },
];

describe('the right address, unasked', () => {
  test.each([
    ['ESP32', 0x1000],
    ['ESP32-S2', 0x1000],
    ['ESP32-C3', 0],
    ['ESP32-S3', 0],
    ['ESP32-C5', 0x2000],
    ['ESP32-P4', 0x2000],
  ])('a merged %s image goes where its first byte belongs', async (family, start) => {
    const parts = factoryFlash(family);
    expect(await reviewOn({ family }, [auto(buildMerged(parts, start))])).toMatchObject(
      unasked(start),
    );
    expect(await reviewOn({ family }, [auto(buildMerged(parts))])).toMatchObject(unasked(0));
  });

  test('an ESP8266 Arduino image goes at 0x0', async () => {
    expect(await reviewOn({ family: 'ESP8266' }, [auto(buildEsp8266Image())])).toMatchObject(
      unasked(0),
    );
  });

  test('an app passes over a recovery slot for the one that boots', async () => {
    const contents = [
      ...base(SAFEBOOT_TABLE),
      at(0xe000, buildOtadata(0)),
      at(0x10000, app()),
      at(0xe0000, app()),
    ];
    const outcome = await reviewOn({ contents }, [auto(app())]);
    expect(outcome).toMatchObject(unasked(0xe0000));
    expect(outcome.job.entries[0].addressReason).toContain('app0');
  });

  test('an app goes to the slot that otadata selects', async () => {
    expect(await reviewOn(updated, [auto(app())])).toMatchObject(unasked(0x150000));
  });

  test('an app with no descriptor is still an app', async () => {
    expect(await reviewOn(updated, [auto(app({ hasDescriptor: false }))])).toMatchObject(
      unasked(0x150000),
    );
  });

  test('a table at 0xD000 is found', async () => {
    const board = { contents: base(MOVED_TABLE, 0xd000) };
    expect(await reviewOn(board, [auto(app())])).toMatchObject(unasked(0x20000));
  });

  test('a moved table in the job outranks the old one that it leaves behind', async () => {
    expect(await reviewOn(healthy, [...base(MOVED_TABLE, 0xd000), auto(app())])).toMatchObject(
      unasked(0x1000, 0xd000, 0x20000),
    );
  });

  test('a filesystem image goes to its partition', async () => {
    expect(await reviewOn(updated, [auto(buildFilesystem(0x160000))])).toMatchObject(
      unasked(0x290000),
    );
  });

  test('the parts of a build follow its own table, in any order', async () => {
    const files = [
      app(),
      buildOtadata(0),
      buildFilesystem(64 * KIB),
      buildPartitionTable(SAFEBOOT_TABLE),
      bootloader(),
    ];
    expect(await reviewOn(updated, files.map(auto))).toMatchObject(
      unasked(0xe0000, 0xe000, 0x3b0000, 0x8000, 0x1000),
    );
  });

  test.each([
    ['data of no known kind', noise(8 * KIB)],
    ['a filesystem that the table has no room for', buildFilesystem(64 * KIB)],
  ])('only the user can place %s', async (_, bytes) => {
    await expect(reviewOn(healthy, [auto(bytes)])).rejects.toMatchObject({
      code: 'INPUT_REFUSED',
      message: expect.stringContaining('Enter the address'),
    });
  });
});

describe('a sound job asks nothing', () => {
  test.each(CHIP_FAMILIES)('the bundled sample on a healthy %s', async (family) => {
    const sample = readFileSync(`assets/samples/${family.toLowerCase().replace('-', '')}.bin`);
    const outcome = await reviewOn({ family, contents: factoryFlash(family) }, [auto(sample)]);
    expect(outcome).toMatchObject(unasked(family === 'ESP8266' ? 0 : 0x10000));
  });

  const arduino = [...base(OTA_TABLE), at(0xe000, buildOtadata(0)), at(0x10000, app())];
  const tableless = concatBytes([bootloader({ hasSha256: false }), noise(200 * KIB)]);

  test.each([
    ['data in free flash', healthy, [at(0x300000, noise(KIB))]],
    ['data in a data partition', healthy, [at(0x9000, noise(KIB))]],
    ['data in the unused end of an app slot', healthy, [at(0x110000, noise(KIB))]],
    ['data anywhere on a blank board', {}, [at(0, noise(64 * KIB))]],
    ['a blank file that wipes part of the settings', updated, [at(0xa000, buildOtadata(null))]],
    ['a whole Arduino build on an updated board', updated, arduino],
    ['a new bootloader', healthy, [at(0x1000, bootloader())]],
    ['otadata that switches slots', updated, [at(0xe000, buildOtadata(0))]],
    ['an app for each slot', updated, [at(0x10000, app()), at(0x150000, app())]],
    ['firmware that boots without a table', healthy, [auto(tableless)]],
  ])('%s', async (_, board, entries) => {
    expect((await reviewOn(board, entries)).verdicts).toEqual([]);
  });

  test('erase-all under a whole build', async () => {
    expect((await reviewOn(updated, arduino, { eraseAll: true })).verdicts).toEqual([]);
  });
});
