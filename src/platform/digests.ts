import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Md5, Sha256 } from '@/base/bytes';

async function hexDigest(algorithm: CryptoDigestAlgorithm, bytes: Uint8Array): Promise<string> {
  const hash = await digest(algorithm, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const md5: Md5 = (bytes) => hexDigest(CryptoDigestAlgorithm.MD5, bytes);
export const sha256: Sha256 = (bytes) => hexDigest(CryptoDigestAlgorithm.SHA256, bytes);
