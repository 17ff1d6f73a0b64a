import type { PlacedJob } from '@/flashing/job';

import { checkAddresses } from './addressChecks';
import { checkBoot, checkErase } from './bootChecks';
import { checkFiles } from './fileChecks';
import { checkUserData } from './keepData';
import { partOf } from './parts';
import { checkSettings } from './settingChecks';
import type { BoardSurvey, Finding } from './types';

/** What would go wrong if the job ran as it stands. A sound job has nothing above a note. */
export function reviewJob(job: PlacedJob, survey: BoardSurvey): Finding[] {
  const { layout } = survey;
  const parts = job.entries.map(partOf);
  const files = checkFiles(parts, job, survey);
  const restoresAll = parts.some(
    ({ entry, sizeBytes }) => entry.isBackup && sizeBytes === layout.flashSizeBytes,
  );
  if (restoresAll) return files;

  const erase = checkErase(job, layout);
  if (erase) return [erase, ...files];

  // A wrong file explains a wrong address, and either explains a broken chain: name the cause.
  const causes = files.length > 0 ? files : checkAddresses(parts, job, survey);
  return [
    ...causes,
    causes.length > 0 ? null : checkBoot(parts, job, survey),
    ...checkSettings(parts, job, layout),
    checkUserData(parts, job, survey),
  ].flatMap((finding) => finding ?? []);
}
