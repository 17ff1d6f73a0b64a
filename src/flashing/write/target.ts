import { alignUp, byOffset, type ByteRange, endOf, overlaps, SECTOR_SIZE } from '@/base/bytes';
import { blankRegion, partOf, rangeBetween, type Region } from '@/esp/region';
import { applyFlashOptions } from '@/firmware/patchHeader';
import type { PlacedJob } from '@/flashing/job';

/**
 * What the flash must hold once the job is done, in address order. It is what a plain erase and
 * write would leave: each file ends in erased flash up to the next sector, and erase-all leaves
 * everything else erased too.
 */
export function targetOf(job: PlacedJob, chipFamily: string, flashSizeBytes: number): Region[] {
  const files = job.entries.map(({ bytes, offset }) => ({
    offset,
    sizeBytes: alignUp(bytes.length, SECTOR_SIZE),
    bytes: applyFlashOptions(bytes, offset, chipFamily, job.options),
  }));
  const gaps = job.eraseAll ? without(rangeBetween(0, flashSizeBytes), files) : [];

  const regions = [...files, ...gaps.map(blankRegion)].flatMap((region) =>
    without(region, job.keptRanges).map((range) => partOf(region, range)),
  );
  return byOffset(regions);
}

function without(range: ByteRange, holes: readonly ByteRange[]): ByteRange[] {
  const rest: ByteRange[] = [];
  let start = range.offset;
  for (const hole of byOffset(holes.filter((other) => overlaps(range, other)))) {
    rest.push(rangeBetween(start, hole.offset));
    start = Math.max(start, endOf(hole));
  }
  rest.push(rangeBetween(start, endOf(range)));
  return rest.filter(({ sizeBytes }) => sizeBytes > 0);
}
