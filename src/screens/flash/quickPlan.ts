import { formatAddress, formatSize } from '@/base/format';
import { parseAddress } from '@/firmware/address';
import { checkLayout } from '@/firmware/layoutCheck';
import { suggestAddress } from '@/firmware/suggestAddress';
import type { QuickDraft } from '@/flashing/drafts';
import type { KnownBoard } from '@/flashing/knownBoards';
import type { Firmware } from '@/storage/schemas';

import { notReady, type Readiness } from './readiness';

export interface QuickPlan extends Readiness {
  addressText: string;
  addressHint: string;
  /** Why the file does not fit, if it does not. */
  overrun?: string;
}

export function addressFor(
  firmware: Firmware,
  board: KnownBoard | undefined,
): ReturnType<typeof suggestAddress> {
  return firmware.backup
    ? { address: firmware.backup.offset, reason: 'A backup goes back where it came from.' }
    : suggestAddress(firmware.facts, board?.layout ?? null);
}

export function planQuickFlash(
  draft: QuickDraft,
  firmware: Firmware | undefined,
  isMissing: boolean,
  board: KnownBoard | undefined,
): QuickPlan {
  const typed = draft.addressText;
  if (!firmware) {
    const addressHint = typed === undefined ? 'Filled in once you choose firmware.' : '';
    return { addressText: typed ?? '', addressHint, ...notReady('Choose firmware first') };
  }

  const { address: suggested, reason } = addressFor(firmware, board);
  const suggestedText = suggested === null ? '' : formatAddress(suggested);
  const lead = typed === undefined ? 'Automatic.' : `Suggested: ${suggestedText}.`;
  const field = {
    addressText: typed ?? suggestedText,
    addressHint: suggested === null ? reason : `${lead} ${reason}`,
  };

  if (isMissing) return { ...field, ...notReady('The file is missing') };
  const parsed = parseAddress(field.addressText);
  if ('problem' in parsed) return { ...field, ...notReady('Needs a valid address') };

  const [overrun] = checkLayout(
    [{ ...firmware, offset: parsed.address }],
    board?.chip.flashSizeBytes ?? null,
  );
  if (overrun) return { ...field, overrun: overrun.text, ...notReady('It does not fit') };

  // An automatic address is settled against the board's own table once the flash has read it.
  const offset = typed === undefined && !firmware.backup ? 'auto' : parsed.address;
  return {
    ...field,
    request: { ...draft, entries: [{ offset, firmwareId: firmware.id }] },
    summary: `${formatSize(firmware.sizeBytes)} at ${formatAddress(parsed.address)}`,
  };
}
