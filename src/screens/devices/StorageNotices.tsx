import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { attempt } from '@/components/dialogs/dialogs';
import { StateCard } from '@/components/StateCard';
import { useRuntime } from '@/hooks/useRuntime';

/** What could not be read at start-up. */
export function StorageNotices(): ReactElement[] {
  const { storage, services } = useRuntime();
  return useStore(storage.notices.store).map(({ id, text, setAsidePath }) => (
    <StateCard
      key={id}
      tone="warn"
      title="Saved data was damaged"
      text={text}
      onDismiss={() => storage.notices.dismiss(id)}
    >
      {setAsidePath ? (
        <Button
          icon="share-outline"
          label="Share the old data"
          onPress={() => attempt(() => services.shareFile(setAsidePath, 'text/plain'))}
        />
      ) : null}
    </StateCard>
  ));
}
