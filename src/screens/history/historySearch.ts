import { formatDateTime } from '@/base/format';
import type { FlashRecord, FlashResult } from '@/storage/schemas';
import { createSearch } from '@/storage/search';

const search = createSearch<FlashRecord>({
  words: (record) => [
    record.deviceName,
    record.chipFamily,
    record.errorCode,
    formatDateTime(record.startedAt),
    record.entries.map((entry) => entry.firmwareName).join(' '),
  ],
  // A MAC is printed on labels without its colons.
  codes: ({ mac, entries }) => [
    mac,
    mac?.replaceAll(':', ''),
    entries.map(({ md5 }) => md5).join(' '),
  ],
});

export function searchHistory(
  all: readonly FlashRecord[],
  query: string,
  result?: FlashResult,
): readonly FlashRecord[] {
  return search(result ? all.filter((record) => record.result === result) : all, query);
}
