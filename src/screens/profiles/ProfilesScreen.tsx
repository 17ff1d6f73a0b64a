import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAddress } from '@/base/format';
import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { draftOfLayout } from '@/flashing/drafts';
import { useTargetBoard } from '@/hooks/useBoard';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { useImport } from '@/screens/import/useImport';
import type { Profile } from '@/storage/schemas';

import { ProfileCard } from './ProfileCard';
import { profileStatus } from './profileStatus';

export function ProfilesScreen(): ReactElement {
  const { storage } = useRuntime();
  const profiles = useStore(storage.profiles.store);
  const library = useStore(storage.library.store);
  const missing = useStore(storage.library.missing);
  const layouts = useStore(storage.layouts.store);
  const boardFamily = useTargetBoard().known?.chip.chipFamily;
  const { openQuick, openStudio } = useFlashActions();
  const { exportProfile } = useImport();
  const nav = useNav();

  const apply = ({ firmwareId, address, layoutId, baud, eraseAll, chipFamily }: Profile): void => {
    const settings = { baud, eraseAll, chipFamily };
    const layout = layouts.find(({ id }) => id === layoutId);
    const addressText = address === undefined ? undefined : formatAddress(address);
    if (layout) void openStudio({ ...settings, ...draftOfLayout(layout) });
    else openQuick({ ...settings, firmwareId, addressText });
  };

  const create = {
    emphasis: 'primary',
    icon: 'add',
    label: 'New profile',
    onPress: () => nav.navigate('ProfileForm', {}),
  } as const;

  return (
    <Screen title="Profiles" holdsList footer={profiles.length > 0 && <Button {...create} />}>
      <CardList
        items={profiles}
        renderItem={(profile) => (
          <ProfileCard
            profile={profile}
            status={profileStatus(profile, { library, missing, layouts, boardFamily })}
            onApply={() => apply(profile)}
            onEdit={() => nav.navigate('ProfileForm', { id: profile.id })}
            onExport={() => exportProfile(profile.id)}
          />
        )}
        empty={
          <EmptyState
            title="No profiles yet"
            text="A profile keeps a job’s firmware, address and speed, so that one tap sets it up again."
          >
            <ActionCard {...create} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
