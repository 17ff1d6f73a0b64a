import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashNotice } from '@/components/CrashNotice';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { LogReaderScreen } from '@/screens/console/LogReaderScreen';
import { SavedLogsScreen } from '@/screens/console/SavedLogsScreen';
import { DeviceDetailsScreen } from '@/screens/devices/DeviceDetailsScreen';
import { HistoryDetailScreen } from '@/screens/history/HistoryDetailScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { FirmwareDetailScreen } from '@/screens/library/FirmwareDetailScreen';
import { AboutScreen } from '@/screens/more/AboutScreen';
import { LicencesScreen } from '@/screens/more/LicencesScreen';
import { SettingsScreen } from '@/screens/more/SettingsScreen';
import { ProfileFormScreen } from '@/screens/profiles/ProfileFormScreen';
import { ProfilesScreen } from '@/screens/profiles/ProfilesScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { TipScreen } from '@/screens/tips/TipScreen';
import { TipsScreen } from '@/screens/tips/TipsScreen';

import type { StackParams, TabRoot } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export interface TabStackProps {
  root: TabRoot;
  screen: ComponentType;
}

export function TabStack({ root, screen }: TabStackProps): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
      )}
    >
      <Stack.Screen name={root} component={screen} />
      <Stack.Screen name="DeviceDetails" component={DeviceDetailsScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="FirmwareDetail" component={FirmwareDetailScreen} />
      <Stack.Screen name="SavedLogs" component={SavedLogsScreen} />
      <Stack.Screen name="LogReader" component={LogReaderScreen} />
      <Stack.Screen name="Profiles" component={ProfilesScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
      <Stack.Screen name="Tips" component={TipsScreen} />
      <Stack.Screen name="Tip" component={TipScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
