/** A seeded xorshift generator of 32-bit words. */
function randomWords(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  };
}

/** Bytes that do not compress. */
export function noise(sizeBytes: number, seed = 1): Uint8Array {
  const next = randomWords(seed);
  const words = new Uint32Array(Math.ceil(sizeBytes / 4));
  for (let i = 0; i < words.length; i++) words[i] = next();
  return new Uint8Array(words.buffer).slice(0, sizeBytes);
}

const REPEATS_IN_256 = 43;
const REPEAT_WINDOW = 2048;

/** Fresh bytes mixed with short repeats. Like compiled code, it deflates to about 0.58. */
export function codeLike(sizeBytes: number, seed = 1): Uint8Array {
  const next = randomWords(seed);
  const bytes = new Uint8Array(sizeBytes);
  let at = 0;
  while (at < sizeBytes) {
    const word = next();
    if (at < 16 || (word & 0xff) >= REPEATS_IN_256) {
      bytes[at++] = word >>> 24;
      continue;
    }
    const distance = 1 + ((word >>> 16) % Math.min(at, REPEAT_WINDOW));
    const end = Math.min(sizeBytes, at + 4 + ((word >>> 8) & 7));
    for (; at < end; at++) bytes[at] = bytes[at - distance];
  }
  return bytes;
}
