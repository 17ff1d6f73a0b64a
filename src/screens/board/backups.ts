import type { ByteRange } from '@/base/bytes';
import { isoNow } from '@/base/clock';
import { formatDateTime } from '@/base/format';
import { backUpFlash, type ToolHooks } from '@/flashing/boardTools';
import type { Runtime } from '@/runtime';
import type { Firmware } from '@/storage/schemas';

export interface NamedRange extends ByteRange {
  label: string;
}

/** Reads one area, or with null the whole flash, into the Library. */
export async function saveBackup(
  { flashDeps, storage }: Runtime,
  usbId: string,
  area: NamedRange | null,
  hooks: ToolHooks,
): Promise<Firmware> {
  const { chip, offset, bytes, md5 } = await backUpFlash(flashDeps, usbId, area, hooks);
  const macEnding = chip.mac?.split(':').slice(-3).join('');
  const when = formatDateTime(isoNow(flashDeps.clock)).replace(':', '');
  const words = ['Backup', chip.chipFamily, macEnding, area?.label, when];
  return storage.library.add({
    name: `${words.filter(Boolean).join(' ')}.bin`,
    bytes,
    md5,
    chipFamily: chip.chipFamily,
    backup: { mac: chip.mac ?? undefined, offset },
  });
}
