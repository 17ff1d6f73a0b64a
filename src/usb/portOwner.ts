import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/base/clock';
import { BootpinError } from '@/base/errors';

import { type Bridge, isNativeUsb } from './bridges';
import { DeviceList, type Plug, type SerialPlug } from './deviceList';
import type { KeptId } from './keptId';
import { Lease, type LeaseHost, type PortLease } from './lease';
import { Listeners } from './listeners';
import type { LineStep, Unsubscribe, UsbDevice, UsbSerial } from './port';
import { SharedPort } from './sharedPort';

/** What every ROM loader listens at, and what most firmware prints at. */
const STANDARD_BAUD = 115_200;

/** How long the console waits for a native-USB board that dropped. */
export const RECONNECT_WAIT_MS = 10_000;

export type DeviceState = 'detected' | 'permissionNeeded' | 'connected' | 'busy';

export interface AttachedDevice extends UsbDevice {
  bridge: Bridge | null;
  state: DeviceState;
}

export type PortStatus = 'closed' | 'console' | 'leased' | 'reconnecting';

export interface PortState {
  devices: readonly AttachedDevice[];
  status: PortStatus;
  deviceId: string | null;
  consoleBaud: number;
}

/** Hands the one serial port to the console or to a job, never to both. */
export class PortOwner {
  readonly store: StoreApi<PortState> = createStore<PortState>(() => ({
    devices: [],
    status: 'closed',
    deviceId: null,
    consoleBaud: STANDARD_BAUD,
  }));

  private readonly host: LeaseHost;
  private readonly consoleData = new Listeners<Uint8Array>();
  private console: Lease | null = null;
  private job: Lease | null = null;
  /** Where the console was when the job took the port. */
  private interrupted: SerialPlug | null = null;
  /** The latest Connect, until it ends or something else is asked for. */
  private connecting: { plug: SerialPlug; result: Promise<boolean> } | null = null;

  constructor(usb: UsbSerial, clock: Clock) {
    const devices = new DeviceList(usb, clock);
    const port = new SharedPort(usb, devices);
    this.host = { usb, clock, devices, port, onChange: () => this.publish() };
    devices.changes.add(() => this.publish());
  }

  /** Never rejects: if the first listing fails, broadcasts and `refresh` still fill the list. */
  start(): Promise<void> {
    return this.refresh().catch(() => undefined);
  }

  refresh(): Promise<void> {
    return this.host.devices.refresh();
  }

  /** Opens the console. False if permission is denied, or a later request took the port. */
  async connect(id: string): Promise<boolean> {
    if (this.job) throw new BootpinError('PORT_BUSY');
    const plug = this.host.devices.serial(id);
    if (this.connecting?.plug === plug) return this.connecting.result;

    const isLatest = (): boolean => this.connecting?.result === result;
    const result: Promise<boolean> = this.host.devices
      .permit(plug)
      .then(async (granted) => {
        if (!granted || !isLatest()) return false;
        await this.openConsole(plug);
        return isLatest();
      })
      .finally(() => {
        if (isLatest()) this.connecting = null;
      });
    this.connecting = { plug, result };
    return result;
  }

  /** Closes the console. A running job keeps the port, and closes it when it ends. */
  async disconnect(): Promise<void> {
    this.connecting = null;
    this.interrupted = null;
    if (this.console) await this.closeConsole(this.console);
  }

  async setConsoleBaud(baud: number): Promise<void> {
    const before = this.store.getState().consoleBaud;
    if (baud === before) return;
    this.store.setState({ consoleBaud: baud });
    try {
      if (this.console?.attached) await this.console.open();
    } catch (thrown) {
      if (this.store.getState().consoleBaud === baud) this.store.setState({ consoleBaud: before });
      throw thrown;
    }
  }

  onConsoleData(listener: (bytes: Uint8Array) => void): Unsubscribe {
    return this.consoleData.add(listener);
  }

  async send(bytes: Uint8Array): Promise<void> {
    await this.consoleLease().write(bytes);
  }

  async runLineSequence(steps: readonly LineStep[]): Promise<void> {
    await this.consoleLease().runLineSequence(steps);
  }

  /**
   * Gives `work` the port at 115200 baud, taking it from the console if need be. Afterwards the
   * console gets it back if it had it (`restore`), or it is closed. Throws PORT_BUSY,
   * PERMISSION_DENIED, NO_SERIAL_PORT, USB_DETACHED and USB_IO.
   */
  async withLease<T>(
    id: string,
    afterwards: 'restore' | 'close',
    work: (lease: PortLease) => Promise<T>,
  ): Promise<T> {
    if (this.job) throw new BootpinError('PORT_BUSY');
    const plug = this.host.devices.serial(id);
    const lease = new Lease(this.host, plug, 'frames', () => STANDARD_BAUD);
    let tookPort = false;
    let keptId: KeptId | null = null;
    this.connecting = null;
    this.job = lease;
    try {
      this.publish();
      if (!(await this.host.devices.permit(plug))) throw new BootpinError('PERMISSION_DENIED');
      this.interrupted = this.console?.plug ?? null;
      this.console?.end();
      this.console = null;
      tookPort = true;
      keptId = this.host.devices.keepIdOf(plug);
      await lease.open();
      return await work(lease);
    } finally {
      lease.end();
      keptId?.endJob();
      const watched = this.interrupted === plug ? lease.plug : this.interrupted;
      if (tookPort) await this.handBack(afterwards === 'restore' ? watched : null);
      this.interrupted = null;
      this.job = null;
      this.publish();
    }
  }

  /** Never rejects: a console that cannot reopen must not fail the job before it. */
  private async handBack(plug: SerialPlug | null): Promise<void> {
    if (!plug) return this.host.port.close();
    const lease = this.leaseToConsole(plug);
    await lease.open().catch(async () => {
      await this.host.port.close();
      if (lease.attached) await this.closeConsole(lease);
      else void this.awaitReturn(lease);
    });
  }

  private async openConsole(plug: SerialPlug): Promise<void> {
    const lease = this.console?.plug === plug ? this.console : this.leaseToConsole(plug);
    try {
      await lease.open();
    } catch (thrown) {
      await this.closeConsole(lease);
      throw thrown;
    }
  }

  private leaseToConsole(plug: SerialPlug): Lease {
    const lease = new Lease(this.host, plug, 'stream', () => this.store.getState().consoleBaud);
    lease.onData((bytes) => this.consoleData.emit(bytes));
    lease.onDetached(() => void this.awaitReturn(lease));
    this.console?.end();
    this.console = lease;
    this.publish();
    return lease;
  }

  private async awaitReturn(lease: Lease): Promise<void> {
    lease.phase = 'lost';
    const returned = await lease.reattach(RECONNECT_WAIT_MS).catch(() => false);
    if (!returned) await this.closeConsole(lease);
  }

  private async closeConsole(lease: Lease): Promise<void> {
    if (this.console !== lease) return;
    lease.end();
    this.console = null;
    const closing = this.host.port.close();
    this.publish();
    await closing;
  }

  private consoleLease(): Lease {
    if (this.job) throw new BootpinError('PORT_BUSY');
    if (!this.console) throw new BootpinError('USB_DETACHED', 'No board is connected.');
    return this.console;
  }

  private status(): PortStatus {
    if (this.job) return 'leased';
    if (!this.console || this.console.phase === 'opening') return 'closed';
    if (this.console.attached) return 'console';
    return isNativeUsb(this.console.bridge) ? 'reconnecting' : 'closed';
  }

  private publish(): void {
    const status = this.status();
    const held = status === 'closed' ? undefined : (this.job ?? this.console)?.plug;
    const stateOf = (plug: Plug): DeviceState => {
      if (plug === held) return status === 'leased' ? 'busy' : 'connected';
      return plug.denied ? 'permissionNeeded' : 'detected';
    };
    this.store.setState({
      status,
      deviceId: held?.device.id ?? null,
      devices: this.host.devices
        .all()
        .map((plug) => ({ ...plug.device, bridge: plug.bridge, state: stateOf(plug) })),
    });
  }
}
