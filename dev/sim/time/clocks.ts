import type { Clock } from '@/base/clock';

import { EventQueue } from './eventQueue';

const START = Date.UTC(2026, 0, 1, 12);
const DEFAULT_LIMIT_MS = 2 * 60 * 60 * 1000;

/** How long work may wait on something other than the clock, such as a file, in real time. */
const OUTSIDE_WAIT_MS = 2000;

export const realClock: Clock = {
  now: () => performance.timeOrigin + performance.now(),
  schedule(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

function settlePromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Time that jumps to the next timer as soon as every promise has had its turn. */
export class VirtualClock implements Clock {
  private time = START;
  private readonly timers = new EventQueue();

  now(): number {
    return this.time;
  }

  schedule(delayMs: number, callback: () => void): () => void {
    return this.timers.add(this.time + Math.max(0, delayMs), callback);
  }

  async advance(durationMs: number): Promise<void> {
    const end = this.time + durationMs;
    do await settlePromises();
    while (this.fireNext(end));
    this.time = Math.max(this.time, end);
  }

  /** Advances until `work` settles. Throws if nothing is left to wake it, or after `limitMs`. */
  async run<T>(work: Promise<T>, limitMs = DEFAULT_LIMIT_MS): Promise<T> {
    const deadline = this.time + limitMs;
    let settled = false;
    const finish = (): void => {
      settled = true;
    };
    work.then(finish, finish);

    let idleSince: number | null = null;
    for (await settlePromises(); !settled; await settlePromises()) {
      if (this.fireNext(deadline)) {
        idleSince = null;
      } else if (this.timers.nextAt < Infinity) {
        throw new Error(`Hang: still running after ${limitMs / 1000} s of virtual time.`);
      } else if (Date.now() - (idleSince ??= Date.now()) > OUTSIDE_WAIT_MS) {
        throw new Error('Hang: waiting with no timer left to fire.');
      }
    }
    return work;
  }

  private fireNext(latest: number): boolean {
    const timer = this.timers.takeDue(latest);
    if (!timer) return false;
    this.time = Math.max(this.time, timer.at);
    timer.run();
    return true;
  }
}
