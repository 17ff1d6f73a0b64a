import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAddress, formatDuration } from '@/base/format';
import { ActionCard } from '@/components/ActionCard';
import { ButtonStep } from '@/components/BootPrompt';
import { Card, RowGroup } from '@/components/Card';
import { attempt } from '@/components/dialogs/dialogs';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { ValueRow } from '@/components/ValueRow';
import { useTargetBoard } from '@/hooks/useBoard';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { durationOf, writeSummary } from '@/screens/history/recordDisplay';
import type { FlashRecord } from '@/storage/schemas';

import { SEVERITY_TONES } from './FindingsSheet';

interface SuccessViewProps {
  record: FlashRecord;
  onFlashNext: () => void;
}

export function SuccessView({ record, onFlashNext }: SuccessViewProps): ReactElement {
  const { session, port } = useRuntime();
  const nav = useNav();
  const { state, placedJob, findings } = useStore(session.store);
  const { device } = useTargetBoard();

  const connect = (): void => {
    session.confirmReset();
    openTab(nav, 'Devices');
    if (device) void attempt(() => port.connect(device.id));
  };

  return (
    <>
      <StateCard tone="good" title="100% flashed and verified" text={writeSummary(record)} />
      <Section label="Next">
        {state === 'awaitingReset' && (
          <Card className="p-3">
            <ButtonStep
              pressed={['RESET']}
              text="Press RESET (or EN) on the board to start the firmware."
            />
          </Card>
        )}
        {state === 'consoleReady' ? (
          <ActionCard
            emphasis="primary"
            icon="terminal-outline"
            label="Open Console"
            detail="Watch the board’s output"
            onPress={() => openTab(nav, 'Console')}
          />
        ) : (
          <ActionCard
            emphasis="primary"
            icon="link"
            label="Connect"
            detail="Then open the Console"
            onPress={connect}
          />
        )}
        <ActionCard
          icon="repeat"
          label="Flash next board"
          detail="Same job, as you plug in"
          onPress={onFlashNext}
        />
      </Section>
      <Section label="This flash">
        <RowGroup>
          {placedJob?.entries.map(({ offset, name, addressReason }) => (
            <ListRow
              key={offset}
              icon="document-outline"
              title={name}
              detail={`At ${formatAddress(offset)}. ${addressReason ?? ''}`}
            />
          ))}
          <ValueRow label="Chip" value={record.chipFamily} />
          <ValueRow label="Duration" value={formatDuration(durationOf(record))} />
          <ValueRow
            label="Record"
            value="In History"
            onPress={() => nav.navigate('HistoryDetail', { id: record.id })}
          />
        </RowGroup>
        {findings.map(({ severity, title, text }) => (
          <StateCard key={text} tone={SEVERITY_TONES[severity]} title={title} text={text} />
        ))}
      </Section>
    </>
  );
}
