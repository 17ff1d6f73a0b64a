import { SimBoard, SimUsbHost, VirtualClock } from '@dev/sim';

/** Steps are written `DTR RTS:wait`, as in `01:100`. */
function lineSteps(text) {
  return text.split(' ').map((step) => ({
    dtr: step[0] === '1',
    rts: step[1] === '1',
    waitMs: Number(step.slice(3)),
  }));
}

/** A board that has just been plugged in, with its port open. */
export async function pluggedBoard(options, baud = 115200) {
  const clock = new VirtualClock();
  const usb = new SimUsbHost(clock);
  const board = new SimBoard({ family: 'ESP32', clock, ...options });
  const heard = [];
  usb.on('data', (bytes) => heard.push(bytes));
  const id = usb.plug(board);
  await usb.requestPermission(id);
  await usb.open(id, baud);

  async function listen(durationMs = 900) {
    await clock.advance(durationMs);
    return Buffer.concat(heard.splice(0)).toString();
  }
  const signal = (steps) => clock.run(usb.runLineSequence(lineSteps(steps)));
  return { clock, usb, board, id, listen, signal };
}
