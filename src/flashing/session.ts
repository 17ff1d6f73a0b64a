import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChipInfo } from '@/esp/identify';
import type { FlashRecord } from '@/storage/schemas';

import type { FlashDeps } from './deps';
import { type Answer, FlashRun, type Outcome, type SettledJob } from './flashRun';
import type { FlashJob } from './job';
import { bringsBootloader, type Fix } from './review';
import { IDLE, type SessionSnapshot, type SessionState } from './sessionState';

export { isRunning, type SessionSnapshot, type SessionState, type Stage } from './sessionState';

export interface SessionHooks {
  /** Return true to restart this board untouched, with no record. */
  skipBoard?(chip: ChipInfo): boolean;
}

/** The state machine behind every flash. Screens render its store and call its methods. */
export class FlashSession {
  readonly store: StoreApi<SessionSnapshot> = createStore(() => IDLE);

  private readonly unfinished = new WeakMap<FlashJob, SettledJob>();
  private running: AbortController | null = null;
  private deliverAnswer: ((answer: Answer) => void) | null = null;

  constructor(private readonly deps: FlashDeps) {
    deps.port.store.subscribe(() => this.followConsole());
  }

  /**
   * Resolves once the port is closed and the record saved, and never rejects. Null if a flash is
   * running already, or if the board was skipped. To retry, start the same job object again: on the
   * same board, the fixes that were chosen still apply.
   */
  async start(
    deviceId: string,
    job: FlashJob,
    hooks: SessionHooks = {},
  ): Promise<FlashRecord | null> {
    if (this.running) return null;
    this.running = new AbortController();
    const { signal } = this.running;
    this.store.setState({ ...IDLE, state: 'connecting', stage: 'connecting', deviceId, job });

    const settled = this.unfinished.get(job);
    const request = { ...hooks, deviceId, job, settled, signal, ask: () => this.ask() };
    const outcome = await new FlashRun(this.deps, this.store, request).execute();

    this.running = this.deliverAnswer = null;
    if (outcome) this.finish(job, outcome);
    else this.store.setState(IDLE);
    return outcome?.record ?? null;
  }

  /** Changes the job and reviews it again. It goes on by itself if nothing is left to ask. */
  applyFix(fix: Fix): void {
    this.answer({ fixes: [fix], confirmsRest: false });
  }

  /** Accepts the findings as they stand. */
  proceed(): void {
    this.answer({ fixes: [], confirmsRest: true });
  }

  /** Takes each default choice, such as keeping the board's data, and accepts the rest. */
  proceedWithDefaults(): void {
    const fixes = this.store
      .getState()
      .findings.flatMap(({ fix }) => (fix?.isDefault ? [fix] : []));
    this.answer({ fixes, confirmsRest: true });
  }

  cancel(): void {
    this.running?.abort();
  }

  confirmReset(): void {
    this.move('awaitingReset', 'awaitingConnect');
    this.followConsole();
  }

  dismiss(): void {
    if (!this.running) this.store.setState(IDLE);
  }

  private ask(): Promise<Answer> {
    return new Promise((resolve) => {
      this.deliverAnswer = resolve;
      this.store.setState({ awaitingAnswer: true });
    });
  }

  private answer(answer: Answer): void {
    const deliver = this.deliverAnswer;
    const isBlocked = this.store.getState().findings.some(({ severity }) => severity === 'block');
    if (!deliver || (isBlocked && answer.confirmsRest)) return;
    this.deliverAnswer = null;
    this.store.setState({ awaitingAnswer: false });
    deliver(answer);
  }

  private finish(job: FlashJob, outcome: Outcome): void {
    const { placedJob, chip, flashTouched } = this.store.getState();
    const { error } = outcome;
    if (!error) this.unfinished.delete(job);
    else if (placedJob && chip) this.unfinished.set(job, { mac: chip.mac, placedJob });

    const state = !error ? 'done' : error.code === 'CANCELLED' ? 'cancelled' : 'failed';
    // Erasing under a job with no bootloader of its own would leave a dead board.
    const canErase = !!placedJob && !!chip && bringsBootloader(placedJob, chip.chipFamily);
    const canRetryWithErase = !!error && flashTouched && canErase && !placedJob.eraseAll;

    this.store.setState({ ...outcome, state, awaitingAnswer: false, canRetryWithErase });
    this.move('done', 'awaitingReset');
  }

  private followConsole(): void {
    if (this.deps.port.store.getState().status === 'console') {
      this.move('awaitingConnect', 'consoleReady');
    }
  }

  private move(from: SessionState, to: SessionState): void {
    if (this.store.getState().state === from) this.store.setState({ state: to });
  }
}
