import type { Clock } from '@/base/clock';
import type { ErrorCode } from '@/base/errors';

import { ROM_BAUD } from './link';

const FALLBACK_BAUDS = [921_600, 460_800, 230_400, ROM_BAUD];

/** One fault is an accident. Two this close together mean that the rate is too high. */
const REPEAT_WINDOW_MS = 30_000;

/** How often a job may start over after each kind of fault without getting any further. */
const RETRIES: Partial<Record<ErrorCode, number>> = {
  LINK_UNSTABLE: 6,
  USB_IO: 2,
  USB_DETACHED: 3,
  FLASH_FAILED: 2,
  VERIFY_MISMATCH: 1,
};

/** With no lower rate left to try, the stub itself is the next suspect. */
const LINK_FAULTS_BEFORE_ROM = 4;
const STUB_STARTS_BEFORE_ROM = 2;

/** Decides, after each fault, whether to try again and how much more carefully. */
export class Recovery {
  /** The rate to work at. */
  baud = ROM_BAUD;
  steppedDown = false;

  private readonly strikes = new Map<ErrorCode, number>();
  private lastLinkFaultAt = -Infinity;
  private failedStubStarts = 0;
  private stubEverFailed = false;
  private stubDistrusted = false;

  constructor(private readonly clock: Clock) {}

  get trustsStub(): boolean {
    return !this.stubDistrusted && this.failedStubStarts < STUB_STARTS_BEFORE_ROM;
  }

  /** After a failure the stub is sent the slow way, as Espressif's own tools send it. */
  get stubUploadBaud(): number {
    return this.stubEverFailed ? ROM_BAUD : this.baud;
  }

  noteStubStart(started: boolean): void {
    this.failedStubStarts = started ? 0 : this.failedStubStarts + 1;
    this.stubEverFailed ||= !started;
  }

  /** The job got further than ever before, so earlier faults are forgiven. */
  noteHeadway(): void {
    this.strikes.clear();
  }

  /** `linkBaud` is the rate at which the fault struck. */
  shouldRetry(code: ErrorCode, linkBaud: number): boolean {
    if (code === 'LINK_UNSTABLE' && linkBaud > ROM_BAUD && this.stepDownIfRepeated()) return true;

    const strikes = (this.strikes.get(code) ?? 0) + 1;
    this.strikes.set(code, strikes);
    this.stubDistrusted ||= code === 'LINK_UNSTABLE' && strikes >= LINK_FAULTS_BEFORE_ROM;
    return strikes <= (RETRIES[code] ?? 0);
  }

  private stepDownIfRepeated(): boolean {
    const isRepeat = this.clock.now() - this.lastLinkFaultAt < REPEAT_WINDOW_MS;
    const lower = FALLBACK_BAUDS.find((baud) => baud < this.baud);
    this.lastLinkFaultAt = this.clock.now();
    if (lower === undefined || !(isRepeat || this.strikes.has('LINK_UNSTABLE'))) return false;

    this.baud = lower;
    this.steppedDown = true;
    this.lastLinkFaultAt = -Infinity;
    this.strikes.clear();
    return true;
  }
}
