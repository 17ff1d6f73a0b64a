import type { Clock } from '@/base/clock';

/** A board that leaves this soon after its job, or after coming back, is still restarting. */
const RESTART_MS = 500;
const RETURN_MS = 5000;

/**
 * The id of a native-USB board that a job resets. Android gives it a new one each time, but to the
 * rest of the app it stays one device.
 */
export class KeptId {
  private leaveBy = Infinity;
  private leftAt: number | null = null;

  constructor(
    readonly id: string,
    private readonly clock: Clock,
  ) {}

  endJob(): void {
    this.leaveBy = this.clock.now() + RESTART_MS;
  }

  noteDeparture(id: string): void {
    const now = this.clock.now();
    if (id === this.id && now <= this.leaveBy) this.leftAt = now;
  }

  /** The id, if a native-USB device that arrives now is that board. */
  claim(): string | null {
    const now = this.clock.now();
    const jobRuns = this.leaveBy === Infinity;
    if (this.leftAt === null || (!jobRuns && now - this.leftAt > RETURN_MS)) return null;
    this.leftAt = null;
    this.leaveBy = Math.max(this.leaveBy, now + RESTART_MS);
    return this.id;
  }
}
