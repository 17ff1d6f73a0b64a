import { KIB } from '@/base/bytes';

import type { PageRef } from './envelope';

/**
 * Characters of records that a key holds before they move to a page file. Android cannot read a
 * value over 2 MB or store more than 6 MB in all; at three bytes a character, neither is reached.
 */
const PAGE_LENGTH = 128 * KIB;

/** A run of older records in a file that is never changed, only replaced. */
export interface Page<T> {
  ref: PageRef;
  records: readonly T[];
}

export interface Batch<T> {
  records: readonly T[];
  json: readonly string[];
}

export interface Paging<T> {
  /** The newest records, which stay in the key. */
  head: Batch<T>;
  tail: (Page<T> | Batch<T>)[];
}

/** Lays records out in order, reusing every page whose records are untouched. */
export function paginate<T>(records: readonly T[], existing: readonly Page<T>[]): Paging<T> {
  const pageStartingWith = new Map(existing.map((page) => [page.records[0], page]));
  const parts: (Page<T> | Batch<T>)[] = [];
  let looseFrom = 0;
  for (let index = 0; index < records.length; index++) {
    const page = pageStartingWith.get(records[index]);
    if (!page?.records.every((record, within) => record === records[index + within])) continue;
    parts.push(...toBatches(records.slice(looseFrom, index)), page);
    looseFrom = index + page.records.length;
    index = looseFrom - 1;
  }
  parts.push(...toBatches(records.slice(looseFrom)));

  const [head, ...tail] = parts;
  return { head: head as Batch<T>, tail: tail.filter((part) => part.records.length > 0) };
}

/** Fills batches from the oldest record on. The first is the remainder, and may be empty. */
function toBatches<T>(records: readonly T[]): Batch<T>[] {
  const json = records.map((record) => JSON.stringify(record));
  const batches: Batch<T>[] = [];
  let end = records.length;
  let length = 0;
  const cutAt = (start: number): void => {
    batches.unshift({ records: records.slice(start, end), json: json.slice(start, end) });
    end = start;
    length = 0;
  };
  for (let index = records.length - 1; index >= 0; index--) {
    length += json[index].length;
    if (length > PAGE_LENGTH) cutAt(index);
  }
  cutAt(0);
  return batches;
}
