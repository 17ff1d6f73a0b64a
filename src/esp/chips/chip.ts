import type { BitField, ReadBits, Registers } from '@/esp/wire/registers';

/** Everything that sets one chip family apart. Optional members are quirks that most lack. */
export interface Chip {
  family: string;
  /** The id in image headers and in the reply to SECURITY_INFO. */
  imageId: number | null;
  /** The ROM word that tells the chips apart that are too old to report an id. */
  magic?: number;
  /** The pin behind the BOOT button. Low at reset, it selects download mode. */
  bootGpio: number;

  bootloaderOffset: number;
  /** Where it maps flash into its address space, if not where most chips do. */
  flashWindows?: readonly (readonly [start: number, end: number])[];
  /** The low and high half of an image's fourth byte, by esptool's names for the values. */
  flashFreqCodes: Partial<Record<string, number>>;
  flashSizeCodes: Partial<Record<string, number>>;

  mac(read: ReadBits): Promise<number>;
  /** major × 100 + minor */
  revision?(read: ReadBits): Promise<number>;
  crystalMHz: number | ((read: ReadBits, uart: UartState) => Promise<number | null>);
  /** For a ROM without SECURITY_INFO. */
  security?(read: ReadBits): Promise<Security>;

  /** Espressif's flasher stub. It is loaded only when a board needs it. */
  stub(revision: number): StubImage;
  /** Where the stub is known to hang, so that the ROM does the work. */
  stubFails?(board: { revision: number; usbJtag: boolean; largeFlash: boolean }): boolean;
  /** The stub uses 32-bit flash addresses. Everything else wraps round at 16 MiB. */
  stubReachesLargeFlash?: boolean;
  /** The stub works out a new baud as if it were still at the ROM's, so a second change misses. */
  stubChangesBaudOnce?: boolean;

  /** The ROM cannot hash, inflate or change its baud, and erases more than it is told to. */
  romCannotFlash?: boolean;
  /**
   * Set only once the real ROM has been seen to write no more than it was sent. The ESP32's writes
   * its whole 32 KiB buffer, over whatever follows the file.
   */
  romInflatesExactly?: boolean;
  /** A payload that fits the ROM's receive buffer, where longer ones can overrun it. */
  romSafePayload?: number;
  /** The ROM's BEGIN commands end before the word that asks for encryption. */
  romHasShortBegin?: boolean;
  /** What to multiply a baud by, where the ROM is wrong about its own clock. */
  romBaudFactor?(read: ReadBits, crystalMHz: number): Promise<number>;
  /** SPI_ATTACH's argument, where the flash may sit on other pins than the usual. */
  romFlashPins?(read: ReadBits): Promise<number>;

  spi: SpiRegisters;
  powerFlash?(registers: Registers, revision: number): Promise<void>;
  watchdogs?: Watchdogs;
  /** Set by firmware that reboots into download mode. It outlasts a reset. */
  forcedDownload?: BitField;
}

export interface Security {
  secureBoot: boolean;
  flashEncryption: boolean;
  secureDownload: boolean;
}

export interface UartState {
  baud: number;
  stubRunning: boolean;
}

/** Base64 segments and their RAM addresses, named as in Espressif's JSON files. */
export interface StubImage {
  entry: number;
  text: string;
  text_start: number;
  data: string;
  data_start: number;
}

/** The SPI controller's registers for sending the flash chip a command of our own. */
export interface SpiRegisters {
  command: number;
  user: number;
  user2: number;
  /** Takes the number of bits to read, less one, at `readLengthShift`. */
  readLength: number;
  readLengthShift: number;
  data: number;
}

export interface Watchdogs {
  rtc: { config: number; lock: number };
  super: { autoFeed: BitField; lock: number; key: number };
  /** Whether letting the RTC watchdog fire is a safe way to restart this chip. */
  canRestart: boolean;
}
