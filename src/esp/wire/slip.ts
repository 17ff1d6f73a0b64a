const END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;

/** Twice the longest frame that a chip sends. Anything longer is firmware printing. */
const MAX_FRAME_SIZE = 8192;

/**
 * An escape that means nothing. It makes the stub drop a half-received frame, whatever state its
 * parser is in. A lone END would not do: sent to an idle parser, it hides every later frame.
 */
export const ABANDON_FRAME = Uint8Array.of(ESCAPE, 0x00);

export function encodeFrame(payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(payload.length * 2 + 2);
  let length = 0;
  frame[length++] = END;
  for (let i = 0; i < payload.length; i++) {
    const byte = payload[i];
    if (byte === END || byte === ESCAPE) {
      frame[length++] = ESCAPE;
      frame[length++] = byte === END ? ESCAPED_END : ESCAPED_ESCAPE;
    } else {
      frame[length++] = byte;
    }
  }
  frame[length++] = END;
  return frame.subarray(0, length);
}

/**
 * Takes every END as a border, not as an opening or a closing one, so that a lost or doubled END
 * cannot put it out of step. The price is that noise between frames comes out as a frame too.
 */
export class FrameDecoder {
  private readonly buffer = new Uint8Array(MAX_FRAME_SIZE);
  private length = 0;
  private escaping = false;
  private damaged = false;

  /** Returns the frames that `bytes` completes. */
  push(bytes: Uint8Array): Uint8Array[] {
    const frames: Uint8Array[] = [];
    for (let i = 0; i < bytes.length; i++) {
      const byte = bytes[i];
      if (byte === END) {
        const isWhole = this.length > 0 && !this.damaged && !this.escaping;
        if (isWhole) frames.push(this.buffer.slice(0, this.length));
        this.length = 0;
        this.escaping = this.damaged = false;
      } else if (this.escaping) {
        this.escaping = false;
        if (byte === ESCAPED_END) this.append(END);
        else if (byte === ESCAPED_ESCAPE) this.append(ESCAPE);
        else this.damaged = true;
      } else if (byte === ESCAPE) {
        this.escaping = true;
      } else {
        this.append(byte);
      }
    }
    return frames;
  }

  private append(byte: number): void {
    if (this.length < MAX_FRAME_SIZE) this.buffer[this.length++] = byte;
    else this.damaged = true;
  }
}
