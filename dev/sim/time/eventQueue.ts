export interface TimedEvent {
  at: number;
  run: () => void;
}

/** Events in time order; those due at the same time keep the order they were added in. */
export class EventQueue {
  // Latest first, so that taking the next event is a pop.
  private readonly events: TimedEvent[] = [];

  get nextAt(): number {
    return this.events.at(-1)?.at ?? Infinity;
  }

  /** Returns a function that takes the event out again. */
  add(at: number, run: () => void): () => void {
    const event = { at, run };
    let index = this.events.length;
    while (index > 0 && this.events[index - 1].at <= at) index--;
    this.events.splice(index, 0, event);
    return () => {
      const position = this.events.indexOf(event);
      if (position >= 0) this.events.splice(position, 1);
    };
  }

  takeDue(time: number): TimedEvent | undefined {
    return this.nextAt <= time ? this.events.pop() : undefined;
  }
}
