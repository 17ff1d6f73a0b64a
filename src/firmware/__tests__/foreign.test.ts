import { gzipSync, strToU8, zipSync } from 'fflate';

import { concatBytes } from '@/base/bytes';
import { containerOf, refusalFor } from '@/firmware/foreign';
import { buildApp, noise } from '@dev/images';

const binary = (opening) => concatBytes([strToU8(opening), noise(2000)]);

test.each([
  ['web page', strToU8('\n\n\n\n<!DOCTYPE html>\n<html lang="en">')],
  ['web page', strToU8('\ufeff  <HTML><body>Größe</body>')],
  ['web page', Buffer.from('\ufeff<!doctype html>', 'utf16le')],
  ['web page', strToU8('<?xml version="1.0"?><Error>AccessDenied</Error>')],
  ['web page', strToU8('From: <Saved by Blink>\r\nSubject: firmware.bin')],
  ['Git LFS', strToU8('version https://git-lfs.github.com/spec/v1\noid sha256:4d7a\n')],
  ['ELF', binary('\x7fELF')],
  ['UF2', binary('UF2\n')],
  ['Intel HEX', strToU8(':020000040001F9\r\n:00000001FF\r\n')],
  ['Intel HEX', strToU8('\ufeff:00000001ff')],
])('refuses a %s and says which file to get', (what, bytes) => {
  expect(refusalFor(bytes)).toContain(what);
  expect(refusalFor(bytes)).toContain('.bin');
});

test.each([
  ['an app', buildApp({ family: 'ESP32' })],
  ['binary data that starts with <', binary('<')],
  ['binary data that starts with <html', binary('<html>')],
  ['binary data that starts with :', binary(':')],
  ['binary data that starts with hex digits', binary(':0200000400')],
  ['a certificate', strToU8('-----BEGIN CERTIFICATE-----\n')],
])('accepts %s', (_, bytes) => {
  expect(refusalFor(bytes)).toBeNull();
});

test('tells archives by their bytes', () => {
  const bytes = noise(100);
  expect([zipSync({ a: bytes }), gzipSync(bytes), bytes].map(containerOf)).toEqual([
    'zip',
    'gzip',
    null,
  ]);
});
