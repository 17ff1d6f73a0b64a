import { useState } from 'react';

import { attempt } from '@/components/dialogs/dialogs';

/** `attempt`, with a flag that is up while the work runs. */
export function useAttempt(): [busy: boolean, run: typeof attempt] {
  const [busy, setBusy] = useState(false);
  const run: typeof attempt = (work) => {
    setBusy(true);
    return attempt(work).finally(() => setBusy(false));
  };
  return [busy, run];
}
