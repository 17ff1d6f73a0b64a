import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { TipTopic } from '@/base/errors';
import type { Profile } from '@/storage/schemas';

/** Every tab's stack can open every detail screen, so Back always returns to where it began. */
export type StackParams = {
  Devices: undefined;
  Flash: undefined;
  Library: undefined;
  Console: undefined;
  More: undefined;
  DeviceDetails: { usbId: string };
  Board: { usbId: string };
  Progress: undefined;
  FirmwareDetail: { id: string };
  SavedLogs: undefined;
  LogReader: { logId: string };
  Profiles: undefined;
  ProfileForm: { id?: string; prefill?: Partial<Omit<Profile, 'id'>> };
  History: { deviceId: string } | undefined;
  HistoryDetail: { id: string };
  Tips: undefined;
  Tip: { topic: TipTopic };
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export type TabRoot = 'Devices' | 'Flash' | 'Library' | 'Console' | 'More';

export type TabParams = Record<`${TabRoot}Tab`, NavigatorScreenParams<StackParams> | undefined>;

export interface RouteProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
