import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAddress, formatSize } from '@/base/format';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

import type { StudioRow } from './studioPlan';

interface EntryRowProps {
  row: StudioRow;
  hasProblem: boolean;
  onToggle: () => void;
  onEdit: () => void;
  onReplace: () => void;
}

export function EntryRow({
  row,
  hasProblem,
  onToggle,
  onEdit,
  onReplace,
}: EntryRowProps): ReactElement {
  const { name, offset, sizeBytes, enabled, isMissing } = row;
  const tone = enabled ? 'neutral' : 'muted';
  return (
    <View className="flex-row items-center">
      <Touchable
        role="checkbox"
        aria-label={`Enable ${name}`}
        aria-checked={enabled}
        onPress={onToggle}
        className="items-center justify-center rounded-full active:bg-pressed"
      >
        <Icon name={enabled ? 'checkbox' : 'square-outline'} tone="soft" size={22} />
      </Touchable>
      <Touchable
        accessibilityHint="Edit, move or remove"
        onPress={onEdit}
        className="flex-1 gap-0.5 px-1 py-2.5 active:bg-pressed"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="strong" tone={hasProblem ? 'bad' : tone}>
            {formatAddress(offset)}
          </Typography>
          <Typography variant="caption" tone={isMissing ? 'bad' : 'muted'}>
            {isMissing ? 'Missing file' : formatSize(sizeBytes)}
          </Typography>
        </View>
        <Typography tone={tone} numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Typography>
      </Touchable>
      <IconButton icon="swap-horizontal" label={`Replace ${name}`} onPress={onReplace} />
    </View>
  );
}
