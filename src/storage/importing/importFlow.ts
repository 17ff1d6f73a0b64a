import { formatCount } from '@/base/format';
import type { SourceFile } from '@/base/sourceFile';
import type { Build } from '@/firmware/bundle/build';
import { describeProblem, surveyFiles, surveyText, type Survey } from '@/firmware/bundle/survey';

import { releasing, type ImportDeps } from './deps';
import { messageOf } from './dialogue';
import { addPlainFiles, type AddedFiles } from './plainFiles';
import { reviewBuild, type SavedJob } from './reviewFlow';
import type { BuildChoice, WaysOut } from './steps';

export type Outcome = AddedFiles | SavedJob;

/** Takes picked or shared files as far as they can go, and releases them however it ends. */
export function importFiles(
  picked: readonly SourceFile[],
  deps: ImportDeps,
): Promise<Outcome | null> {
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
  let text = '';
  return dialogue.run(() =>
    untilSettled(async (error) => {
      text = await dialogue.ask<string>((answer) => ({ kind: 'paste', text, error, answer }));
      return settle(surveyText(text), deps, 'command');
    }),
  );
}

/** Null if the user goes back to the pasted command. */
async function settle(
  survey: Survey,
  deps: ImportDeps,
  origin?: 'command',
): Promise<Outcome | null> {
  const { title, builds, files, isArchive } = survey;
  const usable = builds.filter(({ problem }) => !problem);
  const canAddFilesOnly = !isArchive && files.length > 0;
  if (usable.length < 2) {
    return follow(usable.at(0) ?? 'filesOnly', survey, { backTo: origin, canAddFilesOnly }, deps);
  }
  return untilSettled(async (error) => {
    const step = { kind: 'build', title, builds, error, canAddFilesOnly } as const;
    const choice = await deps.dialogue.ask<BuildChoice>((answer) => ({ ...step, answer }));
    return follow(choice, survey, { backTo: 'builds', canAddFilesOnly: false }, deps);
  });
}

/** Comes back to a question when what follows it fails, or when the user returns to it. */
async function untilSettled(
  round: (error: string | undefined) => Promise<Outcome | null>,
): Promise<Outcome> {
  let error: string | undefined;
  for (;;) {
    try {
      const outcome = await round(error);
      if (outcome) return outcome;
      error = undefined;
    } catch (thrown) {
      error = messageOf(thrown);
    }
  }
}

async function follow(
  choice: BuildChoice,
  survey: Survey,
  ways: WaysOut,
  deps: ImportDeps,
): Promise<Outcome | null> {
  if (choice !== 'filesOnly') {
    // Left without a layout, its address is chosen from each board's own table.
    if (choice.loneKind) return addPlainFiles(choice.parts[0].candidates, deps);
    const result = await reviewBuild(withSkippedNoted(choice, survey), survey, ways, deps);
    if (result !== 'filesOnly') return result === 'back' ? null : result;
  }
  const added = await addPlainFiles(survey.files, deps);
  const idle = survey.idleTexts.map(({ path }) => `${path} holds no layout or esptool command.`);
  return { ...added, refusals: [...added.refusals, ...idle] };
}

/** The only usable build is not chosen from a list, so its review has to mention the broken ones. */
function withSkippedNoted(build: Build, { builds }: Survey): Build {
  const others = builds.filter((other) => other !== build);
  if (others.some(({ problem }) => !problem)) return build;
  const notes = others.map((other) => `Another build was skipped. ${describeProblem(other)}`);
  return { ...build, warnings: [...build.warnings, ...notes] };
}
