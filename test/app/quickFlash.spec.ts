import { readFileSync } from 'node:fs';

import { KIB } from '@/base/bytes';

import { expect, test } from '../support/fixtures';
import {
  appFile,
  chooseQuickFile,
  expectBoardToHold,
  storedRecords,
  VERIFIED,
  workbench,
} from '../support/flashing';

const wakeLocks = (page) => page.evaluate(() => window.bootpinDev.phone.wakeLocks);

test('check 4: the sample is flashed, recorded and greets the console', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Library');
  await app.tap('Add sample');
  await app.tap('ESP32');
  await app.openTab('Flash');
  await app.tap(/^Choose firmware/);
  await app.tap(/^hello-esp32.bin/);
  await expect(app.field('Address')).toHaveValue('0x10000');
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();
  await expect(app.text('Press RESET')).toBeVisible();
  await expectBoardToHold(app, 0x10000, readFileSync('assets/samples/esp32.bin'));

  await page.evaluate(() => window.bootpinDev.workbench.board.pressReset());
  await app.tap('Connect');
  await expect(app.text(/^Connected$/)).toBeVisible();
  await app.tap('Open Console');
  await expect(app.text('Hello from Bootpin on ESP32!')).toBeVisible();

  await app.openTab('More');
  await app.tap(/^History/);
  await expect(app.control(/hello-esp32.bin.*Success/)).toBeVisible();
});

test('the sample is chosen by asking the board, and an ESP8266 takes it at 0x0', async ({
  app,
}) => {
  await app.launch('ESP8266');
  await app.tap('Flash firmware');
  await app.tap(/^Choose firmware/);
  await app.tap(/^Sample/);
  await app.tap('Ask the board');
  await expect(app.field('Address')).toHaveValue('0x0');
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, 0, readFileSync('assets/samples/esp8266.bin'));
});

test('check 5: an unplug fails with USB_DETACHED, and Retry carries on', async ({ app, page }) => {
  const file = appFile('big.bin', 320 * KIB);
  await app.launch();
  await chooseQuickFile(app, file);
  await workbench(app, 'unplugAfter', 200 * KIB);
  await app.tap('Flash');
  await expect(app.text('USB_DETACHED')).toBeVisible();
  await expect(app.text('Reconnect the cable.')).toBeVisible();
  expect(await storedRecords(app)).toMatchObject([{ result: 'failed', errorCode: 'USB_DETACHED' }]);
  expect(await wakeLocks(page)).toBe(0);

  await workbench(app, 'replug');
  await expect(app.control('Retry')).toBeVisible();
  await expect(app.control('Retry with erase')).toBeHidden();
  await app.tap('Retry');
  await expect(app.text(/already matched/)).toBeVisible();
  await expectBoardToHold(app, 0x10000, file.bytes);
});

test('check 6: an unaligned address disables Flash, and loose spellings pass', async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, appFile('app.bin', 8 * KIB));
  await app.field('Address').fill('0x10010');
  await expect(app.text(/align/i)).toBeVisible();
  await expect(app.control('Flash')).toBeDisabled();

  for (const typed of ['10000', '0X10000', ' 0x10000 ']) {
    await app.field('Address').fill(typed);
    await expect(app.text('8 KiB at 0x10000')).toBeVisible();
    await expect(app.control('Flash')).toBeEnabled();
  }
});

test('a flash keeps the screen awake, asks before Back and stops on Cancel', async ({
  app,
  page,
}) => {
  await app.launch();
  await chooseQuickFile(app, appFile('big.bin', 900 * KIB));
  await app.tap(/^Baud rate/);
  await app.tap('115200');
  await app.tap('Flash');
  await expect(page.getByRole('progressbar', { name: 'Writing' })).toBeVisible();
  expect(await wakeLocks(page)).toBe(1);

  await app.tap('Back');
  await app.tap('Keep flashing');
  await app.tap('Cancel');
  await expect(app.text('The board is partly written')).toBeVisible();
  expect(await storedRecords(app)).toMatchObject([{ result: 'cancelled', baud: 115200 }]);
  expect(await wakeLocks(page)).toBe(0);
});

test('write-protected flash fails with VERIFY_MISMATCH', async ({ app }) => {
  await app.launch();
  await workbench(app, 'set', { writeProtect: true });
  await chooseQuickFile(app, appFile('app.bin', 8 * KIB));
  await app.tap('Flash');
  await expect(app.text('VERIFY_MISMATCH')).toBeVisible();
});

test('closing the app mid-flash leaves an INTERRUPTED record', async ({ app, page }) => {
  await app.launch();
  await chooseQuickFile(app, appFile('big.bin', 900 * KIB));
  await app.tap('Flash');
  await expect(page.getByRole('progressbar', { name: 'Writing' })).toBeVisible();
  await app.launch();
  expect(await storedRecords(app)).toMatchObject([{ result: 'failed', errorCode: 'INTERRUPTED' }]);
});
