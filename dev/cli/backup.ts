import { access, constants, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { backUpFlash } from '@/flashing/boardTools';

import { type Command, depsFor, progressPrinter, usageError } from './command';

export const backup: Command = async (args, signal) => {
  const { values, positionals } = parseArgs({
    args,
    options: { 'no-stub': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2) throw usageError();
  const [address, path] = positionals;
  await access(dirname(path), constants.W_OK);

  const { bytes, md5 } = await backUpFlash(await depsFor(address), address, null, {
    signal,
    preferRom: values['no-stub'],
    onProgress: progressPrinter(),
  });
  // A backup may hold Wi-Fi passwords and keys.
  await writeFile(path, bytes, { mode: 0o600 });
  return { ok: true, json: { result: 'success', sizeBytes: bytes.length, md5 } };
};
