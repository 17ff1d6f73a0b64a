import { type ByteRange, endOf } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatSize } from '@/base/format';
import type { Board } from '@/esp/connection';
import { type ChipInfo, isSecured } from '@/esp/identify';
import { checkLayout } from '@/firmware/layoutCheck';

import type { FlashJob } from './job';

/** Returns the size of a flash that is safe to work on. */
export function requireUsableFlash(chip: ChipInfo): number {
  if (isSecured(chip)) throw new BootpinError('CHIP_SECURED');
  if (chip.flashSizeBytes === null) throw new BootpinError('UNKNOWN_FLASH_SIZE');
  return chip.flashSizeBytes;
}

/** Looks at the entries whose address is settled, against the flash's size once that is known. */
export function requireSoundLayout({ entries }: FlashJob, flashSizeBytes: number | null): void {
  const empty = entries.find(({ bytes }) => bytes.length === 0);
  if (empty) throw new BootpinError('INPUT_REFUSED', `${empty.name} is empty.`);

  const placed = entries.flatMap(({ name, offset, bytes }, index) =>
    offset === 'auto' ? [] : [{ id: String(index), name, offset, sizeBytes: bytes.length }],
  );
  if (placed.length === 0 && entries.length > 0) return;

  const [problem] = checkLayout(placed, flashSizeBytes);
  if (!problem) return;
  const code = problem.code === 'overrun' ? 'WRITE_PAST_END' : 'INPUT_REFUSED';
  throw new BootpinError(code, `${problem.text} Nothing was changed.`);
}

export function requireWithinReach({ addressLimit }: Board, ranges: readonly ByteRange[]): void {
  if (ranges.every((range) => endOf(range) <= addressLimit)) return;
  throw new BootpinError(
    'WRITE_PAST_END',
    `On this chip Bootpin can reach only the first ${formatSize(addressLimit)} of the flash.`,
  );
}
