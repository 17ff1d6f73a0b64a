import { concatBytes } from '@/base/bytes';
import type { Clock } from '@/base/clock';
import type { LineStep, ReadMode, Unsubscribe } from '@/usb/port';

import type { SimBoard } from '../board';
import { FRAME_END } from '../loaders/slip';

const BATCH_MS = 16;

/** One opening of a board's serial port: ordered output and batched input, as on the phone. */
export class OpenPort {
  private mode: ReadMode = 'stream';
  private batch: Uint8Array[] = [];
  private cancelFlush: (() => void) | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private interruptWait: (() => void) | null = null;
  private stopReading: Unsubscribe | null = null;

  constructor(
    readonly board: SimBoard,
    private readonly clock: Clock,
    private readonly deliver: (bytes: Uint8Array) => void,
  ) {}

  start(baud: number): void {
    const { board } = this;
    this.stopReading = board.wire.on('toHost', (bytes) => this.collect(bytes));
    board.setLines(board.wire.isNativeUsb, board.wire.isNativeUsb);
    board.setHostBaud(baud);
  }

  close(): void {
    this.stopReading?.();
    this.stopReading = null;
    this.cancelFlush?.();
    this.interruptWait?.();
  }

  write(bytes: Uint8Array): Promise<void> {
    const copy = new Uint8Array(bytes);
    return this.inTurn(() => {
      const { durationMs, cut } = this.board.wire.sendToBoard(copy);
      return this.wait(durationMs, cut);
    });
  }

  setBaud(baud: number): Promise<void> {
    return this.inTurn(async () => this.board.setHostBaud(baud));
  }

  runLineSequence(steps: readonly LineStep[]): Promise<void> {
    return this.inTurn(async () => {
      for (const { dtr, rts, waitMs } of steps) {
        this.checkOpen();
        this.board.setLines(dtr, rts);
        await this.wait(waitMs);
      }
    });
  }

  setReadMode(mode: ReadMode): void {
    this.mode = mode;
  }

  flush(): void {
    this.cancelFlush?.();
    this.cancelFlush = null;
    if (this.batch.length > 0) this.deliver(concatBytes(this.batch.splice(0)));
  }

  private collect(bytes: Uint8Array): void {
    if (this.board.withholdsOutput) return;
    this.batch.push(bytes);
    if (this.mode === 'frames' && bytes.includes(FRAME_END)) this.flush();
    else this.cancelFlush ??= this.clock.schedule(BATCH_MS, () => this.flush());
  }

  private checkOpen(): void {
    if (!this.stopReading) throw new Error('The port was closed');
  }

  private inTurn(operation: () => Promise<void>): Promise<void> {
    const result = this.queue.then(() => {
      this.checkOpen();
      return operation();
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async wait(durationMs: number, onInterrupt?: () => void): Promise<void> {
    if (durationMs <= 0) return;
    await new Promise<void>((resolve) => {
      const cancel = this.clock.schedule(durationMs, resolve);
      this.interruptWait = () => {
        cancel();
        onInterrupt?.();
        resolve();
      };
    });
    this.interruptWait = null;
    this.checkOpen();
  }
}
