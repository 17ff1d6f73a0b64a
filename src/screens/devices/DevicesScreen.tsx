import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { attempt } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { TipLink, TipsButton } from '@/components/TipLink';
import { openTab, useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { CABLE_CHECKS } from '@/screens/tips/CablesTip';

import { DeviceCard } from './DeviceCard';
import { StorageNotices } from './StorageNotices';

export function DevicesScreen(): ReactElement {
  const { port } = useRuntime();
  const nav = useNav();
  const devices = useStore(port.store, (state) => state.devices);
  return (
    <Screen
      title="Devices"
      actions={
        <>
          <IconButton
            icon="refresh"
            label="Look for devices"
            onPress={() => attempt(() => port.refresh())}
          />
          <TipsButton />
        </>
      }
    >
      <StorageNotices />
      {devices.length === 0 ? (
        <EmptyState title="No USB device" text="Plug in a board and it shows here.">
          <RowGroup>
            {CABLE_CHECKS.map((check) => (
              <ListRow key={check.title} {...check} />
            ))}
          </RowGroup>
          <TipLink topic="cables" />
        </EmptyState>
      ) : (
        <>
          <Section label="Attached">
            {devices.map((device) => (
              <DeviceCard key={device.id} device={device} />
            ))}
          </Section>
          {devices.some(({ bridge, state }) => bridge && state !== 'busy') && (
            <ActionCard
              icon="flash-outline"
              label="Flash firmware"
              detail="A file, or the sample"
              onPress={() => openTab(nav, 'Flash')}
            />
          )}
          <FirstTimeHint />
        </>
      )}
    </Screen>
  );
}

function FirstTimeHint(): ReactElement | null {
  const { settings } = useRuntime().storage;
  const nav = useNav();
  const seen = useStore(settings.store, ({ tipsSeen }) => tipsSeen);
  if (seen) return null;
  const markSeen = (): void => void attempt(() => settings.update({ tipsSeen: true }));
  return (
    <StateCard
      tone="neutral"
      icon="bulb-outline"
      title="New to flashing?"
      text="Three short tips cover the board’s buttons, cables and recovery."
      onDismiss={markSeen}
    >
      <Button
        label="Read the tips"
        onPress={() => {
          markSeen();
          nav.navigate('Tips');
        }}
      />
    </StateCard>
  );
}
