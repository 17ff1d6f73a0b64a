import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/Typography';

interface LogPaneProps {
  children: ReactNode;
  /** Says why there is nothing to read. */
  hint: string | null;
}

export function LogPane({ children, hint }: LogPaneProps): ReactElement {
  return (
    <View className="flex-1 border-y-hairline border-line">
      {children}
      {hint ? (
        <View
          className="absolute inset-0 justify-center overflow-hidden px-8"
          style={{ pointerEvents: 'none' }}
        >
          <Typography tone="muted" className="text-center">
            {hint}
          </Typography>
        </View>
      ) : null}
    </View>
  );
}
