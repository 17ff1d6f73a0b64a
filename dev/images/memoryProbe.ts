import { createHash } from 'node:crypto';

import { endOf, erasedBytes, isErased, MIB } from '@/base/bytes';
import type { BoardProbe } from '@/flashing/review';

import type { FlashPart } from './merged';

export interface MemoryBoard {
  family?: string;
  revision?: number;
  flashSizeBytes?: number;
  contents?: readonly FlashPart[];
}

/** What the review asks of a board, answered from memory. For Node only. */
export function memoryProbe(board: MemoryBoard): BoardProbe {
  const { family = 'ESP32', revision = 300, flashSizeBytes = 4 * MIB, contents = [] } = board;
  const flash = erasedBytes(flashSizeBytes);
  for (const { offset, bytes } of contents) flash.set(bytes, offset);
  const within = (start: number, end: number): Uint8Array => {
    if (start < 0 || end > flashSizeBytes) throw new Error('A board refuses reads past its end.');
    return flash.subarray(start, end);
  };
  return {
    chip: {
      chipFamily: family,
      revision,
      chipRevision: null,
      mac: null,
      flashSizeBytes,
      crystalMHz: 40,
      security: { secureBoot: false, flashEncryption: false, secureDownload: false },
    },
    flashSizeBytes,
    read: async (offset, length) => within(offset, offset + length).slice(),
    isBlank: async (range) => isErased(within(range.offset, endOf(range))),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    pause: async () => undefined,
  };
}
