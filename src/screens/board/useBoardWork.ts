import { useState } from 'react';

import { blankLayout } from '@/firmware/boardLayout';
import { eraseBoard, type ToolHooks } from '@/flashing/boardTools';
import type { KnownBoard } from '@/flashing/knownBoards';
import { NO_PROGRESS } from '@/flashing/progress';
import { useBoard, useTargetBoard } from '@/hooks/useBoard';
import { useBoardTask, type BoardTask } from '@/hooks/useBoardTask';
import { useRuntime } from '@/hooks/useRuntime';

import { saveBackup, type NamedRange } from './backups';

export type Activity = 'reading' | 'backingUp' | 'erasing';

interface Outcome {
  backupId?: string;
  isErased?: boolean;
}

export interface BoardWork {
  isAttached: boolean;
  /** Undefined until the board has been read, and again once it is unplugged. */
  known?: KnownBoard;
  task: BoardTask;
  activity: Activity;
  outcome: Outcome;
  read(): void;
  backUp(area: NamedRange | null): void;
  erase(options: { backUpFirst: boolean }): void;
}

export function useBoardWork(openedId: string): BoardWork {
  const runtime = useRuntime();
  const task = useBoardTask();
  const [usbId, setUsbId] = useState(openedId);
  const [activity, setActivity] = useState<Activity>('reading');
  const [outcome, setOutcome] = useState<Outcome>({});
  const { device, known } = useBoard(usbId);
  // A board that is plugged in again has a new id, and may be another board.
  const replugged = useTargetBoard().device;
  const attached = device ?? replugged;

  const setLayout = (layout: KnownBoard['layout']): void =>
    runtime.knownBoards.setState({ [usbId]: known && { ...known, layout } });

  const backUp = async (area: NamedRange | null, hooks: ToolHooks): Promise<void> => {
    setActivity('backingUp');
    setOutcome({ backupId: (await saveBackup(runtime, usbId, area, hooks)).id });
  };

  const erase = async (hooks: ToolHooks): Promise<void> => {
    setActivity('erasing');
    hooks.onProgress?.(NO_PROGRESS);
    // If the erase fails halfway, the old map must not come back.
    setLayout(null);
    await eraseBoard(runtime.flashDeps, usbId, hooks);
    setOutcome((before) => ({ ...before, isErased: true }));
    if (known?.layout) setLayout(blankLayout(known.layout));
  };

  const start = (work: (hooks: ToolHooks) => Promise<void>): void => {
    setOutcome({});
    void task.run(work);
  };

  return {
    isAttached: attached !== undefined,
    known,
    task,
    activity,
    outcome,
    read() {
      if (!attached) return;
      setUsbId(attached.id);
      setActivity('reading');
      setOutcome({});
      void task.identify(attached.id);
    },
    backUp: (area) => start((hooks) => backUp(area, hooks)),
    erase: ({ backUpFirst }) =>
      start(async (hooks) => {
        if (backUpFirst) await backUp(null, hooks);
        await erase(hooks);
      }),
  };
}
