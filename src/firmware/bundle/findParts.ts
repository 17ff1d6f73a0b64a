import { baseName, folderOf, nameKey, pathKey } from '@/firmware/command/paths';
import type { NamedPart } from '@/firmware/command/recipe';

import type { Part } from './build';
import { bestOf, groupBy } from './lists';
import type { LayoutText } from './layoutTexts';
import { distinctMembers, type Member } from './member';

type FindParts = (textPath: string, parts: readonly NamedPart[]) => Part[];

/**
 * Looks for each part where its text says that it is. Failing that it goes by name, because a
 * phone's picker drops folders and a log's paths are those of another computer.
 */
export function partFinder(
  members: readonly Member[],
  texts: readonly Pick<LayoutText, 'path' | 'recipes'>[],
): FindParts {
  const placeOf = (textPath: string, part: NamedPart): string =>
    pathKey(`${folderOf(textPath)}/${part.path}`);
  const spokenFor = new Set(
    texts.flatMap(({ path, recipes }) =>
      recipes.flatMap(({ parts }) => parts.map((part) => placeOf(path, part))),
    ),
  );
  const byPath = groupBy(members, ({ path }) => [pathKey(path)]);
  // One board's missing bootloader must not be made up for with another board's.
  const byName = groupBy(members, ({ path }) =>
    spokenFor.has(pathKey(path)) ? [] : [nameKey(path)],
  );

  return (textPath, named) => {
    const parts = named.map((part): Part => {
      const found =
        byPath.get(placeOf(textPath, part)) ??
        closest(byName.get(nameKey(part.path)) ?? [], textPath, part.path);
      return { name: baseName(part.path), ...part, candidates: distinctMembers(found) };
    });
    const claims = groupBy(parts, ({ candidates }) => (candidates.length === 1 ? candidates : []));
    return parts.map((part) => {
      const rivals = claims.get(part.candidates[0]) ?? [];
      const isContested = rivals.some(({ path }) => pathKey(path) !== pathKey(part.path));
      return isContested ? { ...part, isContested } : part;
    });
  };
}

/** Those under the text's own folder, then those whose path ends most like the one wanted. */
function closest(namesakes: Member[], textPath: string, wantedPath: string): Member[] {
  if (namesakes.length < 2) return namesakes;
  const home = `${pathKey(folderOf(textPath))}/`;
  const wanted = pathKey(wantedPath).split('/').reverse();
  return bestOf(namesakes, ({ path }) => {
    const key = pathKey(path);
    const steps = key.split('/').reverse();
    const firstDifference = wanted.findIndex((step, index) => step !== steps[index]);
    const shared = firstDifference < 0 ? wanted.length : firstDifference;
    return shared + (key.startsWith(home) ? wanted.length : 0);
  });
}
