import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LiveRegion } from '@/components/LiveRegion';
import { Section } from '@/components/Section';
import { toneIcons } from '@/components/StateCard';
import { Typography } from '@/components/Typography';
import { ValueRow } from '@/components/ValueRow';
import type { BatchState } from '@/flashing/batchRun';
import { RESULT_BADGES } from '@/screens/history/recordDisplay';
import type { FlashRecord } from '@/storage/schemas';
import { toneSurfaces } from '@/theme';

interface BatchVerdictProps {
  batch: BatchState;
  record: FlashRecord;
}

/** The last board's result, large enough to read at arm's length. */
export function BatchVerdict({ batch, record }: BatchVerdictProps): ReactElement {
  const { label, tone = 'neutral' } = batch.repeat
    ? ({ label: 'Already done', tone: 'warn' } as const)
    : RESULT_BADGES[record.result];
  const place = batch.results.findIndex(({ id }) => id === record.id) + 1;
  return (
    <LiveRegion className={`items-center gap-2 rounded-xl border px-3 py-5 ${toneSurfaces[tone]}`}>
      <Icon name={toneIcons[tone]} tone={tone} size={80} />
      <Typography variant="banner" tone={tone} className="text-center">
        {label}
      </Typography>
      {place > 0 && <Typography variant="title">Board {place}</Typography>}
      {record.mac ? (
        <Typography variant="heading" tone="soft">
          {record.mac}
        </Typography>
      ) : null}
      <Typography tone="soft" className="mt-2 text-center">
        Plug in the next board.
      </Typography>
    </LiveRegion>
  );
}

export function BatchTally({ results }: Pick<BatchState, 'results'>): ReactElement {
  const done = results.filter(({ result }) => result === 'success').length;
  const failed = results.length - done;
  return (
    <Section label="This run">
      <View className="flex-row gap-2">
        <Badge tone="good" icon="checkmark" label={`${done} flashed`} />
        <Badge tone={failed > 0 ? 'bad' : 'neutral'} label={`${failed} not flashed`} />
      </View>
      <RowGroup>
        {results
          .map(({ id, mac, result }, index) => (
            <ValueRow
              key={id}
              label={`${index + 1}. ${mac ?? 'Not identified'}`}
              value={RESULT_BADGES[result].label}
              tone={RESULT_BADGES[result].tone}
            />
          ))
          .reverse()}
      </RowGroup>
    </Section>
  );
}
