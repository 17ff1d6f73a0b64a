import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { useRuntime } from '@/hooks/useRuntime';
import { useImport } from '@/screens/import/useImport';
import { FirmwareSheet } from '@/screens/shared/FirmwareSheet';

import { EntryRow } from './EntryRow';
import { EntrySheet, type EntrySubject } from './EntrySheet';
import { withEntry, type StudioPlan, type StudioRow } from './studioPlan';
import { useStudioDraft } from './useStudioDraft';

export function EntriesSection({
  rows,
  problems,
}: Pick<StudioPlan, 'rows' | 'problems'>): ReactElement {
  const { library } = useRuntime().storage;
  const { importFiles, pasteCommand } = useImport();
  const [{ entries }, edit] = useStudioDraft();
  const [adding, setAdding] = useState(false);
  const [replacing, setReplacing] = useState<StudioRow | null>(null);
  const [editing, setEditing] = useState<EntrySubject | null>(null);

  const openEditor = (row: StudioRow): void => {
    const firmware = library.find(row.firmwareId);
    if (firmware) setEditing({ firmware, entryId: row.id });
  };

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          title="No entries"
          text="A layout flashes several files, each at its own address."
        >
          <Button emphasis="primary" icon="add" label="Add entry" onPress={() => setAdding(true)} />
          <Button icon="archive-outline" label="Import a build" onPress={importFiles} />
          <Button icon="clipboard-outline" label="Paste a command" onPress={pasteCommand} />
        </EmptyState>
      ) : (
        <Section label="Entries">
          <RowGroup>
            {rows.map((row) => (
              <EntryRow
                key={row.id}
                row={row}
                hasProblem={problems.some(({ entryIds }) => entryIds.includes(row.id))}
                onToggle={() =>
                  edit({ entries: withEntry(entries, { ...row, enabled: !row.enabled }) })
                }
                onEdit={() => openEditor(row)}
                onReplace={() => setReplacing(row)}
              />
            ))}
          </RowGroup>
          <Button icon="add" label="Add entry" onPress={() => setAdding(true)} />
        </Section>
      )}
      {adding && (
        <FirmwareSheet
          onPick={(firmware) => setEditing({ firmware })}
          onClose={() => setAdding(false)}
        />
      )}
      {replacing && (
        <FirmwareSheet
          selectedId={replacing.firmwareId}
          onPick={({ id }) =>
            edit({ entries: withEntry(entries, { ...replacing, firmwareId: id }) })
          }
          onClose={() => setReplacing(null)}
        />
      )}
      {editing && <EntrySheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
