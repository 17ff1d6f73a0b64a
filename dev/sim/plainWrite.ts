import { alignUp, ERASED, SECTOR_SIZE } from '@/base/bytes';
import type { FlashPart } from '@dev/images';

/** The flash as erasing every sector under the files, then writing them in full, would leave it. */
export function afterPlainWrite(flash: Uint8Array, files: readonly FlashPart[]): Uint8Array {
  const result = flash.slice();
  for (const { offset, bytes } of files) {
    result.fill(ERASED, offset, alignUp(offset + bytes.length, SECTOR_SIZE));
    result.set(bytes, offset);
  }
  return result;
}
