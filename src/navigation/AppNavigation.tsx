import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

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
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ root, screen }) => (
          <Tabs.Screen key={root} name={`${root}Tab`}>
            {() => <TabStack root={root} screen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <ImportHost />
      <DialogHost />
    </NavigationContainer>
  );
}
