import { KIB } from '@/base/bytes';
import type { Pause } from '@/base/pacer';

/** A loop over this many bytes, a word at a time, takes a few milliseconds without a JIT. */
const SLICE_BYTES = 128 * KIB;

/** Hands `bytes` to `visit` a slice at a time for as long as it answers true. */
export async function everySlice(
  bytes: Uint8Array,
  pause: Pause,
  visit: (slice: Uint8Array) => boolean,
): Promise<boolean> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await pause();
    if (!visit(bytes.subarray(start, start + SLICE_BYTES))) return false;
  }
  return true;
}
