import { formatDateTime } from '@/base/format';
import type { FlashRecord, FlashResult } from '@/storage/schemas';
import { createSearch } from '@/storage/search';

const search = createSearch<FlashRecord>({
  words: (record) => [
    record.deviceName,
    record.chipFamily,
    record.errorCode,
    record.entries.map((entry) => entry.firmwareName).join(' '),
  ],
  codes: ({ startedAt, mac, entries }) => [
    formatDateTime(startedAt),
    mac,
    // Labels print a MAC without its colons.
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
