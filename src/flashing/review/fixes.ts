import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { formatAddress } from '@/base/format';
import type { BoardLayout } from '@/firmware/boardLayout';
import type { FlashOptions } from '@/firmware/flashOptions';
import { checkLayout } from '@/firmware/layoutCheck';
import { OTADATA_BYTES, otadataPartition, otadataSelecting } from '@/firmware/otadata';
import { APP_SUBTYPES, otaIndexOf, type Partition } from '@/firmware/partitions';
import type { PlacedEntry, PlacedJob } from '@/flashing/job';

import { rangeOf } from './parts';
import type { Fix } from './types';

export function moveTo(entry: PlacedEntry, offset: number): Fix {
  const isMoved = (each: PlacedEntry): boolean =>
    each.bytes === entry.bytes && each.offset === entry.offset;
  return {
    label: `Flash at ${formatAddress(offset)} instead`,
    apply: (job) => ({
      ...job,
      entries: job.entries.map((each) =>
        isMoved(each) ? { ...each, offset, addressReason: undefined } : each,
      ),
    }),
  };
}

/** Adds otadata that makes the bootloader start `slot`, where the table allows that. */
export function bootFrom(slot: Partition, layout: BoardLayout): Fix | undefined {
  const selector = otadataPartition(layout.partitions);
  if (!selector || selector.sizeBytes < OTADATA_BYTES || slot.subtype >= APP_SUBTYPES.test) return;
  const bytes = otadataSelecting(otaIndexOf(slot));
  const entry = {
    offset: selector.offset,
    name: `Boot choice: ${slot.label}`,
    bytes,
    md5: bytesToHex(md5(bytes)),
  };
  return {
    label: 'Make the new app start',
    apply: (job) => ({ ...job, entries: [...job.entries, entry] }),
  };
}

export function moveAndBoot(
  entry: PlacedEntry,
  slot: Partition,
  layout: BoardLayout,
): Fix | undefined {
  const boot = bootFrom(slot, layout);
  return (
    boot && {
      label: `Flash at ${formatAddress(slot.offset)} and start from there`,
      apply: (job) => boot.apply(moveTo(entry, slot.offset).apply(job)),
    }
  );
}

export function setOptions(label: string, options: Partial<FlashOptions>): Fix {
  return { label, apply: (job) => ({ ...job, options: { ...job.options, ...options } }) };
}

/** The first fix that leaves the job without an overlap or an overrun. */
export function firstThatFits(
  fixes: readonly (Fix | undefined)[],
  job: PlacedJob,
  { flashSizeBytes }: BoardLayout,
): Fix | undefined {
  return fixes.find((fix) => {
    const entries = fix?.apply(job).entries ?? [];
    const items = entries.map((entry) => ({ ...rangeOf(entry), id: '', name: entry.name }));
    return checkLayout(items, flashSizeBytes).length === 0;
  });
}
