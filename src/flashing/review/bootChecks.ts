import { isErased, SECTOR_SIZE } from '@/base/bytes';
import { formatAddress } from '@/base/format';
import type { BoardLayout } from '@/firmware/boardLayout';
import { imagesIn } from '@/firmware/contents';
import { appTitle } from '@/firmware/imageHeader';
import { otaIndexOf } from '@/firmware/partitions';
import type { PlacedJob } from '@/flashing/job';

import { bootFrom, firstThatFits, moveTo } from './fixes';
import { layoutAfter, writtenAt } from './overlay';
import { isSelfContained, type Part } from './parts';
import type { BoardSurvey, Finding } from './types';

const LINKS = ['bootloader', 'table', 'app'] as const;
type Link = (typeof LINKS)[number];

const LINK_WORDS: Record<Link, { code: string; name: string }> = {
  bootloader: { code: 'NO_BOOTLOADER', name: 'bootloader' },
  table: { code: 'NO_PARTITION_TABLE', name: 'partition table' },
  app: { code: 'NO_APP', name: 'app' },
};

export function checkErase(job: PlacedJob, { bootloaderOffset }: BoardLayout): Finding | null {
  const written = writtenAt(job.entries, bootloaderOffset);
  if (!job.eraseAll || (written && !isErased(written.subarray(0, SECTOR_SIZE)))) return null;
  return {
    code: 'ERASE_WITHOUT_BOOTLOADER',
    severity: 'block',
    title: 'Erasing would leave a dead board',
    text: `Erase-all removes the bootloader, and this job writes nothing at ${formatAddress(bootloaderOffset)} to replace it. Flash without erasing, or use a factory (merged) image.`,
    fix: { label: 'Flash without erasing', apply: (placed) => ({ ...placed, eraseAll: false }) },
  };
}

/** Follows the chain that the board would have: bootloader, table, selected slot, app. */
export function checkBoot(
  parts: readonly Part[],
  job: PlacedJob,
  survey: BoardSurvey,
): Finding | null {
  if (parts.some(isSelfContained)) return null;
  const after = layoutAfter(parts, job.eraseAll, survey);
  // Most ESP8266 firmware has no table.
  const needsTable =
    after.chipFamily !== 'ESP8266' || parts.some(({ kind, table }) => kind === 'app' || table);
  const missing = (needsTable ? LINKS : LINKS.slice(0, 1)).filter((link) => !has(after, link));
  if (missing.length === 0) return checkNewAppRuns(parts, job, after);

  const isDestroyed = !job.eraseAll && has(survey.layout, missing[0]);
  const bringsFirmware = parts.some((part) => part.table || imagesIn(part).length > 0);
  if (bringsFirmware) return missingLinks(missing, after);
  return isDestroyed ? destroyedLink(missing[0], after) : null;
}

function has(layout: BoardLayout, link: Link): boolean {
  if (link === 'bootloader') return layout.hasBootloader;
  return (link === 'table' ? layout.tableOffset : layout.bootSlot) !== null;
}

function missingLinks([first, second]: readonly Link[], after: BoardLayout): Finding {
  const { code, name } = LINK_WORDS[first];
  const slot = after.selectedSlot;
  const needs = {
    bootloader: `a bootloader at ${formatAddress(after.bootloaderOffset)}${second === 'table' ? ' and a partition table' : ''}`,
    table: 'a partition table, which tells the bootloader where the app is',
    app: slot ? `an app in “${slot.label}” at ${formatAddress(slot.offset)}` : 'an app slot',
  }[first];
  return {
    code,
    severity: 'confirm',
    title: `The board would have no ${name}`,
    text: `To start, it also needs ${needs}. Use the project’s factory (merged) image, or flash all its parts together in Flash Studio.`,
  };
}

function destroyedLink(link: Link, { chipFamily }: BoardLayout): Finding {
  const name = chipFamily === 'ESP8266' ? 'firmware' : LINK_WORDS[link].name;
  return {
    code: LINK_WORDS[link].code,
    severity: 'confirm',
    title: `This would overwrite the ${name}`,
    text: `The data lands on the board’s ${name}, so the board would no longer start. Check the address.`,
  };
}

function checkNewAppRuns(
  parts: readonly Part[],
  job: PlacedJob,
  after: BoardLayout,
): Finding | null {
  const newApps = after.apps.flatMap(({ slot }) => {
    const part = parts.find(({ offset, apps }) =>
      apps.some((image) => offset + image.offset === slot.offset),
    );
    return part && !part.entry.isBackup ? { part, slot } : [];
  });
  const [running] = after.apps;
  if (newApps.length === 0 || newApps[0].slot === running.slot) return null;

  const [{ part, slot }] = newApps;
  const canMove = part.kind === 'app' && part.sizeBytes <= running.slot.sizeBytes;
  const move = canMove ? moveTo(part.entry, running.slot.offset) : undefined;
  const boot = bootFrom(slot, after);
  // A factory slot beside OTA ones usually holds a recovery app, which is worth keeping.
  const fixes = otaIndexOf(running.slot) === null ? [boot, move] : [move, boot];
  const oldName = appTitle(running);
  return {
    code: 'OLD_APP_WOULD_RUN',
    severity: 'confirm',
    title: 'The old app would still run',
    text: `The new app goes into “${slot.label}”, but this board boots “${running.slot.label}” at ${formatAddress(running.slot.offset)}. The old app${oldName && ` (${oldName})`} would still run.`,
    fix: firstThatFits(fixes, job, after),
  };
}
