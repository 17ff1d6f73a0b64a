import type { z } from 'zod';

import type { StorageBackends, StoredPath } from '@/storage/backends';

import { openEnvelope, openIntactEnvelope, type PageRef } from './envelope';
import type { Page } from './pages';
import { merge, type Identified } from './records';

/** A key that cannot be read is never written. A spare takes over, and is merged back later. */
const KEY_SUFFIXES = ['', '.spare1', '.spare2'];

export interface CollectionSpec<T> {
  name: string;
  /** What the user calls these records, in the plural. */
  label: string;
  schema: z.ZodType<T>;
}

export interface NewFile {
  path: StoredPath;
  bytes: Uint8Array;
}

export interface Damage {
  /** The same at every launch for as long as the cause lasts. */
  id: string;
  label: string;
  problem: 'unreadable' | 'malformed' | 'badRecords' | 'newer';
  /** The old value, on its way to the set-aside folder. */
  copy?: NewFile;
}

/** Where a collection's records lie. */
export interface Placement<T> {
  /** Undefined when no key is safe to write. */
  key: string | undefined;
  /** Keys whose records move into `key` at the next save. */
  mergedKeys: readonly string[];
  pages: readonly Page<T>[];
  /** Kept in the key, in case they can be read at a later launch. */
  unreadPages: readonly PageRef[];
  /** Set aside and salvaged; removed at the next save. */
  damagedPages: readonly PageRef[];
}

export interface Loaded<T> {
  records: readonly T[];
  placement: Placement<T>;
  damage: readonly Damage[];
}

/** Reads all that can be read of a collection. Writes nothing and never rejects. */
export async function loadCollection<T extends Identified>(
  { keyValue, files, md5 }: StorageBackends,
  { name, label, schema }: CollectionSpec<T>,
): Promise<Loaded<T>> {
  const damage: Damage[] = [];
  const pages: Page<T>[] = [];
  const unreadPages: PageRef[] = [];
  const damagedPages: PageRef[] = [];

  async function setAside(text: string, problem: Damage['problem']): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    const path: StoredPath = `documents/set-aside/${name}-${await md5(bytes)}.txt`;
    damage.push({ id: path, label, problem, copy: { path, bytes } });
  }

  async function readPage(ref: PageRef): Promise<T[]> {
    try {
      // Reading twice costs less than converting in either direction.
      const [text, bytes] = await Promise.all([files.readText(ref.path), files.read(ref.path)]);
      if ((await md5(bytes)) === ref.md5) {
        const records = openIntactEnvelope<T>(text);
        pages.push({ ref, records });
        return records;
      }
      const { records } = openEnvelope(text, schema);
      await setAside(text, 'badRecords');
      damagedPages.push(ref);
      return records;
    } catch {
      unreadPages.push(ref);
      damage.push({ id: ref.path, label, problem: 'unreadable' });
      return [];
    }
  }

  /** Null for a key that must be left as it is. */
  async function readKey(key: string): Promise<{ key: string; records?: T[] } | null> {
    try {
      const text = await keyValue.getItem(key);
      if (!text) return { key };
      const opened = openEnvelope(text, schema);
      if (opened.problem === 'newer') {
        damage.push({ id: key, label, problem: 'newer' });
        return null;
      }
      if (opened.problem) await setAside(text, opened.problem);
      const paged = await Promise.all(opened.pages.map(readPage));
      return { key, records: opened.records.concat(...paged) };
    } catch {
      damage.push({ id: key, label, problem: 'unreadable' });
      return null;
    }
  }

  const keys = KEY_SUFFIXES.map((suffix) => `bootpin.${name}${suffix}`);
  const usable = (await Promise.all(keys.map(readKey))).filter((read) => read !== null);
  const spares = usable.slice(1).filter((spare) => spare.records);
  const placement = {
    key: usable.at(0)?.key,
    mergedKeys: spares.map((spare) => spare.key),
    pages,
    unreadPages,
    damagedPages,
  };
  const records = spares.reduce(
    (older, spare) => merge(spare.records ?? [], older),
    usable.at(0)?.records ?? [],
  );
  return { records, placement, damage };
}
