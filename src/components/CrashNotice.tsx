import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { toBootpinError } from '@/base/errors';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateCard } from './StateCard';

/** Stands in for a screen that threw. Back and the tabs still work, and a flash carries on. */
export function CrashNotice({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Bootpin">
      <StateCard
        tone="bad"
        title="This screen stopped working"
        text={toBootpinError(error).message}
      />
      <Button
        emphasis="primary"
        icon="refresh"
        label="Open it again"
        onPress={resetErrorBoundary}
      />
    </Screen>
  );
}
