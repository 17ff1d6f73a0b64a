import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { COLUMN } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

import { TABS } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  asRail: boolean;
}

export function TabBar({ state, navigation, insets, asRail }: TabBarProps): ReactElement {
  return (
    <View
      className={`border-line bg-raised ${asRail ? 'justify-center border-r-hairline' : 'border-t-hairline'}`}
      style={{
        paddingTop: asRail ? insets.top : 0,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View
        role="tablist"
        collapsable={false}
        className={asRail ? 'max-h-96 w-20 flex-1' : `${COLUMN} h-[58px] flex-row`}
      >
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
              className="flex-1 items-center justify-center gap-0.5 active:bg-pressed"
            >
              <Icon name={active ? activeIcon : icon} tone={tone} size={22} />
              <Typography
                variant={active ? 'tag' : 'caption'}
                tone={tone}
                maxFontSizeMultiplier={1.15}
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
