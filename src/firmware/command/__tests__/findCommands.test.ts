import fc from 'fast-check';

import { surveyText } from '@/firmware/bundle/survey';

const layoutsIn = (text) =>
  surveyText(text).builds.map(({ parts }) =>
    parts.map(({ offset, name }) => `${offset.toString(16)} ${name}`).join(', '),
  );
const raw = String.raw;

test.each([
  ['v4', 'esptool.py -p COM4 -b460800 write_flash -fm dout 0x1000 boot.bin 65536 app.bin --force'],
  [
    'v5',
    'python -m esptool --before=default-reset write-flash --flash-size=4MB -p 0x1000 boot.bin 0x10000 app.bin',
  ],
  [
    'PowerShell',
    raw`PS C:\> & "C:\A B\esptool.exe" write-flash -z 0x1000 "C:\A B\boot.bin" 0x10000 .pio\build\x\app.bin`,
  ],
  [
    'sh lines',
    '$ esptool write_flash \\\n> 0x1000 boot.bin \\  \n\n> 0x10000 app.bin 2>&1 | tee log',
  ],
  [
    'cmd lines',
    'esptool.exe write_flash ^\r\n  0x1000 %~dp0boot.bin ^\r\n  0x10000 %DIR%\\app.bin & pause',
  ],
  ['PowerShell lines', 'esptool write-flash `\n  4096 $env:OUT\\boot.bin `\n  65536 .\\app.bin'],
  [
    'a wrapped mail',
    'esptool write_flash\n--flash_mode dio 0x1000\nboot.bin\n0x10000 app.bin\nThanks',
  ],
  [
    'a BOM and capitals',
    '\ufeffESPTOOL.PY WRITE_FLASH --FLASH_MODE DIO 0X1000 boot.bin 0X10000 app.bin\r\n',
  ],
  ['inline code', "Don't forget `esptool write_flash 0x1000 boot.bin 0x10000 app.bin`\nand reset."],
  [
    'a sentence',
    'I ran esptool write_flash 0x1000 boot.bin 0x10000 app.bin. Then other.bin failed.',
  ],
  ['a quotation', 'I ran "esptool write_flash 0x1000 boot.bin 0x10000 app.bin" and "it" failed'],
  ['a blog', 'esptool\u00a0write_flash –flash_mode dio 0x1000 “boot.bin” 0x10000 ‘app.bin’</code>'],
  ['a list', "run(['esptool', 'write_flash', '0x1000', 'boot.bin', '0x10000', 'app.bin'])"],
  [
    'unquoted spaces',
    raw`esptool.exe write_flash 0x1000 C:\Users\Jo Ann Doe\b/boot.bin 0x10000 /My\ Files/app.bin`,
  ],
  ['a merge', 'esptool merge_bin -o all.bin --fill-flash-size 4MB 0x1000 boot.bin 0x10000 app.bin'],
  ['a diff', 'esptool write-flash 0x1000 boot.bin 0x10000 app.bin --diff-with skip old.bin'],
  ['fenced JSON', '```json\n{"flash_files":{"0x10000":"app.bin","0x1000":"boot.bin"}}\n```'],
  ['colours', '\x1b[1;32mesptool write_flash 0x1000 boot.bin 0x10000 app.bin\x1b[0m'],
  [
    'two steps',
    'esptool write_flash 0x1000 boot.bin && esptool write_flash 0x10000 app.bin # done',
  ],
  [
    'sh variables',
    'AT=0x1000\nAPP="${1:-app}.bin" # the app\n$TOOL write_flash $AT boot.bin 0x10000 "$APP" "$@"',
  ],
  [
    'cmd variables',
    'set "A=write_flash 0x1000 boot.bin"\nset A=%A% 0x10000 app.bin\nesptool.exe !A!',
  ],
  [
    'a log',
    'usage: esptool write_flash [-h]\nesptool write_flash 0x1000 b/boot.bin 0x10000 b/app.bin\nor\nesptool write_flash "@flash_args"',
  ],
])('reads a command from %s', (_, text) => {
  expect(layoutsIn(text)).toEqual(['1000 boot.bin, 10000 app.bin']);
});

test('takes the chip, the flash options and erase, wherever they stand', () => {
  const [build] = surveyText(
    'esptool -c ESP32-s3 write_flash -fmdout -ff=80M 0 a.bin -fs detect -e',
  ).builds;
  expect(build).toMatchObject({
    chipFamily: 'ESP32-S3',
    options: { flashMode: 'dout', flashFreq: '80m', flashSize: 'keep' },
    eraseAll: true,
    warnings: [],
  });
});

test('keeps the alternatives in a README apart', () => {
  expect(
    layoutsIn(
      'New:\nesptool write_flash 0 factory.bin\nUpdate:\nesptool write_flash 0x10000 ota.bin',
    ),
  ).toEqual(['0 factory.bin', '10000 ota.bin']);
  expect(
    layoutsIn('esptool -c esp32 write_flash 0x1000 a.bin\nesptool -c esp32c3 write_flash 0 a.bin'),
  ).toEqual(['1000 a.bin', '0 a.bin']);
});

test.each([
  ['write_flash --encrypt 0x10000 a.bin', /--encrypt/],
  ['write_flash 0 a.bin --encrypt-files 0x10000 b.bin', /--encrypt-files/],
  ['write_flash 32.768 a.bin', /a\.bin, 32\.768, is not a whole number/],
  ['write_flash 10000 a.bin', /not 4 KiB aligned.*decimal/],
  ['write_flash 0x1000 a.bin Ox8000 b.bin', /Ox8000/],
  ['write_flash 0x40080000 a.bin', /beyond any flash/],
  ['write_flash 0x1000 a.bin 0x8000', /0x8000 has no file/],
  ['write_flash 0x1000 a.bin b.bin', /b\.bin has no address/],
  ['write_flash "@flash_args"', /in flash_args/],
  [
    'AT=0x1000\nif c3; then\nAT=0x0\nfi\nesptool write_flash $AT a.bin',
    /\$AT stands where an address/,
  ],
  ['Use write_flash 2 times', /No esptool command/],
])('names what is wrong with %j', (text, message) => {
  expect(() => surveyText(text)).toThrow(message);
});

function expectAnswerOrRefusal(text) {
  let builds;
  try {
    ({ builds } = surveyText(text));
  } catch (error) {
    return expect(error).toMatchObject({ code: 'INPUT_REFUSED' });
  }
  const parts = builds.filter(({ problem }) => !problem).flatMap((build) => build.parts);
  expect(parts.length).toBeGreaterThan(0);
  expect(parts.filter(({ offset }) => offset % 4096 !== 0)).toEqual([]);
}

test('any text gives aligned addresses or a refusal', () => {
  const unit = fc.constantFrom(
    ' write_flash ',
    ' 0x1000 ',
    ' 0 ',
    'a.bin',
    '--flash_mode',
    'A=',
    '$A',
    'set ',
    '{"builds":[',
    '{"flash_files":',
    ...' \n"\'`\\^-@%;,<>{}[]7',
  );
  fc.assert(fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), expectAnswerOrRefusal), {
    seed: 7,
    numRuns: 2000,
  });
});

test.each([
  ' ',
  '"',
  "a'",
  '\\\n',
  ' write_flash',
  ' write_flash "',
  ' 0x0 a.bin',
  ' a.bin',
  ' -c',
  '${a:-',
  'A=$A $A $A\n',
  '<a',
])('half a megabyte of %j still ends', (piece) =>
  expectAnswerOrRefusal(`esptool write_flash 0 a.bin${piece.repeat(500_000 / piece.length)}x`),
);
