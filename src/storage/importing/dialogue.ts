import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/base/clock';
import { BootpinError, toBootpinError } from '@/base/errors';
import { createPacer, type Pause } from '@/base/pacer';

import type { Step } from './steps';

/** Work that ends sooner than this shows no sheet of its own. */
const BUSY_AFTER_MS = 150;
const YIELD_EVERY_MS = 40;

/** Runs one import or export at a time, and holds the step that its sheet should show. */
export class Dialogue {
  readonly store: StoreApi<{ step: Step | null }> = createStore(() => ({
    step: null as Step | null,
  }));
  private readonly clock: Clock;
  private queue: Promise<unknown> = Promise.resolve();
  private phase: 'working' | 'cancelled' | 'saving' = 'working';
  private pace?: Pause;
  private busyStep: Step | null = null;
  private abandonQuestion?: () => void;
  private cancelBusyTimer?: () => void;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue
      .then(() => {
        this.phase = 'working';
        this.pace = createPacer(this.clock, YIELD_EVERY_MS);
        return work();
      })
      .finally(() => this.show(null));
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** The work rejects with CANCELLED, unless it is already saving. */
  cancel(): void {
    if (this.phase === 'saving') return;
    this.phase = 'cancelled';
    this.show(null);
    this.abandonQuestion?.();
  }

  busy(text: string): void {
    this.stopIfCancelled();
    this.busyStep = { kind: 'busy', text, canCancel: this.phase === 'working' };
    if (this.store.getState().step?.kind === 'busy') this.show(this.busyStep);
    else
      this.cancelBusyTimer ??= this.clock.schedule(BUSY_AFTER_MS, () => this.show(this.busyStep));
  }

  /** Call it often in long work: now and then it lets the screen draw and Cancel be heard. */
  readonly pause = async (): Promise<void> => {
    await this.pace?.();
    this.stopIfCancelled();
  };

  ask<Answer>(stepFor: (answer: (answer: Answer) => void) => Step): Promise<Answer> {
    return new Promise((resolve, reject) => {
      this.stopIfCancelled();
      this.abandonQuestion = () => reject(new BootpinError('CANCELLED'));
      this.show(stepFor(resolve));
    });
  }

  /** Everything before this only reads, which is why a cancelled import leaves nothing behind. */
  async save<Result>(work: () => Promise<Result>): Promise<Result> {
    this.stopIfCancelled();
    this.phase = 'saving';
    this.busy('Saving');
    try {
      return await work();
    } finally {
      this.phase = 'working';
    }
  }

  private stopIfCancelled(): void {
    if (this.phase === 'cancelled') throw new BootpinError('CANCELLED');
  }

  private show(step: Step | null): void {
    this.cancelBusyTimer?.();
    this.cancelBusyTimer = undefined;
    this.store.setState({ step });
  }
}

/** Words for a failure that the user can answer. Cancelling is not one. */
export function messageOf(thrown: unknown): string {
  const { code, message } = toBootpinError(thrown);
  if (code === 'CANCELLED') throw thrown;
  return message;
}
