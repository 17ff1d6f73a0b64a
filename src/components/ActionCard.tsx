import type { ReactElement } from 'react';
import { View } from 'react-native';

import { emphasisLooks, type ButtonProps } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionCardProps extends Omit<ButtonProps, 'className'> {
  icon: IconName;
  detail?: string;
}

/** The large card that carries a screen's next step. */
export function ActionCard({
  label,
  detail,
  icon,
  onPress,
  emphasis = 'secondary',
  disabled,
  busy,
}: ActionCardProps): ReactElement {
  const { surface, tone } = emphasisLooks[disabled ? 'secondary' : emphasis];
  const quietTone = tone === 'inverse' ? tone : 'muted';
  return (
    <Touchable
      aria-label={detail ? `${label}. ${detail}` : label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled || busy}
      className={`flex-row items-center gap-3 rounded-xl border px-4 py-[17px] ${surface}`}
    >
      <IconTile name={icon} tone={tone} busy={busy} />
      <View className="flex-1 gap-0.5">
        <Typography variant="heading" tone={tone}>
          {label}
        </Typography>
        {detail ? (
          <Typography variant="caption" tone={quietTone}>
            {detail}
          </Typography>
        ) : null}
      </View>
      <Icon name="arrow-forward" tone={quietTone} />
    </Touchable>
  );
}
