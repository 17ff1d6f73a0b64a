import { levelOf, type Line, plainLine } from './line';
import { LineDecoder, MAX_LINE_LENGTH } from './lineDecoder';

/** Tells the lines that the board did not print from those that it did, without colour. */
export const SOURCE_MARKS: Record<Line['source'], string> = { board: '', sent: '» ', note: '· ' };

const TIME_PREFIX = /^\[(\d\d:\d\d:\d\d\.\d{3})\] /;

/** Plain text for a file or the clipboard. Lines that were cut for length are joined again. */
export function formatLog(lines: readonly Line[], withTimes: boolean): string {
  return lines
    .map((line, index) => {
      if (index > 0 && lines[index - 1].wrapped && line.source === 'board') return line.text;
      const time = withTimes && line.time !== '' ? `[${line.time}] ` : '';
      return `${index > 0 ? '\n' : ''}${time}${SOURCE_MARKS[line.source]}${line.text}`;
    })
    .join('');
}

/** Reads back a saved log. */
export function parseLog(text: string): Line[] {
  const lines: Line[] = [];
  const add = (line: Line): void => {
    line.id = lines.length;
    lines.push(line);
  };
  const wrapper = new LineDecoder(add);
  const rows = text.split('\n');
  if (rows[rows.length - 1] === '') rows.pop();

  for (const row of rows) {
    const stamp = TIME_PREFIX.exec(row);
    const time = stamp?.[1] ?? '';
    const body = stamp ? row.slice(stamp[0].length) : row;
    if (body.length > MAX_LINE_LENGTH) {
      wrapper.push(body, time);
      wrapper.flush();
    } else {
      const source = sourceOf(body);
      const line = plainLine(source, time, body.slice(SOURCE_MARKS[source].length));
      line.level = levelOf(body);
      add(line);
    }
  }
  return lines;
}

function sourceOf(body: string): Line['source'] {
  if (body.startsWith(SOURCE_MARKS.sent)) return 'sent';
  return body.startsWith(SOURCE_MARKS.note) ? 'note' : 'board';
}
