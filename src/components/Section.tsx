import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface SectionProps {
  label: string;
  children: ReactNode;
  /** Small print under the content. */
  note?: string;
}

export function Section({ label, children, note }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Typography role="heading" aria-level={2} variant="eyebrow" tone="muted" className="px-1">
        {label}
      </Typography>
      {children}
      {note ? (
        <Typography variant="caption" tone="muted" className="px-1">
          {note}
        </Typography>
      ) : null}
    </View>
  );
}
