import type { Identity, Words } from './model';

/** The eFuse words that hold a revision, by their index from the first MAC word. */
type RevisionWords = (major: number, minor: number) => Record<number, number>;

/** The ESP32's ROM times its crystal against an RC clock. Ours is off by enough to matter. */
export const ESP32_CLOCK_DRIFT = 1.05;
const ESP32_RC_TRIM = 0x50;

function macWords(mac: string): { high: number; low: number } {
  const digits = mac.replaceAll(':', '');
  return { high: parseInt(digits.slice(0, 4), 16), low: parseInt(digits.slice(4), 16) };
}

export function macBlock(
  address: number,
  revisionWords: RevisionWords,
  others: Words = {},
): (identity: Identity) => Words {
  return ({ mac, revision }) => {
    const { high, low } = macWords(mac);
    const words: Words = { ...others, [address]: low, [address + 4]: high };
    const burnt = revisionWords(Math.floor(revision / 100), revision % 100);
    for (const [index, bits] of Object.entries(burnt)) words[address + 4 * Number(index)] |= bits;
    return words;
  };
}

export function esp8266Fuses({ mac }: Identity): Words {
  const { high, low } = macWords(mac);
  return {
    0x3ff00050: low << 24,
    0x3ff00054: (low >>> 8) & 0xffff,
    0x3ff0005c: (high << 8) | (low >>> 24),
  };
}

export function esp32Fuses({ mac, revision, crystalMHz, security }: Identity): Words {
  const { high, low } = macWords(mac);
  const major = Math.floor(revision / 100);
  const secureBootBit = major >= 3 ? 1 << 5 : 1 << 4;
  const calibration = (crystalMHz * 1e6 * ESP32_CLOCK_DRIFT * 40) / (15625 * ESP32_RC_TRIM);
  return {
    0x3ff5a000: security.flashEncryption ? 1 << 20 : 0,
    0x3ff5a004: low,
    0x3ff5a008: 0xcc0000 | high,
    0x3ff5a00c: major >= 1 ? 1 << 15 : 0,
    0x3ff5a010: ESP32_RC_TRIM,
    0x3ff5a014: (major >= 2 ? 1 << 20 : 0) | ((revision % 100) << 24),
    0x3ff5a018: security.secureBoot ? secureBootBit : 0,
    0x3ff5f06c: Math.round(calibration) << 7,
    0x3ff6607c: (major >= 3 ? 1 << 31 : 0) | 0x16042000,
  };
}
