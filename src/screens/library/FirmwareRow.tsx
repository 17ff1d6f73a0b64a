import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDateTime, formatSize } from '@/base/format';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { Firmware } from '@/storage/schemas';

import { firmwareKind } from './librarySearch';

const TAGS_SHOWN = 3;

interface FirmwareRowProps {
  firmware: Firmware;
}

export function FirmwareRow({ firmware }: FirmwareRowProps): ReactElement {
  const { id, name, sizeBytes, importedAt, chipFamily, tags, facts } = firmware;
  const nav = useNav();
  const isMissing = useStore(useRuntime().storage.library.missing, (ids) => ids.has(id));
  const build = [facts.projectName, facts.version].join(' ');
  return (
    <Card>
      <ListRow
        title={name}
        detail={`${build}\n${formatSize(sizeBytes)} · ${formatDateTime(importedAt)}`.trim()}
        onPress={() => nav.navigate('FirmwareDetail', { id })}
      >
        {isMissing && <Badge tone="bad" icon="alert-circle" label="Missing file" />}
        {chipFamily ? <Badge icon="hardware-chip-outline" label={chipFamily} /> : null}
        <Badge label={firmwareKind(firmware)} />
        {tags.slice(0, TAGS_SHOWN).map((tag, index) => (
          <Badge key={index} icon="pricetag-outline" label={tag} />
        ))}
        {tags.length > TAGS_SHOWN && <Badge label={`+${tags.length - TAGS_SHOWN}`} />}
      </ListRow>
    </Card>
  );
}
