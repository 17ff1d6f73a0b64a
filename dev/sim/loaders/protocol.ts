import { viewOf } from '@/base/bytes';

import type { Program } from '../chip/cpu';
import { halt, type Machine } from '../chip/machine';
import { encodeFrame } from './slip';

export const OP = {
  FLASH_BEGIN: 0x02,
  FLASH_DATA: 0x03,
  FLASH_END: 0x04,
  MEM_BEGIN: 0x05,
  MEM_END: 0x06,
  MEM_DATA: 0x07,
  SYNC: 0x08,
  WRITE_REG: 0x09,
  READ_REG: 0x0a,
  SPI_SET_PARAMS: 0x0b,
  SPI_ATTACH: 0x0d,
  READ_FLASH_SLOW: 0x0e,
  CHANGE_BAUD: 0x0f,
  DEFL_BEGIN: 0x10,
  DEFL_DATA: 0x11,
  DEFL_END: 0x12,
  MD5: 0x13,
  SECURITY_INFO: 0x14,
  ERASE_FLASH: 0xd0,
  ERASE_REGION: 0xd1,
  READ_FLASH: 0xd2,
} as const;

export const HEADER_SIZE = 8;
export const DATA_HEADER_SIZE = 16;
export const SYNC_REPLIES = 8;

export function opcodeName(opcode: number): string {
  const known = Object.entries(OP).find(([, value]) => value === opcode);
  return known?.[0] ?? `0x${opcode.toString(16)}`;
}

/** A loader's receive buffer. A frame that is cut short leaves the end of the one before it. */
export class Request {
  private readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
    this.view = viewOf(this.bytes);
  }

  load(frame: Uint8Array): void {
    this.bytes.set(frame);
  }

  get isRequest(): boolean {
    return this.bytes[0] === 0;
  }

  get opcode(): number {
    return this.bytes[1];
  }

  /** As the header declares it. */
  get bodySize(): number {
    return this.view.getUint16(2, true);
  }

  /** The block that a DATA command carries. */
  get payload(): Uint8Array {
    const start = HEADER_SIZE + DATA_HEADER_SIZE;
    return this.bytes.subarray(start, start + this.word(0));
  }

  get checksumHolds(): boolean {
    const { payload } = this;
    let sum = 0xef;
    for (let i = 0; i < payload.length; i++) sum ^= payload[i];
    return sum === this.view.getUint32(4, true);
  }

  word(index: number): number {
    return this.view.getUint32(HEADER_SIZE + 4 * index, true);
  }
}

export function sendReply(machine: Machine, opcode: number, value: number, body: Uint8Array): void {
  const reply = new Uint8Array(HEADER_SIZE + body.length);
  reply.set([1, opcode]);
  viewOf(reply).setUint16(2, body.length, true);
  viewOf(reply).setUint32(4, value, true);
  reply.set(body, HEADER_SIZE);
  machine.wire.sendToHost(encodeFrame(reply));
}

/** Most chips do not survive touching an address where nothing is mapped. */
export function* touch(machine: Machine, address: number): Program {
  const { loadFault } = machine.model.rom;
  if (loadFault !== null && !machine.memory.isMapped(address)) yield* halt(machine, loadFault);
}

export function* writeRegisters(machine: Machine, request: Request): Program {
  for (let first = 0; 4 * first < request.bodySize; first += 4) {
    const address = request.word(first);
    yield request.word(first + 3) / 1000;
    yield* touch(machine, address);
    machine.memory.write(address, request.word(first + 1), request.word(first + 2));
  }
}

export function securityInfo({ model, identity }: Machine): Uint8Array | null {
  if (!model.securityInfo) return null;
  const { secureBoot, secureDownload, flashEncryption } = identity.security;
  const { lastKeyPurpose, ecoVersion } = model.securityInfo;
  const info = new Uint8Array(20);
  info[0] = (secureBoot ? 1 : 0) | (secureDownload ? 4 : 0);
  info[4] = flashEncryption ? 1 : 0;
  info[11] = lastKeyPurpose;
  if (ecoVersion === null) return info.subarray(0, 12);
  info[12] = model.chipId ?? 0;
  info[16] = ecoVersion;
  return info;
}
