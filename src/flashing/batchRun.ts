import { createStore } from 'zustand/vanilla';

import type { ChipInfo } from '@/esp/identify';
import type { FlashRecord } from '@/storage/schemas';
import type { AttachedDevice, PortState } from '@/usb/portOwner';

import type { FlashDeps } from './deps';
import type { FlashJob } from './job';
import { isRunning, type FlashSession } from './session';

/** A native-USB board that drops this soon after a job was restarted by it, not unplugged. */
const RESET_DROP_MS = 500;
const RESET_RETURN_MS = 5000;

export interface BatchState {
  armed: boolean;
  /** Each board's latest result, in the order the boards came. */
  results: readonly FlashRecord[];
  /** The result of the attached board, when it turned out to be done already. */
  repeat: FlashRecord | null;
}

function missingFrom(
  devices: PortState['devices'],
  others: PortState['devices'],
): AttachedDevice | undefined {
  return devices.find(({ id, bridge }) => bridge && !others.some((other) => other.id === id));
}

/** Repeats the job that just succeeded on each board that is plugged in next. */
export class BatchRun {
  readonly store = createStore<BatchState>(() => ({ armed: false, results: [], repeat: null }));

  private job: FlashJob | null = null;
  private cleanUps: (() => void)[] = [];
  private endedAt = -Infinity;
  private returnDueBy = -Infinity;

  constructor(
    private readonly session: FlashSession,
    private readonly deps: Pick<FlashDeps, 'port' | 'clock' | 'stayAwake'>,
  ) {}

  arm(): void {
    const { job, record } = this.session.store.getState();
    if (this.job || !job || record?.result !== 'success') return;
    // Naming the first board's family makes any other chip stop and ask, whatever the files are.
    this.job = { ...job, chipFamily: job.chipFamily ?? record.chipFamily };
    this.cleanUps = [
      this.deps.port.store.subscribe((now, before) => this.onDevicesChanged(now, before)),
      this.deps.stayAwake('Flashing boards'),
    ];
    this.tally(record);
    this.store.setState({ armed: true, repeat: null });
  }

  /** A flash that has begun runs to its end. */
  disarm(): void {
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    this.job = null;
    this.store.setState({ armed: false });
  }

  async flash(usbId: string): Promise<void> {
    if (!this.job || isRunning(this.session.store.getState().state)) return;
    this.store.setState({ repeat: null });
    this.endedAt = Infinity;
    const record = await this.session.start(usbId, this.job, {
      skipBoard: (chip) => this.recognise(chip),
    });
    this.endedAt = this.deps.clock.now();
    if (record?.errorCode === 'USB_DETACHED') this.returnDueBy = -Infinity;
    if (record) this.tally(record);
  }

  private recognise({ mac }: ChipInfo): boolean {
    const { results } = this.store.getState();
    const repeat = results.find((done) => done.result === 'success' && done.mac === mac) ?? null;
    this.store.setState({ repeat });
    return repeat !== null;
  }

  private tally(record: FlashRecord): void {
    this.store.setState(({ results }) => {
      const earlier = results.find(
        ({ id, mac }) => id === record.id || (mac && mac === record.mac),
      );
      return {
        results: earlier
          ? results.map((result) => (result === earlier ? record : result))
          : [...results, record],
      };
    });
  }

  private onDevicesChanged({ devices }: PortState, before: PortState): void {
    const now = this.deps.clock.now();
    const gone = missingFrom(before.devices, devices);
    if (gone && gone.bridge?.link !== 'uart' && now < this.endedAt + RESET_DROP_MS) {
      this.returnDueBy = now + RESET_RETURN_MS;
    }

    const arrived = missingFrom(devices, before.devices);
    if (!arrived) return;
    // Identifying a board that is only back from that restart would restart it again, for ever.
    if (now > this.returnDueBy) void this.flash(arrived.id);
    this.returnDueBy = -Infinity;
  }
}
