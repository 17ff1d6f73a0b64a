import type { DraftEntry } from '@/flashing/drafts';
import { newId } from '@/storage/ids';
import type { Firmware, FlashRecord } from '@/storage/schemas';

interface Rematch {
  entries: DraftEntry[];
  /** Names of the files whose bytes the Library no longer holds. */
  gone: string[];
}

/** Finds a record's files by MD5, because a Library item can be given other bytes or imported anew. */
export function rematch(
  record: FlashRecord,
  library: readonly Firmware[],
  missing: ReadonlySet<string>,
): Rematch {
  const found: Rematch = { entries: [], gone: [] };
  for (const { offset, md5, firmwareId, firmwareName } of record.entries) {
    const same = library.filter((item) => item.md5 === md5 && !missing.has(item.id));
    const match = same.find(({ id }) => id === firmwareId) ?? same.at(0);
    if (match) found.entries.push({ id: newId(), offset, firmwareId: match.id, enabled: true });
    else found.gone.push(firmwareName);
  }
  return found;
}
