import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** `npm run expo`, quietly: the output shows only if it fails. */
export function runExpo(...args: string[]): void {
  execFileSync(
    process.execPath,
    ['--env-file=dev/expo.env', 'node_modules/expo/bin/cli', ...args],
    { cwd: ROOT },
  );
}
