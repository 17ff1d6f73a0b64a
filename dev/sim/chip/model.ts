export type AddressRange = readonly [start: number, end: number];

export function inRange(address: number, [start, end]: AddressRange): boolean {
  return address >= start && address < end;
}

/** Register values by address. */
export type Words = Record<number, number>;

export interface Security {
  secureBoot: boolean;
  flashEncryption: boolean;
  secureDownload: boolean;
}

/** What sets one chip apart from others of its family. */
export interface Identity {
  mac: string;
  /** major × 100 + minor */
  revision: number;
  crystalMHz: number;
  /** As the SPI data register holds it: vendor in the low byte, size in the high. */
  flashId: number;
  security: Security;
}

export interface SpiLayout {
  base: number;
  user: number;
  user2: number;
  /** Where the count of bits to read, less one, is kept. */
  readLength: { offset: number; shift: number };
  data: number;
  userAtReset: number;
  user2AtReset: number;
}

export interface WatchdogLayout {
  config: number;
  lock: number;
  superConfig: number;
  superKey: number;
  superFeedBit: number;
  /** A deliberate watchdog reset hangs this chip. */
  freezes?: boolean;
}

export interface RomTraits {
  /** The lines before the reset reason. */
  banner: string;
  /** What follows the reset reason in download mode. */
  downloadBoot: string;
  powerOnReason: string;
  softwareResetReason: string;
  /** Printed on reading an unmapped address, before hanging. Null where it reads as 0. */
  loadFault: string | null;
  /** Printed when FLASH_END leaves the loader. */
  farewell: string;
  rebootsOnFlashEnd: boolean;
  lastOpcode: number;
  statusLength: 2 | 4;
  beginWords: 4 | 5;
  /** Later replies still carry the value word of the SYNC reply. */
  keepsSyncValue: boolean;
  acksDataWithoutBegin?: boolean;
  overErases?: boolean;
  /** A stream's last write is the whole inflate buffer, stale bytes and all. */
  overWrites?: boolean;
  /** The crystal that the ROM works out baud rates from, if it can differ from the real one. */
  assumedCrystalMHz?: (crystalMHz: number) => number;
}

export interface ChipModel {
  family: string;
  chipId: number | null;
  /** The word at 0x40001000. */
  magic: number;
  revision: number;
  crystalMHz: number;
  bootloaderOffset: number;
  /** With a 26 MHz crystal, the ROM prints at 74880 baud. */
  bootBaudFollowsCrystal?: boolean;
  mapped: readonly AddressRange[];
  instructionRam: AddressRange;
  spi: SpiLayout;
  /** The UART's clock divider register, and its value for a crystal at a baud. */
  uartDivider?: { address: number; value: (crystalHz: number, baud: number) => number };
  /** The stub runs the UART from this clock, which spoils the divider as a clue to the crystal. */
  stubUartClockMHz?: number;
  watchdog?: WatchdogLayout;
  /** While this bit is set, a reset by USB comes back in download mode. */
  forcedDownload?: { address: number; mask: number };
  /** The end of the SECURITY_INFO reply; `ecoVersion` is null where it stops before the chip id. */
  securityInfo: { lastKeyPurpose: number; ecoVersion: number | null } | null;
  rom: RomTraits;
  /** eFuses and other read-only words. */
  fuses: (identity: Identity) => Words;
}
