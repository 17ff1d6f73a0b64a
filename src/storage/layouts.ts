import type { StoreApi } from 'zustand/vanilla';

import { isoNow } from '@/base/clock';

import type { Transaction } from './database/transaction';
import { derivedStore } from './derivedStore';
import { newId } from './ids';
import type { Layout, LayoutEntry, LayoutInput, Profile, SavedLayout } from './schemas';
import type { Tables } from './tables';

/** Equal for two layouts that would flash the same, whatever their names. */
export function layoutContent({
  flashMode,
  flashFreq,
  flashSize,
  entries,
}: Omit<LayoutInput, 'name'>): string {
  const rows = entries.map(({ offset, firmwareId, enabled }) => [offset, firmwareId, enabled]);
  return JSON.stringify([flashMode, flashFreq, flashSize, rows]);
}

export function putLayout(
  { layouts, layoutEntries, firmware, clock }: Tables,
  change: Transaction,
  { entries: given, ...input }: LayoutInput,
): SavedLayout {
  const id = input.id ?? newId();
  const entries = given.map((entry, order) => {
    change.get(firmware, entry.firmwareId, `The firmware of entry ${order + 1}`);
    return layoutEntries.check({ ...entry, id: newId(), layoutId: id, order });
  });
  const others = change.read(layoutEntries).filter((entry) => entry.layoutId !== id);
  change.replaceAll(layoutEntries, entries.concat(others));

  const updatedAt = isoNow(clock);
  const createdAt = change.find(layouts, id)?.createdAt ?? updatedAt;
  return { ...change.put(layouts, { ...input, id, createdAt, updatedAt }), entries };
}

function withEntries(
  layouts: readonly Layout[],
  entries: readonly LayoutEntry[],
): readonly SavedLayout[] {
  const saved = layouts.map((layout): SavedLayout => ({ ...layout, entries: [] }));
  const byId = new Map(saved.map((layout) => [layout.id, layout]));
  for (const entry of entries) byId.get(entry.layoutId)?.entries.push(entry);
  for (const layout of saved) layout.entries.sort((a, b) => a.order - b.order);
  return saved;
}

export class Layouts {
  readonly store: StoreApi<readonly SavedLayout[]>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    const [layouts, entries] = [tables.layouts.store, tables.layoutEntries.store];
    this.store = derivedStore([layouts, entries], () =>
      withEntries(layouts.getState(), entries.getState()),
    );
  }

  find(id: string | undefined): SavedLayout | undefined {
    return this.store.getState().find((layout) => layout.id === id);
  }

  save(input: LayoutInput): Promise<SavedLayout> {
    return this.tables.database.transact((change) => putLayout(this.tables, change, input));
  }

  rename(id: string, name: string): Promise<void> {
    const { database, layouts, clock } = this.tables;
    return database.transact((change) => {
      const layout = change.get(layouts, id, 'This layout');
      change.put(layouts, { ...layout, name, updatedAt: isoNow(clock) });
    });
  }

  usedBy(id: string): Profile[] {
    return this.tables.profiles.store.getState().filter((profile) => profile.layoutId === id);
  }

  /** Its profiles stay, without a layout. */
  remove(id: string): Promise<void> {
    const { database, layouts, layoutEntries, profiles } = this.tables;
    return database.transact((change) => {
      for (const profile of this.usedBy(id)) {
        change.put(profiles, { ...profile, layoutId: undefined });
      }
      change.remove(layouts, id);
      for (const entry of this.find(id)?.entries ?? []) change.remove(layoutEntries, entry.id);
    });
  }
}
