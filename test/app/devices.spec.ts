import { expect, test } from '../support/fixtures';
import { workbench } from '../support/flashing';

const MAC = '24:6f:28:b0:07:01';

test('check 1: with nothing attached, Devices shows the OTG tips', async ({ app }) => {
  await app.launch('none');
  for (const text of ['No USB device', 'OTG adapter', 'Charge-only cable?', 'USB-C to USB-C']) {
    await expect(app.text(text)).toBeVisible();
  }
  await workbench(app, 'plug');
  await expect(app.text('10C4:EA60 · CP210x')).toBeVisible();
  await expect(app.text('Detected')).toBeVisible();
});

test('check 2: a denied permission is asked again only on Retry', async ({ app, page }) => {
  await app.launch();
  await workbench(app, 'set', { denyPermission: true });
  await app.tap(/CP210x/);
  await expect(app.text('Permission needed')).toBeVisible();

  await workbench(app, 'set', { denyPermission: false });
  await app.tap('Look for devices');
  expect(await page.evaluate(() => window.bootpinDev.workbench.usb.permissionRequests)).toBe(1);
  await app.tap('Retry');
  await expect(app.text(/^Connected$/)).toBeVisible();
});

test('check 3: the identified chip is still shown after a restart', async ({ app }) => {
  const expectChip = async () => {
    for (const text of [/^ESP32$/, MAC, '4 MiB', '40 MHz'])
      await expect(app.text(text)).toBeVisible();
  };
  await app.launch();
  await app.tap(/CP210x/);
  const manufacturer = await app.text('Manufacturer').boundingBox();
  const identify = await app.control('Identify chip').boundingBox();
  expect(identify.y).toBeGreaterThan(manufacturer.y);
  expect(identify.width).toBe(360 - 2 * 16);
  await app.tap('Identify chip');
  await expectChip();

  await app.launch();
  await app.tap(/CP210x/);
  await expectChip();
});

test('a board without auto-reset gets the BOOT prompt, which goes on by itself', async ({
  app,
}) => {
  await app.launch('No auto-reset');
  await app.tap(/FTDI/);
  await app.tap('Identify chip');
  await expect(app.text('Hold BOOT and press RESET')).toBeVisible();
  await workbench(app, 'enterBootloader');
  await expect(app.text(MAC)).toBeVisible();
});

test('Device Details follows a native-USB board that returns under a new id', async ({ app }) => {
  await app.launch('USB-OTG');
  await app.tap(/303A/);
  await app.tap('Identify chip');
  await expect(app.text('Not locked')).toBeVisible();
  await expect(app.text(/^ESP32-S2$/)).toBeVisible();
});

test('Identify says that a chip is locked, and an unknown one gets a recovery card', async ({
  app,
}) => {
  await app.launch('Secured');
  await app.tap(/CP210x/);
  await app.tap('Identify chip');
  await expect(app.text('Secure boot, Flash encryption')).toBeVisible();

  await workbench(app, 'plug', 'Unknown chip');
  await app.tap('Back to Devices');
  await app.tap(/CP210x/);
  await app.tap('Identify chip');
  await expect(app.text('UNKNOWN_CHIP')).toBeVisible();
});

test('a device with no serial interface gets the cable tip', async ({ app }) => {
  await app.launch('No serial port');
  await expect(app.text('Charge-only cable?')).toBeVisible();
  await app.tap('Tip: OTG and cables');
  await expect(app.text('Put the OTG adapter in the phone')).toBeVisible();
});
