import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'soft',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className="items-center justify-center rounded-full active:bg-pressed"
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
