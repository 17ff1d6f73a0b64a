import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { KOTLIN_MODULES } from './kotlinDefinitions';

const KOTLIN_TYPES = {
  string: 'String',
  number: '(Int|Double)',
  Uint8Array: 'ByteArray',
  ReadMode: 'String',
  'readonly LineStep[]': 'List<LineStepRecord>',
};

const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, it]) => it);

describe.each(KOTLIN_MODULES)('$name', ({ folder, name, events, functions, packageSource }) => {
  const typeScript = readFileSync(join(folder, 'index.ts'), 'utf8');

  it('has the same name on both sides', () => {
    expect(captures(typeScript, /requireNativeModule<\w+>\('(\w+)'\)/g)).toEqual([name]);
  });

  it('has the same functions, with the same parameters', () => {
    const [body] = captures(typeScript, /^declare class .*?\{(.*?)^\}/gms);
    const declared = [...body.matchAll(/^ {2}(\w+)\((.*)\): (.*);/gm)];
    expect(functions).toEqual(
      declared.map(([, name, parameters, result]) => ({
        name,
        isAsync: result.startsWith('Promise<'),
        parameters: [...parameters.matchAll(/(\w+): ([^,]+)/g)].map(([, parameter, type]) =>
          expect.stringMatching(`^${parameter}: ${KOTLIN_TYPES[type]}$`),
        ),
      })),
    );
  });

  it('declares, sends and expects the same events', () => {
    const [body] = captures(typeScript, /^type \w+Events = \{(.*?)^\}/gms);
    expect(captures(body, /^ {2}(\w+)\(/gm)).toEqual(events);
    expect(new Set(captures(packageSource, /sendEvent\("(\w+)"/g))).toEqual(new Set(events));
  });
});

describe('the port interface', () => {
  const port = readFileSync(require.resolve('@/usb/port'), 'utf8');
  const { folder, packageSource } = KOTLIN_MODULES.find(({ name }) => name === 'UsbSerial');
  const fieldsOf = (type: string) =>
    captures(port.split(`interface ${type} {`)[1].split('\n}')[0], /^ {2}(\w+):/gm);

  it('gets every field of a device', () => {
    const described = packageSource.split('fun describe(')[1].split('\n}')[0];
    expect(captures(described, /"(\w+)" to /g)).toEqual(fieldsOf('UsbDevice'));
  });

  it('sends line steps with the fields that Kotlin reads', () => {
    expect(captures(packageSource, /@Field var (\w+)/g)).toEqual(fieldsOf('LineStep'));
  });

  it('knows each driver by the name that Kotlin gives it', () => {
    const bridge = join(folder, 'android/src/main/java/app/bootpin/usbserial/core/Bridge.kt');
    expect(captures(readFileSync(bridge, 'utf8'), /^ {2}\w+\("(\w+)"\),/gm)).toEqual(
      captures(port.match(/type UsbDriver = .*/)[0], /'(\w+)'/g),
    );
  });
});
