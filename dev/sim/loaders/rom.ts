import { concatBytes } from '@/base/bytes';

import { INPUT, type Program } from '../chip/cpu';
import { halt, type Machine, reboot } from '../chip/machine';
import {
  OP,
  Request,
  securityInfo,
  sendReply,
  SYNC_REPLIES,
  touch,
  writeRegisters,
} from './protocol';
import { ROM_ADDRESS_SPAN, ROM_STATUS, RomWriter } from './romWriter';
import { encodeFrame, FrameReceiver } from './slip';
import { StubLoader } from './stub';

const FRAME_CAPACITY = 0x2000;
/** The ESP32's, which is the smallest. */
const UART_BUFFER_SIZE = 256;
const SLOW_READ_SIZE = 64;
const MD5_HEX_LENGTH = 32;
const SYNC_WORD = 0x20120707;
const NOTHING: Uint8Array = new Uint8Array(0);
const EMPTY_FRAME = encodeFrame(NOTHING);

const SECURE_DOWNLOAD_OPS: readonly number[] = [
  OP.FLASH_BEGIN,
  OP.FLASH_DATA,
  OP.FLASH_END,
  OP.SYNC,
  OP.SPI_SET_PARAMS,
  OP.SPI_ATTACH,
  OP.CHANGE_BAUD,
  OP.SECURITY_INFO,
];
const ALL_OPS: readonly number[] = Object.values(OP);

const BODY_SIZES: Partial<Record<number, number>> = {
  [OP.FLASH_END]: 4,
  [OP.MEM_BEGIN]: 16,
  [OP.MEM_END]: 8,
  [OP.SYNC]: 36,
  [OP.READ_REG]: 4,
  [OP.SPI_SET_PARAMS]: 24,
  [OP.SPI_ATTACH]: 8,
  [OP.READ_FLASH_SLOW]: 8,
  [OP.CHANGE_BAUD]: 8,
  [OP.DEFL_END]: 4,
  [OP.MD5]: 16,
};

/** The download mode of a chip's mask ROM. It does one thing at a time, then replies. */
export class RomLoader {
  private readonly receiver = new FrameReceiver('rom', FRAME_CAPACITY);
  private readonly request = new Request(FRAME_CAPACITY);
  private readonly writer: RomWriter;
  private fifo = NOTHING;
  private busy = false;
  /** Never cleared: whatever a command does not set goes out as the one before left it. */
  private readonly reply = { opcode: 0, value: 0, body: new Uint8Array(68), dataSize: 0 };

  constructor(private readonly machine: Machine) {
    this.writer = new RomWriter(machine);
  }

  *run(): Program {
    const { machine, request, reply } = this;
    machine.enter('rom');
    machine.wire.detectsBaud = true;
    machine.cpu.onReceive((bytes) => {
      const room = this.busy && !machine.wire.isNativeUsb ? UART_BUFFER_SIZE : Infinity;
      this.fifo = concatBytes([this.fifo, bytes]).subarray(0, room);
    });

    for (;;) {
      yield* this.receive();
      // Until a SYNC has set the baud, nothing else is understood.
      const isSync = request.opcode === OP.SYNC && request.word(0) === SYNC_WORD;
      if (machine.wire.detectsBaud && !isSync) continue;
      machine.wire.detectsBaud = false;

      machine.noteCommand(request.opcode);
      reply.dataSize = 0;
      if (this.knowsCommand()) reply.opcode = request.opcode;
      if (this.knowsCommand() && this.bodySizeFits()) {
        this.send(yield* this.execute());
        yield* this.followUp();
      } else {
        this.send(ROM_STATUS.BAD_MESSAGE);
      }
    }
  }

  private *receive(): Program {
    for (this.busy = false; !this.busy;) {
      this.fifo = this.receiver.feed(this.fifo);
      const frame = this.receiver.take();
      if (frame) this.request.load(frame);
      else yield INPUT;
      this.busy = frame !== null;
    }
  }

  private knowsCommand(): boolean {
    const { model, identity } = this.machine;
    const { opcode, isRequest } = this.request;
    const allowed = identity.security.secureDownload ? SECURE_DOWNLOAD_OPS : ALL_OPS;
    return isRequest && opcode <= model.rom.lastOpcode && allowed.includes(opcode);
  }

  private bodySizeFits(): boolean {
    const { opcode, bodySize } = this.request;
    if (opcode === OP.WRITE_REG) return bodySize % 16 === 0 && bodySize < FRAME_CAPACITY;
    const beginsFlash = opcode === OP.FLASH_BEGIN || opcode === OP.DEFL_BEGIN;
    const expected = beginsFlash ? 4 * this.machine.model.rom.beginWords : BODY_SIZES[opcode];
    return expected === undefined || bodySize === expected;
  }

  private *execute(): Program<number> {
    const { machine, request, reply, writer } = this;
    switch (request.opcode) {
      case OP.FLASH_BEGIN:
      case OP.DEFL_BEGIN:
      case OP.MEM_BEGIN:
        return yield* writer.begin(request);
      case OP.FLASH_DATA:
      case OP.DEFL_DATA:
      case OP.MEM_DATA:
        return yield* writer.data(request);
      case OP.FLASH_END:
      case OP.MEM_END:
        return writer.hasEveryBlock ? ROM_STATUS.OK : ROM_STATUS.FAILED;
      case OP.MD5:
      case OP.READ_FLASH_SLOW:
        return yield* this.readFlash(request.word(0), request.word(1));
      case OP.SYNC:
        reply.value = request.word(0);
        break;
      case OP.READ_REG:
        yield* touch(machine, request.word(0));
        reply.value = machine.memory.read(request.word(0));
        break;
      case OP.WRITE_REG:
        yield* writeRegisters(machine, request);
        break;
      case OP.SPI_SET_PARAMS:
        writer.flashSizeBytes = request.word(1);
        break;
      case OP.SECURITY_INFO: {
        const info = securityInfo(machine) ?? NOTHING;
        reply.body.set(info);
        reply.dataSize = info.length;
      }
    }
    return ROM_STATUS.OK;
  }

  private *readFlash(address: number, size: number): Program<number> {
    const { reply, machine } = this;
    const hashes = this.request.opcode === OP.MD5;
    reply.dataSize = hashes ? MD5_HEX_LENGTH : SLOW_READ_SIZE;
    if (!hashes && size > SLOW_READ_SIZE) return ROM_STATUS.BAD_READ_LENGTH;
    if (address + size > this.writer.flashSizeBytes) return ROM_STATUS.READ_FAILED;

    const offset = address % ROM_ADDRESS_SPAN;
    if (hashes) reply.body.set(new TextEncoder().encode(yield* machine.flash.md5(offset, size)));
    else reply.body.set(yield* machine.flash.read(offset, size));
    return ROM_STATUS.OK;
  }

  private send(status: number): void {
    const { rom } = this.machine.model;
    const { opcode, value, body, dataSize } = this.reply;
    const failed = status !== ROM_STATUS.OK;
    const leavesOldCode = opcode === OP.FLASH_BEGIN || opcode === OP.FLASH_DATA;
    body[dataSize] = failed ? 1 : 0;
    if (failed || !leavesOldCode) body[dataSize + 1] = status;

    // The stale opcode is why a command refused straight after SYNC is refused eight times.
    const copies = opcode === OP.SYNC ? SYNC_REPLIES : 1;
    for (let copy = 0; copy < copies; copy++) {
      sendReply(this.machine, opcode, value, body.subarray(0, dataSize + rom.statusLength));
    }
    if (opcode === OP.SYNC && !rom.keepsSyncValue) this.reply.value = 0;
  }

  private *followUp(): Program {
    const { machine, request } = this;
    const { wire, model, identity } = machine;
    const staysInLoader = request.word(0) !== 0;
    if (request.opcode === OP.CHANGE_BAUD) {
      const assumedMHz = model.rom.assumedCrystalMHz?.(identity.crystalMHz) ?? identity.crystalMHz;
      wire.sendToHost(EMPTY_FRAME);
      wire.setChipBaud((request.word(0) * identity.crystalMHz) / assumedMHz);
    } else if (request.opcode === OP.MEM_END && !staysInLoader) {
      const starts = this.writer.hasEveryBlock && machine.memory.holdsCodeAt(request.word(1));
      yield* starts && !machine.faults.stubHangs ? new StubLoader(machine).run() : halt(machine);
    } else if (
      request.opcode === OP.FLASH_END ||
      (request.opcode === OP.DEFL_END && !staysInLoader)
    ) {
      yield* this.leave(!staysInLoader);
    }
  }

  private *leave(reboots: boolean): Program {
    const { machine } = this;
    const { farewell, rebootsOnFlashEnd } = machine.model.rom;
    if (reboots) machine.wire.sendToHost(EMPTY_FRAME);
    if (reboots && rebootsOnFlashEnd) yield* reboot(machine, 'software');
    yield* halt(machine, farewell);
  }
}
