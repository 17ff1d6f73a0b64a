// Addresses are from ESP-IDF's `soc` headers and `esp_rom` linker scripts, and ESP8266_RTOS_SDK.

/** What an ESP-IDF bootloader needs to know about an app. */
export interface AppLayout {
  chipId: number;
  /** Where flash appears as data and as code. Pages differ, as most chips have one page table. */
  dataPage: number;
  codePage: number;
}

/** The macros that `hello/board.c` reads. */
interface BoardMacros {
  UART_BASE: number;
  /** Where the UART queue is written, if that is not `UART_BASE`. */
  UART_FIFO?: number;
  /** One of these two is given where the boot log may leave the UART at 74880 baud. */
  UART_CLOCK_MHZ?: number;
  CRYSTAL_MHZ_REG?: number;
  /** The USB-Serial/JTAG port. */
  USB_BASE?: number;
  WATCHDOG_CONFIG: number;
  WATCHDOG_LOCK?: number;
  /** Xtensa: the clock that the program starts with. */
  CPU_MHZ?: number;
  /** RISC-V: the ROM's `ets_delay_us`. */
  ROM_DELAY_US?: number;
}

export interface Target {
  family: string;
  core: 'xtensa' | 'riscv';
  codeRam: number;
  dataRam: number;
  /** Absent on the ESP8266, whose ROM starts the image itself. */
  app?: AppLayout;
  macros: BoardMacros;
}

const C6_MEMORY = { core: 'riscv', codeRam: 0x40800000, dataRam: 0x40801000 } as const;
const C6_PAGES = { dataPage: 0x42010000, codePage: 0x42000000 };
const C6_MACROS: BoardMacros = {
  UART_BASE: 0x60000000,
  USB_BASE: 0x6000f000,
  WATCHDOG_CONFIG: 0x600b1c00,
  WATCHDOG_LOCK: 0x600b1c18,
  ROM_DELAY_US: 0x40000040,
};

export const TARGETS: readonly Target[] = [
  {
    family: 'ESP8266',
    core: 'xtensa',
    codeRam: 0x40100000,
    dataRam: 0x3ffe8000,
    // The ROM runs everything at twice the crystal, which is 26 MHz on the common modules.
    macros: { UART_BASE: 0x60000000, UART_CLOCK_MHZ: 52, WATCHDOG_CONFIG: 0x60000900, CPU_MHZ: 52 },
  },
  {
    family: 'ESP32',
    core: 'xtensa',
    codeRam: 0x40080000,
    dataRam: 0x3ffb0000,
    app: { chipId: 0, dataPage: 0x3f400000, codePage: 0x400d0000 },
    macros: {
      UART_BASE: 0x3ff40000,
      UART_FIFO: 0x60000000,
      WATCHDOG_CONFIG: 0x3ff4808c,
      WATCHDOG_LOCK: 0x3ff480a4,
      CPU_MHZ: 80,
    },
  },
  {
    family: 'ESP32-S2',
    core: 'xtensa',
    codeRam: 0x40028000,
    dataRam: 0x3ffb9000,
    app: { chipId: 2, dataPage: 0x3f000000, codePage: 0x40080000 },
    macros: {
      UART_BASE: 0x3f400000,
      UART_FIFO: 0x60000000,
      WATCHDOG_CONFIG: 0x3f408094,
      WATCHDOG_LOCK: 0x3f4080ac,
      CPU_MHZ: 80,
    },
  },
  {
    family: 'ESP32-S3',
    core: 'xtensa',
    codeRam: 0x40378000,
    dataRam: 0x3fc89000,
    app: { chipId: 9, dataPage: 0x3c010000, codePage: 0x42000000 },
    macros: {
      UART_BASE: 0x60000000,
      USB_BASE: 0x60038000,
      WATCHDOG_CONFIG: 0x60008098,
      WATCHDOG_LOCK: 0x600080b0,
      CPU_MHZ: 80,
    },
  },
  {
    family: 'ESP32-C2',
    core: 'riscv',
    codeRam: 0x40380000,
    dataRam: 0x3fca1000,
    app: { chipId: 12, dataPage: 0x3c010000, codePage: 0x42000000 },
    macros: {
      UART_BASE: 0x60000000,
      CRYSTAL_MHZ_REG: 0x600080ac,
      WATCHDOG_CONFIG: 0x60008084,
      WATCHDOG_LOCK: 0x6000809c,
      ROM_DELAY_US: 0x40000044,
    },
  },
  {
    family: 'ESP32-C3',
    core: 'riscv',
    codeRam: 0x40380000,
    dataRam: 0x3fc81000,
    app: { chipId: 5, dataPage: 0x3c010000, codePage: 0x42000000 },
    macros: {
      UART_BASE: 0x60000000,
      USB_BASE: 0x60043000,
      WATCHDOG_CONFIG: 0x60008090,
      WATCHDOG_LOCK: 0x600080a8,
      ROM_DELAY_US: 0x40000050,
    },
  },
  {
    family: 'ESP32-C5',
    ...C6_MEMORY,
    app: { chipId: 23, ...C6_PAGES },
    macros: { ...C6_MACROS, ROM_DELAY_US: 0x4000003c },
  },
  {
    family: 'ESP32-C6',
    ...C6_MEMORY,
    app: { chipId: 13, ...C6_PAGES },
    macros: C6_MACROS,
  },
  {
    family: 'ESP32-C61',
    ...C6_MEMORY,
    app: { chipId: 20, ...C6_PAGES },
    macros: { ...C6_MACROS, ROM_DELAY_US: 0x4000003c },
  },
  {
    family: 'ESP32-H2',
    ...C6_MEMORY,
    app: { chipId: 16, ...C6_PAGES },
    macros: { ...C6_MACROS, WATCHDOG_LOCK: 0x600b1c1c },
  },
  {
    family: 'ESP32-P4',
    core: 'riscv',
    // Free on every revision: from v3 the cache lies below it, before v3 the bootloader above.
    codeRam: 0x4ff20000,
    dataRam: 0x4ff21000,
    app: { chipId: 18, dataPage: 0x40010000, codePage: 0x40000000 },
    macros: {
      UART_BASE: 0x500ca000,
      USB_BASE: 0x500d2000,
      WATCHDOG_CONFIG: 0x50116000,
      WATCHDOG_LOCK: 0x50116018,
      ROM_DELAY_US: 0x4fc0003c,
    },
  },
];

/** `ESP32-C3` is built as `esp32c3.bin`. */
export function fileStem({ family }: Target): string {
  return family.toLowerCase().replace('-', '');
}
