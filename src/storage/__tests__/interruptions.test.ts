import {
  contentsOf,
  file,
  layoutOf,
  noticesOf,
  profileOf,
  record,
  records,
  usedPhone,
} from './phone';

const CHANGES = {
  'an import': (storage) => storage.library.add(file('new.bin')),
  'a bundle import': (storage, { app }) =>
    storage.addBundle({
      files: [file('one.bin'), { existingId: app.id }, file('two.bin')],
      layout: (ids) => layoutOf('New', ids),
      profile: ({ layoutId }) => profileOf('New', { layoutId }),
    }),
  'picking a file again': (storage, { app }) => storage.library.replaceFile(app.id, file('v2.bin')),
  'a firmware deletion': (storage, { app }) => storage.library.remove(app.id),
  'a layout deletion': (storage, { layout }) => storage.layouts.remove(layout.id),
  'a new record': (storage) => storage.history.put(record('new')),
  'an update of the newest record': (storage) => storage.history.put(record(400, { baud: 9600 })),
  'an update of a paged record': (storage) => storage.history.put(record(3, { baud: 9600 })),
  'history overflowing to files': (storage) => storage.history.putMany(records(900).slice(0, 500)),
  'deleting all history': (storage) => storage.history.clear(),
  'saving a log': (storage) => storage.logs.save({ ...record(1), text: 'boot' }),
  'deleting a log': (storage, { log }) => storage.logs.remove(log.id),
};

/** Numbers the random ids in order of appearance, so that two runs of one change compare equal. */
function fingerprint(storage) {
  const seen = new Map();
  return JSON.stringify(contentsOf(storage)).replace(/\b[a-z0-9]{8}-[a-z0-9]{6,10}\b/g, (id) => {
    if (!seen.has(id)) seen.set(id, `#${seen.size}`);
    return seen.get(id);
  });
}

/** Every file that is referred to exists, and every file that exists is referred to. */
async function expectSound(phone, storage) {
  const keys = [...phone.keyValue.values].filter(([key]) => key !== 'bootpin.strayFiles');
  const referenced = keys.flatMap(([, value]) => value.match(/documents\/[^"]+/g) ?? []);
  expect(phone.pathsIn('documents')).toEqual(referenced.sort());
  expect(noticesOf(storage)).toEqual([]);
  for (const { id } of storage.library.store.getState()) await storage.library.read(id);
}

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  let start, before, after;
  const writes = [];

  /** Launches a copy of the phone on which `fault` replaces the change's write number `at`. */
  async function launchWithFault(at, fault) {
    const phone = start.phone.clone();
    const storage = await phone.launch();
    let count = 0;
    phone.beforeWrite = (what) => (count++ >= at ? fault(what) : undefined);
    return { phone, storage };
  }

  beforeAll(async () => {
    start = await usedPhone();
    const { storage } = await launchWithFault(0, (what) => writes.push(what));
    before = fingerprint(storage);
    await change(storage, start);
    after = fingerprint(storage);
  });

  test('killed at any write, it happened wholly or not at all', async () => {
    expect(after).not.toBe(before);
    for (let at = 0; at <= writes.length; at++) {
      let onKilled;
      const killed = new Promise((resolve) => (onKilled = resolve));
      const { phone, storage } = await launchWithFault(at, () => new Promise(() => onKilled()));
      await Promise.race([killed, change(storage, start)]);

      const restarted = phone.clone();
      const reopened = await restarted.launch();
      expect(fingerprint(reopened)).toBe(at > writes.lastIndexOf('multiSet') ? after : before);
      await expectSound(restarted, reopened);
    }
  });

  test('on a disk that fills at any write, it fails, changes nothing and works later', async () => {
    for (let at = 0; at <= writes.lastIndexOf('multiSet'); at++) {
      const { phone, storage } = await launchWithFault(at, (what) => {
        if (what !== 'remove') throw new Error('No space left on device');
      });
      await expect(change(storage, start)).rejects.toMatchObject({
        code: 'STORAGE_FAILED',
        message: expect.stringContaining('No space left'),
      });
      expect(fingerprint(storage)).toBe(before);
      expect(fingerprint(await phone.clone().launch())).toBe(before);
      await expectSound(phone, storage);

      phone.beforeWrite = () => {};
      await change(storage, start);
      expect(fingerprint(await phone.launch())).toBe(after);
    }
  });
});

test('a file that could not be removed goes at a later launch', async () => {
  const { phone, storage, app } = await usedPhone();
  phone.beforeWrite = (what) => what === 'remove' && Promise.reject(new Error('busy'));
  await storage.library.remove(app.id);
  await storage.library.add(file('later.bin'));
  expect(phone.files.contents.has(app.fileUri)).toBe(true);

  const restarted = phone.clone();
  await expectSound(restarted, await restarted.launch());
});
