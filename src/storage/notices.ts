import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredPath } from './backends';
import type { Damage } from './database/load';
import type { Tables } from './tables';

export interface Notice {
  id: string;
  text: string;
  /** The damaged value, as a text file that can be shared. */
  setAsidePath?: StoredPath;
}

const WORDING: Record<Damage['problem'], (label: string) => string> = {
  unreadable: (label) =>
    `Some or all of your ${label} could not be read. They were left untouched, and Bootpin will try again when it next starts.`,
  malformed: (label) =>
    `Your ${label} were damaged, so Bootpin started without them. The old data was kept aside.`,
  badRecords: (label) =>
    `Some of your ${label} were damaged. The rest are still here, and the old data was kept aside.`,
  newer: (label) =>
    `Your ${label} were saved by a newer Bootpin. They were left untouched and come back when you update.`,
};

/** What went wrong while opening storage. Each notice returns at every launch until dismissed. */
export class Notices {
  readonly store: StoreApi<readonly Notice[]>;
  private readonly tables: Tables;
  private readonly all: readonly Notice[];
  private dismissed: readonly Notice[];

  constructor(tables: Tables) {
    this.tables = tables;
    this.all = tables.database.damage.map(({ id, label, problem, copy }) => ({
      id,
      text: WORDING[problem](label),
      setAsidePath: copy?.path,
    }));
    const saved = tables.dismissedNotices.store.getState();
    this.dismissed = this.all.filter((notice) => saved.some(({ id }) => id === notice.id));
    this.store = createStore(() => this.toShow());
    // Forget causes that have passed, so that they are reported if they ever return.
    if (this.dismissed.length < saved.length) void this.saveDismissed();
  }

  /** Never rejects. */
  dismiss(id: string): Promise<void> {
    const text = this.all.find((notice) => notice.id === id)?.text;
    this.dismissed = this.all.filter(
      (notice) => notice.text === text || this.dismissed.includes(notice),
    );
    this.store.setState(this.toShow(), true);
    return this.saveDismissed();
  }

  /** One notice stands for all with the same words. */
  private toShow(): readonly Notice[] {
    const open = this.all.filter((notice) => !this.dismissed.includes(notice));
    return [...new Map(open.map((notice) => [notice.text, notice])).values()];
  }

  private async saveDismissed(): Promise<void> {
    const { database, dismissedNotices } = this.tables;
    const records = this.dismissed.map(({ id }) => ({ id }));
    try {
      await database.transact((change) => change.replaceAll(dismissedNotices, records));
    } catch {
      // The worst that follows is that a notice is shown once more.
    }
  }
}
