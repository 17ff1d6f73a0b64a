import type { Md5 } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import type { StoredPath } from '@/storage/backends';

import type { Collection, PreparedSave } from './collection';
import type { NewFile } from './load';
import { upsert, without, type Identified } from './records';

/** Changes to records and files, gathered in memory and then saved together or not at all. */
export class Transaction {
  readonly newFiles: NewFile[] = [];
  readonly oldFiles: StoredPath[] = [];
  private readonly changes = new Map<
    unknown,
    { records: unknown; prepare(md5: Md5): Promise<PreparedSave> }
  >();

  /** The records as this transaction has left them so far. */
  read<T extends Identified>(collection: Collection<T>): readonly T[] {
    const changed = this.changes.get(collection)?.records as readonly T[] | undefined;
    return changed ?? collection.store.getState();
  }

  find<T extends Identified>(collection: Collection<T>, id: string | undefined): T | undefined {
    return this.read(collection).find((record) => record.id === id);
  }

  /** `noun` names the record to the user if it is gone. */
  get<T extends Identified>(collection: Collection<T>, id: string, noun: string): T {
    const record = this.find(collection, id);
    if (!record) throw new BootpinError('INPUT_REFUSED', `${noun} has been deleted.`);
    return record;
  }

  /** For records that are already stored or checked. */
  replaceAll<T extends Identified>(collection: Collection<T>, records: readonly T[]): void {
    this.changes.set(collection, {
      records,
      prepare: (md5) => collection.prepareSave(records, md5),
    });
  }

  put<T extends Identified>(collection: Collection<T>, record: NoInfer<T>): T {
    const checked = collection.check(record);
    this.replaceAll(collection, upsert(this.read(collection), checked));
    return checked;
  }

  remove<T extends Identified>(collection: Collection<T>, id: string): void {
    this.replaceAll(collection, without(this.read(collection), id));
  }

  addFile(path: StoredPath, bytes: Uint8Array): void {
    this.newFiles.push({ path, bytes });
  }

  removeFile(path: StoredPath): void {
    this.oldFiles.push(path);
  }

  prepareSaves(md5: Md5): Promise<PreparedSave[]> {
    return Promise.all([...this.changes.values()].map((change) => change.prepare(md5)));
  }
}
