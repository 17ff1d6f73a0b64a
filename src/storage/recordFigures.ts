import type { FlashRecord } from './schemas';

/** Never negative, even if the phone's clock was set back during the flash. */
export function durationMs({ startedAt, endedAt }: FlashRecord): number {
  return Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}

export function totalSize(parts: readonly { sizeBytes: number }[]): number {
  return parts.reduce((sum, part) => sum + part.sizeBytes, 0);
}
