import { KIB, overlaps, SECTOR_SIZE } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatAddress, formatSize } from '@/base/format';
import type { Board } from '@/esp/connection';
import { BLOCK_SIZE, partOf, rangeBetween, type Region, splitRegion } from '@/esp/region';
import { linkFault } from '@/esp/wire/faults';
import type { Holds } from '@/flashing/holds';

import { Comparison } from './compare';
import { type ExaminedRegion, isFasterWhole, planFor } from './plan';
import { type Sector, sectorsOf } from './sectors';

/** About a second of erasing, or less of hashing: progress moves, and a lost reply shows soon. */
const STEP_SIZE = 512 * KIB;

export interface UpdateOptions {
  /** A fault cut the last attempt short. */
  resumes?: boolean;
  /** The board holds this already, and it is left alone. */
  onMatched(part: Region): void;
  /** Comes once, and only if something has to change. */
  beforeFirstChange?(): Promise<void>;
  onChanged(part: Region): void;
  /** Comes before a VERIFY_MISMATCH that damaged data would not explain. */
  onMissed?(part: Region): void;
  onStage?(stage: 'writing' | 'verifying'): void;
}

/**
 * Makes the flash hold the target, by changing only what differs. When it resolves, MD5s taken from
 * the board cover every byte of the target.
 */
export async function updateFlash(
  board: Board,
  holds: Holds,
  target: readonly Region[],
  options: UpdateOptions,
): Promise<void> {
  const { erases, writes, witnesses } = planFor(await examine(board, holds, target, options));
  if (erases.length + writes.length > 0) await options.beforeFirstChange?.();

  for (const step of inSteps(erases)) {
    await board.loader.erase(step);
    options.onChanged(step);
  }

  options.onStage?.('writing');
  for (const region of writes) {
    let reportedTo = region.offset;
    await board.loader.write(region, (takenBytes) => {
      options.onChanged(partOf(region, rangeBetween(reportedTo, region.offset + takenBytes)));
      reportedTo = region.offset + takenBytes;
    });
  }

  options.onStage?.('verifying');
  for (const step of inSteps([...erases, ...writes, ...witnesses])) {
    if (await holds(step)) continue;
    // Asking again tells bad flash from a bad link.
    if (await holds(step)) throw linkFault('An MD5 was damaged on the wire.');
    const isChange = !witnesses.some((witness) => overlaps(witness, step));
    if (isChange && (await seemsMissed(holds, step))) options.onMissed?.(step);
    throw mismatchIn(step);
  }
}

async function examine(
  { wireMsPerByte }: Board,
  holds: Holds,
  target: readonly Region[],
  options: UpdateOptions,
): Promise<ExaminedRegion[]> {
  const examined: ExaminedRegion[] = [];
  // A poor link may never carry a whole block, so every sector that came before the cut is kept.
  let seeksCut = options.resumes ?? false;
  for (const region of target) {
    const comparison = new Comparison(holds);
    const sectors: Sector[] = [];
    for (const block of splitRegion(region, BLOCK_SIZE)) {
      const inBlock = sectorsOf(block);
      await comparison.examine(block, inBlock, seeksCut);
      if (seeksCut) {
        seeksCut = !inBlock.some(({ stale, blank }) => stale && !blank);
      } else if (isFasterWhole(inBlock, wireMsPerByte)) {
        inBlock.forEach((sector) => (sector.stale = true));
      }
      inBlock.filter(({ stale }) => !stale).forEach((sector) => options.onMatched(sector));
      sectors.push(...inBlock);
    }
    examined.push({ region, sectors });
  }
  return examined;
}

/** Damaged data spoils one sector. A change that went elsewhere leaves the first or several wrong. */
async function seemsMissed(holds: Holds, change: Region): Promise<boolean> {
  let wrongSectors = 0;
  for (const sector of splitRegion(change, SECTOR_SIZE)) {
    if (await holds(sector)) continue;
    if (sector.offset === change.offset || ++wrongSectors > 1) return true;
  }
  return false;
}

function inSteps(regions: readonly Region[]): Region[] {
  return regions.flatMap((region) => splitRegion(region, STEP_SIZE));
}

function mismatchIn({ offset, sizeBytes }: Region): BootpinError {
  const where = `the ${formatSize(sizeBytes)} at ${formatAddress(offset)}`;
  return new BootpinError(
    'VERIFY_MISMATCH',
    `The board’s MD5 of ${where} differs from what was sent.`,
  );
}
