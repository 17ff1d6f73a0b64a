import { sha256 } from '@noble/hashes/sha2.js';

import { alignUp, endOf, SECTOR_SIZE } from '@/base/bytes';
import { BootpinError } from '@/base/errors';

import type { FlashOptions } from './flashOptions';
import { isApp, parseImage, type Image } from './image';
import { MODE_BYTE, MODE_CODES, SIZE_AND_FREQ_BYTE } from './imageHeader';

const SIGNATURE_MAGIC = 0xe7;

/** The image that flash options apply to: a whole, unsigned bootloader at this chip's address. */
export function patchableImage(
  bytes: Uint8Array,
  offset: number,
  chipFamily: string,
): Image | null {
  const image = parseImage(bytes, 0);
  const chip = image?.header.chip;
  if (!image || chip?.family !== chipFamily || chip.bootloaderOffset !== offset) return null;
  const isSigned =
    image.header.hasSha256 && bytes[alignUp(endOf(image), SECTOR_SIZE)] === SIGNATURE_MAGIC;
  return isApp(image) || isSigned || endOf(image) > bytes.length ? null : image;
}

/** The bytes to write at `offset`: the same array unless the options change its header. */
export function applyFlashOptions(
  bytes: Uint8Array,
  offset: number,
  chipFamily: string,
  { flashMode, flashFreq, flashSize }: FlashOptions,
): Uint8Array {
  const image = patchableImage(bytes, offset, chipFamily);
  const chip = image?.header.chip;
  if (!image || !chip) return bytes;

  const old = bytes[SIZE_AND_FREQ_BYTE];
  const mode = flashMode === 'keep' ? bytes[MODE_BYTE] : MODE_CODES[flashMode];
  const freq = flashFreq === 'keep' ? old & 0x0f : chip.flashFreqCodes[flashFreq];
  const size = flashSize === 'keep' ? old >> 4 : chip.flashSizeCodes[flashSize];
  if (freq === undefined || size === undefined) {
    const setting = freq === undefined ? `frequency ${flashFreq}` : `size ${flashSize}`;
    throw new BootpinError(
      'INPUT_REFUSED',
      `An ${chipFamily} has no flash ${setting}. Choose another, or “keep”.`,
    );
  }
  const sizeAndFreq = (size << 4) | freq;
  if (mode === bytes[MODE_BYTE] && sizeAndFreq === old) return bytes;

  const patched = new Uint8Array(bytes);
  patched[MODE_BYTE] = mode;
  patched[SIZE_AND_FREQ_BYTE] = sizeAndFreq;
  if (image.header.hasSha256) {
    const digestOffset = image.checksumOffset + 1;
    patched.set(sha256(patched.subarray(0, digestOffset)), digestOffset);
  }
  return patched;
}
