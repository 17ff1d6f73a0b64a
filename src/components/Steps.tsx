import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface StepsProps {
  steps: readonly string[];
}

export function Steps({ steps }: StepsProps): ReactElement {
  return (
    <View role="list" className="gap-2">
      {steps.map((step, index) => (
        <View key={step} role="listitem" className="flex-row gap-2">
          <Typography variant="strong" tone="muted">
            {index + 1}.
          </Typography>
          <Typography tone="soft" className="flex-1">
            {step}
          </Typography>
        </View>
      ))}
    </View>
  );
}
