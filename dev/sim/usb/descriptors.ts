import type { UsbDevice } from '@/usb/port';

export type SimBridge = 'cp210x' | 'ch34x' | 'ftdi' | 'usb-jtag' | 'usb-otg';

export type UsbDescriptor = Omit<UsbDevice, 'id' | 'hasPermission'>;

const ESPRESSIF = { vendorId: 0x303a, manufacturer: 'Espressif', driver: 'cdc' } as const;

export const DESCRIPTORS: Record<SimBridge, UsbDescriptor> = {
  cp210x: {
    vendorId: 0x10c4,
    productId: 0xea60,
    serialNumber: '0001',
    manufacturer: 'Silicon Labs',
    productName: 'CP2102 USB to UART Bridge Controller',
    driver: 'cp210x',
  },
  ch34x: {
    vendorId: 0x1a86,
    productId: 0x7523,
    serialNumber: null,
    manufacturer: null,
    productName: 'USB Serial',
    driver: 'ch34x',
  },
  ftdi: {
    vendorId: 0x0403,
    productId: 0x6001,
    serialNumber: 'A50285BI',
    manufacturer: 'FTDI',
    productName: 'FT232R USB UART',
    driver: 'ftdi',
  },
  'usb-jtag': {
    ...ESPRESSIF,
    productId: 0x1001,
    serialNumber: null,
    productName: 'USB JTAG/serial debug unit',
  },
  // As its firmware's own USB stack presents it. The ROM's has another product id.
  'usb-otg': {
    ...ESPRESSIF,
    productId: 0x4001,
    serialNumber: '0',
    productName: 'Espressif CDC Device',
  },
};

/** Something that can be plugged in but has no serial interface. */
export class SimGadget {
  readonly descriptor: UsbDescriptor = {
    vendorId: 0x058f,
    productId: 0x6387,
    serialNumber: '7C21E0B4',
    manufacturer: 'Generic',
    productName: 'Mass Storage',
    driver: null,
  };
}
