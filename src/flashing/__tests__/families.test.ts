import { MIB } from '@/base/bytes';
import { CHIP_FAMILIES } from '@/esp/chips';
import { codeLike } from '@dev/images';

import { appFor, plugIn } from './rig';

describe.each(CHIP_FAMILIES)('%s', (family) => {
  const files = [appFor(family), { offset: 0x300000, bytes: codeLike(1061) }];

  it('holds exactly the files after a flash through the stub', async () => {
    const rig = await plugIn({ family });
    rig.confirmEverything();
    expect(await rig.flash(files)).toMatchObject({
      result: 'success',
      chipFamily: family,
      mac: '02:c0:db:12:34:56',
      baud: 921_600,
    });
    expect(rig.commands).toContain('DEFL_END');
    rig.expectFlashToHold(files);
  });

  it('holds exactly the files when asked to leave the stub out', async () => {
    const rig = await plugIn({ family });
    rig.confirmEverything();
    const record = await rig.flash(files, { noStub: true });
    expect(record).toMatchObject({ result: 'success', baud: 921_600 });
    expect(rig.commands.includes('MEM_BEGIN')).toBe(family === 'ESP8266');
    rig.expectFlashToHold(files);
  });
});

it.each([
  ['ESP32', 26],
  ['ESP32-C2', 26],
  ['ESP32-C5', 40],
])('holds its speed through the ROM of an %s with a %i MHz crystal', async (family, crystalMHz) => {
  const rig = await plugIn({ family, crystalMHz });
  const record = await rig.flash([appFor(family)], { noStub: true });
  expect(record).toMatchObject({ result: 'success', baud: 921_600 });
  expect(rig.now().chip.crystalMHz).toBe(crystalMHz);
});

it.each([
  ['ESP32-C2', { revision: 0 }],
  ['ESP32-C5', { bridge: 'usb-jtag' }],
  ['ESP32-C61', { bridge: 'usb-jtag' }],
  ['ESP32-H2', { bridge: 'usb-jtag' }],
])('leaves the stub out on an %s with %j, where it is known to hang', async (family, options) => {
  const rig = await plugIn({ family, ...options });
  expect(await rig.flash([appFor(family)])).toMatchObject({ result: 'success' });
  expect(rig.commands).not.toContain('MEM_BEGIN');
});

it.each(['ESP32', 'ESP32-S2', 'ESP32-C2'])(
  'never has the ROM of an %s inflate, since it may write past the end',
  async (family) => {
    const rig = await plugIn({ family });
    expect(await rig.flash([appFor(family)], { noStub: true })).toMatchObject({
      result: 'success',
    });
    expect(rig.commands).not.toContain('DEFL_DATA');
  },
);

describe('above 16 MiB', () => {
  const file = { offset: 17 * MIB, bytes: codeLike(5000) };

  it('writes where the stub can address it', async () => {
    const rig = await plugIn({ family: 'ESP32-S3', flashSizeBytes: 32 * MIB });
    expect(await rig.flash([file])).toMatchObject({ result: 'success' });
    rig.expectFlashToHold([file]);
  });

  it('refuses where the address would wrap round to 0', async () => {
    const rig = await plugIn({ family: 'ESP32-S3', flashSizeBytes: 32 * MIB });
    expect(await rig.flash([file], { noStub: true })).toMatchObject({
      errorCode: 'WRITE_PAST_END',
    });
    rig.expectUntouched();
  });

  it('goes back to the ROM where the stub cannot cope with such a flash', async () => {
    const rig = await plugIn({ family: 'ESP32-C61', flashSizeBytes: 32 * MIB });
    expect(await rig.flash([appFor('ESP32-C61')])).toMatchObject({ result: 'success' });
    expect(rig.commands).not.toContain('DEFL_END');
  });
});
