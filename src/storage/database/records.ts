export interface Identified {
  id: string;
}

/** Replaces the record with the same id where it stands, or else puts it first. */
export function upsert<T extends Identified>(records: readonly T[], record: T): readonly T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  if (index < 0) return [record].concat(records);
  const changed = records.slice();
  changed[index] = record;
  return changed;
}

export function without<T extends Identified>(records: readonly T[], id: string): readonly T[] {
  return records.filter((record) => record.id !== id);
}

/** Where both lists hold an id, the newer record wins. */
export function merge<T extends Identified>(newer: readonly T[], older: readonly T[]): T[] {
  const ids = new Set(newer.map(({ id }) => id));
  return newer.concat(older.filter(({ id }) => !ids.has(id)));
}
