import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { StayAwake } from '@/flashing/stayAwake';

import { BackgroundWorkNative as native } from '../../modules/background-work';

const KEEP_AWAKE_TAG = 'board-job';

/** Keep-awake rejects while the app has no window, and then there is no screen to keep on. */
function ignoreMissingWindow(): void {}

/** Holds may overlap. The notification names the newest, and the last release ends it. */
export function createStayAwake(): StayAwake {
  const holds = new Set<{ activity: string }>();

  function applyHolds(): void {
    const newest = [...holds].pop();
    if (newest) {
      native.startService(newest.activity);
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingWindow);
    } else {
      native.stopService();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingWindow);
    }
  }

  return (activity) => {
    const hold = { activity };
    holds.add(hold);
    applyHolds();
    return () => {
      if (holds.delete(hold)) applyHolds();
    };
  };
}
