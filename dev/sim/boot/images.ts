import { endOf } from '@/base/bytes';
import { contentsOf } from '@/firmware/contents';
import { findDamage } from '@/firmware/damage';
import type { Image } from '@/firmware/image';
import { portableSha256 } from '@dev/stores/portableHashes';

import { type Program, resultOf } from '../chip/cpu';
import type { Machine } from '../chip/machine';

export function bytesOf({ flash }: Machine, image: Image): Uint8Array {
  return flash.bytes.subarray(image.offset, endOf(image));
}

export function* isSound(file: Uint8Array): Program<boolean> {
  const tools = { sha256: portableSha256, pause: () => Promise.resolve() };
  return (yield* resultOf(findDamage(file, contentsOf(file), tools))) === null;
}
