/** Time for everything that talks to a board: native on a phone, virtual in tests. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /**
   * Calls back once after `delayMs`, also while the app is in the background, and always on a
   * later turn of the event loop. Returns a function that cancels the call.
   */
  schedule(delayMs: number, callback: () => void): () => void;
}

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.schedule(delayMs, resolve));
}

export function isoNow(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
