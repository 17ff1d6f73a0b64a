import { erasedBytes, KIB, MIB } from '@/base/bytes';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import {
  buildMerged,
  buildPartitionTable,
  codeLike,
  factoryFlash,
  OTA_TABLE,
  updatedFlash,
} from '@dev/images';
import { UNKNOWN_FAMILY } from '@dev/sim';

import { appFor, jobOf, md5Of, plugIn } from './rig';

const app = appFor();
const [bootloader, table] = factoryFlash('ESP32');

describe('a sound job', () => {
  it('goes through the states in order, asks nothing, and hands over to the console', async () => {
    const rig = await plugIn();
    await rig.flash([app]);
    rig.expectReleased();
    rig.session.confirmReset();
    await rig.clock.run(rig.port.connect(rig.id()));

    const states = rig.snapshots.map(({ state }) => state);
    // prettier-ignore
    expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
      'connecting', 'syncing', 'erasing', 'writing', 'verifying',
      'done', 'awaitingReset', 'awaitingConnect', 'consoleReady',
    ]);
    expect(rig.snapshots.some(({ awaitingAnswer }) => awaitingAnswer)).toBe(false);
  });

  it('leaves one record, a device record and a running board', async () => {
    const rig = await plugIn();
    const record = await rig.flash([{ ...app, offset: 'auto' }]);
    await rig.clock.advance(1000);

    expect(rig.history()).toEqual([record]);
    expect(record.entries).toEqual([
      {
        offset: 0x10000,
        firmwareName: '0.bin',
        sizeBytes: 150_000,
        md5: md5Of(app.bytes),
        isAutomatic: true,
      },
    ]);
    expect(rig.storage.devices.store.getState()).toMatchObject([{ flashSizeBytes: 4 * MIB }]);
    expect(rig.board.mode).toBe('firmware');
  });

  it('is recorded as interrupted before the first erase', async () => {
    const rig = await plugIn();
    const saves = [];
    rig.storage.history.store.subscribe(([{ errorCode }]) =>
      saves.push({ errorCode, erased: rig.board.flash.totals.erased > 0 }),
    );
    await rig.flash([app]);
    expect(saves).toEqual([
      { errorCode: 'INTERRUPTED', erased: false },
      { errorCode: undefined, erased: true },
    ]);
  });

  it('is flashed even when the record cannot be saved, and says so', async () => {
    const rig = await plugIn();
    rig.storage.history.put = () => Promise.reject(new Error('disk full'));
    expect(await rig.flash([app])).toMatchObject({ result: 'success' });
    expect(rig.now().recordError.code).toBe('STORAGE_FAILED');
  });

  it('verifies the patched header, and records the MD5 of the file', async () => {
    const rig = await plugIn();
    const options = { ...KEEP_OPTIONS, flashMode: 'dout' };
    const record = await rig.flash([bootloader], { options });
    expect(record).toMatchObject({
      result: 'success',
      entries: [{ md5: md5Of(bootloader.bytes) }],
    });
    expect(rig.board.flash.bytes[0x1002]).toBe(3);
  });

  it('leaves nothing else on the board with erase-all', async () => {
    const rig = await plugIn({ contents: updatedFlash('ESP32') });
    await rig.flash([bootloader, table, app], { eraseAll: true });
    rig.expectFlashToHold([bootloader, table, app], erasedBytes(4 * MIB));
  });

  it('ignores a second start, and a dismiss, while it runs', async () => {
    const rig = await plugIn();
    const first = rig.start([app]);
    rig.session.dismiss();
    expect(await rig.start([app])).toBeNull();
    expect(rig.now().state).toBe('connecting');
    await rig.clock.run(first);
    expect(rig.history()).toMatchObject([{ result: 'success' }]);
  });

  it('can skip a board, untouched and unrecorded', async () => {
    const rig = await plugIn();
    expect(await rig.flash([app], {}, { skipBoard: ({ mac }) => mac !== null })).toBeNull();
    expect([rig.now().state, rig.history()]).toEqual(['idle', []]);
    rig.expectUntouched();
  });
});

describe('refusals come before any erase', () => {
  const data = (offset, size = 8 * KIB) => ({ offset, bytes: codeLike(size) });
  const c3 = (security) => ({ family: 'ESP32-C3', security });

  it.each([
    ['UNKNOWN_CHIP', 'a chip of the future', { family: UNKNOWN_FAMILY, contents: [] }, [app]],
    ['UNKNOWN_FLASH_SIZE', 'no flash', { flashId: 0xffffff }, [app]],
    ['UNKNOWN_FLASH_SIZE', 'a strange flash', { flashId: 0x7740c8 }, [app]],
    ['CHIP_SECURED', 'ESP32 secure boot', { security: { secureBoot: true } }, [app]],
    ['CHIP_SECURED', 'ESP32 encryption', { security: { flashEncryption: true } }, [app]],
    ['CHIP_SECURED', 'C3 secure boot', c3({ secureBoot: true }), [app]],
    ['CHIP_SECURED', 'C3 encryption', c3({ flashEncryption: true }), [app]],
    ['CHIP_SECURED', 'C3 secure download', c3({ secureDownload: true }), [app]],
    ['WRITE_PAST_END', 'one byte too many', {}, [data(4 * MIB - 4 * KIB, 4 * KIB + 1)]],
    ['INPUT_REFUSED', 'an unaligned address', {}, [data(0x10010)]],
    ['INPUT_REFUSED', 'an overlap', {}, [data(0x300000), data(0x301000)]],
    ['INPUT_REFUSED', 'no entries', {}, []],
    ['INPUT_REFUSED', 'an empty file', {}, [{ offset: 0, bytes: new Uint8Array(0) }]],
    ['INPUT_REFUSED', 'data with no address', {}, [data('auto')]],
  ])('%s for %s', async (errorCode, _case, board, files) => {
    const rig = await plugIn(board);
    expect(await rig.flash(files)).toMatchObject({ result: 'failed', errorCode });
    expect(rig.now()).toMatchObject({ state: 'failed', flashTouched: false });
    expect(rig.history()).toHaveLength(1);
    rig.expectUntouched();
    rig.expectReleased();
  });

  it('PERMISSION_DENIED when the user says no', async () => {
    const rig = await plugIn();
    rig.usb.permissionAnswer = 'denied';
    expect(await rig.flash([app])).toMatchObject({ errorCode: 'PERMISSION_DENIED' });
    rig.expectReleased();
  });
});

describe('the review', () => {
  const ask = async (rig, files, overrides) => {
    const running = rig.start(files, overrides);
    const { findings } = await rig.until(({ awaitingAnswer }) => awaitingAnswer);
    await rig.clock.advance(60_000);
    rig.expectUntouched();
    return { findings, finish: () => rig.clock.run(running) };
  };

  it('waits for an answer, then writes what was confirmed', async () => {
    const rig = await plugIn();
    const foreign = appFor('ESP32-C3');
    const { findings, finish } = await ask(rig, [foreign]);
    expect(findings).toContainEqual(expect.objectContaining({ code: 'CHIP_MISMATCH' }));
    rig.session.proceed();
    await finish();
    rig.expectFlashToHold([foreign]);
  });

  it('lets nothing past a block, and goes on by itself once a fix clears it', async () => {
    const rig = await plugIn();
    const { findings, finish } = await ask(rig, [app], { eraseAll: true });
    rig.session.proceed();
    rig.session.proceedWithDefaults();
    expect(rig.now().awaitingAnswer).toBe(true);
    rig.session.applyFix(findings[0].fix);
    expect(await finish()).toMatchObject({ result: 'success', eraseAll: false });
    rig.expectFlashToHold([app]);
  });

  it('keeps the settings under a merged image by default, and records the range', async () => {
    const [boot, otaTable, settings] = updatedFlash('ESP32');
    const rig = await plugIn({ contents: updatedFlash('ESP32') });
    const merged = { offset: 0, bytes: buildMerged([boot, otaTable, app]) };
    const { finish } = await ask(rig, [merged]);
    rig.session.proceedWithDefaults();
    expect((await finish()).keptRanges).toEqual([
      { label: 'nvs', offset: 0x9000, sizeBytes: 0x5000 },
    ]);
    rig.expectFlashToHold([merged, settings]);
  });

  it('still keeps them on a retry, after the table that showed them was erased', async () => {
    const [boot, , settings] = updatedFlash('ESP32');
    const newTable = { offset: 0x8000, bytes: buildPartitionTable(OTA_TABLE.slice(0, -1)) };
    const merged = { offset: 0, bytes: buildMerged([boot, newTable, app]) };
    const job = jobOf([merged]);
    const rig = await plugIn({ contents: updatedFlash('ESP32') });
    rig.when(
      ({ awaitingAnswer }) => awaitingAnswer,
      () => rig.session.proceedWithDefaults(),
    );
    rig.board.faults.after(1, 'bytesWritten', () => rig.usb.unplug(rig.board));
    expect(await rig.clock.run(rig.session.start(rig.id(), job))).toMatchObject({
      result: 'failed',
    });

    rig.board.flash.bytes.fill(0xff, 0x8000, 0x9000);
    rig.usb.plug(rig.board);
    await rig.clock.advance(1000);
    await rig.clock.run(rig.session.start(rig.id(), job));
    rig.expectFlashToHold([merged, settings]);
  });

  it('ends when the cable is pulled during a question', async () => {
    const rig = await plugIn({ contents: [] });
    const { finish } = await ask(rig, [app]);
    rig.usb.unplug(rig.board);
    expect(await finish()).toMatchObject({ errorCode: 'USB_DETACHED' });
    expect(rig.now().awaitingAnswer).toBe(false);
  });
});

describe('cancel', () => {
  it.each([
    ...['connecting', 'syncing', 'erasing', 'writing', 'verifying'].map((stage) => [
      `while ${stage}`,
      {},
      ({ state }) => state === stage,
    ]),
    ['in mid-write', {}, ({ bytesWritten }) => bytesWritten > 50_000],
    ['at the BOOT prompt', { autoReset: false }, ({ needsBootButton }) => needsBootButton],
    ['at a question', { contents: [] }, ({ awaitingAnswer }) => awaitingAnswer],
  ])('ends the job within a second %s', async (_moment, board, isTime) => {
    const rig = await plugIn(board);
    let cancelledAt;
    rig.when(isTime, () => {
      cancelledAt = rig.clock.now();
      rig.session.cancel();
    });
    await rig.flash([app]);

    expect(rig.clock.now() - cancelledAt).toBeLessThan(1000);
    expect(rig.now()).toMatchObject({ state: 'cancelled', needsBootButton: false });
    expect(rig.history()).toMatchObject([{ result: 'cancelled' }]);
    rig.expectReleased();
    if (!rig.now().flashTouched) rig.expectUntouched();
  });
});

describe('an unplug in mid-write', () => {
  const large = appFor('ESP32', 640 * KIB);
  const unplugDuring = async (files) => {
    const rig = await plugIn();
    rig.board.faults.after(450 * KIB, 'bytesWritten', () => rig.usb.unplug(rig.board));
    expect(await rig.flash(files)).toMatchObject({ result: 'failed', errorCode: 'USB_DETACHED' });
    rig.expectReleased();
    return rig;
  };

  it('is resumed by a retry', async () => {
    const rig = await unplugDuring([large]);
    rig.usb.plug(rig.board);
    await rig.clock.advance(1000);
    expect((await rig.flash([large])).bytesSkipped).toBeGreaterThanOrEqual(384 * KIB);
    rig.expectFlashToHold([large]);
  });

  it('offers a retry with erase only if the job brings a bootloader', async () => {
    expect((await unplugDuring([large])).now().canRetryWithErase).toBe(false);
    expect((await unplugDuring([bootloader, table, large])).now().canRetryWithErase).toBe(true);
  });
});
