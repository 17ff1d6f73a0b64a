import { strToU8 } from 'fflate';

import { erasedBytes, KIB } from '@/base/bytes';
import { bootloaderOffsetOf } from '@/firmware/boardLayout';
import { otadataSelecting } from '@/firmware/otadata';

import { buildApp, buildBootloader, buildEsp8266Image } from './executables';
import { codeLike, noise } from './filler';
import type { FlashPart } from './merged';
import { buildPartitionTable, FACTORY_TABLE, OTA_TABLE } from './tables';

/** Has LittleFS's magic and `usedBytes` of content, but would not mount. */
export function buildFilesystem(sizeBytes: number, usedBytes = 8 * KIB, seed = 1): Uint8Array {
  const image = erasedBytes(sizeBytes);
  image.set(codeLike(usedBytes, seed));
  image.set(strToU8('littlefs'), 8);
  return image;
}

/** A healthy board: bootloader, table and an app at 0x10000. An ESP8266 has one image. */
export function factoryFlash(family: string): FlashPart[] {
  if (family === 'ESP8266') return [{ offset: 0, bytes: buildEsp8266Image({ seed: 100 }) }];
  return [
    { offset: bootloaderOffsetOf(family), bytes: buildBootloader({ family }) },
    { offset: 0x8000, bytes: buildPartitionTable(FACTORY_TABLE) },
    { offset: 0x10000, bytes: buildApp({ family, projectName: 'factory-test', seed: 100 }) },
  ];
}

/** A 4 MiB board in service: it has settings and files, and an update made it boot `app1`. */
export function updatedFlash(family: string): FlashPart[] {
  const app = { family, projectName: 'weather-station' };
  return [
    { offset: bootloaderOffsetOf(family), bytes: buildBootloader({ family }) },
    { offset: 0x8000, bytes: buildPartitionTable(OTA_TABLE) },
    { offset: 0x9000, bytes: noise(2 * KIB, 101) },
    { offset: 0xe000, bytes: otadataSelecting(1) },
    { offset: 0x10000, bytes: buildApp({ ...app, version: '2.3.0', seed: 102 }) },
    { offset: 0x150000, bytes: buildApp({ ...app, version: '2.4.1', seed: 103 }) },
    { offset: 0x290000, bytes: buildFilesystem(16 * KIB, 12 * KIB, 104) },
  ];
}
