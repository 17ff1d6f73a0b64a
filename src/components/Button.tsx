import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type Emphasis = 'primary' | 'secondary' | 'danger';

export const emphasisLooks: Record<Emphasis, { surface: string; tone: Tone }> = {
  primary: { surface: 'border-silver bg-silver active:bg-silver-pressed', tone: 'inverse' },
  secondary: { surface: 'border-line-strong bg-card active:bg-pressed', tone: 'neutral' },
  danger: { surface: 'border-bad-line bg-bad-tint active:bg-bad-line', tone: 'bad' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  emphasis?: Emphasis;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  emphasis = 'secondary',
  disabled,
  busy,
  className = '',
}: ButtonProps): ReactElement {
  const { surface, tone } = emphasisLooks[emphasis];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-lg border px-4 py-2 ${surface} ${className}`}
    >
      {(icon || busy) && <Icon name={icon ?? 'ellipse'} tone={tone} size={18} busy={busy} />}
      <Typography variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
