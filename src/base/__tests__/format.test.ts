import { formatDuration, formatSize } from '../format';

test.each([
  [512, '512 B'],
  [3072, '3 KiB'],
  [131_072, '128 KiB'],
  [2_516_582, '2.4 MiB'],
])('%d bytes read as %s', (sizeBytes, text) => {
  expect(formatSize(sizeBytes)).toBe(text);
});

test.each([
  [4230, '4.2 s'],
  [9960, '10 s'],
  [59_600, '1 min 0 s'],
  [125_000, '2 min 5 s'],
])('%d ms read as %s', (durationMs, text) => {
  expect(formatDuration(durationMs)).toBe(text);
});
