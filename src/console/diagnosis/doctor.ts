import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/base/clock';
import { formatAddress } from '@/base/format';
import { nextBaudToTry } from '@/console/bauds';

import { BootWatch } from './bootWatch';
import { type Advice, type Diagnosis, type Fault, FAULTS } from './faults';
import { GarbageWatch } from './garbageWatch';

const SILENCE_MS = 5000;
const ESP8266_ROM_BAUD = 74_880;

export interface DoctorDeps {
  clock: Clock;
  /** Where an app was just flashed, if the board should have started that and not `booted`. */
  missedAppOffset(booted: number): number | null;
  /** The firmware started and has said nothing. That is no fault. */
  onSilence(): void;
}

/** Reads along with the console, and keeps the one diagnosis worth showing. */
export class Doctor {
  readonly store: StoreApi<Diagnosis | null> = createStore<Diagnosis | null>(() => null);

  private boot = this.watchBoot();
  private garbage: GarbageWatch | null = null;
  private readonly dismissed = new Set<Fault>();
  private readonly garbledBauds = new Set<number>();
  private cancelSilence: (() => void) | null = null;

  constructor(private readonly deps: DoctorDeps) {}

  /** Forgets everything: this may be another board, or other firmware. */
  startOver(): void {
    this.boot = this.watchBoot();
    this.dismissed.clear();
    this.garbledBauds.clear();
    this.store.setState(null, true);
  }

  listenAt(baud: number): void {
    this.stopListening();
    this.withdraw(['garbage']);
    this.garbage = new GarbageWatch(this.deps.clock, (garbled) =>
      garbled ? this.suggestBaud(baud) : this.withdraw(['garbage']),
    );
  }

  stopListening(): void {
    this.garbage?.stop();
    this.cancelSilence?.();
    this.boot.skip();
  }

  /** Takes the input as it arrives, before `readLine` gets the lines that it ends. */
  readText(text: string): void {
    this.garbage?.read(text);
    if (this.cancelSilence) this.hear(text);
  }

  readLine(text: string, now: number): void {
    if (this.cancelSilence) this.hear(text);
    this.boot.read(text, now);
  }

  /** That fault stays quiet until the next connection. */
  dismiss(): void {
    const shown = this.store.getState();
    if (shown) this.dismissed.add(shown.fault);
    this.store.setState(null, true);
  }

  private watchBoot(): BootWatch {
    return new BootWatch({
      onFault: (fault) => this.raise(fault),
      onRuledOut: (faults) => this.withdraw(faults),
      onEntry: () => {
        this.cancelSilence = this.deps.clock.schedule(SILENCE_MS, this.deps.onSilence);
      },
      onAppLoaded: (offset) => this.checkSlot(offset),
    });
  }

  private hear(text: string): void {
    if (text.trim() === '') return;
    this.cancelSilence?.();
    this.cancelSilence = null;
  }

  private checkSlot(booted: number): void {
    const written = this.deps.missedAppOffset(booted);
    if (written === null) return;
    const facts = `Written: ${formatAddress(written)}. Started: ${formatAddress(booted)}.`;
    this.raise('otherSlot', { text: `${FAULTS.otherSlot.text} ${facts}` });
  }

  private suggestBaud(garbledAt: number): void {
    const baud = nextBaudToTry(this.garbledBauds.add(garbledAt));
    const { text } = FAULTS.garbage;
    if (baud === undefined) {
      return this.raise('garbage', {
        text: `${text} No rate helps, so it may be binary data or a bad cable.`,
      });
    }
    const why =
      baud === ESP8266_ROM_BAUD ? ` An ESP8266 starts up at ${baud}: switch, then reset it.` : '';
    this.raise('garbage', { text: text + why, remedy: { kind: 'baud', baud } });
  }

  private raise(fault: Fault, details?: Partial<Advice>): void {
    const shown = this.store.getState();
    if (this.dismissed.has(fault) || shown?.fault === fault) return;
    // These two name a symptom, so they never push a cause aside.
    if (shown && (fault === 'garbage' || fault === 'resetLoop')) return;
    this.store.setState({ fault, ...FAULTS[fault], ...details }, true);
  }

  private withdraw(faults: readonly Fault[]): void {
    const shown = this.store.getState();
    if (shown && faults.includes(shown.fault)) this.store.setState(null, true);
  }
}
