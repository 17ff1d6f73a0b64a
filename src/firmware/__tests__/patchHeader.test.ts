import { createHash } from 'node:crypto';

import { KIB } from '@/base/bytes';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { applyFlashOptions } from '@/firmware/patchHeader';
import {
  buildApp,
  buildBootloader,
  buildEsp8266Image,
  buildMerged,
  factoryFlash,
} from '@dev/images';

const OPTIONS = { flashMode: 'dout', flashFreq: '80m', flashSize: '4MB' };
const bootloader = buildBootloader({ family: 'ESP32' });

test('rewrites the header and the SHA-256 of a copy, and nothing after them', () => {
  const merged = buildMerged(factoryFlash('ESP32'), 0x1000);
  const patched = Buffer.from(applyFlashOptions(merged, 0x1000, 'ESP32', OPTIONS));

  const expected = Buffer.from(merged);
  expected.set([0x03, 0x2f], 2);
  const digestOffset = bootloader.length - 32;
  expected.set(
    createHash('sha256').update(expected.subarray(0, digestOffset)).digest(),
    digestOffset,
  );
  expect(patched.equals(expected)).toBe(true);
  expect(merged[2]).toBe(2);
});

test('uses each chip’s own codes, and keeps what is not chosen', () => {
  const patched = applyFlashOptions(buildEsp8266Image(), 0, 'ESP8266', {
    ...KEEP_OPTIONS,
    flashSize: '4MB',
  });
  expect([patched[2], patched[3]]).toEqual([0x02, 0x40]);
});

const signed = buildMerged([
  { offset: 0, bytes: bootloader },
  { offset: 20 * KIB, bytes: Uint8Array.of(0xe7, 2) },
]);

test.each([
  ['with every option on keep', bootloader, 0x1000, KEEP_OPTIONS],
  ['that has those values already', bootloader, 0x1000, { ...KEEP_OPTIONS, flashMode: 'dio' }],
  ['that is an app', buildApp({ family: 'ESP32' }), 0x10000, OPTIONS],
  ['that is padded from 0x0', buildMerged(factoryFlash('ESP32')), 0, OPTIONS],
  ['that is signed', signed, 0x1000, OPTIONS],
  ['that is cut', bootloader.subarray(0, 5000), 0x1000, OPTIONS],
  ['for another chip', buildBootloader({ family: 'ESP32-S2' }), 0x1000, OPTIONS],
])('leaves alone a file %s', (_, bytes, offset, options) => {
  expect(applyFlashOptions(bytes, offset, 'ESP32', options)).toBe(bytes);
});

test('refuses a value that the chip lacks', () => {
  expect(() =>
    applyFlashOptions(bootloader, 0x1000, 'ESP32', { ...OPTIONS, flashFreq: '48m' }),
  ).toThrow('no flash frequency 48m');
});
