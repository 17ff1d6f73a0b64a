import type { NamedPart, Recipe } from '@/firmware/command/recipe';

import type { JobFile } from './jobFile';
import type { Member } from './member';

export interface Part extends NamedPart {
  name: string;
  /** None if the file is missing; several if only the user can say which is meant. */
  candidates: readonly Member[];
  /** Its one candidate is also that of a different part with the same name. */
  isContested?: boolean;
}

/** One way to flash a board with the files at hand. */
export interface Build extends Recipe<Part> {
  name: string;
  /** The file that gave the addresses. Without one they come from the parts' own bytes. */
  source?: string;
  /** Set on a lone image that nothing gave an address: it needs no layout. */
  loneKind?: string;
  /** Set if Bootpin exported it. */
  job?: JobFile;
}

export function memberOf(part: Part): Member | undefined {
  return part.candidates.length === 1 && !part.isContested ? part.candidates[0] : undefined;
}

export function isComplete(build: Build): boolean {
  return !build.problem && build.parts.every(memberOf);
}

export function completeFirst(builds: readonly Build[]): Build[] {
  return [...builds.filter(isComplete), ...builds.filter((build) => !isComplete(build))];
}

/** Why a part has no file yet. */
export function describeGap({ name, candidates, isContested }: Part): string {
  if (isContested) return `Two different files called ${name} are needed, and only one is here.`;
  if (candidates.length === 0) return `${name} is missing.`;
  return `More than one file could be ${name}: ${listNames(candidates.map(({ path }) => path))}.`;
}

const MAX_NAMES_LISTED = 4;

export function listNames(names: readonly string[]): string {
  const others = names.length - MAX_NAMES_LISTED;
  return names.slice(0, MAX_NAMES_LISTED).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

export interface Target {
  chipFamily?: string;
  link?: Build['link'];
}

/** Builds for this board come first and broken ones last; otherwise the order stays. */
export function rankBuilds(builds: readonly Build[], target: Target): Build[] {
  const rank = (build: Build): number => {
    if (build.problem) return 4;
    if (!target.chipFamily || !build.chipFamily) return 2;
    if (build.chipFamily !== target.chipFamily) return 3;
    return build.link && build.link !== target.link ? 1 : 0;
  };
  const sorted = completeFirst(builds);
  return [0, 1, 2, 3, 4].flatMap((place) => sorted.filter((build) => rank(build) === place));
}
