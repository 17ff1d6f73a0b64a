import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration, formatSize } from '@/base/format';
import type { Progress } from '@/flashing/progress';

import { RowGroup } from './Card';
import { LiveRegion } from './LiveRegion';
import { Typography } from './Typography';
import { ValueRow } from './ValueRow';

interface ProgressBarProps {
  /** The stage; screen readers announce each change. */
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const percent = total > 0 ? Math.floor((done / total) * 100) : 0;
  return (
    <View className="gap-3">
      <View className="flex-row items-end justify-between gap-3">
        <LiveRegion className="shrink">
          <Typography variant="heading">{label}</Typography>
        </LiveRegion>
        <Typography variant="title">{percent}%</Typography>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-field"
      >
        <View className="h-full rounded-full bg-silver" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

interface TransferRowsProps {
  progress: Progress;
}

export function TransferRows({ progress }: TransferRowsProps): ReactElement {
  const { bytesWritten, totalBytes, bytesPerSecond, secondsLeft } = progress;
  return (
    <RowGroup>
      <ValueRow
        label="Bytes"
        value={totalBytes > 0 ? `${formatSize(bytesWritten)} of ${formatSize(totalBytes)}` : '–'}
      />
      <ValueRow
        label="Throughput"
        value={bytesPerSecond > 0 ? `${formatSize(bytesPerSecond)}/s` : '–'}
      />
      <ValueRow
        label="Time left"
        value={secondsLeft === null ? '–' : formatDuration(secondsLeft * 1000)}
      />
    </RowGroup>
  );
}
