import { createHash } from 'node:crypto';

import type { AppLayout } from './targets';

export interface Segment {
  address: number;
  data: Buffer;
}

export interface Program {
  entry: number;
  segments: Segment[];
}

const PROJECT_NAME = 'bootpin-hello';
const VERSION = '1.0.0';

const IMAGE_MAGIC = 0xe9;
const DESCRIPTOR_MAGIC = 0xabcd5432;
const CHECKSUM_SEED = 0xef;
const COMMON_HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
const SEGMENT_HEADER_BYTES = 8;
const DESCRIPTOR_BYTES = 256;

/** Header bytes 2 and 3, with settings that every module of the kind can run. */
const DOUT_1MB = [0x03, 0x20];
const DIO_2MB = [0x02, 0x10];

function word(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

function pack({ entry, segments }: Program, flashSettings: number[], extension: Buffer): Buffer {
  const body = Buffer.concat([
    Buffer.of(IMAGE_MAGIC, segments.length, ...flashSettings),
    word(entry),
    extension,
    ...segments.flatMap(({ address, data }) => [word(address), word(data.length), data]),
  ]);
  const payload = Buffer.concat(segments.map(({ data }) => data));
  const checksum = payload.reduce((sum, byte) => sum ^ byte, CHECKSUM_SEED);
  return Buffer.concat([body, Buffer.alloc(15 - (body.length % 16)), Buffer.of(checksum)]);
}

function extendedHeader(chipId: number): Buffer {
  const header = Buffer.alloc(EXTENDED_HEADER_BYTES);
  header.writeUInt8(0xee, 0); // No write-protect pin.
  header.writeUInt16LE(chipId, 4);
  header.writeUInt16LE(0xffff, 9); // No highest chip revision.
  header.writeUInt8(1, 15); // A SHA-256 follows the image.
  return header;
}

function appDescriptor(): Buffer {
  const descriptor = Buffer.alloc(DESCRIPTOR_BYTES);
  descriptor.writeUInt32LE(DESCRIPTOR_MAGIC, 0);
  descriptor.write(VERSION, 0x10);
  descriptor.write(PROJECT_NAME, 0x30);
  return descriptor;
}

export function esp8266Image(program: Program): Buffer {
  return pack(program, DOUT_1MB, Buffer.alloc(0));
}

/**
 * An ESP-IDF bootloader insists on two flash-mapped segments, each as far into its page as it is
 * into the file, with the descriptor first. The program runs from RAM, so the second is one word.
 */
export function appImage({ entry, segments }: Program, layout: AppLayout): Buffer {
  const descriptorOffset = COMMON_HEADER_BYTES + EXTENDED_HEADER_BYTES + SEGMENT_HEADER_BYTES;
  const codeOffset = descriptorOffset + DESCRIPTOR_BYTES + SEGMENT_HEADER_BYTES;
  const mapped = [
    { address: layout.dataPage + descriptorOffset, data: appDescriptor() },
    { address: layout.codePage + codeOffset, data: word(0) },
  ];
  const image = pack(
    { entry, segments: [...mapped, ...segments] },
    DIO_2MB,
    extendedHeader(layout.chipId),
  );
  return Buffer.concat([image, createHash('sha256').update(image).digest()]);
}
