import { KIB } from '@/base/bytes';

import { expect, test } from '../support/fixtures';
import {
  appFile,
  chooseQuickFile,
  expectBoardToHold,
  storedRecords,
  workbench,
} from '../support/flashing';

const file = appFile('app.bin', 16 * KIB);

test.beforeEach(async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, file);
  await app.tap('Flash');
  await app.tap('Flash next board');
  await expect(app.text('1 flashed')).toBeVisible();
});

test('three boards in a row leave three records, and a repeat leaves none', async ({ app }) => {
  for (const count of [2, 3]) {
    await workbench(app, 'plug');
    await expect(app.text(`${count} flashed`)).toBeVisible();
    await expectBoardToHold(app, 0x10000, file.bytes);
  }
  await workbench(app, 'unplug');
  await workbench(app, 'replug');
  await expect(app.text('Already done')).toBeVisible();

  const records = await storedRecords(app);
  expect(records.map(({ mac, result }) => `${mac.slice(-2)} ${result}`)).toEqual([
    '03 success',
    '02 success',
    '01 success',
  ]);
});

test('a wrong chip stops and asks', async ({ app }) => {
  await workbench(app, 'plug', 'ESP32-C3');
  await app.tap('Do not flash');
  await expect(app.text('1 not flashed')).toBeVisible();
});

test('leaving the screen disarms the run', async ({ app }) => {
  await app.openTab('Devices');
  await workbench(app, 'plug');
  await app.tap('Connect');
  await expect(app.text(/^Connected$/)).toBeVisible();
  expect(await storedRecords(app)).toHaveLength(1);
});
