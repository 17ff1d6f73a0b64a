import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChipInfo } from '@/esp/identify';
import type { BoardLayout } from '@/firmware/boardLayout';

import type { FlashSession } from './session';

export interface KnownBoard {
  chip: ChipInfo;
  layout: BoardLayout | null;
}

/**
 * What each board said since it was plugged in, by USB id. It only fills the screens: every flash
 * asks the board again.
 */
export type KnownBoards = StoreApi<Partial<Record<string, KnownBoard>>>;

export function trackKnownBoards(session: FlashSession): KnownBoards {
  const boards: KnownBoards = createStore(() => ({}));

  session.store.subscribe(({ chip, deviceId }, before) => {
    // A flash may change the partition table, so the layout is forgotten.
    if (chip && deviceId && chip !== before.chip)
      boards.setState({ [deviceId]: { chip, layout: null } });
  });

  return boards;
}
