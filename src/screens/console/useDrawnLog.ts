import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

import type { LiveLog, LiveLogState } from '@/console/liveLog';

/**
 * The log as far as drawing has got. Unlike with `useStore`, a redraw gives way to taps, the next
 * starts only when the last is done, and a tab behind others draws nothing.
 */
export function useDrawnLog({ store }: LiveLog): LiveLogState {
  const inFront = useIsFocused();
  const [drawn, setDrawn] = useState(store.getState);

  useEffect(() => {
    if (!inFront) return;
    let redrawing = false;
    const catchUp = (latest: LiveLogState): void => {
      if (redrawing || latest.lines === drawn.lines) return;
      redrawing = true;
      startTransition(() => setDrawn(latest));
    };
    catchUp(store.getState());
    return store.subscribe(catchUp);
  }, [store, drawn, inFront]);

  return drawn;
}
