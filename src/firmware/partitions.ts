import { md5 } from '@noble/hashes/legacy.js';

import { isErased, viewOf, type ByteRange } from '@/base/bytes';
import { formatAddress } from '@/base/format';

import { hasMagic, textField } from './fields';

export const DEFAULT_TABLE_OFFSET = 0x8000;
export const DEFAULT_APP_OFFSET = 0x10000;
export const TABLE_MAX_BYTES = 0xc00;
export const TABLE_ROW_BYTES = 32;

export const PARTITION_TYPES = { app: 0, data: 1, bootloader: 2, partition_table: 3 } as const;
export const APP_SUBTYPES = { factory: 0, ota_0: 0x10, test: 0x20 } as const;
export const DATA_SUBTYPES = {
  ota: 0,
  phy: 1,
  nvs: 2,
  coredump: 3,
  nvs_keys: 4,
  efuse: 5,
  undefined: 6,
  esphttpd: 0x80,
  fat: 0x81,
  spiffs: 0x82,
  littlefs: 0x83,
} as const;

const ROW_MAGIC = '\xaa\x50';
const MD5_ROW_MAGIC = '\xeb\xeb';

export interface Partition extends ByteRange {
  label: string;
  type: number;
  subtype: number;
}

export interface TableRows {
  partitions: Partition[];
  /** False if it is cut inside a row or fails its MD5; a bootloader refuses such a table. */
  isIntact: boolean;
}

/** The rows of the table that `bytes` begin with, sound or not. */
export function parseTableRows(bytes: Uint8Array): TableRows | null {
  const table = bytes.subarray(0, TABLE_MAX_BYTES);
  const view = viewOf(table);
  const partitions: Partition[] = [];
  let at = 0;
  while (at + TABLE_ROW_BYTES <= table.length && isPartitionRow(table, at)) {
    partitions.push({
      label: textField(table, at + 12, 16),
      type: table[at + 2],
      subtype: table[at + 3],
      offset: view.getUint32(at + 4, true),
      sizeBytes: view.getUint32(at + 8, true),
    });
    at += TABLE_ROW_BYTES;
  }
  if (partitions.length === 0) return null;

  const lastRow = table.subarray(at, at + TABLE_ROW_BYTES);
  if (hasMagic(lastRow, 0, MD5_ROW_MAGIC)) {
    const digest = md5(table.subarray(0, at));
    return { partitions, isIntact: digest.every((byte, i) => byte === lastRow[16 + i]) };
  }
  if (isPartitionRow(lastRow, 0)) return { partitions, isIntact: false };
  return isErased(lastRow.subarray(0, 4)) ? { partitions, isIntact: true } : null;
}

/** Null unless `bytes` begin with a table that a bootloader would accept. */
export function parsePartitionTable(bytes: Uint8Array): Partition[] | null {
  const rows = parseTableRows(bytes);
  return rows?.isIntact ? rows.partitions : null;
}

export function isPartitionRow(bytes: Uint8Array, offset: number): boolean {
  return hasMagic(bytes, offset, ROW_MAGIC);
}

export function isAppSlot(partition: Partition): boolean {
  return partition.type === PARTITION_TYPES.app;
}

/** N for the slot `ota_N`, else null. */
export function otaIndexOf(partition: Partition): number | null {
  const { subtype } = partition;
  const isOta =
    isAppSlot(partition) && subtype >= APP_SUBTYPES.ota_0 && subtype < APP_SUBTYPES.test;
  return isOta ? subtype - APP_SUBTYPES.ota_0 : null;
}

export type DataSubtype = keyof typeof DATA_SUBTYPES;

export function isDataOf(partition: Partition, ...subtypes: readonly DataSubtype[]): boolean {
  return (
    partition.type === PARTITION_TYPES.data &&
    subtypes.some((name) => DATA_SUBTYPES[name] === partition.subtype)
  );
}

export function holdsFiles(partition: Partition): boolean {
  return isDataOf(partition, 'fat', 'spiffs', 'littlefs');
}

/** What a partition is for, in a word or two. */
export function purposeOf(partition: Partition): string {
  if (isAppSlot(partition)) return 'app';
  if (holdsFiles(partition)) return 'files';
  if (isDataOf(partition, 'nvs')) return 'settings';
  if (isDataOf(partition, 'ota')) return 'boot choice';
  if (isDataOf(partition, 'phy')) return 'radio data';
  if (isDataOf(partition, 'coredump')) return 'crash dump';
  if (isDataOf(partition, 'nvs_keys')) return 'settings keys';
  if (partition.type === PARTITION_TYPES.data) return 'data';
  if (partition.type === PARTITION_TYPES.bootloader) return 'bootloader';
  if (partition.type === PARTITION_TYPES.partition_table) return 'partition table';
  return `type ${formatAddress(partition.type)}`;
}
