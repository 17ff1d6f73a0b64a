import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BootpinError } from '@/base/errors';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { attempt } from '@/components/dialogs/dialogs';
import { ListRow } from '@/components/ListRow';
import { RecoveryCard } from '@/components/RecoveryCard';
import { Typography } from '@/components/Typography';
import { useBoard } from '@/hooks/useBoard';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { chipSummary } from '@/screens/shared/chipSummary';
import { deviceName } from '@/usb/bridges';
import type { AttachedDevice } from '@/usb/portOwner';

import { formatUsbId, STATE_BADGES } from './deviceDisplay';

interface DeviceCardProps {
  device: AttachedDevice;
}

export function DeviceCard({ device }: DeviceCardProps): ReactElement {
  const { port } = useRuntime();
  const nav = useNav();
  const chip = chipSummary(useBoard(device.id));
  const { id, vendorId, productId, bridge, state } = device;
  const connect = (): Promise<boolean> => attempt(() => port.connect(id));

  const openDetails = async (): Promise<void> => {
    if (bridge && !device.hasPermission) {
      await connect();
      if (port.store.getState().deviceId !== id) return;
    }
    nav.navigate('DeviceDetails', { usbId: id });
  };

  return (
    <View className="gap-2">
      <RowGroup>
        <ListRow
          icon="hardware-chip-outline"
          title={deviceName(device)}
          detail={`${formatUsbId(vendorId)}:${formatUsbId(productId)} · ${bridge?.label ?? 'No serial port'}`}
          onPress={openDetails}
        >
          <Badge {...STATE_BADGES[state]} />
          {chip ? <Badge label={chip} /> : null}
        </ListRow>
        {bridge && state !== 'busy' && (
          <View className="gap-2 p-3">
            {state === 'detected' && (
              <Button emphasis="primary" icon="link" label="Connect" onPress={connect} />
            )}
            {state === 'permissionNeeded' && (
              <>
                <Typography tone="soft">
                  Choose OK when Android asks to let Bootpin use this device.
                </Typography>
                <Button emphasis="primary" icon="refresh" label="Retry" onPress={connect} />
              </>
            )}
            {state === 'connected' && (
              <View className="flex-row flex-wrap gap-2">
                <Button
                  className="grow"
                  emphasis="primary"
                  label="Open Console"
                  onPress={() => openTab(nav, 'Console')}
                />
                <Button className="grow" label="Disconnect" onPress={() => port.disconnect()} />
              </View>
            )}
          </View>
        )}
      </RowGroup>
      {!bridge && <RecoveryCard error={new BootpinError('NO_SERIAL_PORT')} />}
    </View>
  );
}
