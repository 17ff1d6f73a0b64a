import type { Fault } from './faults';
import { type Sign, signIn } from './signs';

const ESP32_RESET = /^rst:0x([\da-f]+) \((\w*)/;
const ESP8266_RESET = /rst cause:(\d), boot mode/;
const ENTRY = /^entry 0x/;
const APP_LOADED = /^I \(\d+\) boot: Loaded app from partition at offset (0x[\da-f]+)/;
const IDF_LINE = /^[EWI] \(\d/;
const ROM_BANNER = /^\s*$|ets [A-Z][a-z]{2} |ESP-ROM:|^Build:/;

/** A person or a timer asked for these. The chip gave itself all others. */
const WANTED_RESET = /POWERON|SLEEP|USB|JTAG|SDIO/;
const ESP8266_WATCHDOG = '4';
const SOFTWARE_RESET = 0x3;

/** Longer boots are no loop: ESP-IDF's own first example restarts every ten seconds. */
const SHORT_BOOT_MS = 5000;
/** Self-made resets in a row. Some firmware restarts a few times while it sets itself up. */
const LOOP_LENGTHS = { withClue: 2, quiet: 3, any: 5 };
/** How long a clue can explain a failure. */
const CLUE_LIFE = { lines: 80, ms: 2000 };

const ROM_FAULTS: readonly Fault[] = [
  'downloadMode',
  'noBootloader',
  'unreadableFlash',
  'wrongFile',
  'webPage',
  'appAtBootAddress',
  'damagedImage',
  'needsDio',
];
const BOOTLOADER_FAULTS: readonly Fault[] = [
  'wrongChip',
  'wrongRevision',
  'badPartitionTable',
  'noApp',
  'appTooBig',
  'quietLoop',
];

export interface BootEvents {
  onFault(fault: Fault): void;
  /** The board has got past the point where these stop it. */
  onRuledOut(faults: readonly Fault[]): void;
  /** The ROM has handed over to what it found in flash. */
  onEntry(): void;
  onAppLoaded(offset: number): void;
}

interface Boot {
  /** `unknown` when its beginning was missed, or the chip does not tell. */
  stage: 'unknown' | 'rom' | 'entered' | 'talking';
  clue: { fault: Fault; line: number; at: number } | null;
  diagnosed: boolean;
}

/** Follows a board from reset to reset, and names what stops it. */
export class BootWatch {
  private boot: Boot = { stage: 'unknown', clue: null, diagnosed: false };
  private readonly repeats = new Map<Sign, number>();
  private lineCount = 0;
  private now = 0;
  private lastResetAt = -Infinity;
  private loopLength = 0;
  private quietLoopLength = 0;

  constructor(private readonly events: BootEvents) {}

  read(text: string, now: number): void {
    this.lineCount++;
    this.now = now;
    this.followStage(text);
    const sign = signIn(text);
    if (sign) this.weigh(sign);
  }

  /** Some output was missed, so nothing follows from a line that did not come. */
  skip(): void {
    this.boot = { stage: 'unknown', clue: null, diagnosed: false };
  }

  private followStage(text: string): void {
    const esp32 = ESP32_RESET.exec(text);
    if (esp32) {
      const quiet = parseInt(esp32[1], 16) === SOFTWARE_RESET && this.boot.stage === 'entered';
      return this.restart('rom', !WANTED_RESET.test(esp32[2]), quiet);
    }
    const esp8266 = ESP8266_RESET.exec(text);
    if (esp8266) {
      // It prints no `entry` line. A fault that remains shows again at once.
      this.events.onRuledOut(ROM_FAULTS);
      return this.restart('unknown', esp8266[1] === ESP8266_WATCHDOG, false);
    }
    if (ENTRY.test(text)) {
      this.advance('entered', ROM_FAULTS);
      return this.events.onEntry();
    }
    const loaded = APP_LOADED.exec(text);
    if (loaded) {
      this.advance('talking', [...ROM_FAULTS, ...BOOTLOADER_FAULTS]);
      return this.events.onAppLoaded(Number(loaded[1]));
    }
    if (this.boot.stage === 'entered' && !ROM_BANNER.test(text)) this.boot.stage = 'talking';
    // Noise can spoil the `entry` line.
    if (this.boot.stage === 'rom' && IDF_LINE.test(text)) this.advance('talking', ROM_FAULTS);
  }

  private advance(stage: Boot['stage'], ruledOut: readonly Fault[]): void {
    this.boot = { stage, clue: null, diagnosed: false };
    this.repeats.clear();
    this.events.onRuledOut(ruledOut);
  }

  private restart(stage: Boot['stage'], selfMade: boolean, quiet: boolean): void {
    if (this.now - this.lastResetAt > SHORT_BOOT_MS) this.loopLength = this.quietLoopLength = 0;
    this.lastResetAt = this.now;
    this.loopLength = selfMade ? this.loopLength + 1 : 0;
    this.quietLoopLength = quiet ? this.quietLoopLength + 1 : 0;

    const clue = this.freshClue();
    // A missing PSRAM says little: firmware that copes without it may restart on purpose.
    if (
      clue &&
      clue !== 'wrongPsram' &&
      this.boot.stage !== 'rom' &&
      this.loopLength >= LOOP_LENGTHS.withClue
    )
      this.diagnose(clue);
    else if (this.quietLoopLength >= LOOP_LENGTHS.quiet) this.diagnose('quietLoop');
    else if (this.loopLength >= LOOP_LENGTHS.any) this.diagnose(clue ?? 'resetLoop');
    this.boot = { stage, clue: null, diagnosed: false };
  }

  private weigh(sign: Sign): void {
    const { fault, weight, times = 1 } = sign;
    const { stage } = this.boot;
    const pastRom = stage === 'entered' || stage === 'talking';
    if (pastRom && ROM_FAULTS.includes(fault)) return;

    const seen = (this.repeats.get(sign) ?? 0) + 1;
    this.repeats.set(sign, seen);
    if (seen < times) return;

    if (weight === 'proof') {
      this.diagnose(fault);
    } else if (weight === 'failure') {
      const crashedInRom = fault === 'crash' && stage === 'rom';
      this.diagnose(crashedInRom ? 'appAtBootAddress' : (this.freshClue() ?? fault));
    } else if (fault !== 'noApp' || !this.freshClue()) {
      // Empty slots are tried after the app that was refused, and must not hide why it was.
      this.boot.clue = { fault, line: this.lineCount, at: this.now };
    }
  }

  private freshClue(): Fault | null {
    const { clue } = this.boot;
    if (!clue) return null;
    const fresh =
      this.lineCount - clue.line <= CLUE_LIFE.lines && this.now - clue.at <= CLUE_LIFE.ms;
    return fresh ? clue.fault : null;
  }

  /** The first fault of a boot is its cause; the rest follow from it. */
  private diagnose(fault: Fault): void {
    if (this.boot.diagnosed) return;
    this.boot.diagnosed = true;
    this.events.onFault(fault);
  }
}
