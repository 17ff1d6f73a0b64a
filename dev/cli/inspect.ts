import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { byOffset } from '@/base/bytes';
import { toBootpinError } from '@/base/errors';
import { describeGap, type Build } from '@/firmware/bundle/build';
import { refuse } from '@/firmware/bundle/limits';
import type { Readable } from '@/firmware/bundle/member';
import { surveyFiles, type Survey } from '@/firmware/bundle/survey';
import { checkLayout } from '@/firmware/layoutCheck';
import { suggestAddress } from '@/firmware/suggestAddress';
import { loadFile } from '@/storage/importing/loadFile';
import { faultsIn, gapsIn, isEnabled, loadReview, warningsFor } from '@/storage/importing/review';
import { nodeMd5 } from '@dev/stores/nodeMd5';

/** What the app would make of these files. Warnings and a release's other builds go to stderr. */
export async function inspect(paths: string[]): Promise<{ ok: boolean; json: object }> {
  try {
    if (paths.length === 0) refuse('Name at least one file to inspect.');
    const survey = await surveyFiles(await Promise.all(paths.map(diskFile)), async () => undefined);
    const json = await (survey.builds.length > 0 ? describeBundle(survey) : describeFiles(survey));
    return { ok: true, json };
  } catch (thrown) {
    return { ok: false, json: { error: toBootpinError(thrown).message } };
  }
}

/** Named by its whole path, so that a layout file finds its parts in their folders. */
export async function diskFile(path: string): Promise<Readable> {
  const stats = await stat(path).catch(() => refuse(`${path} does not exist.`));
  if (!stats.isFile()) refuse(`${path} is not a file.`);
  const blob = await openAsBlob(path);
  return {
    name: resolve(path),
    sizeBytes: stats.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Where the app would offer a choice, this takes its first row. */
async function describeBundle({ builds, files, isArchive }: Survey): Promise<object> {
  const build = builds.find(({ problem }) => !problem) ?? builds[0];
  if (builds.length > 1)
    builds.forEach((other) => console.error(buildLine(other, other === build)));

  const review = await loadReview(build, nodeMd5);
  warningsFor(review).forEach((warning) => console.error(warning));
  const gaps = isArchive || files.length > 0 ? gapsIn(review).map(describeGap) : [];
  const faults = [...new Set([...gaps, ...faultsIn(review)])];
  if (faults.length > 0) refuse(faults.join(' '));
  return entriesOf(review.parts.filter((_, index) => isEnabled(review, index)));
}

function buildLine({ name, chipFamily, problem }: Build, isShown: boolean): string {
  const label = isShown ? 'Shown' : problem ? 'Skipped' : 'Also';
  return `${label}: ${[name, chipFamily, problem].filter(Boolean).join(' · ')}`;
}

async function describeFiles({ files, isArchive }: Survey): Promise<object> {
  const entries = [];
  for (const member of files) {
    const { name, sizeBytes, facts } = await loadFile(member, nodeMd5);
    const { address, reason } = suggestAddress(facts, null);
    if (files.length === 1 && !isArchive) {
      return { kind: facts.kind, chipFamily: facts.chipFamily, address: address ?? undefined };
    }
    entries.push({
      id: member.path,
      name,
      sizeBytes,
      offset: address ?? refuse(`${name}: ${reason}`),
    });
  }
  const [problem] = checkLayout(entries, null);
  return problem ? refuse(`These files are not one build. ${problem.text}`) : entriesOf(entries);
}

function entriesOf(parts: readonly { offset: number; name: string }[]): object {
  return { entries: byOffset(parts).map(({ offset, name }) => ({ offset, name })) };
}
