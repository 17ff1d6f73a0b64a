import type { ReactElement } from 'react';

import { BootPrompt } from '@/components/BootPrompt';
import { ProgressBar, TransferRows } from '@/components/ProgressBar';
import { StateCard } from '@/components/StateCard';
import { Typography } from '@/components/Typography';

import type { Activity, BoardWork } from './useBoardWork';

const WORDS: Record<Activity, { title: string; text: string }> = {
  reading: { title: 'Reading the board', text: 'It restarts afterwards. Nothing is changed.' },
  backingUp: { title: 'Backing up', text: 'Keep USB connected. Nothing on the board is changed.' },
  erasing: { title: 'Erasing', text: 'Keep USB connected. This can take a minute or two.' },
};

export function WorkProgress({
  task,
  activity,
}: Pick<BoardWork, 'task' | 'activity'>): ReactElement {
  const { title, text } = WORDS[activity];
  if (task.needsBootButton) return <BootPrompt />;
  if (!task.progress?.totalBytes) {
    return <StateCard busy tone="neutral" title={title} text={text} />;
  }
  return (
    <>
      <ProgressBar
        label={title}
        done={task.progress.bytesWritten}
        total={task.progress.totalBytes}
      />
      {activity === 'backingUp' && <TransferRows progress={task.progress} />}
      <Typography variant="caption" tone="muted">
        {text}
      </Typography>
    </>
  );
}
