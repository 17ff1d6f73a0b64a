import { MIB, SECTOR_SIZE } from '@/base/bytes';

import type { SpiRegisters } from './chips/chip';
import type { Peer } from './identify';
import { BLOCK_SIZE, PAGE_SIZE } from './region';
import { linkFault } from './wire/faults';
import type { Link } from './wire/link';
import { request } from './wire/protocol';
import { confirmed, Registers } from './wire/registers';

const READ_ID = 0x9f;
const ID_BITS = 24;
/** Out of whatever fast mode the firmware left the flash in. */
const SOFT_RESET = [0x66, 0x99];
/** Some XMC parts fail to start, and need sending into ultra-deep sleep and out again. */
const XMC_SLEEP_CYCLE = [0xb9, 0x79, 0xff];
const WAKE_UP = 0xab;

const PHASE_COMMAND = 1 << 31;
const PHASE_READ = 1 << 28;
const EIGHT_BIT_COMMAND = 7 << 28;
const START = 1 << 18;
const MAX_POLLS = 10;
const LONGEST_ERASE_MS = 2000;

const ADESTO = 0x1f;
const XMC = 0x20;
/** The capacity codes that each XMC memory type comes in. */
const XMC_CAPACITIES: Partial<Record<number, [lowest: number, highest: number]>> = {
  0x40: [0x13, 0x20],
  0x41: [0x17, 0x20],
  0x50: [0x15, 0x16],
};

/**
 * Makes the flash ready for the loader. Returns its size, or null if it is not recognised.
 * The loader is only ever told the detected size: told a larger one, it wraps round to address 0.
 */
export async function attachFlash(
  link: Link,
  { chip, info, responder }: Peer,
  { mayBeErasing }: { mayBeErasing: boolean },
): Promise<number | null> {
  if (info.security.secureDownload) return null;
  const registers = new Registers(link);
  // The stub attaches the flash by itself.
  if (responder === 'rom') {
    const pins = (await chip.romFlashPins?.(registers.readBits)) ?? 0;
    await link.command(request('SPI_ATTACH', pins, 0));
  }

  const sizeBytes = flashSizeOf(await wakeFlash(registers, chip.spi, mayBeErasing));
  if (sizeBytes !== null) {
    await link.command(
      request('SPI_SET_PARAMS', 0, sizeBytes, BLOCK_SIZE, SECTOR_SIZE, PAGE_SIZE, 0xffff),
    );
  }
  return sizeBytes;
}

/** `id` is the JEDEC id as the controller holds it: vendor, type and capacity, low byte first. */
export function flashSizeOf(id: number): number | null {
  const [vendor, type, capacity] = idBytes(id);
  if (vendor === ADESTO) {
    const density = type & 0x1f;
    return density >= 4 && density <= 9 ? 2 ** (15 + density) : null;
  }
  if (capacity >= 0x12 && capacity <= 0x1c) return 2 ** capacity;
  if (capacity >= 0x20 && capacity <= 0x22) return 64 * MIB * 2 ** (capacity - 0x20);
  if (capacity >= 0x32 && capacity <= 0x3a) return 2 ** (capacity - 0x20);
  return null;
}

function idBytes(id: number): [vendor: number, type: number, capacity: number] {
  return [id & 0xff, (id >> 8) & 0xff, (id >> 16) & 0xff];
}

function looksAwake(id: number): boolean {
  const [vendor, type, capacity] = idBytes(id);
  const xmcRange = vendor === XMC ? XMC_CAPACITIES[type] : undefined;
  if (xmcRange) return capacity >= xmcRange[0] && capacity <= xmcRange[1];
  return flashSizeOf(id) !== null;
}

/** Returns the flash's JEDEC id, and leaves the controller as the loader set it up. */
async function wakeFlash(
  registers: Registers,
  spi: SpiRegisters,
  mayBeErasing: boolean,
): Promise<number> {
  const run = async (command: number, phases = PHASE_COMMAND): Promise<void> => {
    await registers.write(spi.user, phases);
    await registers.write(spi.user2, EIGHT_BIT_COMMAND | command);
    await registers.write(spi.command, START);
    for (let polls = 0; polls < MAX_POLLS; polls++) {
      if (((await registers.read(spi.command)) & START) === 0) return;
    }
    throw linkFault('The SPI controller stayed busy.');
  };
  const readId = async (): Promise<number> => {
    await registers.write(spi.readLength, (ID_BITS - 1) << spi.readLengthShift);
    await registers.write(spi.data, 0);
    await run(READ_ID, PHASE_COMMAND | PHASE_READ);
    return (await registers.read(spi.data)) % 2 ** ID_BITS;
  };

  const user = await registers.read(spi.user);
  const user2 = await registers.read(spi.user2);

  // A flash gives no id while it erases, and a reset would leave the block half erased.
  for (let polls = 0; mayBeErasing && polls < MAX_POLLS && !looksAwake(await readId()); polls++) {
    await registers.settle(LONGEST_ERASE_MS / MAX_POLLS);
  }
  let id = await confirmed(readId);
  if (!looksAwake(id)) {
    for (const command of XMC_SLEEP_CYCLE) await run(command);
    await registers.settle(2);
    await run(WAKE_UP);
    id = await confirmed(readId);
  }
  for (const command of SOFT_RESET) await run(command);

  await registers.write(spi.user, user);
  await registers.write(spi.user2, user2);
  return id;
}
