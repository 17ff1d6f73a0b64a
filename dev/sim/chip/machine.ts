import type { Faults } from '../faults';
import type { Timeline } from '../time/timeline';
import type { Wire } from '../usb/wire';
import type { AddressSpace } from './addressSpace';
import { type Cpu, hang, type Program } from './cpu';
import type { ChipModel, Identity } from './model';
import type { NorFlash } from './norFlash';

export type BoardMode = 'off' | 'in reset' | 'booting' | 'firmware' | 'rom' | 'stub' | 'halted';

/** `power` also stands for the EN pin. `software` and `usb` restart the core alone. */
export type ResetCause = 'power' | 'brownout' | 'watchdog' | 'software' | 'usb';

/** The hardware as a program on the chip sees it. */
export interface Machine {
  readonly model: ChipModel;
  readonly identity: Identity;
  readonly timeline: Timeline;
  readonly cpu: Cpu;
  readonly memory: AddressSpace;
  readonly flash: NorFlash;
  readonly wire: Wire;
  readonly faults: Faults;
  readonly mode: BoardMode;
  enter(mode: BoardMode): void;
  noteCommand(opcode: number): void;
  restart(cause: ResetCause): void;
}

export function* halt(machine: Machine, lastWords = ''): Program<never> {
  machine.wire.sendToHost(lastWords);
  machine.enter('halted');
  return yield* hang();
}

/** Restarts the chip once it has finished printing. */
export function* reboot(machine: Machine, cause: ResetCause): Program<never> {
  yield machine.wire.drainMs;
  machine.restart(cause);
  return yield* hang();
}
