import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import type { Clock } from '@/base/clock';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { SimBoard } from './board';
import type { BoardOptions } from './boardOptions';
import { realClock } from './time/clocks';

const TIMER_SLACK_MS = 2;
const NAP_MS = 0.1;
const neverWoken = new Int32Array(new SharedArrayBuffer(4));

/** Node's timers are a millisecond off, as much as USB's whole latency, so this naps the rest. */
const preciseClock: Clock = {
  now: realClock.now,
  schedule(delayMs, callback) {
    const due = realClock.now() + delayMs;
    let cancel: () => void;
    const approach = (): void => {
      const leftMs = due - realClock.now();
      if (leftMs > TIMER_SLACK_MS) {
        cancel = realClock.schedule(leftMs - TIMER_SLACK_MS, approach);
        return;
      }
      const turn = setImmediate(() => {
        Atomics.wait(neverWoken, 0, 0, Math.min(NAP_MS, due - realClock.now()));
        (realClock.now() >= due ? callback : approach)();
      });
      cancel = () => clearImmediate(turn);
    };
    approach();
    return () => cancel();
  },
};

export interface ServedBoard {
  board: SimBoard;
  /** HOST:PORT */
  address: string;
  close(): void;
}

/** Puts a board on loopback TCP, in real time. Each client in turn finds it in download mode. */
export async function serveBoard(
  options: Omit<BoardOptions, 'clock'>,
  port = 0,
): Promise<ServedBoard> {
  const board = new SimBoard({ md5: nodeMd5, ...options, clock: preciseClock });
  let listening = enterDownloadMode(board);
  let client: Socket | null = null;
  board.wire.on('toHost', (bytes) => client?.write(bytes));

  const server = createServer({ noDelay: true }, (socket) => {
    if (client) return void socket.destroy();
    client = socket;
    socket.on('data', (bytes) => void listening.then(() => board.wire.sendToBoard(bytes)));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      client = null;
      listening = enterDownloadMode(board);
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  await listening;
  return {
    board,
    address: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      client?.destroy();
      server.close();
    },
  };
}

function enterDownloadMode(board: SimBoard): Promise<void> {
  board.holdBoot(true);
  board.powerOn();
  return new Promise((resolve) => {
    const stop = board.on('mode', (mode) => {
      if (mode !== 'rom') return;
      stop();
      resolve();
    });
  });
}
