import type { Unsubscribe } from './port';

export class Listeners<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  add(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(payload: Payload): void {
    for (const listener of [...this.listeners]) listener(payload);
  }
}
