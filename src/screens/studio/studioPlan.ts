import { endOf, MIB, totalSize } from '@/base/bytes';
import { formatCount, formatSize } from '@/base/format';
import { flashSizeInBytes } from '@/firmware/flashOptions';
import { checkLayout } from '@/firmware/layoutCheck';
import type { DraftEntry, StudioDraft } from '@/flashing/drafts';
import { notReady, type Readiness } from '@/screens/flash/readiness';
import type { Firmware } from '@/storage/schemas';

const COMMON_FLASH_SIZE = 4 * MIB;

export interface StudioRow
  extends DraftEntry, Pick<Firmware, 'name' | 'sizeBytes' | 'md5' | 'chipFamily'> {
  isMissing: boolean;
}

export interface StudioPlan extends Readiness {
  rows: readonly StudioRow[];
  enabledRows: readonly StudioRow[];
  problems: ReturnType<typeof checkLayout>;
  /** The smaller of the size chosen and the size detected; null if there is neither. */
  flashSizeBytes: number | null;
  /** What the map is scaled to. */
  mapSizeBytes: number;
}

export function planStudio(
  draft: StudioDraft,
  library: readonly Firmware[],
  missing: ReadonlySet<string>,
  detectedSize: number | null,
): StudioPlan {
  const rows = draft.entries.flatMap((entry) => {
    const firmware = library.find(({ id }) => id === entry.firmwareId);
    if (!firmware) return [];
    const { name, sizeBytes, md5, chipFamily } = firmware;
    return { ...entry, name, sizeBytes, md5, chipFamily, isMissing: missing.has(firmware.id) };
  });
  const enabledRows = rows.filter(({ enabled }) => enabled);

  const sizes = [flashSizeInBytes(draft.options.flashSize), detectedSize].filter(
    (size) => size !== null,
  );
  const flashSizeBytes = sizes.length > 0 ? Math.min(...sizes) : null;
  const furthest = Math.max(COMMON_FLASH_SIZE, ...enabledRows.map(endOf));
  const mapSizeBytes = flashSizeBytes ?? 2 ** Math.ceil(Math.log2(furthest));

  const problems = checkLayout(enabledRows, flashSizeBytes);
  const plan = { rows, enabledRows, problems, flashSizeBytes, mapSizeBytes };
  if (enabledRows.length === 0) return { ...plan, ...notReady('Needs an enabled entry') };
  if (problems.length > 0) return { ...plan, ...notReady('Fix the layout first') };
  if (enabledRows.some(({ isMissing }) => isMissing))
    return { ...plan, ...notReady('A file is missing') };

  return {
    ...plan,
    request: draft,
    summary: `${formatCount(enabledRows.length, 'file')} · ${formatSize(totalSize(enabledRows))}`,
  };
}

export function withEntry(
  entries: readonly DraftEntry[],
  { id, offset, firmwareId, enabled }: DraftEntry,
): DraftEntry[] {
  const entry = { id, offset, firmwareId, enabled };
  return entries.some((other) => other.id === id)
    ? entries.map((other) => (other.id === id ? entry : other))
    : [...entries, entry];
}

export function withEntryMoved(
  entries: readonly DraftEntry[],
  from: number,
  to: number,
): DraftEntry[] {
  const moved = [...entries];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
