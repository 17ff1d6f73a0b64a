import type { ChipInfo } from '@/esp/identify';
import { imagesIn } from '@/firmware/contents';
import { refusalFor } from '@/firmware/foreign';
import type { PlacedJob } from '@/flashing/job';

import { isForAnotherChip, type Part } from './parts';
import type { BoardSurvey, Finding } from './types';
import { listOf } from './wording';

/** Is each file whole, and made for this chip? */
export function checkFiles(parts: readonly Part[], survey: BoardSurvey): Finding[] {
  return [
    ...parts.map((part) => checkWhole(part, survey)),
    checkFamily(parts, survey.chip) ?? checkRevision(parts, survey.chip),
  ].flatMap((finding) => finding ?? []);
}

/** A profile or bundle may name a chip even where its files do not. */
export function checkNamedFamily(job: PlacedJob, { chipFamily }: ChipInfo): Finding | null {
  if (!job.chipFamily || job.chipFamily === chipFamily) return null;
  return mismatch(
    `This setup was made for an ${job.chipFamily}, but this board is an ${chipFamily}.`,
  );
}

function mismatch(text: string): Finding {
  return { code: 'CHIP_MISMATCH', severity: 'confirm', title: 'Built for another chip', text };
}

function checkWhole({ entry }: Part, survey: BoardSurvey): Finding | null {
  const refusal = entry.isBackup ? null : refusalFor(entry.bytes);
  if (refusal) {
    return {
      code: 'NOT_FIRMWARE',
      severity: 'block',
      title: 'This file is not firmware',
      text: `${entry.name}: ${refusal}`,
    };
  }
  const damage = survey.files.get(entry.bytes)?.damage;
  if (!damage) return null;
  const symptom =
    damage === 'cut' ? 'it ends too early, as a cut download does' : 'its own checksum fails';
  return {
    code: 'FILE_DAMAGED',
    severity: 'confirm',
    title: 'The file is damaged',
    text: `${entry.name} is damaged: ${symptom}. The board would not start it. Download or build it again.`,
  };
}

function checkFamily(parts: readonly Part[], { chipFamily }: ChipInfo): Finding | null {
  const strangers = parts.filter((part) => isForAnotherChip(part, chipFamily));
  if (strangers.length === 0) return null;
  const names = listOf(strangers.map(({ entry }) => entry.name));
  const verb = strangers.length > 1 ? 'are' : 'is';
  const theirs = strangers[0].chipFamily;
  return mismatch(
    `${names} ${verb} built for ${theirs ? `an ${theirs}` : 'another chip'}, but this board is an ${chipFamily}. It would not start. Get the ${chipFamily} build.`,
  );
}

function checkRevision(parts: readonly Part[], { revision }: ChipInfo): Finding | null {
  if (revision === null) return null;
  for (const part of parts) {
    for (const { header } of imagesIn(part)) {
      const { min, max } = header.revisions;
      if (revision >= min && revision <= max) continue;
      const wanted = revision < min ? `${versionOf(min)} or newer` : `${versionOf(max)} or older`;
      return {
        code: 'CHIP_REVISION',
        severity: 'confirm',
        title: 'Built for another chip revision',
        text: `${part.entry.name} needs chip revision ${wanted}, and this chip is ${versionOf(revision)}. It may refuse to start. Get a build for this revision.`,
      };
    }
  }
  return null;
}

function versionOf(revision: number): string {
  return `v${Math.floor(revision / 100)}.${revision % 100}`;
}
