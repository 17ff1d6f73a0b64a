import type { Build } from '@/firmware/bundle/build';
import type { Member } from '@/firmware/bundle/member';
import type { Firmware } from '@/storage/schemas';

import type { Review, ReviewPart } from './review';

export interface BusyStep {
  kind: 'busy';
  text: string;
  canCancel: boolean;
}

export interface DuplicateStep {
  kind: 'duplicate';
  duplicates: readonly { name: string; existingName: string }[];
  answer(keepBoth: boolean): void;
}

export interface PasteStep {
  kind: 'paste';
  /** What was last given, and why it would not do. */
  text: string;
  error?: string;
  answer(text: string): void;
}

export type BuildChoice = Build | 'filesOnly';

export interface BuildStep {
  kind: 'build';
  title: string;
  builds: readonly Build[];
  /** Why the build chosen before could not be used. */
  error?: string;
  canAddFilesOnly: boolean;
  answer(choice: BuildChoice): void;
}

export type NextStep = 'flash' | 'open';

export type ReviewAnswer =
  | { action: 'save'; next: NextStep }
  | { action: 'setErase'; eraseAll: boolean }
  /** Without a part, the picked files are matched to the parts by name. */
  | { action: 'pickFiles'; part?: ReviewPart }
  | { action: 'useFile'; part: ReviewPart; source: Member | Firmware }
  | { action: 'back' }
  | { action: 'filesOnly' };

export interface WaysOut {
  backTo?: 'builds' | 'command';
  canAddFilesOnly: boolean;
}

export interface ReviewStep extends WaysOut {
  kind: 'review';
  review: Review;
  /** Why the last answer changed nothing. */
  error?: string;
  answer(answer: ReviewAnswer): void;
}

/** What an import is doing or asking. */
export type Step = BusyStep | DuplicateStep | PasteStep | BuildStep | ReviewStep;
