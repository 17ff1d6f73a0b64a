import type { Clock } from '@/base/clock';
import { BootpinError, toBootpinError } from '@/base/errors';
import type { PortLease } from '@/usb/lease';
import type { Unsubscribe } from '@/usb/port';

import { linkFault, refusalFault } from './faults';
import { parseReply, type Reply, type Request } from './protocol';
import { FrameDecoder } from './slip';

/** What every ROM listens at after a reset. */
export const ROM_BAUD = 115_200;

export const REPLY_TIMEOUT_MS = 3000;

/** Frames pile up only while nobody is waiting for one, and then they are noise. */
const MAX_UNREAD_FRAMES = 64;

/**
 * Frames to and from one chip, one request at a time. Every wait ends at once, with CANCELLED or
 * USB_DETACHED, when the job is cancelled or the cable is pulled.
 */
export class Link {
  baud = ROM_BAUD;

  private readonly decoder = new FrameDecoder();
  private readonly subscriptions: Unsubscribe[];
  private unread: Uint8Array[] = [];
  private writeFailure: BootpinError | null = null;
  private heedsCancel = true;
  private givenUpOn = false;
  private wake = (): void => {};

  constructor(
    readonly lease: PortLease,
    readonly clock: Clock,
    private readonly signal: AbortSignal,
  ) {
    const wake = (): void => this.wake();
    signal.addEventListener('abort', wake);
    this.subscriptions = [
      () => signal.removeEventListener('abort', wake),
      lease.onDetached(wake),
      lease.onData((bytes) => {
        this.unread = [...this.unread, ...this.decoder.push(bytes)].slice(-MAX_UNREAD_FRAMES);
        wake();
      }),
    ];
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Lets a cancelled job tidy up after itself. */
  ignoreCancel(): void {
    this.heedsCancel = false;
  }

  wireMs(sizeBytes: number): number {
    return (sizeBytes * 10 * 1000) / this.baud;
  }

  /** Changes our end only. */
  async setBaud(baud: number): Promise<void> {
    if (baud === this.baud) return;
    await this.lease.setBaud(baud);
    this.baud = baud;
  }

  /** Waits for a native-USB board that dropped to come back, unless that failed before. */
  async reattach(timeoutMs: number): Promise<void> {
    if (!this.lease.attached && !this.givenUpOn) {
      this.givenUpOn = !(await this.lease.reattach(timeoutMs, this.signal));
      this.baud = ROM_BAUD;
      this.writeFailure = null;
    }
    this.throwIfInterrupted();
  }

  /** Resolves with the reply of a chip that did as asked. */
  async command(request: Request, timeoutMs = REPLY_TIMEOUT_MS): Promise<Reply> {
    const reply = await this.ask(request, timeoutMs);
    if (reply.refusal !== null) throw refusalFault(request.command, reply.refusal);
    return reply;
  }

  /** Resolves with the reply, even if it is a refusal. */
  async ask({ command, opcode, frame }: Request, timeoutMs = REPLY_TIMEOUT_MS): Promise<Reply> {
    this.send(frame);
    const answer = await this.receive(timeoutMs + this.wireMs(frame.length), (received) => {
      const reply = parseReply(received);
      // A ROM refuses a command that it lacks under the opcode of the one before.
      return reply && (reply.opcode === opcode || reply.refusal !== null) ? reply : null;
    });
    if (!answer) throw linkFault(`The chip did not answer ${command}.`);
    return answer;
  }

  /** Drops what is unread, since it cannot answer this. A failed write ends the next wait. */
  send(bytes: Uint8Array): void {
    this.throwIfInterrupted();
    this.unread = [];
    this.lease.write(bytes).catch((thrown: unknown) => {
      this.writeFailure = toBootpinError(thrown, 'USB_IO');
      this.wake();
    });
  }

  /** Discards frames until `pick` makes something of one. Null if time runs out first. */
  async receive<T>(timeoutMs: number, pick: (frame: Uint8Array) => T | null): Promise<T | null> {
    let timedOut = false;
    const cancelTimer = this.clock.schedule(Math.ceil(timeoutMs), () => {
      timedOut = true;
      this.wake();
    });
    try {
      for (;;) {
        await this.until(() => timedOut || this.unread.length > 0);
        const frame = this.unread.shift();
        if (!frame) return null;
        const picked = pick(frame);
        if (picked !== null) return picked;
      }
    } finally {
      cancelTimer();
    }
  }

  /** Lets time pass, and discards whatever arrives. */
  async drain(durationMs: number): Promise<void> {
    await this.receive(durationMs, () => null);
  }

  /** Waits for something that does not involve the chip, but is pointless without it. */
  async waitFor<T>(outcome: Promise<T>): Promise<T> {
    let settled = false;
    const settle = (): void => {
      settled = true;
      this.wake();
    };
    outcome.then(settle, settle);
    await this.until(() => settled);
    return outcome;
  }

  throwIfInterrupted(): void {
    if (this.heedsCancel && this.signal.aborted) throw new BootpinError('CANCELLED');
    if (!this.lease.attached) throw new BootpinError('USB_DETACHED');
    const failure = this.writeFailure;
    this.writeFailure = null;
    if (failure) throw failure;
  }

  private async until(isMet: () => boolean): Promise<void> {
    this.throwIfInterrupted();
    while (!isMet()) {
      await new Promise<void>((resolve) => (this.wake = resolve));
      this.throwIfInterrupted();
    }
  }
}
