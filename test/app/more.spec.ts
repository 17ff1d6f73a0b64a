import { expect, test } from '../support/fixtures';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the launch screen gives way to Devices by itself (${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto(`${app.url}/?panel=off`);
    await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
    await expect(app.control('Skip')).toBeHidden();
  });
}

test('the hint about tips shows once', async ({ app }) => {
  await app.launch();
  await app.tap('Read the tips');
  await app.tap(/^Bootloader mode/);
  await expect(app.text('Hold BOOT down.')).toBeVisible();
  await app.launch();
  await expect(app.control('Connect')).toBeVisible();
  await expect(app.text('New to flashing?')).toBeHidden();
});

test('settings are checked against their bounds, kept, and used by Quick Flash', async ({
  app,
}) => {
  const openSettings = async () => {
    await app.launch();
    await app.openTab('More');
    await app.tap(/^Settings/);
  };
  await openSettings();
  await app.tap(/^Default baud/);
  await app.tap('460800');
  await app.field('Scrollback lines').fill('50001');
  await expect(app.text('Enter a whole number from 100 to 50000.')).toBeVisible();
  await expect(app.control('Save')).toBeDisabled();
  await app.field('Scrollback lines').fill(' 20,000 ');
  await app.tap('Save');
  await expect(app.control('Save')).toBeHidden();

  await openSettings();
  await expect(app.field('Scrollback lines')).toHaveValue('20000');
  await app.openTab('Flash');
  await expect(app.control('Baud rate 460800')).toBeVisible();
});

test('About holds the guidance and the licences of the stub and the font', async ({ app }) => {
  await app.launch();
  await app.openTab('More');
  await app.tap(/^About/);
  await expect(app.control(/^Recovery/)).toBeVisible();
  await app.tap('Open-source licences');
  await expect(app.control(/^Espressif flasher stub/)).toBeVisible();
  await app.tap(/^JetBrains Mono/);
  await expect(app.sheet).toContainText('SIL OPEN FONT LICENSE');
});
