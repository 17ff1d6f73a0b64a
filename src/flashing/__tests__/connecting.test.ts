import { request } from '@/esp/wire/protocol';
import { SimBoard } from '@dev/sim';

import { appFor, plugIn } from './rig';

async function pressButtons({ board, clock }) {
  board.holdBoot(true);
  board.pressReset();
  await clock.advance(300);
  board.holdBoot(false);
}

describe('a bridge', () => {
  it.each([
    [{ bridge: 'cp210x' }, 921_600],
    [{ bridge: 'ch34x' }, 460_800],
    [{ bridge: 'ftdi' }, 921_600],
    [{ autoReset: 'slow' }, 921_600],
  ])('%j resets by itself and starts at %i baud', async (board, baud) => {
    const rig = await plugIn(board);
    expect(await rig.flash([appFor()])).toMatchObject({ result: 'success', baud });
    expect(rig.snapshots.some(({ needsBootButton }) => needsBootButton)).toBe(false);
  });

  it.each([57_600, 115_200, 2_000_000])('runs at a chosen %i baud', async (baud) => {
    const rig = await plugIn();
    expect(await rig.flash([appFor()], { baud })).toMatchObject({ result: 'success', baud });
  });
});

describe('a board with no reset circuit', () => {
  it('asks for BOOT, goes on by itself, and needs no button the second time', async () => {
    const rig = await plugIn({ autoReset: false });
    const running = rig.start([appFor()]);
    await rig.until(({ needsBootButton }) => needsBootButton);
    await rig.clock.advance(30_000);
    await pressButtons(rig);
    expect(await rig.clock.run(running)).toMatchObject({ result: 'success' });

    rig.snapshots.length = 0;
    expect(await rig.flash([appFor('ESP32', 90_000, 8)])).toMatchObject({ result: 'success' });
    expect(rig.snapshots.some(({ needsBootButton }) => needsBootButton)).toBe(false);
  });

  it.each([
    ['in the middle of a frame', Uint8Array.of(0xc0, 0x00, 0x11, 0x10, 0x40)],
    ['just after the start of a frame', Uint8Array.of(0xc0)],
    ['in the middle of an escape', Uint8Array.of(0xc0, 0x00, 0xdb)],
    ['in the middle of a read', request('READ_FLASH', 0, 0x10000, 0x1000, 64).frame],
  ])('picks up a stub that was left %s', async (_state, lastBytes) => {
    const rig = await plugIn({ autoReset: false });
    await pressButtons(rig);
    await rig.flash([appFor()]);
    await rig.clock.run(rig.port.withLease(rig.id(), 'close', (lease) => lease.write(lastBytes)));
    await rig.clock.advance(1000);

    rig.commands.length = 0;
    const next = appFor('ESP32', 150_000, 8);
    expect(await rig.flash([next])).toMatchObject({ result: 'success' });
    expect(rig.commands).not.toContain('MEM_BEGIN');
    expect(rig.now().chip.crystalMHz).toBe(40);
    rig.expectFlashToHold([next]);
  });

  it('gets through to a ROM that takes the end of each frame for a start', async () => {
    const rig = await plugIn({ autoReset: false });
    await pressButtons(rig);
    const strayStart = Uint8Array.of(0xc0, 0x55);
    await rig.clock.run(rig.port.withLease(rig.id(), 'close', (lease) => lease.write(strayStart)));

    expect(await rig.flash([appFor()])).toMatchObject({ result: 'success' });
  });

  it('ends as SYNC_FAILED if nobody comes', async () => {
    const rig = await plugIn({ autoReset: false });
    expect(await rig.flash([appFor()])).toMatchObject({ errorCode: 'SYNC_FAILED' });
    rig.expectReleased();
  });
});

describe('native USB', () => {
  it.each([
    ['ESP32-C3', 'usb-jtag', false],
    ['ESP32-C6', 'usb-jtag', true],
    ['ESP32-H2', 'usb-jtag', true],
    ['ESP32-S3', 'usb-jtag', true],
    ['ESP32-S2', 'usb-otg', false],
    ['ESP32-S3', 'usb-otg', false],
    ['ESP32-P4', 'usb-otg', true],
  ])('flashes and restarts an %s on %s (ROM only: %s)', async (family, bridge, noStub) => {
    const rig = await plugIn({ family, bridge });
    // Long enough for a watchdog that was left running to fire.
    const app = appFor(family, 900_000);
    expect(await rig.flash([app], { noStub })).toMatchObject({ result: 'success', baud: 115_200 });
    await rig.clock.advance(2000);
    rig.expectFlashToHold([app]);
    expect(rig.board.mode).toBe('firmware');
  });

  it('follows a board that comes back under a new id at the BOOT prompt', async () => {
    const rig = await plugIn({ family: 'ESP32-S3', bridge: 'usb-jtag', autoReset: false });
    const firstId = rig.id();
    const running = rig.start([appFor('ESP32-S3')]);
    await rig.until(({ needsBootButton }) => needsBootButton);
    await pressButtons(rig);

    expect(await rig.clock.run(running)).toMatchObject({ result: 'success' });
    expect(rig.id()).not.toBe(firstId);
    await rig.clock.advance(2000);
    expect(rig.board.mode).toBe('firmware');
  });

  it('leaves alone another board that comes back in its place', async () => {
    const board = { family: 'ESP32-C3', bridge: 'usb-jtag', contents: [] };
    const rig = await plugIn(board);
    const running = rig.start([appFor('ESP32-C3')]);
    await rig.until(({ awaitingAnswer }) => awaitingAnswer);

    const other = new SimBoard({ ...board, clock: rig.clock, mac: '02:00:00:00:00:01' });
    rig.usb.unplug(rig.board);
    rig.usb.plug(other);
    await rig.clock.advance(100);
    rig.session.proceed();

    expect(await rig.clock.run(running)).toMatchObject({ errorCode: 'BOARD_CHANGED' });
    expect(other.flash.totals.programmed).toBe(0);
  });

  it('fails if the board drops while it is being written', async () => {
    const rig = await plugIn({ family: 'ESP32-C3', bridge: 'usb-jtag' });
    rig.board.faults.after(40_000, 'bytesWritten', () => rig.board.pressReset());
    expect(await rig.flash([appFor('ESP32-C3')])).toMatchObject({ errorCode: 'USB_DETACHED' });
  });
});
