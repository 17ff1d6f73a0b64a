import { toByteArray } from 'base64-js';

import { changeBaud } from './baud';
import type { Peer } from './identify';
import { splitRange } from './region';
import { linkFault } from './wire/faults';
import { type Link, REPLY_TIMEOUT_MS, ROM_BAUD } from './wire/link';
import { dataRequest, request } from './wire/protocol';

const RAM_BLOCK_SIZE = 0x1800;
const USB_OTG_RAM_BLOCK_SIZE = 0x800;
const GREETING = 'OHAI';

/** Copying to RAM takes no time, and a hurried upload that fails should fail soon. */
const HURRIED_TIMEOUT_MS = 300;

/**
 * Has the ROM load and start Espressif's stub.
 *
 * The code alone takes 0.6 s at the ROM's baud, so it travels at `baud`. The link then drops
 * back, because some stubs set the UART up afresh, at the ROM's baud.
 */
export async function startStub(
  link: Link,
  rom: Peer,
  { baud, payloadLimit }: { baud: number; payloadLimit: number },
): Promise<void> {
  const stub = rom.chip.stub(rom.info.revision ?? 0);
  const isOtg = link.lease.bridge.link === 'usb-otg';
  const blockSize = Math.min(isOtg ? USB_OTG_RAM_BLOCK_SIZE : RAM_BLOCK_SIZE, payloadLimit);

  await changeBaud(link, rom, baud);
  await writeRam(link, stub.text_start, toByteArray(stub.text), blockSize);
  await changeBaud(link, rom, ROM_BAUD);
  await writeRam(link, stub.data_start, toByteArray(stub.data), blockSize);

  // The ROM may jump before its reply has left, so only the greeting counts.
  link.send(request('MEM_END', 0, stub.entry).frame);
  const greeted = await link.receive(REPLY_TIMEOUT_MS, (frame) => isGreeting(frame) || null);
  if (!greeted) throw linkFault('The flasher stub did not start.');
}

async function writeRam(
  link: Link,
  address: number,
  bytes: Uint8Array,
  blockSize: number,
): Promise<void> {
  const timeoutMs = link.baud > ROM_BAUD ? HURRIED_TIMEOUT_MS : REPLY_TIMEOUT_MS;
  const blocks = splitRange({ offset: 0, sizeBytes: bytes.length }, blockSize);
  await link.command(request('MEM_BEGIN', bytes.length, blocks.length, blockSize, address));
  for (const [sequence, { offset, sizeBytes }] of blocks.entries()) {
    const block = bytes.subarray(offset, offset + sizeBytes);
    await link.command(dataRequest('MEM_DATA', sequence, block), timeoutMs);
  }
}

function isGreeting(frame: Uint8Array): boolean {
  return frame.length === GREETING.length && String.fromCharCode(...frame) === GREETING;
}
