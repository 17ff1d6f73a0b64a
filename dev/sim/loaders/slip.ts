export const FRAME_END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;

export function encodeFrame(payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(2 * payload.length + 2);
  let length = 0;
  frame[length++] = FRAME_END;
  for (const byte of payload) {
    if (byte === FRAME_END || byte === ESCAPE) {
      frame[length++] = ESCAPE;
      frame[length++] = byte === FRAME_END ? ESCAPED_END : ESCAPED_ESCAPE;
    } else {
      frame[length++] = byte;
    }
  }
  frame[length++] = FRAME_END;
  return frame.subarray(0, length);
}

/**
 * Collects one frame at a time. The stub's parser leaves the frame on C0 C0 and on a bad escape,
 * so a lone C0 puts it out of step for good; the ROM's stays inside on C0 C0, and only that
 * brings it back into step.
 */
export class FrameReceiver {
  private readonly buffer: Uint8Array;
  private length = 0;
  private state: 'outside' | 'inside' | 'escaping' | 'complete' = 'outside';

  constructor(
    private readonly loader: 'rom' | 'stub',
    capacity: number,
  ) {
    this.buffer = new Uint8Array(capacity);
  }

  /** Returns the bytes that found no room, because a whole frame is waiting to be taken. */
  feed(bytes: Uint8Array): Uint8Array {
    let used = 0;
    while (used < bytes.length && this.state !== 'complete') this.accept(bytes[used++]);
    return bytes.subarray(used);
  }

  take(): Uint8Array | null {
    if (this.state !== 'complete') return null;
    this.state = 'outside';
    return this.buffer.slice(0, this.length);
  }

  private accept(byte: number): void {
    if (this.state === 'outside') {
      this.length = 0;
      if (byte === FRAME_END) this.state = 'inside';
    } else if (this.state === 'escaping') {
      this.state = 'inside';
      if (byte === ESCAPED_END) this.append(FRAME_END);
      else if (byte === ESCAPED_ESCAPE) this.append(ESCAPE);
      else if (this.loader === 'rom') this.append(byte);
      else this.state = 'outside';
    } else if (byte === ESCAPE) {
      this.state = 'escaping';
    } else if (byte !== FRAME_END) {
      this.append(byte);
    } else if (this.length > 0) {
      this.state = this.loader === 'rom' && this.length < 2 ? 'outside' : 'complete';
    } else if (this.loader === 'stub') {
      this.state = 'outside';
    }
  }

  private append(byte: number): void {
    if (this.length < this.buffer.length) this.buffer[this.length++] = byte;
    else this.state = 'outside';
  }
}
