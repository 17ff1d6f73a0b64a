import type { ByteRange } from '@/base/bytes';
import type { FlashOptions } from '@/firmware/flashOptions';

/** As a baud: start at the bridge's safe rate, or at what held for this board before. */
export const AUTO_BAUD = 0;

export interface JobEntry {
  /** `auto` is settled from the file's bytes and the board's partition table. */
  offset: number | 'auto';
  name: string;
  bytes: Uint8Array;
  md5: string;
  firmwareId?: string;
  /** A backup is restored byte for byte, with no question about keeping the board's data. */
  isBackup?: boolean;
}

/** What Quick Flash, Studio, a profile and the CLI all hand to a `FlashSession`. */
export interface FlashJob {
  entries: readonly JobEntry[];
  options: FlashOptions;
  baud: number;
  eraseAll: boolean;
  /** The family that the profile or bundle was made for, if it names one. */
  chipFamily?: string;
  /** Flash through the ROM alone. */
  noStub?: boolean;
}

export interface PlacedEntry extends JobEntry {
  offset: number;
  /** Why this address was chosen, if it was `auto`. */
  addressReason?: string;
}

/** A job settled for one particular board. */
export interface PlacedJob extends FlashJob {
  entries: readonly PlacedEntry[];
  /** Whole sectors inside the entries that are left as the board has them. */
  keptRanges: readonly KeptRange[];
}

export interface KeptRange extends ByteRange {
  label: string;
}
