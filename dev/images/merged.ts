import { erasedBytes } from '@/base/bytes';

export interface FlashPart {
  offset: number;
  bytes: Uint8Array;
}

/** One file to be written at `start`, with FF between the parts. */
export function buildMerged(parts: readonly FlashPart[], start = 0): Uint8Array {
  const end = Math.max(start, ...parts.map(({ offset, bytes }) => offset + bytes.length));
  const merged = erasedBytes(end - start);
  for (const { offset, bytes } of parts) merged.set(bytes, offset - start);
  return merged;
}
