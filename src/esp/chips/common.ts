import type { BitField, ReadBits } from '@/esp/wire/registers';

import type { Chip, SpiRegisters, UartState, Watchdogs } from './chip';

export const FLASH_FREQ_CODES = { '80m': 0xf, '40m': 0, '26m': 1, '20m': 2 };

// prettier-ignore
export const FLASH_SIZE_CODES = { '1MB': 0, '2MB': 1, '4MB': 2, '8MB': 3, '16MB': 4, '32MB': 5, '64MB': 6, '128MB': 7 };

export const WATCHDOG_KEY = 0x50d83aa1;

/** Names a run of bits in the block's nth word. */
type FuseBlock = (word: number, high: number, low?: number) => BitField;

export function bits(address: number, high: number, low: number = high): BitField {
  return { address, high, low };
}

export function fuseBlock(base: number): FuseBlock {
  return (word, high, low) => bits(base + 4 * word, high, low);
}

export function macIn(fuse: FuseBlock): Chip['mac'] {
  return (read) => read(fuse(1, 15, 0), fuse(0, 31, 0));
}

export function revisionIn(fields: {
  major: BitField[];
  minor: BitField[];
}): (read: ReadBits) => Promise<number> {
  return async (read) => (await read(...fields.major)) * 100 + (await read(...fields.minor));
}

/** The UART divides the crystal's clock down to a known baud, which gives the crystal away. */
export function crystalFromUart(
  dividerAddress: number,
  clockMultiple = 1,
): (read: ReadBits, uart: UartState) => Promise<number | null> {
  return async (read, { baud, stubRunning }) => {
    const megahertz = ((await read(bits(dividerAddress, 19, 0))) * baud) / clockMultiple / 1e6;
    const nearest = megahertz > 45 ? 48 : megahertz > 33 ? 40 : 26;
    const stubMovedClock = stubRunning && Math.abs(megahertz - nearest) > 3;
    return stubMovedClock ? null : nearest;
  };
}

/** The layout of every chip since the ESP32-S2. */
export function spiAt(base: number): SpiRegisters {
  return {
    command: base,
    user: base + 0x18,
    user2: base + 0x20,
    readLength: base + 0x28,
    readLengthShift: 0,
    data: base + 0x58,
  };
}

/** The watchdogs of the RTC_CNTL block. */
export function rtcWatchdogs(config: number): Watchdogs {
  return {
    rtc: { config, lock: config + 0x18 },
    super: { autoFeed: bits(config + 0x1c, 31), lock: config + 0x20, key: 0x8f1d312a },
    canRestart: true,
  };
}

/** The watchdogs of the LP_WDT block. */
export function lowPowerWatchdogs(
  config: number,
  { lockOffset = 0x18, canRestart = true }: { lockOffset?: number; canRestart?: boolean } = {},
): Watchdogs {
  const lock = config + lockOffset;
  return {
    rtc: { config, lock },
    super: { autoFeed: bits(lock + 4, 18), lock: lock + 8, key: WATCHDOG_KEY },
    canRestart,
  };
}
