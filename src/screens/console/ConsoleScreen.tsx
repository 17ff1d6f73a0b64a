import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StateCard } from '@/components/StateCard';
import { BLANK_FILTER } from '@/console/filter';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import { Composer } from './Composer';
import { ConsoleActions } from './ConsoleActions';
import { DiagnosisCard } from './DiagnosisCard';
import { FilterBar, FilterButton } from './FilterBar';
import { LiveOutput } from './LiveOutput';
import { PortKeys } from './PortKeys';
import { SelectionBar } from './SelectionBar';
import { useLineSelection } from './useLineSelection';
import { useLogActions } from './useLogActions';

const LOCKED = 'Console locked';
const BUSY = { title: 'Busy', text: 'A flash or another job is using the port.' };
const SILENT_HINT = 'Nothing from the board yet. Tap Reset to watch it start.';

export function ConsoleScreen(): ReactElement {
  const nav = useNav();
  const { port, serialConsole, storage } = useRuntime();
  const { log } = serialConsole;
  const status = useStore(port.store, (state) => state.status);
  const hasOutput = useStore(log.store, (state) => state.hasOutput);
  const filter = useStore(log.store, (state) => state.filter);
  const showTimes = useStore(storage.settings.store, (settings) => settings.showTimestamps);
  const selection = useLineSelection();
  const selectableLines = useStore(log.store, (state) =>
    selection.active && state.paused ? state.lines : null,
  );
  const { saveLive } = useLogActions();
  // Kept here, so that an unplug does not take half-typed text with it.
  const [draft, setDraft] = useState('');

  const live = status === 'console' || status === 'reconnecting';
  const connectButton = (
    <Button
      label="Connect board on Devices"
      icon="hardware-chip-outline"
      emphasis="primary"
      onPress={() => openTab(nav, 'Devices')}
    />
  );

  if (!live && !hasOutput) {
    const words =
      status === 'leased'
        ? BUSY
        : { title: LOCKED, text: 'Connect a board to read what it prints and to type to it.' };
    return (
      <Screen title="Console">
        <EmptyState {...words}>
          {status === 'closed' && connectButton}
          <Button
            label="Saved logs"
            icon="documents-outline"
            onPress={() => nav.navigate('SavedLogs')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const controls = live ? (
    <>
      {status === 'reconnecting' && (
        <View className="px-3 pt-2">
          <StateCard busy tone="neutral" title="Waiting for the board" />
        </View>
      )}
      <PortKeys canSend={status === 'console'} />
      <Composer text={draft} onChangeText={setDraft} canSend={status === 'console'} />
    </>
  ) : (
    <View className="px-3 py-2">
      {status === 'leased' ? (
        <StateCard busy tone="warn" {...BUSY} />
      ) : (
        <StateCard tone="neutral" icon="lock-closed-outline" title={LOCKED}>
          {connectButton}
          <Button label="Save log" icon="save-outline" onPress={saveLive} />
        </StateCard>
      )}
    </View>
  );

  return (
    <Screen
      title="Console"
      holdsList
      actions={
        <>
          <FilterButton
            open={filter !== null}
            onPress={() => log.setFilter(filter ? null : BLANK_FILTER)}
          />
          <ConsoleActions />
        </>
      }
    >
      {/* Where the keyboard leaves too little room, it is the top that gives way. */}
      <View className="flex-1 justify-end overflow-hidden">
        {filter && <FilterBar filter={filter} onChange={(changed) => log.setFilter(changed)} />}
        {live && <DiagnosisCard />}
        <LiveOutput
          log={log}
          showTimes={showTimes}
          selection={selection}
          silentHint={SILENT_HINT}
        />
        {selectableLines ? (
          <SelectionBar
            lines={selectableLines.filter(selection.holds).reverse()}
            withTimes={showTimes}
            onDone={selection.clear}
          />
        ) : (
          controls
        )}
      </View>
    </Screen>
  );
}
