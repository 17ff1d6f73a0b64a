import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { attempt } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { ValueRow } from '@/components/ValueRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { RouteProps } from '@/navigation/routes';

import { EditFirmwareSheet, type EditableField } from './EditFirmwareSheet';
import { BACKUP_SECRETS, confirmDeletion, pickFileAgain, shareFirmware } from './firmwareActions';
import { FirmwareFactRows } from './FirmwareFactRows';

export function FirmwareDetailScreen({ route }: RouteProps<'FirmwareDetail'>): ReactElement {
  const { id } = route.params;
  const runtime = useRuntime();
  const { library } = runtime.storage;
  const firmware = useStore(library.store, (all) => all.find((item) => item.id === id));
  const isMissing = useStore(library.missing, (ids) => ids.has(id));
  const nav = useNav();
  const { openQuick } = useFlashActions();
  const [editing, setEditing] = useState<EditableField | null>(null);
  const [busy, run] = useAttempt();

  if (!firmware) {
    return (
      <Screen title="Firmware">
        <EmptyState title="Deleted" text="This firmware is no longer in the Library." />
      </Screen>
    );
  }

  const remove = async (): Promise<void> => {
    if (!(await confirmDeletion(runtime, firmware))) return;
    if (await attempt(() => library.remove(id))) nav.goBack();
  };

  const editableRow = (field: EditableField, label: string, value: string): ReactElement => (
    <ValueRow
      label={label}
      value={value || 'None'}
      tone={value ? 'neutral' : 'muted'}
      icon="create-outline"
      onPress={() => setEditing(field)}
    />
  );

  return (
    <Screen
      title="Firmware"
      actions={
        <>
          <IconButton
            icon="share-social-outline"
            label="Share"
            disabled={isMissing || busy}
            onPress={() => void run(() => shareFirmware(runtime, firmware))}
          />
          <IconButton icon="trash-outline" label="Delete" onPress={remove} />
        </>
      }
      footer={
        <Button
          emphasis="primary"
          icon="flash"
          label="Flash this"
          disabled={isMissing}
          onPress={() => openQuick({ firmwareId: id })}
        />
      }
    >
      {isMissing && (
        <StateCard
          tone="bad"
          title="Missing file"
          text="The file can no longer be read, so it cannot be flashed. Pick it again to keep its tags, notes, layouts and profiles."
        >
          <Button
            icon="folder-open-outline"
            label="Pick the file again"
            busy={busy}
            onPress={() => void run(() => pickFileAgain(runtime, firmware))}
          />
        </StateCard>
      )}
      {firmware.backup && (
        <StateCard tone="warn" icon="key-outline" title="May hold secrets" text={BACKUP_SECRETS} />
      )}
      <RowGroup>
        {editableRow('name', 'Name', firmware.name)}
        {editableRow('tags', 'Tags', firmware.tags.join(', '))}
        {editableRow('notes', 'Notes', firmware.notes)}
      </RowGroup>
      <Section label="File">
        <FirmwareFactRows firmware={firmware} />
      </Section>
      {editing ? (
        <EditFirmwareSheet firmware={firmware} focus={editing} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
}
