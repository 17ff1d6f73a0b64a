import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatAddress } from '@/base/format';
import { AddressField } from '@/components/AddressField';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LiveRegion } from '@/components/LiveRegion';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { parseAddress } from '@/firmware/address';
import { useTargetBoard } from '@/hooks/useBoard';
import { addressFor } from '@/screens/flash/quickPlan';
import { newId } from '@/storage/ids';
import type { Firmware } from '@/storage/schemas';

import { withEntry, withEntryMoved } from './studioPlan';
import { useStudioDraft } from './useStudioDraft';

export interface EntrySubject {
  firmware: Firmware;
  /** Left out for a new entry. */
  entryId?: string;
}

interface EntrySheetProps extends EntrySubject {
  onClose: () => void;
}

export function EntrySheet({ firmware, entryId, onClose }: EntrySheetProps): ReactElement {
  const [{ entries }, edit] = useStudioDraft();
  const index = entries.findIndex(({ id }) => id === entryId);
  const entry = index < 0 ? undefined : entries[index];
  const suggestion = addressFor(firmware, useTargetBoard().known);
  const initial = entry?.offset ?? suggestion.address;
  const [text, setText] = useState(initial === null ? '' : formatAddress(initial));
  const parsed = parseAddress(text);

  const apply = (): void => {
    if ('problem' in parsed) return;
    const base = entry ?? { id: newId(), firmwareId: firmware.id, enabled: true };
    edit({ entries: withEntry(entries, { ...base, offset: parsed.address }) });
    onClose();
  };
  const remove = (): void => {
    edit({ entries: entries.filter((other) => other !== entry) });
    onClose();
  };
  const moveTo = (to: number): void => edit({ entries: withEntryMoved(entries, index, to) });

  return (
    <Sheet
      eyebrow={entry ? 'Edit entry' : 'New entry'}
      title={firmware.name}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          {entry && <Button className="grow" emphasis="danger" label="Remove" onPress={remove} />}
          <Button
            className="grow"
            emphasis="primary"
            label={entry ? 'Done' : 'Add'}
            disabled={'problem' in parsed}
            onPress={apply}
          />
        </View>
      }
    >
      <AddressField
        value={text}
        onChangeText={setText}
        hint={entry ? undefined : suggestion.reason}
      />
      {entry && entries.length > 1 && (
        <Card className="flex-row items-center pl-4">
          <LiveRegion className="flex-1">
            <Typography tone="muted">
              Position {index + 1} of {entries.length}
            </Typography>
          </LiveRegion>
          <IconButton
            icon="arrow-up"
            label="Move up"
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            disabled={index === entries.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </Card>
      )}
    </Sheet>
  );
}
