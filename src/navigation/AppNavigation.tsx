import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/dialogs/DialogHost';
import { ImportHost } from '@/screens/import/ImportHost';
import { colors } from '@/theme';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };

export function AppNavigation(): ReactElement {
  const insets = useSafeAreaInsets();
  // In landscape, height is scarce, so the tabs move to a rail at the side.
  const [wide, setWide] = useState(false);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setWide(layout.width > layout.height)}
      >
        <Tabs.Navigator
          screenOptions={{
            headerShown: false,
            tabBarPosition: wide ? 'left' : 'bottom',
            sceneStyle: { paddingBottom: wide ? insets.bottom : 0 },
          }}
          tabBar={(props) => <TabBar {...props} asRail={wide} />}
        >
          {TABS.map(({ root, screen }) => (
            <Tabs.Screen key={root} name={`${root}Tab`}>
              {() => <TabStack root={root} screen={screen} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </View>
      <ImportHost />
      <DialogHost />
    </NavigationContainer>
  );
}
