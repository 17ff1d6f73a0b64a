// What the transcripts cannot show: timing, buffering, and the chips that have none.
import { deflateSync } from 'node:zlib';

import { KIB } from '@/base/bytes';
import { codeLike } from '@dev/images';
import { OP } from '@dev/sim';

import { bareBoard, dataRequest, request, SYNC } from './bareBoard';

const USED_FLASH = [{ offset: 0, bytes: new Uint8Array(256 * KIB) }];
const READ_MAGIC = request(OP.READ_REG, [0x40001000]);
const countReplies = (hex) => hex.split('c001').length - 1;

async function synced(family = 'ESP32') {
  const bare = bareBoard({ family, contents: USED_FLASH });
  await bare.exchange();
  await bare.exchange(SYNC);
  return bare;
}

async function onStub() {
  const bare = await synced();
  await bare.startStub();
  return bare;
}

test('programming clears bits and never sets them', async () => {
  const { board, exchange } = await synced();
  board.flash.bytes.fill(0x0f, 0, 4);
  await exchange(request(OP.FLASH_BEGIN, [0, 1, 4, 0]));
  await exchange(dataRequest(OP.FLASH_DATA, 0, Buffer.alloc(4, 0x3c)));
  expect(board.flash.bytes[0]).toBe(0x0c);
});

test('the ESP8266 ROM erases the sectors before a block border twice over', async () => {
  const { board, exchange } = await synced('ESP8266');
  await exchange(request(OP.FLASH_BEGIN, [0x3000, 0, 0x400, 0xe000]));
  expect(board.flash.bytes.indexOf(0xff)).toBe(0xe000);
  expect(board.flash.bytes.indexOf(0, 0xe000)).toBe(0x13000);
});

test('the ROM acks short deflate blocks and writes wrong bytes', async () => {
  const { board, exchange } = await synced();
  const data = codeLike(KIB);
  const stream = deflateSync(data);
  await exchange(request(OP.DEFL_BEGIN, [KIB, 2, 0x400, 0]));
  await exchange(dataRequest(OP.DEFL_DATA, 0, stream.subarray(0, 100)));
  expect(await exchange(dataRequest(OP.DEFL_DATA, 1, stream.subarray(100)))).toMatch(/0{8}c0$/);
  expect(board.flash.bytes.subarray(0, KIB)).not.toEqual(data);
});

test('erasing takes 150 ms a block and 45 ms a sector', async () => {
  const { board, clock, exchange } = await onStub();
  const times = [];
  board.on('command', () => times.push(clock.now()));
  board.wire.on('toHost', () => times.push(clock.now()));
  await exchange(request(OP.ERASE_REGION, [0xf000, 0x12000]));
  const replyAndLatencyMs = 12 / 11.52 + 1;
  expect(times[1] - times[0]).toBeCloseTo(45 + 150 + 45 + replyAndLatencyMs);
});

test('the stub acks a block before writing it, buffers one more frame and loses a third', async () => {
  const { board, clock, exchange } = await onStub();
  await exchange(request(OP.FLASH_BEGIN, [8 * KIB, 1, 8 * KIB, 0]));
  const { durationMs } = board.wire.sendToBoard(
    dataRequest(OP.FLASH_DATA, 0, Buffer.alloc(8 * KIB, 7)),
  );
  await clock.advance(durationMs + 5);
  expect(board.flash.totals.programmed).toBe(0);

  board.wire.sendToBoard(READ_MAGIC);
  await clock.advance(5);
  expect(countReplies(await exchange(READ_MAGIC))).toBe(2);
  expect(board.flash.totals.programmed).toBe(8 * KIB);
});

test('a lone C0 deafens the stub until a bad escape', async () => {
  const { exchange } = await onStub();
  await exchange(Buffer.from([0xc0]));
  expect((await exchange(READ_MAGIC)) + (await exchange(READ_MAGIC))).toBe('');
  await exchange(Buffer.from([0xdb, 0]));
  expect(countReplies(await exchange(READ_MAGIC))).toBe(1);
});

test('a ROM that is out of step hears only the second of two frames in a row', async () => {
  const { exchange } = await synced();
  const badEscape = Buffer.from([0xdb, 0]);
  expect(await exchange(Buffer.from([0xc0]), badEscape, READ_MAGIC, badEscape, READ_MAGIC)).toBe(
    '',
  );
  expect(countReplies(await exchange(READ_MAGIC))).toBe(1);
});

test('more data than BEGIN announced hangs the stub', async () => {
  const { board, exchange } = await onStub();
  await exchange(request(OP.DEFL_BEGIN, [4 * KIB, 1, 0x4000, 0]));
  await exchange(dataRequest(OP.DEFL_DATA, 0, deflateSync(codeLike(8 * KIB))));
  expect(board.mode).toBe('halted');
});
