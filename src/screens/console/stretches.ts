import { type AnsiStyle, PLAIN } from '@/console/ansi';
import type { Line } from '@/console/line';

const TAB_STOP = 8;

export interface Stretch {
  text: string;
  style: AnsiStyle;
}

/** A line cut where its style changes, with tabs turned into spaces up to the next stop. */
export function stretchesOf({ text, runs }: Line): Stretch[] {
  const starts = runs[0]?.start === 0 ? runs : [{ start: 0, style: PLAIN }, ...runs];
  let added = 0;
  return starts.map(({ start, style }, index) => ({
    style,
    text: text.slice(start, starts[index + 1]?.start).replace(/\t/g, (_, offset: number) => {
      const width = TAB_STOP - ((start + offset + added) % TAB_STOP);
      added += width - 1;
      return ' '.repeat(width);
    }),
  }));
}
