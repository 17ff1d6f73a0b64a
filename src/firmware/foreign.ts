import { strFromU8 } from 'fflate';

import { hasMagic } from './fields';

const SNIFF_BYTES = 1024;
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0c, 0x0d];

/** HTML, a server's XML error, the archive that Chrome saves, or GitHub's page data. */
const WEB_PAGE =
  /^(<(!doctype|!--|\?xml|(html|head|body|meta|script|title)\b)|From: <Saved by |\{"payload":)/i;
const LFS_POINTER = /^version https:\/\/git-lfs/;
const HEX_RECORD = /^:([0-9a-f]{2}){5,}[ \t]*([\r\n]|$)/i;

/** Why a file that people mistake for firmware cannot be flashed, and which file to get. */
export function refusalFor(bytes: Uint8Array): string | null {
  if (hasMagic(bytes, 0, '\x7fELF')) {
    return 'This is an ELF file, which is for debuggers. Get the .bin file from the same build.';
  }
  if (hasMagic(bytes, 0, 'UF2\n')) {
    return 'This is a UF2 file, which is for copying onto a board’s USB drive. Get the .bin file of the same release.';
  }
  const text = openingText(bytes);
  if (WEB_PAGE.test(text)) {
    return 'This is a saved web page, not firmware. Open the page again and use its Download or Raw button to get the .bin file.';
  }
  if (LFS_POINTER.test(text)) {
    return 'This is a Git LFS pointer, not the firmware itself. Get the .bin file with the Download button on its page, or from the project’s releases.';
  }
  if (HEX_RECORD.test(text)) {
    return 'This is an Intel HEX file, which is text. Get the .bin file from the same build.';
  }
  return null;
}

export function containerOf(bytes: Uint8Array): 'zip' | 'gzip' | null {
  if (hasMagic(bytes, 0, 'PK\x03\x04') || hasMagic(bytes, 0, 'PK\x05\x06')) return 'zip';
  return hasMagic(bytes, 0, '\x1f\x8b\x08') ? 'gzip' : null;
}

/** How a text file begins, past any byte order mark and blank lines. Empty for binary data. */
function openingText(bytes: Uint8Array): string {
  let head = bytes.subarray(hasMagic(bytes, 0, '\xef\xbb\xbf') ? 3 : 0, SNIFF_BYTES);
  const isUtf16 = hasMagic(bytes, 0, '\xff\xfe') || hasMagic(bytes, 0, '\xfe\xff');
  if (isUtf16) head = head.subarray(2).filter((byte) => byte !== 0);
  const isText = head.every((byte) => byte >= 0x20 || WHITESPACE_BYTES.includes(byte));
  return isText ? strFromU8(head, true).trimStart() : '';
}
