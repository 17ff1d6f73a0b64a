import { erasedBytes, type ByteRange } from '@/base/bytes';

/**
 * A parser that yields each range it needs and is resumed with exactly those bytes. The same walk
 * thus runs over a board, where every read is a round trip, and over a file in memory.
 */
export type FlashWalk<T> = Generator<ByteRange, T, Uint8Array>;

export type ReadMemory = (offset: number, length: number) => Uint8Array;
export type ReadFlash = (offset: number, length: number) => Promise<Uint8Array>;

export function walkMemory<T>(walk: FlashWalk<T>, read: ReadMemory): T {
  let step = walk.next();
  while (!step.done) step = walk.next(read(step.value.offset, step.value.sizeBytes));
  return step.value;
}

export async function walkFlash<T>(walk: FlashWalk<T>, read: ReadFlash): Promise<T> {
  let step = walk.next();
  while (!step.done) {
    const { offset, sizeBytes } = step.value;
    step = walk.next(asFlash(await read(offset, sizeBytes))(0, sizeBytes));
  }
  return step.value;
}

/** Reads `bytes` as flash that is erased beyond their end. */
export function asFlash(bytes: Uint8Array): ReadMemory {
  return (offset, length) => {
    const piece = erasedBytes(length);
    piece.set(bytes.subarray(offset, offset + length));
    return piece;
  };
}
