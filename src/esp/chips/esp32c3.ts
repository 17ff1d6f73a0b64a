import type { Chip } from './chip';
import {
  FLASH_FREQ_CODES,
  FLASH_SIZE_CODES,
  fuseBlock,
  macIn,
  revisionIn,
  rtcWatchdogs,
  spiAt,
} from './common';

const fuse = fuseBlock(0x60008844);

export const esp32c3: Chip = {
  family: 'ESP32-C3',
  imageId: 5,
  bootGpio: 9,
  bootloaderOffset: 0,
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(5, 25, 24)], minor: [fuse(5, 23), fuse(3, 20, 18)] }),
  crystalMHz: 40,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32c3.json'),

  romInflatesExactly: true,

  spi: spiAt(0x60002000),
  watchdogs: rtcWatchdogs(0x60008090),
};
