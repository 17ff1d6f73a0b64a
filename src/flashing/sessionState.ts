import type { BootpinError } from '@/base/errors';
import type { ChipInfo } from '@/esp/identify';
import type { FlashRecord } from '@/storage/schemas';

import type { FlashJob, PlacedJob } from './job';
import { NO_PROGRESS, type Progress } from './progress';
import type { Finding } from './review';

export const STAGES = ['connecting', 'syncing', 'erasing', 'writing', 'verifying'] as const;

export type Stage = (typeof STAGES)[number];

export type SessionState =
  | 'idle'
  | Stage
  | 'done'
  | 'failed'
  | 'cancelled'
  | 'awaitingReset'
  | 'awaitingConnect'
  | 'consoleReady';

export interface SessionSnapshot extends Progress {
  state: SessionState;
  /** The furthest stage reached. */
  stage: Stage | null;
  deviceId: string | null;
  job: FlashJob | null;
  /** The job with its addresses settled and the chosen fixes applied. */
  placedJob: PlacedJob | null;
  chip: ChipInfo | null;
  needsBootButton: boolean;
  findings: readonly Finding[];
  awaitingAnswer: boolean;
  /** An erase or a write has begun. */
  flashTouched: boolean;
  error: BootpinError | null;
  canRetryWithErase: boolean;
  record: FlashRecord | null;
  /** Set if the record could not be saved. It says nothing of how the flash went. */
  recordError: BootpinError | null;
}

export const IDLE: SessionSnapshot = {
  ...NO_PROGRESS,
  state: 'idle',
  stage: null,
  deviceId: null,
  job: null,
  placedJob: null,
  chip: null,
  needsBootButton: false,
  findings: [],
  awaitingAnswer: false,
  flashTouched: false,
  error: null,
  canRetryWithErase: false,
  record: null,
  recordError: null,
};

export function isRunning(state: SessionState): boolean {
  return STAGES.some((stage) => stage === state);
}
