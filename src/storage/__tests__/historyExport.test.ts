import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { exportHistory } from '../historyExport';
import { record } from './phone';

const NOW = '2027-01-07T12:30:00.000Z';
const two = [record(2, { result: 'failed', errorCode: 'USB_DETACHED' }), record(1)];
const expected = { app: 'Bootpin', formatVersion: 1, exportedAt: NOW, records: two };

async function csvRows(records) {
  const { bytes } = await exportHistory(records, 'csv', NOW);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  return Papa.parse(strFromU8(bytes), { header: true, delimiter: ',' }).data;
}

test('JSON holds every record whole', async () => {
  const { name, mimeType, bytes } = await exportHistory(two, 'json', NOW);
  expect(name).toMatch(/^bootpin-history-2027-01-0\d-\d{4}\.json$/);
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(strFromU8(bytes))).toEqual(expected);
});

test('the ZIP opens in another library and holds that JSON', async () => {
  const files = Object.entries(unzipSync((await exportHistory(two, 'zip', NOW)).bytes));
  expect(files.map(([name, bytes]) => [name, JSON.parse(strFromU8(bytes))])).toEqual([
    [expect.stringMatching(/\.json$/), expected],
  ]);
});

test('CSV has one row for each flash', async () => {
  const rows = await csvRows(two);
  expect(rows).toHaveLength(2);
  expect(rows[0]).toMatchObject({
    result: 'failed',
    error_code: 'USB_DETACHED',
    duration_s: '7.5',
    mac: '24:0a:c4:00:00:01',
    firmware: 'bootloader.bin | partition-table.bin | app.bin',
    offset: '0x1000 | 0x8000 | 0x10000',
  });
});

test.each([
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['-old.bin', "'-old.bin"],
  ['+1.bin', "'+1.bin"],
  ['a, "b" = 温度.bin', 'a, "b" = 温度.bin'],
])('in CSV the name %j stays text', async (name, cell) => {
  const entries = [{ ...record(1).entries[0], firmwareName: name }];
  const [row] = await csvRows([record(1, { deviceName: name, entries })]);
  expect(row).toMatchObject({ device: cell, firmware: cell });
});
