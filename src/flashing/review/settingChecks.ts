import { endOf } from '@/base/bytes';
import { formatAddress, formatSize } from '@/base/format';
import type { BoardLayout } from '@/firmware/boardLayout';
import { imagesIn } from '@/firmware/contents';
import { FLASH_SIZES, flashSizeInBytes } from '@/firmware/flashOptions';
import type { Image } from '@/firmware/image';
import { MODE_CODES } from '@/firmware/imageHeader';
import { patchableImage } from '@/firmware/patchHeader';
import type { PlacedJob } from '@/flashing/job';

import { setOptions } from './fixes';
import type { Part } from './parts';
import type { Finding, Fix } from './types';

/** Do the flash size and mode, as built or as chosen, suit this board's flash chip? */
export function checkSettings(
  parts: readonly Part[],
  job: PlacedJob,
  layout: BoardLayout,
): Finding[] {
  const [patched] = job.entries.flatMap(
    ({ bytes, offset }) => patchableImage(bytes, offset, layout.chipFamily) ?? [],
  );
  return [
    checkTableSize(parts, layout) ?? checkHeaderSize(parts, job, patched, layout),
    patched ? checkMode(job, patched) : checkUnused(job, layout),
  ].flatMap((finding) => finding ?? []);
}

function tooSmall(subject: string, neededBytes: number, layout: BoardLayout, fix?: Fix): Finding {
  const actual = formatSize(layout.flashSizeBytes);
  return {
    code: 'FLASH_TOO_SMALL',
    severity: 'confirm',
    title: 'Made for a larger flash',
    text: `${subject} expects ${formatSize(neededBytes)} of flash, but this board has ${actual}. The firmware may refuse to start.${fix ? '' : ` Get the ${actual} build.`}`,
    fix,
  };
}

function checkTableSize(parts: readonly Part[], layout: BoardLayout): Finding | null {
  for (const { entry, table } of parts) {
    const needed = Math.max(0, ...(table?.partitions.map(endOf) ?? []));
    if (needed > layout.flashSizeBytes) return tooSmall(entry.name, needed, layout);
  }
  return null;
}

function checkHeaderSize(
  parts: readonly Part[],
  job: PlacedJob,
  patched: Image | undefined,
  layout: BoardLayout,
): Finding | null {
  const chosen = patched && flashSizeInBytes(job.options.flashSize);
  const built = parts
    .filter(({ entry }) => !entry.isBackup)
    .map((part) => ({ by: part.entry.name, size: imagesIn(part)[0]?.header.flashSizeBytes ?? 0 }));
  const claims = chosen ? [{ by: 'The flash size setting', size: chosen }] : built;
  const claim = claims.find(({ size }) => size > layout.flashSizeBytes);
  if (!claim) return null;

  // An ESP8266 build has its addresses linked in, so a new header would not mend it.
  const canMend = chosen || (patched && layout.chipFamily !== 'ESP8266');
  const flashSize = FLASH_SIZES.find((size) => flashSizeInBytes(size) === layout.flashSizeBytes);
  const fix = canMend && flashSize && setOptions(`Set the size to ${flashSize}`, { flashSize });
  return tooSmall(claim.by, claim.size, layout, fix || undefined);
}

function checkMode({ options: { flashMode } }: PlacedJob, bootloader: Image): Finding | null {
  const isQuad = flashMode === 'qio' || flashMode === 'qout';
  if (!isQuad || bootloader.header.modeCode === MODE_CODES[flashMode]) return null;
  return {
    code: 'QUAD_MODE_FORCED',
    severity: 'confirm',
    title: `Forcing ${flashMode} may stop it starting`,
    text: `Many boards cannot read their bootloader in ${flashMode} mode. Firmware built for ${flashMode} switches to it by itself, so keeping the file’s mode costs no speed.`,
    fix: setOptions('Keep the file’s mode', { flashMode: 'keep' }),
  };
}

function checkUnused({ options }: PlacedJob, { bootloaderOffset }: BoardLayout): Finding | null {
  const { flashMode, flashFreq, flashSize } = options;
  if ([flashMode, flashFreq, flashSize].every((value) => value === 'keep')) return null;
  return {
    code: 'OPTIONS_UNUSED',
    severity: 'note',
    title: 'Mode, frequency and size stay as built',
    text: `They apply only to an unsigned bootloader flashed at ${formatAddress(bootloaderOffset)}, and this job has no such entry.`,
  };
}
