import { PAGE_SIZE, partOf, type Region, spanOf } from '@/esp/region';
import type { Holds } from '@/flashing/holds';

import { runsOf, type Sector } from './sectors';

/** How a stretch of flash turned out. The next one most likely turns out the same. */
type Likeness = 'same' | 'patchy' | 'different';

/** Shorter stretches are always asked about in full: a wrong guess would cost more than asking. */
const MIN_SECTORS_TO_GUESS = 8;
/** A stretch is written off once this many sectors differ, and this share of those asked about. */
const DIFFERENCES_TO_WRITE_OFF = 3;
const SHARE_TO_WRITE_OFF = 0.5;

/**
 * Finds the sectors that a board already holds, in as little of its time as it can.
 *
 * Proving a match takes hashing every byte, so flash that is likely to match is hashed in one go.
 * Proving a difference takes one sample, so flash that is likely to differ is only sampled. A wrong
 * guess costs time, never correctness: a sector stays stale until an MD5 covers it.
 */
export class Comparison {
  private trend: Likeness = 'patchy';

  constructor(private readonly holds: Holds) {}

  /** Clears `stale` on the block's sectors that prove to match: if `thorough`, on all that do. */
  async examine(block: Region, sectors: readonly Sector[], thorough: boolean): Promise<void> {
    // Filler and data seldom change together.
    for (const stretch of runsOf(sectors, ({ blank }) => blank)) {
      const mayGuess = !thorough && stretch.length >= MIN_SECTORS_TO_GUESS;
      this.trend = await this.examineStretch(block, stretch, mayGuess);
    }
  }

  private async examineStretch(
    block: Region,
    stretch: readonly Sector[],
    mayGuess: boolean,
  ): Promise<Likeness> {
    const { holds, trend } = this;
    const last = stretch[stretch.length - 1];
    if (mayGuess && trend === 'different' && !(await holds(firstPageOf(last)))) return 'different';

    const askedBeforeRest = trend === 'same' ? 0 : 2;
    const enoughDifferences = trend === 'different' ? 1 : DIFFERENCES_TO_WRITE_OFF;
    const rest = [...stretch];
    let differences = 0;
    for (let asked = 0; rest.length > 0; asked++) {
      const restMayMatch = asked === askedBeforeRest && differences === 0 && rest.length > 1;
      if (restMayMatch && (await holds(partOf(block, spanOf(rest))))) {
        rest.forEach((sector) => (sector.stale = false));
        return 'same';
      }
      const isHopeless = differences >= Math.max(enoughDifferences, asked * SHARE_TO_WRITE_OFF);
      if (mayGuess && isHopeless) return 'different';

      // From both ends inwards, which samples widely and keeps the rest in one piece.
      const [sector] = rest.splice(asked % 2 === 0 ? -1 : 0, 1);
      sector.stale = !(await holds(sector));
      if (sector.stale) differences++;
    }
    return differences === 0 ? 'same' : 'patchy';
  }
}

function firstPageOf(sector: Sector): Region {
  return partOf(sector, { offset: sector.offset, sizeBytes: PAGE_SIZE });
}
