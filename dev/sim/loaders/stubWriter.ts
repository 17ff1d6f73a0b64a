import { alignDown, alignUp, isErased, SECTOR_SIZE } from '@/base/bytes';

import type { Program } from '../chip/cpu';
import { halt, type Machine } from '../chip/machine';
import { Inflater } from './inflater';
import { OP, type Request } from './protocol';

export const STUB_STATUS = {
  OK: 0,
  BAD_LENGTH: 0xc0,
  BAD_CHECKSUM: 0xc1,
  BAD_COMMAND: 0xc3,
  SPI_FAILED: 0xc4,
  NOT_BEGUN: 0xc6,
  INFLATE_FAILED: 0xc7,
  TOO_LITTLE_DATA: 0xc8,
  TOO_MUCH_DATA: 0xc9,
  NOT_IMPLEMENTED: 0xff,
} as const;

/** One run of the stub's, from BEGIN to END. It erases in the background, ahead of the data. */
export class StubWriter {
  bytesLeft: number;
  private address: number;
  private erasedTo: number;
  private readonly eraseEnd: number;
  private readonly inflater: Inflater | null;
  /** Leading blank sectors are not erased. From the first used one on, all are. */
  private metUsedSector = false;

  constructor(
    private readonly machine: Machine,
    private readonly flashSizeBytes: number,
    begin: Request,
  ) {
    this.bytesLeft = begin.word(0);
    this.address = begin.word(3);
    this.erasedTo = alignDown(this.address, SECTOR_SIZE);
    this.eraseEnd = alignUp(this.address + this.bytesLeft, SECTOR_SIZE);
    this.inflater =
      begin.opcode === OP.DEFL_BEGIN ? new Inflater(begin.word(1) * begin.word(2)) : null;
  }

  *startNextErase(): Program<number> {
    const { flash } = this.machine;
    if (this.erasedTo >= this.eraseEnd) return STUB_STATUS.OK;
    if (!this.metUsedSector) {
      if (this.erasedTo >= this.flashSizeBytes) return STUB_STATUS.SPI_FAILED;
      this.metUsedSector = !isErased(yield* flash.read(this.erasedTo, SECTOR_SIZE));
    }
    if (!this.metUsedSector) {
      this.erasedTo += SECTOR_SIZE;
    } else if (!flash.busy) {
      this.erasedTo += flash.startErase(this.erasedTo, this.eraseEnd - this.erasedTo);
    }
    return STUB_STATUS.OK;
  }

  /** Sequence numbers are not looked at, so a block that is sent twice is written twice. */
  *write({ opcode, payload }: Request): Program<number> {
    if (opcode === OP.FLASH_DATA) return yield* this.program(payload.subarray(0, this.bytesLeft));
    if (!this.inflater) return STUB_STATUS.INFLATE_FAILED;

    let status = yield* this.startNextErase();
    for (const window of this.inflater.push(payload)) {
      status ||= yield* this.program(window);
      status ||= yield* this.startNextErase();
    }
    return status || (this.inflater.state === 'failed' ? STUB_STATUS.INFLATE_FAILED : status);
  }

  private *program(bytes: Uint8Array): Program<number> {
    const { flash } = this.machine;
    const end = this.address + bytes.length;
    while (this.erasedTo < end) {
      // Given more than BEGIN announced, the real stub waits for an erase that never starts.
      if (this.erasedTo >= this.eraseEnd) yield* halt(this.machine);
      yield* flash.ready();
      const status = yield* this.startNextErase();
      if (status !== STUB_STATUS.OK) return status;
    }
    if (end > this.flashSizeBytes) return STUB_STATUS.SPI_FAILED;
    yield* flash.program(this.address, bytes);
    this.address = end;
    this.bytesLeft -= bytes.length;
    return STUB_STATUS.OK;
  }
}
