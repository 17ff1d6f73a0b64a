import type { SimBridge } from './descriptors';

/** DTR, then RTS; 1 is asserted. */
export type Lines = '00' | '01' | '10' | '11';

export interface ResetTarget {
  /** Pulls the EN and boot pins low, or lets them go. */
  drivePins(pins: { enableLow: boolean; bootLow: boolean }): void;
  holdCore(): void;
  restartCore(download: boolean): void;
  /** What firmware does when it is asked over USB to hand over to the ROM. */
  forceDownload(): void;
  inDownloadMode(): boolean;
}

/** What a board makes of the host's control lines and baud. */
export interface ResetCircuit {
  linesChanged(from: Lines, to: Lines): void;
  baudChanged?(baud: number): void;
}

/** The usual two transistors: a pin goes low only while the lines differ. */
function transistorPair(target: ResetTarget): ResetCircuit {
  return {
    linesChanged: (_, to) => target.drivePins({ enableLow: to === '01', bootLow: to === '10' }),
  };
}

/** DTR alone sets a download flag, RTS alone resets the core, and neither clears the flag. */
function usbSerialJtag(target: ResetTarget): ResetCircuit {
  let downloadFlag = false;
  return {
    linesChanged(from, to) {
      if (to === '10') downloadFlag = true;
      if (to === '01') target.holdCore();
      if (from === '01') target.restartCore(downloadFlag);
      if (to === '00') downloadFlag = false;
    },
  };
}

const TINY_USB_KNOCK = '01 11 10 00';
const TINY_USB_RESET_BAUD = 1200;

/** Software watches the lines: the ROM for RTS falling, and TinyUSB for one exact sequence. */
function usbOtg(target: ResetTarget): ResetCircuit {
  let recent: Lines[] = [];
  return {
    linesChanged(from, to) {
      recent = target.inDownloadMode() ? [] : [...recent.slice(-3), to];
      if (recent.join(' ') === TINY_USB_KNOCK) target.forceDownload();
      else if (target.inDownloadMode() && from[1] === '1' && to[1] === '0') {
        target.restartCore(to === '10');
      }
    },
    baudChanged(baud) {
      if (baud === TINY_USB_RESET_BAUD && !target.inDownloadMode()) target.forceDownload();
    },
  };
}

export function resetCircuitFor(bridge: SimBridge, target: ResetTarget): ResetCircuit {
  if (bridge === 'usb-jtag') return usbSerialJtag(target);
  return bridge === 'usb-otg' ? usbOtg(target) : transistorPair(target);
}
