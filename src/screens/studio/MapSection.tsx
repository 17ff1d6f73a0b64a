import type { ReactElement } from 'react';

import { formatSize } from '@/base/format';
import { Card } from '@/components/Card';
import { FlashMap } from '@/components/flashMap/FlashMap';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';

import type { StudioPlan } from './studioPlan';

const PROBLEM_TITLES: Record<StudioPlan['problems'][number]['code'], string> = {
  empty: 'Nothing to flash',
  unaligned: 'Address not aligned',
  overlap: 'Entries overlap',
  overrun: 'Past the end of the flash',
};

interface MapSectionProps {
  plan: StudioPlan;
}

export function MapSection({ plan }: MapSectionProps): ReactElement {
  const { enabledRows, problems, flashSizeBytes, mapSizeBytes } = plan;
  const troubled = new Set(problems.flatMap(({ entryIds }) => entryIds));
  return (
    <Section
      label="Partition map"
      note={
        flashSizeBytes === null
          ? `Size not known yet: drawn for ${formatSize(mapSizeBytes)}.`
          : undefined
      }
    >
      <Card className="p-3">
        <FlashMap
          flashSizeBytes={mapSizeBytes}
          regions={enabledRows.map(({ id, name, offset, sizeBytes }) => ({
            id,
            label: name,
            offset,
            sizeBytes,
            tone: troubled.has(id) ? 'problem' : 'normal',
          }))}
        />
      </Card>
      {problems.map(({ code, entryIds, text }) => (
        <StateCard
          key={[code, ...entryIds].join()}
          tone="bad"
          title={PROBLEM_TITLES[code]}
          text={text}
        />
      ))}
    </Section>
  );
}
