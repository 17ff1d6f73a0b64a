export interface Word {
  text: string;
  quoted: boolean;
}

/** Chats and blogs turn straight quotes into curly ones. */
const CLOSING_QUOTES: Record<string, string> = { '"': '"', "'": "'", '“': '”', '‘': '’' };

/** Commas count as space, for a command that a log prints as a list. */
const GAP = /[\s,]*/y;
const COMMENT_OR_REDIRECT = /#|\d>|\]/y;
/** A `<placeholder>`, an escape, or anything but space, a quote or a shell's operator. */
const BARE_TEXT = /<\w[\w .-]{0,60}>|\\[ ()']?|[^\s"'“‘`;&|<>\\]+/y;

function matchAt(pattern: RegExp, line: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(line)?.[0] ?? '';
}

/**
 * Splits one command into words by the rules that sh, cmd and PowerShell share. Backslashes stay,
 * since they are far more often Windows folders than escapes.
 */
export function readWords(line: string, start = 0): { words: Word[]; end: number } {
  const words: Word[] = [];
  let at = start;
  for (;;) {
    const gap = matchAt(GAP, line, at);
    at += gap.length;
    if ((gap === '' && words.length > 0) || matchAt(COMMENT_OR_REDIRECT, line, at)) break;
    const { word, end } = readWord(line, at);
    if (end === at) break;
    at = end;
    const text = word.quoted ? word.text : withoutPunctuation(word.text);
    words.push({ ...word, text });
    if (text !== word.text && !word.text.endsWith(',')) break;
  }
  return { words, end: at };
}

function readWord(line: string, start: number): { word: Word; end: number } {
  const word = { text: '', quoted: false };
  let at = start;
  let followsQuote = false;
  while (at < line.length && !(followsQuote && ',])'.includes(line[at]))) {
    const closing = CLOSING_QUOTES[line[at]];
    if (closing) {
      const closesWholeCommand = at > start && !followsQuote && /[\s,)]/.test(line[at + 1] ?? ' ');
      const end = closesWholeCommand ? -1 : line.indexOf(closing, at + 1);
      if (end < 0) break;
      word.text += line.slice(at + 1, end);
      word.quoted = true;
      at = end + 1;
    } else {
      const bare = matchAt(BARE_TEXT, line, at);
      if (bare === '') break;
      word.text += bare.length === 2 && bare[0] === '\\' ? bare[1] : bare;
      at += bare.length;
    }
    followsQuote = closing !== undefined;
  }
  return { word, end: at };
}

/** A command that ends a sentence brings the sentence's punctuation along. */
function withoutPunctuation(text: string): string {
  return text.replace(/(\.\w{1,4})[.,:)]{1,3}$/, '$1');
}
