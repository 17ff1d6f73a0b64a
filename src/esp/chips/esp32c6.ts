import type { Chip } from './chip';
import { FLASH_SIZE_CODES, fuseBlock, lowPowerWatchdogs, macIn, revisionIn, spiAt } from './common';

const fuse = fuseBlock(0x600b0844);

export const esp32c6: Chip = {
  family: 'ESP32-C6',
  imageId: 13,
  bootGpio: 9,
  bootloaderOffset: 0,
  flashFreqCodes: { '80m': 0, '40m': 0, '20m': 2 },
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(3, 23, 22)], minor: [fuse(3, 21, 18)] }),
  crystalMHz: 40,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32c6.json'),

  romInflatesExactly: true,

  spi: spiAt(0x60003000),
  // A watchdog reset can freeze its USB port.
  watchdogs: lowPowerWatchdogs(0x600b1c00, { canRestart: false }),
};
