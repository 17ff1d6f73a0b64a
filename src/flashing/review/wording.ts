import { overlaps, SECTOR_SIZE, type ByteRange } from '@/base/bytes';
import type { BoardLayout } from '@/firmware/boardLayout';
import { purposeOf, type Partition } from '@/firmware/partitions';

/** `a`, `a and b`, `a, b and c` */
export function listOf(items: readonly string[]): string {
  const last = items.length - 1;
  return last < 1 ? items.join('') : `${items.slice(0, last).join(', ')} and ${items[last]}`;
}

export function partitionName(partition: Partition): string {
  return `“${partition.label}” (${purposeOf(partition)})`;
}

/** ` It would overwrite the bootloader and “nvs” (settings).`, or nothing if the range is free. */
export function overwriteWarning(range: ByteRange, layout: BoardLayout): string {
  const { hasBootloader, bootloaderOffset, tableOffset, partitions } = layout;
  const hits = (offset: number, sizeBytes = SECTOR_SIZE): boolean =>
    overlaps(range, { offset, sizeBytes });
  const names = partitions.filter((partition) => overlaps(range, partition)).map(partitionName);
  if (tableOffset !== null && hits(tableOffset)) names.unshift('the partition table');
  if (hasBootloader && hits(bootloaderOffset)) names.unshift('the bootloader');
  return names.length > 0 ? ` It would overwrite ${listOf(names)}.` : '';
}
