import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatSize } from '@/base/format';
import { Button } from '@/components/Button';
import { StateCard } from '@/components/StateCard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';

interface SavedBackupCardProps {
  id: string;
}

export function SavedBackupCard({ id }: SavedBackupCardProps): ReactElement | null {
  const nav = useNav();
  const { storage } = useRuntime();
  const backup = useStore(storage.library.store, (all) => all.find((item) => item.id === id));
  if (!backup) return null;
  return (
    <StateCard
      tone="good"
      title="Backup saved"
      text={`${formatSize(backup.sizeBytes)}, checked against the board’s own MD5. It may hold Wi-Fi passwords and keys.`}
    >
      <Button label="Open backup" onPress={() => nav.navigate('FirmwareDetail', { id })} />
    </StateCard>
  );
}
