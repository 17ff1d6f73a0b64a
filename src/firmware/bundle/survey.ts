import { formatSize } from '@/base/format';
import type { Pause } from '@/base/pacer';
import { baseName, stemOf } from '@/firmware/command/paths';

import { listNames, type Build } from './build';
import { describedBuilds, namesFileAtHand } from './describedBuilds';
import { inferredBuilds } from './inferredBuilds';
import { isLayoutFile, readLayoutText, readLayoutTexts, type LayoutText } from './layoutTexts';
import { MAX_TEXT_BYTES, refuse } from './limits';
import type { Member, Readable } from './member';
import { openFiles } from './openFiles';
import { readPiece, type Piece } from './pieces';

/** CMake leaves test programs called .bin in its own folders. */
const ARCHIVED_FIRMWARE = /^(?!.*CMakeFiles\/).*\.(bin|img)$/i;

/** What an import holds. No firmware has been unpacked beyond its first bytes. */
export interface Survey {
  title: string;
  /** At least one is usable, or there are none and `files` simply go to the Library. */
  builds: Build[];
  /** Whatever may be firmware. */
  files: Member[];
  /** Picked texts that turned out to say nothing about flashing. */
  idleTexts: Member[];
  isArchive: boolean;
}

export async function surveyFiles(picked: readonly Readable[], pause: Pause): Promise<Survey> {
  const members = await openFiles(picked, pause);
  const isArchive = members.some((member) => member.isArchived);
  const title = picked.length === 1 && isArchive ? stemOf(picked[0].name) : 'Imported layout';
  const texts = await readLayoutTexts(members);
  const files = members.filter(
    (member) => !texts.has(member) && (!member.isArchived || ARCHIVED_FIRMWARE.test(member.path)),
  );
  const idleTexts = members.filter(
    (member) => !member.isArchived && texts.get(member)?.recipes.length === 0,
  );

  const builds = await findBuilds([...texts.values()], members, { title, files, isArchive });
  if (builds.length === 0 && files.length === 0) {
    const names = listNames(picked.map(({ name }) => baseName(name)));
    refuse(`No firmware (.bin), layout file or esptool command was found in ${names}.`);
  }
  return { title, builds, files, idleTexts, isArchive };
}

async function findBuilds(
  texts: readonly LayoutText[],
  members: readonly Member[],
  { title, files, isArchive }: Pick<Survey, 'title' | 'files' | 'isArchive'>,
): Promise<Build[]> {
  const described = describedBuilds(texts, members, title);
  if (texts.some(isLayoutFile) || (described.length > 0 && files.length === 0)) {
    return requireUsable(described);
  }
  const commandsApply = described.some((build) => namesFileAtHand(build) && !build.isVague);
  const commanded = commandsApply ? requireUsable(described) : [];
  if (files.length < 2) return commanded;

  // A README often shows the command for one board of many.
  const named = new Set(
    commanded.flatMap(({ parts }) => parts.flatMap(({ candidates }) => candidates)),
  );
  if (files.every((file) => named.has(file))) return commanded;
  const pieces: Piece[] = [];
  for (const file of files) pieces.push({ ...(await readPiece(file)), isPlaced: named.has(file) });
  const inferred = await inferredBuilds(pieces, title);
  if (commanded.length > 0) return [...commanded, ...inferred];

  const belongTogether = inferred.some(({ parts }) => parts.length > 1);
  const isBundle = isArchive
    ? belongTogether || inferred.length > 1
    : belongTogether && pieces.some(({ partitions }) => partitions);
  return isBundle ? requireUsable(inferred) : [];
}

export function surveyText(text: string): Survey {
  if (text.length > MAX_TEXT_BYTES) {
    refuse(
      `That is over the ${formatSize(MAX_TEXT_BYTES)} limit for text. Paste just the command.`,
    );
  }
  const title = 'Pasted command';
  const builds = describedBuilds([readLayoutText('', text)], [], title);
  if (builds.length === 0) {
    refuse('No esptool command was found. It needs write-flash, then each address and its file.');
  }
  return { title, builds: requireUsable(builds), files: [], idleTexts: [], isArchive: false };
}

/** A broken build's problem, with the file and the chip that it concerns. */
export function describeProblem({ source, chipFamily, problem }: Build): string {
  const subject = [source && baseName(source), source && chipFamily].filter(Boolean).join(', ');
  return subject ? `${subject}: ${problem}` : `${problem}`;
}

function requireUsable(builds: Build[]): Build[] {
  if (builds.some(({ problem }) => !problem)) return builds;
  refuse(describeProblem(builds.find(({ isVague }) => !isVague) ?? builds[0]));
}
