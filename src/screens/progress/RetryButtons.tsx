import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { BatchRun } from '@/flashing/batchRun';
import { useTargetBoard } from '@/hooks/useBoard';
import { confirmEraseAll } from '@/hooks/useFlashActions';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

interface RetryButtonsProps {
  /** The run to count the retry in, while one is armed. */
  batchRun: BatchRun | null;
}

export function RetryButtons({ batchRun }: RetryButtonsProps): ReactElement {
  const { session } = useRuntime();
  const nav = useNav();
  const { job, canRetryWithErase } = useStore(session.store);
  const { device } = useTargetBoard();
  if (!device || !job)
    return <Button disabled label="Plug in the board to retry" onPress={() => undefined} />;

  const retryWithErase = async (): Promise<void> => {
    if (await confirmEraseAll(nav, device.id))
      await session.start(device.id, { ...job, eraseAll: true });
  };
  return (
    <>
      <Button
        emphasis="primary"
        icon="refresh"
        label="Retry"
        onPress={() => (batchRun ? batchRun.flash(device.id) : session.start(device.id, job))}
      />
      {canRetryWithErase && !batchRun && (
        <Button label="Retry with erase" onPress={retryWithErase} />
      )}
    </>
  );
}
