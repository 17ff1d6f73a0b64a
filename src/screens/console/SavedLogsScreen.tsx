import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDateTime, formatSize } from '@/base/format';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MenuButton } from '@/components/MenuButton';
import { Screen } from '@/components/Screen';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import { useLogActions } from './useLogActions';

export function SavedLogsScreen(): ReactElement {
  const nav = useNav();
  const logs = useStore(useRuntime().storage.logs.store);
  const { share, remove } = useLogActions();
  return (
    <Screen title="Saved logs" holdsList>
      <CardList
        items={logs}
        renderItem={(log) => (
          <Card>
            <ListRow
              icon="document-text-outline"
              title={formatDateTime(log.savedAt)}
              detail={`${formatSize(log.sizeBytes)} · ${log.deviceName}`}
              onPress={() => nav.navigate('LogReader', { logId: log.id })}
              trailing={
                <MenuButton
                  label="Log options"
                  eyebrow={formatDateTime(log.savedAt)}
                  actions={[
                    { title: 'Share', icon: 'share-social-outline', onPress: () => share(log) },
                    {
                      title: 'Delete',
                      icon: 'trash-outline',
                      iconTone: 'bad',
                      onPress: () => remove(log),
                    },
                  ]}
                />
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            title="No saved logs"
            text="Save log, in the console’s menu, keeps what a board has printed."
          >
            <Button
              label="Open Console"
              icon="terminal-outline"
              emphasis="primary"
              onPress={() => openTab(nav, 'Console')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
