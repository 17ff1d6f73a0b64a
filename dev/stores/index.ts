import type { Clock } from '@/base/clock';
import { openStorage, type Storage } from '@/storage/storage';
import { realClock } from '@dev/sim/time/clocks';

import { memoryFiles } from './files';
import { memoryKeyValue, withAndroidLimits } from './keyValue';
import { portableMd5 } from './portableHashes';

export { memoryFiles, type MemoryFiles } from './files';
export { memoryKeyValue, withAndroidLimits, type MemoryKeyValue } from './keyValue';
export { portableMd5, portableSha256 } from './portableHashes';

export function openMemoryStorage(clock: Clock = realClock): Promise<Storage> {
  const keyValue = withAndroidLimits(memoryKeyValue());
  return openStorage({ keyValue, files: memoryFiles(), md5: portableMd5, clock });
}
