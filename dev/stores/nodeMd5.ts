import { createHash } from 'node:crypto';

export async function nodeMd5(bytes: Uint8Array): Promise<string> {
  return createHash('md5').update(bytes).digest('hex');
}

export async function nodeSha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}
