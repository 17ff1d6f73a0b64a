import { endOf, viewOf } from '@/base/bytes';
import { ESP8266_APP_OFFSET } from '@/firmware/contents';
import { type Image, isApp, parseImage } from '@/firmware/image';

import type { Program } from '../chip/cpu';
import { halt, type Machine, reboot, type ResetCause } from '../chip/machine';
import { RomLoader } from '../loaders/rom';
import { DEFAULT_BAUD } from '../usb/wire';
import { isSample, runApp } from './apps';
import { runBootloader } from './bootloader';
import { bytesOf, isSound } from './images';
import { hex, Printer } from './printing';

const WAKE_UP_MS = 15;
const RETRY_MS = 350;
const TRIES_BEFORE_RESET = 4;
const FLASH_MODES = ['QIO', 'QOUT', 'DIO', 'DOUT'];

/** What the mask ROM does from a reset on. */
export function* startUp(machine: Machine, cause: ResetCause, download: boolean): Program {
  const { model, identity, wire, faults } = machine;
  const out = new Printer(machine);
  wire.detectsBaud = false;
  wire.setChipBaud(DEFAULT_BAUD * (model.bootBaudFollowsCrystal ? identity.crystalMHz / 40 : 1));
  yield WAKE_UP_MS;
  yield* out.lines(model.rom.banner + resetLine(machine, cause, download));
  if (faults.bootNoise) wire.sendToHost(faults.bootNoise);

  if (download) yield* new RomLoader(machine).run();
  else if (model.family === 'ESP8266') yield* bootEsp8266(machine, out);
  else yield* bootFromFlash(machine, out);
}

function resetLine({ model }: Machine, cause: ResetCause, download: boolean): string {
  if (model.family === 'ESP8266') return `rst cause:2, boot mode:(${download ? 1 : 3},6)\r\n`;
  const reason = {
    power: `0x1 (${model.rom.powerOnReason})`,
    software: `0x3 (${model.rom.softwareResetReason})`,
    brownout: '0xf (BROWNOUT_RST)',
    watchdog: '0x10 (RTCWDT_RTC_RESET)',
    usb: '0x15 (USB_UART_CHIP_RESET)',
  }[cause];
  return `rst:${reason},boot:${download ? model.rom.downloadBoot : '0x13 (SPI_FAST_FLASH_BOOT)'}`;
}

function* bootFromFlash(machine: Machine, out: Printer): Program {
  const { flash, model } = machine;
  const image = parseImage(flash.bytes, model.bootloaderOffset);
  const wordAt = (offset: number): string =>
    hex(viewOf(flash.bytes).getUint32(model.bootloaderOffset + offset, true), 8);
  const complaint = image
    ? yield* complaintAbout(machine, image)
    : `invalid header: 0x${wordAt(0)}`;

  if (image && !complaint) {
    yield* out.lines(
      'SPIWP:0xee',
      `mode:${FLASH_MODES[image.header.modeCode] ?? 'SLOW_READ'}, clock div:2`,
      ...image.segments.map((part) => `load:0x${hex(part.loadAddress)},len:${part.sizeBytes}`),
      `entry 0x${wordAt(4)}`,
    );
    return yield* runBootloader(machine, out);
  }
  for (let tries = 0; tries < TRIES_BEFORE_RESET; tries++) {
    yield* out.lines(complaint);
    yield RETRY_MS;
  }
  yield* reboot(machine, 'software');
}

/** Empty if the ROM would start this bootloader. */
function* complaintAbout(machine: Machine, image: Image): Program<string> {
  const { chipId, family } = machine.model;
  const bytes = bytesOf(machine, image);
  if (image.header.chip?.family !== family) {
    const found = viewOf(bytes).getUint16(12, true);
    return `Invalid chip id. Expected ${chipId} read ${found}. Bootloader for wrong chip?`;
  }
  if (isApp(image)) return "Invalid image block, can't boot.\r\nets_main.c 333";
  return (yield* isSound(bytes)) ? '' : 'csum err\r\nets_main.c 371';
}

function* bootEsp8266(machine: Machine, out: Printer): Program {
  const { bytes } = machine.flash;
  const image = parseImage(bytes, 0);
  if (image?.header.chip?.family !== 'ESP8266') return yield* halt(machine, 'ets_main.c \r\n');

  yield* out.lines(
    ...image.segments.map(
      (part) => `load 0x${hex(part.loadAddress)}, len ${part.sizeBytes}, room 16`,
    ),
  );
  const isBootloader = endOf(image) <= ESP8266_APP_OFFSET && !isSample(machine, image);
  const last = (isBootloader && parseImage(bytes, ESP8266_APP_OFFSET)) || image;
  if (!(yield* isSound(bytes.subarray(0, endOf(last))))) yield* halt(machine, 'csum err\r\n');
  yield* runApp(machine, out, last);
}
