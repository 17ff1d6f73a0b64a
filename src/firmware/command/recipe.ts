import { MIB, SECTOR_SIZE } from '@/base/bytes';
import {
  FLASH_FREQS,
  FLASH_MODES,
  FLASH_SIZES,
  KEEP_OPTIONS,
  type FlashOptions,
} from '@/firmware/flashOptions';

import { baseName } from './paths';

export const MAX_PARTS = 256;
const LARGEST_FLASH_BYTES = 128 * MIB;

export interface NamedPart {
  /** NaN where the recipe's `problem` says what is wrong with it. */
  offset: number;
  /** As the recipe spells it. */
  path: string;
  md5?: string;
}

/** What a command or layout file says to write, before any file has been looked for. */
export interface Recipe<Part extends NamedPart = NamedPart> {
  name?: string;
  chipFamily?: string;
  /** Which kind of USB socket the build is for, where a release has one for each. */
  link?: 'uart' | 'cdc';
  options: FlashOptions;
  eraseAll: boolean;
  parts: Part[];
  /** Why it cannot be used. */
  problem?: string;
  /** The problem is only that the addresses are given somewhere else. */
  isVague?: boolean;
  warnings: string[];
}

export function emptyRecipe(): Recipe<never> {
  return { options: KEEP_OPTIONS, eraseAll: false, parts: [], warnings: [] };
}

/** Addresses read as esptool reads them: hex with `0x`, otherwise decimal. Nothing is rounded. */
export function addPart(recipe: Recipe, address: string, path: string, md5?: string): void {
  const offset = /^(0x[0-9a-f]+|\d+)$/i.test(address.trim()) ? Number(address) : NaN;
  const fault = addressFault(address, offset);
  if (fault) recipe.problem ??= `The address of ${baseName(path)}, ${address}, ${fault}`;
  if (recipe.parts.length < MAX_PARTS) recipe.parts.push({ offset, path, ...(md5 && { md5 }) });
  else recipe.problem ??= `It lists more than ${MAX_PARTS} files.`;
}

function addressFault(address: string, offset: number): string | null {
  if (Number.isNaN(offset)) return 'is not a whole number such as 0x8000 or 32768.';
  if (offset >= LARGEST_FLASH_BYTES) return 'is beyond any flash chip.';
  if (offset % SECTOR_SIZE === 0) return null;
  return `is not 4 KiB aligned.${/x/i.test(address) ? '' : ' Without 0x it counts as decimal.'}`;
}

export function refuseEncryption(recipe: Recipe, askedBy: string): void {
  recipe.isVague = false;
  recipe.problem = `It asks for an encrypted write (${askedBy}), which Bootpin cannot do. Flash this board with esptool.`;
}

const CHOICES = { flashMode: FLASH_MODES, flashFreq: FLASH_FREQS, flashSize: FLASH_SIZES };

export function setOption(recipe: Recipe, option: keyof FlashOptions, text: string): void {
  const wanted = text.trim().toLowerCase();
  const value = CHOICES[option].find((choice) => choice.toLowerCase() === wanted);
  recipe.options = { ...recipe.options, [option]: value ?? 'keep' };
  if (!value && wanted !== 'detect') {
    recipe.warnings.push(`Bootpin has no flash setting “${text}”, so the file’s own is kept.`);
  }
}

/** `esp32c3` and `ESP32-C3` both give `ESP32-C3`; `auto` gives nothing. */
export function familyNamed(text: string | undefined): string | undefined {
  const [, base, variant] =
    /^(ESP32|ESP8266)[-_ ]?([A-Z]\d+)?/.exec(text?.trim().toUpperCase() ?? '') ?? [];
  return variant ? `${base}-${variant}` : base;
}
