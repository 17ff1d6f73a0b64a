import type { Chip } from './chip';
import { FLASH_SIZE_CODES, fuseBlock, lowPowerWatchdogs, macIn, revisionIn, spiAt } from './common';

const fuse = fuseBlock(0x600b4844);

export const esp32c61: Chip = {
  family: 'ESP32-C61',
  imageId: 20,
  bootGpio: 9,
  bootloaderOffset: 0,
  flashFreqCodes: { '80m': 0xf, '40m': 0, '20m': 2 },
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(2, 5, 4)], minor: [fuse(2, 3, 0)] }),
  crystalMHz: 40,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32c61.json'),
  stubFails: ({ usbJtag, largeFlash }) => usbJtag || largeFlash,

  romInflatesExactly: true,

  spi: spiAt(0x60003000),
  watchdogs: lowPowerWatchdogs(0x600b1c00),
};
