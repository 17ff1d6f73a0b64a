import type { Chip } from './chip';
import { crystalFromUart, FLASH_FREQ_CODES, fuseBlock } from './common';

const fuse = fuseBlock(0x3ff00050);

export const esp8266: Chip = {
  family: 'ESP8266',
  imageId: null,
  magic: 0xfff0c101,
  bootGpio: 0,
  bootloaderOffset: 0,
  flashWindows: [[0x40200000, 0x40300000]],
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: { '512KB': 0, '256KB': 1, '1MB': 2, '2MB': 3, '4MB': 4, '8MB': 8, '16MB': 9 },

  async mac(read) {
    // Early chips store only which of Espressif's two prefixes is theirs.
    const prefix =
      (await read(fuse(3, 23, 0))) || ((await read(fuse(1, 23, 16))) ? 0xacd074 : 0x18fe34);
    return prefix * 2 ** 24 + (await read(fuse(1, 15, 0), fuse(0, 31, 24)));
  },
  crystalMHz: crystalFromUart(0x60000014, 2),
  security: async () => ({ secureBoot: false, flashEncryption: false, secureDownload: false }),

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp8266.json'),
  stubChangesBaudOnce: true,
  romCannotFlash: true,

  spi: {
    command: 0x60000200,
    user: 0x6000021c,
    user2: 0x60000224,
    readLength: 0x60000220,
    readLengthShift: 8,
    data: 0x60000240,
  },
};
