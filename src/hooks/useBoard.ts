import { useStore } from 'zustand';

import type { KnownBoard } from '@/flashing/knownBoards';
import { lastSeenOn } from '@/storage/devices';
import type { Device } from '@/storage/schemas';
import type { AttachedDevice } from '@/usb/portOwner';

import { useRuntime } from './useRuntime';

export interface BoardFacts {
  /** Undefined once it is unplugged. */
  device?: AttachedDevice;
  /** What the chip has said since it was plugged in. */
  known?: KnownBoard;
  /** The saved record: this chip's if it is known, else the last one seen behind such a bridge. */
  saved?: Device;
}

export function useBoard(usbId: string | undefined): BoardFacts {
  const { port, knownBoards, storage } = useRuntime();
  const device = useStore(port.store, ({ devices }) => devices.find(({ id }) => id === usbId));
  const known = useStore(knownBoards, (boards) => device && boards[device.id]);
  const records = useStore(storage.devices.store);
  const saved = known
    ? records.find(({ mac }) => mac === known.chip.mac)
    : device && lastSeenOn(records, device);
  return { device, known, saved };
}

/** The board that a flash would go to: the one chosen, else the one connected, else the first. */
export function useTargetBoard(): BoardFacts {
  const { port, drafts } = useRuntime();
  const chosenId = useStore(drafts, ({ usbId }) => usbId);
  const targetId = useStore(port.store, ({ devices, deviceId }) => {
    const ids = devices.filter(({ bridge }) => bridge).map(({ id }) => id);
    return ids.find((id) => id === chosenId) ?? ids.find((id) => id === deviceId) ?? ids.at(0);
  });
  return useBoard(targetId);
}
