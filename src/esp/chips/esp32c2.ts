import type { Chip } from './chip';
import { crystalFromUart, FLASH_SIZE_CODES, fuseBlock, macIn, revisionIn, spiAt } from './common';

const fuse = fuseBlock(0x60008840);

export const esp32c2: Chip = {
  family: 'ESP32-C2',
  imageId: 12,
  bootGpio: 9,
  bootloaderOffset: 0,
  flashFreqCodes: { '60m': 0xf, '30m': 0, '20m': 1, '15m': 2 },
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(1, 21, 20)], minor: [fuse(1, 19, 16)] }),
  crystalMHz: crystalFromUart(0x60000014),

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32c2.json'),
  stubFails: ({ revision }) => revision === 0,

  // The ROM takes every crystal for 40 MHz.
  romBaudFactor: async (_read, crystalMHz) => 40 / crystalMHz,

  spi: spiAt(0x60002000),
};
