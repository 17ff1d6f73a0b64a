import { md5 } from '@noble/hashes/legacy.js';
import { strToU8 } from 'fflate';

import { concatBytes, erasedBytes, viewOf } from '@/base/bytes';
import type { Partition } from '@/firmware/partitions';

/** ESP-IDF's single-app table, with the slot grown to fill 2 MiB. */
export const FACTORY_TABLE: readonly Partition[] = [
  { label: 'nvs', type: 1, subtype: 2, offset: 0x9000, sizeBytes: 0x6000 },
  { label: 'phy_init', type: 1, subtype: 1, offset: 0xf000, sizeBytes: 0x1000 },
  { label: 'factory', type: 0, subtype: 0, offset: 0x10000, sizeBytes: 0x1f0000 },
];

/** Arduino's default table for 4 MiB. */
export const OTA_TABLE: readonly Partition[] = [
  { label: 'nvs', type: 1, subtype: 2, offset: 0x9000, sizeBytes: 0x5000 },
  { label: 'otadata', type: 1, subtype: 0, offset: 0xe000, sizeBytes: 0x2000 },
  { label: 'app0', type: 0, subtype: 0x10, offset: 0x10000, sizeBytes: 0x140000 },
  { label: 'app1', type: 0, subtype: 0x11, offset: 0x150000, sizeBytes: 0x140000 },
  { label: 'spiffs', type: 1, subtype: 0x82, offset: 0x290000, sizeBytes: 0x160000 },
  { label: 'coredump', type: 1, subtype: 3, offset: 0x3f0000, sizeBytes: 0x10000 },
];

/** As Tasmota lays out 4 MiB: a small recovery app, then the real one. */
export const SAFEBOOT_TABLE: readonly Partition[] = [
  ...OTA_TABLE.slice(0, 2),
  { label: 'safeboot', type: 0, subtype: 0, offset: 0x10000, sizeBytes: 0xd0000 },
  { label: 'app0', type: 0, subtype: 0x10, offset: 0xe0000, sizeBytes: 0x2d0000 },
  { label: 'spiffs', type: 1, subtype: 0x82, offset: 0x3b0000, sizeBytes: 0x50000 },
];

function buildRow({ label, type, subtype, offset, sizeBytes }: Partition): Uint8Array {
  const row = new Uint8Array(32);
  row.set([0xaa, 0x50, type, subtype]);
  viewOf(row).setUint32(4, offset, true);
  viewOf(row).setUint32(8, sizeBytes, true);
  row.set(strToU8(label).subarray(0, 16), 12);
  return row;
}

export function buildPartitionTable(partitions: readonly Partition[]): Uint8Array {
  const rows = concatBytes(partitions.map(buildRow));
  const table = erasedBytes(0xc00);
  table.set(rows);
  table.set([0xeb, 0xeb], rows.length);
  table.set(md5(rows), rows.length + 16);
  return table;
}
