import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TIP_TITLES } from '@/components/TipLink';
import type { RouteProps } from '@/navigation/routes';

import { TOPICS } from './topics';

export function TipScreen({ route }: RouteProps<'Tip'>): ReactElement {
  const { topic } = route.params;
  const { Body } = TOPICS[topic];
  return (
    <Screen title={TIP_TITLES[topic]}>
      <Body />
    </Screen>
  );
}
