import { strToU8 } from 'fflate';

import { MIB } from '@/base/bytes';
import {
  buildEsp8266Image,
  buildMerged,
  buildPartitionTable,
  FACTORY_TABLE,
  factoryFlash,
  OTA_TABLE,
} from '@dev/images';

import { app, at, auto, base, bootloader, reviewOn } from './reviewOn';

const healthy = { contents: factoryFlash('ESP32') };
const merged = buildMerged(factoryFlash('ESP32'));

describe('another chip', () => {
  test.each([
    ['an app', app({ family: 'ESP32-S3' }), 'ESP32-S3'],
    ['a merged image', buildMerged(factoryFlash('ESP32-C3')), 'ESP32-C3'],
    ['an ESP8266 image', buildEsp8266Image(), 'ESP8266'],
  ])('%s', async (_, bytes, family) => {
    const { verdicts, findings } = await reviewOn(healthy, [auto(bytes)]);
    expect(verdicts).toEqual(['confirm CHIP_MISMATCH']);
    expect(findings[0].text).toContain(family);
  });

  test('one that Bootpin does not know', async () => {
    const bytes = bootloader().fill(99, 12, 13);
    expect((await reviewOn(healthy, [at(0x1000, bytes)])).verdicts).toEqual([
      'confirm CHIP_MISMATCH',
    ]);
  });

  test('named by a profile', async () => {
    const outcome = await reviewOn(healthy, [auto(app())], { chipFamily: 'ESP32-C6' });
    expect(outcome.verdicts).toEqual(['confirm CHIP_MISMATCH']);
  });

  test.each([
    [100, ['confirm CHIP_REVISION']],
    [200, []],
    [299, []],
    [300, ['confirm CHIP_REVISION']],
  ])('revision %i against a build for v2.0 to v2.99', async (revision, verdicts) => {
    const bytes = app({ minRevision: 200, maxRevision: 299 });
    expect((await reviewOn({ ...healthy, revision }, [auto(bytes)])).verdicts).toEqual(verdicts);
  });
});

describe('flash settings', () => {
  const small = { ...healthy, flashSizeBytes: 2 * MIB };

  test.each([
    ['an app', app({ flashSize: '8MB' })],
    ['a table', buildPartitionTable(OTA_TABLE)],
    ['a merged image’s table', buildMerged([...base(OTA_TABLE), at(0x10000, app())], 0x1000)],
  ])('%s built for more flash than the board has', async (_, bytes) => {
    const { verdicts, findings } = await reviewOn(small, [auto(bytes)]);
    expect(verdicts).toEqual(['confirm FLASH_TOO_SMALL']);
    expect(findings[0].fix).toBeUndefined();
  });

  test.each([
    ['in a bootloader’s header', bootloader({ flashSize: '64MB' }), 'keep'],
    ['in the options', bootloader(), '16MB'],
  ])('too large a size %s can be mended', async (_, bytes, flashSize) => {
    const outcome = await reviewOn(small, [auto(bytes)], { options: { flashSize } });
    expect(outcome.verdicts).toEqual(['confirm FLASH_TOO_SMALL']);
    expect(outcome.fix()).toMatchObject({ job: { options: { flashSize: '2MB' } }, verdicts: [] });
  });

  test('qio forced', async () => {
    const outcome = await reviewOn(healthy, [auto(bootloader())], {
      options: { flashMode: 'qio' },
    });
    expect(outcome.verdicts).toEqual(['confirm QUAD_MODE_FORCED']);
    expect(outcome.fix().verdicts).toEqual([]);
  });

  test('options that change nothing are only noted', async () => {
    const outcome = await reviewOn(healthy, [auto(merged)], { options: { flashMode: 'dout' } });
    expect(outcome.verdicts).toEqual(['note OPTIONS_UNUSED']);
  });
});

describe.each([
  ['an app', 'ESP32', app(), 9000],
  ['an app without a SHA-256', 'ESP32', app({ hasSha256: false }), 9000],
  ['a bootloader', 'ESP32', bootloader(), 9000],
  ['a table', 'ESP32', buildPartitionTable(FACTORY_TABLE), 50],
  ['a merged image’s bootloader', 'ESP32', merged, 0x2000],
  ['a merged image’s app', 'ESP32', merged, 0x12000],
  ['an ESP8266 sketch', 'ESP8266', buildEsp8266Image(), 9000],
])('damage to %s', (_, family, bytes, place) => {
  const board = { family, contents: factoryFlash(family) };

  test('cut', async () => {
    const outcome = await reviewOn(board, [auto(bytes.subarray(0, place))]);
    expect(outcome.verdicts).toEqual(['confirm FILE_DAMAGED']);
  });

  test('one bit flipped', async () => {
    const flipped = bytes.map((byte, i) => (i === place ? byte ^ 1 : byte));
    expect((await reviewOn(board, [auto(flipped)])).verdicts).toEqual(['confirm FILE_DAMAGED']);
  });
});

test('a web page that never went through an import is blocked', async () => {
  const outcome = await reviewOn(healthy, [at(0x10000, strToU8('<!DOCTYPE html><html>'))]);
  expect(outcome.verdicts).toEqual(['block NOT_FIRMWARE']);
});
