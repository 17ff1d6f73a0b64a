import { alignUp, byOffset, SECTOR_SIZE } from '@/base/bytes';
import { formatAddress } from '@/base/format';
import { baseName, folderOf, stemOf } from '@/firmware/command/paths';
import { emptyRecipe } from '@/firmware/command/recipe';
import { homesFor } from '@/firmware/dataKinds';
import { bootOrder } from '@/firmware/otadata';
import {
  DEFAULT_APP_OFFSET,
  DEFAULT_TABLE_OFFSET,
  holdsFiles,
  isAppSlot,
  PARTITION_TYPES,
  type Partition,
} from '@/firmware/partitions';

import { listNames, type Build } from './build';
import { closestTo, projectKey, shareOut } from './companions';
import { groupBy } from './lists';
import { projectWords } from './names';
import type { Piece, Role } from './pieces';

/** With no layout file: a build for each app or whole image, placed by the table nearest to it. */
export async function inferredBuilds(pieces: readonly Piece[], title: string): Promise<Build[]> {
  const leadingRole: Role = pieces.some(({ role }) => role === 'main') ? 'main' : 'table';
  const mains = pieces.filter(({ role }) => role === leadingRole);
  const companions = shareOut(
    mains,
    pieces.filter(({ role }) => role !== leadingRole),
  );

  const namesakes = groupBy(mains, ({ path }) => [stemOf(path)]);
  const found: { main: Piece; build: Build }[] = [];
  const bootsFromParts = new Set<string>();
  for (const main of mains) {
    const own = companions.get(main) ?? [];
    const tables = tablesFor(main, own);
    for (const table of tables.length > 0 ? tables : [undefined]) {
      const name =
        nameFor(main, namesakes, title) + (table && tables.length > 1 ? ` (${table.path})` : '');
      found.push({ main, build: await assemble(name, main, table, own) });
    }
    if (main.kind === 'app' && tables.length > 0 && own.some(({ role }) => role === 'boot')) {
      bootsFromParts.add(projectKey(main));
    }
  }
  // Arduino also merges the parts into one padded image, which would wipe the board's settings.
  const wanted = found.filter(
    ({ main }) =>
      !main.isPlaced && (main.kind !== 'merged' || !bootsFromParts.has(projectKey(main))),
  );
  const builds = wanted.map(({ build }) => build);
  const isUpdate = ({ loneKind }: Build): boolean => loneKind === 'app';
  return [...builds.filter((build) => !isUpdate(build)), ...builds.filter(isUpdate)];
}

/** After its file, unless the folder says more. */
function nameFor({ path }: Piece, namesakes: ReadonlyMap<string, Piece[]>, title: string): string {
  const names = [stemOf(path), baseName(folderOf(path))];
  if (namesakes.get(names[0])?.length !== 1) names.reverse();
  return names.find((name) => projectWords(name).length > 0) ?? title;
}

function tablesFor(main: Piece, own: readonly Piece[]): Piece[] {
  if (main.kind !== 'app') return main.partitions ? [main] : [];
  const files = own.filter(({ role }) => role === 'table');
  return closestTo(main, files.length > 0 ? files : own.filter(({ partitions }) => partitions));
}

async function assemble(
  name: string,
  main: Piece,
  table: Piece | undefined,
  own: readonly Piece[],
): Promise<Build> {
  const build: Build = { ...emptyRecipe(), name };
  const place = (offset: number, candidates: readonly Piece[]): void => {
    const { path } = candidates[0];
    build.parts.push({ offset, path, name: baseName(path), candidates });
  };
  const partitions = table?.partitions ?? [];
  const isWholeImage = main.role === 'main' && main.kind !== 'app';

  const bootloaders = own.filter((piece) => piece.role === 'boot' && !piece.partitions);
  let boot = table?.role === 'boot' ? [table] : closestTo(main, bootloaders);
  if (isWholeImage) boot = [main];
  const [bootOffset, bootBytes] = [boot.at(0)?.address, boot.at(0)?.sizeBytes ?? 0];
  if (bootOffset !== undefined) place(bootOffset, boot);
  else if (boot.length > 0) {
    build.problem = `${baseName(boot[0].path)} is for a chip that Bootpin does not know.`;
  }
  const bootEnd = (bootOffset ?? 0) + bootBytes;

  if (table?.role === 'table') {
    const { offset, isSure } = tableOffset(partitions, bootEnd);
    place(offset, [table]);
    if (!isSure) {
      build.warnings.push(
        `Nothing says where ${baseName(table.path)} goes. ${formatAddress(offset)} is just before its first partition: check that against the project’s instructions.`,
      );
    }
  }

  const data = own.filter(({ role }) => role === 'data' || role === 'otadata');
  const byHome = groupBy(data, (piece) => homeOf(piece, partitions));
  let otadata: Uint8Array | null = null;
  for (const [home, rivals] of byHome) {
    if (home.offset < bootEnd) continue;
    const candidates = closestTo(main, rivals);
    place(home.offset, candidates);
    if (candidates[0].role === 'otadata') otadata = await candidates[0].read();
  }

  if (main.kind === 'app') {
    const slots = bootOrder(partitions, otadata);
    const slot = slots.find(({ sizeBytes }) => sizeBytes >= main.sizeBytes) ?? slots.at(0);
    place(slot?.offset ?? DEFAULT_APP_OFFSET, [main]);
  }

  const placed = new Set([...byHome.values()].flat());
  const homeless = data.filter((piece) => !placed.has(piece)).map(({ path }) => baseName(path));
  if (homeless.length > 0) {
    build.warnings.push(`Left out, since nothing gives an address: ${listNames(homeless)}.`);
  }
  return {
    ...build,
    parts: byOffset(build.parts),
    chipFamily: main.chipFamily ?? boot.at(0)?.chipFamily,
    loneKind: build.parts.length === 1 ? main.kind : undefined,
  };
}

/** A table seldom says where it lies itself, but its first partition usually follows it. */
function tableOffset(
  partitions: readonly Partition[],
  bootEnd: number,
): { offset: number; isSure: boolean } {
  const [first] = byOffset(partitions.filter(({ type }) => type !== PARTITION_TYPES.bootloader));
  if (first?.type === PARTITION_TYPES.partition_table)
    return { offset: first.offset, isSure: true };
  const before = (first?.offset ?? 0) - SECTOR_SIZE;
  // An app's slot is rounded up to 64 KiB, so a gap in front of it means nothing.
  const isUsual =
    before <= DEFAULT_TABLE_OFFSET || (isAppSlot(first) && bootEnd <= DEFAULT_TABLE_OFFSET);
  return { offset: isUsual ? DEFAULT_TABLE_OFFSET : alignUp(before, SECTOR_SIZE), isSure: isUsual };
}

/** The one partition that suits a data file by kind, else by label, else by exact size. */
function homeOf(piece: Piece, partitions: readonly Partition[]): Partition[] {
  const ofKind = homesFor(piece.kind, partitions);
  const pool = ofKind.length > 0 ? ofKind : partitions.filter((partition) => !isAppSlot(partition));
  const stem = stemOf(piece.path).toLowerCase();
  const choices = [
    ofKind,
    pool.filter(({ label }) => [stem, stem.replace(/_data$/, '')].includes(label.toLowerCase())),
    pool.filter((partition) => holdsFiles(partition) && partition.sizeBytes === piece.sizeBytes),
  ];
  return choices.find(({ length }) => length === 1) ?? [];
}
