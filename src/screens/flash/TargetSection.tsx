import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { ValueRow } from '@/components/ValueRow';
import { useTargetBoard } from '@/hooks/useBoard';
import { useBoardTask } from '@/hooks/useBoardTask';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { chipSummary } from '@/screens/shared/chipSummary';
import { TaskFeedback } from '@/screens/shared/TaskFeedback';
import { deviceName } from '@/usb/bridges';

interface TargetSectionProps {
  label: string;
  /** The families that the files and the profile were made for. */
  madeFor: readonly (string | undefined)[];
}

/** The board to flash, and its chip. */
export function TargetSection({ label, madeFor }: TargetSectionProps): ReactElement {
  const { port, drafts } = useRuntime();
  const nav = useNav();
  const devices = useStore(port.store, (state) => state.devices);
  const board = useTargetBoard();
  const task = useBoardTask();
  const [choosing, setChoosing] = useState(false);
  const { device, known } = board;
  const otherFamily = known && madeFor.find((family) => family && family !== known.chip.chipFamily);

  return (
    <Section label={label}>
      {device ? (
        <RowGroup>
          <ListRow
            icon="hardware-chip-outline"
            title={deviceName(device)}
            onPress={() => setChoosing(true)}
          />
          <ValueRow
            label="Chip"
            value={task.running ? 'Identifying…' : (chipSummary(board) ?? 'Identify')}
            icon="scan-outline"
            onPress={() => task.identify(device.id)}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="unlink-outline"
            title="No USB device"
            detail="Plug in a board, or see the cable tips"
            onPress={() => nav.navigate('Tip', { topic: 'cables' })}
          />
        </RowGroup>
      )}
      <TaskFeedback task={task} />
      {otherFamily ? (
        <StateCard
          tone="warn"
          title="Made for another chip"
          text={`This is for ${otherFamily}, but the board is ${known.chip.chipFamily}.`}
        />
      ) : null}
      {choosing && (
        <ChoiceSheet
          title="Choose a device"
          choices={devices.flatMap((other) =>
            other.bridge
              ? {
                  value: other.id,
                  title: deviceName(other),
                  detail: other.bridge.label,
                  icon: 'hardware-chip-outline' as const,
                }
              : [],
          )}
          value={device?.id}
          onChange={(usbId) => drafts.setState({ usbId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
