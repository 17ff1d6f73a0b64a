import type { Unsubscribe } from '@/usb/port';

export class Emitter<Events> {
  private readonly listeners: { [Event in keyof Events]?: ((payload: Events[Event]) => void)[] } =
    {};

  on<Event extends keyof Events>(
    event: Event,
    listener: (payload: Events[Event]) => void,
  ): Unsubscribe {
    this.listeners[event] = [...(this.listeners[event] ?? []), listener];
    return () => {
      this.listeners[event] = this.listeners[event]?.filter((other) => other !== listener);
    };
  }

  protected emit<Event extends keyof Events>(event: Event, payload: Events[Event]): void {
    this.listeners[event]?.forEach((listener) => listener(payload));
  }
}
