import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ label, detail, value, onChange }: ToggleRowProps): ReactElement {
  const track = value
    ? 'items-end border-silver bg-silver'
    : 'items-start border-ink-muted bg-field';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-pressed"
    >
      <View className="flex-1 gap-0.5">
        <Typography tone="muted">{label}</Typography>
        {detail ? (
          <Typography variant="caption" tone="muted">
            {detail}
          </Typography>
        ) : null}
      </View>
      <View className={`h-7 w-12 justify-center rounded-full border px-1 ${track}`}>
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-ground' : 'bg-ink-muted'}`} />
      </View>
    </Touchable>
  );
}
