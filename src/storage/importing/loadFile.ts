import { type Md5, totalSize } from '@/base/bytes';
import { formatSize } from '@/base/format';
import { MAX_HELD_BYTES, refuse } from '@/firmware/bundle/limits';
import type { Member } from '@/firmware/bundle/member';
import { baseName } from '@/firmware/command/paths';
import { describeFirmware } from '@/firmware/describe';
import { hasMagic } from '@/firmware/fields';
import { refusalFor } from '@/firmware/foreign';
import { checkFirmwareSize, MAX_FIRMWARE_BYTES } from '@/storage/limits';
import type { Firmware } from '@/storage/schemas';

const OTHER_ARCHIVES = [
  { kind: '7z', offset: 0, magic: '7z\xbc\xaf\x27\x1c' },
  { kind: 'RAR', offset: 0, magic: 'Rar!\x1a\x07' },
  { kind: 'xz', offset: 0, magic: '\xfd7zXZ\0' },
  { kind: 'tar', offset: 257, magic: 'ustar' },
];

/** Firmware that has passed every check and is not saved yet. */
export interface LoadedFile extends Pick<Firmware, 'name' | 'sizeBytes' | 'md5' | 'facts'> {
  bytes: Uint8Array;
}

export async function loadFile(member: Member, md5: Md5): Promise<LoadedFile> {
  const name = baseName(member.path);
  checkFirmwareSize(name, member.sizeBytes);
  const bytes = await member.read();

  const refusal = refusalFor(bytes);
  if (refusal) refuse(`${name}: ${refusal}`);
  const archive = OTHER_ARCHIVES.find(({ offset, magic }) => hasMagic(bytes, offset, magic));
  if (archive) {
    refuse(
      `${name} is packed as ${archive.kind}. Unpack it with a file manager and import its files.`,
    );
  }
  return {
    name,
    bytes,
    sizeBytes: bytes.length,
    md5: await md5(bytes),
    facts: describeFirmware(bytes),
  };
}

/** A file that is too large by itself is left for `loadFile` to name. */
export function checkTotalSize(files: readonly { sizeBytes: number }[]): void {
  const total = totalSize(files.filter(({ sizeBytes }) => sizeBytes <= MAX_FIRMWARE_BYTES));
  if (total > MAX_HELD_BYTES) {
    refuse(
      `These files come to ${formatSize(total)}. Import up to ${formatSize(MAX_HELD_BYTES)} at a time.`,
    );
  }
}
