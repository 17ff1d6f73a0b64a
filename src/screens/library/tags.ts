import type { Firmware } from '@/storage/schemas';

/** Every tag in use, the most used first. */
export function allTags(library: readonly Firmware[]): string[] {
  const uses = new Map<string, number>();
  for (const tag of library.flatMap((item) => item.tags)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  return [...uses].sort((a, b) => b[1] - a[1]).map(([tag]) => tag);
}

/** Reads a comma-separated list. A tag already in use keeps the letter case that it has. */
export function parseTags(text: string, inUse: readonly string[]): string[] {
  const typed = text
    .split(/[,，、\n]/)
    .map((tag) => tag.replace(/\s+/g, ' ').trim())
    .filter((tag) => tag !== '');
  const spellings = [...inUse, ...typed];
  const respell = (tag: string): string =>
    spellings.find((known) => known.toLowerCase() === tag.toLowerCase()) ?? tag;
  return [...new Set(typed.map(respell))];
}
