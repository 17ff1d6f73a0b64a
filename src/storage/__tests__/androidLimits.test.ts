import fc from 'fast-check';

import { memoryKeyValue, withAndroidLimits } from '@dev/stores';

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
  records,
  usb,
} from './phone';

test('the stand-in store fails as Android does', async () => {
  const store = withAndroidLimits(memoryKeyValue());
  await store.multiSet([['a', JSON.stringify(records(4000))]]);
  await expect(store.getItem('a')).rejects.toThrow('CursorWindow');
  const tooMuch = store.multiSet([
    ['b', 'small'],
    ['c', JSON.stringify(records(6000))],
  ]);
  await expect(tooMuch).rejects.toThrow('disk is full');
  expect(await store.getItem('b')).toBeNull();
});

test('10,000 records survive a restart, and one more rewrites none of the old files', async () => {
  const phone = new Phone();
  const { history } = await phone.launch();
  const all = records(10_000);
  await history.putMany(all.slice(400));
  for (const flash of all.slice(0, 400).reverse()) {
    await history.put({ ...flash, result: 'failed', errorCode: 'INTERRUPTED' });
    await history.put(flash);
  }

  const reopened = await phone.launch();
  expect(noticesOf(reopened)).toEqual([]);
  expect(JSON.stringify(reopened.history.store.getState())).toBe(JSON.stringify(all));
  const pages = phone.pathsIn('documents/records');
  expect(pages.length).toBeLessThan(100);
  await reopened.history.put(record('one more'));
  expect(phone.pathsIn('documents/records')).toEqual(expect.arrayContaining(pages));
});

test('no key grows unreadable, whatever is stored in it', async () => {
  const phone = new Phone();
  const storage = await phone.launch();
  const name = '温'.repeat(100_000);
  for (let i = 0; i < 8; i++) {
    const { id } = await storage.library.add({ ...file(`${i}.bin`), notes: name });
    await storage.layouts.save(layoutOf(name, Array(2000).fill(id)));
    await storage.profiles.save(profileOf(name, { firmwareId: id }));
    await storage.devices.remember({ ...usb, productName: name }, chip(`mac ${i}`));
    await storage.logs.save({ ...record(i), deviceName: name, text: '' });
  }
  await storage.library.update(idsOf(storage.library)[0], { notes: 'x'.repeat(7_000_000) });

  const reopened = await phone.launch();
  expect(noticesOf(reopened)).toEqual([]);
  expect(JSON.stringify(contentsOf(reopened)) === JSON.stringify(contentsOf(storage))).toBe(true);
});

test('through any mix of changes and restarts, paged history equals a plain list', async () => {
  const step = fc.record({
    action: fc.constantFrom('put', 'put', 'put', 'remove', 'restart'),
    id: fc.integer({ min: 1, max: 14 }).map(String),
    size: fc.constantFrom(1, 30_000, 70_000, 140_000),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 50 }),
    async (steps) => {
      const phone = new Phone();
      let { history } = await phone.launch();
      const expected = new Map();
      for (const { action, id, size } of [...steps, { action: 'restart' }]) {
        if (action === 'restart') ({ history } = await phone.launch());
        if (action === 'remove' && expected.delete(id)) await history.remove(id);
        if (action === 'put') {
          expected.set(id, size);
          await history.put(record(id, { deviceName: 'x'.repeat(size) }));
        }
        const stored = history.store.getState().map((each) => [each.id, each.deviceName.length]);
        expect(stored).toEqual([...expected].reverse());
      }
      await history.clear();
      expect(phone.pathsIn('documents')).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 30 });
});
