import { erasedBytes } from '@/base/bytes';
import { FlashSession, type SessionSnapshot } from '@/flashing/session';
import type { FlashRecord } from '@/storage/schemas';
import type { Storage } from '@/storage/storage';
import { PortOwner } from '@/usb/portOwner';
import { type SimBoard, VirtualClock } from '@dev/sim';
import { afterPlainWrite } from '@dev/sim/plainWrite';
import { Workbench } from '@dev/sim/workbench';
import { openMemoryStorage } from '@dev/stores';
import { nodeMd5, nodeSha256 } from '@dev/stores/nodeMd5';

import type { Setup } from './setup';

const HANG_LIMIT_MS = 10 * 60 * 1000;
const REACTION_MS = 1500;

/** The real session, port owner and storage around a simulated board, with a willing user. */
export class Rig {
  readonly workbench: Workbench;
  readonly port: PortOwner;
  readonly session: FlashSession;
  wakeLocks = 0;
  progressRanBackwards = false;
  /** What the board that is plugged in must hold after a success. */
  expectedFlash: Uint8Array = new Uint8Array(0);

  static async open(setup: Setup): Promise<Rig> {
    const clock = new VirtualClock();
    const rig = new Rig(setup, clock, await clock.run(openMemoryStorage(clock)));
    rig.plugNewBoard();
    await clock.run(rig.port.start());
    await rig.pause();
    return rig;
  }

  private constructor(
    readonly setup: Setup,
    readonly clock: VirtualClock,
    readonly storage: Storage,
  ) {
    this.workbench = new Workbench(clock);
    this.port = new PortOwner(this.workbench.usb, clock);
    const stayAwake = (): (() => void) => {
      this.wakeLocks++;
      return () => this.wakeLocks--;
    };
    const hashes = { md5: nodeMd5, sha256: nodeSha256 };
    this.session = new FlashSession({ port: this.port, clock, storage, stayAwake, ...hashes });
    this.session.store.subscribe((now, before) => this.react(now, before));
  }

  get board(): SimBoard {
    return this.workbench.board;
  }

  plugNewBoard(): void {
    const { board, files, job } = this.setup;
    this.workbench.plug('Blank', board);
    const { bytes } = this.board.flash;
    this.expectedFlash = afterPlainWrite(job.eraseAll ? erasedBytes(bytes.length) : bytes, files);
  }

  pause(): Promise<void> {
    return this.clock.advance(REACTION_MS);
  }

  tapFlash(): Promise<FlashRecord | null> {
    const [listed] = this.port.store.getState().devices;
    return this.session.start(listed?.id ?? 'gone', this.setup.job);
  }

  flash(): Promise<FlashRecord | null> {
    return this.clock.run(this.tapFlash(), HANG_LIMIT_MS);
  }

  private react(now: SessionSnapshot, before: SessionSnapshot): void {
    if (now.awaitingAnswer && !before.awaitingAnswer) {
      this.clock.schedule(REACTION_MS, () => this.session.proceed());
    }
    if (now.needsBootButton && !before.needsBootButton) this.pressButtonsWhileAsked();
    if (now.bytesWritten < before.bytesWritten && now.state !== 'connecting') {
      this.progressRanBackwards = true;
    }
  }

  private pressButtonsWhileAsked(): void {
    this.clock.schedule(2 * REACTION_MS, () => {
      if (!this.session.store.getState().needsBootButton) return;
      this.workbench.enterBootloader();
      this.pressButtonsWhileAsked();
    });
  }
}
