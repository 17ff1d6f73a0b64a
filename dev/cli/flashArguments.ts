import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { MIB } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { parseAddress } from '@/firmware/address';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { AUTO_BAUD, type FlashJob, type JobEntry } from '@/flashing/job';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { usageError } from './command';

/** A backup may be larger than an import, but not than a flash chip. */
const LARGEST_FLASH = 256 * MIB;
const BAUD_RANGE = { min: 9600, max: 6_000_000 };

export interface FlashArguments {
  address: string;
  job: FlashJob;
  yes: boolean;
}

export async function readFlashArguments(args: string[]): Promise<FlashArguments> {
  const { values, positionals } = parseArgs({
    args,
    options: {
      baud: { type: 'string' },
      'erase-all': { type: 'boolean', default: false },
      'no-stub': { type: 'boolean', default: false },
      yes: { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  const [address, ...words] = positionals;
  if (words.length === 0) throw usageError();

  const job: FlashJob = {
    baud: values.baud === undefined ? AUTO_BAUD : baudFrom(values.baud),
    eraseAll: values['erase-all'],
    noStub: values['no-stub'],
    options: KEEP_OPTIONS,
    entries: await entriesFrom(words),
  };
  return { address, job, yes: values.yes };
}

function baudFrom(word: string): number {
  const baud = Number(word);
  const { min, max } = BAUD_RANGE;
  if (Number.isInteger(baud) && baud >= min && baud <= max) return baud;
  throw new BootpinError('INPUT_REFUSED', `--baud takes a whole number from ${min} to ${max}.`);
}

async function entriesFrom(words: string[]): Promise<JobEntry[]> {
  const entries: JobEntry[] = [];
  for (let index = 0; index < words.length; index++) {
    const isOffset = /^\s*(0x\w*|[\da-f]+)\s*$/i.test(words[index]) && !existsSync(words[index]);
    const offset = isOffset ? offsetFrom(words[index++]) : 'auto';
    if (index === words.length) throw usageError();
    const bytes = await firmwareAt(words[index]);
    entries.push({ offset, name: basename(words[index]), bytes, md5: await nodeMd5(bytes) });
  }
  return entries;
}

function offsetFrom(word: string): number {
  const parsed = parseAddress(word);
  if ('problem' in parsed) throw new BootpinError('INPUT_REFUSED', `${word}: ${parsed.problem}`);
  return parsed.address;
}

async function firmwareAt(path: string): Promise<Uint8Array> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new BootpinError('FILE_MISSING', `There is no file at ${path}.`);
  if (file.size > LARGEST_FLASH) {
    throw new BootpinError('WRITE_PAST_END', `${path} is larger than any flash chip.`);
  }
  const { buffer, byteOffset, length } = await readFile(path);
  return new Uint8Array(buffer, byteOffset, length);
}
