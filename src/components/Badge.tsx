import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneSurfaces, type StateTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  tone?: StateTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const inkTone = tone === 'neutral' ? 'soft' : tone;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border px-2 py-0.5 ${toneSurfaces[tone]}`}
    >
      {icon && <Icon name={icon} tone={inkTone} size={12} />}
      <Typography variant="tag" tone={inkTone} numberOfLines={1} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
