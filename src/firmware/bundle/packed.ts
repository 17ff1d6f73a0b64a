import { buf as crc32 } from 'crc-32';

import { KIB, type ByteRange } from '@/base/bytes';
import type { Pause } from '@/base/pacer';
import { baseName } from '@/firmware/command/paths';

import { refuseDamaged } from './limits';
import { readRange, type Member, type Readable } from './member';

/** Deflate can grow a thousandfold, so this bounds what one step unpacks. */
const STEP_BYTES = { least: 512, most: 16 * KIB };
const STEPS_PER_READ = 16;

/** The shape of fflate's streams. */
export type Decoder = new (onData: (chunk: Uint8Array) => void) => {
  push(chunk: Uint8Array, isLast: boolean): void;
};

export interface Packed extends Pick<Member, 'path' | 'sizeBytes' | 'isArchived'> {
  crc32: number;
  /** Where its packed bytes lie, and what unpacks them unless they are stored as they are. */
  locate(): Promise<ByteRange & { decoder: Decoder | null }>;
}

export function packedMember(file: Readable, packed: Packed, pause: Pause): Member {
  const { path, sizeBytes, isArchived } = packed;
  return {
    path,
    sizeBytes,
    isArchived,
    crc32: packed.crc32,
    head: (length) => unpack(file, packed, Math.min(length, sizeBytes), pause),
    read: () => unpack(file, packed, sizeBytes, pause),
  };
}

/** Stops once it has `wanted` bytes. A whole file must match its stated size and CRC. */
async function unpack(
  file: Readable,
  packed: Packed,
  wanted: number,
  pause: Pause,
): Promise<Uint8Array> {
  const name = packed.isArchived ? `${baseName(packed.path)} in ${file.name}` : file.name;
  const { offset, sizeBytes: packedBytes, decoder } = await packed.locate();
  if (packedBytes > 2 * packed.sizeBytes + 64 * KIB) refuseDamaged(name);

  const isWhole = wanted === packed.sizeBytes;
  const output = new Uint8Array(wanted);
  let [filled, crc] = [0, 0];
  const take = (chunk: Uint8Array): void => {
    if (filled < wanted) output.set(chunk.subarray(0, wanted - filled), filled);
    filled += chunk.length;
    if (isWhole && filled <= wanted) crc = crc32(chunk, crc);
  };
  const stream = decoder ? new decoder(take) : { push: take };
  const isDone = (): boolean => (isWhole ? filled > wanted : filled >= wanted);

  const headStep = Math.max(STEP_BYTES.least, Math.min(STEP_BYTES.most, wanted >> 3));
  const step = isWhole ? STEP_BYTES.most : headStep;
  for (let start = 0; start < packedBytes && !isDone(); start += step * STEPS_PER_READ) {
    const length = Math.min(step * STEPS_PER_READ, packedBytes - start);
    const block = await readRange(file, offset + start, length);
    for (let at = 0; at < length && !isDone(); at += step) {
      await pause();
      try {
        stream.push(block.subarray(at, at + step), start + at + step >= packedBytes);
      } catch {
        refuseDamaged(name);
      }
    }
  }
  const isSound = isWhole ? filled === wanted && crc >>> 0 === packed.crc32 : filled >= wanted;
  return isSound ? output : refuseDamaged(name);
}
