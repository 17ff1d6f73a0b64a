import fc from 'fast-check';

import { PLAIN } from '../ansi';
import { levelOf } from '../line';
import { LineDecoder, MAX_LINE_LENGTH } from '../lineDecoder';
import { formatLog, parseLog } from '../logText';

function decode(...chunks) {
  const lines = [];
  const decoder = new LineDecoder((line) => lines.push(line));
  for (const chunk of chunks) decoder.push(chunk, '12:00:00.000');
  return [...lines, decoder.unfinished()].filter(Boolean);
}
const texts = (...chunks) => decode(...chunks).map((line) => line.text);
const styleAfter = (codes) => decode(`\x1b[${codes}mx`)[0].runs[0]?.style ?? PLAIN;

test.each([
  ['a\nb\n', ['a', 'b']],
  ['a\rb\r', ['a', 'b']],
  ['a\r\nb\r\n', ['a', 'b']],
  ['a\r\r\nb\r\r\n', ['a', 'b']],
  ['a\n\rb\n\r', ['a', 'b']],
  ['a\r\x1b[0m\nb', ['a', 'b']],
  ['a\n\nb', ['a', '', 'b']],
  ['a\r\rb', ['a', '', 'b']],
  ['a\r\n\r\n\r\nb', ['a', '', '', 'b']],
  ['ok\r\n>>> ', ['ok', '>>> ']],
  ['>>> ab\b\x1b[Kc', ['>>> ac']],
  ['a\x1b[2J\x1b[?25l\x1b[1;1H\x1b(B\x1b7\x1b]0;title\x07\x1b]0;🐍\x1b\\b', ['ab']],
  ['a\x00\x07\x01\u202eb', ['a��b']],
  ['a\x1b]never ended\nb', ['a�]never ended', 'b']],
])('%j reads as %j, whole or a character at a time', (input, expected) => {
  expect(texts(input)).toEqual(expected);
  expect(texts(...input)).toEqual(expected);
});

test('colour carries across lines until it is reset', () => {
  const red = { ...PLAIN, color: 1 };
  expect(decode('a\x1b[31mb\nc\x1b[md\ne').map((line) => line.runs)).toEqual([
    [{ start: 1, style: red }],
    [
      { start: 0, style: red },
      { start: 1, style: PLAIN },
    ],
    [],
  ]);
});

test.each([
  ['1;4;92;44', { bold: true, underline: true, color: 10, background: 4 }],
  ['1;31;22;39', {}],
  ['38;5;208;1', { color: 208, bold: true }],
  ['48;2;255;0;0', { background: 196 }],
  ['38;5;999', {}],
  ['38;2;1', {}],
])('the colour codes %s', (codes, style) => {
  expect(styleAfter(codes)).toEqual({ ...PLAIN, ...style });
});

test('an endless line wraps between characters, keeps its level, and is saved whole', () => {
  const text = `E (1) x: ${'🐍'.repeat(MAX_LINE_LENGTH)}`;
  const lines = decode(text);
  expect(lines.map((line) => [line.text.length, line.level])).toEqual([
    [MAX_LINE_LENGTH - 1, 'error'],
    [MAX_LINE_LENGTH, 'error'],
    [10, 'error'],
  ]);
  expect(formatLog(lines, false)).toBe(text);
  expect(texts(`${'x'.repeat(MAX_LINE_LENGTH)}\n`)).toHaveLength(1);
});

test.each([true, false])('a saved log reads back as it was (timestamps: %s)', (withTimes) => {
  const lines = decode(`W (1) a: b\n\n${'x'.repeat(1200)}\n>>> `);
  lines.push({ ...lines[1], source: 'sent', text: 'help()' });
  const essence = ({ source, text, level }) => ({ source, text, level });
  const read = parseLog(`${formatLog(lines, withTimes)}\n`);
  expect(read.map(essence)).toEqual(lines.map(essence));
  expect(read[0].time).toBe(withTimes ? '12:00:00.000' : '');
});

test('any input gives the same short, printable lines however it is cut', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'\x1b\x1b[];m\\\r\n\b\x07', '\x1b[31', 'x'.repeat(260)),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
    const lines = decode(pieces.join(''));
    expect(decode(...pieces)).toEqual(lines);
    expect(decode(...pieces.join(''))).toEqual(lines);
    for (const { text } of lines) {
      expect(text.length).toBeLessThanOrEqual(MAX_LINE_LENGTH);
      expect(text).not.toMatch(/(?!\t)\p{Cc}|\p{Surrogate}/u);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['E (312) boot: no', 'error'],
  ['W (12:00:01.250) wifi: weak', 'warning'],
  ['[  1204][V][WiFi.cpp:31] begin()', 'verbose'],
  ['[D][sensor:094]: 21.5', 'debug'],
  ['[00:00:01.204,000] <wrn> net: slow', 'warning'],
  ['ERROR - no sensor', 'error'],
  ["Guru Meditation Error: Core  1 panic'ed", 'error'],
  ["NameError: name 'x' isn't defined", 'error'],
  ['Errors so far: 0', 'info'],
  ['V (volts) 3.3', 'info'],
])('%s is %s', (text, level) => {
  expect(levelOf(text)).toBe(level);
});
