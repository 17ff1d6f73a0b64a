import { MIB } from '@/base/bytes';
import { factoryFlash, type FlashPart, updatedFlash } from '@dev/images';

import type { BoardOptions } from './boardOptions';
import { UNKNOWN_FAMILY } from './chip/models';

export type Preset = Omit<BoardOptions, 'clock' | 'contents'> & {
  /** `factoryFlash` unless given. */
  holds?: (family: string) => FlashPart[];
};

const nothing = (): FlashPart[] => [];

/** A healthy board of each family, on a bridge that it is commonly sold with. */
export const FAMILY_PRESETS: Record<string, Preset> = {
  ESP32: { family: 'ESP32' },
  ESP8266: { family: 'ESP8266', bridge: 'ch34x' },
  'ESP32-S2': { family: 'ESP32-S2' },
  'ESP32-S3': { family: 'ESP32-S3', flashSizeBytes: 8 * MIB },
  'ESP32-C2': { family: 'ESP32-C2', bridge: 'ftdi', flashSizeBytes: 2 * MIB },
  'ESP32-C3': { family: 'ESP32-C3', bridge: 'ch34x' },
  'ESP32-C5': { family: 'ESP32-C5' },
  'ESP32-C6': { family: 'ESP32-C6', bridge: 'usb-jtag', flashSizeBytes: 8 * MIB },
  'ESP32-C61': { family: 'ESP32-C61' },
  'ESP32-H2': { family: 'ESP32-H2', bridge: 'usb-jtag' },
  'ESP32-P4': { family: 'ESP32-P4', flashSizeBytes: 16 * MIB },
};

export const CASE_PRESETS: Record<string, Preset> = {
  Blank: { family: 'ESP32', holds: nothing },
  OTA: { family: 'ESP32', holds: updatedFlash },
  'No app': { family: 'ESP32', holds: (family) => factoryFlash(family).slice(0, -1) },
  'No auto-reset': { family: 'ESP32', bridge: 'ftdi', autoReset: false },
  'Slow reset': { family: 'ESP32', autoReset: 'slow' },
  'Native USB': { family: 'ESP32-S3', bridge: 'usb-jtag', flashSizeBytes: 8 * MIB },
  'USB-OTG': { family: 'ESP32-S2', bridge: 'usb-otg' },
  Secured: { family: 'ESP32', security: { secureBoot: true, flashEncryption: true } },
  'Secure download': {
    family: 'ESP32-C3',
    security: { secureBoot: true, flashEncryption: true, secureDownload: true },
  },
  'Unknown chip': { family: UNKNOWN_FAMILY, holds: nothing },
  'Unknown flash': { family: 'ESP32', flashId: 0xffffff },
};

/** The one preset that is not a board. */
export const NO_SERIAL_PRESET = 'No serial port';

export function presetOptions(name: string): Omit<BoardOptions, 'clock'> {
  const presets = { ...FAMILY_PRESETS, ...CASE_PRESETS };
  if (!Object.hasOwn(presets, name)) {
    const names = [...Object.keys(presets), NO_SERIAL_PRESET].join(', ');
    throw new Error(`No board is called "${name}". Choose from: ${names}.`);
  }
  const { holds = factoryFlash, ...options } = presets[name];
  return { ...options, contents: holds(options.family) };
}
