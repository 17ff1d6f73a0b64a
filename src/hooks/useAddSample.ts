import { SAMPLE_ASSETS } from '@/samples';
import type { Firmware } from '@/storage/schemas';

import { useRuntime } from './useRuntime';

/** Copies a family's sample into the Library, unless it is already there. */
export function useAddSample(): (chipFamily: string) => Promise<Firmware> {
  const { services, storage } = useRuntime();
  return async (chipFamily) => {
    const bytes = await services.readAsset(SAMPLE_ASSETS[chipFamily]);
    const md5 = await services.md5(bytes);
    const existing = storage.library.findDuplicate(md5);
    if (existing) return existing;
    const name = `hello-${chipFamily.toLowerCase()}.bin`;
    return storage.library.add({ name, bytes, md5, tags: ['sample'], isSample: true });
  };
}
