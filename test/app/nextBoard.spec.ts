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

async function armAfterFirstBoard(app, board = 'ESP32', firmware = file) {
  await app.launch(board);
  await chooseQuickFile(app, firmware);
  await app.tap('Flash');
  await app.tap('Flash next board');
  await expect(app.text('1 flashed')).toBeVisible();
}

test('three boards in a row leave three records, and a repeat leaves none', async ({ app }) => {
  await armAfterFirstBoard(app);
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

  await app.openTab('Devices');
  await app.openTab('Flash');
  await expect(app.control('Quick Flash')).toBeVisible();
});

test('a wrong chip stops and asks', async ({ app }) => {
  await armAfterFirstBoard(app);
  await workbench(app, 'plug', 'ESP32-C3');
  await app.tap('Do not flash');
  await expect(app.text('1 not flashed')).toBeVisible();
});

test('leaving the screen disarms the run', async ({ app }) => {
  await armAfterFirstBoard(app);
  await app.openTab('Devices');
  await workbench(app, 'plug');
  await app.tap('Connect');
  await expect(app.text(/^Connected$/)).toBeVisible();
  expect(await storedRecords(app)).toHaveLength(1);
});

test('a native-USB board that returns from its restart is not taken for the next', async ({
  app,
  page,
}) => {
  await armAfterFirstBoard(app, 'USB-OTG', appFile('s2.bin', 16 * KIB, 'ESP32-S2'));
  await page.waitForTimeout(1500);
  await workbench(app, 'plug', 'USB-OTG');
  await expect(app.text('2 flashed')).toBeVisible();
  await page.waitForTimeout(1500);
  await expect(app.text('Board 2')).toBeVisible();
  await expect(app.text('Already done')).toBeHidden();
});
