import type { Chip } from './chip';
import { FLASH_SIZE_CODES, fuseBlock, lowPowerWatchdogs, macIn, revisionIn, spiAt } from './common';

const fuse = fuseBlock(0x600b0844);

export const esp32h2: Chip = {
  family: 'ESP32-H2',
  imageId: 16,
  bootGpio: 9,
  bootloaderOffset: 0,
  flashFreqCodes: { '48m': 0xf, '24m': 0, '16m': 1, '12m': 2 },
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(3, 22, 21)], minor: [fuse(3, 20, 18)] }),
  crystalMHz: 32,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32h2.json'),
  stubFails: ({ usbJtag }) => usbJtag,

  romInflatesExactly: true,

  spi: spiAt(0x60003000),
  watchdogs: lowPowerWatchdogs(0x600b1c00, { lockOffset: 0x1c, canRestart: false }),
};
