import type { ReactElement } from 'react';

import { formatCount, formatDateTime, formatDuration } from '@/base/format';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useNav } from '@/hooks/useNav';
import { durationOf } from '@/storage/history';
import type { FlashRecord } from '@/storage/schemas';

import { recordTitle, RESULT_BADGES } from './recordDisplay';
import { useIsUnderWay } from './useIsUnderWay';

interface RecordRowProps {
  record: FlashRecord;
}

export function RecordRow({ record }: RecordRowProps): ReactElement {
  const { id, startedAt, deviceName, mac, result, chipFamily, entries } = record;
  const nav = useNav();
  const underWay = useIsUnderWay(id);
  const took = underWay ? '' : ` · ${formatDuration(durationOf(record))}`;
  return (
    <Card>
      <ListRow
        title={recordTitle(record)}
        detail={[formatDateTime(startedAt) + took, deviceName, mac].filter(Boolean).join('\n')}
        onPress={() => nav.navigate('HistoryDetail', { id })}
      >
        <Badge {...RESULT_BADGES[underWay ? 'running' : result]} />
        <Badge icon="hardware-chip-outline" label={chipFamily} />
        {entries.length > 1 && <Badge label={formatCount(entries.length, 'file')} />}
      </ListRow>
    </Card>
  );
}
