import { md5 } from '@noble/hashes/legacy.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { SECTOR_SIZE, viewOf } from '@/base/bytes';

import { INPUT, type Program } from '../chip/cpu';
import type { Machine } from '../chip/machine';
import {
  DATA_HEADER_SIZE,
  HEADER_SIZE,
  OP,
  Request,
  securityInfo,
  sendReply,
  SYNC_REPLIES,
  touch,
  writeRegisters,
} from './protocol';
import { encodeFrame, FrameReceiver } from './slip';
import { STUB_STATUS, StubWriter } from './stubWriter';

const FRAME_CAPACITY = HEADER_SIZE + 0x4000 + 0xff;
const START_UP_MS = 1;

const BODY_SIZES: Partial<Record<number, readonly number[]>> = {
  [OP.FLASH_BEGIN]: [16, 20],
  [OP.FLASH_END]: [4],
  [OP.SYNC]: [36],
  [OP.READ_REG]: [4],
  [OP.SPI_SET_PARAMS]: [24],
  [OP.SPI_ATTACH]: [4],
  [OP.CHANGE_BAUD]: [8],
  [OP.DEFL_BEGIN]: [16, 20],
  [OP.DEFL_END]: [4],
  [OP.MD5]: [16],
  [OP.SECURITY_INFO]: [0],
  [OP.ERASE_REGION]: [8],
  [OP.READ_FLASH]: [16],
};

/** A status alone, or a success that carries something. */
type Outcome = number | { value?: number; data?: Uint8Array };

/** Espressif's flasher stub, v1.2.2, less the commands that load another program into RAM. */
export class StubLoader {
  private readonly receiver = new FrameReceiver('stub', FRAME_CAPACITY);
  private readonly request = new Request(FRAME_CAPACITY);
  private writer: StubWriter | null = null;
  private flashSizeBytes: number;

  constructor(private readonly machine: Machine) {
    this.flashSizeBytes = machine.flash.bytes.length;
  }

  *run(): Program {
    const { machine, request } = this;
    yield START_UP_MS;
    machine.enter('stub');
    machine.memory.uartClockMHz = machine.model.stubUartClockMHz ?? machine.identity.crystalMHz;
    // One frame can arrive while another is worked on. A third finds no buffer and is lost.
    machine.cpu.onReceive((bytes) => this.receiver.feed(bytes));
    machine.wire.sendToHost(encodeFrame(new TextEncoder().encode('OHAI')));

    // Work done after a reply can only report its failure in place of the next command.
    let heldStatus: number = STUB_STATUS.OK;
    for (;;) {
      const frame = yield* this.nextFrame();
      request.load(frame);
      machine.noteCommand(request.opcode);
      if (!request.isRequest) {
        this.send(STUB_STATUS.BAD_COMMAND);
      } else if (frame.length !== HEADER_SIZE + request.bodySize) {
        this.send(STUB_STATUS.BAD_LENGTH);
      } else {
        const outcome: Outcome = heldStatus || (yield* this.execute());
        this.send(outcome);
        heldStatus = outcome === STUB_STATUS.OK ? yield* this.followUp() : STUB_STATUS.OK;
      }
    }
  }

  private *nextFrame(): Program<Uint8Array> {
    for (;;) {
      const frame = this.receiver.take();
      if (frame) return frame;
      yield INPUT;
    }
  }

  private send(outcome: Outcome): void {
    const { value = 0, data = [] } = typeof outcome === 'number' ? {} : outcome;
    const status = typeof outcome === 'number' ? outcome : STUB_STATUS.OK;
    sendReply(this.machine, this.request.opcode, value, Uint8Array.of(...data, status, 0));
  }

  private *execute(): Program<Outcome> {
    const { machine, request } = this;
    const { flash } = machine;
    if (BODY_SIZES[request.opcode]?.includes(request.bodySize) === false) {
      return STUB_STATUS.BAD_LENGTH;
    }

    const [address, size] = [request.word(0), request.word(1)];
    switch (request.opcode) {
      case OP.SYNC:
        for (let copy = 1; copy < SYNC_REPLIES; copy++) this.send(STUB_STATUS.OK);
        return STUB_STATUS.OK;
      case OP.FLASH_BEGIN:
      case OP.DEFL_BEGIN:
        this.writer = new StubWriter(machine, this.flashSizeBytes, request);
        return yield* this.writer.startNextErase();
      case OP.FLASH_DATA:
      case OP.DEFL_DATA:
        return this.checkBlock();
      case OP.FLASH_END:
      case OP.DEFL_END:
        if (!this.writer) return STUB_STATUS.NOT_BEGUN;
        if (this.writer.bytesLeft !== 0) return STUB_STATUS.BAD_LENGTH;
        this.writer = null;
        return STUB_STATUS.OK;
      case OP.READ_REG:
        yield* touch(machine, address);
        return { value: machine.memory.read(address) };
      case OP.WRITE_REG:
        if (!request.bodySize || request.bodySize % 16) return STUB_STATUS.TOO_LITTLE_DATA;
        yield* writeRegisters(machine, request);
        return STUB_STATUS.OK;
      case OP.SPI_SET_PARAMS:
        this.flashSizeBytes = size;
        return STUB_STATUS.OK;
      case OP.MD5:
        if (address + size > this.flashSizeBytes) return STUB_STATUS.SPI_FAILED;
        return { data: hexToBytes(yield* flash.md5(address, size)) };
      case OP.SECURITY_INFO: {
        const data = securityInfo(machine);
        return data ? { data } : STUB_STATUS.NOT_IMPLEMENTED;
      }
      case OP.ERASE_FLASH:
        yield* flash.erase(0, flash.bytes.length);
        return STUB_STATUS.OK;
      case OP.ERASE_REGION:
        if (address % SECTOR_SIZE || size % SECTOR_SIZE) return STUB_STATUS.BAD_LENGTH;
        yield* flash.erase(address, size);
        return STUB_STATUS.OK;
      case OP.SPI_ATTACH:
      case OP.CHANGE_BAUD:
      case OP.READ_FLASH:
        return STUB_STATUS.OK;
      default:
        return STUB_STATUS.BAD_COMMAND;
    }
  }

  private checkBlock(): number {
    const { request } = this;
    const isPlain = request.opcode === OP.FLASH_DATA;
    const blockSize = request.bodySize - DATA_HEADER_SIZE;
    if (blockSize < 0) return isPlain ? STUB_STATUS.TOO_LITTLE_DATA : STUB_STATUS.BAD_LENGTH;
    if (!this.writer) return STUB_STATUS.NOT_BEGUN;
    if (isPlain && request.word(0) !== blockSize) return STUB_STATUS.TOO_MUCH_DATA;
    return request.checksumHolds ? STUB_STATUS.OK : STUB_STATUS.BAD_CHECKSUM;
  }

  private *followUp(): Program<number> {
    const { request, writer } = this;
    const { opcode } = request;
    if (opcode === OP.CHANGE_BAUD) this.machine.wire.setChipBaud(request.word(0));
    if (opcode === OP.READ_FLASH) {
      return yield* this.streamFlash(request.word(0), request.word(1), request.word(2));
    }
    const carriesBlock = opcode === OP.FLASH_DATA || opcode === OP.DEFL_DATA;
    return carriesBlock && writer ? yield* writer.write(request) : STUB_STATUS.OK;
  }

  private *streamFlash(address: number, size: number, packetSize: number): Program<number> {
    const { flash, wire } = this.machine;
    if (packetSize > SECTOR_SIZE) return STUB_STATUS.BAD_LENGTH;
    const hash = md5.create();
    for (let sent = 0, acked = 0; sent < size || acked < size;) {
      if (sent < size) {
        const length = Math.min(packetSize, size - sent);
        if (address + sent + length > this.flashSizeBytes) return STUB_STATUS.SPI_FAILED;
        const packet = yield* flash.read(address + sent, length);
        hash.update(packet);
        wire.sendToHost(encodeFrame(packet));
        sent += length;
      }
      const ack = yield* this.nextFrame();
      if (ack.length !== 4) break;
      acked = viewOf(ack).getUint32(0, true);
    }
    wire.sendToHost(encodeFrame(hash.digest()));
    return STUB_STATUS.OK;
  }
}
