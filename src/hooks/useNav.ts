import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type CompositeNavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams, TabParams, TabRoot } from '@/navigation/routes';

export type Nav = CompositeNavigationProp<
  NativeStackNavigationProp<StackParams>,
  BottomTabNavigationProp<TabParams>
>;

export function useNav(): Nav {
  return useNavigation<Nav>();
}

/** Switches to a tab and shows its first screen. */
export function openTab(nav: Nav, root: TabRoot): void {
  nav.navigate(`${root}Tab`, { screen: root, pop: true });
}
