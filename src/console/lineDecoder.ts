/* eslint-disable no-control-regex -- control characters are what this file reads */
import { type AnsiStyle, PLAIN, restyle } from './ansi';
import { type Level, levelOf, type Line, type StyleRun } from './line';

/** A longer line goes on in the next, so that memory and drawing time stay bounded. */
export const MAX_LINE_LENGTH = 500;

/** Controls, and the Unicode marks that would break a row or turn its text around. */
const SPECIAL = /[\x00-\x08\x0a-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]/g;

// Each part is bounded, so a stray ESC in noise cannot swallow the text after it.
const ESCAPE =
  /\x1b(?:\[([0-?]{0,64})[ -/]{0,2}([@-~])|[\]PX^_][^\x00-\x1f]{0,256}(?:\x07|\x1b\\)|[ -/]{1,2}[0-~]|(?![[\]PX^_])[0-~])/y;
const UNFINISHED_ESCAPE =
  /\x1b(?:\[[0-?]{0,64}[ -/]{0,2}|[\]PX^_][^\x00-\x1f]{0,256}\x1b?|[ -/]{0,2})$/y;

const UNREADABLE = '\ufffd';

/** Bounds the burst that a long run of CRs turns into. */
const MAX_BLANKS_FROM_RETURNS = 100;

/** Turns text, cut anywhere, into styled lines. */
export class LineDecoder {
  private heldEscape = '';
  private style: AnsiStyle = PLAIN;
  private now = '';

  private text = '';
  private runs: StyleRun[] = [];
  private time = '';
  private wrappedLevel: Level | null = null;

  /** CRs since the last text or LF, and whether the first of them ended a line. */
  private returns = 0;
  private endedByReturn = false;

  constructor(private readonly onLine: (line: Line) => void) {}

  push(chunk: string, time: string): void {
    const input = this.heldEscape + chunk;
    this.heldEscape = '';
    this.now = time;
    let index = 0;
    while (index < input.length) {
      SPECIAL.lastIndex = index;
      const next = SPECIAL.test(input) ? SPECIAL.lastIndex - 1 : input.length;
      if (next > index) this.write(input.slice(index, next));
      index = next < input.length ? this.obey(input, next) : next;
    }
  }

  /** The line that has not ended yet, such as a prompt. */
  unfinished(): Line | null {
    return this.text === '' ? null : { ...this.toLine(false), runs: [...this.runs] };
  }

  /** Dates the unfinished line anew, for when another is put ahead of it. */
  redate(time: string): void {
    this.time = time;
  }

  /** Ends the unfinished line and forgets all state: what comes next is another stream. */
  flush(): void {
    if (this.text !== '') this.endLine(false);
    this.heldEscape = '';
    this.style = PLAIN;
    this.forgetReturns();
  }

  /** Drops the unfinished line. The colour stays. */
  discard(): void {
    this.text = '';
    this.runs = [];
  }

  /** Acts on the special character at `index`, and gives the index after it. */
  private obey(input: string, index: number): number {
    switch (input[index]) {
      case '\x1b':
        return this.obeyEscape(input, index);
      case '\r':
        this.returns++;
        if (this.text !== '') {
          this.endLine(false);
          this.endedByReturn = true;
        }
        break;
      case '\n':
        if (!this.endedByReturn) this.endLine(false);
        this.forgetReturns();
        break;
      case '\b':
        this.text = this.text.slice(0, wholeCharacters(this.text, this.text.length - 1));
        this.runs = this.runs.filter((run) => run.start < this.text.length);
        break;
      case '\x00':
      case '\x07':
        break;
      default:
        this.write(UNREADABLE);
    }
    return index + 1;
  }

  private obeyEscape(input: string, index: number): number {
    ESCAPE.lastIndex = index;
    const match = ESCAPE.exec(input);
    if (match) {
      if (match[2] === 'm') this.style = restyle(this.style, match[1]);
      return index + match[0].length;
    }
    UNFINISHED_ESCAPE.lastIndex = index;
    if (UNFINISHED_ESCAPE.test(input)) {
      this.heldEscape = input.slice(index);
      return input.length;
    }
    this.write(UNREADABLE);
    return index + 1;
  }

  private write(text: string): void {
    if (this.returns > 0) {
      // Only now is it clear that these CRs were line ends, and not the CR CR LF of ESP-IDF.
      const blanks = Math.min(this.returns - 1, MAX_BLANKS_FROM_RETURNS);
      for (let blank = 0; blank < blanks; blank++) this.endLine(false);
      this.forgetReturns();
    }
    let start = 0;
    while (this.text.length + text.length - start > MAX_LINE_LENGTH) {
      const end = wholeCharacters(text, start + MAX_LINE_LENGTH - this.text.length);
      if (end > start) this.append(text.slice(start, end));
      this.endLine(true);
      start = end;
    }
    this.append(text.slice(start));
  }

  private append(text: string): void {
    if (this.text === '') this.time = this.now;
    const lastStyle = this.runs.length > 0 ? this.runs[this.runs.length - 1].style : PLAIN;
    if (this.style !== lastStyle) this.runs.push({ start: this.text.length, style: this.style });
    this.text += text;
  }

  private endLine(wrapped: boolean): void {
    const line = this.toLine(wrapped);
    this.wrappedLevel = wrapped ? line.level : null;
    this.discard();
    this.onLine(line);
  }

  private toLine(wrapped: boolean): Line {
    const { text, runs } = this;
    const time = text === '' ? this.now : this.time;
    const level = this.wrappedLevel ?? levelOf(text);
    return { id: 0, source: 'board', time, text, runs, level, wrapped };
  }

  private forgetReturns(): void {
    this.returns = 0;
    this.endedByReturn = false;
  }
}

/** `end`, or one less if a cut there would split a surrogate pair. */
function wholeCharacters(text: string, end: number): number {
  return (text.charCodeAt(end) & 0xfc00) === 0xdc00 ? end - 1 : end;
}
