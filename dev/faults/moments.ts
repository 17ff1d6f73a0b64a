import type { Stage } from '@/flashing/session';

import type { Dice } from './dice';
import { Rig } from './rig';
import type { Setup } from './setup';

/** The time between two things happening on the wire, in milliseconds from the tap on Flash. */
export interface Gap {
  stage: Stage;
  from: number;
  to: number;
}

/** Flashes once with no fault, to learn when each stage happens. */
export async function rehearse(setup: Setup): Promise<Gap[]> {
  const rig = await Rig.open(setup);
  const startedAt = rig.clock.now();
  const gaps: Gap[] = [];
  // The reset counts as connecting, since opening the port takes no time here.
  let hasAnswered = false;
  rig.board.on('command', () => (hasAnswered = true));
  const note = (): void => {
    const stage = (hasAnswered && rig.session.store.getState().stage) || 'connecting';
    gaps.push({ stage, from: gaps.at(-1)?.to ?? 0, to: rig.clock.now() - startedAt });
  };
  rig.board.wire.on('toBoard', note);
  rig.board.wire.on('toHost', note);
  await rig.flash();
  const { error } = rig.session.store.getState();
  if (error) throw new Error(`With no fault: ${error.message}`);
  return gaps;
}

/** Each stage is as likely as another, and within it each exchange, however short. */
export function chooseMoment(dice: Dice, gaps: readonly Gap[]): { stage: Stage; afterMs: number } {
  const stage = dice.pick([...new Set(gaps.map((gap) => gap.stage))]);
  const { from, to } = dice.pick(gaps.filter((gap) => gap.stage === stage));
  return { stage, afterMs: from + dice.fraction() * (to - from) };
}
