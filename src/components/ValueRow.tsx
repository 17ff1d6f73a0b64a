import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
  /** What a press does; a chevron unless given. */
  icon?: IconName;
}

const ROW = 'flex-row items-center gap-2 px-4 py-3';

/** Label left, value right. A long value drops to its own line. */
export function ValueRow({
  label,
  value,
  tone,
  onPress,
  icon = 'chevron-forward',
}: ValueRowProps): ReactElement {
  const texts = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
      <Typography tone="muted">{label}</Typography>
      <Typography tone={tone} selectable={!onPress} className="max-w-full">
        {value}
      </Typography>
    </View>
  );
  if (!onPress) return <View className={`min-h-12 ${ROW}`}>{texts}</View>;
  return (
    <Touchable onPress={onPress} className={`${ROW} active:bg-pressed`}>
      {texts}
      <Icon name={icon} tone="muted" size={16} />
    </Touchable>
  );
}
