import { EventEmitter, once } from 'node:events';
import { connect, type Socket } from 'node:net';

import { BootpinError } from '@/base/errors';
import type { Unsubscribe, UsbDevice, UsbEvents, UsbSerial } from '@/usb/port';

/** A raw TCP serial link, shown as one CP210x. It has no lines and no baud to set. */
export class TcpSerial implements UsbSerial {
  private readonly events = new EventEmitter();
  private readonly endpoint: { host: string; port: number };
  private socket: Socket | null = null;
  private hungUp = false;

  /** `address` is HOST:PORT, and is also the device's id. */
  constructor(private readonly address: string) {
    const [, host, port] = /^\[?(.+?)\]?:(\d{1,5})$/.exec(address) ?? [];
    if (!host) throw new BootpinError('INPUT_REFUSED', `“${address}” is not HOST:PORT.`);
    this.endpoint = { host, port: Number(port) };
  }

  async list(): Promise<UsbDevice[]> {
    const device: UsbDevice = {
      id: this.address,
      vendorId: 0x10c4,
      productId: 0xea60,
      serialNumber: null,
      manufacturer: null,
      productName: this.address,
      driver: 'cp210x',
      hasPermission: true,
    };
    return this.hungUp ? [] : [device];
  }

  async requestPermission(): Promise<'granted'> {
    return 'granted';
  }

  async open(): Promise<void> {
    const socket = connect({ ...this.endpoint, noDelay: true });
    await once(socket, 'connect');
    this.socket = socket;
    socket.on('data', (bytes) => this.events.emit('data', bytes));
    // Every error is followed by `close`.
    socket.on('error', () => {});
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.hungUp = true;
      this.events.emit('detached', { id: this.address });
    });
  }

  async close(): Promise<void> {
    this.socket?.destroySoon();
    this.socket = null;
  }

  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.socket) throw new Error('The link is closed.');
      this.socket.write(bytes, (error) => (error ? reject(error) : resolve()));
    });
  }

  async setBaud(): Promise<void> {}

  async setLines(): Promise<void> {}

  async runLineSequence(): Promise<void> {}

  setReadMode(): void {}

  on<Event extends keyof UsbEvents>(
    event: Event,
    listener: (payload: UsbEvents[Event]) => void,
  ): Unsubscribe {
    this.events.on(event, listener);
    return () => this.events.off(event, listener);
  }
}
