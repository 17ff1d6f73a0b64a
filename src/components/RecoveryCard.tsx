import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ERROR_HELP, type BootpinError } from '@/base/errors';

import { Badge } from './Badge';
import { StateCard } from './StateCard';
import { Steps } from './Steps';
import { TipLink } from './TipLink';

interface RecoveryCardProps {
  error: Pick<BootpinError, 'code' | 'message'>;
  children?: ReactNode;
}

/** An error's code, plain text and recovery steps, with a link to the tip that helps. */
export function RecoveryCard({ error, children }: RecoveryCardProps): ReactElement {
  const { title, steps, tip } = ERROR_HELP[error.code];
  const tone = error.code === 'CANCELLED' ? 'warn' : 'bad';
  return (
    <StateCard tone={tone} title={title} text={error.message}>
      <View className="flex-row">
        <Badge label={error.code} />
      </View>
      {steps.length > 0 && <Steps steps={steps} />}
      {tip && <TipLink topic={tip} />}
      {children}
    </StateCard>
  );
}
