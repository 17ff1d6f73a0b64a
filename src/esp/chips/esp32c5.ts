import type { Chip } from './chip';
import {
  bits,
  crystalFromUart,
  FLASH_SIZE_CODES,
  fuseBlock,
  lowPowerWatchdogs,
  macIn,
  revisionIn,
  spiAt,
} from './common';

const fuse = fuseBlock(0x600b4844);
const MHZ_ASSUMED_BY_ROM = bits(0x60096110, 30, 24);

export const esp32c5: Chip = {
  family: 'ESP32-C5',
  imageId: 23,
  bootGpio: 28,
  bootloaderOffset: 0x2000,
  flashFreqCodes: { '80m': 0xf, '40m': 0, '20m': 2 },
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(2, 5, 4)], minor: [fuse(2, 3, 0)] }),
  crystalMHz: crystalFromUart(0x60000014),

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32c5.json'),
  stubFails: ({ revision, usbJtag, largeFlash }) => usbJtag || (largeFlash && revision > 102),
  stubReachesLargeFlash: true,

  romInflatesExactly: true,
  romBaudFactor: async (read, crystalMHz) => (await read(MHZ_ASSUMED_BY_ROM)) / crystalMHz,

  spi: spiAt(0x60003000),
  watchdogs: lowPowerWatchdogs(0x600b1c00),
};
