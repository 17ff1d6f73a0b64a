import { bridgeOf, deviceName } from '../bridges';

test.each([
  [0x10c4, 0xea60, 'cp210x', 'CP210x', 'uart', 921_600],
  [0x10c4, 0xea64, 'cp210x', 'CP210x', 'uart', 460_800],
  [0x1a86, 0x7523, 'ch34x', 'CH34x', 'uart', 460_800],
  [0x1a86, 0x55d4, 'cdc', 'CH34x', 'uart', 921_600],
  [0x0403, 0x6010, 'ftdi', 'FTDI', 'uart', 921_600],
  [0x303a, 0x1001, 'cdc', 'Native USB-JTAG/serial', 'usb-jtag', 115_200],
  [0x303a, 0x0002, 'cdc', 'Native USB', 'usb-otg', 115_200],
  [0x239a, 0x8111, 'cdc', 'USB CDC', 'usb-otg', 115_200],
  [0x067b, 0x2303, 'other', 'USB serial', 'uart', 460_800],
])('%d:%d on the %s driver is a %s', (vendorId, productId, driver, label, link, safeBaud) => {
  expect(bridgeOf({ vendorId, productId, driver })).toEqual({ label, link, safeBaud });
});

test('a device that no driver claimed has no bridge, whoever made it', () => {
  expect(bridgeOf({ vendorId: 0x303a, productId: 0x1001, driver: null })).toBeNull();
});

test('a device without a name is called after its bridge', () => {
  expect(deviceName({ productName: 'USB Serial ', driver: 'ch34x' })).toBe('USB Serial');
  expect(deviceName({ productName: ' ', driver: 'ch34x' })).toBe('CH34x device');
  expect(deviceName({ productName: null, driver: null })).toBe('USB device');
});
