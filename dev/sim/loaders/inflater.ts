import { Inflate } from 'pako';

import { KIB } from '@/base/bytes';

/** Both loaders inflate into a buffer of this size, and write it when full or at the end. */
export const WINDOW_SIZE = 32 * KIB;

export class Inflater {
  state: 'open' | 'finished' | 'failed' = 'open';
  private readonly stream = new Inflate({ chunkSize: WINDOW_SIZE, windowBits: 15 });
  private readonly windows: Uint8Array[] = [];

  /** `expectedBytes` is BEGIN's block count times its block size. The stream must end by then. */
  constructor(private expectedBytes: number) {
    this.stream.onData = (window) => this.windows.push(window as Uint8Array);
    this.stream.onEnd = (status) => {
      this.state = status === 0 ? 'finished' : 'failed';
    };
  }

  /** Returns what is now ready to be written. */
  push(block: Uint8Array): Uint8Array[] {
    if (this.state === 'open') this.stream.push(block);
    this.expectedBytes -= block.length;
    if (this.state === 'open' && this.expectedBytes <= 0) this.state = 'failed';
    return this.windows.splice(0);
  }
}
