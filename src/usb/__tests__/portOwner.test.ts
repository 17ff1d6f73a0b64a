import fc from 'fast-check';

import { sleep } from '@/base/clock';
import { SimBoard, SimGadget, SimUsbHost, VirtualClock } from '@dev/sim';

import { PortOwner, RECONNECT_WAIT_MS } from '../portOwner';

const never = new AbortController().signal;
const codeOf = (promise) =>
  promise.then(
    () => 'no error',
    (error) => error.code,
  );

async function setUp(bridge = 'cp210x') {
  const clock = new VirtualClock();
  const usb = new SimUsbHost(clock);
  const newBoard = (link = bridge) =>
    new SimBoard({ family: 'ESP32-S3', clock, bridge: link, flashSizeBytes: 1 << 20 });
  const board = newBoard();
  const id = usb.plug(board);
  board.halt();
  const port = new PortOwner(usb, clock);
  await port.start();
  let heard = '';
  port.onConsoleData((bytes) => (heard += Buffer.from(bytes)));
  const state = () => port.store.getState();
  return {
    ...{ clock, usb, board, newBoard, id, port, state },
    states: () => state().devices.map((device) => device.state),
    async consoleHears(speaker = board) {
      heard = '';
      speaker.print('ping');
      await clock.advance(50);
      return heard.includes('ping');
    },
    /** Makes a native call take time before it acts. */
    slowDown(method, delayMs) {
      const real = usb[method].bind(usb);
      usb[method] = (...args) => sleep(clock, delayMs).then(() => real(...args));
    },
  };
}

describe('the device list', () => {
  test('follows plugging and unplugging', async () => {
    const { usb, board, port, state } = await setUp();
    const gadgetId = usb.plug(new SimGadget());
    expect(state().devices.map(({ bridge }) => bridge?.label)).toEqual(['CP210x', undefined]);
    expect(await codeOf(port.connect(gadgetId))).toBe('NO_SERIAL_PORT');
    usb.unplug(board);
    expect(state().devices.map(({ id }) => id)).toEqual([gadgetId]);
  });

  test('a slow listing does not bring back a device that left meanwhile', async () => {
    const { clock, usb, board, port, states } = await setUp();
    const stale = await usb.list();
    jest.spyOn(usb, 'list').mockImplementationOnce(() => sleep(clock, 900).then(() => stale));
    const refreshing = port.refresh();
    usb.unplug(board);
    await clock.run(refreshing);
    expect(states()).toEqual([]);
  });
});

describe('connecting', () => {
  test('opens the console without resetting the board, and learns the serial number', async () => {
    const { board, id, port, state, states, consoleHears } = await setUp();
    const onMode = jest.fn();
    board.on('mode', onMode);
    expect(await port.connect(id)).toBe(true);
    expect(await consoleHears()).toBe(true);
    expect(states()).toEqual(['connected']);
    expect(state().devices[0].serialNumber).not.toBeNull();
    expect(onMode).not.toHaveBeenCalled();
  });

  test('after a denial, only another tap asks again', async () => {
    const { clock, usb, id, port, states } = await setUp();
    usb.permissionAnswer = 'denied';
    expect(await port.connect(id)).toBe(false);
    await port.refresh();
    await clock.advance(60_000);
    expect([states(), usb.permissionRequests]).toEqual([['permissionNeeded'], 1]);

    usb.permissionAnswer = 'granted';
    expect(await port.connect(id)).toBe(true);
    expect(states()).toEqual(['connected']);
  });

  test('a double tap shows one dialog and opens once', async () => {
    const { clock, usb, id, port } = await setUp();
    usb.permissionDelayMs = 500;
    const open = jest.spyOn(usb, 'open');
    expect(await clock.run(Promise.all([port.connect(id), port.connect(id)]))).toEqual([
      true,
      true,
    ]);
    await port.connect(id);
    expect([usb.permissionRequests, open.mock.calls.length]).toEqual([1, 1]);
  });

  test.each(['requestPermission', 'open'])('an unplug during %s is USB_DETACHED', async (call) => {
    const { clock, usb, board, id, port, state, slowDown } = await setUp();
    slowDown(call, 500);
    clock.schedule(100, () => usb.unplug(board));
    expect(await clock.run(codeOf(port.connect(id)))).toBe('USB_DETACHED');
    expect([state().status, usb.isOpen]).toEqual(['closed', false]);
  });

  test.each(['requestPermission', 'open'])('Disconnect during %s wins', async (call) => {
    const { clock, usb, id, port, state, slowDown } = await setUp();
    slowDown(call, 500);
    clock.schedule(100, () => port.disconnect());
    expect(await clock.run(port.connect(id))).toBe(false);
    expect([state().status, usb.isOpen]).toEqual(['closed', false]);
  });

  test('a port that will not open is USB_IO, and can be tried again', async () => {
    const { clock, usb, id, port, states } = await setUp();
    jest.spyOn(usb, 'open').mockRejectedValueOnce(new Error('claimed by another app'));
    expect(await clock.run(codeOf(port.connect(id)))).toBe('USB_IO');
    expect(states()).toEqual(['detected']);
    expect(await port.connect(id)).toBe(true);
  });

  test('bytes that come before open resolves reach a connected console', async () => {
    const { usb, id, port, state } = await setUp();
    jest.spyOn(usb, 'open').mockImplementationOnce(async () => usb.emit('data', Uint8Array.of(7)));
    const seen = [];
    port.onConsoleData((bytes) => seen.push([state().status, ...bytes]));
    await port.connect(id);
    expect(seen).toEqual([['console', 7]]);
  });

  test('a second board takes the console from the first', async () => {
    const { usb, newBoard, id, port, states, consoleHears } = await setUp();
    const second = newBoard();
    await port.connect(id);
    await port.connect(usb.plug(second));
    expect(states()).toEqual(['detected', 'connected']);
    expect([await consoleHears(), await consoleHears(second)]).toEqual([false, true]);
  });

  test('a baud chosen while the port opens is applied, and a refused one is not kept', async () => {
    const { clock, usb, board, id, port, state, slowDown } = await setUp();
    slowDown('open', 500);
    clock.schedule(100, () => port.setConsoleBaud(74_880));
    await clock.run(port.connect(id));
    expect(board.wire.hostBaud).toBe(74_880);

    jest.spyOn(usb, 'setBaud').mockRejectedValueOnce(new Error('unsupported'));
    expect(await clock.run(codeOf(port.setConsoleBaud(2_000_000)))).toBe('USB_IO');
    expect(state()).toMatchObject({ status: 'console', consoleBaud: 74_880 });
  });
});

describe('a lease', () => {
  test('takes the port from the console at 115200, and gives it back as it was', async () => {
    const { usb, board, id, port, states, consoleHears } = await setUp();
    await port.setConsoleBaud(9600);
    await port.connect(id);
    const open = jest.spyOn(usb, 'open');
    const modes = jest.spyOn(usb, 'setReadMode');

    const ended = await port.withLease(id, 'restore', async (lease) => {
      expect([board.wire.hostBaud, states()]).toEqual([115_200, ['busy']]);
      expect(await consoleHears()).toBe(false);
      const intruders = [
        port.send(Uint8Array.of(1)),
        port.connect(id),
        port.withLease(id, 'close', jest.fn()),
      ];
      expect(await Promise.all(intruders.map(codeOf))).toEqual(Array(3).fill('PORT_BUSY'));
      return lease;
    });

    expect([board.wire.hostBaud, states()]).toEqual([9600, ['connected']]);
    expect(modes.mock.calls.flat()).toEqual(['frames', 'stream']);
    expect(open).not.toHaveBeenCalled();
    expect(await codeOf(ended.write(Uint8Array.of(1)))).toBe('USB_IO');
  });

  test.each([
    ['close', true],
    ['restore', false],
  ])('"%s" closes the port after failed work (console open: %s)', async (afterwards, connected) => {
    const { usb, id, port, state } = await setUp();
    if (connected) await port.connect(id);
    const failing = () => Promise.reject(new Error('broken'));
    await expect(port.withLease(id, afterwards, failing)).rejects.toThrow('broken');
    expect([state().status, usb.isOpen]).toEqual(['closed', false]);
  });

  test('that is denied leaves the console on the other board', async () => {
    const { usb, newBoard, id, port, states, consoleHears } = await setUp();
    await port.connect(id);
    usb.permissionAnswer = 'denied';
    const leasing = port.withLease(usb.plug(newBoard()), 'close', jest.fn());
    expect(await codeOf(leasing)).toBe('PERMISSION_DENIED');
    expect(states()).toEqual(['connected', 'permissionNeeded']);
    expect(await consoleHears()).toBe(true);
  });

  test.each([
    [100, 'USB_DETACHED'],
    [5000, 'USB_IO'],
  ])('a write that fails %d ms before the detach is %s', async (delayMs, code) => {
    const { clock, usb, board, id, port } = await setUp();
    jest.spyOn(usb, 'write').mockRejectedValue(new Error('transfer failed'));
    clock.schedule(delayMs, () => usb.unplug(board));
    const writing = port.withLease(id, 'close', (lease) => lease.write(Uint8Array.of(1)));
    expect(await clock.run(codeOf(writing))).toBe(code);
  });

  test('follows native USB through a reset, and so does the console after it', async () => {
    const { clock, board, id, port, state, consoleHears } = await setUp('usb-jtag');
    await port.connect(id);
    const onDetached = jest.fn();
    const work = async (lease) => {
      lease.onDetached(onDetached);
      board.pressReset();
      expect(await codeOf(lease.write(Uint8Array.of(1)))).toBe('USB_DETACHED');
      expect(await lease.reattach(5000, never)).toBe(true);
      expect(state()).toMatchObject({ status: 'leased', deviceId: id });
      await lease.write(Uint8Array.of(1));
    };
    await clock.run(port.withLease(id, 'restore', work));
    expect(onDetached).toHaveBeenCalledTimes(1);
    expect(await consoleHears()).toBe(true);
  });

  test('that ends as native USB drops leaves the console to pick it up', async () => {
    const { clock, board, id, port, state, consoleHears } = await setUp('usb-jtag');
    await port.connect(id);
    await port.withLease(id, 'restore', async () => board.pressReset());
    expect(state().status).toBe('reconnecting');
    await clock.advance(1000);
    expect(await consoleHears()).toBe(true);
  });

  test.each([
    ['drops as the job ends', [[100, 400]], true],
    [
      'then comes and goes again',
      [
        [100, 400],
        [200, 400],
      ],
      true,
    ],
    ['is pulled a second later', [[1000, 400]], false],
    ['stays away for long', [[100, 6000]], false],
    [
      'is swapped by hand after its restart',
      [
        [100, 400],
        [2000, 400],
      ],
      false,
    ],
  ])('native USB that %s (%j) keeps its id: %s', async (_, absences, keepsId) => {
    const { clock, usb, board, id, port, state } = await setUp('usb-jtag');
    await port.withLease(id, 'close', async () => undefined);
    for (const [presentMs, awayMs] of absences) {
      await clock.advance(presentMs);
      usb.unplug(board);
      await clock.advance(awayMs);
      usb.plug(board);
    }
    const [device] = state().devices;
    expect(device.id === id).toBe(keepsId);
    expect(await port.connect(device.id)).toBe(true);
  });

  test('stops waiting on a timeout, an abort and a denial', async () => {
    const { clock, usb, board, id, port } = await setUp('usb-jtag');
    const work = async (lease) => {
      usb.unplug(board);
      expect(await lease.reattach(5000, never)).toBe(false);
      const cancel = new AbortController();
      clock.schedule(60_000, () => cancel.abort());
      expect(await lease.reattach(Infinity, cancel.signal)).toBe(false);
      usb.permissionAnswer = 'denied';
      usb.plug(board);
      await lease.reattach(5000, never);
    };
    expect(await clock.run(codeOf(port.withLease(id, 'close', work)))).toBe('PERMISSION_DENIED');
  });
});

describe('a board that leaves under the console', () => {
  test('is not waited for if it has a bridge', async () => {
    const { clock, usb, board, id, port, state, states } = await setUp();
    await port.connect(id);
    usb.unplug(board);
    expect(state().status).toBe('closed');
    usb.plug(board);
    await clock.advance(1000);
    expect(states()).toEqual(['detected']);
  });

  test('is picked up again on native USB, also if it drops anew during the dialog', async () => {
    const { clock, usb, board, newBoard, id, port, state, consoleHears } = await setUp('usb-jtag');
    await port.connect(id);
    usb.plug(newBoard());
    usb.permissionDelayMs = 300;
    board.pressReset();
    expect(state().status).toBe('reconnecting');
    clock.schedule(500, () => board.pressReset());
    await clock.advance(2000);
    expect(state()).toMatchObject({ status: 'console', deviceId: usb.idOf(board) });
    expect(await consoleHears()).toBe(true);
  });

  test('is given up after a while', async () => {
    const { clock, usb, board, id, port, state } = await setUp('usb-jtag');
    await port.connect(id);
    usb.unplug(board);
    await clock.advance(RECONNECT_WAIT_MS + 1);
    expect(state().status).toBe('closed');
  });

  test('is asked for once, if the user says no', async () => {
    const { clock, usb, board, id, port, state } = await setUp('usb-jtag');
    await port.connect(id);
    usb.permissionAnswer = 'denied';
    for (let reset = 0; reset < 3; reset++) {
      board.pressReset();
      await clock.advance(1000);
    }
    expect([state().status, usb.permissionRequests]).toEqual(['closed', 2]);
  });
});

test('after any tangle of taps, resets and unplugs, the state tells the truth', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'connect',
      'connect',
      'disconnect',
      'restore',
      'close',
      'baud',
      'unplug',
      'plug',
      'reset',
    ),
    onNative: fc.boolean(),
    pauseMs: fc.constantFrom(0, 10, 35, 80, 450),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 12 }),
    async (steps) => {
      const { clock, usb, board, newBoard, port, state, slowDown, consoleHears } = await setUp();
      const boards = [board, newBoard('usb-jtag')];
      const idOf = (each) =>
        state().devices.find(({ vendorId }) => vendorId === each.descriptor.vendorId)?.id;
      usb.plug(boards[1]);
      usb.permissionDelayMs = 30;
      for (const call of ['open', 'close', 'setBaud', 'list']) slowDown(call, 20);
      const work = async (lease) => {
        await sleep(clock, 60);
        if (await lease.reattach(1000, never)) await lease.write(Uint8Array.of(1));
      };

      const outcomes = [];
      for (const { action, onNative, pauseMs } of steps) {
        const target = boards[Number(onNative)];
        const actions = {
          connect: () => port.connect(idOf(target)),
          disconnect: () => port.disconnect(),
          restore: () => port.withLease(idOf(target), 'restore', work),
          close: () => port.withLease(idOf(target), 'close', work),
          baud: () => port.setConsoleBaud(state().consoleBaud + 1),
          unplug: async () => usb.unplug(target),
          plug: async () => usb.plug(target),
          reset: async () => target.pressReset(),
        };
        outcomes.push(codeOf(actions[action]()));
        if (pauseMs > 0) await clock.advance(pauseMs);
      }
      const codes = await clock.run(Promise.all(outcomes));
      for (const each of boards) each.halt();
      await clock.advance(RECONNECT_WAIT_MS + 1000);

      expect(['no error', 'PORT_BUSY', 'USB_DETACHED']).toEqual(expect.arrayContaining(codes));
      const watched = boards.find((each) => idOf(each) === state().deviceId);
      expect([state().status, usb.isOpen]).toEqual(watched ? ['console', true] : ['closed', false]);
      if (watched) {
        expect(watched.wire.hostBaud).toBe(state().consoleBaud);
        expect(await consoleHears(watched)).toBe(true);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
