import { bytesToHex } from '@noble/hashes/utils.js';

import { type ByteRange, KIB } from '@/base/bytes';
import { BLOCK_SIZE, type Region } from '@/esp/region';
import { linkFault } from '@/esp/wire/faults';
import { type Link, REPLY_TIMEOUT_MS } from '@/esp/wire/link';
import { dataRequest, packWords, type Request, request } from '@/esp/wire/protocol';
import { encodeFrame } from '@/esp/wire/slip';

import { Compressor } from './compressor';
import { type Loader, requestMd5, writeTimeoutMs } from './loader';

const FRAME_SIZE = 16 * KIB;
const READ_SIZE = 4 * KIB;
const READ_WINDOW = 64;
const DIGEST_LENGTH = 16;
/** The stub writes each time it has inflated this much, and may start a block erase each time. */
const INFLATE_BUFFER_SIZE = 32 * KIB;
const STAY_IN_LOADER = 1;

interface DataFrame {
  request: Request;
  coveredBytes: number;
}

/** Flashing through Espressif's stub, which writes one frame while the next arrives. */
export class StubLoader implements Loader {
  constructor(private readonly link: Link) {}

  async md5(range: ByteRange): Promise<string> {
    return bytesToHex(await requestMd5(this.link, range, DIGEST_LENGTH));
  }

  async read({ offset, sizeBytes }: ByteRange): Promise<Uint8Array> {
    const bytes = new Uint8Array(sizeBytes);
    await this.link.command(request('READ_FLASH', offset, sizeBytes, READ_SIZE, READ_WINDOW));
    for (let received = 0; received < sizeBytes;) {
      const frame = await this.bareFrame(Math.min(READ_SIZE, sizeBytes - received));
      bytes.set(frame, received);
      received += frame.length;
      this.link.send(encodeFrame(packWords(received)));
    }
    // This digest would also fit a read from the wrong address, so callers ask for their own.
    await this.bareFrame(DIGEST_LENGTH);
    return bytes;
  }

  async erase({ offset, sizeBytes }: ByteRange): Promise<void> {
    await this.link.command(request('ERASE_REGION', offset, sizeBytes), writeTimeoutMs(sizeBytes));
  }

  /**
   * Each frame is made while the one before is on the wire. None is ever sent twice: the stub
   * ignores sequence numbers, and would write it twice.
   */
  async write(region: Region, onProgress: (takenBytes: number) => void): Promise<void> {
    const { link } = this;
    const nextFrame = this.framesOf(region);
    // The stub takes an overestimate, so the compressed size need not be known yet.
    const mostFrames = Math.ceil((region.sizeBytes * 1.01) / FRAME_SIZE) + 1;
    const begin = request('DEFLATE_BEGIN', region.sizeBytes, mostFrames, FRAME_SIZE, region.offset);

    let [frame] = await Promise.all([nextFrame(), link.command(begin)]);
    let takenBytes = 0;
    let timeoutMs = REPLY_TIMEOUT_MS;
    while (frame) {
      const { request: data, coveredBytes } = frame;
      [, frame] = await Promise.all([link.command(data, timeoutMs), nextFrame()]);
      // A frame is answered before it is written, so it is the next reply that waits for the flash.
      timeoutMs = timeoutAfter(coveredBytes - takenBytes);
      takenBytes = coveredBytes;
      onProgress(takenBytes);
    }
    await link.command(request('DEFLATE_END', STAY_IN_LOADER), timeoutMs);
  }

  private framesOf(region: Region): () => Promise<DataFrame | null> {
    const compressor = new Compressor(region, FRAME_SIZE, this.link.clock);
    let sequence = 0;
    return async () => {
      const chunk = await compressor.next();
      if (!chunk) return null;
      const { bytes, coveredBytes } = chunk;
      return { request: dataRequest('DEFLATE_DATA', sequence++, bytes), coveredBytes };
    };
  }

  private async bareFrame(length: number): Promise<Uint8Array> {
    const timeoutMs = REPLY_TIMEOUT_MS + this.link.wireMs(2 * length);
    const frame = await this.link.receive(timeoutMs, (received) => received);
    if (frame?.length !== length) throw linkFault('Bytes were lost while the flash was read.');
    return frame;
  }
}

function timeoutAfter(inflatedBytes: number): number {
  const blockErases = Math.ceil(inflatedBytes / INFLATE_BUFFER_SIZE) + 1;
  return writeTimeoutMs(inflatedBytes + blockErases * BLOCK_SIZE);
}
