import type { ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { GUTTER } from '@/theme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown in the list's place while it has no items. */
  empty?: ReactElement;
}

/** A recycling list for a screen or sheet with `holdsList`. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  empty,
}: CardListProps<Item>): ReactElement {
  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER }}
      >
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="px-4 pb-2">{renderItem(item)}</View>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={6}
      windowSize={7}
    />
  );
}
