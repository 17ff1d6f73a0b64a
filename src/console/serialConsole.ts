import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Clock, isoNow } from '@/base/clock';
import { BootpinError } from '@/base/errors';
import { restartSequence } from '@/esp/reset';
import { deviceRecordId, lastSeenOn } from '@/storage/devices';
import type { ConsoleLog, LineEnding } from '@/storage/schemas';
import type { Storage } from '@/storage/storage';
import { deviceName } from '@/usb/bridges';
import type { AttachedDevice, PortOwner, PortState, PortStatus } from '@/usb/portOwner';

import { Doctor } from './diagnosis/doctor';
import { missedAppOffset } from './diagnosis/otaTrap';
import { LiveLog } from './liveLog';
import { formatLog } from './logText';

const LINE_ENDS: Record<LineEnding, string> = { none: '', lf: '\n', crlf: '\r\n' };
const RECALL_LENGTH = 50;

const GAP_NOTES: Record<Exclude<PortStatus, 'console'>, string> = {
  closed: 'Disconnected',
  leased: 'Busy: a job has the port',
  reconnecting: 'The board left USB',
};
const SILENCE_NOTE = 'Started, but silent: its logs may be off, or on the board’s other USB port';

export interface ConsoleDeps {
  port: PortOwner;
  clock: Clock;
  storage: Pick<Storage, 'settings' | 'history' | 'devices' | 'library' | 'logs'>;
}

/** The serial console. It lives as long as the app, so it captures whichever screen is open. */
export class SerialConsole {
  readonly log: LiveLog;
  readonly doctor: Doctor;
  /** Lines sent, the latest first. They may hold passwords, so they are never stored. */
  readonly sent: StoreApi<readonly string[]> = createStore<readonly string[]>(() => []);

  private utf8 = new TextDecoder();
  /** The board connected now, or else last. */
  private device: AttachedDevice | null = null;
  private startedAt: string | null = null;
  private receivedAt = 0;
  private judgedRecordId: string | null = null;

  constructor(private readonly deps: ConsoleDeps) {
    const { port, clock, storage } = deps;
    const settings = storage.settings.store;
    this.log = new LiveLog(clock, settings.getState().scrollbackLines, (line) =>
      this.doctor.readLine(line.text, this.receivedAt),
    );
    this.doctor = new Doctor({
      clock,
      missedAppOffset: (booted) => this.judgeLastFlash(booted),
      onSilence: () => this.log.insert('note', SILENCE_NOTE),
    });

    port.onConsoleData((bytes) => this.receive(bytes));
    port.store.subscribe((now, before) => this.followPort(now, before));
    settings.subscribe((now, before) => {
      if (now.scrollbackLines !== before.scrollbackLines) this.log.setLimit(now.scrollbackLines);
      if (now.consoleBaud !== before.consoleBaud) this.applyStoredBaud(now.consoleBaud);
    });
    this.applyStoredBaud(settings.getState().consoleBaud);
  }

  /** Sends `text` as typed. It ends, as do any lines pasted into it, with the chosen ending. */
  async sendLine(text: string): Promise<void> {
    const ending = LINE_ENDS[this.deps.storage.settings.store.getState().lineEnding];
    const lines = text.split(/\r?\n/);
    if (text !== '') {
      const others = this.sent.getState().filter((line) => line !== text);
      this.sent.setState([text, ...others].slice(0, RECALL_LENGTH), true);
    }
    await this.send(ending === '' ? text : lines.join(ending) + ending, lines);
  }

  /** Sends what Ctrl and this capital letter would. */
  sendControl(letter: string): Promise<void> {
    return this.send(String.fromCharCode(letter.charCodeAt(0) & 0x1f), [`Ctrl-${letter}`]);
  }

  async resetBoard(): Promise<void> {
    const { port } = this.deps;
    if (!this.device?.bridge) return;
    this.log.breakOff();
    this.log.insert('note', 'Reset');
    this.log.follow();
    try {
      await port.runLineSequence(restartSequence(this.device.bridge));
    } catch (thrown) {
      // Native USB may drop in mid-sequence: that is the reset working.
      const dropped = thrown instanceof BootpinError && thrown.code === 'USB_DETACHED';
      if (!dropped || port.store.getState().status === 'closed') throw thrown;
    }
  }

  /** The port goes first, so that a rate it refuses is not stored. */
  async setBaud(consoleBaud: number): Promise<void> {
    await this.deps.port.setConsoleBaud(consoleBaud);
    await this.deps.storage.settings.update({ consoleBaud });
  }

  clear(): void {
    this.startedAt = null;
    this.log.clear();
  }

  /** Saves the whole scrollback, whatever is filtered or paused. It needs no board. */
  async save(): Promise<ConsoleLog> {
    const { storage } = this.deps;
    if (!this.device || !this.startedAt) {
      throw new BootpinError('INPUT_REFUSED', 'The board has not printed anything yet.');
    }
    return storage.logs.save({
      deviceId: this.recordIdOf(this.device),
      deviceName: deviceName(this.device),
      startedAt: this.startedAt,
      text: `${formatLog(this.log.all(), storage.settings.store.getState().showTimestamps)}\n`,
    });
  }

  private receive(bytes: Uint8Array): void {
    const { clock } = this.deps;
    const text = this.utf8.decode(bytes, { stream: true });
    this.receivedAt = clock.now();
    this.startedAt ??= isoNow(clock);
    this.doctor.readText(text);
    this.log.receive(text);
  }

  private async send(text: string, shownAs: readonly string[]): Promise<void> {
    if (text === '') return;
    // Logged first, because the answer can arrive before the write resolves.
    for (const line of shownAs) this.log.insert('sent', line);
    this.log.follow();
    try {
      await this.deps.port.send(new TextEncoder().encode(text));
    } catch (thrown) {
      this.log.insert('note', 'Sending failed');
      throw thrown;
    }
  }

  private applyStoredBaud(baud: number): void {
    this.deps.port
      .setConsoleBaud(baud)
      .catch(() => this.log.insert('note', `The port refused ${baud} baud`));
  }

  private followPort(now: PortState, before: PortState): void {
    const { status, consoleBaud } = now;
    if (status !== 'console') {
      if (status !== before.status && this.device) this.markGap(GAP_NOTES[status]);
    } else if (before.status !== 'console' || now.deviceId !== before.deviceId) {
      this.device = now.devices.find(({ id }) => id === now.deviceId) ?? null;
      if (before.status !== 'reconnecting') {
        this.doctor.startOver();
        this.log.follow();
      }
      this.markGap(`Connected at ${consoleBaud} baud`);
      this.doctor.listenAt(consoleBaud);
    } else if (consoleBaud !== before.consoleBaud) {
      this.markGap(`Now at ${consoleBaud} baud`);
      this.doctor.listenAt(consoleBaud);
    }
  }

  private markGap(note: string): void {
    this.utf8 = new TextDecoder();
    this.log.breakOff();
    this.doctor.stopListening();
    this.log.insert('note', note);
  }

  /** Only the first boot after a flash is held against it: later ones may follow an update. */
  private judgeLastFlash(booted: number): number | null {
    const { clock, storage } = this.deps;
    const deviceId = this.device && this.recordIdOf(this.device);
    const record = storage.history.store.getState().find((past) => past.deviceId === deviceId);
    if (!record || record.id === this.judgedRecordId) return null;
    this.judgedRecordId = record.id;
    return missedAppOffset(record, storage.library.store.getState(), booted, clock.now());
  }

  private recordIdOf(device: AttachedDevice): string {
    const known = lastSeenOn(this.deps.storage.devices.store.getState(), device);
    return known?.id ?? deviceRecordId(device, null);
  }
}
