import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes it a toggle, as for a filter. */
  selected?: boolean;
  /** For screen readers, where the label alone says too little. */
  spokenLabel?: string;
  disabled?: boolean;
}

/** A small pill inside a full-size touch target. */
export function Pill({
  label,
  onPress,
  icon,
  selected,
  spokenLabel,
  disabled,
}: PillProps): ReactElement {
  const tone = selected ? 'inverse' : 'soft';
  const surface = selected ? 'border-silver bg-silver' : 'border-line-strong bg-card';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      disabled={disabled}
      className="max-w-full justify-center active:opacity-70"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${surface}`}
      >
        {icon && <Icon name={icon} tone={tone} size={14} />}
        <Typography variant="tag" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
