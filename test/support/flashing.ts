import { buildApp } from '@dev/images';
import type { AppDriver, NamedBytes } from '@dev/site/appDriver';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { expect } from './fixtures';

export const VERIFIED = '100% flashed and verified';

export const appFile = (name: string, sizeBytes: number, family = 'ESP32') => ({
  name,
  bytes: buildApp({ family, sizeBytes, seed: name.length }),
});

export async function chooseQuickFile(app: AppDriver, file: NamedBytes) {
  await app.openTab('Flash');
  await app.tap(/^Choose firmware/);
  await app.pickFiles(/^Pick a file/, [file]);
  await expect(app.control(new RegExp(`^${file.name}`))).toBeVisible();
}

export async function expectBoardToHold(app: AppDriver, offset: number, bytes: Uint8Array) {
  const held = await app.page.evaluate(
    ([from, length]) => {
      const { workbench, services } = window.bootpinDev;
      return services.md5(workbench.board.flash.bytes.subarray(from, from + length));
    },
    [offset, bytes.length],
  );
  expect(held).toBe(await nodeMd5(bytes));
}

export function storedRecords(app: AppDriver) {
  return app.page.evaluate(async () =>
    (await window.bootpinDev.runtime()).storage.history.store.getState(),
  );
}

/** Calls a method of the simulator's workbench in the page. */
export function workbench(app: AppDriver, method: string, ...args: unknown[]) {
  return app.page.evaluate((call) => window.bootpinDev.workbench[call.method](...call.args), {
    method,
    args,
  });
}
