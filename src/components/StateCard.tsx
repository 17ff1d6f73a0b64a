import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { toneSurfaces, type StateTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { Typography } from './Typography';

export const toneIcons: Record<StateTone, IconName> = {
  neutral: 'information-circle-outline',
  good: 'checkmark-circle',
  warn: 'warning-outline',
  bad: 'close-circle',
};

interface StateCardProps {
  tone: StateTone;
  title: string;
  text?: string;
  icon?: IconName;
  busy?: boolean;
  onDismiss?: () => void;
  /** Steps or buttons under the text. */
  children?: ReactNode;
}

/** A tinted card for a hint, a warning or a failure. Screen readers announce it. */
export function StateCard({
  tone,
  title,
  text,
  icon,
  busy,
  onDismiss,
  children,
}: StateCardProps): ReactElement {
  return (
    <LiveRegion className={`gap-2 rounded-md border p-3 ${toneSurfaces[tone]}`}>
      <View className="flex-row items-start gap-2">
        <Icon name={icon ?? toneIcons[tone]} tone={tone} busy={busy} />
        <Typography variant="label" tone={tone} className="flex-1">
          {title}
        </Typography>
        {onDismiss && (
          <View className="-m-3">
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {text ? <Typography tone="soft">{text}</Typography> : null}
      {children}
    </LiveRegion>
  );
}
