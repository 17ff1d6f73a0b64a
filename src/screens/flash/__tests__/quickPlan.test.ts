import { MIB } from '@/base/bytes';
import { EMPTY_QUICK } from '@/flashing/drafts';

import { planQuickFlash } from '../quickPlan';

const app = {
  id: 'a',
  name: 'app.bin',
  sizeBytes: MIB,
  facts: { kind: 'app', chipFamily: 'ESP32' },
};
const board = { chip: { chipFamily: 'ESP32', flashSizeBytes: 2 * MIB }, layout: null };
const plan = (firmware, addressText?, isMissing = false) =>
  planQuickFlash({ ...EMPTY_QUICK, addressText }, firmware, isMissing, board);

test('an untouched address is left for the board to settle, and a typed one is not', () => {
  expect(plan(app)).toMatchObject({
    addressText: '0x10000',
    request: { entries: [{ offset: 'auto' }] },
  });
  expect(plan(app, '10000').request.entries[0].offset).toBe(0x10000);
});

test('a backup goes back where it came from, whatever it looks like', () => {
  expect(plan({ ...app, backup: { offset: 0xe0000 } }).request.entries[0].offset).toBe(0xe0000);
});

test('data of no known kind waits for an address', () => {
  const data = { ...app, facts: { kind: 'data' } };
  expect(plan(data)).toMatchObject({ addressText: '', request: null });
  expect(plan(data, '0x9000').request).not.toBeNull();
});

test('a missing file, or one that runs past the end, cannot be flashed', () => {
  expect(plan(app, undefined, true).request).toBeNull();
  expect(plan(app, '0x100000').request).not.toBeNull();
  expect(plan(app, '0x101000')).toMatchObject({
    request: null,
    overrun: expect.stringContaining('app.bin'),
  });
});
