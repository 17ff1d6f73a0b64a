import { factoryFlash } from '@dev/images';
import { SimGadget, SimUsbHost, VirtualClock } from '@dev/sim';

import { pluggedBoard } from './pluggedBoard';

const CLASSIC = '01:100 11 10:50 00';
const PATIENT = '01:100 11 10:550 00';
const USB_JTAG = '00:100 10:100 11 01:100 00';
const RESTART = '01:100 00';

const healthy = (family, options = {}) =>
  pluggedBoard({ family, contents: factoryFlash(family), ...options });

test.each([
  ['the classic sequence', {}, CLASSIC, 'rom'],
  ['RTS alone', {}, RESTART, 'firmware'],
  ['no reset circuit', { autoReset: false }, CLASSIC, 'firmware'],
  ['a slow circuit, hurried', { autoReset: 'slow' }, CLASSIC, 'firmware'],
  ['a slow circuit, given time', { autoReset: 'slow' }, PATIENT, 'rom'],
  ['USB-JTAG', { bridge: 'usb-jtag' }, USB_JTAG, 'rom'],
])('line reset with %s', async (_, options, steps, mode) => {
  const { usb, id, board, signal, listen } = await healthy('ESP32-C3', options);
  await signal(steps);
  await listen();
  expect(board.mode).toBe(mode);
  expect(usb.idOf(board)).toBe(id);
});

test('native USB comes back from RESET under a new id, without permission', async () => {
  const { usb, id, board, listen } = await healthy('ESP32-S3', { bridge: 'usb-jtag' });
  board.pressReset();
  expect(await usb.list()).toEqual([]);
  await expect(usb.write(Uint8Array.of(1))).rejects.toThrow();

  await listen();
  const [device] = await usb.list();
  expect(device.id).not.toBe(id);
  expect(device).toMatchObject({ hasPermission: false, serialNumber: null });
  await expect(usb.open(device.id, 115200)).rejects.toThrow('permission');
});

test('TinyUSB firmware hands over to the ROM, which has another product id', async () => {
  const { usb, board, signal, listen } = await healthy('ESP32-S2', { bridge: 'usb-otg' });
  await signal(USB_JTAG);
  await listen();
  expect(board.mode).toBe('firmware');

  await signal(CLASSIC);
  await listen();
  expect(board.mode).toBe('rom');
  expect(await usb.list()).toMatchObject([{ vendorId: 0x303a, productId: 2 }]);
});

test('the watchdogs bite a loader that was entered over native USB', async () => {
  const { board, signal, listen } = await healthy('ESP32-C3', { bridge: 'usb-jtag' });
  await signal(USB_JTAG);
  await listen(10_000);
  expect(board.mode).toBe('firmware');
});

test('a write takes its time on the wire, and closing the port cuts it short', async () => {
  const { clock, usb, board } = await healthy('ESP32');
  let arrived = 0;
  board.wire.on('toBoard', (bytes) => (arrived += bytes.length));
  const outcome = usb.write(new Uint8Array(11_520)).catch((error) => error.message);
  await clock.advance(500);
  await usb.close();
  await clock.advance(1000);
  expect(await outcome).toMatch('closed');
  expect(arrived).toBeCloseTo(5760, -1);
});

test('a device with no serial interface is listed but does not open', async () => {
  const usb = new SimUsbHost(new VirtualClock());
  const id = usb.plug(new SimGadget());
  await usb.requestPermission(id);
  expect(await usb.list()).toMatchObject([{ id, driver: null }]);
  await expect(usb.open(id, 115200)).rejects.toThrow('no serial interface');
});
