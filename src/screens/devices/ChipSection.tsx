import type { ReactElement } from 'react';

import { formatDateTime, formatSize } from '@/base/format';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { ValueRow } from '@/components/ValueRow';
import type { BoardFacts } from '@/hooks/useBoard';

import { locksOf } from './deviceDisplay';

const UNKNOWN = 'Unknown';

export function ChipSection({ known, saved }: BoardFacts): ReactElement | null {
  const chip = known?.chip ?? saved;
  if (!chip?.chipFamily) return null;
  const locks = known ? locksOf(known.chip) : [];
  const caveat =
    saved &&
    `Seen ${formatDateTime(saved.lastSeenAt)}. Boards can look alike over USB: identify this one to be sure.`;
  return (
    <Section label={known ? 'Chip' : 'Chip last seen'} note={known ? undefined : caveat}>
      {locks.length > 0 && (
        <StateCard
          tone="warn"
          icon="lock-closed"
          title="This chip is locked"
          text="Bootpin will not flash or erase it: plain firmware could leave it unable to start for good."
        />
      )}
      <RowGroup>
        <ValueRow label="Family" value={chip.chipFamily} />
        <ValueRow label="Revision" value={chip.chipRevision ?? UNKNOWN} />
        <ValueRow label="MAC" value={chip.mac ?? UNKNOWN} />
        <ValueRow
          label="Flash size"
          value={chip.flashSizeBytes ? formatSize(chip.flashSizeBytes) : UNKNOWN}
        />
        <ValueRow label="Crystal" value={chip.crystalMHz ? `${chip.crystalMHz} MHz` : UNKNOWN} />
        {known && <ValueRow label="Security" value={locks.join(', ') || 'Not locked'} />}
      </RowGroup>
    </Section>
  );
}
