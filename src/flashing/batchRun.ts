import { createStore } from 'zustand/vanilla';

import type { ChipInfo } from '@/esp/identify';
import type { FlashRecord } from '@/storage/schemas';
import type { PortState } from '@/usb/portOwner';

import type { FlashDeps } from './deps';
import type { FlashJob } from './job';
import { isRunning, type FlashSession } from './session';

export interface BatchState {
  armed: boolean;
  /** Each board's latest result, in the order the boards came. */
  results: readonly FlashRecord[];
  /** The result of the attached board, when it turned out to be done already. */
  repeat: FlashRecord | null;
}

const DISARMED: BatchState = { armed: false, results: [], repeat: null };

/** Repeats the job that just succeeded on each board that is plugged in next. */
export class BatchRun {
  readonly store = createStore(() => DISARMED);

  private job: FlashJob | null = null;
  /** A native-USB board drops and returns when a job restarts it, and must not start another. */
  private readonly seenUsbIds = new Set<string>();
  private cleanUps: (() => void)[] = [];

  constructor(
    private readonly session: FlashSession,
    private readonly deps: Pick<FlashDeps, 'port' | 'stayAwake'>,
  ) {}

  arm(): void {
    const { job, record, deviceId } = this.session.store.getState();
    if (this.job || !job || record?.result !== 'success') return;
    // Naming the first board's family makes any other chip stop and ask, whatever the files are.
    this.job = { ...job, chipFamily: job.chipFamily ?? record.chipFamily };
    if (deviceId) this.seenUsbIds.add(deviceId);
    this.cleanUps = [
      this.deps.port.store.subscribe((now, before) => this.onDevicesChanged(now, before)),
      this.deps.stayAwake('Flashing boards'),
    ];
    this.store.setState({ armed: true, results: [record] });
  }

  /** A flash that has begun runs to its end. */
  disarm(): void {
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    this.job = null;
    this.store.setState(DISARMED);
  }

  async flash(usbId: string): Promise<void> {
    if (!this.job || isRunning(this.session.store.getState().state)) return;
    this.store.setState({ repeat: null });
    this.seenUsbIds.add(usbId);
    const record = await this.session.start(usbId, this.job, {
      skipBoard: (chip) => this.recognise(chip),
    });
    if (record?.errorCode === 'USB_DETACHED') this.seenUsbIds.delete(usbId);
    if (record && this.job) this.tally(record);
  }

  private recognise({ mac }: ChipInfo): boolean {
    const { results } = this.store.getState();
    const repeat = results.find((done) => done.result === 'success' && done.mac === mac) ?? null;
    this.store.setState({ repeat });
    return repeat !== null;
  }

  private tally(record: FlashRecord): void {
    this.store.setState(({ results }) => {
      const earlier = results.find(({ mac }) => mac && mac === record.mac);
      return {
        results: earlier
          ? results.map((result) => (result === earlier ? record : result))
          : [...results, record],
      };
    });
  }

  private onDevicesChanged({ devices }: PortState, before: PortState): void {
    const arrived = devices.find(
      ({ id, bridge }) => bridge && !before.devices.some((device) => device.id === id),
    );
    if (arrived && !this.seenUsbIds.has(arrived.id)) void this.flash(arrived.id);
  }
}
