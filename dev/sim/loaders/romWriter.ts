import { alignDown, alignUp, MIB, SECTOR_SIZE } from '@/base/bytes';

import type { Program } from '../chip/cpu';
import type { Machine } from '../chip/machine';
import { BLOCK_SIZE } from '../chip/norFlash';
import { Inflater, WINDOW_SIZE } from './inflater';
import { DATA_HEADER_SIZE, OP, type Request } from './protocol';

export const ROM_STATUS = {
  OK: 0,
  BAD_MESSAGE: 0x05,
  FAILED: 0x06,
  BAD_CHECKSUM: 0x07,
  READ_FAILED: 0x09,
  BAD_READ_LENGTH: 0x0a,
  INFLATE_FAILED: 0x0b,
} as const;

/** The ROM sends the flash three address bytes. */
export const ROM_ADDRESS_SPAN = 16 * MIB;

/** The ROM's BEGIN and DATA commands, for flash and RAM. Each gives a status. */
export class RomWriter {
  /** What the ROM believes until SPI_SET_PARAMS. The ESP8266's has no such command or limit. */
  flashSizeBytes: number;
  private run = { address: 0, blockSize: 0, blockCount: 0, nextBlock: 0 };
  private inflater: Inflater | null = null;
  private spoilt = false;
  private readonly inflateBuffer = new Uint8Array(WINDOW_SIZE);

  constructor(private readonly machine: Machine) {
    const takesParams = machine.model.rom.lastOpcode >= OP.SPI_SET_PARAMS;
    this.flashSizeBytes = takesParams ? 2 * MIB : ROM_ADDRESS_SPAN;
  }

  get hasEveryBlock(): boolean {
    return this.run.nextBlock >= this.run.blockCount;
  }

  *begin(request: Request): Program<number> {
    const [size, blockCount, blockSize, address] = [0, 1, 2, 3].map((i) => request.word(i));
    this.run = { address, blockSize, blockCount, nextBlock: 0 };
    this.inflater = request.opcode === OP.DEFL_BEGIN ? new Inflater(blockCount * blockSize) : null;
    this.spoilt = false;
    if (request.opcode === OP.MEM_BEGIN) return ROM_STATUS.OK;
    if (address + size > this.flashSizeBytes) return ROM_STATUS.FAILED;

    const start = alignDown(address, SECTOR_SIZE) % ROM_ADDRESS_SPAN;
    const asked = alignUp(size, SECTOR_SIZE);
    // The ESP8266 forgets to count the sectors that it erases before the first block border.
    const uncounted = Math.min(asked, BLOCK_SIZE - (start % BLOCK_SIZE));
    yield* this.machine.flash.erase(
      start,
      asked + (this.machine.model.rom.overErases ? uncounted : 0),
    );
    return ROM_STATUS.OK;
  }

  *data(request: Request): Program<number> {
    const { run, machine } = this;
    const { opcode, payload } = request;
    if (run.blockSize === 0 && machine.model.rom.acksDataWithoutBegin) return ROM_STATUS.OK;
    const malformed =
      request.bodySize !== DATA_HEADER_SIZE + request.word(0) ||
      payload.length > run.blockSize ||
      (opcode === OP.FLASH_DATA && payload.length % 4 !== 0);
    if (malformed || request.word(1) !== run.nextBlock) return ROM_STATUS.BAD_MESSAGE;

    // A block with a bad checksum still uses up its number.
    run.nextBlock++;
    if (!request.checksumHolds) return ROM_STATUS.BAD_CHECKSUM;
    if (opcode === OP.DEFL_DATA) return yield* this.inflate(payload);
    if (opcode === OP.FLASH_DATA) {
      yield* this.program(payload);
    } else {
      machine.memory.load(run.address, payload);
      run.address += payload.length;
    }
    return ROM_STATUS.OK;
  }

  private *inflate(block: Uint8Array): Program<number> {
    if (!this.inflater) return ROM_STATUS.INFLATE_FAILED;
    const windows = this.inflater.push(block);
    // Given short blocks or an overstated count, a real ROM acks and writes wrong bytes.
    const endsEarly = block.length < this.run.blockSize || this.inflater.state === 'finished';
    if (endsEarly && !this.hasEveryBlock) this.spoilt = true;

    const { overWrites } = this.machine.model.rom;
    const endsOnBorder =
      this.inflater.state === 'finished' && windows.every(({ length }) => length === WINDOW_SIZE);
    if (overWrites && endsOnBorder) windows.push(new Uint8Array(0));
    for (const window of windows) {
      if (!this.spoilt) this.inflateBuffer.set(window);
      yield* this.program(
        this.inflateBuffer.subarray(0, overWrites ? WINDOW_SIZE : alignUp(window.length, 4)),
      );
    }
    return this.inflater.state === 'failed' ? ROM_STATUS.INFLATE_FAILED : ROM_STATUS.OK;
  }

  private *program(bytes: Uint8Array): Program {
    const { address } = this.run;
    this.run.address += bytes.length;
    if (this.run.address > this.flashSizeBytes) return;
    yield* this.machine.flash.program(address % ROM_ADDRESS_SPAN, bytes);
  }
}
