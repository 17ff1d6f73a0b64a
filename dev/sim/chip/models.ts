// Taken from the ROM transcripts and Espressif's sources, never from src/esp, so that the
// simulator and the engine check each other. ESP8266, S2 and C2 have no transcript.
import {
  banner,
  divider,
  downloadBoot,
  lowPowerWatchdog,
  panic,
  rom,
  rtcWatchdog,
  spiAt,
  splitMinorRevision,
  uartBoot,
} from './commonParts';
import { ESP32_CLOCK_DRIFT, esp32Fuses, esp8266Fuses, macBlock } from './fuses';
import type { ChipModel } from './model';

const EARLY_SPI = { user: 0x1c, user2: 0x24, userAtReset: 0, user2AtReset: 0x40000000 };
const PERIPHERALS = [0x60000000, 0x60100000] as const;

const ESP32: ChipModel = {
  family: 'ESP32',
  chipId: 0,
  magic: 0x00f01d83,
  revision: 300,
  crystalMHz: 40,
  bootloaderOffset: 0x1000,
  mapped: [
    [0x3ff00000, 0x400c2000],
    [0x60000000, 0x60040000],
  ],
  instructionRam: [0x40080000, 0x400c0000],
  spi: spiAt(0x3ff42000, { ...EARLY_SPI, readLength: { offset: 0x2c, shift: 0 }, data: 0x80 }),
  uartDivider: { address: 0x3ff40014, value: (clockHz, baud) => divider(clockHz, baud) - 1 },
  stubUartClockMHz: 80,
  securityInfo: null,
  fuses: esp32Fuses,
  rom: rom('ets Jul 29 2019 12:21:46\r\n\r\n', {
    downloadBoot: '0xf (UART_BOOT(UART0))',
    powerOnReason: 'POWERON_RESET',
    softwareResetReason: 'SW_RESET',
    loadFault: '',
    farewell: 'flash read err, 631\r\nFalling back to built-in command interpreter.\r\n',
    lastOpcode: 0x13,
    overWrites: true,
    beginWords: 4,
    assumedCrystalMHz: (crystalMHz) => crystalMHz * ESP32_CLOCK_DRIFT,
  }),
};

const ESP8266: ChipModel = {
  family: 'ESP8266',
  chipId: null,
  magic: 0xfff0c101,
  revision: 0,
  crystalMHz: 26,
  bootloaderOffset: 0,
  bootBaudFollowsCrystal: true,
  mapped: [
    [0x3ff00000, 0x40110000],
    [0x60000000, 0x60002000],
  ],
  instructionRam: [0x40100000, 0x40110000],
  spi: spiAt(0x60000200, { ...EARLY_SPI, readLength: { offset: 0x20, shift: 8 }, data: 0x40 }),
  uartDivider: { address: 0x60000014, value: (clockHz, baud) => divider(2 * clockHz, baud) },
  securityInfo: null,
  fuses: esp8266Fuses,
  rom: rom('\r\n ets Jan  8 2013,', {
    loadFault: 'Fatal exception (28): \r\n',
    lastOpcode: 0x0a,
    statusLength: 2,
    beginWords: 4,
    overErases: true,
  }),
};

const S2: ChipModel = {
  family: 'ESP32-S2',
  chipId: 2,
  magic: 0x000007c6,
  revision: 100,
  crystalMHz: 40,
  bootloaderOffset: 0x1000,
  mapped: [[0x3f400000, 0x3f500000], [0x3ff9e000, 0x40072000], PERIPHERALS],
  instructionRam: [0x40020000, 0x40070000],
  spi: spiAt(0x3f402000),
  watchdog: rtcWatchdog(0x3f408094),
  securityInfo: { lastKeyPurpose: 0, ecoVersion: null },
  fuses: macBlock(0x3f41a044, (major, minor) => ({
    3: (major << 18) | ((minor >> 3) << 20),
    4: (minor & 7) << 4,
  })),
  rom: rom(banner('esp32s2-rc4-20191025', 'Oct 25 2019'), {
    downloadBoot: downloadBoot('0x0', 'USB/UART0/1/SPI'),
    loadFault: panic('LoadProhibited'),
  }),
};

const C3: ChipModel = {
  family: 'ESP32-C3',
  chipId: 5,
  magic: 0x1b31506f,
  revision: 3,
  crystalMHz: 40,
  bootloaderOffset: 0,
  mapped: [[0x3fc80000, 0x3ff20000], [0x40000000, 0x403e0000], PERIPHERALS],
  instructionRam: [0x4037c000, 0x403e0000],
  spi: spiAt(0x60002000),
  watchdog: rtcWatchdog(0x60008090),
  securityInfo: { lastKeyPurpose: 0x0c, ecoVersion: 3 },
  fuses: macBlock(0x60008844, splitMinorRevision),
  rom: rom(banner('esp32c3-api1-20210207', 'Feb  7 2021'), {
    farewell: `user code done\r\n${panic('Instruction access fault')}`,
    acksDataWithoutBegin: true,
  }),
};

const S3: ChipModel = {
  ...C3,
  family: 'ESP32-S3',
  chipId: 9,
  magic: 9,
  instructionRam: [0x40370000, 0x403e0000],
  watchdog: rtcWatchdog(0x60008098),
  forcedDownload: { address: 0x6000812c, mask: 1 },
  securityInfo: { lastKeyPurpose: 0x0c, ecoVersion: 0 },
  fuses: macBlock(0x60007044, splitMinorRevision),
  rom: rom(banner('esp32s3-20210327', 'Mar 27 2021'), {
    downloadBoot: uartBoot('0x7'),
    loadFault: panic('LoadProhibited'),
  }),
};

const C2: ChipModel = {
  ...C3,
  family: 'ESP32-C2',
  chipId: 12,
  magic: 0x7c41a06f,
  revision: 100,
  crystalMHz: 26,
  bootBaudFollowsCrystal: true,
  uartDivider: { address: 0x60000014, value: divider },
  watchdog: rtcWatchdog(0x60008084),
  securityInfo: { lastKeyPurpose: 0, ecoVersion: 1 },
  fuses: macBlock(0x60008840, (major, minor) => ({ 1: (major << 20) | (minor << 16) })),
  rom: rom(banner('esp8684-api2-20220127', 'Jan 27 2022'), {
    downloadBoot: downloadBoot('0x4', 'UART0'),
    assumedCrystalMHz: () => 40,
  }),
};

const C6: ChipModel = {
  family: 'ESP32-C6',
  chipId: 13,
  magic: 0x2ce0806f,
  revision: 1,
  crystalMHz: 40,
  bootloaderOffset: 0,
  mapped: [[0x40000000, 0x40880000], PERIPHERALS],
  instructionRam: [0x40800000, 0x40880000],
  spi: spiAt(0x60003000),
  watchdog: { ...lowPowerWatchdog(0x600b1c00), freezes: true },
  securityInfo: { lastKeyPurpose: 0x0c, ecoVersion: 0 },
  fuses: macBlock(0x600b0844, (major, minor) => ({ 3: (major << 22) | (minor << 18) })),
  rom: rom(banner('esp32c6-20220919', 'Sep 19 2022'), { rebootsOnFlashEnd: false }),
};

const H2: ChipModel = {
  ...C6,
  family: 'ESP32-H2',
  chipId: 16,
  magic: 0xd7b73e80,
  crystalMHz: 32,
  watchdog: { ...lowPowerWatchdog(0x600b1c00, 0x600b1c1c), freezes: true },
  fuses: macBlock(0x600b0844, (major, minor) => ({ 3: (major << 21) | (minor << 18) })),
  rom: rom(banner('esp32h2-20221101', 'Nov  1 2022'), {
    downloadBoot: downloadBoot('0x4', 'USB/UART0'),
    rebootsOnFlashEnd: false,
    keepsSyncValue: false,
  }),
};

const C5: ChipModel = {
  ...C6,
  family: 'ESP32-C5',
  chipId: 23,
  magic: 0x5fd1406f,
  revision: 100,
  crystalMHz: 48,
  bootloaderOffset: 0x2000,
  uartDivider: { address: 0x60000014, value: divider },
  watchdog: lowPowerWatchdog(0x600b1c00),
  securityInfo: { lastKeyPurpose: 0x13, ecoVersion: 2 },
  fuses: macBlock(0x600b4844, (major, minor) => ({ 2: 0x200 | (major << 4) | minor }), {
    0x60096110: 48 << 24,
  }),
  rom: rom(banner('esp32c5-eco2-20250121', 'Jan 21 2025'), {
    downloadBoot: downloadBoot('0x8', 'UART0/USB'),
    softwareResetReason: 'RTC_SW_HPSYS',
    loadFault: null,
    keepsSyncValue: false,
    assumedCrystalMHz: () => 48,
  }),
};

const C61: ChipModel = {
  ...C6,
  family: 'ESP32-C61',
  chipId: 20,
  magic: 0x7211606f,
  revision: 102,
  watchdog: lowPowerWatchdog(0x600b1c00),
  securityInfo: { lastKeyPurpose: 0x10, ecoVersion: 3 },
  fuses: macBlock(0x600b4844, (major, minor) => ({ 2: 0x100 | (major << 4) | minor })),
  rom: rom(banner('esp32c61-eco3-20250228', 'Feb 28 2025'), {
    softwareResetReason: 'RTC_SW_HPSYS',
    loadFault: null,
  }),
};

const P4: ChipModel = {
  family: 'ESP32-P4',
  chipId: 18,
  magic: 0,
  revision: 301,
  crystalMHz: 40,
  bootloaderOffset: 0x2000,
  mapped: [[0x40000000, 0x50130000]],
  instructionRam: [0x4ff00000, 0x4ffc0000],
  spi: spiAt(0x5008d000),
  watchdog: lowPowerWatchdog(0x50116000),
  forcedDownload: { address: 0x50110008, mask: 4 },
  securityInfo: { lastKeyPurpose: 0x13, ecoVersion: 5 },
  fuses: macBlock(0x5012d044, (major, minor) => ({
    2: ((major >> 2) << 23) | ((major & 3) << 4) | minor,
  })),
  rom: rom(banner('esp32p4-eco5-20250430', 'Apr 30 2025'), {
    downloadBoot: uartBoot('0x302'),
    softwareResetReason: 'SW_SYS_RESET',
  }),
};

/** A made-up chip that speaks the protocol under an id that nobody knows. */
export const UNKNOWN_FAMILY = 'ESP32-X9';

const UNKNOWN: ChipModel = {
  ...C6,
  family: UNKNOWN_FAMILY,
  chipId: 99,
  magic: 0x1234506f,
  rom: rom(banner('esp32x9-20300101', 'Jan  1 2030')),
};

const MODELS = [ESP8266, ESP32, S2, S3, C2, C3, C5, C6, C61, H2, P4];

export const SIM_FAMILIES: readonly string[] = MODELS.map((model) => model.family);

export function modelOf(family: string): ChipModel {
  const model = [...MODELS, UNKNOWN].find((candidate) => candidate.family === family);
  if (!model) throw new Error(`Cannot simulate "${family}". Try ${SIM_FAMILIES.join(', ')}.`);
  return model;
}
