import type { Clock } from '@/base/clock';
import { openStorage, type Storage } from '@/storage/storage';

import { memoryFiles } from './files';
import { memoryKeyValue, withAndroidLimits } from './keyValue';
import { portableMd5 } from './portableHashes';

export { memoryFiles, type MemoryFiles } from './files';
export { memoryKeyValue, withAndroidLimits, type MemoryKeyValue } from './keyValue';
export { portableMd5, portableSha256 } from './portableHashes';

/** Storage reads the time and never waits. */
const wallClock: Clock = { now: Date.now, schedule: () => () => undefined };

export function openMemoryStorage(clock: Clock = wallClock): Promise<Storage> {
  const keyValue = withAndroidLimits(memoryKeyValue());
  return openStorage({ keyValue, files: memoryFiles(), md5: portableMd5, clock });
}
