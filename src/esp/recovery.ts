import type { Clock } from '@/base/clock';
import type { ErrorCode } from '@/base/errors';

import { ROM_BAUD } from './wire/link';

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

/** With no lower rate left to try, the stub and its long frames are the next suspect. */
const LINK_FAULTS_BEFORE_ROM = 4;
const FAILED_UPLOADS_BEFORE_ROM = 2;

/** The state of the link when a fault struck. */
export interface FaultScene {
  baud: number;
  /** Set if the other end was a ROM that longer frames can overrun. */
  safePayload?: number;
}

/** Decides, after each fault, whether to try again and how much more carefully. */
export class Recovery {
  /** The rate to work at. */
  baud = ROM_BAUD;
  steppedDown = false;
  trustsStub = true;
  /** The most data to put in one frame for the ROM. */
  romPayloadLimit = Infinity;

  private readonly strikes = new Map<ErrorCode, number>();
  private lastLinkFaultAt = -Infinity;
  private upload: 'hurried' | 'plain' | null = null;
  private mayHurry = true;
  private failedUploads = 0;

  constructor(private readonly clock: Clock) {}

  /** Returns the rate to send the stub at. Until it has started, faults are put down to this. */
  beginStubUpload({ canHurry }: { canHurry: boolean }): number {
    this.upload = canHurry && this.mayHurry && this.baud > ROM_BAUD ? 'hurried' : 'plain';
    return this.upload === 'hurried' ? this.baud : ROM_BAUD;
  }

  noteStubStarted(): void {
    this.upload = null;
    this.failedUploads = 0;
  }

  /** The job got further than ever before, so earlier faults are forgiven. */
  noteHeadway(): void {
    this.strikes.clear();
  }

  shouldRetry(code: ErrorCode, { baud, safePayload = Infinity }: FaultScene): boolean {
    const { upload } = this;
    this.upload = null;
    // An address that was damaged on the wire comes back as the flash's fault.
    if (code === 'FLASH_FAILED' && this.stepDownIfRepeated(baud)) return true;
    if (code !== 'LINK_UNSTABLE') return this.strike(code);

    if (safePayload < this.romPayloadLimit) {
      this.romPayloadLimit = safePayload;
      return true;
    }
    if (upload === 'hurried') {
      // A ROM can fail to keep up with a rate that the stub holds with ease.
      this.mayHurry = false;
      return true;
    }
    if (this.stepDownIfRepeated(baud)) return true;

    const mayRetry = this.strike(code);
    if (upload === 'plain') this.failedUploads++;
    this.trustsStub &&=
      this.failedUploads < FAILED_UPLOADS_BEFORE_ROM &&
      this.strikesFor(code) < LINK_FAULTS_BEFORE_ROM;
    return mayRetry;
  }

  private strikesFor(code: ErrorCode): number {
    return this.strikes.get(code) ?? 0;
  }

  /** Returns whether a retry is left. */
  private strike(code: ErrorCode): boolean {
    this.strikes.set(code, this.strikesFor(code) + 1);
    return this.strikesFor(code) <= (RETRIES[code] ?? 0);
  }

  private stepDownIfRepeated(faultBaud: number): boolean {
    if (faultBaud <= ROM_BAUD) return false;
    const now = this.clock.now();
    const isRepeat =
      now - this.lastLinkFaultAt < REPEAT_WINDOW_MS || this.strikesFor('LINK_UNSTABLE') > 0;
    const lower = FALLBACK_BAUDS.find((baud) => baud < this.baud);
    this.lastLinkFaultAt = now;
    if (!isRepeat || lower === undefined) return false;

    this.baud = lower;
    this.steppedDown = true;
    this.lastLinkFaultAt = -Infinity;
    this.strikes.clear();
    return true;
  }
}
