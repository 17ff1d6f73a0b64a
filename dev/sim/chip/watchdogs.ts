import type { Timeline } from '../time/timeline';
import type { WatchdogLayout } from './model';

const UNLOCK_KEY = 0x50d83aa1;
const ENABLE_BIT = 31;
const TICKS_PER_MS = 75;
const INHERITED_TIMEOUT_MS = 9000;

/** The RTC watchdog and the super watchdog, each behind its write lock. */
export class Watchdogs {
  private readonly words = new Map<number, number>();
  private stopMain?: () => void;
  private stopSuper?: () => void;

  constructor(
    private readonly layout: WatchdogLayout,
    private readonly timeline: Timeline,
    private readonly chip: { reset: () => void; freeze: () => void },
  ) {}

  stop(): void {
    this.words.clear();
    this.stopMain?.();
    this.stopSuper?.();
  }

  /** A reset over native USB leaves both running, and no loader feeds them. */
  leaveRunning(): void {
    this.stopMain = this.timeline.after(INHERITED_TIMEOUT_MS, this.chip.reset);
    this.stopSuper = this.timeline.after(INHERITED_TIMEOUT_MS, this.chip.reset);
  }

  write(address: number, value: number): void {
    const { config, lock, superConfig, superKey, superFeedBit, freezes } = this.layout;
    this.words.set(address, value);
    if (address === config && this.words.get(lock) === UNLOCK_KEY) {
      this.stopMain?.();
      if (value >>> ENABLE_BIT === 0) return;
      const timeoutMs = (this.words.get(config + 4) ?? 0) / TICKS_PER_MS;
      this.stopMain = this.timeline.after(timeoutMs, freezes ? this.chip.freeze : this.chip.reset);
    } else if (address === superConfig && this.words.get(superConfig + 4) === superKey) {
      if ((value >>> superFeedBit) & 1) this.stopSuper?.();
    }
  }
}
