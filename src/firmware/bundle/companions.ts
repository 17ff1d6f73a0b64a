import { bestOf, groupBy } from './lists';
import { distinctMembers } from './member';
import type { Piece } from './pieces';

/** Equal for `a/blink.ino.bin` and `a/blink.ino.partitions.bin`. */
export function projectKey({ folder, words }: Piece): string {
  return `${folder}/${words.join(' ')}`;
}

/**
 * Hands each bootloader, table and data file to the images that it lies nearest to and is named
 * most like, so that in a release for many boards none borrows another's.
 */
export function shareOut(mains: readonly Piece[], others: readonly Piece[]): Map<Piece, Piece[]> {
  const byProject = groupBy(mains, (main) => [projectKey(main)]);
  const byFolder = groupBy(mains, ({ folder }) => foldersUpFrom(folder));

  return groupBy(others, (piece) => {
    const suits = (main: Piece): boolean =>
      !piece.chipFamily || !main.chipFamily || piece.chipFamily === main.chipFamily;
    const namesakes = piece.words.length > 0 && byProject.get(projectKey(piece))?.filter(suits);
    if (namesakes && namesakes.length > 0) return namesakes;

    for (const folder of foldersUpFrom(piece.folder)) {
      const near = byFolder.get(folder)?.filter(suits) ?? [];
      if (near.length === 0) continue;
      // Among several projects, a filesystem that is named after none of them is for none of them.
      const isPicky = piece.role === 'data' && new Set(near.map(projectKey)).size > 1;
      const fitting = near.filter(
        (main) => !isPicky || sharedWords(piece, main) === piece.words.length,
      );
      return bestOf(fitting, (main) => sharedWords(piece, main));
    }
    return [];
  });
}

/** The best match for `main`, or several that differ if nothing tells them apart. */
export function closestTo(main: Piece, pieces: readonly Piece[]): Piece[] {
  const homes = foldersUpFrom(main.folder);
  const nearest = bestOf(pieces, ({ folder }) => {
    const sharedDepth = foldersUpFrom(folder).filter((above) => homes.includes(above)).length;
    return sharedDepth + (folder === main.folder ? 1 : 0);
  });
  return distinctMembers(bestOf(nearest, (piece) => sharedWords(piece, main)));
}

/** `a/b` gives `a/b`, `a` and the top. */
function foldersUpFrom(folder: string): string[] {
  const steps = folder === '' ? [] : folder.split('/');
  return [...steps.map((_, up) => steps.slice(0, steps.length - up).join('/')), ''];
}

function sharedWords(a: Piece, b: Piece): number {
  return a.words.filter((word) => b.words.includes(word)).length;
}
