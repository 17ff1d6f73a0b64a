import { createHash } from 'node:crypto';

/** expo-crypto's native half only, so that the algorithm names and lengths stay its own. */
export default {
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};
