import { BootpinError } from '@/base/errors';
import { formatCount, formatDateTime } from '@/base/format';
import { attempt, confirm, toast } from '@/components/dialogs/dialogs';
import type { Line } from '@/console/line';
import { formatLog } from '@/console/logText';
import { useRuntime } from '@/hooks/useRuntime';
import type { ConsoleLog } from '@/storage/schemas';

/** Android hands the clipboard over in one transaction, which holds 1 MB at most. */
const MAX_COPY_LENGTH = 250_000;

interface LogActions {
  copy(lines: readonly Line[], withTimes: boolean): Promise<boolean>;
  saveLive(): Promise<boolean>;
  share(log: ConsoleLog): Promise<boolean>;
  /** Asks first. */
  remove(log: ConsoleLog): Promise<boolean>;
}

/** Each tells the user how it went, and resolves true if it was done. */
export function useLogActions(): LogActions {
  const { serialConsole, services, storage } = useRuntime();
  return {
    copy: (lines, withTimes) =>
      attempt(async () => {
        const text = formatLog(lines, withTimes);
        if (text.length > MAX_COPY_LENGTH) {
          throw new BootpinError(
            'INPUT_REFUSED',
            'That is more than the clipboard holds. Filter or select fewer lines, or share a saved log.',
          );
        }
        await services.copyText(text);
        toast(`Copied ${formatCount(lines.length, 'line')}`);
      }),
    saveLive: () =>
      attempt(async () => {
        await serialConsole.save();
        toast('Log saved');
      }),
    share: (log) =>
      attempt(async () => {
        const bytes = new TextEncoder().encode(await storage.logs.read(log.id));
        const name = `bootpin-log-${formatDateTime(log.savedAt)}.txt`;
        await services.shareFile(await storage.stageExport(name, bytes), 'text/plain');
      }),
    remove: async (log) =>
      (await confirm({
        title: 'Delete this log?',
        text: `${log.deviceName}, saved ${formatDateTime(log.savedAt)}. This cannot be undone.`,
        confirmLabel: 'Delete',
        danger: true,
      })) && attempt(() => storage.logs.remove(log.id)),
  };
}
