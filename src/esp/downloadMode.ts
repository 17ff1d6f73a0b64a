import { BootpinError } from '@/base/errors';
import { isNativeUsb } from '@/usb/bridges';

import { resetIntoDownloadMode } from './reset';
import { hasCode } from './wire/faults';
import { type Link, ROM_BAUD } from './wire/link';
import { type Responder, sync } from './wire/sync';

const RESET_ROUNDS = 7;
const ROUND_GAP_MS = 100;
const PROMPT_ROUNDS_PER_RESET = 3;

/** How long a native-USB board may stay off the bus after a reset. */
export const REATTACH_MS = 5000;

export interface BootPrompt {
  /** How long to wait for someone to press the buttons. 0 where nobody can. */
  limitMs: number;
  onChange?(needed: boolean): void;
}

export interface DownloadMode {
  responder: Responder;
  enteredByHand: boolean;
}

/** Resets the chip into its loader, or else asks for the BOOT button and keeps listening. */
export async function enterDownloadMode(link: Link, prompt: BootPrompt): Promise<DownloadMode> {
  await link.setBaud(ROM_BAUD);

  const afterReset = await tryResets(link);
  if (afterReset) return { responder: afterReset, enteredByHand: false };

  const afterButton = prompt.limitMs > 0 ? await awaitBootButton(link, prompt) : null;
  if (afterButton) return { responder: afterButton, enteredByHand: true };

  throw new BootpinError('SYNC_FAILED');
}

async function tryResets(link: Link): Promise<Responder | null> {
  for (let round = 0; round < RESET_ROUNDS; round++) {
    const responder = await syncAfter(link, REATTACH_MS, async () => {
      if (round > 0) await link.drain(ROUND_GAP_MS);
      await resetIntoDownloadMode(link, round);
    });
    if (responder) return responder;
  }
  return null;
}

async function awaitBootButton(link: Link, prompt: BootPrompt): Promise<Responder | null> {
  const deadline = link.clock.now() + prompt.limitMs;
  prompt.onChange?.(true);
  try {
    for (let round = 1; link.clock.now() < deadline; round++) {
      // Many boards can be reset but miss the boot pin. On those, holding BOOT is then enough.
      const resets = !isNativeUsb(link.lease.bridge) && round % PROMPT_ROUNDS_PER_RESET === 0;
      const responder = await syncAfter(link, deadline - link.clock.now(), () =>
        resets ? resetIntoDownloadMode(link, 0) : link.drain(ROUND_GAP_MS),
      );
      if (responder) return responder;
    }
    return null;
  } finally {
    prompt.onChange?.(false);
  }
}

/** A native-USB chip may leave the bus when it resets. It is then greeted as it comes back. */
async function syncAfter(
  link: Link,
  reattachMs: number,
  step: () => Promise<void>,
): Promise<Responder | null> {
  try {
    link.throwIfInterrupted();
    await step();
    return await sync(link);
  } catch (thrown) {
    if (!hasCode(thrown, 'USB_DETACHED')) throw thrown;
    await link.reattach(reattachMs);
    return sync(link);
  }
}
