import { useStore } from 'zustand';

import { isRunning } from '@/flashing/session';
import { useRuntime } from '@/hooks/useRuntime';

/** A running flash is on record as interrupted, in case the app dies. It must not read so yet. */
export function useIsUnderWay(recordId: string): boolean {
  const { session } = useRuntime();
  return useStore(
    session.store,
    ({ state, record }) => isRunning(state) && record?.id === recordId,
  );
}
