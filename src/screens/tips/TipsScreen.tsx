import type { ReactElement } from 'react';

import type { TipTopic } from '@/base/errors';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { StateCard } from '@/components/StateCard';
import { TIP_TITLES } from '@/components/TipLink';
import { useNav } from '@/hooks/useNav';

import { TOPICS } from './topics';

export function TipList(): ReactElement {
  const nav = useNav();
  return (
    <RowGroup>
      {(Object.keys(TOPICS) as TipTopic[]).map((topic) => (
        <ListRow
          key={topic}
          icon={TOPICS[topic].icon}
          title={TIP_TITLES[topic]}
          detail={TOPICS[topic].when}
          onPress={() => nav.navigate('Tip', { topic })}
        />
      ))}
    </RowGroup>
  );
}

export function TipsScreen(): ReactElement {
  return (
    <Screen title="Tips">
      <TipList />
      <StateCard
        tone="neutral"
        title="Keep USB connected"
        text="Leave the cable in until the flash is verified. If it slips out, plug it back in and retry."
      />
    </Screen>
  );
}
