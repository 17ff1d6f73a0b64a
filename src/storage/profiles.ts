import type { StoreApi } from 'zustand/vanilla';

import type { Transaction } from './database/transaction';
import { newId } from './ids';
import type { Profile, ProfileInput } from './schemas';
import type { Tables } from './tables';

export function putProfile(
  { profiles, firmware, layouts }: Tables,
  change: Transaction,
  { id = newId(), firmwareId, address, layoutId, ...common }: ProfileInput,
): Profile {
  const source = common.mode === 'quick' ? { firmwareId, address } : { layoutId };
  if (source.firmwareId) change.get(firmware, source.firmwareId, 'This profile’s firmware');
  if (source.layoutId) change.get(layouts, source.layoutId, 'This profile’s layout');
  return change.put(profiles, { ...common, ...source, id });
}

export class Profiles {
  readonly store: StoreApi<readonly Profile[]>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    this.store = tables.profiles.store;
  }

  save(input: ProfileInput): Promise<Profile> {
    return this.tables.database.transact((change) => putProfile(this.tables, change, input));
  }

  remove(id: string): Promise<void> {
    const { database, profiles } = this.tables;
    return database.transact((change) => change.remove(profiles, id));
  }
}
