import { formatAddress } from '@/base/format';

import type { BoardLayout } from './boardLayout';
import { homesFor } from './dataKinds';
import type { FirmwareFacts } from './describe';
import { DEFAULT_APP_OFFSET, DEFAULT_TABLE_OFFSET } from './partitions';

const ARDUINO_OTADATA_OFFSET = 0xe000;

export interface Suggestion {
  /** Null if only the user can say. */
  address: number | null;
  reason: string;
}

/** Where a file belongs. `layout` is null until a board has been read. */
export function suggestAddress(facts: FirmwareFacts, layout: BoardLayout | null): Suggestion {
  const fixed = (reason: string): Suggestion =>
    facts.address === undefined
      ? ask('It was built for a chip that Bootpin does not know.')
      : { address: facts.address, reason };

  switch (facts.kind) {
    case 'app':
      return suggestSlot(layout);
    case 'merged':
      return fixed(
        facts.address === 0
          ? 'A merged image that covers the flash from its start.'
          : `A merged image that begins with the ${facts.chipFamily}’s bootloader.`,
      );
    case 'bootloader':
      return fixed(`Where an ${facts.chipFamily} looks for its bootloader.`);
    case 'esp8266':
      return fixed('An ESP8266 starts from the beginning of its flash.');
    case 'esp8266-user':
      return fixed('Where the ESP8266 SDK’s bootloader looks for its first app.');
    case 'direct-boot':
      return fixed('A direct-boot image runs from the start of the flash.');
    case 'partition-table':
      return layout?.tableOffset
        ? { address: layout.tableOffset, reason: 'Where this board keeps its partition table.' }
        : { address: DEFAULT_TABLE_OFFSET, reason: 'The usual address of a partition table.' };
    case 'data':
      return ask('Nothing in this file says where it belongs.');
    default:
      return suggestDataPartition(facts, layout);
  }
}

function ask(why: string): Suggestion {
  return { address: null, reason: `${why} Enter the address that its instructions give.` };
}

function suggestSlot(layout: BoardLayout | null): Suggestion {
  const slot = layout?.selectedSlot;
  return slot
    ? { address: slot.offset, reason: `This board boots from its “${slot.label}” slot.` }
    : { address: DEFAULT_APP_OFFSET, reason: 'The usual address of an app.' };
}

function suggestDataPartition({ kind }: FirmwareFacts, layout: BoardLayout | null): Suggestion {
  const homes = homesFor(kind, layout?.partitions ?? []);
  if (homes.length === 1) {
    return { address: homes[0].offset, reason: `This board’s “${homes[0].label}” partition.` };
  }
  if (homes.length > 1) {
    const choices = homes.map(({ label, offset }) => `“${label}” at ${formatAddress(offset)}`);
    return ask(`It could go in ${choices.join(' or ')}.`);
  }
  if (kind === 'otadata' && !layout?.tableOffset) {
    return { address: ARDUINO_OTADATA_OFFSET, reason: 'Where Arduino builds keep OTA data.' };
  }
  return ask(
    layout ? 'This board has no partition for it.' : 'Its place depends on the partition table.',
  );
}
