import { z } from 'zod';

import {
  addPart,
  emptyRecipe,
  familyNamed,
  refuseEncryption,
  setOption,
  type Recipe,
} from '@/firmware/command/recipe';
import { readArguments } from '@/firmware/command/arguments';

const optionalText = z
  .union([z.string(), z.number().transform(String)])
  .optional()
  .catch(undefined);
const address = z.union([z.string(), z.number()]).transform(String);

// Keys are spelt here as `withPlainKeys` leaves them.
const flasherArgs = z.looseObject({
  flash_files: z.record(z.string(), z.string()),
  write_flash_args: z.array(z.string()).catch([]),
  flash_settings: z.record(z.string(), z.string()).catch({}),
  extra_esptool_args: z.object({ chip: optionalText }).catch({}),
});
const encryptedPart = z.object({ encrypted: z.union([z.boolean(), z.stringbool()]) });

const webManifest = z.object({
  name: optionalText,
  version: optionalText,
  builds: z.array(z.unknown()),
});
const webBuildHeading = z.object({ chipfamily: optionalText, serialtype: optionalText }).catch({});
const webBuild = z.object({
  parts: z.array(z.object({ path: z.string().trim().min(1), offset: address })).min(1),
});

const meshtasticBoard = z.object({
  mcu: z.string(),
  version: optionalText,
  platformiotarget: optionalText,
  files: z.array(z.object({ name: z.string(), md5: optionalText })),
  part: z.array(z.object({ subtype: optionalText, offset: address })),
});

/** The builds in ESP-IDF's, ESP Web Tools' or Meshtastic's JSON; none if it is something else. */
export function readJsonLayout(json: unknown): Recipe[] {
  const plain = withPlainKeys(json);
  const idf = flasherArgs.safeParse(plain).data;
  if (idf) return [readFlasherArgs(idf)];
  const manifest = webManifest.safeParse(plain).data;
  if (manifest) return readWebManifest(manifest);
  const board = meshtasticBoard.safeParse(plain).data;
  return board ? readMeshtasticBoard(board) : [];
}

function withPlainKeys(json: unknown, depthLeft = 5): unknown {
  if (typeof json !== 'object' || json === null || depthLeft === 0) return json;
  if (Array.isArray(json)) return json.map((item) => withPlainKeys(item, depthLeft - 1));
  return Object.fromEntries(
    Object.entries(json).map(([key, value]) => [
      key.trim().toLowerCase().replace(/\b-/g, '_'),
      withPlainKeys(value, depthLeft - 1),
    ]),
  );
}

function readFlasherArgs(args: z.infer<typeof flasherArgs>): Recipe {
  const { recipe } = readArguments(args.write_flash_args.map((text) => ({ text, quoted: true })));
  recipe.chipFamily = familyNamed(args.extra_esptool_args.chip);
  const { flash_mode: mode, flash_freq: freq, flash_size: size } = args.flash_settings;
  if (mode) setOption(recipe, 'flashMode', mode);
  if (freq) setOption(recipe, 'flashFreq', freq);
  if (size) setOption(recipe, 'flashSize', size);
  for (const [offset, path] of Object.entries(args.flash_files)) {
    // ESP-IDF 4.0 lists the parts that a project lacks, with no address or no file.
    if (offset !== '' && path !== '') addPart(recipe, offset, path.trim());
  }
  if (recipe.parts.length === 0) recipe.problem = 'It lists no files.';
  if (Object.values(args).some((part) => encryptedPart.safeParse(part).data?.encrypted)) {
    refuseEncryption(recipe, '"encrypted": "true"');
  }
  return recipe;
}

function readWebManifest({ name, version, builds }: z.infer<typeof webManifest>): Recipe[] {
  const recipes = builds.map((build) => {
    const { chipfamily, serialtype } = webBuildHeading.parse(build);
    const recipe: Recipe = {
      ...emptyRecipe(),
      name: titleOf(name, version),
      chipFamily: familyNamed(chipfamily),
      link: (['uart', 'cdc'] as const).find((link) => link === serialtype?.toLowerCase()),
    };
    const parts = webBuild.safeParse(build).data?.parts;
    if (!parts) recipe.problem = 'It needs a list of parts, each with a path and an offset.';
    for (const { offset, path } of parts ?? []) addPart(recipe, offset, pathOfUrl(path));
    return recipe;
  });
  // Other tools' JSON has a list of "builds" too.
  return recipes.some(({ chipFamily, parts }) => chipFamily || parts.length > 0) ? recipes : [];
}

function pathOfUrl(url: string): string {
  const path = url.split(/[?#]/)[0];
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

function readMeshtasticBoard(board: z.infer<typeof meshtasticBoard>): Recipe[] {
  const recipe: Recipe = {
    ...emptyRecipe(),
    name: titleOf(board.platformiotarget, board.version),
    chipFamily: familyNamed(board.mcu),
  };
  const offsetOf = (subtype: string): string | undefined =>
    board.part.find((partition) => partition.subtype === subtype)?.offset;
  const fileLike = (pattern: RegExp): { name: string; md5?: string } | undefined =>
    board.files.find(({ name }) => pattern.test(name));

  const factory = fileLike(/\.factory\.bin$/);
  if (!factory) return [];
  const places = [
    ['0', factory],
    [offsetOf('ota_1'), fileLike(/^(mt-.*-ota|bleota.*)\.bin$/)],
    [offsetOf('spiffs'), fileLike(/^littlefs-.*\.bin$/)],
  ] as const;
  for (const [offset, file] of places) {
    if (offset && file) addPart(recipe, offset, file.name, file.md5);
  }
  return [recipe];
}

function titleOf(name: string | undefined, version: string | undefined): string | undefined {
  return name?.trim() ? [name.trim(), version].filter(Boolean).join(' ') : undefined;
}
