import type { Clock } from '@/base/clock';
import { BootpinError, toBootpinError } from '@/base/errors';

import { type Bridge, bridgeOf, isNativeUsb } from './bridges';
import { KeptId } from './keptId';
import { Listeners } from './listeners';
import type { UsbDevice, UsbSerial } from './port';

/** A failed transfer or a dismissed permission dialog can come this long before the detach. */
const DETACH_GRACE_MS = 250;

/** One stay of a device on the bus. Its `device.id` can outlast it: see `KeptId`. */
export interface Plug {
  readonly androidId: string;
  device: UsbDevice;
  readonly bridge: Bridge | null;
  denied: boolean;
  /** Places in the order of all arrivals and departures. */
  readonly arrival: number;
  departure: number | null;
}

export interface SerialPlug extends Plug {
  readonly bridge: Bridge;
}

export function isGone(plug: Plug): boolean {
  return plug.departure !== null;
}

function isSerial(plug: Plug): plug is SerialPlug {
  return plug.bridge !== null;
}

/** What is on the bus, and what Android lets the app use. */
export class DeviceList {
  readonly changes = new Listeners();
  private readonly plugs = new Map<string, Plug>();
  private readonly requests = new Map<Plug, Promise<boolean>>();
  private keptId: KeptId | null = null;
  private moves = 0;
  private broadcasts = 0;

  constructor(
    private readonly usb: UsbSerial,
    private readonly clock: Clock,
  ) {
    usb.on('attached', (device) => this.onBroadcast(() => this.arrive(device)));
    usb.on('detached', ({ id }) => this.onBroadcast(() => this.depart(id)));
  }

  all(): Plug[] {
    return [...this.plugs.values()];
  }

  /** Call it as a job takes the device, and `endJob` on the result afterwards. */
  keepIdOf(plug: Plug): KeptId | null {
    this.keptId = isNativeUsb(plug.bridge) ? new KeptId(plug.device.id, this.clock) : null;
    return this.keptId;
  }

  serial(id: string): SerialPlug {
    const plug = this.all().find(({ device }) => device.id === id);
    if (!plug) throw new BootpinError('USB_DETACHED', 'The board is no longer attached.');
    if (!isSerial(plug)) throw new BootpinError('NO_SERIAL_PORT');
    return plug;
  }

  /** The native-USB device that came after `lost` left. Its ids may all have changed. */
  successorOf(lost: Plug): SerialPlug | undefined {
    return this.all()
      .filter(isSerial)
      .find((plug) => isNativeUsb(plug.bridge) && plug.arrival > (lost.departure ?? Infinity));
  }

  async refresh(): Promise<void> {
    const broadcasts = this.broadcasts;
    const listed = await this.usb.list();
    // Listing can take seconds, and must not undo a broadcast that overtook it.
    if (broadcasts !== this.broadcasts) return this.refresh();
    for (const id of this.plugs.keys()) {
      if (!listed.some((device) => device.id === id)) this.depart(id);
    }
    for (const device of listed) this.arrive(device);
    this.changes.emit();
  }

  /** Asks if need be; callers that overlap share one dialog. Throws if the device leaves. */
  permit(plug: Plug): Promise<boolean> {
    const request =
      this.requests.get(plug) ?? this.ask(plug).finally(() => this.requests.delete(plug));
    this.requests.set(plug, request);
    return request;
  }

  /** Runs `action`, and names its failure USB_DETACHED or USB_IO. */
  async attempt<T>(plug: Plug, action: () => Promise<T>): Promise<T> {
    if (isGone(plug)) throw new BootpinError('USB_DETACHED');
    try {
      return await action();
    } catch (thrown) {
      await this.recheck(plug);
      const gone = await this.until(() => isGone(plug), DETACH_GRACE_MS);
      throw gone ? new BootpinError('USB_DETACHED') : toBootpinError(thrown, 'USB_IO');
    }
  }

  /** Tests `holds` now and after each change. False if time runs out or a signal aborts. */
  until(holds: () => boolean, timeoutMs: number, signals: AbortSignal[] = []): Promise<boolean> {
    if (signals.some((signal) => signal.aborted)) return Promise.resolve(false);
    if (holds()) return Promise.resolve(true);
    return new Promise((resolve) => {
      const finish = (result: boolean): void => {
        unsubscribe();
        cancelTimer?.();
        for (const signal of signals) signal.removeEventListener('abort', giveUp);
        resolve(result);
      };
      const giveUp = (): void => finish(false);
      const unsubscribe = this.changes.add(() => holds() && finish(true));
      const cancelTimer = timeoutMs < Infinity ? this.clock.schedule(timeoutMs, giveUp) : null;
      for (const signal of signals) signal.addEventListener('abort', giveUp);
    });
  }

  private async ask(plug: Plug): Promise<boolean> {
    let granted = plug.device.hasPermission;
    if (!granted) {
      const answer = await this.attempt(plug, () => this.usb.requestPermission(plug.androidId));
      granted = answer === 'granted';
      // A grant reveals the serial number, and an unplug reads as a denial.
      await this.recheck(plug);
    }
    if (isGone(plug)) throw new BootpinError('USB_DETACHED');
    plug.denied = !granted;
    this.changes.emit();
    return granted;
  }

  /** If listing fails too, the broadcasts remain to go by. */
  private async recheck(plug: Plug): Promise<void> {
    if (!isGone(plug)) await this.refresh().catch(() => undefined);
  }

  private onBroadcast(apply: () => void): void {
    this.broadcasts++;
    apply();
    this.changes.emit();
  }

  private arrive(device: UsbDevice): void {
    const plug = this.plugs.get(device.id) ?? this.newPlug(device);
    plug.device = { ...device, id: plug.device.id };
    plug.denied &&= !device.hasPermission;
    this.plugs.set(plug.androidId, plug);
  }

  private newPlug(device: UsbDevice): Plug {
    const bridge = bridgeOf(device);
    const keptId = isNativeUsb(bridge) ? this.keptId?.claim() : null;
    return {
      androidId: device.id,
      device: { ...device, id: keptId ?? device.id },
      bridge,
      denied: false,
      arrival: ++this.moves,
      departure: null,
    };
  }

  private depart(androidId: string): void {
    const plug = this.plugs.get(androidId);
    if (!plug) return;
    plug.departure = ++this.moves;
    this.keptId?.noteDeparture(plug.device.id);
    this.plugs.delete(androidId);
  }
}
