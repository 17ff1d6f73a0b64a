import type { RomTraits, SpiLayout, WatchdogLayout } from './model';

export const panic = (cause: string): string =>
  `Guru Meditation Error: Core 0 panic'ed (${cause})\r\n`;
export const uartBoot = (straps: string): string => `${straps} (UART0_BOOT)\r\nwait uart0 download`;
export const downloadBoot = (straps: string, ports: string): string =>
  `${straps} (DOWNLOAD(${ports}))\r\nwaiting for download`;

export const banner = (version: string, built: string): string =>
  `ESP-ROM:${version}\r\nBuild:${built}\r\n`;

export function rom(bannerText: string, traits: Partial<RomTraits> = {}): RomTraits {
  return {
    banner: bannerText,
    downloadBoot: uartBoot('0x2'),
    powerOnReason: 'POWERON',
    softwareResetReason: 'RTC_SW_SYS_RST',
    loadFault: panic('Load access fault'),
    farewell: 'user code done\r\n',
    rebootsOnFlashEnd: true,
    lastOpcode: 0x14,
    statusLength: 4,
    beginWords: 5,
    keepsSyncValue: true,
    ...traits,
  };
}

export function spiAt(base: number, layout: Partial<SpiLayout> = {}): SpiLayout {
  const atReset = { userAtReset: 0x800000c0, user2AtReset: 0x70000000 };
  const readLength = { offset: 0x28, shift: 0 };
  return { base, user: 0x18, user2: 0x20, data: 0x58, readLength, ...atReset, ...layout };
}

export function rtcWatchdog(config: number): WatchdogLayout {
  const lock = config + 0x18;
  return { config, lock, superConfig: lock + 4, superKey: 0x8f1d312a, superFeedBit: 31 };
}

export function lowPowerWatchdog(config: number, lock = config + 0x18): WatchdogLayout {
  return { config, lock, superConfig: lock + 4, superKey: 0x50d83aa1, superFeedBit: 18 };
}

export const divider = (clockHz: number, baud: number): number => Math.round(clockHz / baud);

export const splitMinorRevision = (major: number, minor: number): Record<number, number> => ({
  3: (minor & 7) << 18,
  5: (major << 24) | ((minor >> 3) << 23),
});
