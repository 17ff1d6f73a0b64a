import type { Md5 } from '@/base/bytes';
import type { Clock } from '@/base/clock';

/** The part of AsyncStorage that Bootpin uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Writes every pair or none. */
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
}

/** Paths begin with `documents/` (kept) or `cache/` (Android may clear it). */
export type StoredPath = `${'documents' | 'cache'}/${string}`;

/** The app's private files. */
export interface FileStore {
  read(path: StoredPath): Promise<Uint8Array>;
  /** As UTF-8, decoded natively: on a phone, TextDecoder is slow JavaScript. */
  readText(path: StoredPath): Promise<string>;
  /** Creates missing folders. The file appears whole or not at all. */
  write(path: StoredPath, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is already gone. */
  remove(path: StoredPath): Promise<void>;
  /** Names of the files directly in a folder; none if the folder does not exist. */
  list(folder: StoredPath): Promise<string[]>;
}

export interface StorageBackends {
  keyValue: KeyValueStore;
  files: FileStore;
  md5: Md5;
  clock: Clock;
}
