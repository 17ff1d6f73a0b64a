/** A file from outside the app. Its size is known before any of it is read. */
export interface SourceFile {
  name: string;
  sizeBytes: number;
  /** Reads up to `length` bytes from `offset`; fewer come back only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees any temporary copy. Call it once the import has ended, however it ended. */
  release(): void;
}
