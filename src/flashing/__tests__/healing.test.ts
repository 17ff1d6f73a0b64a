import { erasedBytes, KIB } from '@/base/bytes';
import { codeLike } from '@dev/images';
import { OP } from '@dev/sim';

import { appFor, plugIn } from './rig';

const app = appFor('ESP32', 300_000);

/** Flips bits in one byte of the next frame that has this opcode. */
function damageOnce({ usb }, opcode, position, mask) {
  const write = usb.write.bind(usb);
  usb.write = (frame) => {
    if (frame[2] !== opcode) return write(frame);
    usb.write = write;
    return write(frame.map((byte, index) => (index === position ? byte ^ mask : byte)));
  };
}

describe.each([
  ['stub', false],
  ['ROM', true],
])('through the %s', (_loader, noStub) => {
  const glitch = (direction, kind, length) => (board) =>
    board.faults.glitch({ direction, kind, afterBytes: 40, length });

  it.each([
    ['a byte lost on the way out', glitch('toBoard', 'lose', 1)],
    ['a byte doubled on the way back', glitch('toHost', 'double', 1)],
    ['damage that passes the checksum', glitch('toBoard', 'corrupt', 2)],
    ['a reply that comes too late', (board) => board.faults.delayNextReply(12_000)],
    ['a brownout', (board) => board.brownOut()],
  ])('%s heals by itself, at full speed', async (_fault, strike) => {
    const rig = await plugIn();
    rig.board.faults.after(70_000, 'bytesWritten', () => strike(rig.board));
    const record = await rig.flash([app], { noStub });

    expect(record).toMatchObject({ result: 'success', baud: 921_600, bytesSkipped: 0 });
    rig.expectFlashToHold([app]);
    const progress = rig.snapshots.map(({ bytesWritten }) => bytesWritten);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(app.bytes.length);
  });

  it('write-protected flash is VERIFY_MISMATCH', async () => {
    const rig = await plugIn();
    rig.board.faults.writeProtected = true;
    expect(await rig.flash([app], { noStub })).toMatchObject({ errorCode: 'VERIFY_MISMATCH' });
    rig.expectReleased();
  });

  it('an erase that grows on the wire is noticed, and what it wiped is written again', async () => {
    const old = codeLike(64 * KIB);
    const file = { offset: 0x300000, bytes: old.slice() };
    file.bytes.set(erasedBytes(4 * KIB), 8 * KIB);
    const rig = await plugIn({ contents: [{ ...file, bytes: old }] });
    damageOnce(rig, noStub ? OP.FLASH_BEGIN : OP.ERASE_REGION, noStub ? 10 : 14, 0x20);

    expect(await rig.flash([file], { noStub })).toMatchObject({ result: 'success' });
    expect(rig.board.flash.totals.programmed).toBe(8 * KIB);
    rig.expectFlashToHold([file]);
  });

  it('an erase that grows past the job is no success', async () => {
    const rig = await plugIn({ contents: [{ offset: 0x300000, bytes: codeLike(64 * KIB) }] });
    damageOnce(rig, noStub ? OP.FLASH_BEGIN : OP.ERASE_REGION, noStub ? 10 : 14, 0x20);

    const record = await rig.flash([{ offset: 0x300000, bytes: erasedBytes(4 * KIB) }], { noStub });
    expect(record).toMatchObject({ errorCode: 'WRITE_STRAYED' });
    expect(record.errorMessage).toContain('0x301000');
  });

  it('an app that lands on the bootloader is no success, and the retry says what is gone', async () => {
    const rig = await plugIn();
    damageOnce(rig, noStub ? OP.FLASH_BEGIN : OP.DEFL_BEGIN, 23, 0x01);

    const small = appFor('ESP32', 40_000);
    expect(await rig.flash([small], { noStub })).toMatchObject({ errorCode: 'WRITE_STRAYED' });
    rig.session.store.subscribe(({ awaitingAnswer }) => awaitingAnswer && rig.session.cancel());
    await rig.flash([small], { noStub });
    expect(rig.snapshots.at(-1).findings).toMatchObject([{ code: 'NO_BOOTLOADER' }]);
  });
});

describe('a rate that the link cannot hold', () => {
  it.each(['ESP32', 'ESP8266'])(
    'is stepped down from, and remembered for an %s',
    async (family) => {
      const rig = await plugIn({ family });
      rig.board.faults.maxBaud = 230_400;
      expect(await rig.flash([appFor(family)])).toMatchObject({ result: 'success', baud: 230_400 });

      rig.board.faults.clear();
      expect(await rig.flash([appFor(family)])).toMatchObject({ result: 'success', baud: 230_400 });
    },
  );

  it('is forgotten once a higher one is chosen and holds', async () => {
    const rig = await plugIn();
    rig.board.faults.maxBaud = 460_800;
    await rig.flash([app]);
    rig.board.faults.clear();
    await rig.flash([app], { baud: 921_600 });
    expect(await rig.flash([app])).toMatchObject({ baud: 921_600 });
  });

  it('is not confused with a low rate that was chosen', async () => {
    const rig = await plugIn();
    await rig.flash([app], { baud: 115_200 });
    expect(await rig.flash([app])).toMatchObject({ baud: 921_600 });
  });

  it('ends as LINK_UNSTABLE when no rate holds', async () => {
    const rig = await plugIn();
    rig.board.faults.after(1, 'bytesWritten', () => (rig.board.faults.maxBaud = 9600));
    expect(await rig.flash([app])).toMatchObject({ errorCode: 'LINK_UNSTABLE' });
    rig.expectReleased();
  });
});

it('falls back to the ROM when the stub never starts, with no loss of speed', async () => {
  const rig = await plugIn();
  rig.board.faults.stubHangs = true;
  expect(await rig.flash([app])).toMatchObject({ result: 'success', baud: 921_600 });
  expect(rig.commands).not.toContain('DEFL_END');
  rig.expectFlashToHold([app]);
});

it('sends the stub again, slowly, to a ROM that cannot keep up, and holds it against nothing', async () => {
  const rig = await plugIn({ family: 'ESP32-C3' });
  const app = appFor('ESP32-C3');
  const loseAByte = () =>
    rig.board.faults.glitch({ direction: 'toBoard', kind: 'lose', afterBytes: 3000 });
  loseAByte();
  rig.board.faults.after(1, 'bytesWritten', loseAByte);
  expect(await rig.flash([app])).toMatchObject({ result: 'success', baud: 921_600 });
  expect(rig.commands).toContain('DEFL_END');
});

it('inches forward over a link that never carries a whole block', async () => {
  const rig = await plugIn({ family: 'ESP32-S2' });
  let frames = 0;
  rig.board.on('command', (opcode) => {
    if (opcode !== OP.FLASH_DATA || ++frames % 6 > 0) return;
    rig.board.faults.glitch({ direction: 'toHost', kind: 'lose', afterBytes: 3 });
  });
  const small = appFor('ESP32-S2', 80_000);
  expect(await rig.flash([small], { noStub: true })).toMatchObject({ result: 'success' });
  rig.expectFlashToHold([small]);
});

it.each([false, true])(
  'shortens its frames for an ESP32 ROM that overruns (ROM only: %s)',
  async (noStub) => {
    const rig = await plugIn();
    const write = rig.usb.write.bind(rig.usb);
    const overrun = (frame) => frame.filter((_byte, index) => index !== 256);
    rig.usb.write = (frame) => write(rig.board.mode === 'rom' ? overrun(frame) : frame);

    expect(await rig.flash([app], { noStub })).toMatchObject({ result: 'success', baud: 921_600 });
    expect(rig.commands.includes('DEFL_END')).toBe(!noStub);
    rig.expectFlashToHold([app]);
  },
);

it('heals a USB write that fails once', async () => {
  const rig = await plugIn();
  rig.board.faults.after(70_000, 'bytesWritten', () =>
    jest.spyOn(rig.usb, 'write').mockRejectedValueOnce(new Error('timed out')),
  );
  expect(await rig.flash([app])).toMatchObject({ result: 'success' });
  rig.expectFlashToHold([app]);
});
