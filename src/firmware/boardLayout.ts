import { erasedBytes, SECTOR_SIZE } from '@/base/bytes';
import { chipByFamily } from '@/esp/chips';

import { walkFlash, walkMemory, type FlashWalk, type ReadFlash } from './flashWalk';
import { IMAGE_HEAD_BYTES, isDirectBoot, parseImageHeader, type AppName } from './imageHeader';
import {
  bootOrder,
  OTA_RECORD_BYTES,
  OTA_RECORD_OFFSETS,
  OTADATA_BYTES,
  otadataPartition,
} from './otadata';
import { DEFAULT_APP_OFFSET, DEFAULT_TABLE_OFFSET, type Partition } from './partitions';
import { TABLE_OFFSETS, walkToTable } from './tableSearch';

/** Its header, and the word that would show it to be an app: one read through the ROM. */
const BOOTLOADER_HEAD_BYTES = 0x24;

export interface InstalledApp extends AppName {
  slot: Partition;
}

interface Slots {
  /** The slots that begin with an app for this chip. */
  apps: readonly InstalledApp[];
  /** The slot that the bootloader tries first, so where a new app belongs. */
  selectedSlot: Partition | null;
  /** The slot that it ends up starting, after passing over empty ones. */
  bootSlot: Partition | null;
}

/** The boot chain as it stands in a board's flash. */
export interface BoardLayout extends Slots {
  chipFamily: string;
  flashSizeBytes: number;
  bootloaderOffset: number;
  /** Whether the ROM finds something that it can start. */
  hasBootloader: boolean;
  tableOffset: number | null;
  partitions: readonly Partition[];
}

export function readBoardLayout(
  read: ReadFlash,
  chipFamily: string,
  flashSizeBytes: number,
): Promise<BoardLayout> {
  return walkFlash(walkLayout(chipFamily, flashSizeBytes), read);
}

/** The same board after an erase. */
export function blankLayout({ chipFamily, flashSizeBytes }: BoardLayout): BoardLayout {
  return walkMemory(walkLayout(chipFamily, flashSizeBytes), (_, length) => erasedBytes(length));
}

export function bootloaderOffsetOf(chipFamily: string): number {
  return chipByFamily(chipFamily)?.bootloaderOffset ?? 0;
}

/** Whether this chip's ROM can start what begins with `head`. */
export function romCanStart(head: Uint8Array, chipFamily: string): boolean {
  const header = parseImageHeader(head);
  return header ? header.chip?.family === chipFamily && !header.app : isDirectBoot(head);
}

/** `tableOffset` skips the search for the table, where its place is known. */
export function* walkLayout(
  chipFamily: string,
  flashSizeBytes: number,
  tableOffset?: number,
): FlashWalk<BoardLayout> {
  const bootloaderOffset = bootloaderOffsetOf(chipFamily);
  const head = yield { offset: bootloaderOffset, sizeBytes: BOOTLOADER_HEAD_BYTES };
  const hasBootloader = romCanStart(head, chipFamily);

  const places = tableOffset ? [tableOffset] : placesToSearch(chipFamily, hasBootloader);
  const found = yield* walkToTable(places.filter((at) => at + SECTOR_SIZE <= flashSizeBytes));
  const table = found?.isIntact ? found : null;
  const partitions = table?.partitions ?? [];
  return {
    chipFamily,
    flashSizeBytes,
    bootloaderOffset,
    hasBootloader,
    tableOffset: table?.offset ?? null,
    partitions,
    ...(yield* walkSlots(partitions, chipFamily, flashSizeBytes)),
  };
}

/** Each place costs a round trip, so look less far where a table is unlikely. */
function placesToSearch(chipFamily: string, hasBootloader: boolean): readonly number[] {
  if (chipFamily === 'ESP8266') return [DEFAULT_TABLE_OFFSET];
  if (hasBootloader) return TABLE_OFFSETS;
  return TABLE_OFFSETS.filter((at) => at >= DEFAULT_TABLE_OFFSET && at <= DEFAULT_APP_OFFSET);
}

export function* walkSlots(
  partitions: readonly Partition[],
  chipFamily: string,
  flashSizeBytes: number,
): FlashWalk<Slots> {
  const otadata = erasedBytes(OTADATA_BYTES);
  const selector = otadataPartition(partitions);
  if (selector && selector.offset + OTADATA_BYTES <= flashSizeBytes) {
    for (const at of OTA_RECORD_OFFSETS) {
      otadata.set(yield { offset: selector.offset + at, sizeBytes: OTA_RECORD_BYTES }, at);
    }
  }

  const order = bootOrder(partitions, otadata);
  const apps: InstalledApp[] = [];
  for (const slot of order) {
    if (slot.offset + IMAGE_HEAD_BYTES > flashSizeBytes) continue;
    const header = parseImageHeader(yield { offset: slot.offset, sizeBytes: IMAGE_HEAD_BYTES });
    if (header?.chip?.family === chipFamily) apps.push({ slot, ...header.app });
  }
  return { apps, selectedSlot: order[0] ?? null, bootSlot: apps[0]?.slot ?? null };
}
