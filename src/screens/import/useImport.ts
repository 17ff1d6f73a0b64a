import { formatAddress, formatCount } from '@/base/format';
import type { SourceFile } from '@/base/sourceFile';
import { ask, attempt, confirm, toast } from '@/components/dialogs/dialogs';
import { draftOfLayout } from '@/flashing/drafts';
import { isRunning } from '@/flashing/session';
import { useFlashActions } from '@/hooks/useFlashActions';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { BACKUP_SECRETS } from '@/screens/library/firmwareActions';
import {
  exportJob,
  layoutHandover,
  profileHandover,
  type Handover,
} from '@/storage/importing/exportJob';
import { importCommand, importFiles, type Outcome } from '@/storage/importing/importFlow';
import type { AddedFiles } from '@/storage/importing/plainFiles';
import type { SavedJob } from '@/storage/importing/reviewFlow';
import type { Firmware } from '@/storage/schemas';

import { useImportDeps } from './useImportDeps';

/** Each of these shows its own failures, and never rejects. */
interface ImportActions {
  /** One file, for Quick Flash and Studio. A bundle opens its review and gives null. */
  pickFirmware(): Promise<Firmware | null>;
  importFiles(): Promise<void>;
  /** Takes files from "Open with" or "Share to", and shows where they went. */
  receiveFiles(files: readonly SourceFile[]): Promise<void>;
  pasteCommand(): void;
  exportLayout(id: string): Promise<void>;
  exportProfile(id: string): Promise<void>;
}

export function useImport(): ImportActions {
  const { services, storage, session } = useRuntime();
  const deps = useImportDeps();
  const { flash, openQuick, openStudio } = useFlashActions();
  const nav = useNav();
  const isFlashing = (): boolean => isRunning(session.store.getState().state);

  const carryOn = async (job: SavedJob): Promise<void> => {
    const { layout, profile, firmware, next, chipFamily, eraseAll } = job;
    if (next === 'open') toast(profile ? 'Profile saved' : 'Layout saved');
    if (isFlashing()) return;
    const run = { chipFamily, eraseAll, baud: profile?.baud };
    if (layout)
      return (next === 'flash' ? flash : openStudio)({ ...draftOfLayout(layout), ...run });

    const [{ id: firmwareId, backup }] = firmware;
    const address = profile?.address;
    if (next === 'flash') {
      return flash({
        ...run,
        entries: [{ firmwareId, offset: address ?? backup?.offset ?? 'auto' }],
      });
    }
    openQuick({
      ...run,
      firmwareId,
      addressText: address === undefined ? undefined : formatAddress(address),
    });
  };

  /** Gives the plain files that it ended in, if any. */
  const seeThrough = async (work: () => Promise<Outcome | null>): Promise<Firmware[]> => {
    const firmware: Firmware[] = [];
    await attempt(async () => {
      const outcome = await work();
      if (outcome?.kind === 'job') await carryOn(outcome);
      if (outcome?.kind !== 'files') return;
      report(outcome);
      firmware.push(...outcome.firmware);
    });
    return firmware;
  };

  const pick = (multiple: boolean): Promise<Firmware[]> =>
    seeThrough(async () => {
      const picked = await services.pickFiles({ multiple });
      return picked.length > 0 ? importFiles(picked, deps) : null;
    });

  const share = async (find: () => Handover): Promise<void> => {
    await attempt(async () => {
      const handover = find();
      if (!(await mayLeavePhone(handover))) return;
      await services.shareFile(await exportJob(handover, deps), 'application/zip');
    });
  };

  return {
    async pickFirmware() {
      const firmware = await pick(false);
      return firmware.length === 1 ? firmware[0] : null;
    },
    async importFiles() {
      await pick(true);
    },
    async receiveFiles(files) {
      const firmware = await seeThrough(() => importFiles(files, deps));
      if (isFlashing() || firmware.length === 0) return;
      if (firmware.length === 1) openQuick({ firmwareId: firmware[0].id });
      else openTab(nav, 'Library');
    },
    pasteCommand: () => void seeThrough(() => importCommand(deps)),
    exportLayout: (id) => share(() => layoutHandover(id, storage)),
    exportProfile: (id) => share(() => profileHandover(id, storage)),
  };
}

function report({ firmware, addedCount, refusals }: AddedFiles): void {
  const what = firmware.length === 1 ? firmware[0].name : formatCount(addedCount, 'file');
  const title = addedCount === 0 ? 'Nothing new was added' : `Added ${what}`;
  if (refusals.length === 0) return toast(title);
  const text = `${formatCount(refusals.length, 'file was', 'files were')} left out:`;
  void ask({ title, text, items: refusals, confirmLabel: 'OK', cancelLabel: null });
}

async function mayLeavePhone({ entries }: Handover): Promise<boolean> {
  const backups = entries.filter(({ firmware }) => firmware.backup);
  return (
    backups.length === 0 ||
    confirm({
      title: 'This export may hold secrets',
      text: BACKUP_SECRETS,
      items: backups.map(({ firmware }) => firmware.name),
      confirmLabel: 'Share anyway',
      danger: true,
    })
  );
}
