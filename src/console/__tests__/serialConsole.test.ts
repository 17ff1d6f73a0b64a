import { isoNow } from '@/base/clock';
import { deviceRecordId } from '@/storage/devices';
import { PortOwner } from '@/usb/portOwner';
import { buildApp } from '@dev/images';
import { VirtualClock } from '@dev/sim';
import { FAMILY_PRESETS } from '@dev/sim/presets';
import { Workbench } from '@dev/sim/workbench';
import { openMemoryStorage } from '@dev/stores';

import { SerialConsole } from '../serialConsole';

async function connect(preset = 'ESP32') {
  const clock = new VirtualClock();
  const bench = new Workbench(clock);
  const storage = await openMemoryStorage(clock);
  const port = new PortOwner(bench.usb, clock);
  const serial = new SerialConsole({ port, clock, storage });
  const raised = [];
  serial.doctor.store.subscribe((diagnosis) => diagnosis && raised.push(diagnosis.fault));
  const id = bench.plug(preset);
  await port.connect(id);
  const lines = () => serial.log.all().map((line) => line.text);
  return { clock, bench, storage, port, serial, id, raised, lines };
}

test.each([...Object.keys(FAMILY_PRESETS), 'OTA', 'Native USB', 'USB-OTG'])(
  'a healthy %s is heard again after each RESET, and raises no card',
  async (preset) => {
    const { clock, bench, serial, raised, lines } = await connect(preset);
    for (let reset = 0; reset < 6; reset++) {
      serial.clear();
      bench.board.pressReset();
      await clock.advance(3000);
      expect(lines().join('\n')).toContain('°C');
    }
    expect(raised).toEqual([]);
  },
);

test.each([
  ['Blank', 'noBootloader'],
  ['No app', 'noApp'],
])('the %s board is diagnosed as %s', async (preset, fault) => {
  const { clock, raised } = await connect(preset);
  await clock.advance(20_000);
  expect(raised).toEqual([fault]);
});

test('Reset takes a board out of download mode, and the card with it', async () => {
  const { clock, bench, serial, raised } = await connect();
  bench.enterBootloader();
  await clock.advance(1000);
  expect(raised).toEqual(['downloadMode']);
  await clock.run(serial.resetBoard());
  await clock.advance(2000);
  expect([bench.board.mode, serial.doctor.store.getState()]).toEqual(['firmware', null]);
});

test.each([
  ['OTA', 0, ['otherSlot']],
  ['OTA', 3600_000, []],
  ['ESP32', 0, []],
])('%s, flashed at 0x10000 %d ms ago, raises %j', async (preset, ageMs, faults) => {
  const { clock, bench, storage, port, raised } = await connect(preset);
  bench.board.halt();
  const app = await storage.library.add({ name: 'app.bin', bytes: buildApp({ family: 'ESP32' }) });
  await storage.history.put({
    id: 'flash',
    deviceId: deviceRecordId(port.store.getState().devices[0], null),
    deviceName: 'Board',
    chipFamily: 'ESP32',
    startedAt: isoNow(clock),
    endedAt: isoNow(clock),
    result: 'success',
    baud: 921_600,
    eraseAll: false,
    options: { flashMode: 'keep', flashFreq: 'keep', flashSize: 'keep' },
    bytesSkipped: 0,
    keptRanges: [],
    entries: [{ offset: 0x10000, firmwareName: app.name, sizeBytes: app.sizeBytes, md5: app.md5 }],
  });
  await clock.advance(ageMs);
  bench.board.pressReset();
  await clock.advance(3000);
  expect(raised).toEqual(faults);
});

test('a character split across reads stays whole', async () => {
  const { clock, bench, lines } = await connect();
  bench.board.halt();
  for (const byte of Buffer.from('21 °C 🐍')) {
    bench.board.print(Uint8Array.of(byte));
    await clock.advance(50);
  }
  expect(lines().at(-1)).toBe('21 °C 🐍');
});

test('sends exactly what was typed, with the chosen ending, and recalls it', async () => {
  const { clock, bench, storage, serial } = await connect();
  const write = jest.spyOn(bench.usb, 'write');
  for (const [lineEnding, text] of [
    ['crlf', ' é '],
    ['crlf', ''],
    ['crlf', 'a\nb'],
    ['lf', 'x'],
    ['none', ' é '],
    ['none', ''],
  ]) {
    await storage.settings.update({ lineEnding });
    await clock.run(serial.sendLine(text));
  }
  await clock.run(serial.sendControl('C'));
  await clock.run(serial.sendControl('D'));
  const written = write.mock.calls.map(([bytes]) => Buffer.from(bytes).toString());
  expect(written).toEqual([' é \r\n', '\r\n', 'a\r\nb\r\n', 'x\n', ' é ', '\x03', '\x04']);
  expect(serial.sent.getState()).toEqual([' é ', 'x', 'a\nb']);
});

test('follows the settings, and suggests the way back from a wrong baud', async () => {
  const { clock, bench, storage, serial, lines } = await connect();
  await storage.settings.update({ consoleBaud: 57_600, scrollbackLines: 100 });
  await clock.advance(5000);
  const { remedy } = serial.doctor.store.getState();
  expect(remedy).toEqual({ kind: 'baud', baud: 115_200 });

  await serial.setBaud(remedy.baud);
  bench.board.flood(115_200, 300);
  await clock.advance(5000);
  expect(storage.settings.store.getState().consoleBaud).toBe(115_200);
  expect(serial.doctor.store.getState()).toBeNull();
  expect(lines()).toHaveLength(100);
  expect(lines().at(-1)).toContain('line 300 ');
});

test('what a job reads stays out of the log', async () => {
  const { clock, bench, port, id, raised, lines } = await connect();
  bench.board.halt();
  await port.withLease(id, 'restore', async () => {
    bench.enterBootloader();
    await clock.advance(1000);
  });
  expect(lines()).toEqual([
    'Connected at 115200 baud',
    'Busy: a job has the port',
    'Connected at 115200 baud',
  ]);
  expect(raised).toEqual([]);
});

test('after an unplug it saves the whole log, whatever the filter', async () => {
  const { clock, bench, storage, serial } = await connect();
  bench.board.halt();
  await expect(serial.save()).rejects.toMatchObject({ code: 'INPUT_REFUSED' });
  bench.board.print('\x1b[32mone\x1b[0m\r\nhalf a li');
  await clock.advance(100);
  bench.unplug();
  serial.log.setFilter({ text: 'one', level: 'info' });
  await storage.settings.update({ showTimestamps: false });

  const saved = await serial.save();
  expect(saved.deviceName).toContain('CP210');
  expect(await storage.logs.read(saved.id)).toBe(
    '· Connected at 115200 baud\none\nhalf a li\n· Disconnected\n',
  );
});
