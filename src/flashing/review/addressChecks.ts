import { endOf, isErased, overlaps, SECTOR_SIZE } from '@/base/bytes';
import { formatAddress, formatSize } from '@/base/format';
import type { BoardLayout } from '@/firmware/boardLayout';
import { homesFor, livesInDataPartition } from '@/firmware/dataKinds';
import {
  DEFAULT_APP_OFFSET,
  DEFAULT_TABLE_OFFSET,
  isAppSlot,
  PARTITION_TYPES,
  type Partition,
} from '@/firmware/partitions';
import { TABLE_OFFSETS } from '@/firmware/tableSearch';
import type { PlacedJob } from '@/flashing/job';

import { firstThatFits, moveAndBoot, moveTo } from './fixes';
import { bringsBootloader, layoutAfter } from './overlay';
import { isForAnotherChip, isSelfContained, type Part } from './parts';
import type { BoardSurvey, Finding, Fix } from './types';
import { overwriteWarning } from './wording';

interface Placement {
  part: Part;
  job: PlacedJob;
  /** The board with the rest of the job on it: what this part has to fit into. */
  around: BoardLayout;
}

/** Is each file where its kind belongs, and does it fit there? */
export function checkAddresses(
  parts: readonly Part[],
  job: PlacedJob,
  survey: BoardSurvey,
): Finding[] {
  return parts.flatMap((part) => {
    if (isForAnotherChip(part, survey.chip.chipFamily)) return [];
    const others = parts.filter((other) => other !== part);
    const placement = { part, job, around: layoutAfter(others, job.eraseAll, survey) };
    if (part.kind === 'app') return checkApp(placement) ?? [];
    if (part.kind === 'partition-table') return checkTable(placement) ?? [];
    if (part.bootloader || part.kind === 'direct-boot') return checkStarter(placement) ?? [];
    return (livesInDataPartition(part.kind) && checkData(placement)) || [];
  });
}

function partitionAt({ part, around }: Placement): Partition | undefined {
  return around.partitions.find(({ offset }) => offset === part.offset);
}

function wrongAddress(
  { part, job, around }: Placement,
  problem: string,
  addresses: readonly number[],
): Finding {
  const moves = addresses.map((address) => moveTo(part.entry, address));
  const advice = addresses.length > 0 ? ` It belongs at ${formatAddress(addresses[0])}.` : '';
  return {
    code: 'WRONG_ADDRESS',
    severity: 'confirm',
    title: `${formatAddress(part.offset)} is the wrong address`,
    text: `${part.entry.name} ${problem}.${overwriteWarning(part, around)}${advice}`,
    fix: firstThatFits(moves, job, around),
  };
}

function tooBig(
  { part, job, around }: Placement,
  home: Partition,
  advice: string,
  fixes: readonly (Fix | undefined)[],
): Finding {
  const excess = { offset: endOf(home), sizeBytes: part.sizeBytes - home.sizeBytes };
  const fix = firstThatFits(fixes, job, around);
  return {
    code: 'TOO_BIG_FOR_PARTITION',
    severity: 'confirm',
    title: `Too big for “${home.label}”`,
    text: `${part.entry.name} is ${formatSize(excess.sizeBytes)} larger than the ${formatSize(home.sizeBytes)} “${home.label}” partition, so it would not work.${overwriteWarning(excess, around)}${fix ? '' : ` ${advice}`}`,
    fix,
  };
}

function checkApp(placement: Placement): Finding | null {
  const { part, around } = placement;
  const here = formatAddress(part.offset);
  if (around.tableOffset === null) {
    const lowest = around.chipFamily === 'ESP8266' ? SECTOR_SIZE : DEFAULT_APP_OFFSET;
    const problem = `is an app, and no board starts one from ${here}`;
    return part.offset < lowest ? wrongAddress(placement, problem, [DEFAULT_APP_OFFSET]) : null;
  }

  const roomy = around.partitions.filter((p) => isAppSlot(p) && p.sizeBytes >= part.sizeBytes);
  const selected = roomy.filter((slot) => slot === around.selectedSlot).map((slot) => slot.offset);
  const home = partitionAt(placement);
  if (!home || !isAppSlot(home)) {
    const problem = `is an app, but the partition table has no app slot at ${here}, so it would never run`;
    return wrongAddress(placement, problem, selected);
  }
  if (roomy.includes(home)) return null;
  const advice = 'Use the project’s factory (merged) image, which brings a table that fits.';
  return tooBig(placement, home, advice, [
    ...selected.map((offset) => moveTo(part.entry, offset)),
    ...roomy.map((slot) => moveAndBoot(part.entry, slot, around)),
  ]);
}

/** A bootloader, a merged image, or anything else that the ROM starts. */
function checkStarter(placement: Placement): Finding | null {
  const { part, job, around } = placement;
  if (part.address !== undefined && part.offset !== part.address) {
    const home = partitionAt(placement);
    const entries = job.entries.filter((entry) => entry !== part.entry);
    const isSpare = bringsBootloader({ entries }, around.chipFamily) && !(home && isAppSlot(home));
    const problem = `has the code that the chip starts first, and at ${formatAddress(part.offset)} the chip would not find it`;
    return isSpare ? null : wrongAddress(placement, problem, [part.address]);
  }

  const { tableOffset } = around;
  if (tableOffset === null || endOf(part) <= tableOffset) return null;
  if (part.table || part.kind === 'esp8266' || isSelfContained(part)) return null;
  const excess = { offset: tableOffset, sizeBytes: endOf(part) - tableOffset };
  return {
    code: 'BOOTLOADER_TOO_BIG',
    severity: 'confirm',
    title: 'The bootloader runs into the table',
    text: `${part.entry.name} runs ${formatSize(excess.sizeBytes)} past ${formatAddress(tableOffset)}.${overwriteWarning(excess, around)} Flash it together with the table and app of the same build, at that build’s addresses.`,
  };
}

function checkTable(placement: Placement): Finding | null {
  const { part, job, around } = placement;
  const isFree = (offset: number): boolean =>
    offset >= Math.min(...TABLE_OFFSETS) &&
    !part.table?.partitions.some(
      (partition) =>
        partition.type <= PARTITION_TYPES.data &&
        overlaps(partition, { offset, sizeBytes: SECTOR_SIZE }),
    );
  // Only a bootloader that stays on the board is known to look at the old table's address.
  const keepsBootloader = around.hasBootloader && !bringsBootloader(job, around.chipFamily);
  const expected = keepsBootloader ? around.tableOffset : null;
  if (isFree(part.offset) && part.offset === (expected ?? part.offset)) return null;

  const here = formatAddress(part.offset);
  const problem = isFree(part.offset)
    ? `is a partition table, and this board’s bootloader does not look for one at ${here}`
    : `is a partition table, and its own layout needs ${here} for something else`;
  return wrongAddress(placement, problem, [expected ?? DEFAULT_TABLE_OFFSET].filter(isFree));
}

function checkData(placement: Placement): Finding | null {
  const { part, around } = placement;
  // Empty otadata is also just a blank file, which people use to wipe anything.
  const isBlankFile = part.kind === 'otadata' && isErased(part.entry.bytes);
  if (around.tableOffset === null || isBlankFile) return null;

  const homes = homesFor(part.kind, around.partitions);
  const roomy = homes.filter((p) => p.sizeBytes >= part.sizeBytes).map(({ offset }) => offset);
  const home = partitionAt(placement);
  if (home && !isAppSlot(home)) {
    if (part.sizeBytes <= home.sizeBytes) return null;
    const moves = roomy.map((offset) => moveTo(part.entry, offset));
    return tooBig(placement, home, 'Get the one made for this partition table.', moves);
  }
  // Some firmware keeps its files in flash that the table leaves free.
  if (homes.length === 0 && !overwriteWarning(part, around)) return null;
  const problem = `would not be found at ${formatAddress(part.offset)}, where no partition for it begins`;
  return wrongAddress(placement, problem, roomy);
}
