import { type Md5, MIB } from '@/base/bytes';
import type { Clock } from '@/base/clock';
import type { FlashPart } from '@dev/images';

import type { ChipModel, Identity, Security } from './chip/model';
import type { Timing } from './time/timing';
import type { SimBridge } from './usb/descriptors';

export const DEFAULT_FLASH_SIZE = 4 * MIB;
const GIGADEVICE_FLASH = 0x40c8;

/** Whatever is left out is as in the ROM transcripts: blank 4 MiB flash, on a CP210x. */
export interface BoardOptions extends Partial<Omit<Identity, 'security'>> {
  family: string;
  clock: Clock;
  bridge?: SimBridge;
  flashSizeBytes?: number;
  contents?: readonly FlashPart[];
  /** `slow` has a large capacitor on EN, so only a long reset sequence works. */
  autoReset?: boolean | 'slow';
  security?: Partial<Security>;
  timing?: Partial<Timing>;
  md5?: Md5;
}

export function identityOf(model: ChipModel, options: BoardOptions): Identity {
  const sizeCode = Math.log2(options.flashSizeBytes ?? DEFAULT_FLASH_SIZE);
  return {
    mac: options.mac ?? '02:c0:db:12:34:56',
    revision: options.revision ?? model.revision,
    crystalMHz: options.crystalMHz ?? model.crystalMHz,
    flashId: options.flashId ?? (sizeCode << 16) | GIGADEVICE_FLASH,
    security: {
      secureBoot: false,
      flashEncryption: false,
      secureDownload: false,
      ...options.security,
    },
  };
}
