import { readArguments } from './arguments';
import { familyNamed, type Recipe } from './recipe';
import { Variables } from './variables';
import { readWords } from './words';

/** The tool goes by too many names to look for, so commands are found by their verb. */
const VERB = /(?:^|[\s,[])(["']?)(write[-_]flash|merge[-_]bin)\1(?=[\s,])/gi;
const ANY_VERB = /write[-_]flash|merge[-_]bin/i;
const CHIP_OPTION = /(?:[-–—]chip|[\s"']-c)[\s="',]{0,8}(esp[\w-]+)/gi;

// eslint-disable-next-line no-control-regex -- a terminal's colour codes begin with ESC
const COLOUR_CODE = /\x1b\[[\d;]*[mK]/g;
/** A backtick that closes Markdown code has no space in front of it. */
const CONTINUATION_MARK = /(?:\\|\^|\s`)$/;
const CONTINUATION_PROMPT = /^(?:>{1,2}|More\?)\s/;
const WRAPPED_ARGUMENTS = /^(?:0x[0-9a-f]+\s.*\.bin\b|--[a-z])/i;
const ARGUMENT_LINE = /^(?:--?[a-z]|\d\S*\s+\S)/i;

/** Every different flashing command in a script, README or log; those that write come first. */
export function findCommands(text: string): Recipe[] {
  if (!ANY_VERB.test(text)) return [];
  const variables = new Variables();
  const seen = new Set<string>();
  const found: Record<'writes' | 'merges' | 'assigned', Recipe[]> = {
    writes: [],
    merges: [],
    assigned: [],
  };
  for (const written of joinedLines(text)) {
    const line = variables.expand(written);
    const isAssignment = variables.assign(written);
    if (!ANY_VERB.test(line)) continue;
    if (!isAssignment) variables.noteCommand(written);
    if (seen.has(line)) continue;
    seen.add(line);
    for (const { recipe, merges } of commandsIn(line)) {
      found[isAssignment ? 'assigned' : merges ? 'merges' : 'writes'].push(recipe);
    }
  }
  const run = [...found.writes, ...found.merges];
  return run.length > 0 ? run : found.assigned;
}

/** ESP-IDF's `flash_args` and its like: nothing but options and address-file pairs. */
export function readArgumentFile(text: string): Recipe | null {
  const lines = linesOf(text).filter((line) => !line.startsWith('#'));
  if (!ARGUMENT_LINE.test(lines[0] ?? '')) return null;
  const words = lines.flatMap((line) => readWords(line.replace(CONTINUATION_MARK, '')).words);
  const { recipe, unread } = readArguments(words);
  if (unread > 0) {
    recipe.problem ??= `“${words[words.length - unread].text}” is neither an option nor an address.`;
  }
  return recipe.parts.length > 0 ? recipe : null;
}

function linesOf(text: string): string[] {
  return text
    .replace(COLOUR_CODE, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Joins lines that a shell would join, and those that a mail or a terminal has wrapped. */
function joinedLines(text: string): string[] {
  const joined: string[][] = [];
  let previousEnd = '';
  for (const line of linesOf(text)) {
    const isMarked = CONTINUATION_MARK.test(previousEnd);
    const isWrapped =
      WRAPPED_ARGUMENTS.test(line) ||
      (/\s0x[0-9a-f]+$/i.test(previousEnd) && /^\S+\.bin\b/i.test(line));
    previousEnd = line.slice(-16);
    const bare = CONTINUATION_MARK.test(previousEnd) ? line.slice(0, -1) : line;
    const current = isMarked || isWrapped ? joined.at(-1) : undefined;
    if (current) current.push(bare.replace(CONTINUATION_PROMPT, ''));
    else joined.push([bare]);
  }
  return joined.map((pieces) => pieces.join(' '));
}

function commandsIn(line: string): { recipe: Recipe; merges: boolean }[] {
  const commands = [];
  let start = 0;
  VERB.lastIndex = 0;
  for (let verb = VERB.exec(line); verb; verb = VERB.exec(line)) {
    const argumentsStart = VERB.lastIndex;
    const { words, end } = readWords(line, argumentsStart);
    const { recipe } = readArguments(words);
    const chip = [...line.slice(start, verb.index).matchAll(CHIP_OPTION)].pop();
    recipe.chipFamily ??= familyNamed(chip?.[1]);
    if (recipe.parts.length > 0 || recipe.problem) {
      commands.push({ recipe, merges: /^m/i.test(verb[2]) });
    }
    start = VERB.lastIndex = end;
  }
  return commands;
}
