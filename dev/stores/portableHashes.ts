import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export async function portableMd5(bytes: Uint8Array): Promise<string> {
  return bytesToHex(md5(bytes));
}

export async function portableSha256(bytes: Uint8Array): Promise<string> {
  return bytesToHex(sha256(bytes));
}
