import type { FlashRecord } from '@/storage/schemas';

import type { Rig } from './rig';

const isSame = (a: Uint8Array, b: Uint8Array): boolean => Buffer.compare(a, b) === 0;

/** The promises that hold however a flash ends. Returns those that were broken. */
export function brokenPromises(rig: Rig, record: FlashRecord | null, flashCount: number): string[] {
  const { bytes: flash } = rig.board.flash;
  const history = rig.storage.history.store.getState();
  const holdsFiles = rig.setup.files.every(({ offset, bytes }) =>
    isSame(flash.subarray(offset, offset + bytes.length), bytes),
  );
  const broken = {
    'false success': record?.result === 'success' && !holdsFiles,
    'not exactly one record': history.length !== flashCount,
    'the stored record is not the outcome':
      history[0]?.result !== record?.result || history[0]?.errorCode !== record?.errorCode,
    'port not released': rig.workbench.usb.isOpen || rig.port.store.getState().status !== 'closed',
    'wake lock not released': rig.wakeLocks !== 0,
    'progress ran backwards': rig.progressRanBackwards,
  };
  return Object.entries(broken).flatMap(([promise, isBroken]) => (isBroken ? [promise] : []));
}

export function leftExactlyTheJob(rig: Rig): boolean {
  return isSame(rig.board.flash.bytes, rig.expectedFlash);
}
