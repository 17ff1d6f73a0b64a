import { expect, test } from '../support/fixtures';
import { workbench } from '../support/flashing';

const output = (app) => app.page.getByRole('list', { name: 'Output', exact: true });
const line = (app, text) => output(app).getByRole('listitem').filter({ hasText: text }).last();
const print = (app, text) =>
  app.page.evaluate((sent) => window.bootpinDev.workbench.board.print(sent), text);
const clipboard = (app) => app.page.evaluate(() => navigator.clipboard.readText());
const numbered = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, n) => `row ${from + n};\r\n`).join('');

/** Opens the console on a board that says only what the test makes it say. */
async function openSilentConsole(app, board = 'ESP32') {
  await app.launch(board);
  await app.page.waitForFunction(() => window.bootpinDev.workbench.board.mode === 'firmware');
  await app.page.evaluate(() => window.bootpinDev.workbench.board.halt());
  await app.page.waitForFunction(() => window.bootpinDev.workbench.board.wire.drainMs <= 0);
  await app.tap('Connect');
  await app.openTab('Console');
}

async function chooseOption(app, name) {
  await app.tap('Log options');
  await app.tap(name);
}

test('check 9: the console is locked until a port is open, and then streams', async ({ app }) => {
  await app.launch();
  await app.openTab('Console');
  await expect(app.text('Console locked')).toBeVisible();
  await expect(app.field('Text to send')).toBeHidden();

  await app.tap('Connect board on Devices');
  await app.tap('Connect');
  await app.openTab('Console');
  await expect(app.text('Console locked')).toBeHidden();
  const reading = line(app, /^\d\d:\d\d:\d\d\.\d{3} I \(\d+\) sensor: .* °C/);
  await expect(reading).not.toHaveText(await reading.innerText());
});

test('sends lines and control keys, and recalls what was sent', async ({ app, page }) => {
  await openSilentConsole(app);
  await expect(app.text('Nothing from the board yet')).toBeVisible();
  await page.evaluate(() => {
    window.received = '';
    window.bootpinDev.workbench.board.wire.on(
      'toBoard',
      (bytes) => (window.received += String.fromCharCode(...bytes)),
    );
  });
  const box = app.field('Text to send');
  await expect(box).toHaveAttribute('autocorrect', 'off');

  await box.fill('led on');
  await box.press('Enter');
  await expect(box).toHaveValue('');
  await expect(box).toBeFocused();
  await app.tap('Line ending: CRLF');
  await app.tap(/^LF/);
  await app.tap('Recall a sent line');
  await app.tap('led on');
  await app.tap('Send');
  await app.tap('Ctrl-C');
  await app.tap('Ctrl-D');
  await expect.poll(() => page.evaluate(() => window.received)).toBe('led on\r\nled on\n\x03\x04');
  await expect(line(app, '» led on')).toBeVisible();
});

test('keeps what came while another tab was open, with its colours and prompt', async ({ app }) => {
  await openSilentConsole(app);
  await app.openTab('Library');
  await print(app, '\x1b[2J\x1b[36mone\r\ntwo\x1b[0m\r\n>>> ');
  await app.openTab('Console');
  await expect(line(app, 'two')).toHaveCSS('color', 'rgb(110, 211, 221)');
  await expect(line(app, '>>>')).toBeVisible();
});

test('scrolling up holds the view, back to the first line, until the jump to newest', async ({
  app,
  page,
}) => {
  await openSilentConsole(app);
  await print(app, numbered(1, 300));
  await expect(line(app, 'row 300;')).toBeInViewport();

  await output(app).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(line(app, 'row 1;')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await print(app, numbered(301, 400));
  await expect(app.control('Jump to newest')).toContainText('+100');
  await expect(line(app, 'row 1;')).toBeInViewport();

  await app.tap('Jump to newest');
  await expect(line(app, 'row 400;')).toBeInViewport();
  await expect(app.control('Jump to newest')).toBeHidden();
});

test('pauses, filters, copies and clears', async ({ app }) => {
  await openSilentConsole(app);
  await chooseOption(app, 'Hide timestamps');
  await app.tap('Pause autoscroll');
  await print(app, 'I (1) wifi: up\r\nW (2) wifi: weak\r\nE (3) mqtt: lost\r\n');
  await expect(app.control('Jump to newest')).toContainText('+3');
  await expect(line(app, 'mqtt')).toBeHidden();
  await app.tap('Resume autoscroll');

  await line(app, 'mqtt').click();
  await line(app, 'weak').click();
  await app.tap('Copy');
  await expect.poll(() => clipboard(app)).toBe('W (2) wifi: weak\nE (3) mqtt: lost');
  await expect(app.control('Jump to newest')).toBeHidden();

  const rows = output(app).getByRole('listitem');
  await app.tap('Filter');
  await app.field('Find text').fill('WIFI');
  await expect(rows).toHaveText(['I (1) wifi: up', 'W (2) wifi: weak']);
  await app.tap('Log level: All levels');
  await app.tap(/^Errors/);
  await expect(app.text('No line matches')).toBeVisible();
  await app.tap('Remove filter');
  await expect(rows).toHaveCount(4);

  await chooseOption(app, 'Clear');
  await expect(rows).toHaveCount(0);
});

test('after an unplug the log can be saved, then read, shared and deleted', async ({ app }) => {
  await openSilentConsole(app);
  await print(app, numbered(1, 200));
  await expect(line(app, 'row 200;')).toBeVisible();
  await workbench(app, 'unplug');
  await expect(app.text('Console locked')).toBeVisible();
  await app.tap('Save log');
  await expect(app.text('Log saved')).toBeVisible();

  await app.launch('none');
  await app.openTab('Console');
  await app.tap('Saved logs');
  await app.tap(/CP210/);
  await expect(app.text('row 1;')).toBeInViewport();
  await app.tap('Jump to end');
  await expect(app.text('row 200;')).toBeInViewport();

  const shared = await app.share('Share');
  expect(shared.name).toMatch(/^bootpin-log-.*\.txt$/);
  expect(String(shared.bytes).match(/^\[[\d:.]+\] row \d+;$/gm)).toHaveLength(200);
  await app.tap('Delete');
  await app.control('Delete', app.sheet).click();
  await expect(app.text('No saved logs')).toBeVisible();
});

test('explains download mode, and its fix starts the firmware', async ({ app, page }) => {
  await openSilentConsole(app);
  await workbench(app, 'enterBootloader');
  await expect(app.text('Waiting in download mode')).toBeVisible();
  await app.tap('Reset now');
  await expect(line(app, 'Calling app_main()')).toBeVisible();
  await expect(app.control('Dismiss')).toBeHidden();

  await page.evaluate(() => window.bootpinDev.workbench.board.brownOut());
  await expect(app.text('The power is too weak')).toBeVisible();
  await app.tap('Dismiss');
  await expect(app.text('The power is too weak')).toBeHidden();
});

test('suggests another baud when the input is garbage', async ({ app }) => {
  await openSilentConsole(app);
  await app.tap('Baud: 115200');
  await app.tap(/^74880/);
  await app.tap('Reset board');
  await app.tap('Try 115200 baud');
  await expect(line(app, 'sensor:')).toBeVisible();
  await expect(app.control('Dismiss')).toBeHidden();
});

test('picks native USB up again after RESET, and keeps what was being typed', async ({
  app,
  page,
}) => {
  await openSilentConsole(app, 'Native USB');
  await app.field('Text to send').fill('status');
  await page.evaluate(() => window.bootpinDev.workbench.board.pressReset());
  await expect(line(app, 'sensor:')).toBeVisible();
  await app.tap('Send');
  await expect(line(app, 'You said: status')).toBeVisible();
});

test('says Busy while a job holds the port', async ({ app, page }) => {
  await openSilentConsole(app);
  await page.evaluate(async () => {
    const { port } = await window.bootpinDev.runtime();
    const job = new Promise((resolve) => (window.endJob = resolve));
    void port.withLease(port.store.getState().deviceId, 'restore', () => job);
  });
  await expect(app.text(/^Busy$/)).toBeVisible();
  await expect(app.field('Text to send')).toBeHidden();
  await page.evaluate(() => window.endJob());
  await expect(app.field('Text to send')).toBeVisible();
});

test('the send box stays whole in the little room that a keyboard leaves', async ({
  app,
  page,
}) => {
  await openSilentConsole(app);
  await print(app, 'Brownout detector was triggered\r\n');
  await app.tap('Filter');
  await page.setViewportSize({ width: 360, height: 230 });
  await expect(app.field('Text to send')).toBeInViewport({ ratio: 1 });
  await app.control('Send').click({ trial: true });
});
