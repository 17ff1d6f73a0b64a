import { KIB } from '@/base/bytes';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { newId } from '@/storage/ids';
import type { Firmware, FlashRecord } from '@/storage/schemas';

import { pick } from './firmware';

const MINUTES_APART = 47;

const DEVICE_NAMES = [
  'CP2102 USB to UART Bridge Controller',
  'USB JTAG/serial debug unit',
  'USB Serial',
];

const OUTCOMES: Partial<FlashRecord>[] = [
  { bytesSkipped: 16 * KIB },
  { keptRanges: [{ label: 'nvs', offset: 0x9000, sizeBytes: 24 * KIB }] },
  { result: 'failed', errorCode: 'USB_DETACHED' },
  { result: 'cancelled', errorCode: 'CANCELLED' },
  { eraseAll: true },
  {},
  { result: 'failed', errorCode: 'VERIFY_MISMATCH' },
  {},
];

/** The flash that began `number` steps before `now`. */
export function demoRecord(number: number, files: readonly Firmware[], now: number): FlashRecord {
  const started = now - (number + 1) * MINUTES_APART * 60_000;
  const serial = (0x100000 + (number % 3000) * 4099).toString(16);
  const mac = `24:0a:c4${serial.replace(/../g, ':$&')}`;
  return {
    id: newId(),
    deviceId: mac,
    deviceName: pick(DEVICE_NAMES, number),
    chipFamily: files.at(-1)?.chipFamily ?? 'ESP32',
    mac,
    startedAt: new Date(started).toISOString(),
    endedAt: new Date(started + 3000 + ((number * 7919) % 20_000)).toISOString(),
    result: 'success',
    baud: 921_600,
    eraseAll: false,
    options: KEEP_OPTIONS,
    bytesSkipped: 0,
    keptRanges: [],
    entries: files.map(({ id, name, sizeBytes, md5, facts }) => ({
      offset: facts.address ?? (facts.kind === 'app' ? 0x10000 : 0x8000),
      firmwareName: name,
      sizeBytes,
      md5,
      firmwareId: id,
    })),
    ...pick(OUTCOMES, number),
  };
}
