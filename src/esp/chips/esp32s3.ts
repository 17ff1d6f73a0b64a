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

const fuse = fuseBlock(0x60007044);
const fusedRevision = revisionIn({
  major: [fuse(5, 25, 24)],
  minor: [fuse(5, 23), fuse(3, 20, 18)],
});

export const esp32s3: Chip = {
  family: 'ESP32-S3',
  imageId: 9,
  bootGpio: 0,
  bootloaderOffset: 0,
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  async revision(read) {
    // v0.0 used the major's bits for something else. Its eFuse block has version 1.1.
    const isFirstSilicon =
      (await read(fuse(3, 20, 18))) === 0 &&
      (await read(fuse(3, 26, 24))) === 1 &&
      (await read(bits(0x6000706c, 1, 0))) === 1;
    return isFirstSilicon ? 0 : fusedRevision(read);
  },
  crystalMHz: 40,

  stub: () => require('esptool-js/lib/targets/stub_flasher/esp32s3.json'),
  stubReachesLargeFlash: true,

  romInflatesExactly: true,

  spi: spiAt(0x60002000),
  watchdogs: rtcWatchdogs(0x60008098),
  forcedDownload: bits(0x6000812c, 0),
};
