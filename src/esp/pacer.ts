import { type Clock, sleep } from '@/base/clock';

/** Less than a display frame. */
const TURN_MS = 12;

/** Await it between small pieces of long work, so that Cancel and the progress bar stay live. */
export type Pause = () => Promise<void>;

/** The pause costs nothing until the work has had the JS thread for a whole turn. */
export function createPacer(clock: Clock): Pause {
  let turnStartedAt = clock.now();
  return async () => {
    if (clock.now() - turnStartedAt < TURN_MS) return;
    await sleep(clock, 0);
    turnStartedAt = clock.now();
  };
}
