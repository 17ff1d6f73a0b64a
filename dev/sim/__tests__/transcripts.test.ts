import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bareBoard, SYNC } from './bareBoard';

const FOLDER = join(__dirname, '../../../test/fixtures/rom-transcripts');
const transcripts = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.json'))
  .map((file) => JSON.parse(readFileSync(join(FOLDER, file), 'utf8')));

describe.each(transcripts)('the simulated $chip answers as the real one', ({ chip, scenarios }) => {
  const family = chip.toUpperCase().replace(/^ESP32(?=.)/, 'ESP32-');
  const stepsOf = (name) => scenarios.find((scenario) => scenario.name === name).steps;

  test.each(scenarios)('$name', async ({ name, steps }) => {
    const { exchange, startStub } = bareBoard({ family });
    async function replay(recorded) {
      for (const step of recorded) {
        const answer = await exchange(Buffer.from(step.send, 'hex'));
        expect(step.prefix ? answer.slice(0, step.expect.length) : answer).toBe(step.expect);
      }
    }

    const [start] = name.split('/');
    if (start !== 'power') await exchange();
    if (start === 'rom') await replay(stepsOf('reset/prepare'));
    if (['synced', 'ohai', 'stub'].includes(start)) await exchange(SYNC);
    if (['ohai', 'stub'].includes(start)) await startStub();
    if (start === 'stub') await replay(stepsOf('ohai/prepare'));
    await replay(steps);
  });
});
