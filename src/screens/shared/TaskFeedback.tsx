import type { ReactElement } from 'react';

import { BootPrompt } from '@/components/BootPrompt';
import { Button } from '@/components/Button';
import { RecoveryCard } from '@/components/RecoveryCard';
import type { BoardTask } from '@/hooks/useBoardTask';

interface TaskFeedbackProps {
  task: BoardTask;
}

/** What a board task needs from the user: the BOOT prompt, Cancel, or recovery steps. */
export function TaskFeedback({ task }: TaskFeedbackProps): ReactElement {
  return (
    <>
      {task.needsBootButton && <BootPrompt />}
      {task.needsBootButton && <Button label="Cancel" onPress={task.cancel} />}
      {task.error && <RecoveryCard error={task.error} />}
    </>
  );
}
