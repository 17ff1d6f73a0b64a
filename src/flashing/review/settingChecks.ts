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
import type { Finding } from './types';

/** Do the flash size and mode, as built or as chosen, suit this board's flash chip? */
export function checkSettings(
  parts: readonly Part[],
  job: PlacedJob,
  layout: BoardLayout,
): Finding[] {
  const [patched] = job.entries.flatMap(
    ({ bytes, offset }) => patchableImage(bytes, offset, layout.chipFamily) ?? [],
  );
  const chosenSize = patched ? flashSizeInBytes(job.options.flashSize) : null;
  return [
    checkSize(parts, chosenSize, layout),
    patched ? checkMode(job, patched) : checkUnused(job, layout),
  ].flatMap((finding) => finding ?? []);
}

function checkSize(
  parts: readonly Part[],
  chosenSize: number | null,
  { flashSizeBytes }: BoardLayout,
): Finding | null {
  const tooSmall = (claim: string, advice: string): Finding => ({
    code: 'FLASH_TOO_SMALL',
    severity: 'confirm',
    title: 'Made for a larger flash',
    text: `${claim} of flash, but this board has ${formatSize(flashSizeBytes)}. It would stop as it starts.${advice}`,
  });

  for (const part of parts) {
    if (part.entry.isBackup) continue;
    // A chosen size replaces the header's, and a merged image goes by its bootloader's.
    const built = chosenSize === null ? imagesIn(part)[0]?.header.flashSizeBytes : null;
    const needed = Math.max(built ?? 0, ...(part.table?.partitions.map(endOf) ?? []));
    if (needed > flashSizeBytes) {
      const advice = ` Get the ${formatSize(flashSizeBytes)} build.`;
      return tooSmall(`${part.entry.name} is built for ${formatSize(needed)}`, advice);
    }
  }
  if (chosenSize === null || chosenSize <= flashSizeBytes) return null;
  const flashSize = FLASH_SIZES.find((size) => flashSizeInBytes(size) === flashSizeBytes);
  return {
    ...tooSmall(`The flash size setting tells the firmware of ${formatSize(chosenSize)}`, ''),
    fix: flashSize && setOptions(`Set the size to ${flashSize}`, { flashSize }),
  };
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
