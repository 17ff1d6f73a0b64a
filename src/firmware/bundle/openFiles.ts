import { Gunzip } from 'fflate';

import { totalSize, viewOf } from '@/base/bytes';
import { formatSize } from '@/base/format';
import type { Pause } from '@/base/pacer';
import { stemOf } from '@/firmware/command/paths';
import { containerOf } from '@/firmware/foreign';

import { MAX_ARCHIVE_BYTES, MAX_HELD_BYTES, refuse, refuseDamaged } from './limits';
import { plainMember, readableBytes, readRange, type Member, type Readable } from './member';
import { packedMember } from './packed';
import { listZip } from './zip';

const SIGNATURE_BYTES = 4;
const GZIP = { trailerBytes: 8, leastBytes: 18 };

/** The files among and inside what was picked. */
export async function openFiles(
  files: readonly Readable[],
  pause: Pause,
  isNested = false,
): Promise<Member[]> {
  const opened: Member[][] = [];
  for (const file of files) {
    const container = containerOf(await readRange(file, 0, SIGNATURE_BYTES));
    if (container && file.sizeBytes > MAX_ARCHIVE_BYTES) {
      refuse(`${file.name} is over the ${formatSize(MAX_ARCHIVE_BYTES)} limit for an archive.`);
    }
    if (container !== 'zip') {
      opened.push([container ? await gzipMember(file, pause) : plainMember(file)]);
      continue;
    }
    const listed = await listZip(file, pause);
    const members = isNested ? listed : await withInnerArchivesOpen(listed, pause);
    const folder = files.length > 1 ? `${stemOf(file.name)}/` : '';
    opened.push(members.map((member) => ({ ...member, path: folder + member.path })));
  }
  return opened.flat();
}

/** CI services wrap whatever a build made, even a ZIP, in a ZIP of their own. */
async function withInnerArchivesOpen(members: Member[], pause: Pause): Promise<Member[]> {
  const isArchive = ({ path }: Member): boolean => /\.(zip|bin\.gz)$/i.test(path);
  const archives = members.filter(isArchive);
  if (archives.length === 0 || members.some(({ path }) => /\.bin$/i.test(path))) return members;
  if (totalSize(archives) > MAX_HELD_BYTES) {
    refuse('This archive holds other large archives. Unpack it and import the one for your board.');
  }
  const files: Readable[] = [];
  for (const archive of archives) files.push(readableBytes(archive.path, await archive.read()));
  const inner = await openFiles(files, pause, true);
  return members
    .filter((member) => !isArchive(member))
    .concat(inner.map((member) => ({ ...member, isArchived: true })));
}

async function gzipMember(file: Readable, pause: Pause): Promise<Member> {
  if (file.sizeBytes < GZIP.leastBytes) refuseDamaged(file.name);
  const trailerOffset = file.sizeBytes - GZIP.trailerBytes;
  const trailer = viewOf(await readRange(file, trailerOffset, GZIP.trailerBytes));
  const sizeBytes = trailer.getUint32(4, true);
  if (sizeBytes > MAX_HELD_BYTES) {
    refuse(`${file.name} was cut short, or unpacks to far more than the limit for firmware.`);
  }
  return packedMember(
    file,
    {
      path: file.name.replace(/(.)\.gz$/i, '$1'),
      sizeBytes,
      isArchived: false,
      crc32: trailer.getUint32(0, true),
      locate: async () => ({ offset: 0, sizeBytes: file.sizeBytes, decoder: Gunzip }),
    },
    pause,
  );
}
