import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from './Logo';
import { Typography } from './Typography';

interface EmptyStateProps {
  title: string;
  text: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow justify-center gap-6 py-4">
      <View className="items-center gap-2">
        <View className="mb-2 rounded-xl border-hairline border-line bg-raised p-4">
          <Logo size={44} />
        </View>
        <Typography role="heading" aria-level={2} variant="title" className="text-center">
          {title}
        </Typography>
        <Typography tone="muted" className="max-w-full text-center">
          {text}
        </Typography>
      </View>
      {children ? <View className="gap-3">{children}</View> : null}
    </View>
  );
}
