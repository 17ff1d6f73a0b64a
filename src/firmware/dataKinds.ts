import { isErased, SECTOR_SIZE, viewOf } from '@/base/bytes';

import { hasMagic, idfCrc32 } from './fields';
import type { FirmwareKind } from './kinds';
import { OTADATA_BYTES, otaSequence } from './otadata';
import { isDataOf, type DataSubtype, type Partition } from './partitions';

/** The low half of SPIFFS's magic number, mixed with its usual 256-byte page size. */
const SPIFFS_MAGIC = 0x0529 ^ 256;
const SPIFFS_MAGIC_OFFSET = 252;

/** Likeliest first: Arduino keeps LittleFS in a `spiffs` partition, MicroPython in a `fat` one. */
const HOME_SUBTYPES: Partial<Record<FirmwareKind, readonly DataSubtype[]>> = {
  otadata: ['ota'],
  nvs: ['nvs'],
  fat: ['fat'],
  spiffs: ['spiffs'],
  littlefs: ['littlefs', 'spiffs', 'fat'],
};

/** The kind of a file that holds no code. */
export function dataKindOf(bytes: Uint8Array): FirmwareKind {
  if (bytes.length === OTADATA_BYTES && (otaSequence(bytes) !== null || isErased(bytes))) {
    return 'otadata';
  }
  // Wear levelling can leave a filesystem's first sector empty.
  const start = isErased(bytes.subarray(0, SECTOR_SIZE)) ? SECTOR_SIZE : 0;
  if (hasMagic(bytes, start + 8, 'littlefs')) return 'littlefs';
  if (hasMagic(bytes, start + 510, '\x55\xaa')) return 'fat';
  if (bytes.length < 2 * SECTOR_SIZE) return 'data';
  if (isSpiffs(bytes)) return 'spiffs';
  return isNvsPage(bytes) ? 'nvs' : 'data';
}

export function livesInDataPartition(kind: FirmwareKind): boolean {
  return kind in HOME_SUBTYPES;
}

/** The partitions that are meant for data of this kind. */
export function homesFor(kind: FirmwareKind, partitions: readonly Partition[]): Partition[] {
  const bySubtype = (HOME_SUBTYPES[kind] ?? []).map((subtype) =>
    partitions.filter((partition) => isDataOf(partition, subtype)),
  );
  return bySubtype.find((homes) => homes.length > 0) ?? [];
}

/** Every block carries the magic, which most builds mix with the count of blocks left. */
function isSpiffs(bytes: Uint8Array): boolean {
  const blockCount = Math.floor(bytes.length / SECTOR_SIZE);
  return [0, 1].every((block) => {
    const magic = viewOf(bytes).getUint16(block * SECTOR_SIZE + SPIFFS_MAGIC_OFFSET, true);
    return magic === SPIFFS_MAGIC || magic === (SPIFFS_MAGIC ^ (blockCount - block));
  });
}

/** An active or full page whose header passes its CRC. */
function isNvsPage(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  return (
    [0xfffffffe, 0xfffffffc].includes(view.getUint32(0, true)) &&
    view.getUint32(28, true) === idfCrc32(bytes.subarray(4, 28))
  );
}
