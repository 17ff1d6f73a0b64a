import { ask, attempt, confirm } from '@/components/dialogs/dialogs';
import {
  EMPTY_QUICK,
  EMPTY_STUDIO,
  hasUnsavedChanges,
  type QuickDraft,
  type StudioDraft,
} from '@/flashing/drafts';
import { loadJob, type JobRequest } from '@/flashing/loadJob';

import { useTargetBoard } from './useBoard';
import { openTab, useNav, type Nav } from './useNav';
import { useRuntime } from './useRuntime';

interface FlashActions {
  /** Fills Quick Flash and shows it. */
  openQuick(draft: Partial<QuickDraft>): void;
  /** Fills Studio and shows it, asking first if that would drop unsaved changes. */
  openStudio(draft: Partial<StudioDraft>): Promise<void>;
  /** Starts a flash on the target board and shows its progress. Shows its own errors. */
  flash(request: JobRequest): Promise<void>;
  hasBoard: boolean;
}

export function confirmEraseAll(nav: Nav, usbId: string): Promise<boolean> {
  return confirm({
    title: 'Erase everything first?',
    text: 'Wi-Fi settings, files and all else on the board will be gone for good.',
    confirmLabel: 'Erase and flash',
    danger: true,
    detour: {
      label: 'Back up first',
      onPress: () =>
        nav.navigate('FlashTab', { screen: 'Board', params: { usbId }, initial: false }),
    },
  });
}

export function useFlashActions(): FlashActions {
  const { drafts, session, storage } = useRuntime();
  const { device } = useTargetBoard();
  const nav = useNav();

  return {
    hasBoard: device !== undefined,

    openQuick(draft) {
      drafts.setState({ view: 'quick', quick: { ...EMPTY_QUICK, ...draft } });
      openTab(nav, 'Flash');
    },

    async openStudio(draft) {
      if (hasUnsavedChanges(drafts.getState().studio, storage.layouts.store.getState())) {
        const discard = await confirm({
          title: 'Discard changes in Studio?',
          text: 'The layout open in Studio has changes that are not saved.',
          confirmLabel: 'Discard',
          danger: true,
        });
        if (!discard) return;
      }
      drafts.setState({ view: 'studio', studio: { ...EMPTY_STUDIO, ...draft } });
      openTab(nav, 'Flash');
    },

    async flash(request) {
      if (!device) {
        await ask({
          title: 'No USB device',
          text: 'Plug the board in with a cable that carries data, then try again.',
          confirmLabel: 'OK',
          cancelLabel: null,
        });
        return;
      }
      if (request.eraseAll && !(await confirmEraseAll(nav, device.id))) return;
      await attempt(async () => {
        void session.start(device.id, await loadJob(storage, request));
        nav.navigate('FlashTab', { screen: 'Progress', initial: false, pop: true });
      });
    },
  };
}
