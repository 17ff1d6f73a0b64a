import { useState } from 'react';

import type { Line } from '@/console/line';

export interface LineSelection {
  active: boolean;
  holds(line: Line): boolean;
  /** The first tap picks a line, the next all up to another; a second on the only one lets go. */
  pick(id: number): void;
  clear(): void;
}

export function useLineSelection(): LineSelection {
  const [ends, setEnds] = useState<[anchor: number, reach: number] | null>(null);
  return {
    active: ends !== null,
    holds: ({ id }) => ends !== null && id >= Math.min(...ends) && id <= Math.max(...ends),
    pick: (id) =>
      setEnds((before) => (before?.every((end) => end === id) ? null : [before?.[0] ?? id, id])),
    clear: () => setEnds(null),
  };
}
