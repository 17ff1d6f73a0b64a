import { endOf, overlaps, type ByteRange } from '@/base/bytes';

/** Every used stretch gets this much on top of its share, so 3 KiB still shows on 16 MiB. */
const VISIBLE_WIDTH = 4;

/** However far an entry lies past the end, it takes at most this share of the flash's width. */
const OVERRUN_SHARE = 0.25;

export interface Span {
  x: number;
  width: number;
}

export interface MapScale {
  /** For the flash as a whole, or for one of the regions that the scale was made for. */
  spanOf(range: ByteRange): Span;
  /** Where regions overlap or lie past the end of the flash. */
  conflicts: Span[];
}

export function scaleMap(
  regions: readonly ByteRange[],
  flashSizeBytes: number,
  width: number,
): MapScale {
  const edges = regions.flatMap((region) => [region.offset, endOf(region)]);
  const borders = [...new Set([0, flashSizeBytes, ...edges])].sort((a, b) => a - b);
  const overrunBytes = borders[borders.length - 1] - flashSizeBytes;
  const overrunWeight = Math.min(overrunBytes, flashSizeBytes * OVERRUN_SHARE);

  const stretches = borders.slice(1).map((end, index) => {
    const range = { offset: borders[index], sizeBytes: end - borders[index] };
    const users = regions.filter((region) => overlaps(region, range)).length;
    const isPastEnd = end > flashSizeBytes;
    const weight = range.sizeBytes * (isPastEnd ? overrunWeight / overrunBytes : 1);
    return { end, weight, isUsed: users > 0, isConflict: users > (isPastEnd ? 0 : 1) };
  });
  const usedCount = stretches.filter(({ isUsed }) => isUsed).length;
  const bonus = Math.min(VISIBLE_WIDTH, width / 3 / Math.max(usedCount, 1));
  const widthPerByte = (width - bonus * usedCount) / (flashSizeBytes + overrunWeight);

  const xAt = new Map<number, number>();
  const conflicts: Span[] = [];
  let x = 0;
  for (const { end, weight, isUsed, isConflict } of stretches) {
    const span = { x, width: weight * widthPerByte + (isUsed ? bonus : 0) };
    if (isConflict) conflicts.push(span);
    x += span.width;
    xAt.set(end, x);
  }
  return {
    conflicts,
    spanOf(range) {
      const start = xAt.get(range.offset) ?? 0;
      return { x: start, width: (xAt.get(endOf(range)) ?? 0) - start };
    },
  };
}
