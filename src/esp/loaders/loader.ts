import { type ByteRange, KIB } from '@/base/bytes';
import type { Region } from '@/esp/region';
import { linkFault } from '@/esp/wire/faults';
import { type Link, REPLY_TIMEOUT_MS } from '@/esp/wire/link';
import { request } from '@/esp/wire/protocol';

/** What the ROM and the stub can both do to the flash, each in its own way. */
export interface Loader {
  /** Lower-case hex, worked out by the chip. */
  md5(range: ByteRange): Promise<string>;
  /** Nothing protects these bytes on the wire: check them against `md5`. */
  read(range: ByteRange): Promise<Uint8Array>;
  /** Takes whole sectors. */
  erase(range: ByteRange): Promise<void>;
  /** Erases and programs whole sectors. Reports how much of the region the chip has taken. */
  write(region: Region, onProgress: (takenBytes: number) => void): Promise<void>;
}

// Espressif's allowances for the slowest flash chips.
const WRITE_MS_PER_KIB = 40;
const MD5_MS_PER_KIB = 8;

/** How long the chip may be busy erasing or programming this much. */
export function writeTimeoutMs(sizeBytes: number): number {
  return Math.max(REPLY_TIMEOUT_MS, (sizeBytes / KIB) * WRITE_MS_PER_KIB);
}

/** The digest as it came: the ROM spells it out, and the stub sends it raw. */
export async function requestMd5(
  link: Link,
  { offset, sizeBytes }: ByteRange,
  digestLength: number,
): Promise<Uint8Array> {
  const timeoutMs = Math.max(REPLY_TIMEOUT_MS, (sizeBytes / KIB) * MD5_MS_PER_KIB);
  const { data } = await link.command(request('FLASH_MD5', offset, sizeBytes, 0, 0), timeoutMs);
  if (data.length !== digestLength) throw linkFault('The chip sent an MD5 of the wrong length.');
  return data;
}
