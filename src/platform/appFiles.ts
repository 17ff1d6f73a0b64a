import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, StoredPath } from '@/storage/backends';

function uriOf(path: StoredPath): string {
  const [root, ...names] = path.split('/');
  const base = root === 'documents' ? Paths.document : Paths.cache;
  // Expo leaves characters such as [ and | unescaped, and Java then refuses the URI.
  return base.uri + names.map(encodeURIComponent).join('/');
}

function createFolderOf(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

// Counted from each start, so that a draft left by a killed app is soon overwritten.
let draftCount = 0;

/** Under the same root as its target, because only there is a move a plain rename. */
function draftFor(path: StoredPath): File {
  const root = path.startsWith('documents/') ? 'documents' : 'cache';
  return new File(uriOf(`${root}/.drafts/${++draftCount}`));
}

export const files: FileStore = {
  read: async (path) => new File(uriOf(path)).bytes(),
  readText: async (path) => new File(uriOf(path)).text(),

  async write(path: StoredPath, bytes: Uint8Array): Promise<void> {
    const target = new File(uriOf(path));
    const draft = draftFor(path);
    createFolderOf(target);
    createFolderOf(draft);
    try {
      draft.write(bytes);
      // Expo writes once and ignores the count, so a full disk cuts the file without an error.
      if (draft.size !== bytes.length) throw new Error('The phone is out of space');
      await draft.move(target, { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
  },

  async remove(path: StoredPath): Promise<void> {
    const file = new File(uriOf(path));
    if (file.exists) file.delete();
  },

  async list(path: StoredPath): Promise<string[]> {
    const folder = new Directory(uriOf(path));
    // One native call. `list()` would build a native object and parse a URL for every file.
    return folder.info().files ?? [];
  },
};

export function shareFile(path: StoredPath, mimeType: string): Promise<void> {
  return shareAsync(uriOf(path), { mimeType });
}

export async function readAsset(assetId: number): Promise<Uint8Array> {
  // In a release build this "download" is a copy out of the APK.
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
