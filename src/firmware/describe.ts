import { contentsOf } from './contents';
import type { AppName } from './imageHeader';
import type { FirmwareKind } from './kinds';

export { FIRMWARE_KINDS, kindLabel, type FirmwareKind } from './kinds';

/** What the Library keeps about a file, so that nobody has to type it. */
export interface FirmwareFacts extends AppName {
  kind: FirmwareKind;
  chipFamily?: string;
  /** Where it belongs on any board. Absent where that depends on the partition table. */
  address?: number;
}

export function describeFirmware(bytes: Uint8Array): FirmwareFacts {
  const { kind, chipFamily, address, apps } = contentsOf(bytes);
  return {
    kind,
    ...(chipFamily !== undefined && { chipFamily }),
    ...(address !== undefined && { address }),
    ...apps[0]?.header.app,
  };
}
