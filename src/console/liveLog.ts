import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/base/clock';

import { type LineFilter, lineTestFor } from './filter';
import { formatTime, type Line, plainLine } from './line';
import { LineDecoder } from './lineDecoder';
import { Scrollback } from './scrollback';

/** More than the tallest screen shows. */
const TAIL_LINES = 120;

const REDRAW_MS = 50;
/** Past this many lines between redraws nobody can read along, so the time goes to taps. */
const FLOOD_LINES = 40;
const FLOOD_REDRAW_MS = 333;

export interface LiveLogState {
  /**
   * What to draw, filtered, newest first. While following it is only the tail, so a redraw costs
   * the same at any scrollback. While paused it is every line, as they stood at the pause.
   */
  lines: readonly Line[];
  paused: boolean;
  linesSincePause: number;
  filter: LineFilter | null;
  /** Whether the board has said anything since the log was cleared. */
  hasOutput: boolean;
}

/** The log as it grows, and the part of it that a screen shows. */
export class LiveLog {
  readonly store: StoreApi<LiveLogState> = createStore<LiveLogState>(() => ({
    lines: [],
    paused: false,
    linesSincePause: 0,
    filter: null,
    hasOutput: false,
  }));

  private readonly scrollback: Scrollback;
  private readonly decoder: LineDecoder;
  private frozen: { newestFirst: Line[]; added: number } | null = null;
  private hasOutput = false;
  private redraw: 'idle' | 'resting' | 'due' = 'idle';
  private addedAtRedraw = 0;

  constructor(
    private readonly clock: Clock,
    limit: number,
    onBoardLine: (line: Line) => void,
  ) {
    this.scrollback = new Scrollback(limit);
    this.decoder = new LineDecoder((line) => {
      this.scrollback.add(line);
      onBoardLine(line);
    });
  }

  receive(text: string): void {
    this.hasOutput = true;
    this.decoder.push(text, formatTime(this.clock.now()));
    this.publishSoon();
  }

  /** Adds a line of our own, ahead of any that the board has not finished. */
  insert(source: 'sent' | 'note', text: string): void {
    const time = formatTime(this.clock.now());
    this.scrollback.add(plainLine(source, time, text));
    this.decoder.redate(time);
    this.publishSoon();
  }

  /** Marks a gap in the input. */
  breakOff(): void {
    this.decoder.flush();
    this.publishSoon();
  }

  /** The whole scrollback, oldest first, whatever is filtered or paused. */
  all(): Line[] {
    this.scrollback.setUnfinished(this.decoder.unfinished());
    return this.scrollback.all();
  }

  /** Every line that scrolling can reach, oldest first. */
  shown(): Line[] {
    const { lines, paused } = this.store.getState();
    return (paused ? [...lines] : this.scrollback.newest(Infinity)).reverse();
  }

  /** Holds the view still. Capture goes on. */
  pause(): void {
    if (this.frozen) return;
    this.frozen = { newestFirst: this.all().reverse(), added: this.scrollback.added };
    this.show(this.store.getState().filter);
  }

  follow(): void {
    this.frozen = null;
    this.publish();
  }

  setFilter(filter: LineFilter | null): void {
    this.scrollback.setFilter(lineTestFor(filter));
    this.show(filter);
  }

  setLimit(limit: number): void {
    this.scrollback.setLimit(limit);
    this.publish();
  }

  clear(): void {
    this.decoder.discard();
    this.scrollback.clear();
    this.hasOutput = false;
    this.follow();
  }

  private show(filter: LineFilter | null): void {
    const test = lineTestFor(filter);
    const held = this.frozen?.newestFirst;
    this.publish(held ? { filter, lines: test ? held.filter(test) : held } : { filter });
  }

  /** The first change shows at once, so that an echo feels instant; later ones are gathered. */
  private publishSoon(): void {
    if (this.redraw !== 'idle') {
      this.redraw = 'due';
      return;
    }
    const flooded = this.scrollback.added - this.addedAtRedraw > FLOOD_LINES;
    this.addedAtRedraw = this.scrollback.added;
    this.redraw = 'resting';
    this.clock.schedule(flooded ? FLOOD_REDRAW_MS : REDRAW_MS, () => {
      const due = this.redraw === 'due';
      this.redraw = 'idle';
      if (due) this.publishSoon();
    });
    this.publish();
  }

  private publish(change?: Partial<LiveLogState>): void {
    const { frozen, scrollback } = this;
    scrollback.setUnfinished(this.decoder.unfinished());
    this.store.setState(({ lines }) => ({
      lines: frozen ? lines : scrollback.newest(TAIL_LINES),
      paused: frozen !== null,
      linesSincePause: frozen ? scrollback.added - frozen.added : 0,
      hasOutput: this.hasOutput,
      ...change,
    }));
  }
}
