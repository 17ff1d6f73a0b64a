import { idfBuild, inFolder, zipOf } from '@/firmware/bundle/__tests__/downloads';
import { AppDriver } from '@dev/site/appDriver';

import { expect, test } from '../support/fixtures';
import { expectBoardToHold, VERIFIED } from '../support/flashing';

const build = idfBuild();
const zip = (files) => [{ name: 'sensor.zip', bytes: zipOf(files) }];

/** Every record and file that an import could have left. */
function stored(app) {
  return app.page.evaluate(async () => {
    const { storage, services } = await window.bootpinDev.runtime();
    const names = (list) =>
      storage[list].store
        .getState()
        .map(({ name }) => name)
        .sort();
    const files = await services.files.list('documents/firmware');
    return {
      library: names('library'),
      layouts: names('layouts'),
      profiles: names('profiles'),
      files: files.length,
    };
  });
}

async function expectBuildFlashed(app) {
  await expect(app.text(VERIFIED)).toBeVisible({ timeout: 30_000 });
  await expectBoardToHold(app, 0x8000, build['partition_table/partition-table.bin']);
  await expectBoardToHold(app, 0x10000, build['sensor.bin']);
}

function openWith(app, { name, bytes }) {
  return app.page.evaluate(
    (file) =>
      window.bootpinDev.phone.openWith([new File([Uint8Array.from(file.bytes)], file.name)]),
    { name, bytes: [...bytes] },
  );
}

test('an ESP-IDF ZIP goes from Import to a verified flash in two taps of ours', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Library');
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.pickFiles('Import', zip(inFolder('build', build)));
  await app.tap('Flash now');
  await expectBuildFlashed(app);

  // Android adds one in its file picker and one for USB permission.
  expect(await page.evaluate(() => window.taps)).toBe(2);
  expect(await stored(app)).toMatchObject({ layouts: ['sensor'], files: 3 });
});

test('an exported profile opens on a fresh install and flashes', async ({ app, browser }) => {
  await app.launch('none');
  await app.openTab('Library');
  await app.pickFiles('Import', zip(build));
  await app.tap('Open in Studio');
  await app.tap('Save as profile');
  await app.field('Name').fill('Site 4');
  await app.tap('Save profile');
  await app.openTab('More');
  await app.tap(/^Profiles/);
  const exported = await app.share('Export Site 4');
  expect(exported.name).toBe('Site_4.zip');

  const colleague = new AppDriver(await browser.newPage(), app.url);
  await colleague.launch();
  await openWith(colleague, exported);
  await colleague.tap('Flash now');
  await expectBuildFlashed(colleague);
  expect(await stored(colleague)).toEqual({ ...(await stored(app)), profiles: ['Site 4'] });
  await colleague.page.close();
});

test('a release offers the attached chip’s build first, and saves only that one', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Library');
  await app.pickFiles(
    'Import',
    zip({ ...inFolder('mini', idfBuild({ family: 'ESP32-C3' })), ...inFolder('classic', build) }),
  );
  await app.tap('Show my chip’s builds first');
  await expect(app.control(/^sensor/).first()).toContainText('Your chip', { timeout: 30_000 });
  await app.tap(/Your chip/);
  await app.tap('Flash now');
  await expectBuildFlashed(app);
  expect((await stored(app)).files).toBe(3);
});

test('a pasted command takes what the Library has and asks for the rest', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch();
  await openWith(app, { name: 'sensor.bin', bytes: build['sensor.bin'] });
  await expect(app.control(/^sensor\.bin/)).toBeVisible();

  await app.openTab('Library');
  await app.tap('More ways to add');
  await app.tap(/^Paste command/);
  const command = 'esptool write_flash 0x8000 C:\\b\\table.bin 0x10000 C:\\b\\sensor.bin';
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${command} --encrypt`);
  await app.tap('Paste from clipboard');
  await expect(app.text(/encrypted write \(--encrypt\)/)).toBeVisible();
  await app.field('esptool command').fill(command);
  await app.tap('Continue');
  await app.tap('Edit the command');
  await expect(app.field('esptool command')).toHaveValue(command);
  await app.tap('Continue');

  await expect(app.control(/^0x10000/)).toContainText('In the Library');
  await app.pickFiles('Pick 1 file', [
    { name: 'table.bin', bytes: build['partition_table/partition-table.bin'] },
  ]);
  await app.tap('Flash now');
  await expectBuildFlashed(app);
});

test('a cancelled or failed import leaves nothing behind', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Library');
  await app.pickFiles('Import', zip(build));
  await expect(app.control('Flash now')).toBeVisible();
  await app.tap('Close');

  await page.evaluate(() => {
    const arrived = new Promise((resolve) => (window.arrive = resolve));
    const slow = new File([Uint8Array.of(1, 2, 3, 4)], 'slow.bin');
    slow.slice = () => ({ arrayBuffer: () => arrived.then(() => slow.arrayBuffer()) });
    window.bootpinDev.phone.openWith([slow]);
  });
  await expect(app.text('Opening slow.bin')).toBeVisible();
  await app.tap('Cancel');
  await page.evaluate(() => window.arrive());

  await app.pickFiles(
    'Import',
    zip({ ...build, 'sensor.bin': 'version https://git-lfs.github.com/spec/v1' }),
  );
  await expect(app.text(/sensor\.bin: This is a Git LFS pointer/)).toBeVisible();
  await app.tap('OK');

  await page.evaluate(() => (window.bootpinDev.phone.diskFull = true));
  await app.pickFiles('Import', zip(build));
  await app.tap('Flash now');
  await expect(app.text(/The phone refused to store this/)).toBeVisible();
  expect(await stored(app)).toEqual({ library: [], layouts: [], profiles: [], files: 0 });

  await page.evaluate(() => (window.bootpinDev.phone.diskFull = false));
  await app.tap('Flash now');
  await expectBuildFlashed(app);
});
