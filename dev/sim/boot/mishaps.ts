import type { Program } from '../chip/cpu';
import { type Machine, reboot } from '../chip/machine';
import { Printer } from './printing';

const FLOOD_BURST_LINES = 40;

export function* crash(machine: Machine): Program {
  const out = new Printer(machine);
  if (machine.model.family === 'ESP8266') {
    yield* out.lines(
      '',
      'Fatal exception 28(LoadProhibitedCause):',
      'epc1=0x40201066, excvaddr=0x00000000',
    );
  } else {
    yield* out.lines(
      '',
      "Guru Meditation Error: Core  0 panic'ed (LoadProhibited). Exception was unhandled.",
      '',
      'Core  0 register dump:',
      'PC      : 0x400d5f2a  PS      : 0x00060730  EXCVADDR: 0x00000000',
      '',
      'Backtrace: 0x400d5f27:0x3ffb4e10 0x400e3c51:0x3ffb4e30 0x40085d1e:0x3ffb4e60',
      '',
      'Rebooting...',
    );
  }
  yield* reboot(machine, 'software');
}

export function* brownOut(machine: Machine): Program {
  // Only firmware has a handler that says so; a loader just stops.
  if (machine.mode === 'firmware') {
    yield* new Printer(machine).lines('', 'Brownout detector was triggered', '');
    // Long enough for the host to collect it before native USB drops.
    yield 5;
  }
  yield* reboot(machine, 'brownout');
}

export function* flood(machine: Machine, baud: number, lineCount: number): Program {
  const out = new Printer(machine);
  machine.enter('firmware');
  machine.wire.setChipBaud(baud);
  for (let sent = 0; sent < lineCount; sent += FLOOD_BURST_LINES) {
    const length = Math.min(FLOOD_BURST_LINES, lineCount - sent);
    const burst = Array.from({ length }, (_, index) => {
      const number = sent + index + 1;
      return `${out.format('I', 'flood', `line ${number} adc=${(number * 2741) % 4096}`)}\r\n`;
    }).join('');
    machine.wire.sendToHost(burst);
    // Paced here, so that it holds on a link that takes no time as well.
    yield Math.max(machine.wire.drainMs, (burst.length * 10_000) / baud);
  }
}
