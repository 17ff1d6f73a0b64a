import { KIB, MIB } from '@/base/bytes';

export const FLASH_MODES = ['keep', 'qio', 'qout', 'dio', 'dout'] as const;

// prettier-ignore
export const FLASH_FREQS = ['keep', '80m', '60m', '48m', '40m', '30m', '26m', '24m', '20m', '16m', '15m', '12m'] as const;

// prettier-ignore
export const FLASH_SIZES = ['keep', '256KB', '512KB', '1MB', '2MB', '4MB', '8MB', '16MB', '32MB', '64MB', '128MB'] as const;

export type FlashMode = (typeof FLASH_MODES)[number];
export type FlashFreq = (typeof FLASH_FREQS)[number];
export type FlashSize = (typeof FLASH_SIZES)[number];

/** What to write into the bootloader's header, in esptool's words. */
export interface FlashOptions {
  flashMode: FlashMode;
  flashFreq: FlashFreq;
  flashSize: FlashSize;
}

export const KEEP_OPTIONS: FlashOptions = {
  flashMode: 'keep',
  flashFreq: 'keep',
  flashSize: 'keep',
};

/** Null for `keep`. */
export function flashSizeInBytes(size: FlashSize): number | null {
  if (size === 'keep') return null;
  return parseInt(size, 10) * (size.endsWith('KB') ? KIB : MIB);
}
