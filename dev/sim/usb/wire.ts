import { alignUp, KIB } from '@/base/bytes';

import { Emitter } from '../emitter';
import type { Direction, Faults } from '../faults';
import { FRAME_END } from '../loaders/slip';
import type { Timeline } from '../time/timeline';
import type { Timing } from '../time/timing';

export const DEFAULT_BAUD = 115200;

/** The chip takes this many bytes in one interrupt, with no turn of its main loop between. */
const BURST_SIZE = 64;

/** How far apart two UARTs' rates may be. */
const BAUD_TOLERANCE = 0.03;

/** A chip's rate can be a little off the one that it was asked for. */
const CABLE_MARGIN = 1.1;

/** What a UART makes of 8N1 bytes when it samples them at another rate. */
function resample(bytes: Uint8Array, sentBaud: number, readBaud: number): Uint8Array {
  const bitWidth = sentBaud / readBaud;
  if (Math.abs(bitWidth - 1) <= BAUD_TOLERANCE) return bytes;

  const bitCount = bytes.length * 10;
  const levelAt = (time: number): number => {
    if (time < 0 || time >= bitCount) return 1;
    const framed = 0x200 | (bytes[Math.floor(time / 10)] << 1);
    return (framed >> Math.floor(time % 10)) & 1;
  };
  const read: number[] = [];
  for (let edge = 0; edge < bitCount; edge++) {
    if (levelAt(edge - 1) === 0 || levelAt(edge) === 1) continue;
    let byte = 0;
    for (let bit = 0; bit < 8; bit++) byte |= levelAt(edge + (bit + 1.5) * bitWidth) << bit;
    read.push(byte);
    edge += Math.floor(9.5 * bitWidth);
  }
  return Uint8Array.from(read);
}

export interface Transfer {
  /** From now until the last byte has left the host. */
  durationMs: number;
  /** Drops the bytes that have not left yet. */
  cut(): void;
}

/** The serial link between host and chip. Each event carries bytes as they arrive at that end. */
export class Wire extends Emitter<Record<Direction, Uint8Array>> {
  chipBaud = DEFAULT_BAUD;
  /** Null on a link such as TCP, whose far end always matches the chip. */
  hostBaud: number | null = null;
  /** The ROM takes its rate from what it hears, until the first SYNC. */
  detectsBaud = false;

  private readonly freeAt = { toBoard: 0, toHost: 0 };
  private readonly bytesSinceDamage = { toBoard: 0, toHost: 0 };
  private connection = 0;

  constructor(
    readonly isNativeUsb: boolean,
    private readonly timeline: Timeline,
    private readonly timing: Timing,
    private readonly faults: Faults,
  ) {
    super();
  }

  /** Until the chip has sent everything that it has queued. */
  get drainMs(): number {
    return Math.max(0, this.freeAt.toHost - this.timeline.now);
  }

  /** A damaged command can ask for any rate; the divider only reaches so far. */
  setChipBaud(baud: number): void {
    this.chipBaud = Math.min(Math.max(baud, 300), 5_000_000);
  }

  /** Loses whatever is under way. */
  disconnect(): void {
    this.connection++;
    this.freeAt.toBoard = this.freeAt.toHost = 0;
  }

  sendToBoard(sent: Uint8Array): Transfer {
    if (this.detectsBaud) this.chipBaud = this.hostBaud ?? DEFAULT_BAUD;
    const { hostBaud, timeline, timing } = this;
    const baud = hostBaud ?? this.chipBaud;
    const bytes = this.carry('toBoard', sent, baud);
    const byteMs = this.byteMs(baud);
    const start = Math.max(timeline.now + timing.usbLatencyMs, this.freeAt.toBoard);
    this.freeAt.toBoard = start + bytes.length * byteMs;

    let limit = bytes.length;
    // Whether a loader is listening matters at each frame border, so each gets its own moment.
    for (let next = 0; next < bytes.length;) {
      const from = next;
      const border = bytes.indexOf(FRAME_END, from) + 1 || bytes.length;
      const to = (next = Math.min(alignUp(border, BURST_SIZE), bytes.length));
      this.deliver('toBoard', start + to * byteMs, () => {
        const piece = bytes.subarray(from, Math.min(to, limit));
        return this.hear(piece, hostBaud, this.chipBaud);
      });
    }
    return {
      durationMs: this.freeAt.toBoard - timing.usbLatencyMs - timeline.now,
      cut: () => {
        limit = Math.max(0, Math.ceil((timeline.now + timing.usbLatencyMs - start) / byteMs));
      },
    };
  }

  sendToHost(output: Uint8Array | string): void {
    const { chipBaud } = this;
    const sent = typeof output === 'string' ? new TextEncoder().encode(output) : output;
    const bytes = this.carry('toHost', sent, chipBaud);
    const start = Math.max(this.timeline.now, this.freeAt.toHost) + this.faults.takeReplyDelay();
    this.freeAt.toHost = start + bytes.length * this.byteMs(chipBaud);
    this.deliver('toHost', this.freeAt.toHost + this.timing.usbLatencyMs, () =>
      this.hear(bytes, chipBaud, this.hostBaud),
    );
  }

  private byteMs(baud: number): number {
    const { nativeUsbMsPerKiB, bitsPerByte } = this.timing;
    return this.isNativeUsb ? nativeUsbMsPerKiB / KIB : (bitsPerByte * 1000) / baud;
  }

  private carry(direction: Direction, sent: Uint8Array, baud: number): Uint8Array {
    const bytes = this.faults.disturb(direction, new Uint8Array(sent));
    const { maxBaud, damageInterval } = this.faults;
    if (this.isNativeUsb || baud <= maxBaud * CABLE_MARGIN) return bytes;

    const since = this.bytesSinceDamage[direction] % damageInterval;
    for (let i = damageInterval - 1 - since; i < bytes.length; i += damageInterval) {
      bytes[i] ^= 1 << (i % 7);
    }
    this.bytesSinceDamage[direction] = since + bytes.length;
    return bytes;
  }

  private hear(bytes: Uint8Array, sentBaud: number | null, readBaud: number | null): Uint8Array {
    if (this.isNativeUsb || sentBaud === null || readBaud === null) return bytes;
    return resample(bytes, sentBaud, readBaud);
  }

  private deliver(direction: Direction, at: number, arriving: () => Uint8Array): void {
    const { connection } = this;
    this.timeline.at(at, () => {
      if (connection !== this.connection) return;
      const bytes = arriving();
      if (bytes.length > 0) this.emit(direction, bytes);
    });
  }
}
