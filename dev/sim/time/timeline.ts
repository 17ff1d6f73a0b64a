import type { Clock } from '@/base/clock';

import { EventQueue } from './eventQueue';

/**
 * A board's own time. Inside an event, `now` is when that event was due, so a real timer that
 * fires late delays what the host sees once and never adds up along a chain of events.
 */
export class Timeline {
  private readonly events = new EventQueue();
  private eventTime: number | null = null;
  private alarm: { at: number; cancel: () => void } | null = null;

  constructor(private readonly clock: Clock) {}

  get now(): number {
    return this.eventTime ?? this.clock.now();
  }

  at(time: number, run: () => void): () => void {
    const cancel = this.events.add(time, run);
    if (this.eventTime === null) this.setAlarm();
    return cancel;
  }

  after(delayMs: number, run: () => void): () => void {
    return this.at(this.now + delayMs, run);
  }

  private setAlarm(): void {
    const at = this.events.nextAt;
    if (at >= (this.alarm?.at ?? Infinity)) return;
    this.alarm?.cancel();
    const delayMs = Math.max(0, at - this.clock.now());
    this.alarm = { at, cancel: this.clock.schedule(delayMs, () => this.runDueEvents()) };
  }

  private runDueEvents(): void {
    this.alarm = null;
    const time = this.clock.now();
    for (let event; (event = this.events.takeDue(time));) {
      this.eventTime = event.at;
      event.run();
    }
    this.eventTime = null;
    this.setAlarm();
  }
}
