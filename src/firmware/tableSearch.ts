import { concatBytes, SECTOR_SIZE } from '@/base/bytes';

import type { FlashWalk } from './flashWalk';
import {
  DEFAULT_TABLE_OFFSET,
  isPartitionRow,
  parseTableRows,
  TABLE_MAX_BYTES,
  TABLE_ROW_BYTES,
  type TableRows,
} from './partitions';

/** Most tables end within this many bytes, so one read does. */
const USUAL_TABLE_BYTES = 8 * TABLE_ROW_BYTES;

function sectorsFrom(first: number, last: number): number[] {
  const length = (last - first) / SECTOR_SIZE + 1;
  return Array.from({ length }, (_, i) => first + i * SECTOR_SIZE);
}

/** Where a table may be, likeliest first. Only the bootloader's code knows for sure. */
export const TABLE_OFFSETS: readonly number[] = [
  ...sectorsFrom(DEFAULT_TABLE_OFFSET, 0x20000),
  ...sectorsFrom(0x4000, DEFAULT_TABLE_OFFSET - SECTOR_SIZE),
];

export interface FoundTable extends TableRows {
  offset: number;
}

/** The first partition table at any of `offsets`. */
export function* walkToTable(offsets: readonly number[]): FlashWalk<FoundTable | null> {
  for (const offset of offsets) {
    const firstRead = offset === DEFAULT_TABLE_OFFSET ? USUAL_TABLE_BYTES : TABLE_ROW_BYTES;
    let bytes = yield { offset, sizeBytes: firstRead };
    while (
      bytes.length < TABLE_MAX_BYTES &&
      isPartitionRow(bytes, bytes.length - TABLE_ROW_BYTES)
    ) {
      const more = yield { offset: offset + bytes.length, sizeBytes: USUAL_TABLE_BYTES };
      bytes = concatBytes([bytes, more]);
    }
    const rows = parseTableRows(bytes);
    if (rows) return { offset, ...rows };
  }
  return null;
}
