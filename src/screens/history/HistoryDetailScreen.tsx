import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { attempt, confirm } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { RecoveryCard } from '@/components/RecoveryCard';
import { Screen } from '@/components/Screen';
import { StateCard } from '@/components/StateCard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { RouteProps } from '@/navigation/routes';

import { FlashAgainButton } from './FlashAgainButton';
import { RecordSections } from './RecordSections';
import { recordError, writeSummary } from './recordDisplay';
import { useIsUnderWay } from './useIsUnderWay';

const TITLE = 'Flash record';

export function HistoryDetailScreen({ route }: RouteProps<'HistoryDetail'>): ReactElement {
  const { id } = route.params;
  const { history } = useRuntime().storage;
  const record = useStore(history.store, (all) => all.find((saved) => saved.id === id));
  const underWay = useIsUnderWay(id);
  const nav = useNav();

  if (!record) {
    return (
      <Screen title={TITLE}>
        <EmptyState title="Deleted" text="This record is no longer in History." />
      </Screen>
    );
  }
  if (underWay) {
    return (
      <Screen title={TITLE}>
        <StateCard tone="neutral" busy title="Flashing now" />
        <RecordSections record={record} />
      </Screen>
    );
  }

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete this record?',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && (await attempt(() => history.remove(id)))) nav.goBack();
  };

  const error = recordError(record);
  return (
    <Screen
      title={TITLE}
      actions={<IconButton icon="trash-outline" label="Delete" onPress={remove} />}
      footer={<FlashAgainButton record={record} />}
    >
      {error ? (
        <RecoveryCard error={error} />
      ) : (
        <StateCard tone="good" title="Flashed and verified" text={writeSummary(record)} />
      )}
      <RecordSections record={record} />
    </Screen>
  );
}
