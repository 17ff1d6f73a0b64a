import { bytesToHex } from '@noble/hashes/utils.js';

import { alignUp, endOf, type Sha256 } from '@/base/bytes';
import type { Pause } from '@/base/pacer';

import { imagesIn, type Contents } from './contents';
import type { Image } from './image';
import { everySlice } from './slices';

const CHECKSUM_SEED = 0xef;

/** Arduino stamps an ESP8266 sketch's length and CRC here after working out its checksum. */
const SKETCH_STAMP = { start: 16, end: 24 };

export type Damage = 'cut' | 'altered';

export interface DamageTools {
  /** Native on a phone, where a megabyte would take seconds in JS. */
  sha256: Sha256;
  pause: Pause;
}

/** Checks every image and table in a file the way that the board would when it starts. */
export async function findDamage(
  bytes: Uint8Array,
  contents: Contents,
  tools: DamageTools,
): Promise<Damage | null> {
  const { kind, bootloader, table } = contents;
  const images = imagesIn(contents);
  if (images.some((image) => endOf(image) > bytes.length)) return 'cut';
  // The tools that build these disagree on what the checksum covers, so only a cut shows.
  if (kind === 'esp8266-user') return images.length === 0 ? 'cut' : null;
  if (table && !table.isIntact) return 'altered';

  for (const image of images) {
    // Merging tools leave a bootloader's SHA-256 stale, and the ROM goes by its checksum.
    const isSound =
      image.header.hasSha256 && image !== bootloader
        ? await sha256Holds(bytes, image, tools)
        : await checksumHolds(bytes, image, tools);
    if (!isSound) return 'altered';
  }
  return null;
}

async function sha256Holds(bytes: Uint8Array, image: Image, tools: DamageTools): Promise<boolean> {
  const digestOffset = image.checksumOffset + 1;
  const stored = bytesToHex(bytes.subarray(digestOffset, endOf(image)));
  return stored === (await tools.sha256(bytes.subarray(image.offset, digestOffset)));
}

async function checksumHolds(
  bytes: Uint8Array,
  image: Image,
  tools: DamageTools,
): Promise<boolean> {
  let difference = CHECKSUM_SEED ^ bytes[image.checksumOffset];
  for (const segment of image.segments) {
    await everySlice(bytes.subarray(segment.offset, endOf(segment)), tools.pause, (slice) => {
      difference ^= xorOf(slice);
      return true;
    });
  }
  const isSketch = image.header.chip?.family === 'ESP8266' && image.offset > 0;
  const stamp = bytes.subarray(image.offset + SKETCH_STAMP.start, image.offset + SKETCH_STAMP.end);
  return difference === 0 || (isSketch && difference === xorOf(stamp));
}

/** The copy aligns the bytes, so that the loop can take four at a time. */
function xorOf(bytes: Uint8Array): number {
  const aligned = new Uint8Array(alignUp(bytes.length, 4));
  aligned.set(bytes);
  const words = new Int32Array(aligned.buffer);
  let sum = 0;
  for (let i = 0, count = words.length; i < count; i++) sum ^= words[i];
  return (sum ^ (sum >> 8) ^ (sum >> 16) ^ (sum >> 24)) & 0xff;
}
