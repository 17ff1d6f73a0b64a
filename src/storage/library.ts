import { createStore, type StoreApi } from 'zustand/vanilla';

import { isoNow } from '@/base/clock';
import { BootpinError } from '@/base/errors';
import { describeFirmware } from '@/firmware/describe';

import type { Transaction } from './database/transaction';
import { newId } from './ids';
import { checkFirmwareSize } from './limits';
import type { Firmware, Layout, NewFirmware, Profile } from './schemas';
import type { Tables } from './tables';

const FOLDER = 'documents/firmware';

export type FirmwarePatch = Partial<Pick<Firmware, 'name' | 'tags' | 'notes'>>;

export interface FirmwareUses {
  layouts: Layout[];
  /** Those that flash it directly, or through one of the layouts. */
  profiles: Profile[];
}

/** Hashes and describes a file. The returned step adds it within a transaction. */
export async function prepareFirmware(
  { firmware, md5, clock }: Tables,
  { bytes, ...given }: NewFirmware,
): Promise<(change: Transaction, keep?: Partial<Firmware>) => Firmware> {
  // A backup is as large as the board's flash, which may be more than can be imported.
  if (!given.backup) checkFirmwareSize(given.name, bytes.length);
  const id = newId();
  const facts = describeFirmware(bytes);
  const record: Firmware = {
    id,
    name: given.name,
    fileUri: `${FOLDER}/${id}.bin`,
    sizeBytes: bytes.length,
    md5: given.md5 ?? (await md5(bytes)),
    chipFamily: given.chipFamily ?? facts.chipFamily,
    tags: given.tags ?? [],
    notes: given.notes ?? '',
    isSample: given.isSample ?? false,
    importedAt: isoNow(clock),
    facts,
    backup: given.backup,
  };
  return (change, keep) => {
    change.addFile(record.fileUri, bytes);
    return change.put(firmware, { ...record, ...keep });
  };
}

export class Library {
  readonly store: StoreApi<readonly Firmware[]>;
  /** Ids of the items whose file is gone or no longer matches its MD5. */
  readonly missing: StoreApi<ReadonlySet<string>> = createStore(() => new Set<string>());
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    this.store = tables.firmware.store;
  }

  find(id: string | undefined): Firmware | undefined {
    return this.store.getState().find((item) => item.id === id);
  }

  /** An item that really holds these bytes: one whose file is missing is no duplicate. */
  findDuplicate(md5: string): Firmware | undefined {
    const missing = this.missing.getState();
    return this.store.getState().find((item) => item.md5 === md5 && !missing.has(item.id));
  }

  async add(file: NewFirmware): Promise<Firmware> {
    return this.tables.database.transact(await prepareFirmware(this.tables, file));
  }

  async read(id: string): Promise<Uint8Array> {
    const { files, md5 } = this.tables;
    const item = this.find(id);
    if (!item) throw new BootpinError('FILE_MISSING', 'This firmware is no longer in the Library.');

    const bytes = await files.read(item.fileUri).catch(() => null);
    const intact = bytes?.length === item.sizeBytes && (await md5(bytes)) === item.md5;
    this.markMissing(id, !intact);
    if (intact) return bytes;
    const cause = bytes ? 'has changed since it was imported' : 'can no longer be read';
    throw new BootpinError('FILE_MISSING', `The file of ${item.name} ${cause}.`);
  }

  update(id: string, patch: FirmwarePatch): Promise<Firmware> {
    const { database, firmware } = this.tables;
    return database.transact((change) =>
      change.put(firmware, { ...change.get(firmware, id, 'This firmware'), ...patch }),
    );
  }

  /** Gives an item a file again. Its name, tags, notes, layouts and profiles stay. */
  async replaceFile(id: string, file: Pick<NewFirmware, 'name' | 'bytes'>): Promise<Firmware> {
    const { database, firmware } = this.tables;
    const md5 = await this.tables.md5(file.bytes);
    const known = this.find(id);
    const sameBytes = known?.md5 === md5 ? known : undefined;
    const add = await prepareFirmware(this.tables, { ...sameBytes, ...file, md5 });
    const replaced = await database.transact((change) => {
      const { name, tags, notes, fileUri, importedAt } = change.get(firmware, id, 'This firmware');
      change.removeFile(fileUri);
      return add(change, { id, name, tags, notes, ...(sameBytes && { importedAt }) });
    });
    this.markMissing(id, false);
    return replaced;
  }

  usedBy(id: string): FirmwareUses {
    const { layouts, layoutEntries, profiles } = this.tables;
    const entries = layoutEntries.store.getState().filter((entry) => entry.firmwareId === id);
    const layoutIds = new Set<string | undefined>(entries.map((entry) => entry.layoutId));
    return {
      layouts: layouts.store.getState().filter((layout) => layoutIds.has(layout.id)),
      profiles: profiles.store
        .getState()
        .filter((profile) => profile.firmwareId === id || layoutIds.has(profile.layoutId)),
    };
  }

  /** Also takes it out of every layout and profile. */
  remove(id: string): Promise<void> {
    const { database, firmware, layouts, layoutEntries, profiles, clock } = this.tables;
    return database.transact((change) => {
      const item = change.find(firmware, id);
      if (!item) return;
      const uses = this.usedBy(id);
      for (const profile of uses.profiles) {
        if (profile.firmwareId === id) change.put(profiles, { ...profile, firmwareId: undefined });
      }
      for (const entry of change.read(layoutEntries)) {
        if (entry.firmwareId === id) change.remove(layoutEntries, entry.id);
      }
      for (const layout of uses.layouts) {
        change.put(layouts, { ...layout, updatedAt: isoNow(clock) });
      }
      change.remove(firmware, id);
      change.removeFile(item.fileUri);
    });
  }

  /** Marks the items whose file is gone, from one listing of the folder. */
  async findMissingFiles(): Promise<void> {
    const names = await this.tables.files.list(FOLDER);
    const present = new Set(names.map((name) => `${FOLDER}/${name}`));
    const gone = this.store.getState().filter((item) => !present.has(item.fileUri));
    this.missing.setState(new Set(gone.map((item) => item.id)), true);
  }

  private markMissing(id: string, isMissing: boolean): void {
    if (this.missing.getState().has(id) === isMissing) return;
    const ids = new Set(this.missing.getState());
    if (isMissing) ids.add(id);
    else ids.delete(id);
    this.missing.setState(ids, true);
  }
}
