import { alignDown, ERASED, erasedBytes, KIB, type Md5, SECTOR_SIZE } from '@/base/bytes';

import type { Faults } from '../faults';
import type { Timeline } from '../time/timeline';
import type { Timing } from '../time/timing';
import { type Program, resultOf } from './cpu';

export const BLOCK_SIZE = 64 * KIB;
const PAGE_SIZE = 256;

interface Surroundings {
  timeline: Timeline;
  timing: Timing;
  faults: Faults;
  md5: Md5;
}

/** Erasing sets bits, programming only clears them, and addresses past the end wrap to 0. */
export class NorFlash {
  readonly bytes: Uint8Array;
  /** Bytes that each kind of work has covered since the board was made. */
  readonly totals = { erased: 0, programmed: 0, hashed: 0 };
  private erasing = { offset: 0, until: 0 };

  constructor(
    sizeBytes: number,
    private readonly around: Surroundings,
  ) {
    this.bytes = erasedBytes(sizeBytes);
  }

  get busy(): boolean {
    return this.erasing.until > this.around.timeline.now;
  }

  *ready(): Program {
    yield Math.max(0, this.erasing.until - this.around.timeline.now);
  }

  /** Starts on one block if it fits in `limit`, else on one sector, and returns that size. */
  startErase(address: number, limit: number): number {
    const { timeline, timing, faults } = this.around;
    const wholeBlock = address % BLOCK_SIZE === 0 && limit >= BLOCK_SIZE;
    const size = wholeBlock ? BLOCK_SIZE : SECTOR_SIZE;
    if (faults.writeProtected) return size;

    const offset = alignDown(address % this.bytes.length, SECTOR_SIZE);
    const durationMs = wholeBlock ? timing.blockEraseMs : timing.sectorEraseMs;
    this.bytes.fill(ERASED, offset, offset + size);
    this.totals.erased += size;
    this.erasing = { offset, until: timeline.now + durationMs };
    return size;
  }

  *erase(address: number, size: number): Program {
    yield* this.ready();
    for (let done = 0; done < size;) {
      done += this.startErase(address + done, size - done);
      yield* this.ready();
    }
  }

  *program(address: number, data: Uint8Array): Program {
    const { timing, faults } = this.around;
    yield* this.ready();
    // A sector at a time, so that a power cut leaves a write half done.
    for (let done = 0; done < data.length; done += SECTOR_SIZE) {
      const piece = data.subarray(done, done + SECTOR_SIZE);
      yield Math.ceil(piece.length / PAGE_SIZE) * timing.pageProgramMs;
      if (!faults.writeProtected) this.clearBits(address + done, piece);
      this.totals.programmed += piece.length;
      faults.count('bytesWritten', piece.length);
    }
  }

  *read(address: number, size: number): Program<Uint8Array> {
    yield* this.ready();
    yield (size / KIB) * this.around.timing.readMsPerKiB;
    return this.copy(address, size);
  }

  /** Gives the MD5 in hex. */
  *md5(address: number, size: number): Program<string> {
    yield* this.ready();
    const digest = yield* resultOf(this.around.md5(this.copy(address, size)));
    yield (size / KIB) * this.around.timing.md5MsPerKiB;
    this.totals.hashed += size;
    return digest;
  }

  /** An erase that loses power leaves bytes that are neither the old ones nor blank. */
  cutPower(): void {
    const { offset } = this.erasing;
    if (this.busy) this.bytes.fill(0xf7, offset + SECTOR_SIZE / 2, offset + SECTOR_SIZE);
    this.erasing.until = 0;
  }

  private clearBits(address: number, data: Uint8Array): void {
    const { bytes } = this;
    const wrap = bytes.length - 1;
    for (let i = 0; i < data.length; i++) bytes[(address + i) & wrap] &= data[i];
  }

  private copy(address: number, size: number): Uint8Array {
    const copied = new Uint8Array(size);
    for (let done = 0; done < size;) {
      const offset = (address + done) % this.bytes.length;
      const piece = this.bytes.subarray(offset, offset + size - done);
      copied.set(piece, done);
      done += piece.length;
    }
    return copied;
  }
}
