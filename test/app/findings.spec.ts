import { KIB } from '@/base/bytes';
import { buildMerged, updatedFlash } from '@dev/images';

import { expect, test } from '../support/fixtures';
import {
  appFile,
  chooseQuickFile,
  expectBoardToHold,
  storedRecords,
  VERIFIED,
} from '../support/flashing';

const file = appFile('app.bin', 16 * KIB);

test('an app goes to the slot that boots, with no question', async ({ app }) => {
  await app.launch('OTA');
  await chooseQuickFile(app, file);
  await app.tap('Flash');
  await expect(app.text('At 0x150000.')).toBeVisible();
  await expectBoardToHold(app, 0x150000, file.bytes);
});

test('an app typed at 0x0 is offered the right address in one tap', async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, file);
  await app.field('Address').fill('0');
  await app.tap('Flash');
  await app.control(/0x10000/, app.sheet).click();
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, 0x10000, file.bytes);
});

test('erase-all offers a backup, and is blocked under a lone app', async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, file);
  await app.tap('Erase all first');
  await app.tap('Flash');
  await expect(app.control('Back up first')).toBeVisible();
  await app.tap('Erase and flash');
  await expect(app.text('This cannot be flashed as it is')).toBeVisible();
  await expect(app.control('Flash anyway')).toBeHidden();
  await app.tap(/without eras/);
  await expect(app.text(VERIFIED)).toBeVisible();
  expect(await storedRecords(app)).toMatchObject([{ result: 'success', eraseAll: false }]);
});

test('firmware for another chip is flashed only after a yes', async ({ app }) => {
  const foreign = appFile('c3.bin', 16 * KIB, 'ESP32-C3');
  await app.launch();
  await chooseQuickFile(app, foreign);
  await app.tap('Flash');
  await expect(app.sheet).toContainText('ESP32-C3');
  await app.tap('Do not flash');
  await expect(app.text('Nothing was written')).toBeVisible();
  await app.tap('Retry');
  await app.tap('Flash anyway');
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, 0x10000, foreign.bytes);
});

test('a merged image keeps the board’s settings', async ({ app }) => {
  const [bootloader, table, settings] = updatedFlash('ESP32');
  const bytes = buildMerged([bootloader, table, { offset: 0x10000, bytes: file.bytes }], 0);
  await app.launch('OTA');
  await chooseQuickFile(app, { name: 'factory.bin', bytes });
  await app.tap('Flash');
  await app.tap(/^Keep/);
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, settings.offset, settings.bytes);
  await expectBoardToHold(app, 0x10000, file.bytes);
});
