import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/base/format';
import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { attempt, confirm } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { FilterPills } from '@/components/FilterPills';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/TextField';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { RouteProps } from '@/navigation/routes';
import { FLASH_RESULTS, type FlashResult } from '@/storage/schemas';

import { ExportButton } from './ExportButton';
import { searchHistory } from './historySearch';
import { RecordRow } from './RecordRow';
import { RESULT_BADGES } from './recordDisplay';

export function HistoryScreen({ route }: RouteProps<'History'>): ReactElement {
  const deviceId = route.params?.deviceId;
  const { history } = useRuntime().storage;
  const all = useStore(history.store);
  const nav = useNav();
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<FlashResult>();

  const oneBoard = deviceId !== undefined;
  const records = oneBoard ? all.filter((record) => record.deviceId === deviceId) : all;
  const shown = searchHistory(records, query, result);
  const title = oneBoard ? 'This board’s history' : 'History';

  const showAll = (): void => {
    setQuery('');
    setResult(undefined);
  };

  const deleteAll = async (): Promise<void> => {
    const hidden = shown.length < all.length ? ', also those that the filter hides' : '';
    const agreed = await confirm({
      title: 'Delete all history?',
      text: `This removes ${formatCount(all.length, 'record')} for good${hidden}. Export first to keep a copy.`,
      confirmLabel: 'Delete all',
      danger: true,
    });
    if (agreed && (await attempt(() => history.clear()))) showAll();
  };

  if (records.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title="No flashes yet"
          text="Every flash is recorded here, with its board, files and result."
        >
          <ActionCard
            emphasis="primary"
            icon="flash"
            label="Flash a board"
            onPress={() => openTab(nav, 'Flash')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      holdsList
      actions={
        !oneBoard && <IconButton icon="trash-outline" label="Delete all" onPress={deleteAll} />
      }
      footer={shown.length > 0 && <ExportButton records={shown} />}
    >
      <View className="px-4">
        <SearchField label="Search History" value={query} onChangeText={setQuery} />
      </View>
      <FilterPills
        values={FLASH_RESULTS}
        labelOf={(value) => RESULT_BADGES[value].label}
        chosen={result}
        onChange={setResult}
      />
      <CardList
        // New results start from the top.
        key={`${result} ${query}`}
        items={shown}
        renderItem={(record) => <RecordRow record={record} />}
        empty={
          <EmptyState
            title="Nothing matches"
            text="Search by firmware, device, chip, date, error code, MAC or MD5."
          >
            <Button label="Show all" onPress={showAll} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
