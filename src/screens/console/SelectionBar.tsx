import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/base/format';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LiveRegion } from '@/components/LiveRegion';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { Line } from '@/console/line';
import { formatLog } from '@/console/logText';

import { useLogActions } from './useLogActions';

/** One text view lays out all of its text at once. */
const MAX_LINES_AS_TEXT = 200;

interface SelectionBarProps {
  lines: readonly Line[];
  withTimes: boolean;
  onDone: () => void;
}

export function SelectionBar({ lines, withTimes, onDone }: SelectionBarProps): ReactElement {
  const { copy } = useLogActions();
  const [asText, setAsText] = useState(false);
  const copyLines = async (): Promise<void> => {
    if (await copy(lines, withTimes)) onDone();
  };
  return (
    <View className="flex-row items-center gap-1 py-2 pl-1 pr-3">
      <IconButton icon="close" label="Cancel selection" onPress={onDone} />
      <LiveRegion className="flex-1">
        <Typography variant="strong">{formatCount(lines.length, 'line')}</Typography>
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          Tap to extend
        </Typography>
      </LiveRegion>
      <IconButton
        icon="text"
        label="Select words"
        disabled={lines.length > MAX_LINES_AS_TEXT}
        onPress={() => setAsText(true)}
      />
      <Button label="Copy" icon="copy-outline" emphasis="primary" onPress={copyLines} />
      {asText && (
        <Sheet title="Select words" eyebrow="Touch and hold" onClose={() => setAsText(false)}>
          <Typography selectable>{formatLog(lines, false)}</Typography>
        </Sheet>
      )}
    </View>
  );
}
