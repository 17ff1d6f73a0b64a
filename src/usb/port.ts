export type Unsubscribe = () => void;

/** The driver that claimed a device. */
export type UsbDriver = 'cp210x' | 'ch34x' | 'ftdi' | 'cdc' | 'other';

export interface UsbDevice {
  /** A handle that lasts until the device is unplugged or re-enumerates. */
  id: string;
  vendorId: number;
  productId: number;
  /** Null until permission is granted, and on bridges that have none. */
  serialNumber: string | null;
  manufacturer: string | null;
  productName: string | null;
  /** Null when the device has no serial interface. */
  driver: UsbDriver | null;
  hasPermission: boolean;
}

/** Sets both lines at once (true = asserted), then waits. */
export interface LineStep {
  dtr: boolean;
  rts: boolean;
  waitMs: number;
}

/** `frames` delivers each SLIP frame at once; `stream` batches console output. */
export type ReadMode = 'frames' | 'stream';

export interface UsbEvents {
  data: Uint8Array;
  attached: UsbDevice;
  detached: { id: string };
}

/** Android's USB host, with one serial port open at a time. */
export interface UsbSerial {
  list(): Promise<UsbDevice[]>;
  requestPermission(id: string): Promise<'granted' | 'denied'>;
  /** Opens in `stream` mode, with the lines left so that the board keeps running. */
  open(id: string, baud: number): Promise<void>;
  /** Never rejects, and makes a blocked write reject. */
  close(): Promise<void>;
  /** Resolves once the bytes are on the wire. Writes, baud and line changes run in call order. */
  write(bytes: Uint8Array): Promise<void>;
  setBaud(baud: number): Promise<void>;
  setLines(dtr: boolean, rts: boolean): Promise<void>;
  /** Runs a whole reset sequence in one call, because JS timers are too coarse for it. */
  runLineSequence(steps: readonly LineStep[]): Promise<void>;
  setReadMode(mode: ReadMode): void;
  on<Event extends keyof UsbEvents>(
    event: Event,
    listener: (payload: UsbEvents[Event]) => void,
  ): Unsubscribe;
}
