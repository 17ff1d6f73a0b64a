import '../modules/__tests__/installMocks';

import { realClock, SimUsbHost } from '@dev/sim';

import { BackgroundWorkNative } from '../modules/background-work';
import { OutsideFilesNative } from '../modules/outside-files';
import { UsbSerialNative } from '../modules/usb-serial';

// Stands where the Kotlin would: everything above the three native modules is the shipped code.

// React Native's Jest set-up replaces `performance`, which realClock tells the time by.
export const clock = { ...realClock, now: Date.now };

export const bus = new SimUsbHost(clock);
for (const name of [
  'list',
  'open',
  'close',
  'write',
  'setBaud',
  'runLineSequence',
  'setReadMode',
]) {
  UsbSerialNative[name].mockImplementation((...args) => bus[name](...args));
}
UsbSerialNative.requestPermission.mockImplementation(
  async (id) => (await bus.requestPermission(id)) === 'granted',
);
bus.on('data', (bytes) => UsbSerialNative.emit('data', { bytes }));
bus.on('attached', (device) => UsbSerialNative.emit('attached', device));
bus.on('detached', (event) => UsbSerialNative.emit('detached', event));

const cancels = new Map();
BackgroundWorkNative.now.mockImplementation(clock.now);
BackgroundWorkNative.cancelTimer.mockImplementation((id) => cancels.get(id)());
BackgroundWorkNative.startTimer.mockImplementation((id, delayMs) => {
  const fire = () => BackgroundWorkNative.emit('timer', { id });
  cancels.set(id, clock.schedule(delayMs, fire));
});

export function cancelTimers() {
  cancels.forEach((cancel) => cancel());
}

OutsideFilesNative.takeIncoming.mockReturnValue([]);

export function shareWithApp(name: string, bytes: Uint8Array) {
  OutsideFilesNative.takeIncoming.mockReturnValueOnce([`content://chat/${name}`]);
  OutsideFilesNative.open.mockResolvedValueOnce({ handle: 1, name, sizeBytes: bytes.length });
  OutsideFilesNative.read.mockImplementation(async (_, at, length) => bytes.slice(at, at + length));
  OutsideFilesNative.emit('incoming');
}
