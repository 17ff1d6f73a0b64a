import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { toast } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { FilterPills } from '@/components/FilterPills';
import { MenuButton } from '@/components/MenuButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/TextField';
import { useAttempt } from '@/hooks/useAttempt';
import { useRuntime } from '@/hooks/useRuntime';
import { useImport } from '@/screens/import/useImport';
import { SampleSheet } from '@/screens/shared/SampleSheet';
import type { Firmware } from '@/storage/schemas';

import { FirmwareRow } from './FirmwareRow';
import { searchLibrary } from './librarySearch';
import { allTags } from './tags';

/** Search finds the rarer tags. */
const TAG_PILLS = 30;

export function LibraryScreen(): ReactElement {
  const library = useStore(useRuntime().storage.library.store);
  const { importFiles, pasteCommand } = useImport();
  const [importing, runImport] = useAttempt();
  const [addingSample, setAddingSample] = useState(false);

  const importAction = {
    emphasis: 'primary',
    icon: 'download-outline',
    label: 'Import',
    busy: importing,
    onPress: () => void runImport(importFiles),
  } as const;
  const otherWays = [
    {
      icon: 'sparkles-outline',
      title: 'Add sample',
      detail: 'A greeting to test a board',
      onPress: () => setAddingSample(true),
    },
    {
      icon: 'clipboard-outline',
      title: 'Paste command',
      detail: 'A README’s esptool line',
      onPress: pasteCommand,
    },
  ] as const;

  return (
    <>
      {library.length === 0 ? (
        <Screen title="Library">
          <EmptyState title="No firmware yet" text="What you import stays on this phone.">
            <ActionCard {...importAction} detail=".bin files or a ZIP" />
            {otherWays.map(({ title, ...way }) => (
              <ActionCard key={title} label={title} {...way} />
            ))}
          </EmptyState>
        </Screen>
      ) : (
        <Screen
          title="Library"
          holdsList
          actions={<MenuButton label="More ways to add" actions={otherWays} />}
          footer={<Button {...importAction} />}
        >
          <FirmwareList library={library} />
        </Screen>
      )}
      {addingSample && (
        <SampleSheet
          onAdded={({ name }) => toast(`${name} is in the Library`)}
          onClose={() => setAddingSample(false)}
        />
      )}
    </>
  );
}

interface FirmwareListProps {
  library: readonly Firmware[];
}

function FirmwareList({ library }: FirmwareListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [chosenTag, setChosenTag] = useState<string>();
  const tags = allTags(library).slice(0, TAG_PILLS);
  // A tag whose last use was removed no longer filters.
  const tag = tags.find((candidate) => candidate === chosenTag);

  const showAll = (): void => {
    setQuery('');
    setChosenTag(undefined);
  };

  return (
    <>
      <View className={tags.length > 0 ? 'px-4' : 'px-4 pb-3'}>
        <SearchField label="Search the Library" value={query} onChangeText={setQuery} />
      </View>
      {tags.length > 0 && <FilterPills values={tags} chosen={tag} onChange={setChosenTag} />}
      <CardList
        // New results start from the top.
        key={`${tag} ${query}`}
        items={searchLibrary(library, query, tag)}
        renderItem={(firmware) => <FirmwareRow firmware={firmware} />}
        empty={
          <EmptyState
            title="Nothing matches"
            text="Search by name, chip, tag, version, note or MD5."
          >
            <Button label="Show all" onPress={showAll} />
          </EmptyState>
        }
      />
    </>
  );
}
