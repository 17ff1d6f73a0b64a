import { test as base, expect } from '@playwright/test';

import { AppDriver } from '@dev/site/appDriver';

export { expect };

/** Gives each test a fresh install, and fails it if the page logs a warning or an error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, use) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
    });
    // Against `npm run dev`, saving a file must not reload the page under a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await use(new AppDriver(page, process.env.BOOTPIN_URL));
    expect(complaints).toEqual([]);
  },
});
