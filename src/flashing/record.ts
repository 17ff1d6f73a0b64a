import type { BootpinError } from '@/base/errors';
import { describeFirmware } from '@/firmware/describe';
import { suggestAddress } from '@/firmware/suggestAddress';
import { deviceRecordId } from '@/storage/devices';
import type { FlashRecord, FlashResult } from '@/storage/schemas';
import { deviceName } from '@/usb/bridges';
import type { UsbDevice } from '@/usb/port';

import type { FlashJob, JobEntry } from './job';
import type { SessionSnapshot } from './sessionState';

export interface RecordFacts extends Pick<FlashRecord, 'id' | 'startedAt' | 'endedAt' | 'baud'> {
  job: FlashJob;
  /** Undefined if the device was gone before the job began. */
  usb: UsbDevice | undefined;
  error: BootpinError | null;
}

export function recordOf(
  { job, usb, error, ...facts }: RecordFacts,
  { chip, placedJob, bytesSkipped }: SessionSnapshot,
): FlashRecord {
  const { entries, eraseAll, options } = placedJob ?? job;
  const wasAutomatic = ({ bytes }: JobEntry): boolean =>
    job.entries.some((asked) => asked.bytes === bytes && asked.offset === 'auto');
  return {
    ...facts,
    deviceId: usb ? deviceRecordId(usb, chip) : 'unknown',
    deviceName: usb ? deviceName(usb) : 'Unknown device',
    chipFamily: chip?.chipFamily ?? 'Unknown',
    mac: chip?.mac ?? undefined,
    result: resultOf(error),
    errorCode: error?.code,
    errorMessage: error?.message,
    eraseAll,
    options,
    bytesSkipped,
    keptRanges: [...(placedJob?.keptRanges ?? [])],
    entries: entries.map((entry) => ({
      offset: addressOf(entry),
      firmwareName: entry.name,
      sizeBytes: entry.bytes.length,
      md5: entry.md5,
      firmwareId: entry.firmwareId,
      ...(wasAutomatic(entry) && { isAutomatic: true }),
    })),
  };
}

function resultOf(error: BootpinError | null): FlashResult {
  if (!error) return 'success';
  return error.code === 'CANCELLED' ? 'cancelled' : 'failed';
}

/** A job that ended before it met the board has only the file to go by. */
function addressOf({ offset, bytes }: JobEntry): number {
  return offset === 'auto' ? (suggestAddress(describeFirmware(bytes), null).address ?? 0) : offset;
}
