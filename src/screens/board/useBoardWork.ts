import { useState } from 'react';

import { blankLayout } from '@/firmware/boardLayout';
import { eraseBoard, type ToolHooks } from '@/flashing/boardTools';
import type { KnownBoard } from '@/flashing/knownBoards';
import { NO_PROGRESS } from '@/flashing/progress';
import { useBoardTask, type BoardTask } from '@/hooks/useBoardTask';
import { useRuntime } from '@/hooks/useRuntime';

import { saveBackup, type NamedRange } from './backups';

export type Activity = 'reading' | 'backingUp' | 'erasing';

export interface TargetBoard extends KnownBoard {
  usbId: string;
}

interface Outcome {
  backupId?: string;
  isErased?: boolean;
}

export interface BoardWork {
  /** Follows a native USB board, which may return from a restart under a new id. */
  usbId: string;
  task: BoardTask;
  activity: Activity;
  outcome: Outcome;
  read(usbId: string): void;
  backUp(board: TargetBoard, area: NamedRange | null): void;
  erase(board: TargetBoard, options: { backUpFirst: boolean }): void;
}

export function useBoardWork(firstUsbId: string): BoardWork {
  const runtime = useRuntime();
  const task = useBoardTask();
  const [usbId, setUsbId] = useState(firstUsbId);
  const [activity, setActivity] = useState<Activity>('reading');
  const [outcome, setOutcome] = useState<Outcome>({});

  const follow = (board: TargetBoard): TargetBoard => {
    runtime.knownBoards.setState({ [board.usbId]: { chip: board.chip, layout: board.layout } });
    setUsbId(board.usbId);
    return board;
  };

  const backUp = async (
    board: TargetBoard,
    area: NamedRange | null,
    hooks: ToolHooks,
  ): Promise<TargetBoard> => {
    setActivity('backingUp');
    const saved = await saveBackup(runtime, board.usbId, area, hooks);
    setOutcome({ backupId: saved.backup.id });
    return follow({ ...board, usbId: saved.usbId });
  };

  const erase = async (board: TargetBoard, hooks: ToolHooks): Promise<void> => {
    setActivity('erasing');
    hooks.onProgress?.(NO_PROGRESS);
    // If the erase fails halfway, the old map must not come back.
    follow({ ...board, layout: null });
    const { deviceId } = await eraseBoard(runtime.flashDeps, board.usbId, hooks);
    setOutcome((before) => ({ ...before, isErased: true }));
    follow({ ...board, usbId: deviceId, layout: board.layout && blankLayout(board.layout) });
  };

  const start = (work: (hooks: ToolHooks) => Promise<unknown>): void => {
    setOutcome({});
    void task.run(work);
  };

  return {
    usbId,
    task,
    activity,
    outcome,
    read(id) {
      setActivity('reading');
      setOutcome({});
      void task.identify(id).then((newId) => setUsbId(newId ?? id));
    },
    backUp: (board, area) => start((hooks) => backUp(board, area, hooks)),
    erase: (board, { backUpFirst }) =>
      start(async (hooks) => erase(backUpFirst ? await backUp(board, null, hooks) : board, hooks)),
  };
}
