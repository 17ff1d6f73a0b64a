import { strFromU8 } from 'fflate';

import { byOffset, KIB } from '@/base/bytes';
import { findCommands, readArgumentFile } from '@/firmware/command/findCommands';
import { baseName, segmentsOf } from '@/firmware/command/paths';
import { emptyRecipe } from '@/firmware/command/recipe';
import { hasMagic } from '@/firmware/fields';
import { refusalFor } from '@/firmware/foreign';

import { readJobFile, type JobRecipe } from './jobFile';
import { readJsonLayout } from './jsonLayouts';
import { MAX_ARCHIVED_TEXT_BYTES, MAX_TEXT_BYTES } from './limits';
import type { Member } from './member';

const LAYOUT_NAME = /^bootpin\.json$|flasher_args|manifest.*\.json$|\.mt\.json$|^flash_args/i;
const TEXT_NAME =
  /^[^.]+$|\.(json|args|cfg|conf(ig)?|sh|bash|command|bat|cmd|ps1|mk|py|md|markdown|rst|adoc|txt|log|csv|ini|ya?ml)$/i;

/** JSON copied from a chat or a web page comes behind a code fence or a comment. */
const JSON_OPENING = /^((```|\/\/|\/\*).{0,200}[\r\n]\s{0,20}){0,5}\{/;

export interface LayoutText {
  path: string;
  recipes: JobRecipe[];
  /** Commands in a script or README, which may be about other files than those at hand. */
  isProse: boolean;
}

export function isLayoutFile({ isProse, recipes }: LayoutText): boolean {
  return !isProse && recipes.length > 0;
}

/** What a text says about flashing, whatever its file is called. */
export function readLayoutText(path: string, text: string): LayoutText {
  const trimmed = text.trim();
  const json = JSON_OPENING.test(trimmed) ? parseJson(trimmed) : undefined;
  const job = readJobFile(json?.value);
  if (job) return { path, recipes: [job], isProse: false };

  const listed = json?.value ? readJsonLayout(json.value) : [];
  const commands = listed.length > 0 ? [] : findCommands(trimmed);
  if (commands.length > 0) return { path, recipes: commands, isProse: true };

  if (json?.fault && /"(flash_files|chipFamily|bootpin-job)"/i.test(trimmed)) {
    listed.push({ ...emptyRecipe(), problem: `It is not valid JSON (${json.fault}).` });
  }
  // A list of checksums or sizes has the same shape, so only a name can vouch for a faulty one.
  const pairs = json ? null : readArgumentFile(trimmed);
  const isNamedArgs = path === '' || /args/i.test(baseName(path));
  if (pairs && (isNamedArgs || !pairs.problem)) listed.push(pairs);
  const recipes = listed.map((recipe) => ({
    ...recipe,
    parts: byOffset(recipe.parts),
  }));
  return { path, recipes, isProse: pairs !== null && !isNamedArgs };
}

function parseJson(text: string): { value?: unknown; fault?: string } {
  try {
    return { value: JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)) };
  } catch (error) {
    return { fault: (error as Error).message };
  }
}

/** Reads the texts among the files. In an archive, names narrow down which are worth unpacking. */
export async function readLayoutTexts(
  members: readonly Member[],
): Promise<Map<Member, LayoutText>> {
  const texts = new Map<Member, LayoutText>();
  let allowance = MAX_TEXT_BYTES;
  let hasLayoutFile = false;
  for (const member of likeliestFirst(members.filter(mayBeText))) {
    const name = baseName(member.path);
    if (member.isArchived) {
      if (hasLayoutFile && !LAYOUT_NAME.test(name)) break;
      if (member.sizeBytes > allowance) continue;
    }
    const head = await member.head(KIB);
    // A saved web page may quote a command, but it was meant to be the firmware.
    if (!isText(head) || (refusalFor(head) && !/\.(md|markdown)$/i.test(name))) continue;
    allowance -= member.sizeBytes;
    const text = readLayoutText(member.path, decode(await member.read()));
    if (text.recipes.length > 0 || TEXT_NAME.test(name)) texts.set(member, text);
    hasLayoutFile ||= isLayoutFile(text) && LAYOUT_NAME.test(name);
  }
  return texts;
}

function mayBeText({ path, sizeBytes, isArchived }: Member): boolean {
  if (sizeBytes === 0) return false;
  // Browsers save a download that has no extension, such as flash_args, as a .bin.
  if (!TEXT_NAME.test(baseName(path))) return !isArchived && sizeBytes <= 64 * KIB;
  return sizeBytes <= (isArchived ? MAX_ARCHIVED_TEXT_BYTES : MAX_TEXT_BYTES);
}

/** Layout files, with JSON ahead because it names the chip; then whatever lies nearest the top. */
function likeliestFirst(members: readonly Member[]): Member[] {
  const rankOf = ({ path }: Member): number => {
    if (LAYOUT_NAME.test(baseName(path))) return /\.json$/i.test(path) ? -1 : 0;
    return segmentsOf(path).length;
  };
  return members
    .map((member, index) => ({ member, index, rank: rankOf(member) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ member }) => member);
}

/** What PowerShell's `>` writes. */
function isUtf16(bytes: Uint8Array): boolean {
  return hasMagic(bytes, 0, '\xff\xfe') || hasMagic(bytes, 0, '\xfe\xff');
}

function isText(head: Uint8Array): boolean {
  // eslint-disable-next-line no-control-regex -- these are what binary data has and text has not
  return (isUtf16(head) || !head.includes(0xff)) && !/[\0-\x06\uffff]/.test(decode(head));
}

function decode(bytes: Uint8Array): string {
  if (!isUtf16(bytes)) return strFromU8(bytes);
  // Hermes decodes only UTF-8.
  const [low, high] = bytes[0] === 0xff ? [0, 1] : [1, 0];
  return Array.from({ length: bytes.length >> 1 }, (_, i) =>
    String.fromCharCode(bytes[2 * i + low] | (bytes[2 * i + high] << 8)),
  ).join('');
}
