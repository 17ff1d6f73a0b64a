import { isErased, SECTOR_SIZE } from '@/base/bytes';
import { type Region, splitRegion } from '@/esp/region';

export interface Sector extends Region {
  /** It should end up erased. */
  blank: boolean;
  /** It will be rewritten. Only an MD5 from the board may clear this. */
  stale: boolean;
}

export function sectorsOf(region: Region): Sector[] {
  return splitRegion(region, SECTOR_SIZE).map((sector) => ({
    ...sector,
    blank: isErased(sector.bytes),
    stale: true,
  }));
}

/** Groups neighbours that have the same key. */
export function runsOf<T>(items: readonly T[], keyOf: (item: T) => unknown): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && keyOf(item) === keyOf(items[index - 1])) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}
