import { overlaps } from '@/base/bytes';
import type { Firmware, FlashRecord } from '@/storage/schemas';

/** After this long, the board may have updated itself over the air. */
const FRESH_FLASH_MS = 10 * 60_000;

/** Where `record` has just put an app, if the board starts one that the flash did not touch. */
export function missedAppOffset(
  record: FlashRecord,
  library: readonly Firmware[],
  booted: number,
  now: number,
): number | null {
  if (record.result !== 'success' || now - Date.parse(record.endedAt) > FRESH_FLASH_MS) return null;
  if (record.entries.some((entry) => overlaps(entry, { offset: booted, sizeBytes: 1 })))
    return null;
  const app = record.entries.find((entry) =>
    library.some(({ md5, facts }) => md5 === entry.md5 && facts.kind === 'app'),
  );
  return app?.offset ?? null;
}
