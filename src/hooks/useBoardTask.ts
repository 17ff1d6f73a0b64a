import { useEffect, useRef, useState } from 'react';

import { toBootpinError, type BootpinError } from '@/base/errors';
import { identifyBoard, type ToolHooks } from '@/flashing/boardTools';
import type { KnownBoard } from '@/flashing/knownBoards';
import type { Progress } from '@/flashing/progress';

import { useRuntime } from './useRuntime';

interface TaskState {
  running: boolean;
  needsBootButton: boolean;
  progress: Progress | null;
  error: BootpinError | null;
}

export interface BoardTask extends TaskState {
  /** Resolves with null if the work failed or was cancelled, or if other work is running. */
  run<Result>(work: (hooks: ToolHooks) => Promise<Result>): Promise<Result | null>;
  /** Reads the chip and its layout into `knownBoards`. */
  identify(usbId: string): Promise<KnownBoard | null>;
  cancel(): void;
}

const IDLE: TaskState = { running: false, needsBootButton: false, progress: null, error: null };

/** Runs one board tool at a time for a screen, and cancels it when the screen closes. */
export function useBoardTask(): BoardTask {
  const { flashDeps, knownBoards } = useRuntime();
  const [state, setState] = useState(IDLE);
  const current = useRef<AbortController | null>(null);

  useEffect(() => () => current.current?.abort(), []);

  const run: BoardTask['run'] = async (work) => {
    if (current.current) return null;
    current.current = new AbortController();
    setState({ ...IDLE, running: true });
    const finish = (error: BootpinError | null): void => {
      current.current = null;
      setState({ ...IDLE, error: error?.code === 'CANCELLED' ? null : error });
    };
    try {
      const result = await work({
        signal: current.current.signal,
        onBootPrompt: (needsBootButton) => setState((old) => ({ ...old, needsBootButton })),
        onProgress: (progress) => setState((old) => ({ ...old, progress })),
      });
      finish(null);
      return result;
    } catch (thrown) {
      finish(toBootpinError(thrown));
      return null;
    }
  };

  const identify: BoardTask['identify'] = (usbId) =>
    run(async (hooks) => {
      const board = await identifyBoard(flashDeps, usbId, hooks);
      knownBoards.setState({ [usbId]: board });
      return board;
    });

  return { ...state, run, identify, cancel: () => current.current?.abort() };
}
