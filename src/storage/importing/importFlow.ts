import { toBootpinError } from '@/base/errors';
import { formatCount } from '@/base/format';
import type { SourceFile } from '@/base/sourceFile';
import type { Build } from '@/firmware/bundle/build';
import { openFiles } from '@/firmware/bundle/openFiles';
import { describeProblem, surveyFiles, surveyText, type Survey } from '@/firmware/bundle/survey';
import type { SavedBundle } from '@/storage/storage';

import type { ImportDeps } from './deps';
import { matchToLibrary } from './libraryMatch';
import { addPlainFiles, type AddedFiles } from './plainFiles';
import {
  chipFamilyOf,
  chooseFile,
  loadReview,
  supplyFiles,
  type Review,
  type ReviewPart,
} from './review';
import { saveReview } from './save';
import type { NextStep, ReviewAnswer } from './steps';

export interface SavedJob extends SavedBundle {
  kind: 'job';
  next: NextStep;
  chipFamily?: string;
  eraseAll: boolean;
}

export type Outcome = AddedFiles | SavedJob;

/** Takes picked or shared files as far as they can go, and releases them however it ends. */
export function importFiles(picked: readonly SourceFile[], deps: ImportDeps): Promise<Outcome> {
  const { dialogue } = deps;
  return releasing(picked, () =>
    dialogue.run(async () => {
      dialogue.busy(
        `Opening ${picked.length === 1 ? picked[0].name : formatCount(picked.length, 'file')}`,
      );
      return settle(await surveyFiles(picked, dialogue.pause), deps);
    }),
  );
}

export function importCommand(deps: ImportDeps): Promise<Outcome> {
  const { dialogue } = deps;
  return dialogue.run(async () => {
    let text = '';
    let error: string | undefined;
    for (;;) {
      text = await dialogue.ask<string>((answer) => ({ kind: 'paste', text, error, answer }));
      try {
        return await settle(surveyText(text), deps);
      } catch (thrown) {
        error = messageOf(thrown);
      }
    }
  });
}

async function settle(survey: Survey, deps: ImportDeps): Promise<Outcome> {
  const { title, builds, files, idleTexts, isArchive } = survey;
  const usable = builds.filter(({ problem }) => !problem);
  const canAddFilesOnly = !isArchive && files.length > 0;
  for (;;) {
    const choice =
      usable.length > 1
        ? await deps.dialogue.ask<Build | 'filesOnly'>((answer) => ({
            kind: 'build',
            title,
            builds,
            canAddFilesOnly,
            answer,
          }))
        : (usable.at(0) ?? 'filesOnly');
    if (choice === 'filesOnly') break;
    // Left without a layout, its address is chosen from each board's own table.
    if (choice.loneKind) return addPlainFiles(choice.parts[0].candidates, deps);

    const review = await openReview(choice, survey, deps);
    const result = await discuss(review, { canGoBack: usable.length > 1, canAddFilesOnly }, deps);
    if (result === 'filesOnly') break;
    if (result !== 'back') return result;
  }
  const added = await addPlainFiles(files, deps);
  const idle = idleTexts.map(({ path }) => `${path} holds no layout or esptool command.`);
  return { ...added, refusals: [...added.refusals, ...idle] };
}

async function openReview(build: Build, survey: Survey, deps: ImportDeps): Promise<Review> {
  deps.dialogue.busy(`Unpacking ${build.name}`);
  const others = survey.builds.filter((other) => other !== build);
  // With a choice to make, its list has already shown them.
  const skipped = others.every(({ problem }) => problem) ? others : [];
  const warnings = [
    ...build.warnings,
    ...skipped.map((other) => `Another build was skipped. ${describeProblem(other)}`),
  ];
  const review = await loadReview({ ...build, warnings }, deps.md5);
  // A download's gap is not filled with some other project's bootloader.bin.
  const isTextOnly = !survey.isArchive && survey.files.length === 0;
  return isTextOnly ? matchToLibrary(review, deps.storage) : review;
}

/** Shows the review until it is saved or left. A failure is shown in it, and loses nothing. */
async function discuss(
  first: Review,
  ways: { canGoBack: boolean; canAddFilesOnly: boolean },
  deps: ImportDeps,
): Promise<SavedJob | 'back' | 'filesOnly'> {
  const { dialogue, storage, md5 } = deps;
  let review = first;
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

function releasing<Result>(
  files: readonly SourceFile[],
  work: () => Promise<Result>,
): Promise<Result> {
  return work().finally(() => files.forEach((file) => file.release()));
}

/** Words for a failure that the user can answer. Cancelling is not one. */
function messageOf(thrown: unknown): string {
  const { code, message } = toBootpinError(thrown);
  if (code === 'CANCELLED') throw thrown;
  return message;
}
