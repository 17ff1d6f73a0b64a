export const KIB = 1024;
export const MIB = 1024 * KIB;

/** The smallest piece of flash that can be erased. */
export const SECTOR_SIZE = 4 * KIB;

/** What every byte of erased flash reads as. */
export const ERASED = 0xff;

/** Lower-case hex MD5. Native on a phone, so it is handed in. */
export type Md5 = (bytes: Uint8Array) => Promise<string>;

export type Sha256 = Md5;

export interface ByteRange {
  offset: number;
  sizeBytes: number;
}

export function endOf(range: ByteRange): number {
  return range.offset + range.sizeBytes;
}

export function overlaps(a: ByteRange, b: ByteRange): boolean {
  return a.offset < endOf(b) && b.offset < endOf(a);
}

export function byOffset<Item extends { offset: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.offset - b.offset);
}

export function totalSize(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, item) => sum + item.sizeBytes, 0);
}

export function alignDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function alignUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function erasedBytes(length: number): Uint8Array {
  return new Uint8Array(length).fill(ERASED);
}

export function isErased(bytes: Uint8Array): boolean {
  // Whole words where alignment allows: without a JIT, every loop turn counts.
  const wordCount = bytes.byteOffset % 4 === 0 ? bytes.length >>> 2 : 0;
  if (wordCount > 0) {
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
    for (let i = 0; i < wordCount; i++) if (words[i] !== -1) return false;
  }
  for (let i = wordCount * 4; i < bytes.length; i++) if (bytes[i] !== ERASED) return false;
  return true;
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
