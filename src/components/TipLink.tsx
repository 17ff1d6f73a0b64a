import type { ReactElement } from 'react';

import type { TipTopic } from '@/base/errors';
import { useNav } from '@/hooks/useNav';

import { Button } from './Button';
import { IconButton } from './IconButton';

export const TIP_TITLES: Record<TipTopic, string> = {
  bootloader: 'Bootloader mode',
  cables: 'OTG and cables',
  recovery: 'Recovery',
};

interface TipLinkProps {
  topic: TipTopic;
}

export function TipLink({ topic }: TipLinkProps): ReactElement {
  const nav = useNav();
  return (
    <Button
      icon="bulb-outline"
      label={`Tip: ${TIP_TITLES[topic]}`}
      onPress={() => nav.navigate('Tip', { topic })}
    />
  );
}

export function TipsButton(): ReactElement {
  const nav = useNav();
  return (
    <IconButton icon="help-circle-outline" label="Tips" onPress={() => nav.navigate('Tips')} />
  );
}
