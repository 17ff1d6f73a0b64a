import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { toneColors, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Shows a spinner in the icon's place. */
  busy?: boolean;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, tone = 'neutral', size = 20, busy }: IconProps): ReactElement {
  return busy ? (
    <ActivityIndicator aria-hidden size={size} color={toneColors[tone]} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={toneColors[tone]} />
  );
}

export function IconTile(props: IconProps): ReactElement {
  const surface = props.tone === 'inverse' ? 'border-scrim bg-pressed' : 'border-line bg-tile';
  return (
    <View
      className={`h-[42px] w-[42px] items-center justify-center rounded-md border-hairline ${surface}`}
    >
      <Icon {...props} />
    </View>
  );
}
