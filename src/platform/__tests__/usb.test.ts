import '../../../modules/__tests__/installMocks';

import { UsbSerialNative as native } from '../../../modules/usb-serial';
import { usb } from '../usb';

it('answers a permission request in words', async () => {
  native.requestPermission.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await usb.requestPermission('usb-1')).toBe('granted');
  expect(await usb.requestPermission('usb-1')).toBe('denied');
});

it('hands calls over at once, so that the native queue keeps their order', () => {
  const bytes = Uint8Array.of(0xc0);
  void usb.write(bytes);
  void usb.setBaud(921_600);
  void usb.setLines(true, false);
  expect(native.write).toHaveBeenCalledWith(bytes);
  expect(native.setBaud).toHaveBeenCalledWith(921_600);
  expect(native.runLineSequence).toHaveBeenCalledWith([{ dtr: true, rts: false, waitMs: 0 }]);
});

it('delivers events until the listener leaves', () => {
  const heard = [];
  const stops = ['data', 'attached', 'detached'].map((name) =>
    usb.on(name, (it) => heard.push(it)),
  );
  const emitAll = () => {
    native.emit('attached', { id: 'usb-1', driver: 'cdc' });
    native.emit('data', { bytes: Uint8Array.of(1, 2) });
    native.emit('detached', { id: 'usb-1' });
  };
  emitAll();
  stops.forEach((stop) => stop());
  emitAll();
  expect(heard).toEqual([{ id: 'usb-1', driver: 'cdc' }, Uint8Array.of(1, 2), { id: 'usb-1' }]);
});

it('reports a failure by its cause alone', async () => {
  native.open.mockRejectedValueOnce(
    new Error(
      "Call to function 'UsbSerial.open' has been rejected.\n" +
        '→ Caused by: java.io.IOException: Could not claim interface 0',
    ),
  );
  await expect(usb.open('usb-1', 115_200)).rejects.toThrow(/^Could not claim interface 0$/);
});
