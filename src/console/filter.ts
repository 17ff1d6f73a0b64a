import { type Level, LEVELS, type Line } from './line';

export interface LineFilter {
  /** Matched as plain text, in any letter case. */
  text: string;
  /** The least severe level shown. */
  level: Level;
}

export const BLANK_FILTER: LineFilter = { text: '', level: 'verbose' };

export type LineTest = (line: Line) => boolean;

/** Null if the filter lets everything through. */
export function lineTestFor(filter: LineFilter | null): LineTest | null {
  if (!filter) return null;
  const needle = filter.text.trim();
  if (needle === '' && filter.level === BLANK_FILTER.level) return null;
  const levels = LEVELS.slice(0, LEVELS.indexOf(filter.level) + 1);
  // Escaped, so it is still plain text; a pattern spares making a lower-case copy of each line.
  const pattern = new RegExp(needle.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i');
  return (line) => levels.includes(line.level) && pattern.test(line.text);
}
