import type { Program } from '../chip/cpu';
import type { Machine } from '../chip/machine';

const LEVEL_COLOURS = { E: 31, W: 33, I: 32 };

export type LogLevel = keyof typeof LEVEL_COLOURS;

export function hex(value: number, digits = 1): string {
  return value.toString(16).padStart(digits, '0');
}

/** Prints for one run of the chip, waiting for the UART as real code does. */
export class Printer {
  private readonly startedAt: number;

  constructor(private readonly machine: Machine) {
    this.startedAt = machine.timeline.now;
  }

  *lines(...lines: string[]): Program {
    const { wire } = this.machine;
    wire.sendToHost(lines.map((line) => `${line}\r\n`).join(''));
    yield wire.drainMs;
  }

  /** A line in ESP-IDF's style. */
  format(level: LogLevel, tag: string, text: string): string {
    const uptimeMs = Math.round(this.machine.timeline.now - this.startedAt);
    return `\x1b[0;${LEVEL_COLOURS[level]}m${level} (${uptimeMs}) ${tag}: ${text}\x1b[0m`;
  }

  *log(level: LogLevel, tag: string, ...texts: string[]): Program {
    yield* this.lines(...texts.map((text) => this.format(level, tag, text)));
  }
}
