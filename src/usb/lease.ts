import type { Clock } from '@/base/clock';
import { BootpinError } from '@/base/errors';

import { type Bridge, isNativeUsb } from './bridges';
import { type DeviceList, isGone, type SerialPlug } from './deviceList';
import { Listeners } from './listeners';
import type { LineStep, ReadMode, Unsubscribe, UsbDevice, UsbSerial } from './port';
import type { SharedPort } from './sharedPort';

/** Sole use of the port. Calls reject with USB_DETACHED once the device is gone, else USB_IO. */
export interface PortLease {
  readonly device: UsbDevice;
  readonly bridge: Bridge;
  readonly attached: boolean;
  write(bytes: Uint8Array): Promise<void>;
  setBaud(baud: number): Promise<void>;
  runLineSequence(steps: readonly LineStep[]): Promise<void>;
  onData(listener: (bytes: Uint8Array) => void): Unsubscribe;
  onDetached(listener: () => void): Unsubscribe;
  /**
   * Waits for a native-USB board that dropped, gets permission and opens it as at the start;
   * its id and the listeners stay as they were. True at once if it never left. False if time runs
   * out, `signal` aborts, or the device was a bridge. Throws PERMISSION_DENIED and USB_IO.
   */
  reattach(timeoutMs: number, signal: AbortSignal): Promise<boolean>;
}

export interface LeaseHost {
  usb: UsbSerial;
  clock: Clock;
  devices: DeviceList;
  port: SharedPort;
  onChange(): void;
}

export class Lease implements PortLease {
  /** `opening` until the port has been open once. */
  phase: 'opening' | 'open' | 'lost';
  private readonly data = new Listeners<Uint8Array>();
  private readonly detachments = new Listeners();
  private readonly ending = new AbortController();
  private readonly stopWatching: Unsubscribe;

  constructor(
    private readonly host: LeaseHost,
    public plug: SerialPlug,
    private readonly mode: ReadMode,
    private readonly openingBaud: () => number,
  ) {
    this.phase = isGone(plug) ? 'lost' : 'opening';
    this.stopWatching = host.devices.changes.add(() => {
      if (this.phase !== 'open' || !isGone(this.plug)) return;
      this.phase = 'lost';
      this.detachments.emit();
      host.onChange();
    });
  }

  get device(): UsbDevice {
    return this.plug.device;
  }

  get bridge(): Bridge {
    return this.plug.bridge;
  }

  get attached(): boolean {
    return !isGone(this.plug);
  }

  /** Also brings a port that is already open to the opening baud. */
  async open(plug = this.plug): Promise<void> {
    const receive = (bytes: Uint8Array): void => {
      if (this.ending.signal.aborted) return;
      this.markOpen(plug);
      this.data.emit(bytes);
    };
    const use = { plug, baud: this.openingBaud(), mode: this.mode, receive };
    await this.attempt(() => this.host.port.use(use), plug);
    if (isGone(plug)) throw new BootpinError('USB_DETACHED');
    this.markOpen(plug);
  }

  /** Cuts the holder off. Whoever ends a lease closes the port or hands it on. */
  end(): void {
    this.stopWatching();
    this.ending.abort();
  }

  write(bytes: Uint8Array): Promise<void> {
    return this.attempt(() => this.host.usb.write(bytes));
  }

  setBaud(baud: number): Promise<void> {
    return this.attempt(() => this.host.usb.setBaud(baud));
  }

  runLineSequence(steps: readonly LineStep[]): Promise<void> {
    return this.attempt(() => this.host.usb.runLineSequence(steps));
  }

  onData(listener: (bytes: Uint8Array) => void): Unsubscribe {
    return this.data.add(listener);
  }

  onDetached(listener: () => void): Unsubscribe {
    return this.detachments.add(listener);
  }

  async reattach(timeoutMs: number, signal: AbortSignal = this.ending.signal): Promise<boolean> {
    const { clock, devices } = this.host;
    const signals = [signal, this.ending.signal];
    const deadline = clock.now() + timeoutMs;
    const successor = (): SerialPlug | undefined => devices.successorOf(this.plug);

    while (!this.attached) {
      const timeLeft = deadline - clock.now();
      if (!isNativeUsb(this.bridge) || timeLeft < 0) return false;
      if (!(await devices.until(() => successor() !== undefined, timeLeft, signals))) return false;
      const next = successor();
      if (!next) continue;
      try {
        const granted = await devices.permit(next);
        if (signals.some(({ aborted }) => aborted)) return false;
        if (!granted) throw new BootpinError('PERMISSION_DENIED');
        await this.open(next);
      } catch (thrown) {
        // A board may come and go twice: once as its ROM, then as its firmware.
        if (!isGone(next)) throw thrown;
      }
    }
    return true;
  }

  private markOpen(plug: SerialPlug): void {
    if (this.phase === 'open') return;
    this.plug = plug;
    this.phase = 'open';
    this.host.onChange();
  }

  private async attempt(action: () => Promise<void>, plug = this.plug): Promise<void> {
    if (this.ending.signal.aborted) throw new BootpinError('USB_IO', 'The port has been closed.');
    await this.host.devices.attempt(plug, action);
  }
}
