import { erasedBytes, SECTOR_SIZE, viewOf } from '@/base/bytes';

import { idfCrc32 } from './fields';
import { APP_SUBTYPES, isAppSlot, isDataOf, otaIndexOf, type Partition } from './partitions';

/** Two sectors, each beginning with one record. */
export const OTADATA_BYTES = 2 * SECTOR_SIZE;
export const OTA_RECORD_BYTES = 32;
export const OTA_RECORD_OFFSETS = [0, SECTOR_SIZE] as const;

const STATE_OFFSET = 24;
const CRC_OFFSET = 28;
const ERASED_SEQUENCE = 0xffffffff;
const ROLLED_BACK_STATES = [3, 4];

export function otadataPartition(partitions: readonly Partition[]): Partition | undefined {
  return partitions.find((partition) => isDataOf(partition, 'ota'));
}

/** The highest sequence number among the records that a bootloader would trust. */
export function otaSequence(otadata: Uint8Array): number | null {
  const sequences = OTA_RECORD_OFFSETS.flatMap((offset) => {
    const record = otadata.subarray(offset, offset + OTA_RECORD_BYTES);
    if (record.length < OTA_RECORD_BYTES) return [];
    const view = viewOf(record);
    const sequence = view.getUint32(0, true);
    const isUsable =
      sequence !== ERASED_SEQUENCE &&
      !ROLLED_BACK_STATES.includes(view.getUint32(STATE_OFFSET, true)) &&
      view.getUint32(CRC_OFFSET, true) === idfCrc32(record.subarray(0, 4));
    return isUsable ? [sequence] : [];
  });
  return sequences.length > 0 ? Math.max(...sequences) : null;
}

/**
 * The app slots in the order that the bootloader tries them: the selected one, back down to the
 * factory slot, on upwards, and last the test slot.
 */
export function bootOrder(
  partitions: readonly Partition[],
  otadata: Uint8Array | null,
): Partition[] {
  const slots = partitions.filter(isAppSlot).sort((a, b) => a.subtype - b.subtype);
  const otaCount = slots.filter((slot) => otaIndexOf(slot) !== null).length;
  const sequence = otadata && otaSequence(otadata);
  const selected =
    sequence === null || otaCount === 0
      ? APP_SUBTYPES.factory
      : APP_SUBTYPES.ota_0 + (((sequence - 1) >>> 0) % otaCount);
  return [
    ...slots.filter(({ subtype }) => subtype <= selected).reverse(),
    ...slots.filter(({ subtype }) => subtype > selected && subtype <= APP_SUBTYPES.test),
  ];
}

/** The slot that the bootloader tries first. */
export function bootSlot(
  partitions: readonly Partition[],
  otadata: Uint8Array | null,
): Partition | null {
  return bootOrder(partitions, otadata)[0] ?? null;
}

/** otadata that selects `ota_N`, or with null the factory slot. */
export function otadataSelecting(otaIndex: number | null): Uint8Array {
  const otadata = erasedBytes(OTADATA_BYTES);
  if (otaIndex === null) return otadata;
  const view = viewOf(otadata);
  view.setUint32(0, otaIndex + 1, true);
  view.setUint32(CRC_OFFSET, idfCrc32(otadata.subarray(0, 4)), true);
  return otadata;
}
