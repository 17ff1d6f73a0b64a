import { type Clock, sleep } from '@/base/clock';
import type { LineStep, ReadMode, Unsubscribe, UsbDevice, UsbEvents, UsbSerial } from '@/usb/port';

import { SimBoard } from '../board';
import { Emitter } from '../emitter';
import type { SimGadget, UsbDescriptor } from './descriptors';
import { OpenPort } from './openPort';

export type Pluggable = SimBoard | SimGadget;

interface Attachment {
  id: string;
  source: Pluggable;
  descriptor: UsbDescriptor;
  hasPermission: boolean;
}

function describe({ id, descriptor, hasPermission }: Attachment): UsbDevice {
  const serialNumber = hasPermission ? descriptor.serialNumber : null;
  return { ...descriptor, id, serialNumber, hasPermission };
}

/** Stands in for Android's USB host and the app's native module. */
export class SimUsbHost extends Emitter<UsbEvents> implements UsbSerial {
  /** What the user answers when Android asks, and how long they take. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  permissionDelayMs = 0;
  /** How often Android has shown its dialog. */
  permissionRequests = 0;

  private readonly cables = new Map<Pluggable, Unsubscribe | null>();
  private attachments: Attachment[] = [];
  private port: OpenPort | null = null;
  private lastAddress = 1;

  constructor(private readonly clock: Clock) {
    super();
  }

  get isOpen(): boolean {
    return this.port !== null;
  }

  /** Powers the board and returns its id. Plugging it in again gives a new id. */
  plug(source: Pluggable): string {
    this.unplug(source);
    this.cables.set(source, null);
    if (source instanceof SimBoard) {
      source.powerOn();
      const follow = (present: boolean): unknown =>
        present ? this.attach(source) : this.detach(source);
      this.cables.set(source, source.on('usbPresent', follow));
    }
    return this.attach(source);
  }

  unplug(source: Pluggable): void {
    if (!this.cables.has(source)) return;
    this.cables.get(source)?.();
    this.cables.delete(source);
    if (source instanceof SimBoard) source.powerOff();
    this.detach(source);
  }

  /** Null while it is unplugged or re-enumerating. */
  idOf(source: Pluggable): string | null {
    return this.attachments.find((attachment) => attachment.source === source)?.id ?? null;
  }

  async list(): Promise<UsbDevice[]> {
    return this.attachments.map(describe);
  }

  async requestPermission(id: string): Promise<'granted' | 'denied'> {
    const attachment = this.find(id);
    if (attachment && !attachment.hasPermission) {
      this.permissionRequests++;
      if (this.permissionDelayMs > 0) await sleep(this.clock, this.permissionDelayMs);
      attachment.hasPermission = this.permissionAnswer === 'granted';
    }
    return this.find(id)?.hasPermission ? 'granted' : 'denied';
  }

  async open(id: string, baud: number): Promise<void> {
    const attachment = this.find(id);
    if (!attachment) throw new Error(`No USB device is at ${id}`);
    if (!attachment.hasPermission) throw new Error(`No permission for ${id}`);
    if (!(attachment.source instanceof SimBoard)) throw new Error(`${id} has no serial interface`);
    this.closePort();
    this.port = new OpenPort(attachment.source, this.clock, (bytes) => this.emit('data', bytes));
    this.port.start(baud);
  }

  async close(): Promise<void> {
    this.closePort();
  }

  async write(bytes: Uint8Array): Promise<void> {
    await this.openPort().write(bytes);
  }

  async setBaud(baud: number): Promise<void> {
    await this.openPort().setBaud(baud);
  }

  setLines(dtr: boolean, rts: boolean): Promise<void> {
    return this.runLineSequence([{ dtr, rts, waitMs: 0 }]);
  }

  async runLineSequence(steps: readonly LineStep[]): Promise<void> {
    await this.openPort().runLineSequence(steps);
  }

  setReadMode(mode: ReadMode): void {
    this.port?.setReadMode(mode);
  }

  private find(id: string): Attachment | undefined {
    return this.attachments.find((attachment) => attachment.id === id);
  }

  private openPort(): OpenPort {
    if (!this.port) throw new Error('The port is not open');
    return this.port;
  }

  private closePort(): void {
    this.port?.close();
    this.port = null;
  }

  private attach(source: Pluggable): string {
    const id = `/dev/bus/usb/001/${String(++this.lastAddress).padStart(3, '0')}`;
    const attachment = { id, source, descriptor: source.descriptor, hasPermission: false };
    this.attachments.push(attachment);
    this.emit('attached', describe(attachment));
    return id;
  }

  private detach(source: Pluggable): void {
    const id = this.idOf(source);
    if (id === null) return;
    this.attachments = this.attachments.filter((attachment) => attachment.id !== id);
    if (this.port?.board === source) {
      this.port.flush();
      this.closePort();
    }
    this.emit('detached', { id });
  }
}
