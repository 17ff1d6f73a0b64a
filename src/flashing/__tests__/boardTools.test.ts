import { erasedBytes, MIB } from '@/base/bytes';
import { backUpFlash, eraseBoard, identifyBoard } from '@/flashing/boardTools';
import { updatedFlash } from '@dev/images';

import { md5Of, plugIn } from './rig';

const { signal } = new AbortController();
const inService = { contents: updatedFlash('ESP32') };
const identify = (rig) => rig.clock.run(identifyBoard(rig.deps, rig.id(), { signal }));

describe('identify', () => {
  it('reads the chip and its layout, then gives a running board back to the console', async () => {
    const rig = await plugIn({ ...inService, revision: 301 });
    await rig.clock.run(rig.port.connect(rig.id()));
    const { chip, layout } = await identify(rig);
    await rig.clock.advance(1000);

    expect(chip).toEqual({
      chipFamily: 'ESP32',
      revision: 301,
      chipRevision: 'v3.1',
      mac: '02:c0:db:12:34:56',
      flashSizeBytes: 4 * MIB,
      crystalMHz: 40,
      security: { secureBoot: false, flashEncryption: false, secureDownload: false },
    });
    expect(layout.bootSlot.label).toBe('app1');
    expect(rig.storage.devices.store.getState()).toMatchObject([{ id: chip.mac }]);
    expect([rig.port.store.getState().status, rig.board.mode]).toEqual(['console', 'firmware']);
  });

  it.each(['ESP32-S2', 'ESP32-C6'])('names an %s in secure download mode', async (family) => {
    const rig = await plugIn({ family, security: { secureDownload: true } });
    expect(await identify(rig)).toMatchObject({
      chip: { chipFamily: family, mac: null, security: { secureDownload: true } },
      layout: null,
    });
  });

  it('is not misled by a flipped bit in a reply', async () => {
    const rig = await plugIn({ family: 'ESP32-C3', contents: [], autoReset: false });
    rig.board.holdBoot(true);
    const identifyAfresh = async (afterBytes) => {
      rig.board.pressReset();
      await rig.clock.advance(500);
      rig.board.faults.glitch({ direction: 'toHost', kind: 'corrupt', afterBytes, mask: 1 });
      return (await identify(rig)).chip;
    };
    const truth = await identifyAfresh(Infinity);
    for (let afterBytes = 112; afterBytes < 1000; afterBytes += 11) {
      expect(await identifyAfresh(afterBytes)).toEqual(truth);
    }
  });
});

describe.each([
  ['stub', false],
  ['ROM', true],
])('through the %s', (_loader, preferRom) => {
  const backUp = (rig, range, hooks) =>
    rig.clock.run(backUpFlash(rig.deps, rig.id(), range, { signal, preferRom, ...hooks }));
  const erase = (rig) => rig.clock.run(eraseBoard(rig.deps, rig.id(), { signal, preferRom }));

  it('a backup equals the flash despite damage on the wire, and restores an erased board', async () => {
    const rig = await plugIn(inService);
    rig.board.faults.glitch({ direction: 'toHost', kind: 'corrupt', afterBytes: 30_000 });
    const onProgress = jest.fn();
    const backup = await backUp(rig, null, { onProgress });
    expect([backup.md5, md5Of(backup.bytes)]).toEqual([md5Of(rig.original), md5Of(rig.original)]);
    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ bytesWritten: 4 * MIB }));

    await erase(rig);
    rig.expectFlashToHold([], erasedBytes(4 * MIB));
    await rig.flash([{ offset: 0, bytes: backup.bytes, isBackup: true }]);
    rig.expectFlashToHold([]);
  });

  it('a backup can be of one partition', async () => {
    const rig = await plugIn(inService);
    const backup = await backUp(rig, { offset: 0x9000, sizeBytes: 0x5000 });
    expect(backup).toMatchObject({
      offset: 0x9000,
      md5: md5Of(rig.original.slice(0x9000, 0xe000)),
    });
  });

  it('a backup can be cancelled', async () => {
    const rig = await plugIn(inService);
    const stop = new AbortController();
    const onProgress = ({ bytesWritten }) => bytesWritten > 0 && stop.abort();
    await expect(backUp(rig, null, { signal: stop.signal, onProgress })).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    rig.expectReleased();
  });

  it('an erase that the flash ignores is no success', async () => {
    const rig = await plugIn();
    rig.board.faults.writeProtected = true;
    await expect(erase(rig)).rejects.toMatchObject({ code: 'VERIFY_MISMATCH' });
  });

  it('a locked chip is never erased', async () => {
    const rig = await plugIn({ security: { secureBoot: true } });
    await expect(erase(rig)).rejects.toMatchObject({ code: 'CHIP_SECURED' });
    rig.expectUntouched();
  });
});
