import { formatSize } from '@/base/format';
import { baseName, stemOf } from '@/firmware/command/paths';
import type { Pause } from '@/firmware/slices';

import { listNames, type Build } from './build';
import { describedBuilds, namesFileAtHand } from './describedBuilds';
import { inferredBuilds } from './inferredBuilds';
import { readLayoutText, readLayoutTexts } from './layoutTexts';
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
  const survey = { title, files, idleTexts, isArchive };

  const described = describedBuilds([...texts.values()], members, title);
  const isBinding =
    [...texts.values()].some(({ isProse, recipes }) => !isProse && recipes.length > 0) ||
    described.some((build) => namesFileAtHand(build) && !build.isVague);
  if (isBinding || (described.length > 0 && files.length === 0)) {
    return { ...survey, builds: requireUsable(described) };
  }
  if (files.length === 0) {
    const names = listNames(picked.map(({ name }) => name));
    refuse(`No firmware (.bin), layout file or esptool command was found in ${names}.`);
  }
  if (files.length === 1) return { ...survey, builds: [] };

  const pieces: Piece[] = [];
  for (const file of files) pieces.push(await readPiece(file));
  const builds = await inferredBuilds(pieces, title);
  const belongTogether = builds.some(({ parts }) => parts.length > 1);
  const isBundle = isArchive
    ? belongTogether || builds.length > 1
    : belongTogether && pieces.some(({ partitions }) => partitions);
  return { ...survey, builds: isBundle ? requireUsable(builds) : [] };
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
