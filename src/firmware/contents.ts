import { alignUp, endOf, isErased, KIB, SECTOR_SIZE, viewOf } from '@/base/bytes';
import { CHIPS } from '@/esp/chips';

import { dataKindOf } from './dataKinds';
import { hasMagic } from './fields';
import { asFlash, walkMemory } from './flashWalk';
import { isApp, parseImage, type Image } from './image';
import { isDirectBoot } from './imageHeader';
import type { FirmwareKind } from './kinds';
import { bootOrder, OTADATA_BYTES, otadataPartition } from './otadata';
import { parseTableRows, type Partition } from './partitions';
import { TABLE_OFFSETS, walkToTable, type FoundTable } from './tableSearch';

/** Where an ESP8266's small bootloader, Arduino's or the SDK's, expects the app. */
export const ESP8266_APP_OFFSET = 0x1000;
const ESP8266_USER_HEADER_BYTES = 16;

/** How far past a bootloader to look for more firmware, when there is no table to say. */
const PAYLOAD_SEARCH_BYTES = 160 * KIB;

/** What a file holds. Offsets count from the start of the file. */
export interface Contents {
  kind: FirmwareKind;
  chipFamily?: string;
  /** The flash address that the bytes themselves call for. */
  address?: number;
  bootloader?: Image;
  /** The one that would boot comes first. */
  apps: readonly Image[];
  table?: FoundTable;
}

/** Looks at headers only, so a large file takes no longer than a small one. */
export function contentsOf(bytes: Uint8Array): Contents {
  const rows = parseTableRows(bytes);
  if (rows) return { kind: 'partition-table', apps: [], table: { offset: 0, ...rows } };

  const image = paddedBootloader(bytes) ?? parseImage(bytes, 0);
  if (image && !isApp(image)) return contentsAround(image, bytes);
  if (image) return { kind: 'app', chipFamily: image.header.chip?.family, apps: [image] };

  if (isEsp8266User(bytes)) {
    const ramPart = parseImage(bytes, esp8266UserRamOffset(bytes));
    const apps = ramPart ? [ramPart] : [];
    return { kind: 'esp8266-user', chipFamily: 'ESP8266', address: ESP8266_APP_OFFSET, apps };
  }
  if (isDirectBoot(bytes)) return { kind: 'direct-boot', address: 0, apps: [] };
  return { kind: dataKindOf(bytes), apps: [] };
}

export function imagesIn({ bootloader, apps }: Contents): readonly Image[] {
  return bootloader ? [bootloader, ...apps] : apps;
}

/** The padding is usually FF, but a dump has whatever the board held there. */
function paddedBootloader(bytes: Uint8Array): Image | null {
  for (const offset of new Set(CHIPS.map((chip) => chip.bootloaderOffset))) {
    const image = offset > 0 ? parseImage(bytes, offset) : null;
    if (image?.header.chip?.bootloaderOffset === offset && !isApp(image)) return image;
  }
  return null;
}

function contentsAround(bootloader: Image, bytes: Uint8Array): Contents {
  const { chip } = bootloader.header;
  const address = chip && chip.bootloaderOffset - bootloader.offset;
  const base = address ?? 0;
  const places = TABLE_OFFSETS.map((offset) => offset - base);
  const table = walkMemory(walkToTable(places), asFlash(bytes)) ?? undefined;
  const apps = table ? appsInSlots(table.partitions, bytes, base) : [];
  const found = { chipFamily: chip?.family, address, bootloader, table, apps };

  if (chip?.family === 'ESP8266') {
    const hasSketch = !table && endOf(bootloader) <= ESP8266_APP_OFFSET;
    const sketch = hasSketch ? parseImage(bytes, ESP8266_APP_OFFSET) : null;
    return { ...found, kind: 'esp8266', apps: sketch ? [sketch] : apps };
  }
  const isMerged = table || bootloader.offset > 0 || hasPayloadAfter(bootloader, bytes);
  return { ...found, kind: isMerged ? 'merged' : 'bootloader' };
}

function appsInSlots(partitions: readonly Partition[], bytes: Uint8Array, base: number): Image[] {
  const inFile = partitions.filter(({ offset }) => offset >= base);
  const selector = otadataPartition(inFile);
  const otadata = selector ? asFlash(bytes)(selector.offset - base, OTADATA_BYTES) : null;
  return bootOrder(inFile, otadata).flatMap((slot) => parseImage(bytes, slot.offset - base) ?? []);
}

/** Zephyr, NuttX and MCUboot images have no table. One sector may be a mere signature. */
export function hasPayloadAfter(bootloader: Image, bytes: Uint8Array): boolean {
  const start = alignUp(endOf(bootloader), SECTOR_SIZE) + SECTOR_SIZE;
  return !isErased(bytes.subarray(start, start + PAYLOAD_SEARCH_BYTES));
}

/** The SDK's own magic, and an entry point in the ESP8266's instruction RAM. */
function isEsp8266User(bytes: Uint8Array): boolean {
  return (
    bytes.length >= ESP8266_USER_HEADER_BYTES &&
    hasMagic(bytes, 0, '\xea\x04') &&
    hasMagic(bytes, 6, '\x10\x40')
  );
}

/** An ordinary image with the RAM segments follows the flash-mapped code. */
function esp8266UserRamOffset(bytes: Uint8Array): number {
  return ESP8266_USER_HEADER_BYTES + viewOf(bytes).getUint32(12, true);
}
