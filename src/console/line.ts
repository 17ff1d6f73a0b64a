import type { AnsiStyle } from './ansi';

/** Most severe first. */
export const LEVELS = ['error', 'warning', 'info', 'debug', 'verbose'] as const;
export type Level = (typeof LEVELS)[number];

/** A style that holds from `start` to the next run. */
export interface StyleRun {
  start: number;
  style: AnsiStyle;
}

export interface Line {
  /** Counts up through a log. The scrollback sets it. */
  id: number;
  /** Who wrote it: the board, the user, or Bootpin. */
  source: 'board' | 'sent' | 'note';
  /** When it began, as `formatTime` gives it. Empty if that is not known. */
  time: string;
  text: string;
  /** Text before the first run is plain. */
  runs: readonly StyleRun[];
  level: Level;
  /** It was cut for length, and goes on in the board's next line. */
  wrapped: boolean;
}

export function plainLine(source: Line['source'], time: string, text: string): Line {
  return { id: 0, source, time, text, runs: [], level: 'info', wrapped: false };
}

/** `22:07:15.042`, in local time. */
export function formatTime(epochMs: number): string {
  const localMs = epochMs - new Date(epochMs).getTimezoneOffset() * 60_000;
  return new Date(localMs).toISOString().slice(11, 23);
}

const LEVEL_MARK = new RegExp(
  `^(?:${[
    /([EWIDV]) \([\d:. -]+\)/, // ESP-IDF
    /(?:\[ *\d+\])?\[([EWIDV])V?\]/, // Arduino, ESPHome
    /(?:\[[\d:., ]+\] )?<(err|wrn|inf|dbg)>/, // Zephyr
    /\[?(ERROR|WARN|WARNING|INFO|DEBUG|TRACE)\b/, // Rust, Python and home-made loggers
    /Guru Meditation|abort\(\) was|assert failed:|Backtrace:|Fatal exception|Exception \(\d/,
    /Traceback \(most|[A-Za-z]{0,24}Error:/, // MicroPython
  ]
    .map(({ source }) => source)
    .join('|')})`,
);

const LEVEL_BY_INITIAL: Record<string, Level> = {
  E: 'error',
  W: 'warning',
  I: 'info',
  D: 'debug',
  V: 'verbose',
  T: 'verbose',
};

/** A crash report counts as an error, and a line with no mark as info. */
export function levelOf(text: string): Level {
  const match = LEVEL_MARK.exec(text);
  if (!match) return 'info';
  const mark = match[1] ?? match[2] ?? match[3] ?? match[4] ?? 'E';
  return LEVEL_BY_INITIAL[mark[0].toUpperCase()];
}
