import { profileStatus } from '../profileStatus';

const entry = (firmwareId, enabled = true) => ({ firmwareId, enabled });
const context = {
  library: [
    { id: 'table', name: 'table.bin' },
    { id: 'app', name: 'app.bin', chipFamily: 'ESP32' },
    { id: 'c3', name: 'c3.bin', chipFamily: 'ESP32-C3' },
    { id: 'lost', name: 'lost.bin' },
  ],
  missing: new Set(['lost']),
  layouts: [
    { id: 'sound', name: 'Sensor', entries: [entry('table'), entry('app'), entry('lost', false)] },
    { id: 'off', name: 'Off', entries: [entry('app', false)] },
    { id: 'holed', name: 'Holed', entries: [entry('app'), entry('unknown')] },
  ],
  boardFamily: 'ESP32',
};

test.each([
  [{ mode: 'quick', firmwareId: 'app', address: 0 }, 'app.bin at 0x0'],
  [{ mode: 'studio', layoutId: 'sound' }, 'Sensor, 2 files'],
])('%j is sound', (profile, summary) => {
  expect(profileStatus(profile, context)).toEqual({ summary, problem: null });
});

test.each([
  [{ mode: 'quick' }, 'Its firmware was deleted.'],
  [{ mode: 'studio' }, 'Its layout was deleted.'],
  [{ mode: 'studio', layoutId: 'off' }, 'Its layout has nothing to flash.'],
  [{ mode: 'studio', layoutId: 'holed' }, 'One of its files is gone.'],
  [{ mode: 'quick', firmwareId: 'lost' }, 'Missing file: lost.bin'],
  [{ mode: 'quick', firmwareId: 'c3', chipFamily: 'ESP32' }, 'c3.bin is for ESP32-C3, not ESP32.'],
  [{ mode: 'quick', firmwareId: 'c3' }, 'Made for ESP32-C3, but the board is an ESP32.'],
])('%j says what is wrong', (profile, text) => {
  expect(profileStatus(profile, context).problem.text).toBe(text);
});
