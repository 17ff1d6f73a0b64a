import type { ByteRange } from '@/base/bytes';
import { contentsOf, hasPayloadAfter, imagesIn, type Contents } from '@/firmware/contents';
import type { PlacedEntry } from '@/flashing/job';

/** An entry, the flash that it takes and what its file holds. */
export interface Part extends ByteRange, Contents {
  entry: PlacedEntry;
}

export function rangeOf({ offset, bytes }: PlacedEntry): ByteRange {
  return { offset, sizeBytes: bytes.length };
}

export function partOf(entry: PlacedEntry): Part {
  return { entry, ...rangeOf(entry), ...contentsOf(entry.bytes) };
}

/** Firmware that starts in its own way, with no partition table to follow. */
export function isSelfContained({ kind, bootloader, table, entry }: Part): boolean {
  if (kind === 'direct-boot') return true;
  return bootloader !== undefined && !table && hasPayloadAfter(bootloader, entry.bytes);
}

/** An image with no family is for a chip that Bootpin does not know. */
export function isForAnotherChip(part: Part, chipFamily: string): boolean {
  return part.chipFamily ? part.chipFamily !== chipFamily : imagesIn(part).length > 0;
}
