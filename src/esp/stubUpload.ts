import { toByteArray } from 'base64-js';

import { changeBaud, type Peer } from './baud';
import { linkFault } from './faults';
import { type Link, REPLY_TIMEOUT_MS, ROM_BAUD } from './link';
import { dataRequest, request } from './protocol';
import { splitRange } from './region';

const RAM_BLOCK_SIZE = 0x1800;
const USB_OTG_RAM_BLOCK_SIZE = 0x800;
const GREETING = 'OHAI';

/** The stub may take over the skewed rate that the ROM was asked for. A UART bears about this much. */
const MAX_BAUD_SKEW = 0.035;

/**
 * Has the ROM load and start Espressif's stub.
 *
 * The code alone takes 0.6 s at the ROM's baud, so it travels at `uploadBaud`. The link then drops
 * back, because some stubs set the UART up afresh and expect to find it as a reset leaves it.
 */
export async function startStub(link: Link, rom: Peer, uploadBaud: number): Promise<void> {
  const { chip, info, romBaudFactor } = rom;
  const stub = await chip.stub(info.revision ?? 0);

  const canHurry = !chip.romCannotFlash && Math.abs(romBaudFactor - 1) <= MAX_BAUD_SKEW;
  if (canHurry) await changeBaud(link, rom, Math.max(uploadBaud, ROM_BAUD));
  await writeRam(link, stub.text_start, toByteArray(stub.text));
  await changeBaud(link, rom, ROM_BAUD);
  await writeRam(link, stub.data_start, toByteArray(stub.data));

  // The ROM may jump before its reply has left, so only the greeting counts.
  link.send(request('MEM_END', 0, stub.entry).frame);
  const greeted = await link.receive(REPLY_TIMEOUT_MS, (frame) => isGreeting(frame) || null);
  if (!greeted) throw linkFault('The flasher stub did not start.');
}

async function writeRam(link: Link, address: number, bytes: Uint8Array): Promise<void> {
  const blockSize = link.lease.bridge.link === 'usb-otg' ? USB_OTG_RAM_BLOCK_SIZE : RAM_BLOCK_SIZE;
  const blocks = splitRange({ offset: 0, sizeBytes: bytes.length }, blockSize);
  await link.command(request('MEM_BEGIN', bytes.length, blocks.length, blockSize, address));
  for (const [sequence, { offset, sizeBytes }] of blocks.entries()) {
    const block = bytes.subarray(offset, offset + sizeBytes);
    await link.command(dataRequest('MEM_DATA', sequence, block));
  }
}

function isGreeting(frame: Uint8Array): boolean {
  return frame.length === GREETING.length && String.fromCharCode(...frame) === GREETING;
}
