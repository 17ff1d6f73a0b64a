import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

/** `magic` holds one byte in each character. */
export function hasMagic(bytes: Uint8Array, offset: number, magic: string): boolean {
  return [...magic].every((character, i) => bytes[offset + i] === character.charCodeAt(0));
}

/** A fixed-width C string, without whatever could not be shown. */
export function textField(bytes: Uint8Array, offset: number, width: number): string {
  const field = bytes.subarray(offset, offset + width);
  const end = field.findIndex((byte) => byte < 0x20 || byte === 0xff);
  return strFromU8(end < 0 ? field : field.subarray(0, end)).trim();
}

/** CRC-32 with the start value that ESP-IDF gives it in otadata and NVS. */
export function idfCrc32(bytes: Uint8Array): number {
  return crc32(bytes, -1) >>> 0;
}
