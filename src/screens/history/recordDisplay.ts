import { byOffset, endOf, totalSize } from '@/base/bytes';
import { ERROR_HELP, type BootpinError, type ErrorCode } from '@/base/errors';
import { formatSize } from '@/base/format';
import type { BadgeProps } from '@/components/Badge';
import type { FlashRecord, FlashResult } from '@/storage/schemas';

export { durationOf } from '@/storage/history';

export const RESULT_BADGES: Record<FlashResult | 'running', Required<BadgeProps>> = {
  success: { label: 'Success', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'bad', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'warn', icon: 'remove-circle' },
  running: { label: 'Flashing', tone: 'neutral', icon: 'flash' },
};

const FIRST_APP_ADDRESS = 0x10000;

/** Names a flash by its app, since every layout begins with the same bootloader.bin. */
export function recordTitle({ entries }: FlashRecord): string {
  const byAddress = byOffset(entries);
  const app = byAddress.find((entry) => endOf(entry) > FIRST_APP_ADDRESS);
  return (app ?? byAddress.at(0))?.firmwareName ?? 'No firmware';
}

/** For a success: `Wrote 128 KiB, 2.4 MiB already matched`. */
export function writeSummary({ entries, keptRanges, bytesSkipped }: FlashRecord): string {
  const written = totalSize(entries) - totalSize(keptRanges) - bytesSkipped;
  if (written <= 0) return `All ${formatSize(bytesSkipped)} already matched`;
  const matched = bytesSkipped > 0 ? `, ${formatSize(bytesSkipped)} already matched` : '';
  return `Wrote ${formatSize(written)}${matched}`;
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(ERROR_HELP).includes(code);
}

export function recordError(record: FlashRecord): Pick<BootpinError, 'code' | 'message'> | null {
  if (record.result === 'success') return null;
  const stored = record.errorCode ?? (record.result === 'cancelled' ? 'CANCELLED' : '');
  const code = isErrorCode(stored) ? stored : 'UNEXPECTED';
  return { code, message: record.errorMessage ?? ERROR_HELP[code].text };
}
