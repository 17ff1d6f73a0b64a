import { MIB } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatSize } from '@/base/format';

export const MAX_FIRMWARE_BYTES = 16 * MIB;

/** Call it with a file's size, before reading the file. */
export function checkFirmwareSize(name: string, sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new BootpinError('INPUT_REFUSED', `${name} is empty (0 bytes). Download it again.`);
  }
  if (sizeBytes > MAX_FIRMWARE_BYTES) {
    const excess = formatSize(sizeBytes - MAX_FIRMWARE_BYTES);
    throw new BootpinError(
      'INPUT_REFUSED',
      `${name} is ${excess} over the ${formatSize(MAX_FIRMWARE_BYTES)} limit for a firmware file.`,
    );
  }
}
