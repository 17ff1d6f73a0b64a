import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';

import { alignDown, alignUp, concatBytes, KIB, viewOf } from '@/base/bytes';
import { chipByFamily } from '@/esp/chips';
import type { FlashMode, FlashSize } from '@/firmware/flashOptions';
import { MODE_CODES } from '@/firmware/imageHeader';

import { codeLike } from './filler';
import { buildMerged } from './merged';

export interface ImageOptions {
  family: string;
  /** The size of the whole file, rounded down to 16 bytes. */
  sizeBytes?: number;
  seed?: number;
  flashMode?: Exclude<FlashMode, 'keep'>;
  flashSize?: Exclude<FlashSize, 'keep'>;
  /** Major × 100 + minor. */
  minRevision?: number;
  maxRevision?: number;
  hasSha256?: boolean;
}

export interface AppOptions extends ImageOptions {
  projectName?: string;
  version?: string;
  /** Old ESP-IDF builds and bare-metal Rust ones have none. */
  hasDescriptor?: boolean;
}

interface Placement {
  /** Where the large first segment loads; a small one follows at `entry`. */
  loadAddress: number;
  entry: number;
  /** What the first segment begins with. */
  opening?: Uint8Array;
}

/** An address in instruction RAM, and one where flash is mapped. */
const ADDRESSES: Partial<Record<string, { ram: number; mapped: number }>> = {
  ESP8266: { ram: 0x40100000, mapped: 0x40201010 },
  ESP32: { ram: 0x40080000, mapped: 0x3f400020 },
  'ESP32-S2': { ram: 0x40028000, mapped: 0x3f000020 },
  'ESP32-S3': { ram: 0x40378000, mapped: 0x3c000020 },
  'ESP32-C2': { ram: 0x40380000, mapped: 0x3c000020 },
  'ESP32-C3': { ram: 0x40380000, mapped: 0x3c000020 },
  'ESP32-P4': { ram: 0x4ff20000, mapped: 0x40000020 },
};
const NEWER_RISCV_ADDRESSES = { ram: 0x40800000, mapped: 0x42000020 };

const LAST_SEGMENT_BYTES = 64;

function words(...values: number[]): Uint8Array {
  return new Uint8Array(Uint32Array.from(values).buffer);
}

function buildHeader(options: ImageOptions, entry: number): Uint8Array {
  const { family, flashMode = 'dio', flashSize = '1MB', hasSha256 = true } = options;
  const chip = chipByFamily(family);
  const sizeCode = chip?.flashSizeCodes[flashSize];
  if (!chip || sizeCode === undefined) throw new Error(`There is no ${flashSize} ${family}.`);

  const common = Uint8Array.of(0xe9, 2, MODE_CODES[flashMode], sizeCode << 4, ...words(entry));
  if (chip.imageId === null) return common;
  const extension = new Uint8Array(16);
  const view = viewOf(extension);
  view.setUint8(0, 0xee);
  view.setUint16(4, chip.imageId, true);
  view.setUint16(7, options.minRevision ?? 0, true);
  view.setUint16(9, options.maxRevision ?? 0xffff, true);
  view.setUint8(15, Number(hasSha256));
  return concatBytes([common, extension]);
}

function buildImage(options: ImageOptions, sizeBytes: number, placement: Placement): Uint8Array {
  const { loadAddress, entry, opening = new Uint8Array(0) } = placement;
  const header = buildHeader(options, entry);
  const digestBytes = header[23] === 1 ? 32 : 0;
  // Two segment headers, and the word that ends in the checksum.
  const overhead = header.length + 16 + 4 + digestBytes;
  const smallest = opening.length + 2 * LAST_SEGMENT_BYTES;
  const code = codeLike(Math.max(smallest, alignDown(sizeBytes, 16) - overhead), options.seed);
  code.set(opening);

  const split = code.length - LAST_SEGMENT_BYTES;
  const body = concatBytes([
    header,
    words(loadAddress, split),
    code.subarray(0, split),
    words(entry, LAST_SEGMENT_BYTES),
    code.subarray(split),
  ]);
  const checkedBytes = alignUp(body.length + 1, 16);
  const image = new Uint8Array(checkedBytes + digestBytes);
  image.set(body);
  image[checkedBytes - 1] = code.reduce((sum, byte) => sum ^ byte, 0xef);
  if (digestBytes > 0) image.set(sha256(image.subarray(0, checkedBytes)), checkedBytes);
  return image;
}

export function buildApp(options: AppOptions): Uint8Array {
  const { family, projectName = 'demo-app', version = '1.0.0' } = options;
  const { sizeBytes = 24 * KIB, hasDescriptor = family !== 'ESP8266' } = options;
  const { ram, mapped } = ADDRESSES[family] ?? NEWER_RISCV_ADDRESSES;
  const descriptor = new Uint8Array(256);
  descriptor.set(words(0xabcd5432));
  descriptor.set(strToU8(version).subarray(0, 32), 0x10);
  descriptor.set(strToU8(projectName).subarray(0, 32), 0x30);
  const opening = hasDescriptor ? descriptor : undefined;
  return buildImage(options, sizeBytes, { loadAddress: mapped, entry: ram, opening });
}

export function buildBootloader(options: ImageOptions): Uint8Array {
  const { ram } = ADDRESSES[options.family] ?? NEWER_RISCV_ADDRESSES;
  const placement = { loadAddress: ram + LAST_SEGMENT_BYTES, entry: ram };
  return buildImage(options, options.sizeBytes ?? 18 * KIB, placement);
}

/** As Arduino builds it: a small bootloader, then the sketch at 0x1000. */
export function buildEsp8266Image(options: Partial<ImageOptions> = {}): Uint8Array {
  const { sizeBytes = 24 * KIB } = options;
  const shared = { ...options, family: 'ESP8266' };
  return buildMerged([
    { offset: 0, bytes: buildBootloader({ ...shared, sizeBytes: 3 * KIB }) },
    { offset: 0x1000, bytes: buildApp({ ...shared, sizeBytes: sizeBytes - 0x1000 }) },
  ]);
}
