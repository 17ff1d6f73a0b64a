import { VirtualClock } from '@dev/sim';

import { Doctor } from '../doctor';

const reset = (cause = '0x1 (POWERON_RESET)') => [
  'ets Jul 29 2019 12:21:46',
  '',
  `rst:${cause},boot:0x13 (SPI_FAST_FLASH_BOOT)`,
];
const SOFTWARE = '0x3 (SW_RESET)';
const RESTART = '0xc (SW_CPU_RESET)';
const WATCHDOG = '0x10 (RTCWDT_RTC_RESET)';
const LOAD = ['mode:DIO, clock div:2', 'load:0x3fff0030,len:1184'];
const boot = (cause) => [...reset(cause), ...LOAD, 'entry 0x400805e4'];
const LOADED = 'I (172) boot: Loaded app from partition at offset 0x10000';
const NO_APP = 'E (42) boot: No bootable app partitions in the partition table';
const EMPTY_SLOT =
  'E (30) esp_image: image at 0x110000 has invalid magic byte (nothing flashed here?)';
const NO_PSRAM = 'E (243) quad_psram: PSRAM ID read error: 0xffffffff';
const ABORT = 'abort() was called at PC 0x40089631 on core 1';
const READ_ERROR = ['flash read err, 1000', 'ets_main.c 371 '];
const esp8266 = (cause, mode) => [` ets Jan  8 2013,rst cause:${cause}, boot mode:(${mode},6)`, ''];
const times = (count, ...lines) => Array(count).fill(lines);
const NOISE =
  'rl\x00l��|\x00�l�|\x02\f\f�\fl�\fb|��\x02�\f�r�b�\fb��nn�lnn���\fb\x1cp��lrlrlp�n�\x10\x02';

function setUp() {
  const clock = new VirtualClock();
  const onSilence = jest.fn();
  const doctor = new Doctor({ clock, missedAppOffset: () => null, onSilence });
  const raised = [];
  doctor.store.subscribe((diagnosis) => diagnosis && raised.push(diagnosis.fault));
  doctor.listenAt(115_200);
  return {
    ...{ clock, doctor, raised, onSilence },
    shown: () => doctor.store.getState(),
    /** Takes lines, and numbers as waits in milliseconds. */
    async read(...log) {
      for (const item of log.flat(Infinity)) {
        if (typeof item === 'number') {
          await clock.advance(item);
        } else {
          doctor.readText(`${item}\r\n`);
          doctor.readLine(item, clock.now());
        }
      }
    },
  };
}

test.each([
  ['downloadMode', [reset(), 'waiting for download']],
  ['downloadMode', ['rst:0x1 (POWERON),boot:0x0 (USB_BOOT)', 'wait usb download']],
  ['downloadMode', ['rst:0x1 (POWERON_RESET),boot:0xf (UART_BOOT(UART0))']],
  ['downloadMode', esp8266(2, 1)],
  [
    'wrongRevision',
    [boot(), 'E (72) boot_comm: chip revision check failed. Required >= v1.0, found v0.3.', NO_APP],
  ],
  ['noBootloader', times(9, reset(WATCHDOG), times(6, 'invalid header: 0xffffffff'))],
  ['unreadableFlash', times(9, reset(WATCHDOG), READ_ERROR, 400)],
  ['wrongFile', times(6, 'invalid header: 0x020150aa')],
  ['webPage', times(6, 'invalid header: 0x0a0a0a0a')],
  ['appAtBootAddress', [reset(), LOAD, "Invalid image block, can't boot.", 'ets_main.c 333 ']],
  ['appAtBootAddress', [reset(), LOAD, 'Fatal exception (29): StoreProhibited']],
  ['wrongChip', [reset(), 'Invalid chip id. Expected 9 read 4. Bootloader for wrong chip?']],
  [
    'wrongChip',
    [boot(), 'E (90) boot_comm: mismatch chip ID, expected 5, found 0', EMPTY_SLOT, NO_APP],
  ],
  [
    'wrongRevision',
    times(2, boot(SOFTWARE), 'E (25) boot_comm: Image requires chip rev >= v3.0, but chip is v1.0'),
  ],
  [
    'needsDio',
    [reset(), 'mode:QIO, clock div:1', 'load:0x3fcd6100,len:0x1428', 'ets_loader.c 78 '],
  ],
  ['damagedImage', [reset(), LOAD, 'ets_loader.c 78 ']],
  ['damagedImage', [esp8266(2, 3), 'csum 0xef', 'csum err', 'ets_main.c ']],
  ['badPartitionTable', times(9, boot(SOFTWARE), 'E (97) boot: Failed to verify partition table')],
  ['noApp', times(9, boot(SOFTWARE), EMPTY_SLOT, NO_APP)],
  [
    'appTooBig',
    [
      boot(),
      "E (530) esp_image: Image length 1053936 doesn't fit in partition length 1048576",
      EMPTY_SLOT,
      NO_APP,
    ],
  ],
  [
    'flashTooSmall',
    times(
      9,
      boot(RESTART),
      LOADED,
      'E (205) spi_flash: Detected size(4096k) smaller than the size in the binary image header(8192k). Probe failed.',
      'assert failed: do_core_init startup.c:328',
    ),
  ],
  ['brownout', [boot(), 'Brownout detector was triggered']],
  ['brownout', [boot(), 'Connecting...E BOD: Brownout detector was triggered']],
  [
    'wrongPsram',
    times(
      9,
      boot(RESTART),
      LOADED,
      NO_PSRAM,
      'E (243) cpu_start: Failed to init external RAM!',
      ABORT,
    ),
  ],
  ['crash', [boot(), "...Guru Meditation Error: Core  1 panic'ed (LoadProhibited)."]],
  ['crash', [ABORT]],
  ['crash', [boot(), NO_PSRAM, 'ready', 60_000, ABORT]],
  ['crash', [reset(), 'mode:QIO, clock div:1', 'entry 0x400805e4', ABORT]],
  ['crash', [reset(), 'en�try 0x40080764', 'I (29) boot: ESP-IDF v5.1', ABORT]],
  ['crash', [esp8266(2, 3), 'Fatal exception 28(LoadProhibitedCause):']],
  ['crash', [esp8266(2, 3), 'Exception (9):']],
  ['quietLoop', [boot(), times(9, boot(SOFTWARE))]],
  ['resetLoop', times(9, boot(RESTART), '00:00:00.059 CFG: Loaded from File', 900)],
])('names %s, once (case %#)', async (fault, log) => {
  const { read, raised } = setUp();
  await read(log);
  expect(raised).toEqual([fault]);
});

test.each([
  ['a plain boot', [boot(), LOADED, 'Hello']],
  ['flash that wakes slowly', times(5, reset(), READ_ERROR, boot(WATCHDOG), LOADED, 1000)],
  ['an empty slot before the one that boots', [boot(), EMPTY_SLOT, LOADED]],
  ['optional PSRAM', times(3, boot(RESTART), NO_PSRAM, 'Ada', 500)],
  ['QIO that works', [reset(), 'mode:QIO, clock div:1', 'entry 0x400805e4']],
  ['someone pressing RESET', times(20, boot(), 300)],
  ['resets over USB', times(20, boot('0x15 (USB_UART_CHIP_RESET)'), 300)],
  ['deep sleep', times(20, boot('0x5 (DEEPSLEEP_RESET)'), 1000)],
  ['deep sleep on an ESP8266', times(20, esp8266(2, 3), 'csum 0x2d', '~ld', 1000)],
  ['a restart every ten seconds', times(20, boot(SOFTWARE), LOADED, 10_000, 'Restarting now.')],
  ['a few restarts during set-up', [boot(), times(3, 'CFG: Use defaults', boot(SOFTWARE), 800)]],
  ['an update that the firmware refuses', [boot(), 60_000, EMPTY_SLOT, boot(RESTART), 'ready']],
  [
    'a sensor driver',
    [
      boot(),
      'Invalid chip id. Expected 0x60',
      'invalid header: 0x12345678',
      'invalid header: 0x12345678',
    ],
  ],
  [
    'firmware that uses the same words',
    [
      'OTA: waiting for download',
      'waiting for download to end',
      'Brownout detector disabled',
      'Last reset: Guru Meditation',
    ],
  ],
])('stays quiet about %s', async (_, log) => {
  const { read, raised } = setUp();
  await read(log, 10_000);
  expect(raised).toEqual([]);
});

test('silence after the entry line is noted, but is no fault', async () => {
  const { read, raised, onSilence } = setUp();
  await read(boot(), 1000, 'Hello', 10_000);
  expect(onSilence).not.toHaveBeenCalled();
  await read(boot(), '', 10_000);
  expect([onSilence.mock.calls.length, raised]).toEqual([1, []]);
});

test('a card goes once the board gets further, but a crash stays', async () => {
  const { read, shown } = setUp();
  await read(reset(), 'waiting for download', boot());
  expect(shown()).toBeNull();
  await read(ABORT, boot(RESTART), LOADED);
  expect(shown().fault).toBe('crash');
});

test('a dismissed fault stays away, with the loop it causes, until the next connection', async () => {
  const { doctor, read, shown } = setUp();
  await read(ABORT);
  doctor.dismiss();
  await read(times(9, boot(RESTART), ABORT));
  expect(shown()).toBeNull();
  doctor.startOver();
  await read(ABORT);
  expect(shown().fault).toBe('crash');
});

describe('garbage', () => {
  test('brings one untried baud after another, until text comes', async () => {
    const { clock, doctor, read, shown } = setUp();
    const offered = [];
    for (let round = 0; round < 3; round++) {
      doctor.listenAt(offered.at(-1) ?? 115_200);
      doctor.readText(NOISE);
      await clock.advance(3000);
      offered.push(shown().remedy.baud);
    }
    expect(offered).toEqual([74_880, 9600, 57_600]);
    await read('Now this is readable text');
    expect(shown()).toBeNull();
  });

  test.each([
    ['an ESP8266 that then says a word', [NOISE, 'ready\r\n']],
    [
      'an ESP8266 that was readable before its reset',
      ['Temperature is 21.5 C\r\n', NOISE.repeat(4)],
    ],
    ['Latin-1 text', times(50, '21.5� 44% ')],
    ['Chinese text', times(50, '温度：二十一度')],
  ])('is not seen in %s', async (_, chunks) => {
    const { clock, doctor, raised } = setUp();
    for (const chunk of chunks.flat()) doctor.readText(chunk);
    await clock.advance(10_000);
    expect(raised).toEqual([]);
  });
});
