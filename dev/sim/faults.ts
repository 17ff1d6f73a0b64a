import { concatBytes } from '@/base/bytes';

const OPCODE_POSITION = 2;

export type Direction = 'toBoard' | 'toHost';
export type GlitchKind = 'lose' | 'double' | 'corrupt';

/** Bytes programmed into the flash, or commands taken up by a loader. */
export type Counter = 'bytesWritten' | 'commands';

interface Glitch {
  direction: Direction;
  kind: GlitchKind;
  /** How many bytes pass unharmed first. */
  afterBytes: number;
  /** How many bytes in a row are hit, at most to the end of that transfer. */
  length: number;
  /** The bits that `corrupt` flips. On an even length, the protocol's XOR checksum misses it. */
  mask: number;
  /** Waits for a command with one of these opcodes. */
  opcodes?: readonly number[];
}

function applyGlitch(bytes: Uint8Array, { kind, afterBytes, length, mask }: Glitch): Uint8Array {
  const hit = bytes.subarray(afterBytes, afterBytes + length);
  const instead = { lose: [], double: [hit, hit], corrupt: [hit.map((byte) => byte ^ mask)] };
  const rest = bytes.subarray(afterBytes + length);
  return concatBytes([bytes.subarray(0, afterBytes), ...instead[kind], rest]);
}

/** What is wrong with a board or its cable. The fields last; the methods arrange one mishap. */
export class Faults {
  /** Above this rate the UART damages bytes, in both directions. */
  maxBaud = Infinity;
  /** Above `maxBaud`, one byte in this many is damaged. */
  damageInterval = 200;
  /** The flash ignores erases and writes, and reports nothing. */
  writeProtected = false;
  /** The stub uploads, then never greets. */
  stubHangs = false;
  /** Sent after the banner at every reset. */
  bootNoise: Uint8Array | null = null;

  private glitches: Glitch[] = [];
  private triggers: { counter: Counter; left: number; action: () => void }[] = [];
  private replyDelayMs = 0;

  clear(): void {
    Object.assign(this, new Faults());
  }

  glitch(glitch: Pick<Glitch, 'direction' | 'kind'> & Partial<Glitch>): void {
    this.glitches.push({ afterBytes: 0, length: 1, mask: 0x10, ...glitch });
  }

  /** Holds back the board's next bytes, and so everything behind them. */
  delayNextReply(delayMs: number): void {
    this.replyDelayMs = delayMs;
  }

  /** Runs `action` once, when the counter has risen by `amount` from now. */
  after(amount: number, counter: Counter, action: () => void): void {
    this.triggers.push({ counter, left: amount, action });
  }

  count(counter: Counter, amount: number): void {
    for (const trigger of this.triggers) if (trigger.counter === counter) trigger.left -= amount;
    const due = this.triggers.filter((trigger) => trigger.counter === counter && trigger.left <= 0);
    this.triggers = this.triggers.filter((trigger) => !due.includes(trigger));
    for (const trigger of due) trigger.action();
  }

  takeReplyDelay(): number {
    const delayMs = this.replyDelayMs;
    this.replyDelayMs = 0;
    return delayMs;
  }

  /** Passes one transfer through the glitches that wait in its direction. */
  disturb(direction: Direction, bytes: Uint8Array): Uint8Array {
    let result = bytes;
    for (const glitch of this.glitches.filter((waiting) => waiting.direction === direction)) {
      if (glitch.opcodes?.includes(bytes[OPCODE_POSITION]) === false) continue;
      if (glitch.afterBytes >= result.length) {
        glitch.afterBytes -= result.length;
      } else {
        result = applyGlitch(result, glitch);
        this.glitches = this.glitches.filter((other) => other !== glitch);
      }
    }
    return result;
  }
}
