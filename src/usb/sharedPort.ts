import { BootpinError } from '@/base/errors';

import { type DeviceList, isGone, type Plug } from './deviceList';
import type { ReadMode, UsbSerial } from './port';

export interface PortUse {
  plug: Plug;
  baud: number;
  mode: ReadMode;
  receive(bytes: Uint8Array): void;
}

/** The one native port. Opens and closes take turns, so the last one asked for wins. */
export class SharedPort {
  private current: PortUse | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly usb: UsbSerial,
    devices: DeviceList,
  ) {
    usb.on('data', (bytes) => this.current?.receive(bytes));
    devices.changes.add(() => {
      // Out of turn, because only closing frees a transfer that the unplug left blocked.
      if (this.current && isGone(this.current.plug)) {
        const closing = this.closeNow();
        void this.inTurn(() => closing);
      }
    });
  }

  /** A port that is already open on this device stays open: reopening can reset a board. */
  use(next: PortUse): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.plug === next.plug) {
        this.current = next;
        await this.usb.setBaud(next.baud);
      } else {
        await this.open(next);
      }
      this.usb.setReadMode(next.mode);
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.closeNow());
  }

  private async open(next: PortUse): Promise<void> {
    await this.closeNow();
    // Set first: the board's first bytes can arrive before `open` resolves.
    this.current = next;
    try {
      if (!isGone(next.plug)) await this.usb.open(next.plug.androidId, next.baud);
      if (isGone(next.plug)) throw new BootpinError('USB_DETACHED');
    } catch (thrown) {
      this.current = null;
      await this.usb.close();
      throw thrown;
    }
  }

  private async closeNow(): Promise<void> {
    if (!this.current) return;
    this.current = null;
    await this.usb.close();
  }

  private inTurn(action: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(action);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
