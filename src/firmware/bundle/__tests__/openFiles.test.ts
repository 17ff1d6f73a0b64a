import { gzipSync } from 'node:zlib';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import fc from 'fast-check';

import { KIB, MIB, viewOf } from '@/base/bytes';
import { buildApp, codeLike } from '@dev/images';

import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES } from '../limits';
import { openFiles } from '../openFiles';
import { surveyFiles } from '../survey';
import { arduinoBuild, idfBuild, picked, zipOf } from './downloads';

const pause = async () => undefined;
const image = codeLike(300 * KIB, 1);

async function unpack(name, bytes) {
  const members = await openFiles([picked(name, bytes)], pause);
  return Promise.all(
    members.map(async (member) => [member.path, Buffer.from(await member.read()).equals(image)]),
  );
}

function withDirectoryField(zip, fieldOffset, value) {
  viewOf(zip).setUint32(Buffer.from(zip).lastIndexOf('PK\x01\x02') + fieldOffset, value, true);
  return zip;
}

async function streamedZip(options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  await writer.add('é.bin', new Uint8ArrayReader(image));
  return writer.close();
}

test('unpacks stored, deflated, streamed and ZIP64 archives, gzip, and a ZIP in a ZIP', async () => {
  const zip = zipOf({ 'é.bin': image });
  const zips = [
    zip,
    zipOf({ 'é.bin': image }, { level: 0 }),
    await streamedZip({ zip64: true, useUnicodeFileNames: false }),
    zipOf({ 'inner.zip': zip }),
  ];
  for (const bytes of zips) expect(await unpack('download', bytes)).toEqual([['é.bin', true]]);
  expect(await unpack('é.bin.gz', gzipSync(image))).toEqual([['é.bin', true]]);
});

test('a path is only ever a name', async () => {
  const zip = zipOf({ '../../a.bin': image, '/top/b.bin': image, 'win\\c.bin': image });
  expect((await unpack('x.zip', zip)).map(([path]) => path)).toEqual([
    'a.bin',
    'top/b.bin',
    'win/c.bin',
  ]);
});

test('listing a release reads a small part of it', async () => {
  const apps = [1, 2, 3, 4, 5, 6].map((seed) => [
    `board${seed}.bin`,
    buildApp({ family: 'ESP32', seed, sizeBytes: MIB }),
  ]);
  const file = picked('release.zip', zipOf(Object.fromEntries(apps), { level: 1 }));
  expect((await surveyFiles([file], pause)).builds).toHaveLength(6);
  expect(file.bytesRead).toBeLessThan(file.sizeBytes / 20);
});

test.each([
  ['a cut ZIP', () => zipOf({ 'a.bin': image }).subarray(0, 9000), /damaged or was cut short/],
  ['a cut gzip', () => gzipSync(image).subarray(0, 9000), /cut short/],
  [
    'a wrong CRC',
    () => withDirectoryField(zipOf({ 'a.bin': image }), 16, 1),
    /a\.bin in x is damaged/,
  ],
  [
    'more bytes than stated',
    () => withDirectoryField(zipOf({ 'a.bin': new Uint8Array(MIB) }), 24, 9),
    /damaged/,
  ],
  [
    'too many unpacked bytes',
    () => withDirectoryField(zipOf({ 'a.bin': image }), 24, 3000 * MIB),
    /unpacks to more than/,
  ],
  ['a password', () => streamedZip({ password: 'x', zipCrypto: true }), /needs a password/],
  [
    'too many entries',
    () =>
      zipOf(
        Object.fromEntries(Array.from({ length: MAX_ARCHIVE_ENTRIES + 1 }, (_, n) => [n, ''])),
        { level: 0 },
      ),
    /limit of 20000 files/,
  ],
])('refuses %s', async (_, make, message) => {
  await expect(unpack('x', await make())).rejects.toThrow(message);
});

test('refuses an oversized archive from its size and signature', async () => {
  const file = picked('huge.zip', zipOf({ 'a.bin': image }), MAX_ARCHIVE_BYTES + 1);
  await expect(openFiles([file], pause)).rejects.toThrow(/over the 512 MiB limit/);
  expect(file.bytesRead).toBe(4);
});

test('a damaged download gives the original bytes or a refusal, never other bytes', async () => {
  const originals = [...Object.values(idfBuild()), ...Object.values(arduinoBuild())].map(
    (content) => Buffer.from(content),
  );
  const downloads = [
    zipOf(idfBuild()),
    zipOf(arduinoBuild()),
    new Uint8Array(gzipSync(idfBuild()['sensor.bin'])),
  ];
  const fromEnd = fc.oneof(fc.nat(500), fc.nat(40_000));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(2),
      fc.array(fc.tuple(fromEnd, fc.nat(255)), { maxLength: 3 }),
      async (which, changes) => {
        const bytes = downloads[which].slice();
        for (const [back, value] of changes) bytes[Math.max(4, bytes.length - 1 - back)] = value;
        const read = [];
        try {
          const { files } = await surveyFiles([picked('x.bin', bytes)], pause);
          for (const file of files) if (file.sizeBytes < MIB) read.push(await file.read());
        } catch (error) {
          expect(error).toMatchObject({ code: 'INPUT_REFUSED' });
        }
        expect(read.every((file) => originals.some((original) => original.equals(file)))).toBe(
          true,
        );
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});
