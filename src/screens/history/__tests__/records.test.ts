import { rematch } from '../flashAgain';
import { searchHistory } from '../historySearch';
import { recordError, recordTitle, writeSummary } from '../recordDisplay';

const record = {
  deviceName: 'CP2102',
  chipFamily: 'ESP32',
  mac: '24:0a:c4:12:c3:56',
  startedAt: '2027-01-15T12:00:00.000Z',
  result: 'success',
  bytesSkipped: 0,
  keptRanges: [],
  entries: [
    { offset: 0, firmwareName: 'App.bin', sizeBytes: 65_536, md5: 'abcdef', firmwareId: 'a' },
  ],
};

test.each([
  ['app cp2102', 1],
  ['2027-01', 1],
  ['C3:56', 1],
  ['240AC412C356', 1],
  ['abcdef', 1],
  ['c3', 0],
])('searching for %j finds %i', (query, count) => {
  expect(searchHistory([record], query)).toHaveLength(count);
  expect(searchHistory([record], query, 'failed')).toEqual([]);
});

test.each([
  [{}, 'Wrote 64 KiB'],
  [
    { bytesSkipped: 8192, keptRanges: [{ sizeBytes: 4096 }] },
    'Wrote 52 KiB, 8 KiB already matched',
  ],
  [{ bytesSkipped: 65_536 }, 'All 64 KiB already matched'],
])('the summary of %j', (figures, summary) => {
  expect(writeSummary({ ...record, ...figures })).toBe(summary);
});

test('a flash is named by its app, not its bootloader or a larger filesystem', () => {
  const entries = [
    { firmwareName: 'littlefs.bin', offset: 0x290000, sizeBytes: 0x160000 },
    { firmwareName: 'bootloader.bin', offset: 0x1000, sizeBytes: 0x5000 },
    { firmwareName: 'boot_app0.bin', offset: 0xe000, sizeBytes: 0x2000 },
    { firmwareName: 'sketch.bin', offset: 0x10000, sizeBytes: 0x1000 },
  ];
  expect(recordTitle({ entries })).toBe('sketch.bin');
});

test('an error code that this release does not know keeps its message', () => {
  const failed = { ...record, result: 'failed', errorCode: 'TOO_HOT', errorMessage: 'Too hot.' };
  expect(recordError(failed)).toEqual({ code: 'UNEXPECTED', message: 'Too hot.' });
});

test('Flash again follows the bytes, not the Library item', () => {
  const library = [
    { id: 'a', md5: 'replaced' },
    { id: 'b', md5: 'abcdef' },
  ];
  expect(rematch(record, library, new Set()).entries).toMatchObject([
    { firmwareId: 'b', offset: 0 },
  ]);
  expect(rematch(record, library, new Set(['b']))).toEqual({ entries: [], gone: ['App.bin'] });
});
