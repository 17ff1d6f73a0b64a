import { alignUp, type ByteRange, viewOf } from '@/base/bytes';

import { asFlash, walkMemory, type FlashWalk } from './flashWalk';
import { IMAGE_HEAD_BYTES, parseImageHeader, type ImageHeader } from './imageHeader';

const SHA256_BYTES = 32;
const SEGMENT_HEADER_BYTES = 8;
const CHECKSUM_ROW_BYTES = 16;

// prettier-ignore
const USUAL_FLASH_WINDOWS = [[0x3c000000, 0x3e000000], [0x42000000, 0x44000000]];

export interface Segment extends ByteRange {
  loadAddress: number;
}

/** A bootloader or an app. Its size is what its headers claim, so a cut one ends past its file. */
export interface Image extends ByteRange {
  header: ImageHeader;
  segments: readonly Segment[];
  /** The SHA-256, if there is one, follows this byte. */
  checksumOffset: number;
}

/** Follows the segment headers of the image at `offset`, reading nothing from `limit` on. */
export function* walkImage(offset: number, limit: number): FlashWalk<Image | null> {
  const header = parseImageHeader(yield { offset, sizeBytes: IMAGE_HEAD_BYTES });
  if (!header) return null;

  const segments: Segment[] = [];
  let next = offset + header.headerBytes;
  while (segments.length < header.segmentCount) {
    const start = next;
    next += SEGMENT_HEADER_BYTES;
    if (next > limit) break;
    const view = viewOf(yield { offset: start, sizeBytes: SEGMENT_HEADER_BYTES });
    const sizeBytes = view.getUint32(4, true);
    segments.push({ loadAddress: view.getUint32(0, true), offset: next, sizeBytes });
    next += sizeBytes;
  }
  const checkedBytes = alignUp(next - offset + 1, CHECKSUM_ROW_BYTES);
  return {
    offset,
    sizeBytes: checkedBytes + (header.hasSha256 ? SHA256_BYTES : 0),
    header,
    segments,
    checksumOffset: offset + checkedBytes - 1,
  };
}

export function parseImage(bytes: Uint8Array, offset: number): Image | null {
  return walkMemory(walkImage(offset, bytes.length), asFlash(bytes));
}

/** The ROM loads only RAM segments; an image with flash-mapped ones needs a bootloader. */
export function isApp({ header, segments }: Image): boolean {
  const windows = header.chip?.flashWindows ?? USUAL_FLASH_WINDOWS;
  const isMapped = ({ loadAddress }: Segment): boolean =>
    windows.some(([start, end]) => loadAddress >= start && loadAddress < end);
  return header.app !== null || segments.some(isMapped);
}
