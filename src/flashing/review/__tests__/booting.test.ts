import { KIB } from '@/base/bytes';
import { bringsBootloader } from '@/flashing/review';
import {
  buildEsp8266Image,
  buildFilesystem,
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  FACTORY_TABLE,
  factoryFlash,
  noise,
  OTA_TABLE,
  SAFEBOOT_TABLE,
  updatedFlash,
} from '@dev/images';

import { app, at, auto, base, bootloader, reviewOn } from './reviewOn';

const healthy = { contents: factoryFlash('ESP32') };
const updated = { contents: updatedFlash('ESP32') };
const esp8266 = { family: 'ESP8266', contents: factoryFlash('ESP8266') };

const DATA_FIRST_TABLE = [
  { label: 'config', type: 1, subtype: 2, offset: 0x10000, sizeBytes: 0x10000 },
  { label: 'factory', type: 0, subtype: 0, offset: 0x20000, sizeBytes: 0x10000 },
  { label: 'photos', type: 1, subtype: 0x82, offset: 0x30000, sizeBytes: 0x10000 },
];
const dataFirst = { contents: [...base(DATA_FIRST_TABLE), at(0x20000, app())] };

describe('the old app would still run', () => {
  const shortMerge = buildMerged([...base(OTA_TABLE), at(0x10000, app())]);

  test('when a merged image ends before otadata, which selects the other slot', async () => {
    const lateOtadata = OTA_TABLE.slice(0, 4).map((row) =>
      row.label === 'otadata' ? { ...row, offset: 0x290000 } : row,
    );
    const merged = [...base(lateOtadata), at(0x10000, app())];
    const contents = [
      ...merged,
      at(0x150000, app({ version: '0.9' })),
      at(0x290000, buildOtadata(1)),
    ];

    const outcome = await reviewOn({ contents }, [auto(buildMerged(merged))]);
    expect(outcome.verdicts).toEqual(['confirm OLD_APP_WOULD_RUN']);
    expect(outcome.findings[0].text).toContain('demo-app 0.9');
    expect(outcome.fix()).toMatchObject({ offsets: [0, 0x290000], verdicts: [] });
  });

  test('but not when its filler clears otadata', async () => {
    const outcome = await reviewOn(updated, [auto(shortMerge)]);
    expect(outcome.verdicts).toEqual(['confirm DATA_WOULD_BE_WIPED']);
  });

  test('when an app is typed into the idle slot', async () => {
    const outcome = await reviewOn(updated, [at(0x10000, app())]);
    expect(outcome).toMatchObject({ offsets: [0x10000], verdicts: ['confirm OLD_APP_WOULD_RUN'] });
    expect(outcome.fix()).toMatchObject({ offsets: [0x150000], verdicts: [] });
  });

  test('but not when the selected slot is empty', async () => {
    const contents = [...base(OTA_TABLE), at(0xe000, buildOtadata(1))];
    expect((await reviewOn({ contents }, [at(0x10000, app())])).verdicts).toEqual([]);
  });

  test('and the fix spares a recovery app', async () => {
    const contents = [...base(SAFEBOOT_TABLE), at(0x10000, app())];
    const outcome = await reviewOn({ contents }, [at(0xe0000, app())]);
    expect(outcome.fix()).toMatchObject({ offsets: [0xe0000, 0xe000], verdicts: [] });
  });
});

describe('a wrong address is kept until the user takes the right one', () => {
  const merged = buildMerged(factoryFlash('ESP32'), 0x1000);
  const c3 = { family: 'ESP32-C3', contents: factoryFlash('ESP32-C3') };

  test.each([
    ['an app at 0x0', healthy, at(0, app()), 0x10000],
    ['an app at 0x0 on an updated board', updated, at(0, app()), 0x150000],
    ['an app over a C3’s bootloader', c3, at(0, app({ family: 'ESP32-C3' })), 0x10000],
    ['an app where the table has data', dataFirst, at(0x10000, app()), 0x20000],
    ['an unpadded merged image at 0x0', healthy, at(0, merged), 0x1000],
    ['a merged image at 0x10000', healthy, at(0x10000, merged), 0x1000],
    ['a C3 bootloader at 0x1000', c3, at(0x1000, bootloader({ family: 'ESP32-C3' })), 0],
    ['an ESP8266 image at 0x10000', esp8266, at(0x10000, buildEsp8266Image()), 0],
    ['a table at 0x10000', healthy, at(0x10000, buildPartitionTable(FACTORY_TABLE)), 0x8000],
    ['a filesystem in an app slot', updated, at(0x110000, buildFilesystem(64 * KIB)), 0x290000],
  ])('%s', async (_, board, entry, right) => {
    const outcome = await reviewOn(board, [entry]);
    expect(outcome).toMatchObject({ offsets: [entry.offset], verdicts: ['confirm WRONG_ADDRESS'] });
    expect(outcome.fix()).toMatchObject({ offsets: [right], verdicts: [] });
  });

  test('no fix is offered onto another entry', async () => {
    const outcome = await reviewOn(healthy, [at(0x10000, app()), at(0x300000, app())]);
    expect(outcome.findings).toMatchObject([{ code: 'WRONG_ADDRESS', fix: undefined }]);
  });
});

describe('what does not fit names what it would overwrite', () => {
  test.each([
    ['an app', auto(app({ sizeBytes: 80 * KIB })), 'TOO_BIG_FOR_PARTITION', '“photos” (files)'],
    ['a filesystem', at(0x10000, buildFilesystem(80 * KIB)), 'TOO_BIG_FOR_PARTITION', '“factory”'],
    [
      'a bootloader',
      auto(bootloader({ sizeBytes: 30 * KIB })),
      'BOOTLOADER_TOO_BIG',
      'the partition table',
    ],
  ])('%s', async (_, entry, code, victim) => {
    const { verdicts, findings } = await reviewOn(dataFirst, [entry]);
    expect(verdicts).toEqual([`confirm ${code}`]);
    expect(findings[0].text).toContain(`overwrite ${victim}`);
  });

  test('an app that fills its slot exactly fits', async () => {
    expect((await reviewOn(dataFirst, [auto(app({ sizeBytes: 64 * KIB }))])).verdicts).toEqual([]);
  });

  test('a larger slot is offered, and selected if need be', async () => {
    const large = at(0x10000, app({ sizeBytes: 0xd1000 }));
    const selected = { contents: [...base(SAFEBOOT_TABLE), at(0xe000, buildOtadata(0))] };
    expect((await reviewOn(selected, [large])).fix()).toMatchObject({
      offsets: [0xe0000],
      verdicts: [],
    });
    const unselected = { contents: base(SAFEBOOT_TABLE) };
    expect((await reviewOn(unselected, [large])).fix()).toMatchObject({
      offsets: [0xe0000, 0xe000],
      verdicts: [],
    });
  });
});

describe('a broken chain asks, and never blocks', () => {
  test('an app alone on a blank board needs a bootloader and a table', async () => {
    const { verdicts, findings } = await reviewOn({}, [auto(app())]);
    expect(verdicts).toEqual(['confirm NO_BOOTLOADER']);
    expect(findings[0].text).toContain('a bootloader at 0x1000 and a partition table');
  });

  test.each([
    [
      'an app, with no table at all',
      { contents: [at(0x1000, bootloader())] },
      [auto(app())],
      'NO_PARTITION_TABLE',
    ],
    ['a merged image with no app', {}, [auto(buildMerged(base(OTA_TABLE)))], 'NO_APP'],
    [
      'a table that moves the app slot',
      healthy,
      [auto(buildPartitionTable(DATA_FIRST_TABLE))],
      'NO_APP',
    ],
    ['data over the app', healthy, [at(0x10000, noise(KIB))], 'NO_APP'],
    ['data in the middle of the app', healthy, [at(0x12000, noise(KIB))], 'NO_APP'],
    ['data over the table', healthy, [at(0x8000, noise(KIB))], 'NO_PARTITION_TABLE'],
    ['data in the middle of the bootloader', healthy, [at(0x3000, noise(KIB))], 'NO_BOOTLOADER'],
    ['data in the middle of an ESP8266 sketch', esp8266, [at(0x3000, noise(KIB))], 'NO_BOOTLOADER'],
  ])('%s', async (_, board, entries, code) => {
    expect((await reviewOn(board, entries)).verdicts).toEqual([`confirm ${code}`]);
  });
});

describe('erase-all', () => {
  test.each([
    ['a lone app', auto(app()), 0x150000],
    ['data', at(0x290000, noise(KIB)), 0x290000],
  ])('under %s is blocked, offering the same job without it', async (_, entry, offset) => {
    const outcome = await reviewOn(updated, [entry], { eraseAll: true });
    expect(outcome.verdicts).toEqual(['block ERASE_WITHOUT_BOOTLOADER']);
    expect(outcome.fix()).toMatchObject({
      job: { eraseAll: false },
      offsets: [offset],
      verdicts: [],
    });
  });

  test('takes the board’s table and app with it', async () => {
    const outcome = await reviewOn(healthy, [auto(bootloader())], { eraseAll: true });
    expect(outcome.verdicts).toEqual(['confirm NO_PARTITION_TABLE']);
  });
});

test.each([
  ['a bootloader', at(0x1000, bootloader()), true],
  ['a padded merged image', at(0, buildMerged(factoryFlash('ESP32'))), true],
  ['a bootloader at the wrong address', at(0, bootloader()), false],
  ['another chip’s bootloader', at(0x1000, bootloader({ family: 'ESP32-S2' })), false],
  ['an app at the bootloader’s address', at(0x1000, app({ hasDescriptor: false })), false],
])('bringsBootloader: %s', (_, entry, expected) => {
  expect(bringsBootloader({ entries: [entry] }, 'ESP32')).toBe(expected);
});
