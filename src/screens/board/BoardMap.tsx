import type { ReactElement } from 'react';

import { formatAddress, formatSize } from '@/base/format';
import { Badge } from '@/components/Badge';
import { Card, RowGroup } from '@/components/Card';
import { FlashMap } from '@/components/flashMap/FlashMap';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { BoardLayout } from '@/firmware/boardLayout';

import { areasOf, type BoardArea } from './boardAreas';

interface BoardMapProps {
  layout: BoardLayout;
  onBackUp: (area: BoardArea) => void;
}

export function BoardMap({ layout, onBackUp }: BoardMapProps): ReactElement | null {
  const areas = areasOf(layout);
  if (areas.length === 0) return null;
  return (
    <Section label="Partition map">
      <Card className="p-3">
        <FlashMap flashSizeBytes={layout.flashSizeBytes} regions={areas} />
      </Card>
      <RowGroup>
        {areas.map((area) => (
          <ListRow
            key={area.id}
            title={area.holds ? `${area.label} · ${area.holds}` : area.label}
            detail={`${formatAddress(area.offset)} · ${formatSize(area.sizeBytes)}`}
            trailing={
              <IconButton
                icon="download-outline"
                label={`Back up ${area.label}`}
                disabled={!area.canBackUp}
                onPress={() => onBackUp(area)}
              />
            }
          >
            {area.tone === 'active' ? (
              <Badge tone="good" icon="play" label="Boots" />
            ) : area.tone === 'problem' ? (
              <Badge tone="bad" icon="warning-outline" label="Past the end" />
            ) : null}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
