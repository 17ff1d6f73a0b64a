import { erasedBytes, MIB } from '@/base/bytes';
import { buildMerged, updatedFlash } from '@dev/images';
import { INSTANT_TIMING } from '@dev/sim/time/timing';

import { expect, test } from '../support/fixtures';
import { expectBoardToHold, VERIFIED, workbench } from '../support/flashing';

const blank = erasedBytes(4 * MIB);
const original = buildMerged([{ offset: 0, bytes: blank }, ...updatedFlash('ESP32')]);

async function openBoard(app, preset, overrides = { timing: INSTANT_TIMING }) {
  await app.launch('none');
  await workbench(app, 'plug', preset, overrides);
  await app.tap(/Detected/);
  await app.tap(/What is on it/);
}

const libraryCount = (page) =>
  page.evaluate(
    async () => (await window.bootpinDev.runtime()).storage.library.store.getState().length,
  );

const SLOW = { timeout: 90_000 };

test('shows the partitions, each slot’s app and which one boots', async ({ app, page }) => {
  await openBoard(app, 'OTA');

  await expect(app.text('Boots from “app1”')).toBeVisible();
  await expect(app.text('app0 · weather-station 2.3.0')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /Map of the 4 MiB flash.*app1 at 0x150000/ }),
  ).toBeVisible();
});

test('a partition’s backup holds its bytes, and warns before it is shared', async ({ app }) => {
  await openBoard(app, 'OTA');
  await app.tap('Back up nvs');
  await app.tap('Open backup');
  await app.tap('Share');
  await expect(app.text('This backup may hold secrets')).toBeVisible();

  const { bytes } = await app.share('Share anyway');
  expect(Buffer.compare(bytes, original.subarray(0x9000, 0xe000))).toBe(0);
});

test('a backup taken before an erase restores byte for byte, asking nothing', async ({ app }) => {
  test.slow();
  await openBoard(app, 'OTA');
  await app.tap('Erase board');
  await app.tap('Back up and erase');
  await expect(app.text('Board erased')).toBeVisible(SLOW);
  await expectBoardToHold(app, 0, blank);

  await app.tap('Flash firmware');
  await app.tap(/^Choose firmware/);
  await app.tap(/Backup ESP32/);
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible(SLOW);
  await expectBoardToHold(app, 0, original);
});

test('cancelling the backup also calls off the erase', async ({ app, page }) => {
  await openBoard(app, 'OTA', {});
  await app.tap('Erase board');
  await app.tap('Back up and erase');
  await expect(page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep going');
  await app.tap('Cancel');

  await expect(app.text('Boots from “app1”')).toBeVisible();
  await expectBoardToHold(app, 0, original);
  expect(await libraryCount(page)).toBe(0);
});

test('a backup that cannot be saved calls off the erase', async ({ app, page }) => {
  await openBoard(app, 'OTA');
  await app.tap('Erase board');
  await page.evaluate(() => (window.bootpinDev.phone.diskFull = true));
  await app.tap('Back up and erase');

  await expect(app.text('STORAGE_FAILED')).toBeVisible(SLOW);
  await expectBoardToHold(app, 0, original);
});

test('an unplug saves no backup, and the board can be read again', async ({ app, page }) => {
  await openBoard(app, 'OTA', {});
  await app.tap('Back up the board');
  await expect(page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await workbench(app, 'unplug');
  await expect(app.text('USB_DETACHED')).toBeVisible();
  expect(await libraryCount(page)).toBe(0);

  await workbench(app, 'replug');
  await app.tap('Read the board');
  await expect(app.text('Boots from “app1”')).toBeVisible();
});

test('a native USB board stays on screen through its restarts', async ({ app }) => {
  await openBoard(app, 'USB-OTG');
  await app.tap('Back up nvs');

  await expect(app.text('Backup saved')).toBeVisible();
  await expect(app.text('Boots from “factory”')).toBeVisible();
});

test('a locked chip offers neither backup nor erase', async ({ app }) => {
  await openBoard(app, 'Secured');

  await expect(app.text('does not read, back up or erase')).toBeVisible();
  await expect(app.control('Erase board')).toHaveCount(0);
});
