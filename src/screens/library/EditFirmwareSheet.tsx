import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { confirm } from '@/components/dialogs/dialogs';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useAttempt } from '@/hooks/useAttempt';
import { useRuntime } from '@/hooks/useRuntime';
import type { Firmware } from '@/storage/schemas';

import { allTags, parseTags } from './tags';

const TAGS_OFFERED = 4;

export type EditableField = 'name' | 'tags' | 'notes';

interface EditFirmwareSheetProps {
  firmware: Firmware;
  focus: EditableField;
  onClose: () => void;
}

export function EditFirmwareSheet({
  firmware,
  focus,
  onClose,
}: EditFirmwareSheetProps): ReactElement {
  const { library } = useRuntime().storage;
  const tagsElsewhere = allTags(useStore(library.store).filter(({ id }) => id !== firmware.id));
  const savedTagText = firmware.tags.join(', ');
  const [name, setName] = useState(firmware.name);
  const [tagText, setTagText] = useState(savedTagText);
  const [notes, setNotes] = useState(firmware.notes);
  const [saving, runSave] = useAttempt();

  const tags = tagText === savedTagText ? firmware.tags : parseTags(tagText, tagsElsewhere);
  const offered = tagsElsewhere.filter((tag) => !tags.includes(tag)).slice(0, TAGS_OFFERED);
  const nameless = name.trim() === '';

  const save = async (): Promise<void> => {
    const patch = { name: name.trim(), tags, notes: notes.trim() };
    if (await runSave(() => library.update(firmware.id, patch))) onClose();
  };

  const leave = async (): Promise<void> => {
    const changed = name !== firmware.name || tagText !== savedTagText || notes !== firmware.notes;
    const question = { title: 'Discard your changes?', confirmLabel: 'Discard', danger: true };
    if (!changed || (await confirm(question))) onClose();
  };

  return (
    <Sheet
      title="Edit firmware"
      onClose={leave}
      footer={
        <Button emphasis="primary" label="Save" disabled={nameless} busy={saving} onPress={save} />
      }
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        autoFocus={focus === 'name'}
        error={nameless ? 'Enter a name.' : null}
      />
      <TextField
        label="Tags"
        placeholder="With commas: release, site 4"
        value={tagText}
        onChangeText={setTagText}
        autoFocus={focus === 'tags'}
      />
      {offered.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {offered.map((tag) => (
            <Pill
              key={tag}
              icon="add"
              label={tag}
              spokenLabel={`Add the tag ${tag}`}
              onPress={() => setTagText([...tags, tag].join(', '))}
            />
          ))}
        </View>
      )}
      <TextField
        label="Notes"
        multiline
        autoCapitalize="sentences"
        value={notes}
        onChangeText={setNotes}
        autoFocus={focus === 'notes'}
      />
    </Sheet>
  );
}
