import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TipsButton } from '@/components/TipLink';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { isRunning } from '@/flashing/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

import type { Readiness } from './readiness';

const VIEWS = [
  { view: 'quick', label: 'Quick Flash' },
  { view: 'studio', label: 'Studio' },
] as const;

/** Below this height, as in landscape, the large card would leave no room for the form. */
const TALL_SCREEN = 560;

interface FlashFrameProps {
  readiness: Readiness;
  children: ReactNode;
}

/** What Quick Flash and Studio share: the switch between them and the Flash button. */
export function FlashFrame({ readiness, children }: FlashFrameProps): ReactElement {
  return (
    <Screen title="Flash" actions={<TipsButton />} footer={<FlashButton {...readiness} />}>
      <ViewSwitch />
      {children}
    </Screen>
  );
}

function ViewSwitch(): ReactElement {
  const { drafts } = useRuntime();
  const current = useStore(drafts, ({ view }) => view);
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label="Way to flash"
      className="flex-row rounded-lg bg-card"
    >
      {VIEWS.map(({ view, label }) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === current}
          onPress={() => drafts.setState({ view })}
          className={`flex-1 items-center justify-center rounded-lg border active:bg-pressed ${view === current ? 'border-line-bright bg-field' : 'border-transparent'}`}
        >
          <Typography variant="strong" tone={view === current ? 'neutral' : 'muted'}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

function FlashButton({ request, summary }: Readiness): ReactElement {
  const nav = useNav();
  const { flash, hasBoard } = useFlashActions();
  const flashing = useStore(useRuntime().session.store, ({ state }) => isRunning(state));
  const [loading, run] = useAttempt();
  const Control = useWindowDimensions().height < TALL_SCREEN ? Button : ActionCard;

  if (flashing)
    return (
      <Control
        icon="hourglass-outline"
        label="Show progress"
        onPress={() => nav.navigate('Progress')}
      />
    );
  return (
    <Control
      emphasis="primary"
      icon="flash"
      label="Flash"
      detail={request && !hasBoard ? 'Plug in a board' : summary}
      busy={loading}
      disabled={!request || !hasBoard}
      onPress={() => request && run(() => flash(request))}
    />
  );
}
