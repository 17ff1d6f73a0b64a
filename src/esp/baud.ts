import type { Peer } from './identify';
import { linkFault } from './wire/faults';
import type { Link } from './wire/link';
import { type Request, request } from './wire/protocol';
import { sync } from './wire/sync';

/** The stub spends 10 ms on the switch. Espressif's esp-serial-flasher allows it 25. */
const SWITCH_MS = 25;

export function baudRequest(link: Link, peer: Peer, baud: number): Request {
  return peer.responder === 'stub'
    ? request('CHANGE_BAUD', baud, link.baud)
    : request('CHANGE_BAUD', Math.floor(baud * peer.romBaudFactor), 0);
}

/** Moves both ends to `baud`, and checks that they still hear each other. */
export async function changeBaud(link: Link, peer: Peer, baud: number): Promise<void> {
  if (baud === link.baud) return;
  await link.command(baudRequest(link, peer, baud));
  await link.setBaud(baud);
  await link.drain(SWITCH_MS);
  if ((await sync(link)) !== peer.responder) {
    throw linkFault(`The chip could not be heard at ${baud} baud.`);
  }
}
