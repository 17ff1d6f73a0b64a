import { KIB } from '@/base/bytes';
import { buildBootloader, buildPartitionTable, FACTORY_TABLE, noise } from '@dev/images';

import { expect, test } from '../support/fixtures';
import { appFile, expectBoardToHold, VERIFIED } from '../support/flashing';

const bootloader = { name: 'bootloader.bin', bytes: buildBootloader({ family: 'ESP32' }) };
const table = { name: 'partitions.bin', bytes: buildPartitionTable(FACTORY_TABLE) };
const firmware = appFile('my app.bin', 40 * KIB);

async function openStudio(app, board = 'Blank') {
  await app.launch(board);
  await app.openTab('Flash');
  await app.tap('Studio');
}

async function addEntry(app, file, address?) {
  await app.tap('Add entry');
  await app.pickFiles(/^Pick a file/, [file]);
  await expect(app.text('New entry')).toBeVisible();
  if (address) await app.field('Address').fill(address);
  await app.tap('Add');
}

async function buildLayout(app) {
  await openStudio(app);
  for (const file of [bootloader, table, firmware]) await addEntry(app, file);
}

async function giveName(app, name) {
  await app.field('Name').fill(name);
  await app.tap('Save');
  await expect(app.control(`${name} Saved`)).toBeVisible();
}

test('check 7: overlapping entries are drawn red and block Flash', async ({ app, page }) => {
  const red = page.locator('svg [fill="#EF4444"]');
  await openStudio(app);
  await addEntry(app, { name: 'first.bin', bytes: noise(8 * KIB, 1) }, '0x1000');
  await expect(red).toHaveCount(0);
  await addEntry(app, { name: 'second.bin', bytes: noise(KIB, 2) }, '0x2000');
  await expect(red.first()).toBeVisible();
  await expect(app.text('Entries overlap')).toBeVisible();
  await expect(app.control('Flash')).toBeDisabled();

  await app.tap('Enable second.bin');
  await expect(app.control('Flash')).toBeEnabled();
  await app.tap('Enable first.bin');
  await expect(app.control('Flash')).toBeDisabled();
});

test('check 8: the preview lists offsets and files in order, and Copy copies it', async ({
  app,
  page,
}) => {
  const command =
    "esptool --chip esp32 write-flash 0x1000 bootloader.bin 0x8000 partitions.bin 0x10000 'my app.bin'";
  await buildLayout(app);
  await expect(app.text(command)).toBeVisible();
  await app.tap('Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(command);
  expect(String((await app.share('Share')).bytes)).toBe(`${command}\n`);

  await app.tap(/^0x8000/);
  await app.tap('Move up');
  await app.tap('Done');
  await expect(app.text('0x8000 partitions.bin 0x1000 bootloader.bin')).toBeVisible();
});

test('an entry past the chosen flash size blocks Flash until it is removed', async ({ app }) => {
  await buildLayout(app);
  await addEntry(app, { name: 'data.bin', bytes: noise(8 * KIB, 3) }, '1FF000');
  await app.tap(/^Flash size/);
  await app.tap('2 MiB');
  await expect(app.text('Past the end of the flash')).toBeVisible();
  await expect(app.control('Flash')).toBeDisabled();
  await app.tap(/^0x1FF000/);
  await app.tap('Remove');
  await expect(app.control('Flash')).toBeEnabled();
});

test('a newer build replaces an entry in two taps, and a blank board takes the layout', async ({
  app,
}) => {
  const newer = appFile('my newer app.bin', 44 * KIB);
  await buildLayout(app);
  await app.tap('Replace my app.bin');
  await app.pickFiles(/^Pick a file/, [newer]);
  await expect(app.control('Replace my newer app.bin')).toBeVisible();
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, 0x1000, bootloader.bytes);
  await expectBoardToHold(app, 0x8000, table.bytes);
  await expectBoardToHold(app, 0x10000, newer.bytes);
});

test('layouts are saved, reopened, renamed, duplicated and deleted', async ({ app }) => {
  await buildLayout(app);
  await app.tap('Save as layout');
  await giveName(app, 'Bench');

  await openStudio(app);
  await app.tap(/^New layout/);
  await app.tap(/^Bench 3 files/);
  await app.tap('Layout actions');
  await app.tap('Rename');
  await giveName(app, 'Gateway');
  await app.tap('Layout actions');
  await app.tap('Duplicate');
  await giveName(app, 'Spare');
  await app.tap('Layout actions');
  await app.tap('Delete');
  await expect(app.text('Delete Spare?')).toBeVisible();
  await app.tap('Delete');

  await app.tap('New layout 1 saved layout');
  await app.tap(/^Gateway/);
  await app.tap('Enable partitions.bin');
  await app.tap('Gateway Unsaved changes');
  await app.tap('Start a new layout');
  await expect(app.text('Discard changes in Studio?')).toBeVisible();
});
