import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BoardDrawing, type BoardButton } from './BoardDrawing';
import { StateCard } from './StateCard';
import { Typography } from './Typography';

interface ButtonStepProps {
  pressed: readonly BoardButton[];
  text: string;
}

export function ButtonStep({ pressed, text }: ButtonStepProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <BoardDrawing pressed={pressed} />
      <Typography className="flex-1">{text}</Typography>
    </View>
  );
}

export function BootSteps(): ReactElement {
  return (
    <View className="gap-3">
      <ButtonStep pressed={['BOOT']} text="1. Hold BOOT down." />
      <ButtonStep pressed={['BOOT', 'RESET']} text="2. Press and release RESET." />
      <ButtonStep pressed={[]} text="3. Let go of BOOT." />
    </View>
  );
}

export function BootPrompt(): ReactElement {
  return (
    <StateCard
      tone="warn"
      icon="hand-left-outline"
      title="Hold BOOT and press RESET"
      text="The board did not enter bootloader mode by itself. Bootpin carries on as soon as it does."
    >
      <BootSteps />
    </StateCard>
  );
}
