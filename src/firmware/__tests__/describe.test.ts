import { strToU8 } from 'fflate';

import { concatBytes, erasedBytes, KIB, viewOf } from '@/base/bytes';
import { CHIPS } from '@/esp/chips';
import { describeFirmware, kindLabel } from '@/firmware/describe';
import { suggestAddress } from '@/firmware/suggestAddress';
import {
  buildApp,
  buildBootloader,
  buildEsp8266Image,
  buildFilesystem,
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  FACTORY_TABLE,
  noise,
  updatedFlash,
} from '@dev/images';

const hex = (text) => Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));
const withBytes = (bytes, offset, patch) =>
  buildMerged([
    { offset: 0, bytes },
    { offset, bytes: patch },
  ]);

describe.each(CHIPS.filter((chip) => chip.imageId !== null))(
  '$family',
  ({ family, bootloaderOffset }) => {
    test('an app names itself', () => {
      const bytes = buildApp({ family, projectName: 'lampe-küche', version: 'v'.repeat(32) });
      expect(describeFirmware(bytes)).toEqual({
        kind: 'app',
        chipFamily: family,
        projectName: 'lampe-küche',
        version: 'v'.repeat(32),
      });
    });

    test('flash-mapped segments tell an app without a descriptor from a bootloader', () => {
      expect(describeFirmware(buildApp({ family, hasDescriptor: false }))).toEqual({
        kind: 'app',
        chipFamily: family,
      });
      expect(describeFirmware(buildBootloader({ family }))).toEqual({
        kind: 'bootloader',
        chipFamily: family,
        address: bootloaderOffset,
      });
    });
  },
);

test('a dump is named after the app that boots, whatever lies before its bootloader', () => {
  const dump = buildMerged([{ offset: 0, bytes: noise(200) }, ...updatedFlash('ESP32')]);
  expect(describeFirmware(dump)).toMatchObject({ kind: 'merged', address: 0, version: '2.4.1' });
});

function spiffs() {
  const bytes = erasedBytes(16 * 4 * KIB);
  viewOf(bytes).setUint16(252, 0x0439, true);
  viewOf(bytes).setUint16(4 * KIB + 252, 0x0426, true);
  return bytes;
}

const filler = noise(12 * KIB);
const bootloader = buildBootloader({ family: 'ESP32' });
const fat = withBytes(filler, 510, hex('55 AA'));
const nvsPage = hex(`FEFFFFFF 00000000 FE${'FF'.repeat(19)} 842DBAB9`);

test.each([
  ['a table', buildPartitionTable(FACTORY_TABLE), 'partition-table', 0x8000],
  [
    'a table with no MD5 row or filler',
    buildPartitionTable(FACTORY_TABLE).subarray(0, 96),
    'partition-table',
    0x8000,
  ],
  [
    'a signed bootloader',
    withBytes(bootloader, 20 * KIB, noise(1216).fill(0xe7, 0, 1)),
    'bootloader',
    0x1000,
  ],
  [
    'a padded bootloader with no app',
    buildMerged([{ offset: 0x1000, bytes: bootloader }]),
    'merged',
    0,
  ],
  ['an ESP8266 Arduino image', buildEsp8266Image(), 'esp8266', 0],
  ['an ESP8266 SDK app', withBytes(filler, 0, hex('EA040001 04001040')), 'esp8266-user', 0x1000],
  ['a direct-boot image', withBytes(filler, 0, hex('1D04DBAE 1D04DBAE')), 'direct-boot', 0],
  ['empty otadata', erasedBytes(8 * KIB), 'otadata', 0xe000],
  ['otadata with a record', buildOtadata(0), 'otadata', 0xe000],
  ['LittleFS', buildFilesystem(64 * KIB), 'littlefs', null],
  ['FAT', fat, 'fat', null],
  ['FAT behind a wear-levelling sector', concatBytes([erasedBytes(4 * KIB), fat]), 'fat', null],
  ['SPIFFS', spiffs(), 'spiffs', null],
  ['NVS', withBytes(erasedBytes(12 * KIB), 0, nvsPage), 'nvs', null],
  ['data that begins like an image', withBytes(filler, 0, hex('E9')), 'data', null],
  ['data that begins like a table', withBytes(filler, 0, hex('AA 50')), 'data', null],
  ['8 KiB of other data', noise(8 * KIB), 'data', null],
  ['text', strToU8('ssid=home'), 'data', null],
])('%s', (_, bytes, kind, address) => {
  const facts = describeFirmware(bytes);
  expect([facts.kind, suggestAddress(facts, null).address]).toEqual([kind, address]);
});

test('a kind from a later release reads as data', () => {
  expect(['merged', 'hologram', 'constructor'].map(kindLabel)).toEqual([
    'Merged image',
    'Data',
    'Data',
  ]);
});
