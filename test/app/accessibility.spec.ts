import axe from 'axe-core';

import { typeScale } from '@/theme';

import { expect, test } from '../support/fixtures';
import { VERIFIED, workbench } from '../support/flashing';

const DISPLAYS = [
  { name: 'a small phone with 130% text', width: 360, height: 640, textScale: 1.3 },
  { name: 'a phone in landscape', width: 740, height: 360, textScale: 1 },
  { name: 'a tablet', width: 1024, height: 768, textScale: 1 },
];

/** Android's font scale, which a browser has no setting for. */
const scaledText = (scale) =>
  Object.values(typeScale)
    .map(
      ([size, leading]) => `:not(svg *)[style*="JetBrains"][style*="font-size: ${size}px"] {
        font-size: ${size * scale}px !important; line-height: ${leading * scale}px !important }`,
    )
    .join('\n');

/** Runs in the page, on the screen or sheet in front. */
async function findFaults() {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const fades = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations === 1);
  await Promise.allSettled(fades.map(({ finished }) => finished));
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  const { violations } = await window.axe.run(front, {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  });
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  const controls =
    'input, textarea, button, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  for (const control of front.querySelectorAll(controls)) {
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) continue;
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < 48) faults.push(`under 48 dp: ${name}`);
    if (!control.matches('input') && control.scrollWidth > Math.ceil(width))
      faults.push(`overflows: ${name}`);
  }
  return faults;
}

/** By tab: a control to tap, a board to plug in or a text to wait for. */
const TOUR = {
  Devices: [
    /CP210x/,
    'Identify chip',
    { wait: 'Revision' },
    /^What is on it/,
    'Erase board',
    'Close',
    'Back',
    'Tips',
    /^Bootloader/,
    'Back',
    /^OTG/,
    'Back',
    /^Recovery/,
  ],
  Console: ['Filter', /^Baud/, 'Close', 'Log options', 'Saved logs'],
  Library: [/^backup-nvs/, 'Back', 'More ways to add', /^Paste command/, 'Close'],
  More: [
    /^History/,
    { first: /\.bin.*Failed/ },
    'Back',
    'Back',
    /^Settings/,
    'Back',
    /^About/,
    'Back',
    /^Profiles/,
    'New profile',
    'Back',
    'Apply Production line',
  ],
  Flash: [
    /^0x8000/,
    'Close',
    'Quick Flash',
    /^Choose firmware/,
    /^factory-test/,
    'Flash',
    { wait: VERIFIED },
    'Flash next board',
    { plug: 'Blank', wait: 'Check before flashing' },
    'Close',
    { wait: 'CANCELLED' },
  ],
};

for (const { name, width, height, textScale } of DISPLAYS) {
  test(`every screen is accessible on ${name}`, async ({ app, page }, testInfo) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await app.launch();
    await page.addStyleTag({ content: scaledText(textScale) });
    await page.addScriptTag({ content: axe.source });
    await page.evaluate(() => window.bootpinDev.addDemoData('few'));

    let count = 0;
    const check = async (place) => {
      // A sheet gets its role only once it has faded in.
      await expect(app.sheet.and(page.locator(':not([role=dialog])'))).toHaveCount(0);
      expect.soft(await page.evaluate(findFaults), place).toEqual([]);
      await page.screenshot({
        path: testInfo.outputPath(`${String(++count).padStart(2, '0')}.png`),
      });
    };
    for (const [tab, steps] of Object.entries(TOUR)) {
      await app.openTab(tab);
      await check(tab);
      for (const step of steps) {
        if (step.plug) await workbench(app, 'plug', step.plug);
        if (step.wait) await app.text(step.wait).waitFor();
        else if (step.first) await app.control(step.first).first().click();
        else await app.tap(step);
        if (step !== 'Back' && step !== 'Close')
          await check(`${tab}: ${step.wait ?? step.first ?? step}`);
      }
    }
  });
}
