import { createHash } from 'node:crypto';

import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { AUTO_BAUD } from '@/flashing/job';
import { FlashSession } from '@/flashing/session';
import { PortOwner } from '@/usb/portOwner';
import { buildApp, buildEsp8266Image, factoryFlash } from '@dev/images';
import { opcodeName, SimBoard, SimUsbHost, VirtualClock } from '@dev/sim';
import { afterPlainWrite } from '@dev/sim/plainWrite';
import { openMemoryStorage } from '@dev/stores';
import { nodeMd5, nodeSha256 } from '@dev/stores/nodeMd5';

export const md5Of = (bytes) => createHash('md5').update(bytes).digest('hex');

/** An app that a healthy board of this family takes without a question. */
export function appFor(family = 'ESP32', sizeBytes = 150_000, seed = 7) {
  return family === 'ESP8266'
    ? { offset: 0, bytes: buildEsp8266Image({ sizeBytes, seed }) }
    : { offset: 0x10000, bytes: buildApp({ family, sizeBytes, seed }) };
}

export function jobOf(files, overrides = {}) {
  return {
    entries: files.map((file, index) => ({
      ...file,
      name: `${index}.bin`,
      md5: md5Of(file.bytes),
    })),
    options: KEEP_OPTIONS,
    baud: AUTO_BAUD,
    eraseAll: false,
    ...overrides,
  };
}

/** The real session, port owner and storage, with a healthy simulated board on a virtual clock. */
export async function plugIn({ family = 'ESP32', ...options } = {}) {
  const clock = new VirtualClock();
  const usb = new SimUsbHost(clock);
  const contents = options.contents ?? factoryFlash(family);
  const board = new SimBoard({ family, clock, md5: nodeMd5, ...options, contents });
  const port = new PortOwner(usb, clock);
  const storage = await openMemoryStorage(clock);
  const stayAwake = () => {
    rig.wakeLocks++;
    return () => rig.wakeLocks--;
  };
  const deps = { port, clock, storage, stayAwake, md5: nodeMd5, sha256: nodeSha256 };
  const session = new FlashSession(deps);
  const original = board.flash.bytes.slice();

  const rig = {
    ...{ clock, usb, board, port, storage, deps, session, original },
    wakeLocks: 0,
    commands: [],
    snapshots: [],
    id: () => usb.idOf(board),
    now: () => session.store.getState(),
    history: () => storage.history.store.getState(),
    start: (files, overrides, hooks) => session.start(rig.id(), jobOf(files, overrides), hooks),
    flash: (files, overrides, hooks) => clock.run(rig.start(files, overrides, hooks)),

    /** Runs `action` once, as soon as the session's snapshot meets the condition. */
    when(isMet, action) {
      const stop = session.store.subscribe((snapshot) => {
        if (!isMet(snapshot)) return;
        stop();
        action(snapshot);
      });
    },
    until: (isMet) => clock.run(new Promise((resolve) => rig.when(isMet, resolve))),
    confirmEverything: () =>
      session.store.subscribe(({ awaitingAnswer }) => awaitingAnswer && session.proceed()),

    expectFlashToHold(files, before = original) {
      expect(md5Of(board.flash.bytes)).toBe(md5Of(afterPlainWrite(before, files)));
    },
    expectUntouched() {
      expect(board.flash.totals).toMatchObject({ erased: 0, programmed: 0 });
    },
    expectReleased() {
      expect({ open: usb.isOpen, wakeLocks: rig.wakeLocks }).toEqual({ open: false, wakeLocks: 0 });
    },
  };
  board.on('command', (opcode) => rig.commands.push(opcodeName(opcode)));
  session.store.subscribe((snapshot) => rig.snapshots.push(snapshot));

  usb.plug(board);
  await clock.run(port.start());
  await clock.advance(1500);
  return rig;
}
