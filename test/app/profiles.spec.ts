import { expect, test } from '../support/fixtures';
import { appFile, chooseQuickFile } from '../support/flashing';

async function openProfiles(app) {
  await app.openTab('More');
  await app.tap(/^Profiles/);
}

async function deleteIt(app) {
  await app.tap('Delete');
  await app.control('Delete', app.sheet).click();
}

test('check 10: a saved profile fills Quick Flash with its firmware, address and baud', async ({
  app,
}) => {
  await app.launch();
  await chooseQuickFile(app, appFile('pump.bin', 8192));
  await app.field('Address').fill('0x20000');
  await app.tap(/^Baud rate/);
  await app.tap('230400');
  await app.tap('Save as profile');
  await app.field('Name').fill('Pump house');
  await app.tap('Save profile');
  await expect(app.control('Save as profile')).toBeVisible();

  await app.launch();
  await openProfiles(app);
  await app.tap('Apply Pump house');
  await expect(app.control('Quick Flash')).toBeChecked();
  await expect(app.control(/^pump\.bin/)).toBeVisible();
  await expect(app.field('Address')).toHaveValue('0x20000');
  await expect(app.control('Baud rate 230400')).toBeVisible();
});

test('the form names what is wrong, asks before dropping changes, edits and deletes', async ({
  app,
}) => {
  await app.launch();
  await openProfiles(app);
  await app.tap('New profile');
  await app.field('Address').fill('10010');
  await app.tap('Save profile');
  for (const problem of ['Enter a name.', 'Choose the firmware.', '4 KiB aligned']) {
    await expect(app.text(problem)).toBeVisible();
  }
  await app.field('Name').fill('Bench');
  await app.field('Address').fill('e0000');
  await app.tap(/^Firmware/);
  await app.pickFiles(/^Pick a file/, [appFile('pump.bin', 8192, 'ESP32-S3')]);
  await expect(app.control('Chip family ESP32-S3')).toBeVisible();
  await app.tap('Back');
  await app.tap('Cancel');
  await app.tap('Save profile');
  await expect(app.text('pump.bin at 0xE0000')).toBeVisible();

  await app.tap('Edit Bench');
  await app.field('Name').fill('Field');
  await app.field('Address').fill('');
  await app.tap('Save profile');
  await expect(app.control(/^Apply /)).toHaveAccessibleName('Apply Field');
  await expect(app.text('0xE0000')).toBeHidden();

  await app.tap('Edit Field');
  await deleteIt(app);
  await expect(app.text('No profiles yet')).toBeVisible();
});

test('a Studio profile fills Studio', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => window.bootpinDev.addDemoData('few'));
  await openProfiles(app);
  await app.tap('New profile');
  await app.field('Name').fill('Rework');
  for (const control of [/^Type/, /^Studio layout/, /^Layout/, /^Factory test/, /^Erase all/])
    await app.tap(control);
  await app.tap('Save profile');
  await app.tap('Apply Rework');
  await expect(app.control('Studio')).toBeChecked();
  await expect(app.control(/^Enable /)).toHaveCount(3);
  await expect(app.control(/^Erase all/)).toBeChecked();
});

test('a profile says when its chip differs, and when its firmware is gone', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.evaluate(() => window.bootpinDev.addDemoData('few'));
  await openProfiles(app);
  await app.tap(/^Apply Irrigation/);
  await app.tap(/Identify$/);
  await app.openTab('More');
  await expect(app.text('Made for ESP32-C3, but the board is an ESP32.')).toBeVisible();

  await app.openTab('Library');
  await app.tap(/merged\.bin/);
  await deleteIt(app);
  await app.openTab('More');
  await expect(app.text('Its firmware was deleted.')).toBeVisible();
  await expect(app.control(/^Apply Irrigation/)).toBeDisabled();
});
