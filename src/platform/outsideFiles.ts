import { getDocumentAsync } from 'expo-document-picker';

import { BootpinError } from '@/base/errors';
import type { SourceFile } from '@/base/sourceFile';
import type { Unsubscribe } from '@/usb/port';

import { OutsideFilesNative as native } from '../../modules/outside-files';

function refuse(subject: string, error: { code?: string }): never {
  throw new BootpinError(
    'INPUT_REFUSED',
    error.code === 'ERR_FILE_TOO_LARGE'
      ? `${subject} is far too large to be firmware.`
      : `${subject} could not be read. Save it to the phone, then import it from the Library.`,
  );
}

async function openFile(uri: string): Promise<SourceFile> {
  const { handle, name, sizeBytes } = await native
    .open(uri)
    .catch((error) => refuse('The file', error));
  return {
    name,
    sizeBytes,
    read: (offset, length) =>
      native.read(handle, offset, length).catch((error) => refuse(name, error)),
    release: () => native.close(handle),
  };
}

/** Opens all or none: half of a build would make a layout that cannot boot. */
async function openAll(uris: readonly string[]): Promise<SourceFile[]> {
  const opened: SourceFile[] = [];
  try {
    for (const uri of uris) opened.push(await openFile(uri));
    return opened;
  } catch (error) {
    for (const file of opened) file.release();
    throw error;
  }
}

export async function pickFiles({ multiple }: { multiple: boolean }): Promise<SourceFile[]> {
  // Any type, because providers disagree on what a .bin is. No copy, because the picker would make
  // it on the UI thread, however large the file.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: false });
  return openAll(assets?.map((asset) => asset.uri) ?? []);
}

export function onIncomingFiles(
  listener: (files: SourceFile[]) => void,
  onError: (error: BootpinError) => void,
): Unsubscribe {
  function deliver(): void {
    const uris = native.takeIncoming();
    if (uris.length > 0) openAll(uris).then(listener, onError);
  }

  const subscription = native.addListener('incoming', deliver);
  deliver();
  return () => subscription.remove();
}
