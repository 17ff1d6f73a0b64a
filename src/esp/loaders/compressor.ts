import { constants, Deflate } from 'pako';

import { KIB } from '@/base/bytes';
import type { Clock } from '@/base/clock';
import { createPacer, type Pause } from '@/base/pacer';
import { contentsOf, partOf, type Region } from '@/esp/region';

/** Level 9 takes up to twice as long, for 0.1% fewer bytes. */
const LEVEL = 6;
/** A few milliseconds of work without a JIT. */
const SLICE_SIZE = 2 * KIB;
/** Megabytes of filler fit in one frame, and the chip would be silent for a minute writing them. */
const MAX_INPUT_PER_CHUNK = 128 * KIB;

export interface Chunk {
  bytes: Uint8Array;
  /** Roughly how much of the region the stream has described by the end of this chunk. */
  coveredBytes: number;
}

/** Turns a region into one zlib stream, and does no more of the work than the next chunk needs. */
export class Compressor {
  private readonly deflate: Deflate;
  private readonly pause: Pause;
  private readonly ready: Chunk[] = [];
  private consumed = 0;

  constructor(
    private readonly region: Region,
    maxChunkSize: number,
    clock: Clock,
  ) {
    this.pause = createPacer(clock);
    this.deflate = new Deflate({ level: LEVEL, chunkSize: maxChunkSize });
    this.deflate.onData = (bytes: Uint8Array) => {
      if (bytes.length > 0) this.ready.push({ bytes, coveredBytes: this.consumed });
    };
  }

  /** Null once the stream has ended. */
  async next(): Promise<Chunk | null> {
    const { offset, sizeBytes: total } = this.region;
    const flushAt = this.consumed + MAX_INPUT_PER_CHUNK;
    while (this.ready.length === 0 && this.consumed < total) {
      await this.pause();
      const sizeBytes = Math.min(SLICE_SIZE, total - this.consumed);
      const slice = contentsOf(partOf(this.region, { offset: offset + this.consumed, sizeBytes }));
      this.consumed += sizeBytes;

      if (this.consumed === total) this.deflate.push(slice, constants.Z_FINISH);
      else if (this.consumed >= flushAt) this.deflate.push(slice, constants.Z_SYNC_FLUSH);
      else this.deflate.push(slice);
    }
    return this.ready.shift() ?? null;
  }
}
