import { erasedBytes, KIB, type Md5 } from '@/base/bytes';
import type { Loader } from '@/esp/loaders/loader';
import { splitRegion } from '@/esp/region';
import { linkFault } from '@/esp/wire/faults';

const STEP_SIZE = 16 * KIB;

/**
 * Makes `copy` equal the flash at `offset`, and checks every byte against an MD5 from the board.
 * What `copy` has right already is not read: blank flash at first, and after a fault all that
 * came before it.
 */
export async function copyFlashInto(
  copy: Uint8Array,
  { loader, md5, offset }: { loader: Loader; md5: Md5; offset: number },
  onProgress?: (doneBytes: number) => void,
): Promise<void> {
  for (const step of splitRegion({ offset, sizeBytes: copy.length, bytes: copy }, STEP_SIZE)) {
    const digest = await loader.md5(step);
    if (digest !== (await md5(step.bytes))) {
      step.bytes.set(await loader.read(step));
      if (digest !== (await md5(step.bytes)))
        throw linkFault('What was read failed its MD5 check.');
    }
    onProgress?.(step.offset + step.sizeBytes - offset);
  }
}

export function flashReader(
  loader: Loader,
  md5: Md5,
): (offset: number, length: number) => Promise<Uint8Array> {
  return async (offset, length) => {
    const copy = erasedBytes(length);
    await copyFlashInto(copy, { loader, md5, offset });
    return copy;
  };
}
