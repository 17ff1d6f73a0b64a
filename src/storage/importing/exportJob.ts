import { strToU8, Zip, ZipDeflate } from 'fflate';

import { concatBytes, KIB } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import type { Pause } from '@/base/pacer';
import { JOB_FILE, type JobFile } from '@/firmware/bundle/jobFile';
import { refuse } from '@/firmware/bundle/limits';
import {
  esptoolCommand,
  flashArgsFile,
  pathsFor,
  type CommandJob,
} from '@/firmware/command/preview';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { suggestAddress } from '@/firmware/suggestAddress';
import type { StoredPath } from '@/storage/backends';
import { safeFileName, withBinExtension } from '@/storage/fileNames';
import { checkFirmwareSize } from '@/storage/limits';
import type { Firmware } from '@/storage/schemas';
import type { Storage } from '@/storage/storage';

import type { ImportDeps } from './deps';
import { checkTotalSize } from './loadFile';

const PACK_STEP_BYTES = 32 * KIB;
/** `unzip` garbles accents in the names of entries marked as made on MS-DOS, the default. */
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };

/** A layout or profile with its Library items looked up. */
export interface Handover extends Pick<JobFile, 'name' | 'options' | 'profile'> {
  entries: { offset: number; enabled: boolean; firmware: Firmware }[];
}

export function layoutHandover(id: string | undefined, storage: Storage): Handover {
  const layout =
    storage.layouts.find(id) ??
    refuse('The layout has been deleted, so there is nothing to export.');
  const { name, flashMode, flashFreq, flashSize } = layout;
  if (!layout.entries.some(({ enabled }) => enabled))
    refuse(`${name} has no enabled entry to export.`);
  const entries = layout.entries.map(({ offset, enabled, firmwareId }) => ({
    offset,
    enabled,
    firmware: findFirmware(firmwareId, storage),
  }));
  return { name, options: { flashMode, flashFreq, flashSize }, entries };
}

export function profileHandover(id: string, storage: Storage): Handover {
  const saved = storage.profiles.store.getState().find((profile) => profile.id === id);
  const { name, mode, chipFamily, address, baud, eraseAll, layoutId, firmwareId } =
    saved ?? refuse('That profile has been deleted.');
  const profile = { name, mode, chipFamily, address, baud, eraseAll };
  if (mode === 'studio') return { ...layoutHandover(layoutId, storage), profile };

  const firmware = findFirmware(firmwareId, storage);
  const offset =
    address ??
    firmware.backup?.offset ??
    suggestAddress(firmware.facts, null).address ??
    refuse(`esptool needs an address for ${firmware.name}. Give this profile one, then export it.`);
  return { name, options: KEEP_OPTIONS, profile, entries: [{ offset, enabled: true, firmware }] };
}

function findFirmware(id: string | undefined, { library }: Storage): Firmware {
  const firmware = library.find(id);
  if (!firmware)
    throw new BootpinError('FILE_MISSING', 'Its firmware is no longer in the Library.');
  return firmware;
}

/** Packs a ZIP that Bootpin restores and esptool can flash, ready for the share sheet. */
export function exportJob(
  handover: Handover,
  { storage, dialogue }: ImportDeps,
): Promise<StoredPath> {
  const title = handover.profile?.name ?? handover.name;
  return dialogue.run(async () => {
    dialogue.busy(`Packing ${title}`);
    const zip = await pack(await exportedFiles(handover, storage), dialogue.pause);
    return dialogue.save(() => storage.stageExport(`${title}.zip`, zip));
  });
}

async function exportedFiles(
  handover: Handover,
  { library }: Storage,
): Promise<Map<string, Uint8Array>> {
  const { name, options, profile } = handover;
  // What the other phone would refuse is better refused here.
  checkTotalSize(handover.entries.map(({ firmware }) => firmware));
  const named = handover.entries.map(({ offset, enabled, firmware }) => {
    checkFirmwareSize(firmware.name, firmware.sizeBytes);
    const fileName = safeFileName(withBinExtension(firmware.name));
    return { offset, enabled, firmware, md5: firmware.md5, name: fileName };
  });
  const paths = pathsFor(named);
  const entries = named.map((entry, index) => ({ ...entry, path: paths[index] }));

  const job: JobFile = {
    format: JOB_FILE.format,
    version: JOB_FILE.version,
    name,
    options,
    profile,
    entries: entries.map(({ firmware, ...entry }) => ({
      ...entry,
      name: firmware.name,
      backup: firmware.backup,
    })),
  };
  const command: CommandJob = {
    baud: 0,
    eraseAll: false,
    ...profile,
    options,
    entries: entries.filter(({ enabled }) => enabled),
  };
  const texts = {
    [JOB_FILE.name]: `${JSON.stringify(job, null, 2)}\n`,
    flash_args: flashArgsFile(command),
    MD5SUMS: [...new Set(entries.map(({ md5, path }) => `${md5}  ${path}\n`))].join(''),
    'README.txt': instructions(command),
  };
  const files = new Map<string, Uint8Array>(
    Object.entries(texts).map(([path, text]) => [path, strToU8(text)]),
  );
  for (const { path, firmware } of entries) files.set(path, await library.read(firmware.id));
  return files;
}

function instructions(command: CommandJob): string {
  const opening = esptoolCommand({
    ...command,
    options: KEEP_OPTIONS,
    eraseAll: false,
    entries: [],
  });
  return [
    'On a phone: open this ZIP with Bootpin.',
    '',
    'On a computer: unpack it and, in its folder, run (esptool 5 or later)',
    '',
    '  md5sum -c MD5SUMS',
    `  ${opening} "@flash_args"`,
    '',
  ].join('\n');
}

async function pack(files: ReadonlyMap<string, Uint8Array>, pause: Pause): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, bytes] of files) {
    const entry = Object.assign(new ZipDeflate(path, { level: 1 }), UNIX_FILE);
    zip.add(entry);
    for (let at = 0; at < bytes.length; at += PACK_STEP_BYTES) {
      await pause();
      entry.push(bytes.subarray(at, at + PACK_STEP_BYTES), at + PACK_STEP_BYTES >= bytes.length);
    }
  }
  zip.end();
  return concatBytes(chunks);
}
