import { type Clock, sleep } from './clock';

/** Half a display frame: the piece of work then under way may take as long again. */
const TURN_MS = 8;

/** Await it between small pieces of long work, so that Cancel and the progress bar stay live. */
export type Pause = () => Promise<void>;

/** The pause costs nothing until the work has had the JS thread for a whole turn. */
export function createPacer(clock: Clock, turnMs = TURN_MS): Pause {
  let turnStartedAt = clock.now();
  return async () => {
    if (clock.now() - turnStartedAt < turnMs) return;
    await sleep(clock, 0);
    turnStartedAt = clock.now();
  };
}
