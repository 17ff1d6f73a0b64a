import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { COLUMN } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      className="border-t-hairline border-line bg-raised"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" collapsable={false} className={`${COLUMN} flex-row`}>
        {state.routes.map((route, index) => {
          const { root, icon, activeIcon } = TABS[index];
          const active = index === state.index;
          const tone = active ? 'neutral' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={active}
              onPress={() => {
                // The active tab's stack hears this and returns to its first screen.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!active) navigation.navigate(route.name);
              }}
              className="flex-1 items-center justify-center gap-x-2 gap-y-0.5 py-2 active:bg-pressed"
            >
              <Icon name={active ? activeIcon : icon} tone={tone} size={22} />
              <Typography
                variant={active ? 'tag' : 'caption'}
                tone={tone}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {root}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
