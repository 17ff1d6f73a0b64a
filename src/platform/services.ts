import type { Md5, Sha256 } from '@/base/bytes';
import type { Clock } from '@/base/clock';
import type { BootpinError } from '@/base/errors';
import type { SourceFile } from '@/base/sourceFile';
import type { StayAwake } from '@/flashing/stayAwake';
import type { FileStore, KeyValueStore, StoredPath } from '@/storage/backends';
import type { Unsubscribe, UsbSerial } from '@/usb/port';

/** Everything the app needs from the device. An entry point builds it and hands it in. */
export interface Services {
  usb: UsbSerial;
  clock: Clock;
  md5: Md5;
  sha256: Sha256;
  keyValue: KeyValueStore;
  files: FileStore;
  stayAwake: StayAwake;
  /** Whether Animated can run off the JS thread. */
  animatesNatively: boolean;
  /** Resolves with no files if the user backs out. */
  pickFiles(options: { multiple: boolean }): Promise<SourceFile[]>;
  /** Files sent by "Open with" or "Share to", including those that launched the app. */
  onIncomingFiles(
    listener: (files: SourceFile[]) => void,
    onError: (error: BootpinError) => void,
  ): Unsubscribe;
  shareFile(path: StoredPath, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
  pasteText(): Promise<string>;
  /** Reads a bundled file by the id that importing it gives. */
  readAsset(assetId: number): Promise<Uint8Array>;
}
