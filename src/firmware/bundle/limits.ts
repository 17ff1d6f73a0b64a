import { MIB } from '@/base/bytes';
import { BootpinError } from '@/base/errors';

export const MAX_ARCHIVE_BYTES = 512 * MIB;
export const MAX_ARCHIVE_ENTRIES = 20_000;
export const MAX_UNPACKED_BYTES = 2048 * MIB;

/** How much one import holds in memory: the files that it saves, or archives within an archive. */
export const MAX_HELD_BYTES = 128 * MIB;

/** A picked or pasted text. An archive's texts share one such allowance. */
export const MAX_TEXT_BYTES = 16 * MIB;
export const MAX_ARCHIVED_TEXT_BYTES = 2 * MIB;

export const MAX_BUILDS = 2000;

export function refuse(message: string): never {
  throw new BootpinError('INPUT_REFUSED', message);
}

export function refuseDamaged(name: string): never {
  refuse(`${name} is damaged or was cut short. Download it again.`);
}
