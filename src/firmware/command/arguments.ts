import { baseName } from './paths';
import {
  addPart,
  emptyRecipe,
  familyNamed,
  refuseEncryption,
  setOption,
  type Recipe,
} from './recipe';
import type { Word } from './words';

const LONG_WITH_VALUE =
  /^--(flash-(mode|freq|size|type)|spi-connection|output|format|chunk-size|target-offset|pad-to-size|fill-flash-size|nand-end-address|chip|port|baud|before|after)$/;
/** A short option's value may follow it with nothing between. */
const SHORT_WITH_VALUE = /^(-(?:f[mfst]|sc|[abcfot]))=?(.*)/i;
const PORT_NAME = /^(com\d|\/dev\/|[$%<].*port)/i;

const PLACEHOLDER = /^[$%!<{[]/;
const SCRIPT_ARGUMENTS = /^(\$[@*]|%\*|[$@]args)$/i;
const FIRMWARE_FILE = /\.(bin|img)$/i;
const MAX_WORDS_IN_PATH = 8;

/**
 * Reads what follows `write-flash` or `merge-bin`. `unread` counts the words left once they stop
 * looking like a command, as they do when a sentence carries on.
 */
export function readArguments(words: readonly Word[]): { recipe: Recipe; unread: number } {
  const recipe: Recipe = emptyRecipe();
  let at = 0;
  while (at < words.length) {
    const used = (isOption(words[at]) ? readOption : readPair)(recipe, words, at);
    if (used === 0) break;
    at += used;
  }
  return { recipe, unread: Math.max(0, words.length - at) };
}

/** Blogs turn `--` into one long dash. */
function isOption(word: Word): boolean {
  return /^[-–—]/.test(word.text);
}

/** Returns how many words it took. */
function readOption(recipe: Recipe, words: readonly Word[], at: number): number {
  const text = words[at].text.replace(/^[–—]/, '--');
  const short = SHORT_WITH_VALUE.exec(text);
  const [written, attached] = short ? short.slice(1) : text.split('=');
  const name = written.toLowerCase().replace(/_/g, '-');
  const value = attached || (words[at + 1]?.text ?? '');

  if (name === '--flash-mode' || name === '-fm') setOption(recipe, 'flashMode', value);
  if (name === '--flash-freq' || name === '-ff') setOption(recipe, 'flashFreq', value);
  if (name === '--flash-size' || name === '-fs') setOption(recipe, 'flashSize', value);
  if (name === '--chip' || name === '-c') recipe.chipFamily = familyNamed(value);
  if (name === '--erase-all' || /^-[zusp]*e[zusp]*$/.test(name)) recipe.eraseAll = true;
  if (name === '--encrypt' || name === '--encrypt-files') refuseEncryption(recipe, name);

  if (name === '--diff-with') {
    let end = at + 1;
    while (end < words.length && !isOption(words[end]) && !isHex(words[end])) end++;
    return end - at;
  }
  const takesValue =
    short || LONG_WITH_VALUE.test(name) || (name === '-p' && PORT_NAME.test(value));
  return takesValue && !attached ? 2 : 1;
}

function readPair(recipe: Recipe, words: readonly Word[], at: number): number {
  const first = words[at].text;
  if (first === '' || SCRIPT_ARGUMENTS.test(first)) return 1;
  if (first.startsWith('@')) {
    const file = baseName(first.slice(1));
    setVague(
      recipe,
      `The addresses are in ${file}. Import that file together with its .bin files.`,
    );
    return 1;
  }
  if (FIRMWARE_FILE.test(first)) {
    setVague(recipe, `${baseName(first)} has no address in front of it.`);
    recipe.parts.push({ offset: NaN, path: first });
    return 1;
  }

  const pathWords = pathAt(words, at + 1);
  const path = pathWords.map(({ text }) => text).join(' ');
  if (PLACEHOLDER.test(first)) {
    setVague(recipe, `${first} stands where an address should be, and its value is not given.`);
    if (path === '' || isHex(pathWords[0])) return 1;
  } else if (isHex(words[at]) && (path === '' || isHex(pathWords[0]))) {
    recipe.problem ??= `The address ${first} has no file after it.`;
    return 1;
  } else if (!FIRMWARE_FILE.test(path) && !(path && /^(0x|0$|\d{4,}$)/i.test(first))) {
    return 0;
  }
  addPart(recipe, first, path);
  return 1 + pathWords.length;
}

function isHex(word: Word): boolean {
  return /^0x[0-9a-f]+$/i.test(word.text);
}

/** Usually one word, but Arduino's logs print paths with spaces and no quotes. */
function pathAt(words: readonly Word[], at: number): Word[] {
  const next = words.slice(at, at + MAX_WORDS_IN_PATH);
  if (next.length === 0 || (isOption(next[0]) && !next[0].quoted)) return [];
  const last = next.findIndex(
    (word) => FIRMWARE_FILE.test(word.text) || word.quoted || isHex(word),
  );
  const isSplit =
    last > 0 &&
    !next[last].quoted &&
    !isHex(next[last]) &&
    (/[/\\]/.test(next[0].text) || next[last].text.startsWith('('));
  return next.slice(0, isSplit ? last + 1 : 1);
}

function setVague(recipe: Recipe, problem: string): void {
  if (recipe.problem) return;
  recipe.problem = problem;
  recipe.isVague = true;
}
