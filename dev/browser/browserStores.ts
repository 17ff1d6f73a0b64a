import { clear, createStore, del, get, keys, set, setMany } from 'idb-keyval';

import type { FileStore, KeyValueStore } from '@/storage/backends';
import { withAndroidLimits } from '@dev/stores';

const records = createStore('bootpin-records', 'records');
const contents = createStore('bootpin-files', 'files');

async function read(path: string): Promise<Uint8Array> {
  const bytes = await get<Uint8Array>(path, contents);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

/** The phone's storage, kept in IndexedDB so that it survives a reload. */
export function browserStores(disk: { diskFull: boolean }): {
  keyValue: KeyValueStore;
  files: FileStore;
} {
  const needSpace = (): void => {
    if (disk.diskFull) throw new Error('No space left on device');
  };
  return {
    keyValue: withAndroidLimits({
      getItem: async (key) => (await get<string>(key, records)) ?? null,
      async multiSet(pairs) {
        needSpace();
        await setMany(pairs, records);
      },
    }),
    files: {
      read,
      readText: async (path) => new TextDecoder().decode(await read(path)),
      async write(path, bytes) {
        needSpace();
        await set(path, bytes.slice(), contents);
      },
      remove: (path) => del(path, contents),
      async list(folder) {
        const paths = await keys<string>(contents);
        return paths
          .filter((path) => path.startsWith(`${folder}/`))
          .map((path) => path.slice(folder.length + 1))
          .filter((name) => !name.includes('/'));
      },
    },
  };
}

export async function wipeBrowserStores(): Promise<void> {
  await Promise.all([clear(records), clear(contents)]);
}
