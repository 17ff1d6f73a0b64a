import type { StoreApi } from 'zustand/vanilla';

import { merge } from './database/records';
import type { FlashRecord } from './schemas';
import type { Tables } from './tables';

/** In milliseconds; never negative, even if the phone's clock was set back during the flash. */
export function durationOf({ startedAt, endedAt }: FlashRecord): number {
  return Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}

export class History {
  readonly store: StoreApi<readonly FlashRecord[]>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    this.store = tables.history.store;
  }

  /** Replaces the record with the same id, or else adds it as the newest. */
  async put(record: FlashRecord): Promise<void> {
    const { database, history } = this.tables;
    await database.transact((change) => change.put(history, record));
  }

  /** Adds records, given newest first, in one save. */
  putMany(records: readonly FlashRecord[]): Promise<void> {
    const { database, history } = this.tables;
    return database.transact((change) => {
      const checked = records.map((record) => history.check(record));
      change.replaceAll(history, merge(checked, change.read(history)));
    });
  }

  remove(id: string): Promise<void> {
    const { database, history } = this.tables;
    return database.transact((change) => change.remove(history, id));
  }

  clear(): Promise<void> {
    const { database, history } = this.tables;
    return database.transact((change) => change.replaceAll(history, []));
  }
}
