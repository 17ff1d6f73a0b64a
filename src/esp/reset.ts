import { type Bridge, isNativeUsb } from '@/usb/bridges';
import type { LineStep, UsbDevice } from '@/usb/port';

import { type Link, ROM_BAUD } from './wire/link';

// RTS pulls the chip's enable pin low, and DTR its boot pin.
const released = (waitMs = 0): LineStep => ({ dtr: false, rts: false, waitMs });
const inReset = (waitMs: number): LineStep => ({ dtr: false, rts: true, waitMs });
const bootLow = (waitMs: number): LineStep => ({ dtr: true, rts: false, waitMs });
const both = (): LineStep => ({ dtr: true, rts: true, waitMs: 0 });

const SHORT_HOLD_MS = 50;
/** For a large capacitor on the enable pin, and for the first ESP32 silicon. */
const LONG_HOLD_MS = 550;

/** Arduino firmware on native USB takes this rate as the order to reboot into the ROM. */
const REBOOT_BAUD = 1200;
const REBOOT_MS = 500;

type Reset = (link: Link) => Promise<void>;

/** The CP2102C ties its lines to flow control, and must not have them released. */
function isCp2102c({ vendorId, productId }: UsbDevice): boolean {
  return vendorId === 0x10c4 && productId === 0xea64;
}

function pulse(...steps: LineStep[]): Reset {
  return ({ lease }) =>
    lease.runLineSequence(isCp2102c(lease.device) ? steps : [...steps, released()]);
}

const tight = (holdMs: number): Reset => pulse(released(), both(), inReset(100), bootLow(holdMs));
const classic = (holdMs: number): Reset => pulse(inReset(100), both(), bootLow(holdMs));
const usbJtag = pulse(released(100), bootLow(100), both(), inReset(100));

const askFirmware: Reset = async (link) => {
  await link.setBaud(REBOOT_BAUD);
  await link.drain(REBOOT_MS);
  await link.setBaud(ROM_BAUD);
};

/** A ROM that shows itself on USB-OTG is listening already, and a reset would drop it. */
const none: Reset = async () => {};

const RESETS: Record<Bridge['link'], readonly Reset[]> = {
  uart: [tight(SHORT_HOLD_MS), tight(LONG_HOLD_MS), classic(SHORT_HOLD_MS), classic(LONG_HOLD_MS)],
  'usb-jtag': [usbJtag, classic(SHORT_HOLD_MS), askFirmware],
  'usb-otg': [none, classic(SHORT_HOLD_MS), askFirmware],
};

/** Boards are wired in many ways, so each round tries the next way that suits the bridge. */
export function resetIntoDownloadMode(link: Link, round: number): Promise<void> {
  const resets = RESETS[link.lease.bridge.link];
  return resets[round % resets.length](link);
}

/** Resets the chip into its firmware, and ends on the lines that the console idles at. */
export function restartSequence(bridge: Bridge): LineStep[] {
  return isNativeUsb(bridge)
    ? [released(), inReset(200), released(200), both()]
    : [inReset(100), released()];
}
