import type { Stage } from '@/flashing/session';

import { brokenPromises, leftExactlyTheJob } from './checks';
import { Dice } from './dice';
import { FAULT_KINDS, type FaultKind } from './kinds';
import { chooseMoment, type Gap, rehearse } from './moments';
import { Rig } from './rig';
import { type LinkKind, makeSetup, type Setup } from './setup';
import { type Log, trace } from './trace';

export interface SeedResult {
  seed: number;
  fault: string;
  setup: string;
  stage: Stage | null;
  /** Whether the first flash ended in success. */
  healed: boolean;
  /** It ended by saying that a damaged command had changed flash outside the job. */
  strayed: boolean;
  /** Empty if every promise was kept. */
  problems: string[];
}

interface Plan {
  round: number;
  setup: Setup;
  gaps?: Gap[];
}

/** One round tries every kind of fault on the same board and job, which is rehearsed once. */
const plans = new Map<LinkKind, Plan>();

async function planFor(seed: number, kind: FaultKind): Promise<Plan> {
  const round = Math.floor(seed / FAULT_KINDS.length);
  const link = kind.link ?? (round % 3 === 2 ? 'native' : 'uart');
  const known = plans.get(link);
  const plan = known?.round === round ? known : { round, setup: await makeSetup(round, link) };
  plans.set(link, plan);
  return plan;
}

/** One flash with one fault, and a Retry if it failed. */
export async function runSeed(seed: number, log?: Log): Promise<SeedResult> {
  const kind = FAULT_KINDS[seed % FAULT_KINDS.length];
  const plan = await planFor(seed, kind);
  const problems: string[] = [];
  const result: SeedResult = {
    seed,
    fault: kind.name,
    setup: plan.setup.summary,
    stage: null,
    healed: false,
    strayed: false,
    problems,
  };
  try {
    const dice = new Dice(seed);
    const { stage, afterMs } = chooseMoment(dice, (plan.gaps ??= await rehearse(plan.setup)));
    result.stage = stage;
    const rig = await Rig.open(plan.setup);
    const note = log && trace(rig, log);
    const strikesAt = rig.clock.now() + afterMs;
    const callOff = rig.clock.schedule(afterMs, () => {
      note?.(`FAULT: ${kind.name}`);
      kind.strike(rig, dice);
    });

    const record = await rig.flash();
    callOff();
    result.healed = record?.result === 'success';
    result.strayed = record?.errorCode === 'WRITE_STRAYED';
    problems.push(...brokenPromises(rig, record, 1), ...wrongAnswers(rig, kind, strikesAt));
    if (!result.healed) problems.push(...(await retry(rig, kind)));

    if (!result.strayed && !leftExactlyTheJob(rig)) problems.push('flash outside the job changed');
  } catch (error) {
    problems.push((error as Error).message);
  }
  return result;
}

function wrongAnswers(rig: Rig, kind: FaultKind, struckAt: number): string[] {
  const { error, stage } = rig.session.store.getState();
  const tookMs = Math.round(rig.clock.now() - struckAt);
  const rightAnswers = [kind.mayFailWith?.(rig, stage), kind.damagesCommands && 'WRITE_STRAYED'];
  return [
    ...(error && !rightAnswers.includes(error.code)
      ? [`failed with ${error.code}: ${error.message}`]
      : []),
    ...(tookMs > (kind.endsWithinMs ?? Infinity) ? [`took ${tookMs} ms to stop`] : []),
  ];
}

async function retry(rig: Rig, kind: FaultKind): Promise<string[]> {
  const { workbench } = rig;
  rig.board.faults.clear();
  workbench.set({ writeProtect: false });
  kind.beforeRetry?.(rig);
  if (!workbench.store.getState().plugged) workbench.replug();
  await rig.pause();

  const record = await rig.flash();
  const failure = record?.result === 'success' ? [] : [`failed with ${record?.errorCode}`];
  return [...failure, ...brokenPromises(rig, record, 2)].map((problem) => `Retry: ${problem}`);
}
