import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MIB } from '@/base/bytes';
import { buildApp, factoryFlash } from '@dev/images';
import { INSTANT_TIMING } from '@dev/sim';
import { afterPlainWrite } from '@dev/sim/plainWrite';
import { serveBoard } from '@dev/sim/tcp';
import { nodeMd5 } from '@dev/stores/nodeMd5';

const family = 'ESP32-C3';
const app = buildApp({ family, sizeBytes: 40_000, seed: 3 });
const folder = mkdtempSync(join(tmpdir(), 'bootpin-cli-'));
const appPath = join(folder, 'my app.bin');
writeFileSync(appPath, app);

let served;
const serve = async (contents = factoryFlash(family)) =>
  (served = await serveBoard({ family, contents, revision: 4, timing: INSTANT_TIMING }));

afterEach(() => served?.close());
afterAll(() => rmSync(folder, { recursive: true }));

function cli(...args) {
  return new Promise((resolve) =>
    execFile(process.execPath, ['--import', 'tsx', 'dev/cli/main.ts', ...args], (error, stdout) =>
      resolve({ status: error?.code ?? 0, json: JSON.parse(stdout.trim().split('\n').at(-1)) }),
    ),
  );
}

it('identifies a board', async () => {
  const { address } = await serve();
  expect(await cli('identify', address)).toEqual({
    status: 0,
    json: {
      chipFamily: family,
      chipRevision: 'v0.4',
      mac: '02:c0:db:12:34:56',
      flashSizeBytes: 4 * MIB,
      crystalMHz: 40,
    },
  });
});

it('flashes a lone file where it belongs, and backs the board up', async () => {
  const { address, board } = await serve();
  const md5 = await nodeMd5(afterPlainWrite(board.flash.bytes, [{ offset: 0x10000, bytes: app }]));
  const entries = [{ offset: 0x10000, sizeBytes: app.length, md5: await nodeMd5(app) }];
  expect(await cli('flash', address, '--baud', '460800', appPath)).toEqual({
    status: 0,
    json: { result: 'success', findings: [], entries },
  });

  const backupPath = join(folder, 'backup.bin');
  expect(await cli('backup', address, backupPath)).toEqual({
    status: 0,
    json: { result: 'success', sizeBytes: 4 * MIB, md5 },
  });
  expect(await nodeMd5(readFileSync(backupPath))).toBe(md5);
});

it('stops at a question unless --yes answers it', async () => {
  const { address, board } = await serve([]);
  const findings = [{ code: 'NO_BOOTLOADER', severity: 'confirm', text: expect.any(String) }];
  expect(await cli('flash', address, '0x10000', appPath)).toMatchObject({
    status: 1,
    json: { result: 'failed', errorCode: 'NOT_CONFIRMED', findings },
  });
  expect(board.flash.totals.programmed).toBe(0);

  expect(await cli('flash', address, '--no-stub', '--yes', '0x10000', appPath)).toMatchObject({
    status: 0,
    json: { result: 'success', findings },
  });
});

it('does not let --yes past a block', async () => {
  const { address, board } = await serve();
  expect(await cli('flash', address, '--erase-all', '--yes', appPath)).toMatchObject({
    status: 1,
    json: { result: 'failed', errorCode: 'BLOCKED', findings: [{ severity: 'block' }] },
  });
  expect(board.flash.totals.erased).toBe(0);
});

it('reports a link that closes in mid-write as USB_DETACHED', async () => {
  const { address, board, close } = await serve();
  board.faults.after(1, 'bytesWritten', close);
  const { status, json } = await cli('flash', address, appPath);
  expect([status, json.errorCode]).toEqual([1, 'USB_DETACHED']);
});

it.each([
  ['INPUT_REFUSED', ['0x10010', appPath]],
  ['FILE_MISSING', [join(folder, 'absent.bin')]],
])('answers bad arguments with %s, in the same shape', async (errorCode, args) => {
  const { address } = await serve();
  expect(await cli('flash', address, ...args)).toEqual({
    status: 1,
    json: { result: 'failed', errorCode, findings: [], entries: [] },
  });
});
