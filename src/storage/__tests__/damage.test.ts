import { contentsOf, file, idsOf, noticesOf, Phone, record, usedPhone } from './phone';

const setAside = (phone) =>
  Promise.all(phone.pathsIn('documents/set-aside').map((path) => phone.files.readText(path)));

test.each(['{"version":1,"records":[{"id"', 'null', '[]', '{"version":"one"}', '\u0000\u0000'])(
  'the key value %j starts that collection empty and is kept aside',
  async (value) => {
    const { phone, storage: healthy } = await usedPhone();
    phone.keyValue.values.set('bootpin.profiles', value);
    const storage = await phone.launch();
    expect(contentsOf(storage)).toEqual({ ...contentsOf(healthy), profiles: [] });
    expect(noticesOf(storage)).toEqual([expect.stringContaining('Your profiles were damaged')]);
    expect(await setAside(phone)).toEqual([value]);
  },
);

test('a second damaged value does not replace the first', async () => {
  const phone = new Phone();
  for (const value of ['first', 'second']) {
    phone.keyValue.values.set('bootpin.history', value);
    await (await phone.launch()).history.put(record(value));
  }
  expect((await setAside(phone)).sort()).toEqual(['first', 'second']);
});

test('the files of damaged keys are never swept', async () => {
  const { phone } = await usedPhone();
  const paths = phone.pathsIn('documents');
  for (const name of ['firmware', 'history']) phone.keyValue.values.set(`bootpin.${name}`, '{');
  phone.keyValue.values.delete('bootpin.logs');
  const storage = await phone.launch();
  await storage.library.add(file('new.bin'));
  await storage.history.clear();
  await phone.launch();
  expect(phone.pathsIn('documents')).toEqual(expect.arrayContaining(paths));
});

test('one bad record does not cost the others', async () => {
  const { phone } = await usedPhone();
  const value = phone.editKey('bootpin.history', ({ records }) => (records[1].startedAt = 'noon'));
  const storage = await phone.launch();
  expect(idsOf(storage.history)).toHaveLength(399);
  expect(idsOf(storage.history)).not.toContain('399');
  expect(noticesOf(storage)).toEqual([expect.stringContaining('The rest are still here')]);
  expect(await setAside(phone)).toEqual([value]);
});

test('a damaged value is not written over until its copy is safe', async () => {
  const phone = new Phone();
  phone.keyValue.values.set('bootpin.history', 'precious');
  phone.beforeWrite = (what) => what === 'write' && Promise.reject(new Error('No space left'));
  const { history } = await phone.launch();
  await expect(history.put(record(1))).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
  expect(phone.keyValue.values.get('bootpin.history')).toBe('precious');

  phone.beforeWrite = () => {};
  await history.put(record(1));
  expect(await setAside(phone)).toEqual(['precious']);
});

describe.each([
  {
    cause: 'that cannot be read',
    notice: 'could not be read',
    harm: (phone) => phone.unreadable.add('bootpin.history'),
    heal: (phone) => phone.unreadable.clear(),
  },
  {
    cause: 'from a newer format version',
    notice: 'saved by a newer Bootpin',
    harm: (phone) => phone.editKey('bootpin.history', (value) => (value.version += 1)),
    heal: (phone) => phone.editKey('bootpin.history', (value) => (value.version -= 1)),
  },
])('a key $cause', ({ notice, harm, heal }) => {
  test('is left untouched while work goes on, and both are whole once it opens', async () => {
    const { phone, storage: healthy } = await usedPhone();
    harm(phone);
    const value = phone.keyValue.values.get('bootpin.history');
    const storage = await phone.launch();
    expect(idsOf(storage.history)).toEqual([]);
    expect(noticesOf(storage)).toEqual([expect.stringContaining(notice)]);
    await storage.history.put(record('meanwhile'));
    expect(idsOf((await phone.launch()).history)).toEqual(['meanwhile']);
    expect(phone.keyValue.values.get('bootpin.history')).toBe(value);

    heal(phone);
    const healed = await phone.launch();
    expect(idsOf(healed.history)).toEqual(['meanwhile', ...idsOf(healthy.history)]);
    await healed.history.remove('meanwhile');
    expect(idsOf((await phone.launch()).history)).toEqual(idsOf(healthy.history));
  });
});

test('a page file that cannot be read for one launch loses nothing', async () => {
  const { phone } = await usedPhone();
  phone.unreadable.add(phone.pathsIn('documents/records')[0]);
  const storage = await phone.launch();
  expect(idsOf(storage.history).length).toBeLessThan(400);
  expect(noticesOf(storage)).toHaveLength(1);
  await storage.history.put(record('meanwhile'));

  phone.unreadable.clear();
  expect(new Set(idsOf((await phone.launch()).history)).size).toBe(401);
});

test('a changed page file gives up its good records and is kept aside', async () => {
  const { phone } = await usedPhone();
  const [path] = phone.pathsIn('documents/records');
  const damaged = (await phone.files.readText(path)).replace('"entries"', '"entriez"');
  await phone.files.write(path, new TextEncoder().encode(damaged));
  await (await phone.launch()).history.put(record('later'));

  const storage = await phone.launch();
  expect(idsOf(storage.history)).toHaveLength(400);
  expect(noticesOf(storage)).toEqual([]);
  expect(await setAside(phone)).toEqual([damaged]);
});

test('when nothing can be read, the app opens and refuses to write', async () => {
  const { phone } = await usedPhone();
  const before = new Map(phone.keyValue.values);
  phone.unreadable.has = () => true;
  const storage = await phone.launch();
  await expect(storage.history.clear()).rejects.toThrow('nothing is saved over them');
  await storage.notices.dismiss(storage.notices.store.getState()[0].id);
  expect(phone.keyValue.values).toEqual(before);
});

test('a dismissed notice stays away until its cause passes and returns', async () => {
  const phone = new Phone();
  phone.unreadable.add('bootpin.devices');
  const { notices } = await phone.launch();
  await notices.dismiss(notices.store.getState()[0].id);
  expect(notices.store.getState()).toEqual([]);
  expect(noticesOf(await phone.launch())).toEqual([]);

  phone.unreadable.clear();
  await (await phone.launch()).settings.update({ tipsSeen: true });
  phone.unreadable.add('bootpin.devices');
  expect(noticesOf(await phone.launch())).toHaveLength(1);
});
