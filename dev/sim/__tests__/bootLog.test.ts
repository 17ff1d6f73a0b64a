import { readFileSync } from 'node:fs';

import { MIB } from '@/base/bytes';
import { buildApp, buildBootloader, factoryFlash, updatedFlash } from '@dev/images';
import { SIM_FAMILIES } from '@dev/sim';

import { pluggedBoard } from './pluggedBoard';

const family = 'ESP32';
const [bootloader, table, app] = factoryFlash(family);
const withApp = (bytes) => [bootloader, table, { offset: app.offset, bytes }];

test.each([
  ['nothing', [], 'invalid header: 0xffffffff'],
  ['an app for a bootloader', [{ ...app, offset: 0x1000 }], 'Invalid image block'],
  [
    'another chip’s bootloader',
    [{ ...bootloader, bytes: buildBootloader({ family: 'ESP32-S2' }) }],
    'Invalid chip id',
  ],
  ['no table', [bootloader, app], 'Failed to verify partition table'],
  ['no app', [bootloader, table], 'No bootable app partitions'],
  ['half an app', withApp(app.bytes.slice().fill(0xff, 4096, 8192)), 'image is corrupt'],
  ['another chip’s app', withApp(buildApp({ family: 'ESP32-C3' })), 'mismatch chip ID'],
  [
    'an app for a later revision',
    withApp(buildApp({ family, minRevision: 301 })),
    'requires chip rev',
  ],
  ['an app beyond its slot', withApp(buildApp({ family, sizeBytes: 2 * MIB })), 'fit in partition'],
  [
    'an app for more flash',
    withApp(buildApp({ family, flashSize: '8MB' })),
    'smaller than the size',
  ],
  ['a sound app', withApp(app.bytes), 'Project name:     factory-test'],
  ['an update in the second slot', updatedFlash(family), 'partition at offset 0x150000'],
])('a flash that holds %s', async (_, contents, line) => {
  const { listen } = await pluggedBoard({ contents });
  expect(await listen()).toContain(line);
});

test.each(SIM_FAMILIES)('the %s sample greets and counts', async (name) => {
  const file = `${__dirname}/../../../assets/samples/${name.toLowerCase().replace('-', '')}.bin`;
  const parts = factoryFlash(name);
  const contents = [...parts, { offset: parts.at(-1).offset, bytes: readFileSync(file) }];
  const { listen } = await pluggedBoard({ family: name, contents });
  expect(await listen(1500)).toContain(`Hello from Bootpin on ${name}!\r\ncount 1\r\ncount 2\r\n`);
});

test('the ESP8266 ROM is garbage at 115200 baud and legible at 74880', async () => {
  const garbage = await (await pluggedBoard({ family: 'ESP8266' })).listen();
  expect(garbage.length).toBeGreaterThan(20);
  expect(garbage).not.toContain('boot');
  expect(await (await pluggedBoard({ family: 'ESP8266' }, 74880)).listen()).toContain('boot mode');
});

test('an app echoes what it is sent, and starts again after a crash', async () => {
  const { clock, usb, board, listen } = await pluggedBoard({ contents: withApp(app.bytes) });
  expect(await listen()).toMatch(/esp> $/);
  await clock.run(usb.write(Buffer.from('héllo\r\n')));
  expect(await listen(100)).toBe('héllo\r\nYou said: héllo\r\nesp> ');
  board.crash();
  expect(await listen()).toMatch(/Guru Meditation.*rst:0x3.*app_main/s);
});

test('a flood fills a 2 Mbaud line', async () => {
  const { board, listen } = await pluggedBoard({}, 2_000_000);
  board.flood();
  expect((await listen(1000)).length / 200_000).toBeCloseTo(1, 1);
});
