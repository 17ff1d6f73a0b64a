import { FAULT_KINDS } from '../kinds';
import { runSeed } from '../runSeed';

const ROUNDS = [0, 1, 2, 3, 4, 5, 6, 7];

// `npm run bench -- faults` runs 10,000 seeds; `--seed N` replays one with a trace of the wire.
test.each(ROUNDS)('every kind of fault is survived on board and job %i', async (round) => {
  for (const index of FAULT_KINDS.keys()) {
    const result = await runSeed(round * FAULT_KINDS.length + index);
    expect(result).toEqual({ ...result, problems: [] });
  }
});
