import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Choice } from '@/components/ChoiceSheet';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/TextField';
import type { LineFilter } from '@/console/filter';
import type { Level } from '@/console/line';

import { ChoicePill } from './ChoicePill';

export const NO_MATCH_TEXT = 'No line matches the filter.';

const LEVEL_CHOICES: readonly Choice<Level>[] = [
  { value: 'verbose', title: 'All levels' },
  { value: 'debug', title: 'Debug', detail: 'Hides verbose lines' },
  { value: 'info', title: 'Info', detail: 'Hides debug and verbose lines' },
  { value: 'warning', title: 'Warnings', detail: 'Only warnings and errors' },
  { value: 'error', title: 'Errors', detail: 'Only errors and crashes' },
];

interface FilterBarProps {
  filter: LineFilter;
  onChange: (filter: LineFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-3 pb-2">
      <View className="flex-1">
        <SearchField
          label="Find text"
          value={filter.text}
          onChangeText={(text) => onChange({ ...filter, text })}
        />
      </View>
      <ChoicePill
        title="Log level"
        choices={LEVEL_CHOICES}
        value={filter.level}
        onChange={(level) => onChange({ ...filter, level })}
      />
    </View>
  );
}

interface FilterButtonProps {
  open: boolean;
  onPress: () => void;
}

export function FilterButton({ open, onPress }: FilterButtonProps): ReactElement {
  return (
    <IconButton
      icon={open ? 'funnel' : 'funnel-outline'}
      label={open ? 'Remove filter' : 'Filter'}
      onPress={onPress}
    />
  );
}
