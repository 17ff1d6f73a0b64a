import { KIB } from '@/base/bytes';

import { expect, test } from '../support/fixtures';
import { appFile, chooseQuickFile, expectBoardToHold, VERIFIED } from '../support/flashing';

test.use({ viewport: { width: 1000, height: 900 } });

test('the dev panel swaps boards, presses their buttons and pulls the cable', async ({
  app,
  page,
}) => {
  const file = appFile('app.bin', 64 * KIB);
  await page.goto(app.url);
  await app.tap('No auto-reset');
  await expect(app.text('FT232R USB UART')).toBeVisible();
  await app.tap('Pull the cable');
  await expect(app.control('Pull the cable')).toBeChecked();

  await chooseQuickFile(app, file);
  await app.tap('Hold BOOT');
  await app.tap('RESET');
  await expect(app.text('In the ROM loader')).toBeVisible();
  await app.tap('Flash');
  await expect(app.text('USB_DETACHED')).toBeVisible();
  await expect(app.control('Pull the cable')).not.toBeChecked();

  await app.tap('Plug it back in');
  await app.tap(/^Retry$/);
  await expect(app.text(VERIFIED)).toBeVisible();
  await expectBoardToHold(app, 0x10000, file.bytes);
});
