import { byOffset, endOf, MIB } from '@/base/bytes';
import { baseName, folderOf, nameKey, pathKey, stemOf } from '@/firmware/command/paths';
import { MAX_PARTS } from '@/firmware/command/recipe';
import { DEFAULT_TABLE_OFFSET } from '@/firmware/partitions';

import { completeFirst, memberOf, type Build, type Part } from './build';
import { partFinder } from './findParts';
import { isLayoutFile, type LayoutText } from './layoutTexts';
import { MAX_BUILDS, refuse } from './limits';
import { groupBy } from './lists';
import type { Member } from './member';
import { projectWords } from './names';

/** The builds that layout files describe or, where there are none, that commands do. */
export function describedBuilds(
  texts: readonly LayoutText[],
  members: readonly Member[],
  title: string,
): Build[] {
  const layoutFiles = withoutSuperseded(texts.filter(isLayoutFile));
  const chosen = layoutFiles.length > 0 ? layoutFiles : texts;
  if (chosen.reduce((sum, { recipes }) => sum + recipes.length, 0) > MAX_BUILDS) {
    refuse(`${title} describes more than the limit of ${MAX_BUILDS} builds.`);
  }
  const findParts = partFinder(members, chosen);
  const builds = chosen.flatMap(({ path, recipes, isProse }) => {
    const described = recipes.map((recipe): Build => {
      const parts = findParts(path, recipe.parts);
      return { ...recipe, parts, name: recipe.name ?? nameFor(parts, path, title), source: path };
    });
    return isProse ? joinSteps(withoutRepeats(aboutTheseFiles(described))) : described;
  });
  return completeFirst(withoutRepeats(layoutFiles.length > 0 ? builds : aboutTheseFiles(builds)));
}

/** ESP-IDF's JSON says all that the argument files beside it do, and more. */
function withoutSuperseded(layoutFiles: readonly LayoutText[]): LayoutText[] {
  const fuller = layoutFiles.filter(
    ({ path, recipes }) => nameKey(path) === 'flasher_args.json' && recipes[0].parts.length > 0,
  );
  const folders = new Set(fuller.map(({ path }) => folderOf(path)));
  return layoutFiles.filter(({ path }) => isJson(path) || !folders.has(folderOf(path)));
}

export function namesFileAtHand(build: Build): boolean {
  return build.parts.some(({ candidates }) => candidates.length > 0);
}

/** A README also shows commands for other downloads, and a log repeats itself with `@flash_args`. */
function aboutTheseFiles(commands: Build[]): Build[] {
  const tests = [namesFileAtHand, (build: Build) => build.parts.length > 0];
  return tests.map((test) => commands.filter(test)).find(({ length }) => length > 0) ?? commands;
}

/** After the app, unless that is just `firmware.bin`; then after its folder, or the download. */
function nameFor(parts: readonly Part[], textPath: string, title: string): string {
  const sorted = byOffset(parts);
  const likelyApps = sorted.filter(({ offset }) => offset > 0 && offset % 0x10000 === 0);
  const path = (likelyApps.at(0) ?? sorted.at(-1))?.path ?? '';
  const names = [stemOf(path), baseName(folderOf(path)), baseName(folderOf(textPath))];
  return names.find((name) => projectWords(name).length > 0 && !/[$%!<]/.test(name)) ?? title;
}

/**
 * Drops a build that only repeats another, or some of it, as ESP-IDF's `flash_app_args` does.
 * One that a manifest names is a choice in its own right.
 */
function withoutRepeats(builds: readonly Build[]): Build[] {
  const rows = builds.map((build, index) => {
    const keys = build.parts.map(
      (part) => `${part.offset} ${pathKey((memberOf(part) ?? part).path)}`,
    );
    return { build, index, keys: new Set(keys) };
  });
  const byKey = groupBy(rows, ({ keys }) => [...keys]);
  const isRepeat = ({ build, index, keys }: (typeof rows)[number]): boolean => {
    const sharers = [...keys].map((key) => byKey.get(key) ?? []);
    const fewest = sharers.sort((a, b) => a.length - b.length).at(0) ?? [];
    return fewest.some(
      (other) =>
        (other.keys.size > keys.size ? !isJson(build.source) : other.index < index) &&
        (other.build.problem === undefined
          ? !build.problem
          : other.build.problem === build.problem) &&
        (!build.chipFamily ||
          !other.build.chipFamily ||
          build.chipFamily === other.build.chipFamily) &&
        [...keys].every((key) => other.keys.has(key)),
    );
  };
  return rows.filter((row) => !isRepeat(row)).map(({ build }) => build);
}

function isJson(path = ''): boolean {
  return /\.json$/i.test(path);
}

/** A script's commands for one chip are steps of one job, if all of them fit together. */
function joinSteps(commands: readonly Build[]): Build[] {
  const byChip = groupBy(commands, ({ chipFamily }) => [chipFamily]);
  return [...byChip.values()].flatMap((steps) => {
    const parts = byOffset(steps.flatMap((step) => step.parts));
    if (steps.length === 1 || !fitTogether(parts)) return steps;
    // Only the write that holds the bootloader is changed by the flash options.
    const first = steps.find((step) => step.parts.includes(parts[0])) ?? steps[0];
    const broken = steps.find((step) => step.problem);
    return {
      ...first,
      parts,
      eraseAll: steps.some((step) => step.eraseAll),
      warnings: steps.flatMap((step) => step.warnings),
      problem: broken?.problem,
      isVague: broken?.isVague,
    };
  });
}

function fitTogether(sorted: readonly Part[]): boolean {
  const paths = new Set(sorted.map(({ path }) => pathKey(path)));
  return (
    sorted.length <= MAX_PARTS &&
    paths.size === sorted.length &&
    sorted.slice(1).every((part, index) => likelyEnd(sorted[index]) <= part.offset)
  );
}

/** With no file to measure, anything but a bootloader below the table is taken for a whole image. */
function likelyEnd(part: Part): number {
  const isWholeImage = part.offset < DEFAULT_TABLE_OFFSET && !/boot/i.test(part.name);
  const sizeBytes = memberOf(part)?.sizeBytes ?? (isWholeImage ? MIB : 1);
  return endOf({ offset: part.offset, sizeBytes });
}
