import { BootpinError } from '@/base/errors';
import { formatSize } from '@/base/format';
import type { FlashDeps } from '@/flashing/deps';
import type { Progress } from '@/flashing/progress';
import { PortOwner } from '@/usb/portOwner';
import { realClock } from '@dev/sim/time/clocks';
import { openMemoryStorage } from '@dev/stores';
import { nodeMd5, nodeSha256 } from '@dev/stores/nodeMd5';

import { TcpSerial } from './tcpSerial';

const USAGE = `Usage: npm run -s cli -- COMMAND
  identify HOST:PORT
  flash HOST:PORT [--baud N] [--erase-all] [--no-stub] [--yes] [OFFSET] FILE...
  backup HOST:PORT [--no-stub] FILE
  inspect FILE...`;

export interface CommandResult {
  ok: boolean;
  json: object;
}

/** `args` are the words after the command's name. `signal` aborts on Ctrl-C. */
export type Command = (args: string[], signal: AbortSignal) => Promise<CommandResult>;

export function usageError(): BootpinError {
  return new BootpinError('INPUT_REFUSED', USAGE);
}

/** What the app hands the engine, with a TCP link in place of USB and nothing kept afterwards. */
export async function depsFor(address: string): Promise<FlashDeps> {
  const port = new PortOwner(new TcpSerial(address), realClock);
  await port.start();
  return {
    port,
    clock: realClock,
    md5: nodeMd5,
    sha256: nodeSha256,
    stayAwake: () => () => {},
    storage: await openMemoryStorage(realClock),
    bootPromptMs: 0,
  };
}

/** Prints a line to stderr for each tenth of the work. */
export function progressPrinter(): (progress: Progress) => void {
  let printedTenths = 0;
  return ({ bytesWritten, totalBytes, bytesPerSecond }) => {
    const percent = Math.floor((100 * bytesWritten) / totalBytes) || 0;
    if (percent < 10 * (printedTenths + 1)) return;
    printedTenths = Math.floor(percent / 10);
    console.error(`  ${percent}% of ${formatSize(totalBytes)}, ${formatSize(bytesPerSecond)}/s`);
  };
}
