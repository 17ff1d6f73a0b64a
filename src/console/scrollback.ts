import type { LineTest } from './filter';
import type { Line } from './line';

/** Old lines are freed this many at a time, because freeing moves all the others. */
const TRIM_BATCH = 1000;

/** The newest `limit` lines, and those of them that pass the filter. */
export class Scrollback {
  /** Shown after the others, and replaced until it ends. It counts towards the limit. */
  private unfinished: Line | null = null;
  private lines: Line[] = [];
  private matches: Line[] = [];
  private test: LineTest | null = null;
  private nextId = 0;
  /** Lines before this one are gone, even where they have not been freed yet. */
  private firstId = 0;

  constructor(private limit: number) {}

  /** How many lines have ever ended. */
  get added(): number {
    return this.nextId;
  }

  get size(): number {
    return this.nextId - this.firstId + (this.unfinished ? 1 : 0);
  }

  add(line: Line): void {
    line.id = this.nextId++;
    this.unfinished = null;
    this.lines.push(line);
    if (this.test?.(line)) this.matches.push(line);
    this.dropOldest();
  }

  setUnfinished(line: Line | null): void {
    this.unfinished = line && { ...line, id: this.nextId };
    this.dropOldest();
  }

  setLimit(limit: number): void {
    this.limit = limit;
    this.dropOldest();
  }

  setFilter(test: LineTest | null): void {
    this.test = test;
    this.matches = test ? this.lines.filter(test) : [];
  }

  clear(): void {
    this.lines = [];
    this.matches = [];
    this.unfinished = null;
    this.firstId = this.nextId;
  }

  /** Every line, oldest first, whatever the filter. */
  all(): Line[] {
    const kept = this.lines.slice(this.lines.length - (this.nextId - this.firstId));
    if (this.unfinished) kept.push(this.unfinished);
    return kept;
  }

  /** Up to `count` of the newest lines that pass the filter, newest first. */
  newest(count: number): Line[] {
    const { test, unfinished } = this;
    const tail = (test ? this.matches : this.lines)
      .slice(-count)
      .filter((line) => line.id >= this.firstId);
    if (unfinished && (!test || test(unfinished))) tail.push(unfinished);
    return tail.reverse().slice(0, count);
  }

  private dropOldest(): void {
    this.firstId += Math.max(0, this.size - this.limit);
    const dropped = this.lines.length - (this.nextId - this.firstId);
    if (dropped < TRIM_BATCH) return;
    this.lines = this.lines.slice(dropped);
    const firstMatch = this.matches.findIndex((line) => line.id >= this.firstId);
    this.matches = firstMatch < 0 ? [] : this.matches.slice(firstMatch);
  }
}
