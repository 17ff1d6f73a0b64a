import type { TipTopic } from '@/base/errors';

export type Remedy =
  | { kind: 'reset' }
  | { kind: 'flash' }
  | { kind: 'saveLog' }
  | { kind: 'tip'; topic: TipTopic }
  | { kind: 'baud'; baud: number };

export interface Advice {
  title: string;
  text: string;
  remedy: Remedy;
}

export interface Diagnosis extends Advice {
  fault: Fault;
}

const FLASH: Remedy = { kind: 'flash' };
const POWER_TIP: Remedy = { kind: 'tip', topic: 'cables' };
const USE_FACTORY_IMAGE = 'Flash the project’s factory (merged) image.';

/** What is wrong in plain words, and what to do about it. */
export const FAULTS = {
  downloadMode: {
    title: 'Waiting in download mode',
    text: 'The chip is not running its firmware. Let go of BOOT, then reset it.',
    remedy: { kind: 'reset' },
  },
  noBootloader: {
    title: 'No bootloader',
    text: `The flash is erased, or was written at the wrong address. ${USE_FACTORY_IMAGE}`,
    remedy: FLASH,
  },
  unreadableFlash: {
    title: 'No bootloader',
    text: `Nothing readable is at 0x1000. ${USE_FACTORY_IMAGE} If you just did, unwire GPIO12.`,
    remedy: FLASH,
  },
  wrongFile: {
    title: 'Wrong file at the boot address',
    text: 'What the chip starts from is not a bootloader. Flash the factory image at the address that Bootpin suggests.',
    remedy: FLASH,
  },
  webPage: {
    title: 'A web page was flashed',
    text: 'The flash seems to hold a saved page, not firmware. Download the raw .bin and flash that.',
    remedy: FLASH,
  },
  appAtBootAddress: {
    title: 'The bootloader will not load',
    text: `Most often an app was written in its place. ${USE_FACTORY_IMAGE}`,
    remedy: FLASH,
  },
  damagedImage: {
    title: 'No firmware that will load',
    text: 'It is missing, damaged or built for another flash mode. Flash it again; if that fails, set mode DOUT in Studio.',
    remedy: FLASH,
  },
  wrongChip: {
    title: 'Built for another chip',
    text: 'This firmware is for a different ESP family. Identify the chip, then flash the build made for it.',
    remedy: FLASH,
  },
  wrongRevision: {
    title: 'Built for another revision',
    text: 'This firmware does not run on this revision of the chip. Flash a build that supports it.',
    remedy: FLASH,
  },
  needsDio: {
    title: 'The flash cannot run in QIO',
    text: 'Flash the same files again from Studio, with the flash mode set to DIO.',
    remedy: FLASH,
  },
  badPartitionTable: {
    title: 'No usable partition table',
    text: 'It is missing, misplaced or made for a larger flash. Flash the factory image for this flash size.',
    remedy: FLASH,
  },
  noApp: {
    title: 'No app to start',
    text: 'There is no valid app where the partition table says. Flash it at the address that Bootpin suggests.',
    remedy: FLASH,
  },
  appTooBig: {
    title: 'The app is too big for its slot',
    text: 'Flash the project’s factory (merged) image, which brings a partition table that fits.',
    remedy: FLASH,
  },
  flashTooSmall: {
    title: 'Built for a larger flash',
    text: 'This board has less flash than the firmware expects. Flash the build made for its size.',
    remedy: FLASH,
  },
  otherSlot: {
    title: 'The old app still runs',
    text: 'The board started another slot than the one just flashed. Flash again and take the slot that boots.',
    remedy: FLASH,
  },
  brownout: {
    title: 'The power is too weak',
    text: 'The voltage dipped and the chip reset. Use a powered USB hub or a shorter cable.',
    remedy: POWER_TIP,
  },
  wrongPsram: {
    title: 'PSRAM not found',
    text: 'This build needs PSRAM that the board lacks. Flash one for its kind: none, quad or octal.',
    remedy: FLASH,
  },
  crash: {
    title: 'The firmware crashed',
    text: 'Check that the build is for this board. Its author will want this log, which holds the crash report.',
    remedy: { kind: 'saveLog' },
  },
  quietLoop: {
    title: 'Reset loop: no app starts',
    text: `The bootloader seems to find no valid app. ${USE_FACTORY_IMAGE}`,
    remedy: FLASH,
  },
  resetLoop: {
    title: 'The board keeps resetting',
    text: 'It restarts within seconds, again and again. Check its power, and that the build is for this board.',
    remedy: { kind: 'tip', topic: 'recovery' },
  },
  garbage: {
    title: 'This looks like the wrong baud',
    text: 'Most of what arrives is not text.',
    remedy: POWER_TIP,
  },
} as const satisfies Record<string, Advice>;

export type Fault = keyof typeof FAULTS;
