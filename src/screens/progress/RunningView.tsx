import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BootPrompt } from '@/components/BootPrompt';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar, TransferRows } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import { useRuntime } from '@/hooks/useRuntime';

import { FindingsSheet } from './FindingsSheet';
import { STAGE_LABELS } from './stages';

export function RunningView(): ReactElement {
  const snapshot = useStore(useRuntime().session.store);
  const stageLabel = STAGE_LABELS[snapshot.stage ?? 'connecting'];
  const labels = Object.values(STAGE_LABELS);
  const reached = labels.indexOf(stageLabel);
  return (
    <>
      <Card className="gap-3 p-4">
        <ProgressBar label={stageLabel} done={snapshot.bytesWritten} total={snapshot.totalBytes} />
        <Typography variant="caption" tone="muted">
          Keep the cable connected.
        </Typography>
      </Card>
      {snapshot.needsBootButton ? <BootPrompt /> : <TransferRows progress={snapshot} />}
      <View aria-hidden className="gap-3 px-4">
        {labels.map((label, index) => (
          <View key={label} className="flex-row items-center gap-3">
            <Icon
              name={index < reached ? 'checkmark-circle' : 'ellipse-outline'}
              tone={index < reached ? 'good' : 'muted'}
              busy={index === reached}
            />
            <Typography
              variant={index === reached ? 'strong' : 'body'}
              tone={index === reached ? 'neutral' : 'muted'}
            >
              {label}
            </Typography>
          </View>
        ))}
      </View>
      {snapshot.awaitingAnswer && <FindingsSheet findings={snapshot.findings} />}
    </>
  );
}
