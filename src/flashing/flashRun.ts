import type { StoreApi } from 'zustand/vanilla';

import { isoNow } from '@/base/clock';
import { BootpinError, toBootpinError } from '@/base/errors';
import type { Board, Connection } from '@/esp/connection';
import type { ChipInfo } from '@/esp/identify';
import type { Region } from '@/esp/region';
import { ROM_BAUD } from '@/esp/wire/link';
import { newId } from '@/storage/ids';
import type { UsbDevice } from '@/usb/port';

import type { FlashDeps } from './deps';
import { requireSoundLayout, requireUsableFlash, requireWithinReach } from './guards';
import { type Holds, holdsByMd5 } from './holds';
import type { FlashJob, PlacedJob } from './job';
import { BlankRanges, probeOf } from './probe';
import { ProgressMeter } from './progress';
import { recordOf } from './record';
import { type Finding, type Fix, placeJob, reviewJob, surveyBoard } from './review';
import { type SessionSnapshot, type Stage, STAGES } from './sessionState';
import { meetBoard, withConnection } from './withConnection';
import { StrayWatch } from './write/strayWatch';
import { targetOf } from './write/target';
import { updateFlash } from './write/updateFlash';

export interface Answer {
  fixes: readonly Fix[];
  /** Whatever the fixes leave to confirm is confirmed. */
  confirmsRest: boolean;
}

/** A job as the user's answers left it, for one board. */
export interface SettledJob {
  mac: string | null;
  placedJob: PlacedJob;
}

export interface RunRequest {
  deviceId: string;
  job: FlashJob;
  /** From the run that this one retries. */
  settled?: SettledJob;
  signal: AbortSignal;
  /** Puts the store's findings to the user. */
  ask(): Promise<Answer>;
  skipBoard?(chip: ChipInfo): boolean;
}

export type Outcome = Pick<SessionSnapshot, 'error' | 'record' | 'recordError'>;

/** One job on one board, from opening the port to saving the record. */
export class FlashRun {
  private readonly recordId = newId();
  private readonly startedAt: string;
  private readonly usbAtStart: UsbDevice | undefined;
  private readonly blankRanges = new BlankRanges();
  private connection: Connection | null = null;

  constructor(
    private readonly deps: FlashDeps,
    private readonly store: StoreApi<SessionSnapshot>,
    private readonly request: RunRequest,
  ) {
    this.startedAt = isoNow(deps.clock);
    this.usbAtStart = deps.port.store.getState().devices.find(({ id }) => id === request.deviceId);
  }

  /** Never rejects. Null if the board was skipped. */
  async execute(): Promise<Outcome | null> {
    try {
      return (await this.connectAndFlash()) === 'skipped' ? null : await this.saveRecord(null);
    } catch (thrown) {
      return this.saveRecord(toBootpinError(thrown));
    }
  }

  private connectAndFlash(): Promise<'flashed' | 'skipped'> {
    const { deps, store } = this;
    const { deviceId, job, signal, skipBoard } = this.request;
    requireSoundLayout(job, null);

    let verified = false;
    return withConnection(
      deps,
      {
        deviceId,
        signal,
        activity: 'Flashing a board',
        afterwards: 'close',
        baud: job.baud,
        preferRom: job.noStub,
        onBootPrompt: (needsBootButton) => store.setState({ needsBootButton }),
        // Half a firmware reboots for ever, and on native USB takes the port with it each time.
        shouldRestart: () => verified || !store.getState().flashTouched,
      },
      async (connection) => {
        this.connection = connection;
        this.reach('syncing');
        const chip = await meetBoard(deps, connection);
        store.setState({ chip });
        if (skipBoard?.(chip)) return 'skipped';

        const flashSizeBytes = requireUsableFlash(chip);
        const reviewed = await this.review(connection, flashSizeBytes);
        await this.write(connection, targetOf(reviewed, chip.chipFamily, flashSizeBytes));
        verified = true;
        return 'flashed';
      },
    );
  }

  /** Resolves with a job that has no open question. */
  private async review(connection: Connection, flashSizeBytes: number): Promise<PlacedJob> {
    const { job, settled, ask } = this.request;
    requireSoundLayout(job, flashSizeBytes);
    const survey = await connection.run((board) =>
      surveyBoard(probeOf(board, flashSizeBytes, this.deps, this.blankRanges), job),
    );

    // A half-written board may no longer show the data that the user chose to keep.
    const isSettled = settled && settled.mac === survey.chip.mac;
    let placedJob = isSettled ? settled.placedJob : placeJob(job, survey);
    let accepted: Finding['severity'][] = ['note'];
    for (;;) {
      this.store.setState({ placedJob });
      requireSoundLayout(placedJob, flashSizeBytes);
      const findings = reviewJob(placedJob, survey);
      this.store.setState({ findings });
      if (findings.every(({ severity }) => accepted.includes(severity))) return placedJob;

      const asked = ask();
      const answer = await connection.run(() => connection.link.waitFor(asked));
      placedJob = answer.fixes.reduce((fixed, fix) => fix.apply(fixed), placedJob);
      accepted = answer.confirmsRest ? ['note', 'confirm'] : ['note'];
    }
  }

  private async write(connection: Connection, target: readonly Region[]): Promise<void> {
    const { deps, store } = this;
    const totalBytes = target.reduce((sum, { bytes }) => sum + bytes.length, 0);
    const meter = new ProgressMeter(deps.clock, totalBytes, store.setState);
    const strays = new StrayWatch(target);

    const attempt = async (board: Board): Promise<void> => {
      requireWithinReach(board, target);
      this.reach('erasing');
      const resumes = store.getState().flashTouched;
      let doneBytes = 0;
      const count = ({ bytes }: Region): void => {
        if (meter.advanceTo((doneBytes += bytes.length))) connection.recovery.noteHeadway();
      };
      await updateFlash(board, this.holdsOn(board), target, {
        resumes,
        onMatched(part) {
          // After a fault, much of what matches is this job's own work.
          if (!resumes) meter.bytesSkipped = doneBytes + part.bytes.length;
          count(part);
        },
        beforeFirstChange: async () => {
          if (resumes) return;
          await strays.begin(board);
          await this.touchFlash(connection);
        },
        onChanged: count,
        onMissed: (part) => strays.noteMissed(part),
        onStage: (stage) => this.reach(stage),
      });
      await strays.check(board);
    };
    await connection.run(attempt, { mayReattach: false }).finally(() => meter.report());
  }

  private holdsOn(board: Board): Holds {
    const holds = holdsByMd5(board.loader, this.deps.md5);
    return async (region) => this.blankRanges.vouchFor(board, region) || holds(region);
  }

  /** If the app dies from here on, the record that it leaves says so. */
  private async touchFlash({ link }: Connection): Promise<void> {
    this.blankRanges.forget();
    const { record } = await this.saveRecord(new BootpinError('INTERRUPTED'));
    link.throwIfInterrupted();
    this.store.setState({ flashTouched: true, record });
  }

  /** Healing a fault goes through earlier stages again, but the session only moves forward. */
  private reach(stage: Stage): void {
    const furthest = this.store.getState().stage ?? STAGES[0];
    if (STAGES.indexOf(stage) > STAGES.indexOf(furthest))
      this.store.setState({ state: stage, stage });
  }

  private async saveRecord(error: BootpinError | null): Promise<Outcome> {
    const { connection, deps } = this;
    const facts = {
      id: this.recordId,
      startedAt: this.startedAt,
      endedAt: isoNow(deps.clock),
      baud: connection?.recovery.baud ?? ROM_BAUD,
      usb: connection?.link.lease.device ?? this.usbAtStart,
      job: this.request.job,
      error,
    };
    const record = recordOf(facts, this.store.getState());
    // A full phone must not keep a board from being flashed.
    const recordError = await deps.storage.history.put(record).then(
      () => null,
      (thrown: unknown) => toBootpinError(thrown, 'STORAGE_FAILED'),
    );
    return { error, record, recordError };
  }
}
