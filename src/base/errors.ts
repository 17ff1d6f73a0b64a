export type TipTopic = 'bootloader' | 'cables' | 'recovery';

export interface ErrorHelp {
  title: string;
  text: string;
  steps: readonly string[];
  tip: TipTopic | null;
}

const ENTER_BOOTLOADER = 'Hold BOOT, tap RESET, then let go of BOOT.';
const BETTER_CABLE = 'Try a shorter cable or a powered USB hub.';

/** Plain words and recovery steps for every way a job can fail. */
export const ERROR_HELP = {
  USB_DETACHED: {
    title: 'The board was unplugged',
    text: 'The USB link dropped. The chip is unharmed.',
    steps: [
      'Reconnect the cable.',
      'If the board does not answer, enter bootloader mode: hold BOOT and tap RESET.',
      'Retry. Whatever was already written is skipped.',
    ],
    tip: 'recovery',
  },
  PERMISSION_DENIED: {
    title: 'USB permission needed',
    text: 'Android did not let Bootpin use this device.',
    steps: ['Retry, and choose OK when Android asks.'],
    tip: null,
  },
  NO_SERIAL_PORT: {
    title: 'No serial port found',
    text: 'This device offers no serial interface. Charge-only cable?',
    steps: ['Use a cable that carries data.', 'If the board has two USB sockets, try the other.'],
    tip: 'cables',
  },
  PORT_BUSY: {
    title: 'The port is busy',
    text: 'Another job is using the USB port.',
    steps: ['Wait for it to finish or cancel it, then retry.'],
    tip: null,
  },
  USB_IO: {
    title: 'The USB port failed',
    text: 'Android could not open the port or send data through it.',
    steps: ['Close other serial apps.', 'Unplug the board, plug it in again and retry.'],
    tip: 'cables',
  },
  SYNC_FAILED: {
    title: 'The chip did not answer',
    text: 'The port is open, but the chip is not in bootloader mode.',
    steps: [ENTER_BOOTLOADER, 'Disconnect anything wired to the TX and RX pins.', 'Retry.'],
    tip: 'bootloader',
  },
  LINK_UNSTABLE: {
    title: 'The link keeps failing',
    text: 'Replies were lost or damaged again and again, even at the lowest speed.',
    steps: [BETTER_CABLE, 'Retry. Whatever was already written is skipped.'],
    tip: 'cables',
  },
  BOARD_CHANGED: {
    title: 'Another board answered',
    text: 'The link broke, and the chip that came back is not the one this job began on. It was left untouched.',
    steps: ['Connect the board that you mean to flash, then retry.'],
    tip: null,
  },
  UNKNOWN_CHIP: {
    title: 'This chip is not supported',
    text: 'The chip answered, but Bootpin does not know it. Nothing was changed.',
    steps: ['See About for the supported chips.'],
    tip: null,
  },
  UNKNOWN_FLASH_SIZE: {
    title: 'The flash memory was not recognised',
    text: 'Writing without knowing its size could destroy other data, so nothing was changed.',
    steps: [
      'Disconnect anything wired to the flash pins, and to GPIO12 on an ESP32.',
      BETTER_CABLE,
    ],
    tip: 'recovery',
  },
  WRITE_PAST_END: {
    title: 'The firmware does not fit',
    text: 'It would run past the end of this board’s flash. Nothing was changed.',
    steps: ['Check the address.', 'Get the build made for this board’s flash size.'],
    tip: null,
  },
  CHIP_SECURED: {
    title: 'This chip is locked',
    text: 'Secure boot or flash encryption is on, and plain firmware could leave it unable to start for good. Nothing was changed.',
    steps: ['Update it with its maker’s own tool.'],
    tip: null,
  },
  FLASH_FAILED: {
    title: 'The flash memory failed',
    text: 'The chip answers, but reports that it cannot read, erase or write its flash.',
    steps: [BETTER_CABLE, 'Disconnect anything wired to the flash pins.', 'Retry.'],
    tip: 'recovery',
  },
  VERIFY_MISMATCH: {
    title: 'The flash does not match the file',
    text: 'The MD5 read back from the board differs from what was sent.',
    steps: [
      BETTER_CABLE,
      'Retry. If it fails again, the flash may be write-protected or worn out.',
    ],
    tip: 'recovery',
  },
  WRITE_STRAYED: {
    title: 'Other data may be damaged',
    text: 'A command was damaged on the cable, and changed flash outside the job.',
    steps: [
      BETTER_CABLE,
      'Retry. Bootpin checks again that the board can start.',
      'If its settings or files are gone, restore a backup or set it up again.',
    ],
    tip: 'recovery',
  },
  FILE_MISSING: {
    title: 'Missing file',
    text: 'The firmware file can no longer be read.',
    steps: ['Open it in the Library and pick the file again.'],
    tip: null,
  },
  INPUT_REFUSED: {
    title: 'That cannot be used',
    text: 'Bootpin could not use this input. Nothing was changed.',
    steps: [],
    tip: null,
  },
  STORAGE_FAILED: {
    title: 'Could not save',
    text: 'The phone refused to store this. Nothing was changed.',
    steps: ['Free some space on the phone and try again.'],
    tip: null,
  },
  CANCELLED: {
    title: 'Cancelled',
    text: 'The job was stopped before it finished.',
    steps: ['If writing had begun, flash again before using the board.'],
    tip: null,
  },
  INTERRUPTED: {
    title: 'The flash was interrupted',
    text: 'Bootpin was closed before the flash finished.',
    steps: ['Flash the board again. Whatever was already written is skipped.'],
    tip: 'recovery',
  },
  UNEXPECTED: {
    title: 'Something went wrong',
    text: 'Bootpin met a fault that it has no name for.',
    steps: ['Unplug the board, plug it in again and retry.'],
    tip: 'recovery',
  },
} as const satisfies Record<string, ErrorHelp>;

export type ErrorCode = keyof typeof ERROR_HELP;

export class BootpinError extends Error {
  readonly code: ErrorCode;

  /** `message` says what is particular to this failure, in words fit to show the user. */
  constructor(code: ErrorCode, message: string = ERROR_HELP[code].text) {
    super(message);
    this.name = 'BootpinError';
    this.code = code;
  }
}

export function toBootpinError(thrown: unknown, fallback: ErrorCode = 'UNEXPECTED'): BootpinError {
  if (thrown instanceof BootpinError) return thrown;
  const cause = thrown instanceof Error ? thrown.message : String(thrown);
  return new BootpinError(fallback, `${ERROR_HELP[fallback].text} (${cause})`);
}
