import { byOffset, type ByteRange, endOf, overlaps } from '@/base/bytes';
import { formatAddress, formatSize } from '@/base/format';

export interface MapRegion extends ByteRange {
  id: string;
  label: string;
  tone?: 'normal' | 'active' | 'problem';
}

/** The map in words, for a screen reader. */
export function describeMap(regions: readonly MapRegion[], flashSizeBytes: number): string {
  const sentences = byOffset(regions).map((region) => {
    const clash = regions.find((other) => other !== region && overlaps(region, other));
    const clauses = [
      `${region.label} at ${formatAddress(region.offset)}`,
      formatSize(region.sizeBytes),
      clash && `overlaps ${clash.label}`,
      endOf(region) > flashSizeBytes && 'runs past the end',
    ];
    return `${clauses.filter(Boolean).join(', ')}.`;
  });
  return `Map of the ${formatSize(flashSizeBytes)} flash. ${sentences.join(' ') || 'Empty.'}`;
}
