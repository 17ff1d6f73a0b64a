import { MIB } from '@/base/bytes';
import { buildApp } from '@dev/images';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { lastSeenOn } from '../devices';
import { safeFileName } from '../fileNames';
import {
  chip,
  contentsOf,
  file,
  idsOf,
  layoutOf,
  noticesOf,
  Phone,
  profileOf,
  record,
  usb,
  usedPhone,
} from './phone';

test('a fresh install is empty, has the default settings and writes nothing', async () => {
  const phone = new Phone();
  const storage = await phone.launch();
  expect(contentsOf(storage)).toMatchObject({
    settings: { defaultBaud: 0, consoleBaud: 115_200, scrollbackLines: 5000, tipsSeen: false },
    library: [],
    history: [],
  });
  expect(noticesOf(storage)).toEqual([]);
  expect(phone.keyValue.values.size).toBe(0);
});

test('everything is the same after a restart', async () => {
  const { phone, storage, app, log } = await usedPhone();
  const again = await phone.launch();
  expect(contentsOf(again)).toEqual(contentsOf(storage));
  expect(await again.library.read(app.id)).toEqual(file('app.bin').bytes);
  expect(await again.logs.read(log.id)).toBe('température 21 °C\n');
  expect(noticesOf(again)).toEqual([]);
});

describe('library', () => {
  test('reads the MD5, chip and project from the bytes', async () => {
    const { library } = await new Phone().launch();
    const bytes = buildApp({ family: 'ESP32-C3', projectName: 'thermostat', version: '2.1.0' });
    expect(await library.add({ name: 'a.bin', bytes })).toMatchObject({
      md5: await nodeMd5(bytes),
      sizeBytes: bytes.length,
      chipFamily: 'ESP32-C3',
      facts: { kind: 'app', projectName: 'thermostat', version: '2.1.0' },
    });
  });

  test('refuses 0 bytes and over 16 MiB, but keeps a larger backup', async () => {
    const { library } = await new Phone().launch();
    const add = (size, more = {}) =>
      library.add({ name: 'a.bin', bytes: new Uint8Array(size), ...more });
    await expect(add(0)).rejects.toThrow('a.bin is empty');
    await expect(add(16 * MIB + 1)).rejects.toThrow('a.bin is 1 B over the 16 MiB limit');
    await add(16 * MIB);
    const backup = await add(32 * MIB, { backup: { mac: '24:0a:c4:00:00:01', offset: 0 } });
    expect((await library.read(backup.id)).length).toBe(32 * MIB);
    expect(library.store.getState()).toHaveLength(2);
  });

  test('a file that is gone shows as missing at launch, and picking it again mends the item', async () => {
    const { phone, app } = await usedPhone();
    phone.files.contents.delete(app.fileUri);
    const { library } = await phone.launch();
    expect([...library.missing.getState()]).toEqual([app.id]);
    expect(library.findDuplicate(app.md5)).toBeUndefined();
    await expect(library.read(app.id)).rejects.toMatchObject({ code: 'FILE_MISSING' });

    const mended = await library.replaceFile(app.id, { ...file('app.bin'), name: 'app (1).bin' });
    expect(mended).toEqual({ ...app, fileUri: expect.any(String) });
    expect(library.missing.getState().size).toBe(0);
    expect(library.findDuplicate(app.md5)).toEqual(mended);
    expect(await (await phone.launch()).library.read(app.id)).toEqual(file('app.bin').bytes);
  });

  test('a file with one changed byte is never handed out', async () => {
    const { phone, storage, app } = await usedPhone();
    phone.files.contents.get(app.fileUri)[9] ^= 1;
    await expect(storage.library.read(app.id)).rejects.toThrow('has changed since it was imported');
    expect(storage.library.missing.getState().has(app.id)).toBe(true);
  });

  test('other bytes in place of a backup make it plain firmware', async () => {
    const { library } = await new Phone().launch();
    const { id } = await library.add({
      ...file('nvs'),
      tags: ['site'],
      backup: { offset: 0x9000 },
    });
    const replaced = await library.replaceFile(id, file('other', 99));
    expect(replaced).toMatchObject({ id, name: 'nvs', tags: ['site'], sizeBytes: 99 });
    expect(replaced.backup).toBeUndefined();
  });

  test('deleting removes the file and every use of it, and nothing else', async () => {
    const { phone, storage, app, bootloader } = await usedPhone();
    const uses = storage.library.usedBy(app.id);
    expect(uses.layouts.map(({ name }) => name)).toEqual(['Sensor']);
    expect(uses.profiles.map(({ name }) => name)).toEqual(['App only', 'Sensor line']);

    await storage.library.remove(app.id);
    const { layouts, profiles } = contentsOf(await phone.launch());
    expect(phone.pathsIn('documents/firmware')).toEqual([bootloader.fileUri]);
    expect(layouts[0].entries.map((entry) => entry.firmwareId)).toEqual([bootloader.id]);
    expect(profiles).toHaveLength(2);
    expect(profiles[0]).toEqual({ ...uses.profiles[0], firmwareId: undefined });
  });
});

describe('layouts and profiles', () => {
  test('saving again replaces the entries, in their new order', async () => {
    const { storage, layout, app, bootloader } = await usedPhone();
    await storage.layouts.save({ ...layout, entries: [...layout.entries].reverse() });
    const [saved, ...others] = storage.layouts.store.getState();
    expect(others).toEqual([]);
    expect(saved.entries.map((entry) => entry.firmwareId)).toEqual([app.id, bootloader.id]);
  });

  test('a copy outlives the original', async () => {
    const { storage, layout } = await usedPhone();
    const copy = await storage.layouts.save({ ...layout, id: undefined });
    await storage.layouts.rename(copy.id, 'Gateway');
    await storage.layouts.remove(layout.id);

    const left = storage.layouts.store.getState();
    expect(left.map(({ name, entries }) => [name, entries.length])).toEqual([['Gateway', 2]]);
    expect(storage.profiles.store.getState().map((profile) => profile.layoutId)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('a save queued behind a deletion cannot leave a dangling reference', async () => {
    const { storage, app } = await usedPhone();
    const outcomes = await Promise.allSettled([
      storage.library.remove(app.id),
      storage.layouts.save(layoutOf('Late', [app.id])),
      storage.profiles.save(profileOf('Late', { firmwareId: app.id })),
    ]);
    expect(outcomes.map((outcome) => outcome.reason?.message)).toEqual([
      undefined,
      'The firmware of entry 1 has been deleted.',
      'This profile’s firmware has been deleted.',
    ]);
  });

  test('a bundle whose last part is refused leaves nothing behind', async () => {
    const phone = new Phone();
    const storage = await phone.launch();
    const adding = storage.addBundle({
      files: [file('a.bin')],
      layout: (ids) => layoutOf('A', ids),
      profile: ({ layoutId }) => profileOf('A', { layoutId, baud: NaN }),
    });
    await expect(adding).rejects.toThrow('Cannot save baud');
    expect(storage.library.store.getState()).toEqual([]);
    expect(phone.files.contents.size).toBe(0);
  });
});

test('boards with one USB serial are told apart by MAC, and keep their baud', async () => {
  const { devices } = await new Phone().launch();
  await devices.remember(usb, chip('aa'));
  await devices.rememberBaud('aa', 460_800);
  await devices.remember(usb, chip('bb', 'ESP32-S3'));
  await devices.remember(usb, null);
  expect(lastSeenOn(devices.store.getState(), usb).chipFamily).toBe('ESP32-S3');

  await devices.remember(usb, chip('aa'));
  expect(lastSeenOn(devices.store.getState(), usb)).toMatchObject({ id: 'aa', heldBaud: 460_800 });
  expect(lastSeenOn(devices.store.getState(), { ...usb, serialNumber: '0002' })).toBeUndefined();
});

test('a history record is updated where it stands', async () => {
  const { history } = await new Phone().launch();
  await history.put(record('a', { result: 'failed', errorCode: 'INTERRUPTED' }));
  await history.put(record('b'));
  await history.put(record('a'));
  expect(history.store.getState()).toEqual([record('b'), record('a')]);
});

test('changes made at once never interleave, however slow the writes are', async () => {
  const phone = new Phone();
  const storage = await phone.launch();
  let delay = 12;
  phone.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, Math.max(0, delay--)));
  await Promise.all([
    ...['a', 'b', 'c'].map((id) => storage.history.put(record(id))),
    storage.settings.update({ tipsSeen: true }),
    storage.history.remove('b'),
    storage.settings.update({ consoleBaud: 74_880 }),
  ]);
  const again = await phone.launch();
  expect(idsOf(again.history)).toEqual(['c', 'a']);
  expect(again.settings.store.getState()).toMatchObject({ tipsSeen: true, consoleBaud: 74_880 });
});

test('an export stays inside its folder, until the next launch', async () => {
  const phone = new Phone();
  const path = await (await phone.launch()).stageExport('../../x y.bin', new Uint8Array(1));
  expect(phone.pathsIn('cache')).toEqual([path]);
  expect(path).toBe('cache/exports/x_y.bin');
  await phone.launch();
  expect(phone.pathsIn('cache')).toEqual([]);
});

test.each([
  ['app-v1.2.bin', 'app-v1.2.bin'],
  ['-rf $(x) "a".bin', 'rf_x_a.bin'],
  ['100% #1?.zip', '100_1.zip'],
  ['温度計 é.bin', '温度計_é.bin'],
  ['..', 'file'],
  ['.bin', 'file.bin'],
  [`${'x'.repeat(300)}.bin`, `${'x'.repeat(60)}.bin`],
])('safeFileName(%j)', (name, safe) => expect(safeFileName(name)).toBe(safe));
