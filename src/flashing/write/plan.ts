import { alignDown, SECTOR_SIZE } from '@/base/bytes';
import { BLOCK_SIZE, partOf, type Region, spanOf } from '@/esp/region';

import { runsOf, type Sector } from './sectors';

// Typical of SPI NOR flash and of compiled code. They only choose between two correct plans.
const SECTOR_ERASE_MS = 45;
const BLOCK_ERASE_MS = 150;
const SECTOR_PROGRAM_MS = 9;
const SECTOR_VERIFY_MS = 3;
/** The commands around a short write, and the wire idling while they are answered. */
const SHORT_WRITE_MS = 10;
const DEFLATE_RATIO = 0.6;

/** A region of the target, with the verdict on each of its sectors. */
export interface ExaminedRegion {
  region: Region;
  sectors: readonly Sector[];
}

export interface Plan {
  /** Filler, which erasing alone brings about. */
  erases: Region[];
  writes: Region[];
  /**
   * The nearest matching data on each side of every change, to be hashed again afterwards. An erase
   * command has no checksum, so one damaged on the wire can reach past its range unnoticed.
   */
  witnesses: Region[];
}

/** Whether to rewrite all of a block's sectors, those that match too, for the sake of one erase. */
export function isFasterWhole(sectors: readonly Sector[], wireMsPerByte: number): boolean {
  if (sectors.length * SECTOR_SIZE < BLOCK_SIZE) return false;
  const wireMs = SECTOR_SIZE * DEFLATE_RATIO * wireMsPerByte;
  const dataIn = (some: readonly Sector[]): number => some.filter(({ blank }) => !blank).length;

  const stale = sectors.filter((sector) => sector.stale);
  const writeMs = Math.max(0, wireMs - SECTOR_ERASE_MS) + SECTOR_PROGRAM_MS + SHORT_WRITE_MS;
  const singlyMs = stale.length * (SECTOR_ERASE_MS + SECTOR_VERIFY_MS) + dataIn(stale) * writeMs;

  const flashMs = BLOCK_ERASE_MS + (dataIn(sectors) > 0 ? sectors.length * SECTOR_PROGRAM_MS : 0);
  const wholeMs = Math.max(flashMs, dataIn(sectors) * wireMs) + sectors.length * SECTOR_VERIFY_MS;
  return wholeMs < singlyMs;
}

export function planFor(examined: readonly ExaminedRegion[]): Plan {
  const erases: Region[] = [];
  const writes: Region[] = [];
  for (const { region, sectors } of examined) {
    // Filler that shares a block with stale data is written with it, so that one erase serves both.
    const pieces = runsOf(sectors, ({ stale, offset }) => stale && alignDown(offset, BLOCK_SIZE));
    const listFor = (piece: readonly Sector[]): Region[] | null => {
      if (!piece[0].stale) return null;
      return piece.every(({ blank }) => blank) ? erases : writes;
    };
    for (const run of runsOf(pieces, listFor)) {
      listFor(run[0])?.push(partOf(region, spanOf(run.flat())));
    }
  }
  return { erases, writes, witnesses: witnessesAmong(examined.flatMap(({ sectors }) => sectors)) };
}

function witnessesAmong(sectors: readonly Sector[]): Sector[] {
  // Flash that is blank already cannot show a stray erase.
  const telling = sectors.filter(({ stale, blank }) => stale || !blank);
  return telling.filter(
    ({ stale }, index) => !stale && (telling[index - 1]?.stale || telling[index + 1]?.stale),
  );
}
