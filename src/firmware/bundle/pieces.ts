import { KIB } from '@/base/bytes';
import { folderOf, pathKey, stemOf } from '@/firmware/command/paths';
import { contentsOf, type Contents } from '@/firmware/contents';
import { IMAGE_HEAD_BYTES, parseImageHeader } from '@/firmware/imageHeader';
import { isAppSlot, type Partition } from '@/firmware/partitions';

import type { Member } from './member';
import { projectWords } from './names';

/** Past any chip's bootloader address; past the usual table; past the furthest table. */
const HEAD_BYTES = { kind: 9 * KIB, usualTable: 36 * KIB, anyTable: 132 * KIB };

/** `boot` starts a board but holds no app: a bootloader, alone or merged with its table. */
export type Role = 'main' | 'boot' | 'table' | 'otadata' | 'data';

/** A file, with what its first bytes say. */
export interface Piece extends Member, Pick<Contents, 'kind' | 'chipFamily' | 'address'> {
  role: Role;
  partitions?: readonly Partition[];
  folder: string;
  words: readonly string[];
  /** A command has already given it an address. */
  isPlaced?: boolean;
}

export async function readPiece(member: Member): Promise<Piece> {
  const contents = await readContents(member);
  const { kind, chipFamily, address, table } = contents;
  return {
    ...member,
    kind,
    chipFamily,
    address,
    role: roleOf(contents, member.sizeBytes),
    partitions: table?.partitions,
    folder: pathKey(folderOf(member.path)),
    words: projectWords(stemOf(member.path)),
  };
}

/** Unpacks no more than it takes to tell, since a release may hold hundreds of files. */
async function readContents(member: Member): Promise<Contents> {
  if (member.sizeBytes <= HEAD_BYTES.usualTable) return contentsOf(await member.read());
  const header = parseImageHeader(await member.head(IMAGE_HEAD_BYTES));
  if (header?.app) return { kind: 'app', chipFamily: header.chip?.family, apps: [] };

  let contents = contentsOf(await member.head(HEAD_BYTES.kind));
  for (const length of [HEAD_BYTES.usualTable, HEAD_BYTES.anyTable]) {
    if (!contents.bootloader || contents.table || contents.apps.length > 0) break;
    contents = contentsOf(await member.head(length));
  }
  return contents;
}

function roleOf({ kind, address = 0, table }: Contents, sizeBytes: number): Role {
  switch (kind) {
    case 'merged': {
      const slots = table?.partitions.filter(isAppSlot);
      return slots?.every(({ offset }) => offset >= address + sizeBytes) ? 'boot' : 'main';
    }
    case 'app':
    case 'esp8266':
    case 'esp8266-user':
    case 'direct-boot':
      return 'main';
    case 'bootloader':
      return 'boot';
    case 'partition-table':
      return 'table';
    case 'otadata':
      return 'otadata';
    default:
      return 'data';
  }
}
