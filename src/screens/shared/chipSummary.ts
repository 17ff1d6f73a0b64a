import { formatSize } from '@/base/format';
import type { BoardFacts } from '@/hooks/useBoard';

/** USB ids and serials repeat across boards, so a saved chip is only ever "last seen". */
export function chipSummary({ known, saved }: BoardFacts): string | undefined {
  if (!known) return saved?.chipFamily && `Last seen: ${saved.chipFamily}`;
  const { chipFamily, flashSizeBytes } = known.chip;
  return flashSizeBytes ? `${chipFamily} · ${formatSize(flashSizeBytes)}` : chipFamily;
}
