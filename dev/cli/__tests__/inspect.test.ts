import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { idfBuild, without, zipOf } from '@/firmware/bundle/__tests__/downloads';
import { buildApp, buildEsp8266Image, noise } from '@dev/images';

import { inspect } from '../inspect';

async function answerFor(files) {
  const folder = await mkdtemp(join(tmpdir(), 'bootpin-'));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  const { ok, json } = await inspect(Object.keys(files).map((name) => join(folder, name)));
  await rm(folder, { recursive: true });
  expect(ok).toBe(!('error' in json));
  return json;
}

const entries = [
  { offset: 0x1000, name: 'bootloader.bin' },
  { offset: 0x8000, name: 'partition-table.bin' },
  { offset: 0x10000, name: 'sensor.bin' },
];

test.each([
  [
    'an app',
    { 'a.bin': buildApp({ family: 'ESP32-C3' }) },
    { kind: 'app', chipFamily: 'ESP32-C3', address: 0x10000 },
  ],
  [
    'a gzipped image',
    { 'a.bin.gz': gzipSync(buildEsp8266Image()) },
    { kind: 'esp8266', chipFamily: 'ESP8266', address: 0 },
  ],
  ['data', { 'a.bin': noise(999) }, { kind: 'data' }],
  ['a ZIP', { 'a.zip': zipOf(idfBuild()) }, { entries }],
  ['a layout file with its parts', idfBuild(), { entries }],
  ['a layout file alone', { flash_args: idfBuild().flash_args }, { entries }],
  [
    'a ZIP that lacks a part',
    { 'a.zip': zipOf(without(idfBuild(), 'sensor.bin')) },
    { error: 'sensor.bin is missing.' },
  ],
  ['a web page', { 'a.bin': '<html>' }, { error: expect.stringContaining('web page') }],
])('describes %s', async (_, files, json) => {
  expect(await answerFor(files)).toEqual(json);
});
