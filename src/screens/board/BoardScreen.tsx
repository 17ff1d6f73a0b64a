import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { RecoveryCard } from '@/components/RecoveryCard';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { RouteProps } from '@/navigation/routes';

import { BoardContents } from './BoardContents';
import { SavedBackupCard } from './SavedBackupCard';
import { useBoardWork } from './useBoardWork';
import { WorkProgress } from './WorkProgress';

const TITLE = 'What is on it';

const STOP_BACKUP = {
  title: 'Stop the backup?',
  text: 'Nothing is saved until it has finished.',
  confirmLabel: 'Stop backup',
  cancelLabel: 'Keep going',
};
const LEAVE_ERASE = {
  title: 'Leave while erasing?',
  text: 'The board may be left partly erased.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** What is on a board, with its backups and the erase. */
export function BoardScreen({ route }: RouteProps<'Board'>): ReactElement {
  const work = useBoardWork(route.params.usbId);
  const { isAttached, known, task, activity, outcome, read } = work;

  useLeaveGuard(
    task.running && activity !== 'reading',
    activity === 'erasing' ? LEAVE_ERASE : STOP_BACKUP,
  );
  const readIfUnknown = useEffectEvent(() => {
    if (!known?.layout) read();
  });
  useEffect(() => readIfUnknown(), []);

  if (task.running) {
    const canCancel = activity !== 'erasing' || task.needsBootButton;
    return (
      <Screen title={TITLE} footer={canCancel && <Button label="Cancel" onPress={task.cancel} />}>
        <WorkProgress task={task} activity={activity} />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      actions={isAttached && <IconButton icon="refresh" label="Read again" onPress={read} />}
    >
      {task.error && <RecoveryCard error={task.error} />}
      {outcome.backupId ? <SavedBackupCard id={outcome.backupId} /> : null}
      {known ? (
        <BoardContents board={known} work={work} />
      ) : task.error ? (
        isAttached && (
          <Button emphasis="primary" icon="refresh" label="Read the board" onPress={read} />
        )
      ) : isAttached ? (
        <EmptyState
          title="Not read yet"
          text="See this board’s partitions and apps, and back it up."
        >
          <Button emphasis="primary" label="Read the board" onPress={read} />
        </EmptyState>
      ) : (
        <EmptyState title="No board" text="Plug the board in again to see what is on it." />
      )}
    </Screen>
  );
}
