import type { SourceFile } from '@/base/sourceFile';

import { refuse } from './limits';

export type Readable = Omit<SourceFile, 'release'>;

/** One file of an import, picked or inside an archive. Nothing is unpacked until it is asked for. */
export interface Member {
  /** Only ever compared and shown. */
  path: string;
  sizeBytes: number;
  isArchived: boolean;
  /** Known without unpacking, for a file in an archive. */
  crc32?: number;
  head(length: number): Promise<Uint8Array>;
  /** Exactly `sizeBytes` bytes, so check that first. */
  read(): Promise<Uint8Array>;
}

export function plainMember(file: Readable): Member {
  return {
    path: file.name,
    sizeBytes: file.sizeBytes,
    isArchived: false,
    head: (length) => readRange(file, 0, length),
    read: () => readRange(file, 0, file.sizeBytes),
  };
}

export function readableBytes(name: string, bytes: Uint8Array): Readable {
  const read: Readable['read'] = async (offset, length) => bytes.slice(offset, offset + length);
  return { name, sizeBytes: bytes.length, read };
}

/** Every byte of the range that lies within the file. */
export async function readRange(
  file: Readable,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const expected = Math.min(length, file.sizeBytes - offset);
  if (expected <= 0 || offset < 0) return new Uint8Array(0);
  const bytes = await file.read(offset, expected).catch(() => null);
  if (bytes?.length === expected) return bytes;
  refuse(`${file.name} could not be read. Save it to this phone and pick it again.`);
}

/** One of each set of copies. */
export function distinctMembers<File extends Member>(members: readonly File[]): File[] {
  const byContent = new Map<unknown, File>();
  for (const member of members) {
    const key = member.crc32 === undefined ? member : `${member.sizeBytes} ${member.crc32}`;
    if (!byContent.has(key)) byContent.set(key, member);
  }
  return [...byContent.values()];
}
