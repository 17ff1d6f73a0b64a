import { BootpinError } from '@/base/errors';
import { KEEP_OPTIONS, type FlashOptions } from '@/firmware/flashOptions';
import type { Storage } from '@/storage/storage';

import type { RunSettings } from './drafts';
import type { FlashJob, JobEntry } from './job';

/** A job that still points into the Library. */
export interface JobRequest extends Partial<RunSettings> {
  entries: readonly { offset: JobEntry['offset']; firmwareId: string; enabled?: boolean }[];
  options?: FlashOptions;
}

export async function loadJob(
  { library, settings }: Pick<Storage, 'library' | 'settings'>,
  request: JobRequest,
): Promise<FlashJob> {
  const entries: JobEntry[] = [];
  for (const { offset, firmwareId, enabled = true } of request.entries) {
    if (!enabled) continue;
    const firmware = library.find(firmwareId);
    if (!firmware) throw new BootpinError('FILE_MISSING');
    const { name, md5, backup } = firmware;
    const bytes = await library.read(firmwareId);
    entries.push({ offset, firmwareId, name, md5, bytes, isBackup: backup !== undefined });
  }
  return {
    entries,
    options: request.options ?? KEEP_OPTIONS,
    baud: request.baud ?? settings.store.getState().defaultBaud,
    eraseAll: request.eraseAll ?? false,
    chipFamily: request.chipFamily,
  };
}
