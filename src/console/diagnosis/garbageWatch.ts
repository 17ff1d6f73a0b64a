import type { Clock } from '@/base/clock';

/** What text never holds: broken UTF-8, and controls other than BEL, BS, TAB, LF, CR and ESC. */
// eslint-disable-next-line no-control-regex -- control characters are the evidence
const NOISE = /[\x00-\x06\x0b\x0c\x0e-\x1a\x1c-\x1f\x7f-\x9f\ufffd]/;

/** A wrong baud all but never gives this many good characters in a row. */
const READABLE_RUN = 20;
const MIN_NOISE = 16;
/** Once this baud has given text, more than the 74880-baud burst of an ESP8266's reset. */
const MIN_NOISE_AFTER_TEXT = 500;
const MIN_NOISE_SHARE = 0.3;
/** Time for firmware to start talking sense after its ROM has not. */
const PATIENCE_MS = 2000;

/** Tells when the input at one baud is mostly garbage, and when it no longer is. */
export class GarbageWatch {
  private noise = 0;
  private total = 0;
  private run = 0;
  private endsInLine = false;
  private sawText = false;
  private garbled = false;
  private cancelVerdict: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onChange: (garbled: boolean) => void,
  ) {}

  read(text: string): void {
    const stretches = text.split(NOISE);
    const last = stretches[stretches.length - 1];
    this.noise += stretches.length - 1;
    this.total += text.length;
    this.run = stretches.length > 1 ? last.length : this.run + last.length;
    this.endsInLine = this.run > 2 && last.endsWith('\n');

    if (this.run >= READABLE_RUN) {
      this.sawText = true;
      this.startOver();
    } else if (!this.garbled && this.noise >= (this.sawText ? MIN_NOISE_AFTER_TEXT : MIN_NOISE)) {
      this.cancelVerdict ??= this.clock.schedule(PATIENCE_MS, () => this.judge());
    }
  }

  stop(): void {
    this.cancelVerdict?.();
    this.cancelVerdict = null;
  }

  private judge(): void {
    this.cancelVerdict = null;
    if (this.endsInLine || this.noise < this.total * MIN_NOISE_SHARE) this.startOver();
    else this.report(true);
  }

  private startOver(): void {
    this.stop();
    this.noise = 0;
    this.total = 0;
    this.report(false);
  }

  private report(garbled: boolean): void {
    if (garbled === this.garbled) return;
    this.garbled = garbled;
    this.onChange(garbled);
  }
}
