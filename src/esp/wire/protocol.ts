import { concatBytes, viewOf } from '@/base/bytes';

import { encodeFrame } from './slip';

const OPCODES = {
  FLASH_BEGIN: 0x02,
  FLASH_DATA: 0x03,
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
  DEFLATE_BEGIN: 0x10,
  DEFLATE_DATA: 0x11,
  DEFLATE_END: 0x12,
  FLASH_MD5: 0x13,
  SECURITY_INFO: 0x14,
  ERASE_REGION: 0xd1,
  READ_FLASH: 0xd2,
} as const;

export type Command = keyof typeof OPCODES;

const HEADER_SIZE = 8;
const DIRECTION_REPLY = 1;
const CHECKSUM_SEED = 0xef;
const ROM_FAILED = 1;

export interface Request {
  command: Command;
  opcode: number;
  /** Ready for the wire. */
  frame: Uint8Array;
}

export interface Reply {
  opcode: number;
  value: number;
  data: Uint8Array;
  /** The chip's reason for refusing, or null if it did as asked. */
  refusal: number | null;
}

export function packWords(...words: number[]): Uint8Array {
  const bytes = new Uint8Array(words.length * 4);
  const view = viewOf(bytes);
  words.forEach((word, index) => view.setUint32(index * 4, word, true));
  return bytes;
}

export function requestWithBody(command: Command, body: Uint8Array, checksum = 0): Request {
  const opcode = OPCODES[command];
  const header = packWords((body.length << 16) | (opcode << 8), checksum);
  return { command, opcode, frame: encodeFrame(concatBytes([header, body])) };
}

/** Most commands take only 32-bit words. */
export function request(command: Command, ...words: number[]): Request {
  return requestWithBody(command, packWords(...words));
}

/** One block of a transfer: the only kind of frame that carries a checksum. */
export function dataRequest(
  command: 'MEM_DATA' | 'FLASH_DATA' | 'DEFLATE_DATA',
  sequence: number,
  payload: Uint8Array,
): Request {
  let checksum = CHECKSUM_SEED;
  for (let i = 0; i < payload.length; i++) checksum ^= payload[i];
  const body = concatBytes([packWords(payload.length, sequence, 0, 0), payload]);
  return requestWithBody(command, body, checksum);
}

/** Null for a frame that is not a whole reply. */
export function parseReply(frame: Uint8Array): Reply | null {
  if (frame.length < HEADER_SIZE + 2 || frame[0] !== DIRECTION_REPLY) return null;
  const view = viewOf(frame);
  const body = frame.subarray(HEADER_SIZE);
  if (view.getUint16(2, true) !== body.length || body.length % 2 !== 0) return null;

  // Data comes in whole words. The status after it has two bytes from a stub, four from most ROMs.
  const statusAt = body.length - (body.length % 4 || 4);
  const status = body[statusAt];
  // The stub sends the reason alone. A ROM sends a flag, then a reason that may be stale.
  const refusal = status === 0 ? null : status === ROM_FAILED ? body[statusAt + 1] : status;
  return {
    opcode: frame[1],
    value: view.getUint32(4, true),
    data: body.subarray(0, statusAt),
    refusal,
  };
}
