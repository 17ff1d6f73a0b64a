import { type ByteRange, concatBytes, KIB } from '@/base/bytes';
import type { Chip } from '@/esp/chips';
import { contentsOf, type Region, splitRange, splitRegion } from '@/esp/region';
import { linkFault } from '@/esp/wire/faults';
import type { Link } from '@/esp/wire/link';
import { dataRequest, request } from '@/esp/wire/protocol';

import { Compressor } from './compressor';
import { type Loader, requestMd5, writeTimeoutMs } from './loader';

const FRAME_SIZE = KIB;
const READ_SIZE = 64;
const DIGEST_LENGTH = 32;

/**
 * Unless it is told the exact number of frames, and each is full, the ROM writes wrong bytes. So
 * a stream is compressed before it is sent, and a long region becomes several streams.
 */
const STREAM_SIZE = 256 * KIB;

const PLAIN = { begin: 'FLASH_BEGIN', data: 'FLASH_DATA' } as const;
const DEFLATED = { begin: 'DEFLATE_BEGIN', data: 'DEFLATE_DATA' } as const;

/** Flashing through the loader in the chip's ROM: slower than the stub, but always there. */
export class RomLoader implements Loader {
  private readonly frameSize: number;

  constructor(
    private readonly link: Link,
    private readonly chip: Chip,
    payloadLimit: number,
  ) {
    this.frameSize = Math.min(FRAME_SIZE, payloadLimit);
  }

  async md5(range: ByteRange): Promise<string> {
    const digest = await requestMd5(this.link, range, DIGEST_LENGTH);
    return String.fromCharCode(...digest).toLowerCase();
  }

  async read(range: ByteRange): Promise<Uint8Array> {
    const bytes = new Uint8Array(range.sizeBytes);
    for (const { offset, sizeBytes } of splitRange(range, READ_SIZE)) {
      const skip = offset % READ_SIZE;
      const { data } = await this.link.command(
        request('READ_FLASH_SLOW', offset - skip, READ_SIZE),
      );
      if (data.length !== READ_SIZE) throw linkFault('The chip sent too little of its flash.');
      bytes.set(data.subarray(skip, skip + sizeBytes), offset - range.offset);
    }
    return bytes;
  }

  /** The ROM has no erase command, but erases all that a write announces. */
  erase(range: ByteRange): Promise<void> {
    return this.begin('FLASH_BEGIN', range, range.sizeBytes / this.frameSize);
  }

  async write(region: Region, onProgress: (takenBytes: number) => void): Promise<void> {
    let sending = Promise.resolve();
    for (const part of splitRegion(region, STREAM_SIZE)) {
      const [stream] = await Promise.all([this.streamOf(part), sending]);
      sending = this.send(part, stream, (share) =>
        onProgress(part.offset - region.offset + Math.floor(share * part.sizeBytes)),
      );
    }
    await sending;
  }

  private async streamOf(part: Region): Promise<Uint8Array> {
    if (!this.chip.romInflatesExactly) return contentsOf(part);
    const compressor = new Compressor(part, 16 * KIB, this.link.clock);
    const chunks: Uint8Array[] = [];
    for (let chunk = await compressor.next(); chunk; chunk = await compressor.next()) {
      chunks.push(chunk.bytes);
    }
    return concatBytes(chunks);
  }

  /** No END follows: each frame is written before it is answered, and END can quit the loader. */
  private async send(
    range: ByteRange,
    stream: Uint8Array,
    onShare: (share: number) => void,
  ): Promise<void> {
    const frameCount = Math.ceil(stream.length / this.frameSize);
    const commands = this.chip.romInflatesExactly ? DEFLATED : PLAIN;
    // One frame of filler can stand for all that compression saved.
    const timeoutMs = writeTimeoutMs(range.sizeBytes - stream.length);

    await this.begin(commands.begin, range, frameCount);
    for (let sequence = 0; sequence < frameCount; sequence++) {
      const payload = stream.subarray(sequence * this.frameSize, (sequence + 1) * this.frameSize);
      await this.link.command(dataRequest(commands.data, sequence, payload), timeoutMs);
      onShare((sequence + 1) / frameCount);
    }
  }

  private async begin(
    command: 'FLASH_BEGIN' | 'DEFLATE_BEGIN',
    { offset, sizeBytes }: ByteRange,
    frameCount: number,
  ): Promise<void> {
    const unencrypted = this.chip.romHasShortBegin ? [] : [0];
    await this.link.command(
      request(command, sizeBytes, frameCount, this.frameSize, offset, ...unencrypted),
      writeTimeoutMs(sizeBytes),
    );
  }
}
