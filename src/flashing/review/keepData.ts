import { formatAddress } from '@/base/format';
import { holdsFiles } from '@/firmware/partitions';
import type { PlacedJob } from '@/flashing/job';

import type { Part } from './parts';
import type { BoardSurvey, Finding } from './types';
import { listOf, partitionName } from './wording';

/** Asks before a merged image's filler wipes settings or files. */
export function checkUserData(
  parts: readonly Part[],
  job: PlacedJob,
  survey: BoardSurvey,
): Finding | null {
  if (job.eraseAll) return null;
  const atRisk = parts
    .filter(({ offset, address }) => offset === address)
    .flatMap(({ entry }) => survey.files.get(entry.bytes)?.dataAtRisk ?? []);
  if (atRisk.length === 0) return null;

  const kinds = atRisk.map(({ partition }) => (holdsFiles(partition) ? 'files' : 'settings'));
  const what = listOf([...new Set(kinds)]);
  if (job.keptRanges.length > 0) {
    const kept = job.keptRanges.map(
      ({ label, offset }) => `“${label}” at ${formatAddress(offset)}`,
    );
    return {
      code: 'DATA_KEPT',
      severity: 'note',
      title: `The board’s ${what} are kept`,
      text: `Left as the board has them: ${listOf(kept)}.`,
    };
  }

  const names = listOf(atRisk.map(({ partition }) => partitionName(partition)));
  const example = kinds.includes('settings') ? ', such as its Wi-Fi details' : '';
  const keptRanges = atRisk.map(({ partition, ...range }) => ({
    ...range,
    label: partition.label,
  }));
  return {
    code: 'DATA_WOULD_BE_WIPED',
    severity: 'confirm',
    title: `Keep the board’s ${what}?`,
    text: `This image has only blank filler for ${names}. Writing it would wipe what the board has saved there${example}.`,
    fix: { label: `Keep ${what}`, isDefault: true, apply: (placed) => ({ ...placed, keptRanges }) },
    proceedLabel: 'Wipe them',
  };
}
