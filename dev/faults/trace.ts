import { opcodeName, type SimBoard } from '@dev/sim';

import type { Rig } from './rig';

const SHOWN_BYTES = 34;

export type Log = (line: string) => void;

function show(bytes: Uint8Array): string {
  const head = Buffer.from(bytes.subarray(0, SHOWN_BYTES));
  const shown = head.every((byte) => byte > 9 && byte < 127)
    ? JSON.stringify(head.toString())
    : head.toString('hex');
  return bytes.length > SHOWN_BYTES ? `${shown}… (${bytes.length} bytes)` : shown;
}

/** Logs the wire, the chip and the session. Returns a log that stamps lines the same way. */
export function trace(rig: Rig, log: Log): Log {
  const startedAt = rig.clock.now();
  const note: Log = (line) =>
    log(`${(rig.clock.now() - startedAt).toFixed(1).padStart(9)} ${line}`);
  const follow = (board: SimBoard): void => {
    const { wire } = board;
    wire.on('toBoard', (bytes) => note(`→ ${wire.hostBaud} ${show(bytes)}`));
    wire.on('toHost', (bytes) => note(`← ${wire.hostBaud} ${show(bytes)}`));
    board.on('command', (opcode) => note(`${board.mode}: ${opcodeName(opcode)}`));
    board.on('mode', (mode) => note(`chip: ${mode}`));
    board.on('usbPresent', (present) => note(`usb: ${present ? 'back' : 'gone'}`));
  };
  follow(rig.board);
  rig.workbench.store.subscribe((now, before) => now.mac !== before.mac && follow(rig.board));
  rig.session.store.subscribe((now, before) => {
    if (now.state !== before.state) note(`session: ${now.state} ${now.error?.message ?? ''}`);
    if (now.needsBootButton && !before.needsBootButton) note('session: asks for BOOT');
  });
  return note;
}
