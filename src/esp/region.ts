import { alignDown, type ByteRange, endOf, erasedBytes, KIB } from '@/base/bytes';

/** Flash is programmed a page at a time. */
export const PAGE_SIZE = 256;

/** An aligned block erases about five times as fast as its sixteen sectors one by one. */
export const BLOCK_SIZE = 64 * KIB;

/** What a range of flash should hold: `bytes`, then erased flash up to `sizeBytes`. */
export interface Region extends ByteRange {
  bytes: Uint8Array;
}

export function blankRegion({ offset, sizeBytes }: ByteRange): Region {
  return { offset, sizeBytes, bytes: new Uint8Array(0) };
}

export function rangeBetween(start: number, end: number): ByteRange {
  return { offset: start, sizeBytes: end - start };
}

/** From the start of the first range to the end of the last. */
export function spanOf(ranges: readonly ByteRange[]): ByteRange {
  return rangeBetween(ranges[0].offset, endOf(ranges[ranges.length - 1]));
}

/** Cuts at every multiple of `step`. */
export function splitRange(range: ByteRange, step: number): ByteRange[] {
  const pieces: ByteRange[] = [];
  for (let start = range.offset; start < endOf(range);) {
    const end = Math.min(alignDown(start, step) + step, endOf(range));
    pieces.push(rangeBetween(start, end));
    start = end;
  }
  return pieces;
}

/** Shares the region's bytes. `range` lies inside the region. */
export function partOf(region: Region, { offset, sizeBytes }: ByteRange): Region {
  const start = offset - region.offset;
  return { offset, sizeBytes, bytes: region.bytes.subarray(start, start + sizeBytes) };
}

export function splitRegion(region: Region, step: number): Region[] {
  return splitRange(region, step).map((range) => partOf(region, range));
}

/** Every byte of the region. It copies if there is an erased tail, so keep such regions small. */
export function contentsOf({ bytes, sizeBytes }: Region): Uint8Array {
  if (bytes.length === sizeBytes) return bytes;
  const contents = erasedBytes(sizeBytes);
  contents.set(bytes);
  return contents;
}
