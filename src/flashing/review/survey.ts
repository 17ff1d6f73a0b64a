import { alignUp, endOf, isErased, KIB, SECTOR_SIZE, type ByteRange } from '@/base/bytes';
import { readBoardLayout, walkSlots, type BoardLayout } from '@/firmware/boardLayout';
import { contentsOf, ESP8266_APP_OFFSET, type Contents } from '@/firmware/contents';
import { findDamage } from '@/firmware/damage';
import { walkFlash, type ReadFlash } from '@/firmware/flashWalk';
import { walkImage } from '@/firmware/image';
import { holdsFiles, isDataOf, type Partition } from '@/firmware/partitions';
import { everySlice } from '@/firmware/slices';
import type { FlashJob } from '@/flashing/job';

import type { BoardProbe, BoardSurvey, DataAtRisk, FileSurvey, ResidentImage } from './types';

/** A partition in use nearly always has data this early, which saves hashing the rest. */
const FIRST_LOOK_BYTES = 8 * KIB;

export async function surveyBoard(probe: BoardProbe, job: FlashJob): Promise<BoardSurvey> {
  const { chip, flashSizeBytes } = probe;
  const reads = new Map<number, Uint8Array>();
  const read: ReadFlash = async (offset, length) => {
    const known = reads.get(offset);
    if (known && known.length >= length) return known;
    const bytes = await probe.read(offset, length);
    reads.set(offset, bytes);
    return bytes;
  };

  const layout = await readBoardLayout(read, chip.chipFamily, flashSizeBytes);
  const files = new Map<Uint8Array, FileSurvey>();
  for (const { bytes, offset, isBackup } of job.entries) {
    const contents = contentsOf(bytes);
    if (contents.table) {
      // A new table may point at whatever the board already holds elsewhere.
      await walkFlash(walkSlots(contents.table.partitions, chip.chipFamily, flashSizeBytes), read);
    }
    // At a wrong address, the fixes may yet turn the erase off.
    const willErase = job.eraseAll && (offset === 'auto' || offset === contents.address);
    files.set(bytes, {
      damage: isBackup ? null : await findDamage(bytes, contents, probe),
      dataAtRisk: isBackup || willErase ? [] : await findDataAtRisk(bytes, contents, layout, probe),
    });
  }
  return { chip, layout, reads, files, residents: await findResidents(job, layout, read) };
}

async function findDataAtRisk(
  bytes: Uint8Array,
  { table, address }: Contents,
  layout: BoardLayout,
  probe: BoardProbe,
): Promise<DataAtRisk[]> {
  if (!table || address === undefined) return [];
  const candidates = layout.partitions.filter(
    (partition) =>
      (holdsFiles(partition) || isDataOf(partition, 'nvs', 'nvs_keys')) &&
      partition.offset >= address &&
      partition.offset % SECTOR_SIZE === 0 &&
      endOf(partition) <= probe.flashSizeBytes &&
      table.partitions.some((theirs) => agree(partition, theirs)),
  );
  const atRisk: DataAtRisk[] = [];
  for (const partition of candidates) {
    const end = alignUp(endOf(partition), SECTOR_SIZE);
    const filler = bytes.subarray(partition.offset - address, end - address);
    const range = { offset: partition.offset, sizeBytes: alignUp(filler.length, SECTOR_SIZE) };
    const wipes = filler.length > 0 && (await everySlice(filler, probe.pause, isErased));
    if (wipes && (await hasData(range, probe))) atRisk.push({ ...range, partition });
  }
  return atRisk;
}

function agree(a: Partition, b: Partition): boolean {
  return (['type', 'subtype', 'offset', 'sizeBytes'] as const).every((key) => a[key] === b[key]);
}

async function hasData(range: ByteRange, probe: BoardProbe): Promise<boolean> {
  const opening = { ...range, sizeBytes: Math.min(range.sizeBytes, FIRST_LOOK_BYTES) };
  return !(await probe.isBlank(opening)) || !(await probe.isBlank(range));
}

/** An image's length takes a read for each segment, so only those under a typed address get it. */
async function findResidents(
  job: FlashJob,
  layout: BoardLayout,
  read: ReadFlash,
): Promise<ResidentImage[]> {
  const { bootloaderOffset, tableOffset, flashSizeBytes } = layout;
  const rooms = layout.apps.map(({ slot }) => ({
    headOffset: slot.offset,
    start: slot.offset,
    end: endOf(slot),
  }));
  if (layout.hasBootloader) {
    const room = { headOffset: bootloaderOffset, end: tableOffset ?? flashSizeBytes };
    rooms.push({ ...room, start: bootloaderOffset });
    if (layout.chipFamily === 'ESP8266') rooms.push({ ...room, start: ESP8266_APP_OFFSET });
  }

  const residents: ResidentImage[] = [];
  for (const { headOffset, start, end } of rooms) {
    const isEntered = job.entries.some(
      ({ offset }) => offset !== 'auto' && offset > headOffset && offset < end,
    );
    const image = isEntered && (await walkFlash(walkImage(start, flashSizeBytes), read));
    if (!image) continue;
    residents.push({
      headOffset,
      offset: start,
      sizeBytes: Math.min(image.sizeBytes, end - start),
    });
  }
  return residents;
}
