import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAddress, formatSize } from '@/base/format';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { kindLabel } from '@/firmware/describe';
import type { ReviewPart } from '@/storage/importing/review';

interface PartRowProps {
  part: ReviewPart;
  enabled: boolean;
  onPress: () => void;
}

export function PartRow({ part, enabled, onPress }: PartRowProps): ReactElement {
  const { offset, name, file } = part;
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-2 px-3 py-2 active:bg-pressed"
    >
      <Typography variant="tag" tone="soft" className="min-w-16">
        {formatAddress(offset)}
      </Typography>
      <View className="flex-1">
        <Typography tone={enabled ? 'neutral' : 'muted'}>
          {part.md5 ? name : (file?.name ?? name)}
        </Typography>
        <Typography variant="caption" tone={file ? 'muted' : 'warn'}>
          {enabled || !file ? statusOf(part) : 'Disabled'}
        </Typography>
      </View>
      <Icon
        name={file ? 'chevron-forward' : 'warning-outline'}
        tone={file ? 'muted' : 'warn'}
        size={16}
      />
    </Touchable>
  );
}

function statusOf({ file, candidates, isContested, hasNamesakes }: ReviewPart): string {
  if (file) {
    return `${'id' in file ? 'In the Library' : kindLabel(file.facts.kind)} · ${formatSize(file.sizeBytes)}`;
  }
  if (isContested) return 'Two parts have this name';
  if (candidates.length > 1) return `${candidates.length} files fit: choose one`;
  return hasNamesakes ? 'Several in the Library: choose one' : 'Missing';
}
