import type { FileStore, StoredPath } from '@/storage/backends';

export interface MemoryFiles extends FileStore {
  contents: Map<StoredPath, Uint8Array>;
}

/** Copies bytes on the way in and out, as a disk does. */
export function memoryFiles(initial: Iterable<[StoredPath, Uint8Array]> = []): MemoryFiles {
  const contents = new Map(initial);
  const stored = (path: StoredPath): Uint8Array => {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  };
  return {
    contents,
    read: async (path) => new Uint8Array(stored(path)),
    readText: async (path) => new TextDecoder().decode(stored(path)),
    write: async (path, bytes) => void contents.set(path, new Uint8Array(bytes)),
    remove: async (path) => void contents.delete(path),
    list: async (folder) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1))
        .filter((name) => !name.includes('/')),
  };
}
