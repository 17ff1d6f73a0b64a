import { KIB } from '@/base/bytes';
import {
  buildApp,
  buildBootloader,
  buildFilesystem,
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  factoryFlash,
  noise,
  OTA_TABLE,
} from '@dev/images';

import { describeGap, memberOf, rankBuilds } from '../build';
import { surveyFiles } from '../survey';
import { arduinoBuild, idfBuild, inFolder, picked, pickedAll, without, zipOf } from './downloads';

const survey = (files) => surveyFiles(files, async () => undefined);
const buildsIn = async (files) => (await survey([picked('release.zip', zipOf(files))])).builds;
const layoutOf = ({ parts }) =>
  parts.map((part) => `${part.offset.toString(16)} ${memberOf(part)?.path ?? describeGap(part)}`);
const layoutsIn = async (files) => (await buildsIn(files)).map(layoutOf);

const IDF_LAYOUT = [
  '1000 bootloader/bootloader.bin',
  '8000 partition_table/partition-table.bin',
  '10000 sensor.bin',
];
const manifestOf = (...builds) => JSON.stringify({ name: 'Lamp', version: 2, builds });
const mergedWith = (table, family, seed) =>
  buildMerged([
    { offset: family === 'ESP32' ? 0x1000 : 0, bytes: buildBootloader({ family }) },
    { offset: 0x8000, bytes: buildPartitionTable(table) },
    ...(seed ? [{ offset: 0x10000, bytes: buildApp({ family, seed }) }] : []),
  ]);

describe('layout files', () => {
  test('an ESP-IDF build folder is one build, whatever else lies around it', async () => {
    const builds = await buildsIn({
      ...inFolder('build', idfBuild()),
      ...inFolder('__MACOSX/build', idfBuild({ seed: 2 })),
      'build/._sensor.bin': 'junk',
      'README.md': 'esptool write_flash 0x0 sensor.bin',
    });
    expect(builds).toMatchObject([
      {
        name: 'sensor',
        chipFamily: 'ESP32',
        options: { flashMode: 'dio', flashFreq: '40m', flashSize: '4MB' },
      },
    ]);
    expect(layoutOf(builds[0])).toEqual(IDF_LAYOUT.map((row) => row.replace(' ', ' build/')));
  });

  describe.each([
    ['flasher_args.json', 'flash_args'],
    ['flash_args', 'flasher_args.json'],
  ])('%s', (name, other) => {
    test.each([
      ['as built', (text) => text],
      [
        'with a BOM, CRLF and blank lines',
        (text) => `\ufeff\r\n${text.replace(/\n/g, '\r\n\r\n')}`,
      ],
      ['in capitals', (text) => text.toUpperCase().replace(': TRUE', ': true')],
      ['as UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ])('reads %s', async (_, change) => {
      const files = without(idfBuild(), other);
      expect(await layoutsIn({ ...files, [name]: change(files[name]) })).toEqual([IDF_LAYOUT]);
    });
  });

  test('picked files have lost their folders, and are matched by name', async () => {
    const files = Object.entries(idfBuild()).map(([path, content]) =>
      picked(path.split('/').pop(), content),
    );
    expect((await survey(files)).builds.map(layoutOf)).toEqual([
      ['1000 bootloader.bin', '8000 partition-table.bin', '10000 sensor.bin'],
    ]);
  });

  test('one board never borrows another’s missing part', async () => {
    const layouts = await layoutsIn({
      ...inFolder('a', without(idfBuild(), 'bootloader/bootloader.bin')),
      ...inFolder('b', idfBuild({ seed: 2 })),
    });
    expect(layouts.map(([first]) => first)).toEqual([
      '1000 b/bootloader/bootloader.bin',
      '1000 bootloader.bin is missing.',
    ]);
  });

  test('two files with one name are named, unless they are copies', async () => {
    const files = { flash_args: '0x10000 app.bin', 'a/app.bin': noise(99, 1) };
    expect(await layoutsIn({ ...files, 'b/app.bin': noise(99, 1) })).toEqual([['10000 a/app.bin']]);
    expect(await layoutsIn({ ...files, 'b/app.bin': noise(99, 2) })).toEqual([
      ['10000 More than one file could be app.bin: a/app.bin, b/app.bin.'],
    ]);
  });

  test('one file does not stand for two different parts', async () => {
    const [layout] = await layoutsIn({
      flash_args: '0x10000 a/fw.bin\n0x150000 b/fw.bin',
      'fw.bin': noise(99),
    });
    expect(layout.filter((row) => row.includes('Two different files called fw.bin'))).toHaveLength(
      2,
    );
  });

  test('a broken build in a manifest does not cost the others, and this board’s come first', async () => {
    const parts = [{ path: 'https://example.com/v2/my%20lamp.bin?raw=1', offset: 65536 }];
    const builds = await buildsIn({
      'manifest.json': manifestOf(
        { chipFamily: 'ESP32-S3', parts: [{ path: 'table.bin', offset: 32.768 }] },
        { chipFamily: 'ESP32', parts },
        { chipFamily: 'ESP32-S3', serialType: 'uart', parts },
        { chipFamily: 'ESP32-S3', serialType: 'cdc', parts: [{ path: 'cdc.bin', offset: '0x0' }] },
        null,
      ),
      'my lamp.bin': noise(99),
      'cdc.bin': noise(99),
    });
    const ranked = rankBuilds(builds, { chipFamily: 'ESP32-S3', link: 'cdc' });
    expect(
      ranked.map((build) => build.problem ?? `${build.chipFamily} ${layoutOf(build)}`),
    ).toEqual([
      'ESP32-S3 0 cdc.bin',
      'ESP32-S3 10000 my lamp.bin',
      'ESP32 10000 my lamp.bin',
      expect.stringContaining('32.768'),
      expect.stringContaining('list of parts'),
    ]);
  });

  test('Meshtastic’s board file places the factory image, OTA loader and filesystem', async () => {
    const names = [
      'firmware-t.bin',
      'firmware-t.factory.bin',
      'mt-esp32-ota.bin',
      'littlefs-t.bin',
    ];
    const part = [
      { subtype: 'ota_1', offset: '0x260000' },
      { subtype: 'spiffs', offset: '0x300000' },
    ];
    const layouts = await layoutsIn({
      'firmware-t.mt.json': JSON.stringify({
        mcu: 'esp32',
        files: names.map((name) => ({ name })),
        part,
      }),
      ...Object.fromEntries(names.map((name) => [name, noise(99)])),
    });
    expect(layouts).toEqual([
      ['0 firmware-t.factory.bin', '260000 mt-esp32-ota.bin', '300000 littlefs-t.bin'],
    ]);
  });

  test.each([
    [idfBuild({ encrypted: 'true' }), /encrypted write/],
    [
      { 'manifest.json': '{"builds":[{"chipFamily":"ESP32",}]}' },
      /manifest\.json: It is not valid JSON/,
    ],
    [{ 'bootpin.json': '{"format":"bootpin-job","version":99}' }, /newer Bootpin/],
    [
      { 'flash.sh': 'esptool write_flash --encrypt 0x10000 blink.ino.bin', ...arduinoBuild() },
      /--encrypt/,
    ],
    [{ 'main.c': 'int main;' }, /No firmware/],
  ])('refusal %# names its cause', async (files, message) => {
    await expect(buildsIn(files)).rejects.toThrow(message);
  });
});

describe('scripts and READMEs', () => {
  test('give the addresses of files in a subfolder', async () => {
    const layouts = await layoutsIn({
      'tools/flash.bat':
        'esptool write_flash 0x20000 ..\\bin\\APP.bin\r\nesptool write_flash 0x300000 web.bin',
      'bin/app.bin': buildApp({ family: 'ESP32' }),
      'bin/web.bin': noise(KIB),
      'SHA256SUMS.txt': `${'1'.repeat(64)}  app.bin`,
    });
    expect(layouts).toEqual([['20000 bin/app.bin', '300000 bin/web.bin']]);
  });

  test('are passed over when they are about other files', async () => {
    const builds = await buildsIn({
      'README.md': 'esptool write_flash 0 <your.bin>',
      ...arduinoBuild(),
    });
    expect(builds).toMatchObject([{ name: 'blink', parts: { length: 4 } }]);
  });

  test('that show one board leave the others on offer', async () => {
    const builds = await buildsIn({
      'README.md': 'esptool write_flash 0x10000 one/blink.ino.bin',
      ...inFolder('one', arduinoBuild()),
      ...inFolder('two', arduinoBuild({ family: 'ESP32-C3' })),
    });
    expect(builds.map(({ name, source }) => [name, source])).toEqual([
      ['blink', 'README.md'],
      ['two', undefined],
    ]);
  });
});

describe('with no layout file', () => {
  test('the bytes and the table place every part, whatever the names say', async () => {
    const family = 'ESP32-C5';
    const { builds } = await survey(
      pickedAll({
        'app.bin': buildBootloader({ family }),
        'bootloader.bin': buildPartitionTable(OTA_TABLE),
        'x.bin': buildOtadata(1),
        'partitions.bin': buildApp({ family }),
        'y.bin': buildFilesystem(64 * KIB),
        'z.bin': noise(KIB),
      }),
    );
    expect(builds.map(layoutOf)).toEqual([
      [
        '2000 app.bin',
        '8000 bootloader.bin',
        'e000 x.bin',
        '150000 partitions.bin',
        '290000 y.bin',
      ],
    ]);
    expect(builds[0].warnings).toEqual([expect.stringMatching(/Left out.*z\.bin/)]);
  });

  test('Arduino’s merged copy of the same parts adds no choice', async () => {
    const files = { ...arduinoBuild(), 'blink.ino.merged.bin': buildMerged(factoryFlash('ESP32')) };
    expect(await layoutsIn(files)).toEqual([
      [
        '1000 blink.ino.bootloader.bin',
        '8000 blink.ino.partitions.bin',
        'e000 boot_app0.bin',
        '10000 blink.ino.bin',
      ],
    ]);
  });

  test('a moved table goes in front of its first partition, with a warning', async () => {
    const table = buildPartitionTable([
      { label: 'nvs', type: 1, subtype: 2, offset: 0xe000, sizeBytes: 0x6000 },
      { label: 'factory', type: 0, subtype: 0, offset: 0x20000, sizeBytes: 0x100000 },
    ]);
    const [build] = await buildsIn({ 't.bin': table, 'a.bin': buildApp({ family: 'ESP32' }) });
    expect(layoutOf(build)).toEqual(['d000 t.bin', '20000 a.bin']);
    expect(build.warnings).toEqual([expect.stringContaining('0xD000')]);
  });

  test('boards in one folder each keep their own bootloader', async () => {
    const layouts = await layoutsIn({
      ...arduinoBuild({ sketch: 'cam', seed: 1 }),
      ...arduinoBuild({ sketch: 'cam_pro', seed: 2 }),
      ...arduinoBuild({ sketch: 'mini', family: 'ESP32-S3' }),
    });
    expect(layouts.map((rows) => [rows[0], rows[3]])).toEqual([
      ['1000 cam.ino.bootloader.bin', '10000 cam.ino.bin'],
      ['1000 cam_pro.ino.bootloader.bin', '10000 cam_pro.ino.bin'],
      ['0 mini.ino.bootloader.bin', '10000 mini.ino.bin'],
    ]);
  });

  test('factory images take their own filesystem and come before updates', async () => {
    const layouts = await layoutsIn({
      'firmware-beam-2.5-update.bin': buildApp({ family: 'ESP32' }),
      'firmware-beam-2.5.bin': mergedWith(OTA_TABLE, 'ESP32', 1),
      'firmware-beam-s3-2.5.bin': mergedWith(OTA_TABLE, 'ESP32-S3', 2),
      'littlefs-beam-2.5.bin': buildFilesystem(64 * KIB),
      'littlefs-deck-2.5.bin': buildFilesystem(64 * KIB, KIB, 2),
    });
    expect(layouts).toEqual([
      ['0 firmware-beam-2.5.bin', '290000 littlefs-beam-2.5.bin'],
      ['0 firmware-beam-s3-2.5.bin'],
      ['10000 firmware-beam-2.5-update.bin'],
    ]);
  });

  test('a bootloader merged with its table carries a separate app', async () => {
    const files = {
      'boot_v4.bin': mergedWith(OTA_TABLE, 'ESP32', 0),
      'lamp.bin': buildApp({ family: 'ESP32' }),
    };
    expect(await layoutsIn(files)).toEqual([['0 boot_v4.bin', '10000 lamp.bin']]);
  });
});
