import type { Md5, Sha256 } from '@/base/bytes';
import type { Clock } from '@/base/clock';
import type { Storage } from '@/storage/storage';
import type { PortOwner } from '@/usb/portOwner';

import type { StayAwake } from './stayAwake';

export interface FlashDeps {
  port: PortOwner;
  clock: Clock;
  md5: Md5;
  sha256: Sha256;
  stayAwake: StayAwake;
  storage: Pick<Storage, 'history' | 'devices'>;
  /** How long the BOOT prompt waits, if not the usual time. 0 where nobody can press a button. */
  bootPromptMs?: number;
}
