import { BootpinError } from '@/base/errors';
import { formatAddress } from '@/base/format';

import type { Command } from './protocol';

/** The reasons, from ROM and stub, that blame the flash chip and not the frame. */
const FLASH_REFUSALS = [0x06, 0x08, 0x09, 0xc4, 0xc5];

/** Something was lost or damaged on the wire. `Connection` heals these while it can. */
export function linkFault(message: string): BootpinError {
  return new BootpinError('LINK_UNSTABLE', message);
}

export function refusalFault(command: Command, reason: number): BootpinError {
  const code = FLASH_REFUSALS.includes(reason) ? 'FLASH_FAILED' : 'LINK_UNSTABLE';
  return new BootpinError(code, `The chip refused ${command} with error ${formatAddress(reason)}.`);
}

export function hasCode(thrown: unknown, code: BootpinError['code']): boolean {
  return thrown instanceof BootpinError && thrown.code === code;
}
