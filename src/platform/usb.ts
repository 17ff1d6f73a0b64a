import type { Unsubscribe, UsbEvents, UsbSerial } from '@/usb/port';

import { UsbSerialNative as native } from '../../modules/usb-serial';

type Listener<Event extends keyof UsbEvents> = (payload: UsbEvents[Event]) => void;

const subscribe: { [Event in keyof UsbEvents]: (listener: Listener<Event>) => { remove(): void } } =
  {
    data: (listener) => native.addListener('data', ({ bytes }) => listener(bytes)),
    attached: (listener) => native.addListener('attached', listener),
    detached: (listener) => native.addListener('detached', listener),
  };

/** Users see these messages, so drop the function and Java class names that Expo puts in front. */
function throwCause(error: Error): never {
  throw new Error(error.message.replace(/^.*Caused by: ([\w.]+: )?/s, ''));
}

export const usb: UsbSerial = {
  list: () => native.list().catch(throwCause),
  requestPermission: async (id) =>
    (await native.requestPermission(id).catch(throwCause)) ? 'granted' : 'denied',
  open: (id, baud) => native.open(id, baud).catch(throwCause),
  close: () => native.close(),
  write: (bytes) => native.write(bytes).catch(throwCause),
  setBaud: (baud) => native.setBaud(baud).catch(throwCause),
  setLines: (dtr, rts) => usb.runLineSequence([{ dtr, rts, waitMs: 0 }]),
  runLineSequence: (steps) => native.runLineSequence(steps).catch(throwCause),
  setReadMode: (mode) => native.setReadMode(mode),
  on(event, listener): Unsubscribe {
    const subscription = subscribe[event](listener);
    return () => subscription.remove();
  },
};
