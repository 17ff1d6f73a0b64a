import { type ByteRange, endOf, isErased } from '@/base/bytes';
import { createPacer } from '@/base/pacer';
import type { Board } from '@/esp/connection';
import { blankRegion, BLOCK_SIZE, type Region, splitRegion } from '@/esp/region';

import type { FlashDeps } from './deps';
import { holdsByMd5 } from './holds';
import { flashReader } from './readFlash';
import type { BoardProbe } from './review';

const BLANK_STEP_SIZE = 4 * BLOCK_SIZE;

/** The ranges that the review found blank, which the comparison then need not hash again. */
export class BlankRanges {
  /** A fault brings a new `Board`, so nothing learnt before a fault counts after it. */
  private readonly byBoard = new Map<Board, ByteRange[]>();

  add(board: Board, range: ByteRange): void {
    this.byBoard.set(board, [...(this.byBoard.get(board) ?? []), range]);
  }

  vouchFor(board: Board, region: Region): boolean {
    const covers = (range: ByteRange): boolean =>
      range.offset <= region.offset && endOf(region) <= endOf(range);
    return (this.byBoard.get(board) ?? []).some(covers) && isErased(region.bytes);
  }

  forget(): void {
    this.byBoard.clear();
  }
}

/** The board as the review may see it: it can look, but not touch. */
export function probeOf(
  board: Board,
  flashSizeBytes: number,
  { md5, sha256, clock }: FlashDeps,
  blankRanges: BlankRanges,
): BoardProbe {
  const holds = holdsByMd5(board.loader, md5);
  return {
    chip: board.info,
    flashSizeBytes,
    read: flashReader(board.loader, md5),
    async isBlank(range) {
      for (const step of splitRegion(blankRegion(range), BLANK_STEP_SIZE)) {
        if (!(await holds(step))) return false;
        blankRanges.add(board, step);
      }
      return true;
    },
    sha256,
    pause: createPacer(clock),
  };
}
