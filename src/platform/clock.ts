import type { Clock } from '@/base/clock';

import { BackgroundWorkNative as native } from '../../modules/background-work';

/** React Native's own timers fire only on display frames, and not at all in the background. */
export function createNativeClock(): Clock {
  const callbacks = new Map<number, () => void>();
  let lastId = 0;

  native.addListener('timer', ({ id }) => {
    const callback = callbacks.get(id);
    callbacks.delete(id);
    callback?.();
  });

  return {
    now: () => native.now(),
    schedule(delayMs: number, callback: () => void): () => void {
      const id = ++lastId;
      callbacks.set(id, callback);
      native.startTimer(id, delayMs);
      return () => {
        if (callbacks.delete(id)) native.cancelTimer(id);
      };
    },
  };
}
