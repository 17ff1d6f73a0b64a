import fc from 'fast-check';
import { gzipSync, strFromU8, unzipSync } from 'fflate';

import { MIB } from '@/base/bytes';
import {
  arduinoBuild,
  idfBuild,
  inFolder,
  picked,
  pickedAll,
  without,
  zipOf,
} from '@/firmware/bundle/__tests__/downloads';
import { esptoolCommand } from '@/firmware/command/preview';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { openStorage } from '@/storage/storage';
import { buildApp, noise } from '@dev/images';
import { realClock } from '@dev/sim';
import { memoryFiles, memoryKeyValue } from '@dev/stores';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { Dialogue } from '../dialogue';
import { exportJob, layoutHandover, profileHandover } from '../exportJob';
import { importCommand, importFiles } from '../importFlow';

const SAVE = { action: 'save', next: 'open' };
const CANCEL = Symbol('cancel');
const app = (seed) => buildApp({ family: 'ESP32', seed });
const idfZip = (files = idfBuild()) => picked('sensor.zip', zipOf(files));

/** A fresh install whose user gives `replies` in turn. */
async function phone() {
  const files = memoryFiles();
  const storage = await openStorage({
    keyValue: memoryKeyValue(),
    files,
    md5: nodeMd5,
    clock: realClock,
  });
  const dialogue = new Dialogue(realClock);
  const deps = { storage, dialogue, md5: nodeMd5, pickFiles: jest.fn() };
  const asked = [];
  let replies = [];
  dialogue.store.subscribe(({ step }) => {
    if (!step || step.kind === 'busy') return;
    asked.push(step);
    const reply = replies.shift() ?? CANCEL;
    if (reply === CANCEL) dialogue.cancel();
    else step.answer(typeof reply === 'function' ? reply(step) : reply);
  });
  const replying = (given, start) => {
    replies = given;
    return start();
  };
  const all = (name) => storage[name].store.getState();
  return {
    ...deps,
    files,
    asked,
    all,
    import: (sources, ...given) => replying(given, () => importFiles(sources, deps)),
    paste: (...given) => replying(given, () => importCommand(deps)),
    export: async (handover) => files.read(await exportJob(handover, deps)),
    rowsOf: ({ entries }) =>
      entries.map(({ offset, enabled, firmwareId }) => {
        const { name, md5 } = storage.library.find(firmwareId);
        return { offset, enabled, name, md5 };
      }),
    leftovers: async () => [
      ...all('library'),
      ...all('layouts'),
      ...(await files.list('documents/firmware')),
    ],
  };
}

describe('plain files', () => {
  test('go straight to the Library, and a refused one does not cost the others', async () => {
    const me = await phone();
    const huge = picked('huge.bin', noise(16 * MIB + 1));
    const sources = [
      ...pickedAll({
        'a.bin': app(1),
        'b.bin.gz': gzipSync(app(2)),
        'empty.bin': '',
        'page.bin': '<!DOCTYPE html> write_flash 0 a.bin',
        'notes.txt': 'Hello',
      }),
      huge,
    ];
    const { refusals } = await me.import(sources);
    expect(
      me
        .all('library')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['a.bin', 'b.bin']);
    expect(refusals).toEqual(
      [/0 bytes/, /web page/, /16 MiB limit/, /notes\.txt/].map(expect.stringMatching),
    );
    expect(huge.bytesRead).toBeLessThan(10_000);
    expect(me.asked).toEqual([]);
    expect(sources.every(({ releases }) => releases === 1)).toBe(true);
  });

  test.each([
    [false, ['a.bin']],
    [true, ['a.bin', 'copy.bin']],
  ])('a duplicate is asked about (keep both: %s)', async (keepBoth, names) => {
    const me = await phone();
    await me.import([picked('a.bin', app(1))]);
    const { firmware } = await me.import([picked('copy.bin', app(1))], keepBoth);
    expect(me.asked).toMatchObject([{ duplicates: [{ name: 'copy.bin', existingName: 'a.bin' }] }]);
    expect(
      me
        .all('library')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(names);
    expect(firmware[0].name).toBe(names.at(-1));
  });

  test('the file of a "Missing file" item mends it', async () => {
    const me = await phone();
    const [{ id, fileUri }] = (await me.import([picked('a.bin', app(1))])).firmware;
    await me.files.remove(fileUri);
    await me.storage.library.findMissingFiles();
    await me.import([picked('again.bin', app(1))]);
    expect(me.all('library')).toHaveLength(1);
    expect(await me.storage.library.read(id)).toEqual(app(1));
  });

  test('any bytes are saved whole or refused', async () => {
    const opening = fc.constantFrom(
      [],
      [0xe9, 1, 2],
      [0xaa, 0x50],
      [0x1f, 0x8b, 8],
      [0x50, 0x4b, 3, 4],
      [0xff, 0xfe],
      [0x7b],
    );
    const file = fc
      .tuple(opening, fc.uint8Array({ maxLength: 200, size: 'max' }))
      .map(([a, b]) => Uint8Array.of(...a, ...b));
    await fc.assert(
      fc.asyncProperty(fc.array(file, { minLength: 1, maxLength: 3 }), async (contents) => {
        const me = await phone();
        const sources = contents.map((bytes, n) => picked(`${n}.bin`, bytes));
        await me
          .import(sources, (step) => (step.kind === 'review' ? SAVE : true))
          .catch((error) => expect(error).toMatchObject({ code: 'INPUT_REFUSED' }));
        for (const { id } of me.all('library'))
          expect(contents).toContainEqual(await me.storage.library.read(id));
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('a bundle', () => {
  test('ends in a layout after one review, and importing it again adds nothing', async () => {
    const me = await phone();
    const { layout } = await me.import([idfZip()], SAVE);
    expect(layout).toMatchObject({ name: 'sensor', flashMode: 'dio' });
    expect(me.rowsOf(layout).map(({ offset, name }) => [offset, name])).toEqual([
      [0x1000, 'bootloader.bin'],
      [0x8000, 'partition-table.bin'],
      [0x10000, 'sensor.bin'],
    ]);
    expect((await me.import([idfZip()], SAVE)).layout.id).toBe(layout.id);
    expect(me.asked.map(({ kind }) => kind)).toEqual(['review', 'review']);
    expect(me.all('library')).toHaveLength(3);
  });

  test('a newer build reuses the unchanged part and leaves the old layout alone', async () => {
    const me = await phone();
    await me.import([idfZip()], SAVE);
    await me.import([idfZip(idfBuild({ seed: 2 }))], SAVE);
    expect(me.all('library')).toHaveLength(5);
    expect(
      me
        .all('layouts')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['sensor', 'sensor (2)']);
  });

  test('of many builds saves only the one chosen last', async () => {
    const me = await phone();
    const release = idfZip({
      ...inFolder('a', idfBuild()),
      ...inFolder('b', idfBuild({ family: 'ESP32-C3' })),
    });
    const outcome = await me.import(
      [release],
      ({ builds }) => builds[0],
      { action: 'back' },
      ({ builds }) => builds[1],
      SAVE,
    );
    expect(outcome.chipFamily).toBe('ESP32-C3');
    expect(
      me
        .all('library')
        .map(({ chipFamily }) => chipFamily)
        .sort(),
    ).toEqual(['ESP32-C3', 'ESP32-C3', undefined]);
  });

  test('picked parts can be added without their layout', async () => {
    const me = await phone();
    await me.import(pickedAll(arduinoBuild()), { action: 'filesOnly' });
    expect([me.all('library').length, me.all('layouts').length]).toEqual([4, 0]);
  });

  test('does not take its missing part from another project in the Library', async () => {
    const me = await phone();
    await me.import([idfZip()], SAVE);
    const incomplete = idfZip(without(idfBuild({ seed: 2 }), 'bootloader/bootloader.bin'));
    await expect(me.import([incomplete])).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(me.asked[1].review.parts[0].file).toBeUndefined();
  });

  test('cancelled while it is read leaves nothing', async () => {
    const me = await phone();
    const source = idfZip();
    const cancelling = {
      ...source,
      read: (...range) => (me.dialogue.cancel(), source.read(...range)),
    };
    await expect(me.import([cancelling], SAVE)).rejects.toMatchObject({ code: 'CANCELLED' });
    expect([me.asked, await me.leftovers(), source.releases]).toEqual([[], [], 1]);
  });

  test('a failed save leaves nothing and can be tried again', async () => {
    const me = await phone();
    const { write } = me.files;
    jest
      .spyOn(me.files, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(me.import([idfZip()], SAVE)).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(me.asked[1]).toMatchObject({
      kind: 'review',
      error: expect.stringContaining('Disk full'),
    });
    expect(await me.leftovers()).toEqual([]);
  });
});

async function withAwkwardLayout() {
  const me = await phone();
  const names = ['fw.bin', 'fw.bin', "-it's $5 (new)", 'solo.bin', 'flash_args'];
  const entries = [];
  for (const [n, name] of names.entries()) {
    const { id } = await me.storage.library.add({ name, bytes: app(n + 1) });
    entries.push({ firmwareId: id, offset: (9 - n) * 0x10000, enabled: n < 4 });
  }
  await me.storage.library.add({ name: 'solo.bin', bytes: app(9) });
  const options = { ...KEEP_OPTIONS, flashMode: 'dout' };
  return {
    me,
    options,
    layout: await me.storage.layouts.save({ name: 'Gate', ...options, entries }),
  };
}

describe('a pasted command', () => {
  test('from our own preview gives the same layout', async () => {
    const { me, layout, options } = await withAwkwardLayout();
    const entries = me.rowsOf(layout).filter(({ enabled }) => enabled);
    const pasted = await me.paste(
      esptoolCommand({ baud: 0, eraseAll: true, options, entries }),
      SAVE,
    );
    expect(me.rowsOf(pasted.layout)).toEqual(entries);
    expect(pasted).toMatchObject({ eraseAll: true, layout: options });
  });

  test('keeps bad text for another go, matches the Library and asks for the rest', async () => {
    const me = await phone();
    await me.import([picked('A.BIN', app(1)), picked('b.bin', app(2)), picked('b.bin', app(3))]);
    me.pickFiles.mockResolvedValue([picked('c (1).bin', app(4))]);
    const chooseB = ({ review }) => ({
      action: 'useFile',
      part: review.parts[1],
      source: me.all('library').find(({ name }) => name === 'b.bin'),
    });
    const { layout } = await me.paste(
      'hello',
      'write_flash 0x10000 x/a.bin 0x20000 b.bin 0x30000 c.bin',
      chooseB,
      { action: 'pickFiles' },
      SAVE,
    );
    expect(me.asked[1]).toMatchObject({
      text: 'hello',
      error: expect.stringContaining('No esptool command'),
    });
    expect(me.asked[2].review.parts.map(({ file }) => file?.name)).toEqual([
      'A.BIN',
      undefined,
      undefined,
    ]);
    expect(me.rowsOf(layout).map(({ name }) => name)).toEqual(['A.BIN', 'b.bin', 'c (1).bin']);
  });
});

describe('an export', () => {
  const settings = { name: 'Site 4', chipFamily: 'ESP32', baud: 460800, eraseAll: true };

  test('restores a Studio profile on another phone, once', async () => {
    const { me, layout, options } = await withAwkwardLayout();
    const { id } = await me.storage.profiles.save({
      ...settings,
      mode: 'studio',
      layoutId: layout.id,
    });
    const zip = await me.export(profileHandover(id, me.storage));
    const other = await phone();
    await other.import([picked('x.zip', zip)], SAVE);
    const restored = await other.import([picked('x.zip', zip)], SAVE);
    expect(other.all('profiles')).toMatchObject([{ ...settings, layoutId: restored.layout.id }]);
    expect(other.all('layouts')).toMatchObject([{ name: 'Gate', ...options }]);
    expect(other.rowsOf(restored.layout)).toEqual(me.rowsOf(layout));
  });

  test('keeps a quick profile’s address automatic, and a backup marked', async () => {
    const me = await phone();
    const backup = { mac: '24:0a:c4:00:00:01', offset: 0x20000 };
    const firmware = await me.storage.library.add({ name: 'a.bin', bytes: app(1), backup });
    const { id } = await me.storage.profiles.save({
      ...settings,
      mode: 'quick',
      firmwareId: firmware.id,
    });
    const other = await phone();
    const restored = await other.import(
      [picked('x.zip', await me.export(profileHandover(id, me.storage)))],
      SAVE,
    );
    expect(restored.profile).toEqual({
      ...settings,
      id: expect.any(String),
      mode: 'quick',
      firmwareId: restored.firmware[0].id,
    });
    expect([restored.firmware[0].backup, other.all('layouts')]).toEqual([backup, []]);
  });

  test('has a flash_args and MD5s that lead to the right files', async () => {
    const { me, layout } = await withAwkwardLayout();
    const files = unzipSync(await me.export(layoutHandover(layout.id, me.storage)));
    const [options, ...pairs] = strFromU8(files.flash_args).trim().split('\n');
    expect([options, pairs.length]).toEqual(['--flash-mode dout', 4]);
    for (const [n, [offset, path]] of pairs.map((pair) => pair.split(' ')).entries()) {
      const md5 = await nodeMd5(files[path]);
      expect(me.rowsOf(layout)[n]).toMatchObject({ offset: Number(offset), md5 });
      expect(strFromU8(files.MD5SUMS)).toContain(`${md5}  ${path}\n`);
    }
  });

  test('with a swapped file is refused whole', async () => {
    const { me, layout } = await withAwkwardLayout();
    const files = unzipSync(await me.export(layoutHandover(layout.id, me.storage)));
    const other = await phone();
    await expect(other.import([idfZip({ ...files, 'solo.bin': app(77) })], SAVE)).rejects.toThrow(
      /solo\.bin does not match the MD5/,
    );
    expect(await other.leftovers()).toEqual([]);
  });
});
