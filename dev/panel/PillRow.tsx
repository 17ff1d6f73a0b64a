import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';

export interface PanelAction {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
}

interface PillRowProps {
  actions: readonly PanelAction[];
  disabled?: boolean;
}

export function PillRow({ actions, disabled }: PillRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {actions.map((action) => (
        <Pill key={action.label} disabled={disabled} {...action} />
      ))}
    </View>
  );
}
