import { alignUp, overlaps, SECTOR_SIZE, type ByteRange } from '@/base/bytes';
import {
  bootloaderOffsetOf,
  romCanStart,
  walkLayout,
  type BoardLayout,
} from '@/firmware/boardLayout';
import { asFlash, walkMemory, type ReadMemory } from '@/firmware/flashWalk';
import { isApp, parseImage } from '@/firmware/image';
import type { PlacedEntry, PlacedJob } from '@/flashing/job';

import type { Part } from './parts';
import type { BoardSurvey } from './types';

const NOTHING = new Uint8Array(0);

/** Writing erases the rest of the last sector too. */
function sectorsOf({ offset, bytes }: PlacedEntry): ByteRange {
  return { offset, sizeBytes: alignUp(bytes.length, SECTOR_SIZE) };
}

/** What the entries write from `offset` on, or null if they leave that address alone. */
export function writtenAt(entries: readonly PlacedEntry[], offset: number): Uint8Array | null {
  const entry = entries.find((each) => overlaps(sectorsOf(each), { offset, sizeBytes: 1 }));
  return entry ? entry.bytes.subarray(offset - entry.offset) : null;
}

export function bringsBootloader(job: Pick<PlacedJob, 'entries'>, chipFamily: string): boolean {
  const bytes = writtenAt(job.entries, bootloaderOffsetOf(chipFamily)) ?? NOTHING;
  const image = parseImage(bytes, 0);
  return romCanStart(bytes, chipFamily) && !(image && isApp(image));
}

/** The boot chain that the board would have with `parts` laid over what it holds. */
export function layoutAfter(
  parts: readonly Part[],
  eraseAll: boolean,
  { layout, reads, residents }: BoardSurvey,
): BoardLayout {
  const entries = parts.map((part) => part.entry);
  const brokenHeads = residents
    .filter((resident) => entries.some((entry) => overlaps(sectorsOf(entry), resident)))
    .map((resident) => resident.headOffset);
  const read: ReadMemory = (offset, length) => {
    const left = eraseAll || brokenHeads.includes(offset) ? NOTHING : reads.get(offset);
    return asFlash(writtenAt(entries, offset) ?? left ?? NOTHING)(0, length);
  };
  // The job's own table outranks an old one that it leaves behind at another address.
  const [tableOffset] = parts.flatMap(({ offset, table }) => (table ? offset + table.offset : []));
  return walkMemory(walkLayout(layout.chipFamily, layout.flashSizeBytes, tableOffset), read);
}
