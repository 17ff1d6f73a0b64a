import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Pill } from './Pill';

interface FilterPillsProps<Value> {
  values: readonly Value[];
  labelOf?: (value: Value) => string;
  /** Undefined stands for all. */
  chosen: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One line of pills that narrows a list to one value. */
export function FilterPills<Value extends string>({
  values,
  labelOf = String,
  chosen,
  onChange,
}: FilterPillsProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5 px-4">
          <Pill label="All" selected={chosen === undefined} onPress={() => onChange(undefined)} />
          {values.map((value) => (
            <View key={value} className="max-w-48">
              <Pill
                label={labelOf(value)}
                selected={value === chosen}
                onPress={() => onChange(value === chosen ? undefined : value)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
