import { nodeMd5 } from '@dev/stores/nodeMd5';

import { expect, test } from '../support/fixtures';
import { appFile } from '../support/flashing';

const door = appFile('door.bin', 8192, 'ESP32-C3');
const lamp = appFile('lamp-v2.bin', 12_288);

const rows = (app) => app.control(/KiB · \d{4}-/);
const filesOnDisk = (page) =>
  page.evaluate(() => window.bootpinDev.services.files.list('documents/firmware'));

async function startWith(app, files) {
  await app.launch();
  await app.openTab('Library');
  await expect(app.text('No firmware yet')).toBeVisible();
  await app.pickFiles('Import', files);
  await expect(rows(app)).toHaveCount(files.length);
}

async function startWithDemoData(app) {
  await app.launch();
  await app.page.evaluate(() => window.bootpinDev.addDemoData('few'));
  await app.openTab('Library');
}

test('check 12: deleting a firmware warns, then removes its file and its layout entry', async ({
  app,
  page,
}) => {
  await startWithDemoData(app);
  const before = await filesOnDisk(page);
  await app.tap(/^factory-test\.bin/);
  await app.tap('Delete');
  await expect(app.sheet).toContainText('Layout “Factory test” loses its entry.');
  await expect(app.sheet).toContainText('Profile “Production line” will flash without it.');
  await app.tap('Cancel');
  expect(await filesOnDisk(page)).toEqual(before);

  await app.tap('Delete');
  await expect(app.sheet).toBeVisible();
  await app.tap('Delete');
  await expect(app.control(/^partition-table\.bin/)).toBeVisible();
  await expect(app.control(/^factory-test\.bin/)).toBeHidden();
  expect(await filesOnDisk(page)).toHaveLength(before.length - 1);

  await app.launch();
  await app.openTab('More');
  await app.tap(/^Profiles/);
  await app.tap('Apply Production line');
  await expect(app.control(/^Enable /)).toHaveCount(2);
  await expect(app.control('Enable factory-test.bin')).toBeHidden();
});

test('an imported file is described, edited, found and flashed, also after a restart', async ({
  app,
  page,
}) => {
  await startWith(app, [door, lamp]);
  await app.tap(/^door\.bin.*8 KiB.*ESP32-C3/);
  await app.tap(/^MD5/);
  await expect(app.text('MD5 copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await nodeMd5(door.bytes));

  await app.tap(/^Name/);
  await app.field('Name').fill(' ');
  await expect(app.control('Save')).toBeDisabled();
  await app.field('Name').fill('Front door');
  await app.field('Tags').fill('site 4, Release,');
  await app.field('Notes').fill('Needs the long antenna');
  await app.tap('Save');
  await expect(app.control(/^Tags site 4, Release$/)).toBeVisible();

  await app.launch();
  await app.openTab('Library');
  await app.tap('site 4');
  await expect(rows(app)).toHaveText([/^Front door/]);
  await app.field('Search the Library').fill('lamp');
  await app.tap('Show all');
  await expect(rows(app)).toHaveCount(2);
  await app.field('Search the Library').fill('ANTENNA');
  await expect(rows(app)).toHaveText([/^Front door/]);

  await app.tap(/^Front door/);
  expect(await app.share('Share')).toEqual({
    name: 'Front_door.bin',
    bytes: Buffer.from(door.bytes),
  });
  await app.tap('Flash this');
  await expect(app.control('Quick Flash')).toBeChecked();
  await expect(app.control(/^Front door/)).toBeVisible();
});

test('a sample is added once, however often it is asked for', async ({ app, page }) => {
  await app.launch('none');
  await app.openTab('Library');
  await app.tap('Add sample');
  await app.tap('ESP32-S3');
  await expect(app.control(/^hello-esp32-s3\.bin.*ESP32-S3/)).toBeVisible();
  await expect(app.text('is in the Library')).toBeHidden();
  await app.tap('More ways to add');
  await app.tap(/^Add sample/);
  await app.tap('ESP32-S3');
  await expect(app.text('is in the Library')).toBeVisible();
  expect(await filesOnDisk(page)).toHaveLength(1);
});

test('a missing file cannot be flashed until it is picked again', async ({ app, page }) => {
  await startWith(app, [door]);
  const [name] = await filesOnDisk(page);
  await page.evaluate(
    (path) => window.bootpinDev.services.files.remove(path),
    `documents/firmware/${name}`,
  );
  await app.launch();
  await app.openTab('Library');
  await app.tap(/^door\.bin.*Missing file/);
  await expect(app.control('Flash this')).toBeDisabled();

  await app.pickFiles('Pick the file again', [{ name: 'cut.bin', bytes: new Uint8Array() }]);
  await expect(app.sheet).toContainText('cut.bin is empty');
  await app.tap('OK');
  await app.pickFiles('Pick the file again', [lamp]);
  await expect(app.sheet).toContainText('This is a different file');
  await app.tap('Cancel');
  await expect(app.control('Flash this')).toBeDisabled();

  await app.pickFiles('Pick the file again', [door]);
  await expect(app.control('Flash this')).toBeEnabled();
});

test('a backup is shared only after a warning about secrets', async ({ app }) => {
  await startWithDemoData(app);
  await app.tap(/^backup-nvs\.bin/);
  await app.tap('Share');
  await expect(app.sheet).toContainText('This backup may hold secrets');
  expect((await app.share('Share anyway')).name).toBe('backup-nvs.bin');
});

test('typed notes outlast a full disk and a slip of the thumb', async ({ app, page }) => {
  await startWith(app, [door]);
  await app.tap(/^door\.bin/);
  await app.tap(/^Notes/);
  await app.field('Notes').fill('Do not lose this');
  await page.evaluate(() => (window.bootpinDev.phone.diskFull = true));
  await app.tap('Save');
  await expect(app.sheet).toContainText('Could not save');
  await app.tap('OK');
  await expect(app.sheet).toContainText('Edit firmware');
  await app.tap('Close');
  await app.tap('Cancel');

  await page.evaluate(() => (window.bootpinDev.phone.diskFull = false));
  await app.tap('Save');
  await expect(app.control('Notes Do not lose this')).toBeVisible();
});
