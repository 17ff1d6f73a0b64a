import type { Registers } from '@/esp/wire/registers';

import type { Chip } from './chip';
import {
  bits,
  FLASH_FREQ_CODES,
  FLASH_SIZE_CODES,
  fuseBlock,
  lowPowerWatchdogs,
  macIn,
  revisionIn,
  spiAt,
} from './common';

const fuse = fuseBlock(0x5012d044);

const ROM_POWERS_FLASH = bits(0x5012d034, 16);
const PAD_POWER = 0x5011010c;
const LDO_CURRENT_LIMIT = bits(0x501151bc, 27);
const LDO_OVERRIDE = bits(0x501151b8, 7);
const LDO_TARGET = bits(0x501151b8, 30, 23);
const FLASH_FORCED_ON = bits(0x501153fc, 1, 0);

/** From v3.1 the flash starts without power, to protect 1.8 V parts. */
async function powerFlash(registers: Registers, revision: number): Promise<void> {
  if (revision < 301) return;
  if (revision === 302 && (await registers.readBits(ROM_POWERS_FLASH))) {
    // This ROM fails if it finds the flash already forced on.
    return registers.writeBits(FLASH_FORCED_ON, 0);
  }
  await registers.write(PAD_POWER, 1);
  await registers.settle(10);
  await registers.writeBits(LDO_CURRENT_LIMIT, 1);
  await registers.writeBits(LDO_OVERRIDE, 1);
  await registers.writeBits(FLASH_FORCED_ON, 0b11);
  await registers.writeBits(LDO_CURRENT_LIMIT, 0);
  await registers.writeBits(LDO_TARGET, 0);
  await registers.writeBits(LDO_OVERRIDE, 1);
  await registers.writeBits(LDO_OVERRIDE, 0);
  await registers.settle(2);
}

export const esp32p4: Chip = {
  family: 'ESP32-P4',
  imageId: 18,
  bootGpio: 35,
  bootloaderOffset: 0x2000,
  flashWindows: [[0x40000000, 0x4c000000]],
  flashFreqCodes: FLASH_FREQ_CODES,
  flashSizeCodes: FLASH_SIZE_CODES,

  mac: macIn(fuse),
  revision: revisionIn({ major: [fuse(2, 23), fuse(2, 5, 4)], minor: [fuse(2, 3, 0)] }),
  crystalMHz: 40,

  stub: (revision) =>
    revision < 300
      ? require('esptool-js/lib/targets/stub_flasher/esp32p4-rev1.json')
      : require('esptool-js/lib/targets/stub_flasher/esp32p4.json'),
  stubFails: ({ revision, largeFlash }) => largeFlash && revision > 302,
  stubReachesLargeFlash: true,

  romInflatesExactly: true,

  spi: spiAt(0x5008d000),
  powerFlash,
  watchdogs: lowPowerWatchdogs(0x50116000),
  forcedDownload: bits(0x50110008, 2),
};
