import { BootpinError } from '@/base/errors';
import { describeFirmware, type FirmwareFacts } from '@/firmware/describe';
import { suggestAddress } from '@/firmware/suggestAddress';
import type { FlashJob, JobEntry, PlacedEntry, PlacedJob } from '@/flashing/job';

import { layoutAfter } from './overlay';
import { partOf, type Part } from './parts';
import type { BoardSurvey } from './types';

/** Each link of the boot chain says where the next one goes, so they are placed in its order. */
function turnOf({ offset }: JobEntry, { kind, address }: FirmwareFacts): number {
  if (offset !== 'auto' || address !== undefined) return 0;
  if (kind === 'partition-table') return 1;
  return kind === 'otadata' ? 2 : 3;
}

/** Settles every automatic address. A typed one is never changed. */
export function placeJob(job: FlashJob, survey: BoardSurvey): PlacedJob {
  const queue = job.entries
    .map((entry, index) => ({ entry, index, facts: describeFirmware(entry.bytes) }))
    .sort((a, b) => turnOf(a.entry, a.facts) - turnOf(b.entry, b.facts));

  const placed: Part[] = [];
  const entries: PlacedEntry[] = [];
  for (const { entry, index, facts } of queue) {
    if (entry.offset === 'auto') {
      const { address, reason } = suggestAddress(
        facts,
        layoutAfter(placed, erases(placed), survey),
      );
      if (address === null) throw new BootpinError('INPUT_REFUSED', `${entry.name}: ${reason}`);
      entries[index] = { ...entry, offset: address, addressReason: reason };
    } else {
      entries[index] = { ...entry, offset: entry.offset };
    }
    placed.push(partOf(entries[index]));
  }
  return { ...job, entries, keptRanges: [] };

  /** An erase without a bootloader is blocked, so the address must suit the board as it is. */
  function erases(parts: readonly Part[]): boolean {
    return job.eraseAll && parts.some((part) => part.bootloader);
  }
}
