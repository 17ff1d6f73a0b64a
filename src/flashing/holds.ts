import type { Md5 } from '@/base/bytes';
import type { Loader } from '@/esp/loaders/loader';
import { contentsOf, type Region } from '@/esp/region';

/** Whether the flash holds exactly this. */
export type Holds = (region: Region) => Promise<boolean>;

export function holdsByMd5(loader: Loader, md5: Md5): Holds {
  return async (region) => {
    // The board hashes its copy while the phone hashes ours.
    const [theirs, ours] = await Promise.all([loader.md5(region), md5(contentsOf(region))]);
    return theirs === ours;
  };
}
