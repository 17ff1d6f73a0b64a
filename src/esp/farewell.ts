import { isNativeUsb } from '@/usb/bridges';

import { baudRequest } from './baud';
import type { Peer } from './identify';
import { restartSequence } from './reset';
import { restartByWatchdog } from './watchdogs';
import { type Link, ROM_BAUD } from './wire/link';
import { Registers } from './wire/registers';

/** The job's result is settled by now, so a chip that is slow to answer is not waited for. */
const TIMEOUT_MS = 250;

const ignore = (): void => {};

/** A board with no reset circuit stays in its loader, where the next job will look at this baud. */
export async function restoreRomBaud(link: Link, peer: Peer): Promise<void> {
  const isStuck = peer.responder === 'stub' && peer.chip.stubChangesBaudOnce;
  if (link.baud === ROM_BAUD || isStuck) return;
  await link.command(baudRequest(link, peer, ROM_BAUD), TIMEOUT_MS).catch(ignore);
}

/** Starts the board's firmware, as far as its wiring allows. Never rejects. */
export async function restartBoard(
  link: Link,
  peer: Peer | null,
  enteredByHand: boolean,
): Promise<void> {
  const { lease } = link;
  if (peer && isNativeUsb(lease.bridge)) {
    await leaveUsbDownloadMode(link, peer, enteredByHand).catch(ignore);
  }
  if (lease.attached) await lease.runLineSequence(restartSequence(lease.bridge)).catch(ignore);
}

/** Over native USB the lines reset only the core, which then boots the way it did last time. */
async function leaveUsbDownloadMode(
  link: Link,
  { chip }: Peer,
  enteredByHand: boolean,
): Promise<void> {
  const registers = new Registers(link, TIMEOUT_MS);
  if (chip.forcedDownload) await registers.writeBits(chip.forcedDownload, 0);

  const needsFullReset = enteredByHand || link.lease.bridge.link === 'usb-otg';
  if (needsFullReset && chip.watchdogs?.canRestart) {
    await restartByWatchdog(registers, chip.watchdogs);
  }
}
