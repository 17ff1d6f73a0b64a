import type { Part } from '@/firmware/bundle/build';
import { baseName, folderOf, nameKey } from '@/firmware/command/paths';
import { fileNameOf, folderForMd5 } from '@/firmware/command/preview';
import type { Firmware } from '@/storage/schemas';
import type { Storage } from '@/storage/storage';

import type { Review } from './review';

/** The Library's readable files that go by a part's name, newest first. */
export function namesakesOf(part: Part, { library }: Pick<Storage, 'library'>): Firmware[] {
  const missing = library.missing.getState();
  const wanted = nameKey(fileNameOf(part.name));
  return library.store
    .getState()
    .filter(({ id, name }) => !missing.has(id) && nameKey(fileNameOf(name)) === wanted)
    .sort((a, b) => (a.importedAt < b.importedAt ? 1 : -1));
}

/** Fills each part that only one Library file can be. The user is asked about the rest. */
export function matchToLibrary(
  review: Review,
  storage: Pick<Storage, 'library' | 'layouts'>,
): Review {
  const choices = review.parts.map((part) => likeliest(part, namesakesOf(part, storage), review));

  // A command copied from Studio means that layout's own files.
  const [sameLayout, ...rivals] = storage.layouts.store.getState().flatMap((layout) => {
    const entries = layout.entries.filter(({ enabled }) => enabled);
    if (entries.length !== review.parts.length) return [];
    const files = entries.flatMap(({ offset, firmwareId }, index) =>
      offset === review.parts[index].offset
        ? choices[index].filter(({ id }) => id === firmwareId)
        : [],
    );
    return files.length === entries.length ? [files] : [];
  });

  const parts = review.parts.map((part, index) => {
    const files = sameLayout ? [sameLayout, ...rivals].map((all) => all[index]) : choices[index];
    const areCopies = files.every(({ md5 }) => md5 === files[0].md5);
    return areCopies ? { ...part, file: files.at(0) } : { ...part, hasNamesakes: true };
  });
  return { ...review, parts };
}

function likeliest(part: Part, namesakes: Firmware[], { chipFamily }: Review): Firmware[] {
  const folder = baseName(folderOf(part.path));
  const hints: ((file: Firmware) => boolean)[] = [
    (file) => folderForMd5(file.md5) === folder,
    (file) => fileNameOf(file.name) === part.name,
    (file) => !file.chipFamily || file.chipFamily === (chipFamily ?? file.chipFamily),
  ];
  return hints.reduce(
    (files, hint) => (files.some(hint) ? files.filter(hint) : files),
    namesakes.filter(({ md5 }) => md5 === (part.md5?.toLowerCase() ?? md5)),
  );
}
