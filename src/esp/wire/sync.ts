import { concatBytes } from '@/base/bytes';

import type { Link } from './link';
import { parseReply, type Reply, requestWithBody } from './protocol';
import { ABANDON_FRAME } from './slip';

/** The program that answers: the chip's own loader, or Espressif's stub in its RAM. */
export type Responder = 'rom' | 'stub';

const SYNC = requestWithBody(
  'SYNC',
  concatBytes([Uint8Array.of(0x07, 0x07, 0x12, 0x20), new Uint8Array(32).fill(0x55)]),
);

const TRIES = 4;
const TIMEOUT_MS = 100;
const REPLIES_PER_SYNC = 8;
const PARSER_RESET_MS = 20;

/** Gets in step with whatever is listening at the link's baud. Null if nothing is. */
export async function sync(link: Link): Promise<Responder | null> {
  for (let tries = 0; tries < TRIES; tries++) {
    link.send(SYNC.frame);
    const replies = await collectReplies(link);
    if (replies.length > 0) return replies.every(({ value }) => value === 0) ? 'stub' : 'rom';

    // A stub that was left in mid-frame needs this. A ROM that is out of step needs the opposite:
    // two frames with nothing between them.
    if (tries === 0) link.send(ABANDON_FRAME);
    await link.drain(PARSER_RESET_MS);
  }
  return null;
}

async function collectReplies(link: Link): Promise<Reply[]> {
  const replies: Reply[] = [];
  while (replies.length < REPLIES_PER_SYNC) {
    const reply = await link.receive(TIMEOUT_MS + link.wireMs(SYNC.frame.length), asSyncReply);
    if (!reply) break;
    replies.push(reply);
  }
  return replies;
}

function asSyncReply(frame: Uint8Array): Reply | null {
  const reply = parseReply(frame);
  return reply?.opcode === SYNC.opcode && reply.refusal === null ? reply : null;
}
