import type { StoreApi } from 'zustand/vanilla';

import { derivedStore } from './derivedStore';
import { settingsSchema, type Settings } from './schemas';
import type { Tables } from './tables';

export class SettingsKeeper {
  readonly store: StoreApi<Settings>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    const saved = tables.settings.store;
    this.store = derivedStore([saved], () => settingsSchema.parse(saved.getState()[0] ?? {}));
  }

  async update(patch: Partial<Settings>): Promise<void> {
    const { database, settings } = this.tables;
    await database.transact((change) =>
      change.put(settings, { ...this.store.getState(), ...patch, id: 'settings' }),
    );
  }
}
