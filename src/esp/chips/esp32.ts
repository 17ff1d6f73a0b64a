import { hasOddParity, type ReadBits } from '@/esp/wire/registers';

import type { Chip } from './chip';
import { bits, crystalFromUart, FLASH_FREQ_CODES, FLASH_SIZE_CODES, fuseBlock } from './common';

const fuse = fuseBlock(0x3ff5a000);
const MAJOR_BY_FLAGS: Partial<Record<number, number>> = { 0b001: 1, 0b011: 2, 0b111: 3 };

/** What the ROM takes the crystal for, having timed it against an oscillator that drifts. */
async function measuredMHz(read: ReadBits): Promise<number> {
  const cycles = await read(bits(0x3ff5f06c, 31, 7));
  return (cycles * 15625 * (await read(fuse(4, 7, 0)))) / 40 / 1e6;
}

export const esp32: Chip = {
  family: 'ESP32',
  imageId: 0,
  magic: 0x00f01d83,
  bootGpio: 0,
  bootloaderOffset: 0x1000,
  flashWindows: [
    [0x3f400000, 0x3f800000],
    [0x400d0000, 0x40400000],
  ],
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: (read) => read(fuse(2, 15, 0), fuse(1, 31, 0)),
  async revision(read) {
    const major = MAJOR_BY_FLAGS[await read(bits(0x3ff6607c, 31), fuse(5, 20), fuse(3, 15))] ?? 0;
    return major * 100 + (await read(fuse(5, 25, 24)));
  },
  async crystalMHz(read, uart) {
    if (!uart.stubRunning) return crystalFromUart(0x3ff40014)(read, uart);
    // The stub runs the UART from the PLL, so its divider says nothing of the crystal.
    const measured = await measuredMHz(read);
    if (measured === 0) return null;
    return measured > 33 ? 40 : 26;
  },
  security: async (read) => ({
    secureBoot: (await read(fuse(6, 5, 4))) !== 0,
    flashEncryption: hasOddParity(await read(fuse(0, 26, 20))),
    secureDownload: false,
  }),

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32.json'),

  romSafePayload: 128,
  romHasShortBegin: true,
  romBaudFactor: async (read, crystalMHz) => (await measuredMHz(read)) / crystalMHz,
  async romFlashPins(read) {
    const pads = [fuse(3, 8, 4), fuse(5, 19, 15), fuse(5, 14, 10), fuse(5, 9, 5), fuse(5, 4, 0)];
    let pins = 0;
    for (const pad of pads) pins = (pins << 6) | (await read(pad));
    return pins;
  },

  spi: {
    command: 0x3ff42000,
    user: 0x3ff4201c,
    user2: 0x3ff42024,
    readLength: 0x3ff4202c,
    readLengthShift: 0,
    data: 0x3ff42080,
  },
};
