import { endOf, KIB } from '@/base/bytes';
import { asFlash, walkMemory } from '@/firmware/flashWalk';
import { type Image, parseImage } from '@/firmware/image';
import { bootOrder, otadataPartition } from '@/firmware/otadata';
import type { Partition } from '@/firmware/partitions';
import { TABLE_OFFSETS, walkToTable } from '@/firmware/tableSearch';

import type { Program } from '../chip/cpu';
import { type Machine, reboot } from '../chip/machine';
import { runApp } from './apps';
import { bytesOf, isSound } from './images';
import { hex, type Printer } from './printing';

/** Longer than on a real board, so that a boot loop can be read. */
const PAUSE_BEFORE_RESET_MS = 1000;

const revisionName = (revision: number): string =>
  `v${Math.floor(revision / 100)}.${revision % 100}`;

/** Behaves and logs as ESP-IDF's second-stage bootloader does. */
export function* runBootloader(machine: Machine, out: Printer): Program {
  const { flash, identity } = machine;
  const read = asFlash(flash.bytes);
  yield* out.log(
    'I',
    'boot',
    'ESP-IDF v5.4 2nd stage bootloader',
    `chip revision: ${revisionName(identity.revision)}`,
  );

  const table = walkMemory(walkToTable(TABLE_OFFSETS), read);
  if (table?.isIntact && table.partitions.every((row) => endOf(row) <= flash.bytes.length)) {
    const { partitions } = table;
    yield* out.log('I', 'boot', 'Partition Table:', ...partitions.map(tableRow));
    const otadata = otadataPartition(partitions);
    const slots = bootOrder(partitions, otadata ? read(otadata.offset, otadata.sizeBytes) : null);
    for (const slot of slots) yield* trySlot(machine, out, slot);
    yield* out.log('E', 'boot', 'No bootable app partitions in the partition table');
  } else {
    yield* out.log('E', 'boot', 'Failed to verify partition table', 'load partition table error!');
  }
  yield* giveUp(machine);
}

function* giveUp(machine: Machine): Program {
  yield PAUSE_BEFORE_RESET_MS;
  yield* reboot(machine, 'software');
}

function tableRow({ label, type, subtype, offset, sizeBytes }: Partition, index: number): string {
  const numbers = [hex(type, 2), hex(subtype, 2), hex(offset, 8), hex(sizeBytes, 8)];
  return ` ${index} ${label.padEnd(16)} ${numbers.join(' ')}`;
}

/** Returns only if the slot does not boot. */
function* trySlot(machine: Machine, out: Printer, slot: Partition): Program {
  const { bytes } = machine.flash;
  const image = parseImage(bytes, slot.offset);
  const complaint = image
    ? yield* complaintAbout(machine, image, slot)
    : `image at 0x${hex(slot.offset)} has invalid magic byte (nothing flashed here?)`;
  if (!image || complaint) {
    yield* out.log('E', 'esp_image', complaint);
    return yield* out.log('E', 'boot', `App partition ${slot.label} is not bootable`);
  }

  yield* out.log('I', 'boot', `Loaded app from partition at offset 0x${hex(slot.offset)}`);
  const builtFor = image.header.flashSizeBytes ?? 0;
  if (builtFor <= bytes.length) return yield* runApp(machine, out, image);
  yield* out.log(
    'E',
    'spi_flash',
    `Detected size(${bytes.length / KIB}k) smaller than the size in the binary image header(${builtFor / KIB}k). Probe failed.`,
  );
  yield* giveUp(machine);
}

/** Empty if the bootloader would start this app. */
function* complaintAbout(machine: Machine, image: Image, slot: Partition): Program<string> {
  const { model, identity } = machine;
  const { chip, revisions } = image.header;
  const actual = `but chip is ${revisionName(identity.revision)}`;
  if (chip?.family !== model.family) {
    return `mismatch chip ID, expected ${model.chipId}, found ${chip?.imageId ?? 65535}`;
  }
  if (identity.revision < revisions.min) {
    return `Image requires chip rev >= ${revisionName(revisions.min)}, ${actual}`;
  }
  if (identity.revision > revisions.max) {
    return `Image requires chip rev <= ${revisionName(revisions.max)}, ${actual}`;
  }
  if (image.sizeBytes > slot.sizeBytes) {
    return `Image length ${image.sizeBytes} doesn't fit in partition length ${slot.sizeBytes}`;
  }
  return (yield* isSound(bytesOf(machine, image))) ? '' : 'Image hash failed - image is corrupt';
}
