import { kindLabel } from '@/firmware/describe';
import type { Firmware } from '@/storage/schemas';
import { createSearch } from '@/storage/search';

export function firmwareKind({ backup, facts }: Firmware): string {
  return backup ? 'Backup' : kindLabel(facts.kind);
}

const search = createSearch<Firmware>({
  words: (item) => [
    item.name,
    item.chipFamily,
    firmwareKind(item),
    item.facts.projectName,
    item.facts.version,
    item.notes,
    ...item.tags,
  ],
  codes: (item) => [item.md5, item.backup?.mac ?? undefined],
});

/** Keeps the Library's order, which is newest first. */
export function searchLibrary(
  all: readonly Firmware[],
  query: string,
  tag?: string,
): readonly Firmware[] {
  return search(tag === undefined ? all : all.filter((item) => item.tags.includes(tag)), query);
}
