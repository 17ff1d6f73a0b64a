import type { Md5 } from '@/base/bytes';
import { formatAddress } from '@/base/format';
import { bootloaderOffsetOf } from '@/firmware/boardLayout';
import { listNames, memberOf, type Build, type Part } from '@/firmware/bundle/build';
import { partFinder } from '@/firmware/bundle/findParts';
import { refuse } from '@/firmware/bundle/limits';
import type { Member } from '@/firmware/bundle/member';
import { checkLayout } from '@/firmware/layoutCheck';
import type { Firmware } from '@/storage/schemas';

import { checkTotalSize, loadFile, type LoadedFile } from './loadFile';

export type PartFile = LoadedFile | Firmware;

export interface ReviewPart extends Part {
  file?: PartFile;
  /** The Library has different files by its name. */
  hasNamesakes?: boolean;
}

/** A build with its files unpacked and checked, waiting for the user's word. */
export interface Review extends Build {
  parts: ReviewPart[];
  /** What the build said, whereas `eraseAll` is the user's answer. */
  asksForErase: boolean;
}

export async function loadReview(build: Build, md5: Md5): Promise<Review> {
  return { ...build, asksForErase: build.eraseAll, parts: await loadParts(build.parts, md5) };
}

async function loadParts(parts: readonly ReviewPart[], md5: Md5): Promise<ReviewPart[]> {
  checkTotalSize(parts.flatMap((part) => part.file ?? memberOf(part) ?? []));
  const loaded: ReviewPart[] = [];
  for (const part of parts) {
    const member = part.file ? undefined : memberOf(part);
    loaded.push(member ? withFile(part, await loadFile(member, md5)) : part);
  }
  return loaded;
}

function withFile(part: Part, file: PartFile): ReviewPart {
  if (part.md5 && part.md5.toLowerCase() !== file.md5) {
    refuse(
      `${file.name} does not match the MD5 listed for it: it is damaged, or a different file.`,
    );
  }
  return { ...part, file };
}

/** Gives a part the file that the user chose for it, wherever the build names that part. */
export async function chooseFile(
  review: Review,
  chosenFor: ReviewPart,
  source: Member | Firmware,
  md5: Md5,
): Promise<Review> {
  const file = 'id' in source ? source : await loadFile(source, md5);
  const parts = review.parts.map((part) =>
    part.path === chosenFor.path ? withFile(part, file) : part,
  );
  return { ...review, parts };
}

/** Matches newly picked files to the parts by name. A lone file fills a lone gap, whatever its name. */
export async function supplyFiles(
  review: Review,
  members: readonly Member[],
  md5: Md5,
): Promise<Review> {
  const named = review.parts.map(({ offset, path }) => ({ offset, path }));
  const found = partFinder(members, [])('', named).map(memberOf);
  if (found.some(Boolean)) {
    const parts = review.parts.map((part, index): ReviewPart => {
      const member = found[index];
      return member ? { ...part, file: undefined, isContested: false, candidates: [member] } : part;
    });
    return { ...review, parts: await loadParts(parts, md5) };
  }
  const gaps = gapsIn(review);
  if (gaps.length === 1 && members.length === 1)
    return chooseFile(review, gaps[0], members[0], md5);
  const wanted = listNames(gaps.map(({ name }) => name));
  refuse(`The names do not show which of those is ${wanted}. Tap a row to choose its file.`);
}

export function gapsIn(review: Review): ReviewPart[] {
  return review.parts.filter(({ file }) => !file);
}

export function isEnabled({ job }: Review, index: number): boolean {
  return job?.entries[index].enabled ?? true;
}

export function chipFamilyOf({ chipFamily, parts }: Review): string | undefined {
  return chipFamily ?? parts.map(({ file }) => file?.facts.chipFamily).find(Boolean);
}

/** Why it cannot be flashed as it stands. It can still be saved and mended in Studio. */
export function faultsIn(review: Review): string[] {
  const entries = review.parts
    .filter((_, index) => isEnabled(review, index))
    .map(({ offset, name, file }, index) => ({
      id: `${index}`,
      name,
      offset,
      sizeBytes: file?.sizeBytes ?? 1,
    }));
  return checkLayout(entries, null).map(({ text }) => text);
}

/** Published commands are often wrong, so each address is held against its file's own bytes. */
export function warningsFor(review: Review): string[] {
  const family = chipFamilyOf(review);
  const mismatches = review.parts.flatMap(({ offset, file }) => {
    if (!file) return [];
    const { kind, chipFamily, address } = file.facts;
    if (chipFamily && chipFamily !== family) {
      return `${file.name} is built for an ${chipFamily}, not an ${family}.`;
    }
    if (address !== undefined && address !== offset) {
      return `${file.name} is listed at ${formatAddress(offset)}, but its contents belong at ${formatAddress(address)}.`;
    }
    const isOnBootloader = kind === 'app' && family && offset <= bootloaderOffsetOf(family);
    return isOnBootloader
      ? `${file.name} is an app, which cannot start from ${formatAddress(offset)}.`
      : [];
  });
  return [...new Set([...mismatches, ...review.warnings])];
}
