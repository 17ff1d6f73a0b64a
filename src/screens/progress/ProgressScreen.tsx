import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { Question } from '@/components/dialogs/dialogs';
import { RecoveryCard } from '@/components/RecoveryCard';
import { Screen } from '@/components/Screen';
import { StateCard } from '@/components/StateCard';
import { BatchRun } from '@/flashing/batchRun';
import { isRunning } from '@/flashing/session';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import { BatchTally, BatchVerdict } from './BatchView';
import { RetryButtons } from './RetryButtons';
import { RunningView } from './RunningView';
import { SuccessView } from './SuccessView';

const ABANDON: Question = {
  title: 'Stop flashing?',
  text: 'Half-written firmware will not start until the board is flashed again.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep flashing',
};

const RESULT_TITLES = {
  success: 'Flash complete',
  failed: 'Flash failed',
  cancelled: 'Flash cancelled',
};

export function ProgressScreen(): ReactElement {
  const { session, flashDeps } = useRuntime();
  const nav = useNav();
  const { state, record, recordError, error, flashTouched } = useStore(session.store);
  const [batchRun] = useState(() => new BatchRun(session, flashDeps));
  const batch = useStore(batchRun.store);
  const focused = useIsFocused();
  const running = isRunning(state);
  const stopped = state === 'failed' || state === 'cancelled';
  const outcome = running ? null : (batch.repeat ?? record);
  const inBatch = batch.armed;

  useLeaveGuard(running, ABANDON, () => session.cancel());
  useEffect(() => () => session.dismiss(), [session]);
  useEffect(() => (focused ? () => batchRun.disarm() : undefined), [focused, batchRun]);
  // A run that ended on a skipped board leaves nothing to show.
  const isSpent = focused && state === 'idle' && !inBatch;
  useEffect(() => {
    if (isSpent) nav.goBack();
  }, [isSpent, nav]);

  const footer = running ? (
    <Button label="Cancel" onPress={() => session.cancel()} />
  ) : (
    (stopped || inBatch) && (
      <>
        {stopped && <RetryButtons batchRun={inBatch ? batchRun : null} />}
        {inBatch && <Button label="Finish" onPress={nav.goBack} />}
      </>
    )
  );

  return (
    <Screen
      title={outcome && !inBatch ? RESULT_TITLES[outcome.result] : 'Flashing'}
      footer={footer}
      scrollToTopOn={inBatch ? batch : outcome}
    >
      {running && <RunningView />}
      {recordError && (
        <StateCard tone="warn" title="Not saved to History" text={recordError.message} />
      )}
      {outcome && inBatch && <BatchVerdict batch={batch} record={outcome} />}
      {outcome?.result === 'success' && !inBatch && (
        <SuccessView record={outcome} onFlashNext={() => batchRun.arm()} />
      )}
      {!running && error && <RecoveryCard error={error} />}
      {stopped &&
        (flashTouched ? (
          <StateCard
            tone="warn"
            title="The board is partly written"
            text="It may not start until a flash completes."
          />
        ) : (
          <StateCard tone="neutral" title="Nothing was written this time" />
        ))}
      {inBatch && <BatchTally results={batch.results} />}
    </Screen>
  );
}
