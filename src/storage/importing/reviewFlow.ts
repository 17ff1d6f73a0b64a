import { formatCount } from '@/base/format';
import type { Build } from '@/firmware/bundle/build';
import { openFiles } from '@/firmware/bundle/openFiles';
import type { Survey } from '@/firmware/bundle/survey';
import type { SavedBundle } from '@/storage/storage';

import { releasing, type ImportDeps } from './deps';
import { messageOf } from './dialogue';
import { matchToLibrary } from './libraryMatch';
import {
  chipFamilyOf,
  chooseFile,
  loadReview,
  supplyFiles,
  type Review,
  type ReviewPart,
} from './review';
import { saveReview } from './save';
import type { NextStep, ReviewAnswer, WaysOut } from './steps';

export interface SavedJob extends SavedBundle {
  kind: 'job';
  next: NextStep;
  chipFamily?: string;
  eraseAll: boolean;
}

/** Shows the review until it is saved or left. A failure is shown in it, and loses nothing. */
export async function reviewBuild(
  build: Build,
  { isArchive, files }: Survey,
  ways: WaysOut,
  deps: ImportDeps,
): Promise<SavedJob | 'back' | 'filesOnly'> {
  const { dialogue, storage, md5 } = deps;
  dialogue.busy(`Unpacking ${build.name}`);
  let review = await loadReview(build, md5);
  // A download's gap is not filled with some other project's bootloader.bin.
  if (!isArchive && files.length === 0) review = matchToLibrary(review, storage);

  let error: string | undefined;
  for (;;) {
    const reply = await dialogue.ask<ReviewAnswer>((answer) => ({
      kind: 'review',
      review,
      error,
      ...ways,
      answer,
    }));
    error = undefined;
    try {
      switch (reply.action) {
        case 'back':
        case 'filesOnly':
          return reply.action;
        case 'save': {
          const saved = await dialogue.save(() => saveReview(review, storage));
          const { eraseAll } = review;
          return {
            ...saved,
            kind: 'job',
            next: reply.next,
            chipFamily: chipFamilyOf(review),
            eraseAll,
          };
        }
        case 'setErase':
          review = { ...review, eraseAll: reply.eraseAll };
          break;
        case 'useFile':
          dialogue.busy(`Reading ${reply.part.name}`);
          review = await chooseFile(review, reply.part, reply.source, md5);
          break;
        case 'pickFiles':
          review = await pickInto(review, reply.part, deps);
      }
    } catch (thrown) {
      error = messageOf(thrown);
    }
  }
}

async function pickInto(
  review: Review,
  part: ReviewPart | undefined,
  deps: ImportDeps,
): Promise<Review> {
  const picked = await deps.pickFiles({ multiple: !part });
  if (picked.length === 0) return review;
  return releasing(picked, async () => {
    deps.dialogue.busy(`Reading ${formatCount(picked.length, 'file')}`);
    const members = await openFiles(picked, deps.dialogue.pause);
    return part && members.length === 1
      ? chooseFile(review, part, members[0], deps.md5)
      : supplyFiles(review, members, deps.md5);
  });
}
