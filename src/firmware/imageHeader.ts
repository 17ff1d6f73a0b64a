import { viewOf } from '@/base/bytes';
import { chipByFamily, chipByImageId } from '@/esp/chips';
import type { Chip } from '@/esp/chips/chip';

import { hasMagic, textField } from './fields';
import { FLASH_SIZES, flashSizeInBytes } from './flashOptions';

/** Enough of an image for its header and its app's name and version. */
export const IMAGE_HEAD_BYTES = 0x70;

export const MODE_BYTE = 2;
export const SIZE_AND_FREQ_BYTE = 3;
export const MODE_CODES = { qio: 0, qout: 1, dio: 2, dout: 3 } as const;

const IMAGE_MAGIC = 0xe9;
const MAX_SEGMENTS = 16;
const MAX_MODE_CODE = 5;
const ESP8266_HEADER_BYTES = 8;
const ESP32_HEADER_BYTES = 24;
const ESP8266_MEMORY = { start: 0x3ffe8000, end: 0x40300000 };
const NO_MAX_REVISION = 0xffff;

export interface AppName {
  projectName?: string;
  version?: string;
}

export interface ImageHeader {
  /** Undefined if it was built for a chip that Bootpin does not know. */
  chip: Chip | undefined;
  headerBytes: number;
  segmentCount: number;
  modeCode: number;
  flashSizeBytes: number | null;
  /** The chip revisions that it runs on, as major × 100 + minor. */
  revisions: { min: number; max: number };
  hasSha256: boolean;
  /** Null without an app descriptor. */
  app: AppName | null;
}

/** The header of the bootloader or app that `head` begins with, if it begins with one. */
export function parseImageHeader(head: Uint8Array): ImageHeader | null {
  if (head.length < ESP32_HEADER_BYTES || head[0] !== IMAGE_MAGIC) return null;
  const segmentCount = head[1];
  const modeCode = head[MODE_BYTE];
  if (segmentCount < 1 || segmentCount > MAX_SEGMENTS || modeCode > MAX_MODE_CODE) return null;

  // An ESP8266 image has its first load address where the later chips keep pin settings.
  const view = viewOf(head);
  const thirdWord = view.getUint32(8, true);
  const isEsp8266 = thirdWord >= ESP8266_MEMORY.start && thirdWord < ESP8266_MEMORY.end;
  const imageId = view.getUint16(12, true);
  if (!isEsp8266 && (imageId > 0xff || head[23] > 1)) return null;

  const chip = isEsp8266 ? chipByFamily('ESP8266') : chipByImageId(imageId);
  const sizeCode = head[SIZE_AND_FREQ_BYTE] >> 4;
  const size = FLASH_SIZES.find((name) => chip?.flashSizeCodes[name] === sizeCode);
  return {
    chip,
    headerBytes: isEsp8266 ? ESP8266_HEADER_BYTES : ESP32_HEADER_BYTES,
    segmentCount,
    modeCode,
    flashSizeBytes: size ? flashSizeInBytes(size) : null,
    revisions: isEsp8266 ? { min: 0, max: Infinity } : revisionsOf(view, chip),
    hasSha256: !isEsp8266 && head[23] === 1,
    app: appNameOf(head),
  };
}

/** `weather-station 2.4.1`. Empty for an app that names neither. */
export function appTitle({ projectName, version }: AppName): string {
  return [projectName, version].filter(Boolean).join(' ');
}

/** Some RISC-V ROMs run such code straight from flash, with no bootloader. */
export function isDirectBoot(head: Uint8Array): boolean {
  return hasMagic(head, 0, '\x1d\x04\xdb\xae'.repeat(2));
}

function revisionsOf(header: DataView, chip: Chip | undefined): ImageHeader['revisions'] {
  const min = header.getUint16(15, true);
  const max = header.getUint16(17, true);
  if (max === 0 || (max === NO_MAX_REVISION && min === 0)) {
    // Older builds have one byte: the major revision, or on the C3 the minor one.
    return { min: header.getUint8(14) * (chip?.family === 'ESP32-C3' ? 1 : 100), max: Infinity };
  }
  return { min, max: max === NO_MAX_REVISION ? Infinity : max };
}

function appNameOf(head: Uint8Array): AppName | null {
  if (!hasMagic(head, 0x20, '\x32\x54\xcd\xab')) return null;
  const version = textField(head, 0x30, 32);
  const projectName = textField(head, 0x50, 32);
  // Every sketch carries the name and version of the tool that built Arduino's libraries.
  if (projectName.endsWith('arduino-lib-builder')) return { projectName: 'Arduino sketch' };
  return { ...(projectName && { projectName }), ...(version && { version }) };
}
