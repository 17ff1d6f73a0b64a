import type { ErrorCode } from '@/base/errors';
import type { Stage } from '@/flashing/session';
import { noise } from '@dev/images';
import { OP } from '@dev/sim';
import type { GlitchKind } from '@dev/sim/faults';

import type { Dice } from './dice';
import type { Rig } from './rig';
import type { LinkKind } from './setup';

const BODY_POSITION = 9;
const COMMANDS_WITH_A_RANGE = [
  [OP.FLASH_BEGIN, OP.DEFL_BEGIN, OP.ERASE_REGION],
  [OP.FLASH_BEGIN, OP.ERASE_REGION],
  [OP.MD5, OP.READ_FLASH, OP.READ_FLASH_SLOW, OP.SPI_SET_PARAMS],
];

export interface FaultKind {
  name: string;
  /** The only kind of link that it can happen on. */
  link?: LinkKind;
  strike(rig: Rig, dice: Dice): void;
  /** The one failure that is a right answer, given the stage reached. Otherwise it must heal. */
  mayFailWith?(rig: Rig, stage: Stage | null): ErrorCode | null;
  /** Addresses and sizes travel with no checksum, so this can send an erase or write astray. */
  damagesCommands?: boolean;
  /** The job must end this soon after it strikes. */
  endsWithinMs?: number;
  beforeRetry?(rig: Rig): void;
}

function glitch(name: string, kind: GlitchKind, length: (dice: Dice) => number): FaultKind {
  return {
    name,
    damagesCommands: true,
    strike: ({ board }, dice) =>
      board.faults.glitch({
        kind,
        direction: dice.pick(['toBoard', 'toHost']),
        afterBytes: dice.below(dice.pick([30, 30, 100, 3000])),
        length: length(dice),
        mask: dice.oneIn(2) ? 1 << dice.below(8) : 1 + dice.below(255),
      }),
  };
}

const fewBytes = (dice: Dice): number => (dice.oneIn(4) ? dice.magnitude(64) : 1);

function detachedOnceChanging({ board }: Rig, stage: Stage | null): ErrorCode | null {
  const isChanging = stage !== 'connecting' && stage !== 'syncing';
  return board.wire.isNativeUsb && isChanging ? 'USB_DETACHED' : null;
}

const UNPLUG: FaultKind = {
  name: 'unplug',
  strike: ({ workbench }) => workbench.unplug(),
  mayFailWith: () => 'USB_DETACHED',
  endsWithinMs: 6000,
};

export const FAULT_KINDS: readonly FaultKind[] = [
  UNPLUG,
  glitch('lost bytes', 'lose', fewBytes),
  glitch('doubled bytes', 'double', fewBytes),
  glitch('corrupted bytes', 'corrupt', fewBytes),
  glitch('corruption that passes the checksum', 'corrupt', () => 2),
  {
    name: 'flipped bit in an address or size',
    damagesCommands: true,
    strike: ({ board }, dice) =>
      board.faults.glitch({
        kind: 'corrupt',
        direction: 'toBoard',
        opcodes: dice.pick(COMMANDS_WITH_A_RANGE),
        afterBytes: BODY_POSITION + 4 * dice.pick([0, 0, 1, 3]) + dice.pick([1, 2]),
        mask: 1 << dice.below(8),
      }),
  },
  {
    name: 'late reply',
    strike: ({ board }, dice) => board.faults.delayNextReply(50 * dice.magnitude(300)),
  },
  {
    name: 'boot noise',
    strike({ board }, dice) {
      board.faults.bootNoise = noise(dice.magnitude(600), dice.below(1e6));
      board.print(board.faults.bootNoise);
    },
  },
  { name: 'brownout', strike: ({ board }) => board.brownOut(), mayFailWith: detachedOnceChanging },
  {
    name: 'baud too high',
    link: 'uart',
    damagesCommands: true,
    strike({ board }, dice) {
      board.faults.maxBaud = dice.pick([115200, 230400, 460800]);
      board.faults.damageInterval = 10 * dice.magnitude(1000);
    },
  },
  {
    name: 'write-protected flash',
    strike: ({ workbench }) => workbench.set({ writeProtect: true }),
    mayFailWith: () => 'VERIFY_MISMATCH',
  },
  {
    name: 'native USB under a new id',
    link: 'native',
    strike: ({ board }) => board.pressReset(),
    mayFailWith: detachedOnceChanging,
  },
  { ...UNPLUG, name: 'another board before Retry', beforeRetry: (rig) => rig.plugNewBoard() },
  {
    name: 'Cancel',
    strike: ({ session }) => session.cancel(),
    mayFailWith: () => 'CANCELLED',
    endsWithinMs: 2000,
  },
  { name: 'double tap on Flash', strike: (rig) => void rig.tapFlash() },
  { name: 'loader hangs', strike: ({ board }) => board.halt(), mayFailWith: detachedOnceChanging },
];
