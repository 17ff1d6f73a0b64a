import { z } from 'zod';

import { toBootpinError } from '@/base/errors';
import type { StorageBackends, StoredPath } from '@/storage/backends';
import { keptPathSchema } from '@/storage/schemas';

import { Collection } from './collection';
import { loadCollection, type CollectionSpec, type Damage, type NewFile } from './load';
import type { Identified } from './records';
import { Transaction } from './transaction';

/**
 * Lists the files that no record points to. Only these are ever swept: a file that merely looks
 * unused may belong to a record that could not be read.
 */
const STRAY_FILES_KEY = 'bootpin.strayFiles';

/** Runs transactions one at a time. One `multiSet` is the instant at which each takes effect. */
export class Database {
  readonly damage: Damage[] = [];
  private readonly backends: StorageBackends;
  private queue: Promise<unknown> = Promise.resolve();
  private strayFiles: StoredPath[] = [];
  private readonly unsavedCopies = new Set<NewFile>();

  constructor(backends: StorageBackends) {
    this.backends = backends;
  }

  async open<T extends Identified>(spec: CollectionSpec<T>): Promise<Collection<T>> {
    const loaded = await loadCollection(this.backends, spec);
    for (const damage of loaded.damage) {
      this.damage.push(damage);
      if (damage.copy) this.unsavedCopies.add(damage.copy);
    }
    return new Collection(spec, loaded);
  }

  /** Tidies up after a run that was killed or met damage. Call it before any transaction. */
  async recover(): Promise<void> {
    const sweepLastRun = async (): Promise<void> => {
      const listed = await this.backends.keyValue.getItem(STRAY_FILES_KEY);
      this.strayFiles = z.array(keptPathSchema).parse(JSON.parse(listed ?? '[]'));
      await this.sweep();
    };
    // Neither may stop the launch. No transaction runs until the copies are saved.
    await Promise.allSettled([sweepLastRun(), this.saveCopies()]);
  }

  transact<Result>(plan: (transaction: Transaction) => Result): Promise<Result> {
    const done = this.queue.then(async () => {
      try {
        const transaction = new Transaction();
        const result = plan(transaction);
        await this.commit(transaction);
        return result;
      } catch (error) {
        throw toBootpinError(error, 'STORAGE_FAILED');
      } finally {
        await this.sweep();
      }
    });
    this.queue = Promise.allSettled([done]);
    return done;
  }

  private async commit(transaction: Transaction): Promise<void> {
    const { keyValue, files, md5 } = this.backends;
    const saves = await transaction.prepareSaves(md5);
    const newFiles = [transaction, ...saves].flatMap((part) => part.newFiles);
    const oldFiles = [transaction, ...saves].flatMap((part) => part.oldFiles);
    const strayAfterwards = [...this.strayFiles, ...oldFiles];

    await this.saveCopies();
    if (newFiles.length > 0) {
      this.strayFiles = [...this.strayFiles, ...newFiles.map((file) => file.path)];
      await keyValue.multiSet([[STRAY_FILES_KEY, JSON.stringify(this.strayFiles)]]);
      for (const { path, bytes } of newFiles) await files.write(path, bytes);
    }

    await keyValue.multiSet([
      ...saves.flatMap((save) => save.pairs),
      [STRAY_FILES_KEY, JSON.stringify(strayAfterwards)],
    ]);
    this.strayFiles = strayAfterwards;
    // A listener that throws must not leave the other collections behind what is stored.
    await Promise.all(saves.map(async (save) => save.publish()));
  }

  private async saveCopies(): Promise<void> {
    for (const copy of this.unsavedCopies) {
      await this.backends.files.write(copy.path, copy.bytes);
      this.unsavedCopies.delete(copy);
    }
  }

  /** A file that will not go stays listed for the next sweep. */
  private async sweep(): Promise<void> {
    const paths = this.strayFiles;
    const removals = await Promise.allSettled(
      paths.map((path) => this.backends.files.remove(path)),
    );
    this.strayFiles = paths.filter((_, index) => removals[index].status === 'rejected');
  }
}
