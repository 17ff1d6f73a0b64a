import { viewOf } from '@/base/bytes';
import { noise } from '@dev/images';

const MOST_THROWS = 256;

/** Neighbouring seeds begin alike. */
const WARM_UP_THROWS = 8;

/** Seeded choices, so that any run can be replayed. */
export class Dice {
  private readonly words: DataView;
  private thrown = WARM_UP_THROWS;

  constructor(seed: number) {
    this.words = viewOf(noise(4 * MOST_THROWS, seed));
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    return this.words.getUint32(4 * this.thrown++) / 2 ** 32;
  }

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  /** From 1 to `limit`, with every order of magnitude as likely as another. */
  magnitude(limit: number): number {
    return Math.round(limit ** this.fraction());
  }

  oneIn(odds: number): boolean {
    return this.below(odds) === 0;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.below(choices.length)];
  }
}
