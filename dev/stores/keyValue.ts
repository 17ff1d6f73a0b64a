import { MIB } from '@/base/bytes';
import type { KeyValueStore } from '@/storage/backends';

/** AsyncStorage's default cap on its database. */
const DATABASE_BYTES = 6 * MIB;

/** A row must fit Android's 2 MiB CursorWindow, with room for the window's own bookkeeping. */
const READABLE_VALUE_BYTES = 2_000_000;

export interface MemoryKeyValue extends KeyValueStore {
  values: Map<string, string>;
}

export function memoryKeyValue(initial: Iterable<[string, string]> = []): MemoryKeyValue {
  const values = new Map(initial);
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
  };
}

/**
 * Fails as AsyncStorage does on Android: a large value saves but cannot be read back, and a write
 * past the database's cap is refused whole. The cap counts the keys read or written through it.
 */
export function withAndroidLimits(store: KeyValueStore): KeyValueStore {
  const sizes = new Map<string, number>();
  const sizeOf = (value: string): number => new TextEncoder().encode(value).length;
  return {
    async getItem(key) {
      const value = await store.getItem(key);
      const size = sizeOf(value ?? '');
      sizes.set(key, size);
      if (size > READABLE_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async multiSet(pairs) {
      const written = pairs.map(([key, value]) => [key, sizeOf(value)] as const);
      const afterwards = [...new Map([...sizes, ...written]).values()];
      if (afterwards.reduce((sum, size) => sum + size, 0) > DATABASE_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      await store.multiSet(pairs);
      for (const [key, size] of written) sizes.set(key, size);
    },
  };
}
