import type { Chip } from './chip';
import {
  bits,
  FLASH_FREQ_CODES,
  FLASH_SIZE_CODES,
  fuseBlock,
  macIn,
  revisionIn,
  rtcWatchdogs,
  spiAt,
} from './common';

const fuse = fuseBlock(0x3f41a044);

export const esp32s2: Chip = {
  family: 'ESP32-S2',
  imageId: 2,
  magic: 0x000007c6,
  bootGpio: 0,
  bootloaderOffset: 0x1000,
  flashWindows: [
    [0x3f000000, 0x3f3f0000],
    [0x40080000, 0x40b80000],
  ],
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(3, 19, 18)], minor: [fuse(3, 20), fuse(4, 6, 4)] }),
  crystalMHz: 40,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32s2.json'),

  spi: spiAt(0x3f402000),
  watchdogs: rtcWatchdogs(0x3f408094),
  forcedDownload: bits(0x3f408128, 0),
};
