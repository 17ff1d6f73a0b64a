// The build that React Native gets, named so that Node and the browser run the same one.
import { Reader, ZipReader, type Entry } from '@zip.js/zip.js/index-native.cjs';
import { Inflate, strFromU8 } from 'fflate';

import { KIB, viewOf } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatSize } from '@/base/format';
import type { Pause } from '@/base/pacer';
import { baseName, segmentsOf } from '@/firmware/command/paths';
import { hasMagic } from '@/firmware/fields';

import { MAX_ARCHIVE_ENTRIES, MAX_UNPACKED_BYTES, refuse, refuseDamaged } from './limits';
import { readRange, type Member, type Readable } from './member';
import { packedMember, type Packed } from './packed';

const METHODS = { stored: 0, deflated: 8 };
const LOCAL_HEADER = { magic: 'PK\x03\x04', bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_ENTRIES * KIB;

/** What file managers and Git leave beside the real files. */
const LITTER = /(^|\/)(__MACOSX\/|\.git\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

class RangeReader extends Reader<Readable> {
  private readonly file: Readable;

  constructor(file: Readable) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    if (Math.min(length, this.size - offset) > MAX_DIRECTORY_BYTES) refuseCrowded(this.file);
    return readRange(this.file, offset, length);
  }
}

/** Reads only the archive's directory. zip.js lists it; fflate, which needs no streams, unpacks. */
export async function listZip(file: Readable, pause: Pause): Promise<Member[]> {
  const members: Member[] = [];
  let unpackedBytes = 0;
  let entryCount = 0;
  const entries = new ZipReader(new RangeReader(file)).getEntriesGenerator({
    decodeText: asUtf8,
    onprogress: async (_done, total) => void (entryCount = total),
  });
  try {
    for await (const entry of entries) {
      if (entryCount > MAX_ARCHIVE_ENTRIES) refuseCrowded(file);
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        refuse(`${file.name} unpacks to more than the limit of ${formatSize(MAX_UNPACKED_BYTES)}.`);
      }
      await pause();
      const path = segmentsOf(entry.filename).join('/');
      if (entry.directory || entry.filename.endsWith('\\') || LITTER.test(path)) continue;
      const packed: Packed = {
        path,
        sizeBytes: entry.uncompressedSize,
        isArchived: true,
        crc32: entry.signature,
        locate: () => locate(file, entry),
      };
      members.push(packedMember(file, packed, pause));
    }
  } catch (error) {
    if (error instanceof BootpinError) throw error;
    refuseDamaged(file.name);
  }
  return members;
}

/** macOS writes UTF-8 names without saying so. Anything else is left to zip.js. */
function asUtf8(name: Uint8Array): string | undefined {
  const text = strFromU8(name);
  return text.includes('\ufffd') ? undefined : text;
}

function refuseCrowded(file: Readable): never {
  refuse(`${file.name} holds more than the limit of ${MAX_ARCHIVE_ENTRIES} files.`);
}

async function locate(file: Readable, entry: Entry): ReturnType<Packed['locate']> {
  const unpackFirst = 'Unpack it with a file manager and import its files.';
  if (entry.encrypted) refuse(`${file.name} needs a password. ${unpackFirst}`);
  if (!Object.values(METHODS).includes(entry.compressionMethod)) {
    refuse(`${file.name} is compressed in a way that Bootpin cannot read. ${unpackFirst}`);
  }
  const { magic, bytes, nameLengthAt, extraLengthAt } = LOCAL_HEADER;
  const header = await readRange(file, entry.offset, bytes);
  if (header.length < bytes || !hasMagic(header, 0, magic)) {
    refuseDamaged(`${baseName(entry.filename)} in ${file.name}`);
  }
  const lengthAt = (at: number): number => viewOf(header).getUint16(at, true);
  return {
    offset: entry.offset + bytes + lengthAt(nameLengthAt) + lengthAt(extraLengthAt),
    sizeBytes: entry.compressedSize,
    decoder: entry.compressionMethod === METHODS.deflated ? Inflate : null,
  };
}
