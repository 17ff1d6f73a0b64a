import { byOffset, endOf, SECTOR_SIZE } from '@/base/bytes';
import type { MapRegion } from '@/components/flashMap/regions';
import type { BoardLayout } from '@/firmware/boardLayout';
import { appTitle } from '@/firmware/imageHeader';
import { isAppSlot, purposeOf, type Partition } from '@/firmware/partitions';

export interface BoardArea extends MapRegion {
  /** An app's name and version, or what a data partition is for. */
  holds: string;
  canBackUp: boolean;
}

export interface BoardVerdict {
  tone: 'warn' | 'neutral';
  title: string;
  text: string;
}

/** The bootloader, the table and every partition, in address order. */
export function areasOf(layout: BoardLayout): BoardArea[] {
  const { partitions, tableOffset, bootloaderOffset, hasBootloader, flashSizeBytes } = layout;
  if (tableOffset === null) return [];

  const bootloader = {
    label: 'Bootloader',
    offset: bootloaderOffset,
    sizeBytes: tableOffset - bootloaderOffset,
  };
  const table = { label: 'Partition table', offset: tableOffset, sizeBytes: SECTOR_SIZE };
  // Newer tables list these two themselves.
  const unlisted = (hasBootloader ? [bootloader, table] : [table])
    .filter((area) => partitions.every(({ offset }) => offset !== area.offset))
    .map((area) => ({ ...area, id: area.label, holds: '', canBackUp: true }));

  const listed = partitions.map((partition, index): BoardArea => {
    const { label, offset, sizeBytes } = partition;
    const fits = endOf(partition) <= flashSizeBytes;
    const boots = hasBootloader && partition === layout.bootSlot;
    return {
      id: String(index),
      label,
      offset,
      sizeBytes,
      holds: contentOf(partition, layout),
      tone: !fits ? 'problem' : boots ? 'active' : 'normal',
      canBackUp: fits && sizeBytes > 0,
    };
  });
  return byOffset([...unlisted, ...listed]);
}

function contentOf(partition: Partition, { apps }: BoardLayout): string {
  if (!isAppSlot(partition)) return purposeOf(partition);
  const app = apps.find(({ slot }) => slot === partition);
  return app ? appTitle(app) || 'unnamed app' : 'empty app slot';
}

/** What the board does when it is switched on, as far as its flash shows. */
export function verdictOn(layout: BoardLayout): BoardVerdict {
  const [app] = layout.apps;
  if (!layout.hasBootloader) {
    const text = 'The board has nothing to start. Flash a factory (merged) image onto it.';
    return { tone: 'warn', title: 'No bootloader', text };
  }
  if (layout.tableOffset === null) {
    const text =
      layout.chipFamily === 'ESP8266'
        ? 'The board has firmware. An ESP8266 usually keeps it in one piece, so there is no map.'
        : 'The board has start-up code but no table. ESP-IDF and Arduino apps need one.';
    return { tone: 'neutral', title: 'No partition table', text };
  }
  if (layout.partitions.some((partition) => endOf(partition) > layout.flashSizeBytes)) {
    const text = 'The table runs past the end of the flash. Flash a build made for this size.';
    return { tone: 'warn', title: 'Made for a larger flash', text };
  }
  if (!app) {
    const text = 'The bootloader and the table are in place. Flash an app.';
    return { tone: 'warn', title: 'No app', text };
  }
  const text = `${appTitle(app) || 'An unnamed app'} starts when the board is switched on.`;
  return { tone: 'neutral', title: `Boots from “${app.slot.label}”`, text };
}
