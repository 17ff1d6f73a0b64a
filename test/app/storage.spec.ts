import { expect, test } from '../support/fixtures';

const everything = (page) =>
  page.evaluate(async () => {
    const { library, layouts, profiles, history } = (await window.bootpinDev.runtime()).storage;
    const parts = Object.entries({ library, layouts, profiles, history });
    await Promise.all(library.store.getState().map(({ id }) => library.read(id)));
    return Object.fromEntries(parts.map(([name, part]) => [name, part.store.getState()]));
  });

test('everything survives a reload, and a damaged key costs only itself', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => window.bootpinDev.addDemoData('few'));
  const before = await everything(page);
  expect(Object.values(before).map((records) => records.length)).toEqual([10, 1, 2, 12]);
  await app.launch();
  expect(await everything(page)).toEqual(before);

  await page.evaluate(() =>
    window.bootpinDev.services.keyValue.multiSet([['bootpin.profiles', '{"cut']]),
  );
  await app.launch();
  await expect(app.text('Your profiles were damaged')).toBeVisible();
  expect(await everything(page)).toEqual({ ...before, profiles: [] });
});
