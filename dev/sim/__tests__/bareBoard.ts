import { OP, SimBoard, VirtualClock } from '@dev/sim';
import { encodeFrame } from '@dev/sim/loaders/slip';

export function request(opcode, words = [], payload = Buffer.alloc(0)) {
  const body = Buffer.concat([Buffer.from(Uint32Array.from(words).buffer), payload]);
  const header = Buffer.from([
    0,
    opcode,
    0,
    0,
    payload.reduce((sum, byte) => sum ^ byte, 0xef),
    0,
    0,
    0,
  ]);
  header.writeUInt16LE(body.length, 2);
  return Buffer.from(encodeFrame(Buffer.concat([header, body])));
}

export const dataRequest = (opcode, sequence, payload) =>
  request(opcode, [payload.length, sequence, 0, 0], payload);

export const SYNC = request(OP.SYNC, [0x20120707], Buffer.alloc(32, 0x55));

/** A board powered up in download mode, spoken to with none of the engine's code. */
export function bareBoard(options) {
  const clock = new VirtualClock();
  const board = new SimBoard({ clock, ...options });
  const heard = [];
  board.wire.on('toHost', (bytes) => heard.push(bytes));
  board.holdBoot(true);
  board.powerOn();

  /** Gives, in hex, all that the board says in the next minute. */
  async function exchange(...frames) {
    board.wire.sendToBoard(Buffer.concat(frames));
    await clock.advance(60_000);
    return Buffer.concat(heard.splice(0)).toString('hex');
  }

  async function startStub() {
    const name = options.family.toLowerCase().replace('-', '');
    const stub = await import(`esptool-js/lib/targets/stub_flasher/${name}.json`);
    for (const part of ['text', 'data']) {
      const bytes = Buffer.from(stub[part], 'base64');
      const blocks = Math.ceil(bytes.length / 0x1800);
      await exchange(request(OP.MEM_BEGIN, [bytes.length, blocks, 0x1800, stub[`${part}_start`]]));
      for (let i = 0; i < blocks; i++) {
        await exchange(dataRequest(OP.MEM_DATA, i, bytes.subarray(i * 0x1800, (i + 1) * 0x1800)));
      }
    }
    return exchange(request(OP.MEM_END, [0, stub.entry]));
  }

  return { clock, board, exchange, startStub };
}
