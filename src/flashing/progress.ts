import type { Clock } from '@/base/clock';

export interface Progress {
  /** Skipped bytes count as written. It never decreases. */
  bytesWritten: number;
  totalBytes: number;
  /** Bytes that the board already held. */
  bytesSkipped: number;
  bytesPerSecond: number;
  secondsLeft: number | null;
}

export const NO_PROGRESS: Progress = {
  bytesWritten: 0,
  totalBytes: 0,
  bytesSkipped: 0,
  bytesPerSecond: 0,
  secondsLeft: null,
};

const MEAN_WINDOW_MS = 2000;
/** Every report renders a screen, on the thread that also feeds the wire. */
const REPORT_INTERVAL_MS = 100;

interface Sample {
  at: number;
  doneBytes: number;
}

export class ProgressMeter {
  /** Goes out with the next report. */
  bytesSkipped = 0;

  private readonly samples: Sample[];
  private doneBytes = 0;
  private reportedAt = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly totalBytes: number,
    private readonly onProgress?: (progress: Progress) => void,
  ) {
    this.samples = [{ at: clock.now(), doneBytes: 0 }];
    this.report();
  }

  /** Returns whether this is further than ever: a job that starts over counts from 0 again. */
  advanceTo(doneBytes: number): boolean {
    if (doneBytes <= this.doneBytes) return false;
    this.doneBytes = doneBytes;
    const isDue = this.clock.now() - this.reportedAt >= REPORT_INTERVAL_MS;
    if (isDue || doneBytes === this.totalBytes) this.report();
    return true;
  }

  report(): void {
    const { samples, doneBytes, totalBytes, bytesSkipped } = this;
    const now = this.clock.now();
    this.reportedAt = now;
    samples.push({ at: now, doneBytes });
    while (samples[1].at <= now - MEAN_WINDOW_MS) samples.shift();

    const seconds = (now - samples[0].at) / 1000;
    const bytesPerSecond = seconds > 0 ? (doneBytes - samples[0].doneBytes) / seconds : 0;
    const secondsLeft = bytesPerSecond > 0 ? (totalBytes - doneBytes) / bytesPerSecond : null;
    this.onProgress?.({
      bytesWritten: doneBytes,
      totalBytes,
      bytesSkipped,
      bytesPerSecond,
      secondsLeft,
    });
  }
}
