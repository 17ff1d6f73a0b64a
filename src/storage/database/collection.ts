import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Md5 } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import type { StoredPath } from '@/storage/backends';
import { newId } from '@/storage/ids';

import { sealEnvelope } from './envelope';
import type { CollectionSpec, Loaded, NewFile, Placement } from './load';
import { paginate, type Page } from './pages';
import type { Identified } from './records';

/** All that it takes to save one collection. */
export interface PreparedSave {
  pairs: [key: string, value: string][];
  newFiles: NewFile[];
  oldFiles: StoredPath[];
  /** Call once the pairs are stored. */
  publish(): void;
}

/** The records of one type, newest first. A record is replaced, never changed in place. */
export class Collection<T extends Identified> {
  readonly store: StoreApi<readonly T[]>;
  private readonly spec: CollectionSpec<T>;
  private placement: Placement<T>;

  constructor(spec: CollectionSpec<T>, { records, placement }: Loaded<T>) {
    this.spec = spec;
    this.placement = placement;
    this.store = createStore(() => records);
  }

  /** Every record passes here on its way in, so that nothing is saved that could not be opened. */
  check(record: T): T {
    const checked = this.spec.schema.safeParse(record);
    if (checked.success) return checked.data;
    const [{ path, message }] = checked.error.issues;
    throw new BootpinError('INPUT_REFUSED', `Cannot save ${path.join('.')}. ${message}.`);
  }

  async prepareSave(records: readonly T[], md5: Md5): Promise<PreparedSave> {
    const { key, mergedKeys, pages: oldPages, unreadPages, damagedPages } = this.placement;
    if (!key) {
      throw new BootpinError(
        'STORAGE_FAILED',
        `Your ${this.spec.label} could not be read, so nothing is saved over them. Restart Bootpin and try again.`,
      );
    }

    const { head, tail } = paginate(records, oldPages);
    const newFiles: NewFile[] = [];
    const pages = await Promise.all(
      tail.map(async (part): Promise<Page<T>> => {
        if ('ref' in part) return part;
        const path = `documents/records/${this.spec.name}-${newId()}.json` as const;
        const bytes = new TextEncoder().encode(sealEnvelope(part.json, []));
        newFiles.push({ path, bytes });
        return { ref: { path, md5: await md5(bytes) }, records: part.records };
      }),
    );

    const value = sealEnvelope(head.json, [...pages.map((page) => page.ref), ...unreadPages]);
    const kept = new Set(pages);
    const replaced = oldPages.filter((page) => !kept.has(page)).map((page) => page.ref);
    return {
      pairs: [[key, value], ...mergedKeys.map((merged): [string, string] => [merged, ''])],
      newFiles,
      oldFiles: [...replaced, ...damagedPages].map((ref) => ref.path),
      publish: () => {
        this.placement = { key, mergedKeys: [], pages, unreadPages, damagedPages: [] };
        this.store.setState(records, true);
      },
    };
  }
}
