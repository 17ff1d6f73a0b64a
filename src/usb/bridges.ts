import type { UsbDevice, UsbDriver } from './port';

/** What stands between the phone and the chip. */
export interface Bridge {
  label: string;
  /** `uart` is a separate part. The other two are in the chip, and may drop when it resets. */
  link: 'uart' | 'usb-jtag' | 'usb-otg';
  /** The fastest rate that every part sold under this id should hold. */
  safeBaud: number;
}

const CP210X: Bridge = { label: 'CP210x', link: 'uart', safeBaud: 921_600 };
const CH340: Bridge = { label: 'CH34x', link: 'uart', safeBaud: 460_800 };
const CH343: Bridge = { ...CH340, safeBaud: 921_600 };
const OTHER_UART: Bridge = { label: 'USB serial', link: 'uart', safeBaud: 460_800 };
// Native USB has no UART, so the rate means nothing there.
const USB_JTAG: Bridge = { label: 'Native USB-JTAG/serial', link: 'usb-jtag', safeBaud: 115_200 };
const USB_OTG: Bridge = { label: 'Native USB', link: 'usb-otg', safeBaud: 115_200 };

const SILICON_LABS = 0x10c4;
const WCH = 0x1a86;
const ESPRESSIF = 0x303a;

/** Parts that their driver alone does not describe. The first match wins. */
const EXCEPTIONS: readonly [matches: (device: UsbDevice) => boolean, bridge: Bridge][] = [
  [(usb) => usb.vendorId === ESPRESSIF && usb.productId === 0x1001, USB_JTAG],
  [(usb) => usb.vendorId === ESPRESSIF, USB_OTG],
  // CH343 and CH9102 speak plain CDC.
  [(usb) => usb.vendorId === WCH && usb.driver === 'cdc', CH343],
  // CP2102C, whose top rate is not known.
  [
    (usb) => usb.vendorId === SILICON_LABS && usb.productId === 0xea64,
    { ...CP210X, safeBaud: 460_800 },
  ],
];

const BY_DRIVER: Record<UsbDriver, Bridge> = {
  cp210x: CP210X,
  ch34x: CH340,
  ftdi: { label: 'FTDI', link: 'uart', safeBaud: 921_600 },
  // Firmware such as CircuitPython drives the chip's own USB under its board maker's id.
  cdc: { ...USB_OTG, label: 'USB CDC' },
  other: OTHER_UART,
};

/** Null when the device has no serial interface. */
export function bridgeOf(device: UsbDevice): Bridge | null {
  if (!device.driver) return null;
  return EXCEPTIONS.find(([matches]) => matches(device))?.[1] ?? BY_DRIVER[device.driver];
}

export function isNativeUsb(bridge: Bridge | null): boolean {
  return bridge !== null && bridge.link !== 'uart';
}

export function deviceName(device: UsbDevice): string {
  return device.productName?.trim() || `${bridgeOf(device)?.label ?? 'USB'} device`;
}
