import { VirtualClock } from '@dev/sim';

import { BLANK_FILTER } from '../filter';
import { LiveLog } from '../liveLog';

const numbered = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => `line ${from + n}`);
const textsOf = (lines) => lines.map((line) => line.text);

function setUp(limit = 100) {
  const clock = new VirtualClock();
  const log = new LiveLog(clock, limit, () => undefined);
  return {
    clock,
    log,
    drawn: () => textsOf(log.store.getState().lines).reverse(),
    async print(lines, end = '\n') {
      log.receive(lines.join('\n') + end);
      await clock.advance(500);
    },
  };
}

test('keeps exactly the newest lines, a prompt among them', async () => {
  const { log, print } = setUp();
  await print([...numbered(1, 2500), '>>> '], '');
  expect(textsOf(log.all())).toEqual([...numbered(2402, 2500), '>>> ']);
});

test('a lower limit drops the oldest, and a higher one does not bring them back', async () => {
  const { log, print } = setUp(500);
  await print(numbered(1, 300));
  log.setLimit(100);
  log.setLimit(500);
  expect(textsOf(log.all())).toEqual(numbered(201, 300));
});

test('filters old and new lines by plain text and by level', async () => {
  const { log, print, drawn } = setUp();
  await print(['E (1) WiFi: lost', 'I (2) wifi: up', 'W (3) adc: 1.*']);
  log.setFilter({ text: ' WIFI ', level: 'warning' });
  await print(['W (4) wifi: weak', 'W (5) adc: high']);
  expect(drawn()).toEqual(['E (1) WiFi: lost', 'W (4) wifi: weak']);
  log.setFilter({ ...BLANK_FILTER, text: '.*' });
  expect(drawn()).toEqual(['W (3) adc: 1.*']);
  await print(numbered(1, 100));
  expect(drawn()).toEqual([]);
});

test('a paused view holds every line still while capture goes on', async () => {
  const { log, print, drawn } = setUp(1000);
  await print(numbered(1, 1000));
  log.pause();
  await print(numbered(1001, 4000));
  expect(drawn()).toEqual(numbered(1, 1000));
  expect(log.store.getState().linesSincePause).toBe(3000);

  log.setFilter({ ...BLANK_FILTER, text: '777' });
  expect(drawn()).toEqual(['line 777']);
  log.follow();
  expect(drawn()).toEqual(['line 3777']);
});

test('a sent line goes ahead of the prompt that it answers', async () => {
  const { log, print, drawn } = setUp();
  await print(['>>> '], '');
  log.insert('sent', '1+1');
  await print(['1+1', '2']);
  expect(drawn()).toEqual(['1+1', '>>> 1+1', '2']);
});

test('clearing empties a paused view and drops half a line', async () => {
  const { log, print, drawn } = setUp();
  await print(['old', 'half'], '');
  log.pause();
  log.clear();
  expect(log.store.getState()).toMatchObject({ lines: [], paused: false, hasOutput: false });
  await print(['new']);
  expect(drawn()).toEqual(['new']);
});

test('the first line shows at once, a flood a few times a second, and its last line always', async () => {
  const { clock, log, drawn } = setUp();
  log.receive('first\n');
  expect(drawn()).toEqual(['first']);

  const onRedraw = jest.fn();
  log.store.subscribe(onRedraw);
  for (let read = 0; read < 100; read++) {
    log.receive(`${numbered(read * 50, read * 50 + 49).join('\n')}\n`);
    await clock.advance(10);
  }
  await clock.advance(500);
  expect(onRedraw.mock.calls.length).toBeLessThan(8);
  expect(drawn().at(-1)).toBe('line 4999');
});
