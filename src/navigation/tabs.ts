import type { IconName } from '@/components/Icon';
import { ConsoleScreen } from '@/screens/console/ConsoleScreen';
import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { FlashScreen } from '@/screens/flash/FlashScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';

import type { TabStackProps } from './TabStack';

interface Tab extends TabStackProps {
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly Tab[] = [
  {
    root: 'Devices',
    screen: DevicesScreen,
    icon: 'hardware-chip-outline',
    activeIcon: 'hardware-chip',
  },
  { root: 'Flash', screen: FlashScreen, icon: 'flash-outline', activeIcon: 'flash' },
  { root: 'Library', screen: LibraryScreen, icon: 'albums-outline', activeIcon: 'albums' },
  { root: 'Console', screen: ConsoleScreen, icon: 'terminal-outline', activeIcon: 'terminal' },
  { root: 'More', screen: MoreScreen, icon: 'grid-outline', activeIcon: 'grid' },
];
