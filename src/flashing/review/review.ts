import type { PlacedJob } from '@/flashing/job';

import { checkAddresses } from './addressChecks';
import { checkBoot, checkErase } from './bootChecks';
import { checkFiles, checkNamedFamily } from './fileChecks';
import { checkUserData } from './keepData';
import { partOf } from './parts';
import { checkSettings } from './settingChecks';
import type { BoardSurvey, Finding } from './types';

/** What would go wrong if the job ran as it stands. A sound job has nothing above a note. */
export function reviewJob(job: PlacedJob, survey: BoardSurvey): Finding[] {
  const { layout } = survey;
  const parts = job.entries.map(partOf);
  const files = checkFiles(parts, survey);
  const restoresAll = parts.some(
    ({ entry, sizeBytes }) => entry.isBackup && sizeBytes === layout.flashSizeBytes,
  );
  if (restoresAll) return files;

  const erase = checkErase(job, layout);
  if (erase) return [erase, ...files];

  // A wrong file or address explains a broken chain better than the chain does.
  const causes = [...files, ...checkAddresses(parts, job, survey)];
  const isMismatchTold = files.some(({ code }) => code === 'CHIP_MISMATCH');
  return [
    isMismatchTold ? null : checkNamedFamily(job, survey.chip),
    ...causes,
    causes.length > 0 ? null : checkBoot(parts, job, survey),
    ...checkSettings(parts, job, layout),
    checkUserData(parts, job, survey),
  ].flatMap((finding) => finding ?? []);
}
