import { BootpinError } from '@/base/errors';
import type { SourceFile } from '@/base/sourceFile';
import { confirm, toast } from '@/components/dialogs/dialogs';
import { containerOf, refusalFor } from '@/firmware/foreign';
import type { Runtime } from '@/runtime';
import { withBinExtension } from '@/storage/fileNames';
import { checkFirmwareSize } from '@/storage/limits';
import type { Firmware } from '@/storage/schemas';

export const BACKUP_SECRETS =
  'A backup is a copy of a board’s flash, with any Wi-Fi passwords, keys and tokens stored there.';

export async function shareFirmware(
  { services, storage }: Runtime,
  firmware: Firmware,
): Promise<void> {
  const agreed =
    !firmware.backup ||
    (await confirm({
      title: 'This backup may hold secrets',
      text: `${BACKUP_SECRETS} Whoever gets the file can read them.`,
      confirmLabel: 'Share anyway',
      danger: true,
    }));
  if (!agreed) return;
  const fileName = withBinExtension(firmware.name);
  const path = await storage.stageExport(fileName, await storage.library.read(firmware.id));
  await services.shareFile(path, 'application/octet-stream');
}

/** Names every layout and profile that the deletion would change. */
export function confirmDeletion({ storage }: Runtime, firmware: Firmware): Promise<boolean> {
  const { layouts, profiles } = storage.library.usedBy(firmware.id);
  const items = [
    ...layouts.map(({ name }) => `Layout “${name}” loses its entry.`),
    ...profiles.map(({ name, mode }) =>
      mode === 'quick'
        ? `Profile “${name}” loses its firmware.`
        : `Profile “${name}” will flash without it.`,
    ),
  ];
  return confirm({
    title: `Delete ${firmware.name}?`,
    text:
      items.length > 0
        ? 'This firmware is in use.'
        : 'Bootpin’s copy of the file is removed. History keeps its records.',
    items,
    confirmLabel: 'Delete',
    danger: true,
  });
}

export async function pickFileAgain(runtime: Runtime, firmware: Firmware): Promise<void> {
  const [file] = await runtime.services.pickFiles({ multiple: false });
  if (file) await restoreFrom(runtime, firmware, file).finally(() => file.release());
}

async function restoreFrom(
  { services, storage }: Runtime,
  firmware: Firmware,
  file: SourceFile,
): Promise<void> {
  // The original of a large backup is over the import limit, and must still be accepted.
  if (file.sizeBytes !== firmware.sizeBytes) checkFirmwareSize(file.name, file.sizeBytes);
  const bytes = await file.read(0, file.sizeBytes);

  if ((await services.md5(bytes)) !== firmware.md5) {
    const refusal = containerOf(bytes)
      ? `${file.name} is an archive. Unpack it and pick the .bin file inside.`
      : refusalFor(bytes);
    if (refusal) throw new BootpinError('INPUT_REFUSED', refusal);
    const agreed = await confirm({
      title: 'This is a different file',
      text: `The MD5 of ${file.name} is not that of the missing file. Every layout and profile that uses ${firmware.name} would flash this one instead.`,
      confirmLabel: 'Use it anyway',
      danger: true,
    });
    if (!agreed) return;
  }
  await storage.library.replaceFile(firmware.id, { name: file.name, bytes });
  toast('Ready to flash again');
}
