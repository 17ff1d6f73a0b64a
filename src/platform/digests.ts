import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Md5, Sha256 } from '@/base/bytes';

async function hexDigest(algorithm: CryptoDigestAlgorithm, bytes: Uint8Array): Promise<string> {
  const hash = await digest(algorithm, bytes as Uint8Array<ArrayBuffer>);
  return bytesToHex(new Uint8Array(hash));
}

export const md5: Md5 = (bytes) => hexDigest(CryptoDigestAlgorithm.MD5, bytes);
export const sha256: Sha256 = (bytes) => hexDigest(CryptoDigestAlgorithm.SHA256, bytes);
