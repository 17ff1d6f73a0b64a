import { linkFault } from './faults';
import type { Link } from './link';
import { request } from './protocol';

/** Bits `high` down to `low` of the word at `address`. */
export interface BitField {
  address: number;
  high: number;
  low: number;
}

/** Joins the fields into one number of up to 53 bits, the first field highest. */
export type ReadBits = (...fields: BitField[]) => Promise<number>;

const ALL_BITS = 0xffffffff;
const MAX_READINGS = 4;

export function hasOddParity(value: number): boolean {
  return value.toString(2).replaceAll('0', '').length % 2 === 1;
}

/** Replies carry no checksum, so an answer counts only once it has come twice in a row. */
export async function confirmed<T>(
  read: () => Promise<T>,
  keyOf: (answer: T) => unknown = (answer) => answer,
): Promise<T> {
  let previous = await read();
  for (let readings = 1; readings < MAX_READINGS; readings++) {
    const answer = await read();
    if (keyOf(answer) === keyOf(previous)) return answer;
    previous = answer;
  }
  throw linkFault('The chip gave a different answer each time.');
}

/** The chip's memory-mapped words. Know the chip first: an unmapped address crashes it. */
export class Registers {
  private readonly constants = new Map<number, number>();

  constructor(
    private readonly link: Link,
    private readonly timeoutMs?: number,
  ) {}

  async read(address: number): Promise<number> {
    return (await this.link.command(request('READ_REG', address), this.timeoutMs)).value;
  }

  async write(address: number, value: number): Promise<void> {
    await this.link.command(request('WRITE_REG', address, value, ALL_BITS, 0), this.timeoutMs);
  }

  /** For words that do not change, such as eFuses: each is confirmed, then remembered. */
  readonly readBits: ReadBits = async (...fields) => {
    let joined = 0;
    for (const { address, high, low } of fields) {
      const word = this.constants.get(address) ?? (await confirmed(() => this.read(address)));
      this.constants.set(address, word);
      const span = 2 ** (high - low + 1);
      joined = joined * span + ((word >>> low) % span);
    }
    return joined;
  };

  async writeBits({ address, high, low }: BitField, value: number): Promise<void> {
    const mask = (2 ** (high - low + 1) - 1) << low;
    await this.write(address, ((await this.read(address)) & ~mask) | (value << low));
  }

  /** Gives the hardware time to act on a write. */
  settle(durationMs: number): Promise<void> {
    return this.link.drain(durationMs);
  }
}
