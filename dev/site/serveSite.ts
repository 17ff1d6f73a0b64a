import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { ROOT, runExpo } from './runExpo';

export interface Site {
  url: string;
  close(): void;
}

/**
 * Builds the dev entry for production and serves it on loopback, for tests and benchmarks.
 * With BOOTPIN_URL set, it uses that running server instead.
 */
export async function serveSite(): Promise<Site> {
  if (process.env.BOOTPIN_URL) return { url: process.env.BOOTPIN_URL, close: () => undefined };

  runExpo('export', 'dev', '--platform', 'web');

  const server = createServer(sirv(join(ROOT, 'dev/dist'), { dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
