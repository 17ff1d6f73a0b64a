import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { toBootpinError } from '@/base/errors';
import { formatCount, formatDateTime } from '@/base/format';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StateCard } from '@/components/StateCard';
import { Typography } from '@/components/Typography';
import { type LineFilter, lineTestFor, BLANK_FILTER } from '@/console/filter';
import type { Line } from '@/console/line';
import { parseLog } from '@/console/logText';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { RouteProps } from '@/navigation/routes';

import { FilterBar, FilterButton, NO_MATCH_TEXT } from './FilterBar';
import { LogPane } from './LogPane';
import { LogRow } from './LogRow';
import { SelectionBar } from './SelectionBar';
import { useLineSelection } from './useLineSelection';
import { useLogActions } from './useLogActions';

export function LogReaderScreen({ route }: RouteProps<'LogReader'>): ReactElement {
  const { logId } = route.params;
  const nav = useNav();
  const { logs } = useRuntime().storage;
  const log = useStore(logs.store, (saved) => saved.find(({ id }) => id === logId));
  const { share, remove } = useLogActions();
  const [content, setContent] = useState<{ lines?: Line[]; problem?: string }>({});
  const [filter, setFilter] = useState<LineFilter | null>(null);

  useEffect(() => {
    logs.read(logId).then(
      (text) => setContent({ lines: parseLog(text) }),
      (thrown: unknown) => setContent({ problem: toBootpinError(thrown).message }),
    );
  }, [logs, logId]);

  const actions = log && (
    <>
      {content.lines && (
        <>
          <FilterButton
            open={filter !== null}
            onPress={() => setFilter(filter ? null : BLANK_FILTER)}
          />
          <IconButton icon="share-social-outline" label="Share" onPress={() => share(log)} />
        </>
      )}
      <IconButton
        icon="trash-outline"
        label="Delete"
        onPress={async () => (await remove(log)) && nav.goBack()}
      />
    </>
  );

  return (
    <Screen title="Saved log" actions={actions} holdsList>
      {content.lines ? (
        <LogLines
          lines={content.lines}
          filter={filter}
          onFilter={setFilter}
          caption={log ? formatDateTime(log.savedAt) : ''}
        />
      ) : (
        <View className="px-4">
          {content.problem ? (
            <StateCard
              tone="bad"
              title="Missing file"
              text={`${content.problem} You can delete its entry.`}
            />
          ) : (
            <StateCard busy tone="neutral" title="Opening the log" />
          )}
        </View>
      )}
    </Screen>
  );
}

interface LogLinesProps {
  lines: readonly Line[];
  caption: string;
  filter: LineFilter | null;
  onFilter: (filter: LineFilter) => void;
}

function LogLines({ lines, caption, filter, onFilter }: LogLinesProps): ReactElement {
  const list = useRef<FlashListRef<Line>>(null);
  const { active, holds, pick, clear } = useLineSelection();
  const test = lineTestFor(filter);
  const shown = test ? lines.filter(test) : lines;
  return (
    <>
      {filter && <FilterBar filter={filter} onChange={onFilter} />}
      <LogPane hint={shown.length === 0 ? NO_MATCH_TEXT : null}>
        <FlashList
          // A new filter starts from the top, with no row heights left over.
          key={test ? JSON.stringify(filter) : ''}
          ref={list}
          role="list"
          aria-label="Saved output"
          tabIndex={0}
          data={shown}
          keyExtractor={(line) => String(line.id)}
          renderItem={({ item }) => (
            <LogRow line={item} showTime selected={holds(item)} onPick={pick} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
        />
      </LogPane>
      {active ? (
        <SelectionBar lines={shown.filter(holds)} withTimes onDone={clear} />
      ) : (
        <View className="flex-row items-center pl-3 pr-1">
          <Typography variant="caption" tone="muted" className="flex-1">
            {caption} · {formatCount(shown.length, 'line')}
          </Typography>
          <IconButton
            icon="arrow-up"
            label="Jump to start"
            onPress={() => list.current?.scrollToTop({ animated: false })}
          />
          <IconButton
            icon="arrow-down"
            label="Jump to end"
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </>
  );
}
