import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from '../support/fixtures';
import { appFile, chooseQuickFile, storedRecords, VERIFIED } from '../support/flashing';

const rows = (app) => app.control(/\d{4}-\d\d-\d\d \d\d:\d\d/);

async function openHistory(app) {
  await app.openTab('More');
  await app.tap(/^History/);
}

async function startWithDemoData(app, size = 'few') {
  await app.launch();
  await app.page.evaluate((chosen) => window.bootpinDev.addDemoData(chosen), size);
  await openHistory(app);
}

test('check 11: two flashes export as a ZIP that holds both records', async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, appFile('pump.bin', 8192));
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();

  await app.launch();
  await openHistory(app);
  await app.tap(/^pump\.bin.*Success.*ESP32/);
  await expect(app.text('Wrote 8 KiB')).toBeVisible();
  await expect(app.text('8 KiB at 0x10000')).toBeVisible();
  await app.tap('Flash again');
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();

  await app.openTab('More');
  await app.tap('Back');
  await app.tap('Export 2 records');
  const zip = await app.share(/^ZIP/);
  const [[name, json]] = Object.entries(unzipSync(zip.bytes));
  expect(name).toBe(zip.name.replace(/\.zip$/, '.json'));
  expect(JSON.parse(strFromU8(json)).records).toEqual(await storedRecords(app));
});

test('a flash shows as running, and as interrupted once the app is killed', async ({ app }) => {
  await app.launch();
  await chooseQuickFile(app, appFile('large.bin', 900_000));
  await app.tap(/^Baud rate/);
  await app.tap('115200');
  await app.tap('Flash');
  await expect(app.page.getByRole('progressbar', { name: 'Writing' })).toBeVisible();
  await openHistory(app);
  await expect(rows(app)).toContainText('Flashing');

  await app.launch();
  await openHistory(app);
  await app.tap(/^large\.bin.*Failed/);
  await expect(app.text('The flash was interrupted')).toBeVisible();
});

test('search and the result filter narrow the list and the export', async ({ app }) => {
  await startWithDemoData(app);
  await app.tap('Failed');
  await expect(rows(app)).toHaveCount(3);
  await app.tap('Export 3 records');
  expect(strFromU8((await app.share(/^CSV/)).bytes).split('\r\n')).toHaveLength(4);

  await app.field('Search History').fill('verify');
  await app.tap('Export 1 record');
  const { records } = JSON.parse(strFromU8((await app.share(/^JSON/)).bytes));
  expect(records).toMatchObject([{ errorCode: 'VERIFY_MISMATCH' }]);
  await rows(app).click();
  await expect(app.text('The flash does not match the file')).toBeVisible();
  for (const { md5 } of records[0].entries) await expect(app.text(md5)).toBeVisible();
  await app.tap('Flash again');
  await expect(app.control(/^Enable /)).toHaveCount(3);
});

test('a board’s own history leaves the other boards out', async ({ app }) => {
  await startWithDemoData(app);
  await chooseQuickFile(app, appFile('pump.bin', 8192));
  await app.tap('Flash');
  await expect(app.text(VERIFIED)).toBeVisible();
  await app.openTab('Devices');
  await app.tap(/^CP210/);
  await app.tap(/^Past flashes/);
  await expect(rows(app)).toHaveText([/^pump\.bin/]);
});

test('one record or all of 10,000 are deleted for good', async ({ app }) => {
  await startWithDemoData(app, 'full');
  await rows(app).nth(1).click();
  await expect(app.text('24 KiB at 0x9000')).toBeVisible();
  await app.tap('Delete');
  await app.control('Delete', app.sheet).click();
  await expect(app.control('Export 9999 records')).toBeVisible();

  await app.launch();
  await openHistory(app);
  await app.tap('Delete all');
  await expect(app.sheet).toContainText('9999 records');
  await app.tap('Delete all');
  await expect(app.text('No flashes yet')).toBeVisible();
  await app.launch();
  expect(await storedRecords(app)).toEqual([]);
});
