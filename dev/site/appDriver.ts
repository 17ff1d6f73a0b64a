import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { TabRoot } from '@/navigation/routes';

type Name = string | RegExp;

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch'] as const;

/** An action card's name is its label, then its detail as a second sentence. */
function namePattern(name: Name): RegExp {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|\\. )`)
    : name;
}

/** Uses the app in Chromium as a person would: by what is on the screen. */
export class AppDriver {
  readonly page: Page;
  readonly url: string;

  constructor(page: Page, url: string) {
    this.page = page;
    this.url = url;
    // Playwright starts to intercept the picker some time after its first listener is added.
    page.on('filechooser', () => undefined);
  }

  /** Starts the app with a preset board attached, or `none`. Stored data is kept. */
  async launch(board = 'ESP32'): Promise<void> {
    await this.page.goto(`${this.url}/?${new URLSearchParams({ board, panel: 'off' })}`);
    await this.page.getByRole('tablist', { includeHidden: true }).first().waitFor();
    await this.control('Skip').evaluateAll((found) =>
      found.forEach((skip) => (skip as HTMLElement).click()),
    );
    await this.page.getByRole('tab', { name: 'Devices' }).waitFor();
  }

  /** A string matches a whole label; use a pattern for a row, whose name is all of its text. */
  control(name: Name, within: Locator | Page = this.page): Locator {
    return CONTROL_ROLES.map((role) => within.getByRole(role, { name: namePattern(name) })).reduce(
      (all, next) => all.or(next),
    );
  }

  /** The topmost sheet. */
  get sheet(): Locator {
    return this.page.locator('[aria-modal=true]').last();
  }

  /** Taps a control, looking only in the topmost sheet while one is open. */
  async tap(name: Name): Promise<void> {
    const uncovered = this.page.locator('body:not(:has([aria-modal=true]))');
    await this.control(name, this.sheet.or(uncovered)).click();
  }

  async openTab(name: TabRoot): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Text on the screen in front, leaving out the screens and tabs behind it. */
  text(text: Name): Locator {
    const inFront = this.page.locator(':visible:not([aria-hidden=true] *)');
    return this.page.getByText(text).and(inFront).first();
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  /** Taps a control that opens the file picker, and picks these files. */
  async pickFiles(control: Name, files: readonly NamedBytes[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(control)]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Taps a control that opens the share sheet, and gives what was shared. */
  async share(control: Name): Promise<NamedBytes> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(control)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
