import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TipsButton } from '@/components/TipLink';
import { ValueRow } from '@/components/ValueRow';
import { useBoard } from '@/hooks/useBoard';
import { useBoardTask } from '@/hooks/useBoardTask';
import { useNav } from '@/hooks/useNav';
import type { RouteProps } from '@/navigation/routes';
import { TaskFeedback } from '@/screens/shared/TaskFeedback';
import { deviceName } from '@/usb/bridges';

import { ChipSection } from './ChipSection';
import { formatUsbId } from './deviceDisplay';

export function DeviceDetailsScreen({ route }: RouteProps<'DeviceDetails'>): ReactElement {
  const { usbId } = route.params;
  const nav = useNav();
  const { device, known, saved } = useBoard(usbId);
  const task = useBoardTask();

  return (
    <Screen
      title="Device Details"
      actions={<TipsButton />}
      footer={
        device?.bridge && (
          <Button
            emphasis="primary"
            icon="scan-outline"
            label="Identify chip"
            busy={task.running}
            disabled={device.state === 'busy'}
            onPress={() => task.identify(usbId)}
          />
        )
      }
      scrollToTopOn={task.running}
    >
      <TaskFeedback task={task} />
      {!device && !task.running && !task.error && (
        <EmptyState title="Unplugged" text="This device is no longer attached.">
          <Button label="Back to Devices" onPress={nav.goBack} />
        </EmptyState>
      )}
      {device && (
        <>
          {device.bridge && (
            <View className="gap-2">
              <ChipSection known={known} saved={saved} />
              <RowGroup>
                <ListRow
                  icon="layers-outline"
                  title="What is on it"
                  detail="Partitions, backup and erase"
                  onPress={() => nav.navigate('Board', { usbId })}
                />
                {saved && (
                  <ListRow
                    icon="time-outline"
                    title="Past flashes"
                    onPress={() => nav.navigate('History', { deviceId: saved.id })}
                  />
                )}
              </RowGroup>
            </View>
          )}
          <Section label="USB device">
            <RowGroup>
              <ValueRow label="Name" value={deviceName(device)} />
              <ValueRow label="Vendor ID" value={`0x${formatUsbId(device.vendorId)}`} />
              <ValueRow label="Product ID" value={`0x${formatUsbId(device.productId)}`} />
              <ValueRow
                label="Serial number"
                value={device.serialNumber ?? (device.hasPermission ? 'None' : 'Needs permission')}
              />
              <ValueRow label="Manufacturer" value={device.manufacturer ?? 'Not given'} />
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}
