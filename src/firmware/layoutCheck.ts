import { byOffset, type ByteRange, endOf, overlaps, SECTOR_SIZE } from '@/base/bytes';
import { formatAddress, formatSize } from '@/base/format';

export interface LayoutItem extends ByteRange {
  id: string;
  name: string;
}

export interface LayoutProblem {
  code: 'empty' | 'unaligned' | 'overlap' | 'overrun';
  entryIds: string[];
  text: string;
}

/** Why these entries cannot be flashed together. Overruns show only once the size is known. */
export function checkLayout(
  entries: readonly LayoutItem[],
  flashSizeBytes: number | null,
): LayoutProblem[] {
  if (entries.length === 0) {
    return [{ code: 'empty', entryIds: [], text: 'A layout needs at least one enabled entry.' }];
  }
  const problems: LayoutProblem[] = [];
  const sorted = byOffset(entries);
  sorted.forEach((entry, index) => {
    const { id, name, offset } = entry;
    const end = formatAddress(endOf(entry));
    if (offset < 0 || offset % SECTOR_SIZE !== 0) {
      const text = `${name} is at ${formatAddress(offset)}, which is not 4 KiB aligned.`;
      problems.push({ code: 'unaligned', entryIds: [id], text });
    }
    for (const later of sorted.slice(index + 1).filter((other) => overlaps(entry, other))) {
      const text = `${name} runs to ${end} and overlaps ${later.name} at ${formatAddress(later.offset)}.`;
      problems.push({ code: 'overlap', entryIds: [id, later.id], text });
    }
    if (flashSizeBytes !== null && endOf(entry) > flashSizeBytes) {
      const text = `${name} runs to ${end}, past the end of the ${formatSize(flashSizeBytes)} flash.`;
      problems.push({ code: 'overrun', entryIds: [id], text });
    }
  });
  return problems;
}
