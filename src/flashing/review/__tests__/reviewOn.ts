import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { bootloaderOffsetOf } from '@/firmware/boardLayout';
import { placeJob, reviewJob, surveyBoard } from '@/flashing/review';
import { buildApp, buildBootloader, buildPartitionTable } from '@dev/images';
import { memoryProbe } from '@dev/images/memoryProbe';

export const at = (offset, bytes) => ({ offset, bytes });
export const auto = (bytes) => at('auto', bytes);
export const app = (options = {}) => buildApp({ family: 'ESP32', seed: 7, ...options });
export const bootloader = (options = {}) => buildBootloader({ family: 'ESP32', ...options });

/** A bootloader and a table, with no app. */
export const base = (partitions, tableOffset = 0x8000, family = 'ESP32') => [
  at(bootloaderOffsetOf(family), bootloader({ family })),
  at(tableOffset, buildPartitionTable(partitions)),
];

/** Surveys once, as a session does; `fix()` takes the first offered fix and reviews again. */
export async function reviewOn(board, entries, { options, ...rest } = {}) {
  const job = {
    entries: entries.map((entry, i) => ({ name: `file${i}.bin`, md5: '', ...entry })),
    options: { ...KEEP_OPTIONS, ...options },
    baud: 0,
    eraseAll: false,
    ...rest,
  };
  const survey = await surveyBoard(memoryProbe(board), job);
  const outcomeOf = (placed) => {
    const findings = reviewJob(placed, survey);
    return {
      job: placed,
      findings,
      offsets: placed.entries.map((entry) => entry.offset),
      verdicts: findings.map(({ severity, code }) => `${severity} ${code}`),
      fix: () => outcomeOf(findings.find((finding) => finding.fix).fix.apply(placed)),
    };
  };
  return outcomeOf(placeJob(job, survey));
}
