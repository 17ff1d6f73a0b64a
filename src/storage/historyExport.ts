import JSZip from 'jszip';
import Papa from 'papaparse';

import { formatAddress, formatDateTime } from '@/base/format';

import { durationOf } from './history';
import { FORMAT_VERSION, type FlashRecord, type RecordEntry } from './schemas';

export type ExportFormat = 'json' | 'zip' | 'csv';

export interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

const MIME_TYPES: Record<ExportFormat, string> = {
  json: 'application/json',
  zip: 'application/zip',
  csv: 'text/csv',
};

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run. Unlike Papa's own pattern, it also catches multi-line cells. */
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@]/;

const eachEntry =
  (cell: (entry: RecordEntry) => string | number) =>
  (record: FlashRecord): string =>
    record.entries.map(cell).join(' | ');

const CSV_COLUMNS: Record<string, (record: FlashRecord) => unknown> = {
  started_at: (record) => record.startedAt,
  duration_s: (record) => durationOf(record) / 1000,
  result: (record) => record.result,
  error_code: (record) => record.errorCode,
  device: (record) => record.deviceName,
  chip: (record) => record.chipFamily,
  mac: (record) => record.mac,
  baud: (record) => record.baud || undefined,
  erase_all: (record) => record.eraseAll,
  firmware: eachEntry((entry) => entry.firmwareName),
  offset: eachEntry((entry) => formatAddress(entry.offset)),
  size_bytes: eachEntry((entry) => entry.sizeBytes),
  md5: eachEntry((entry) => entry.md5),
  kept: (record) => record.keptRanges.map((range) => range.label).join(' | '),
  id: (record) => record.id,
};

export async function exportHistory(
  records: readonly FlashRecord[],
  format: ExportFormat,
  exportedAt: string,
): Promise<ExportFile> {
  const stem = `bootpin-history-${formatDateTime(exportedAt).replace(' ', '-').replace(':', '')}`;
  const document = { app: 'Bootpin', formatVersion: FORMAT_VERSION, exportedAt, records };
  const build = {
    json: () => encode(JSON.stringify(document, null, 2)),
    // No indents here: every byte has to pass through a deflate written in JavaScript.
    zip: () => zipOne(`${stem}.json`, encode(JSON.stringify(document))),
    csv: () => encode(BYTE_ORDER_MARK + toCsv(records)),
  }[format];
  return { name: `${stem}.${format}`, mimeType: MIME_TYPES[format], bytes: await build() };
}

function encode(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function zipOne(name: string, bytes: Uint8Array): Promise<Uint8Array> {
  return new JSZip().file(name, bytes).generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

function toCsv(records: readonly FlashRecord[]): string {
  const cells = Object.values(CSV_COLUMNS);
  const data = records.map((record) => cells.map((cell) => cell(record)));
  return Papa.unparse(
    { fields: Object.keys(CSV_COLUMNS), data },
    { escapeFormulae: FORMULA_START },
  );
}
