import type { ReactElement } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { ChipInfo } from '@/esp/identify';

interface EraseSheetProps {
  chip: ChipInfo;
  onErase: (options: { backUpFirst: boolean }) => void;
  onClose: () => void;
}

export function EraseSheet({ chip, onErase, onClose }: EraseSheetProps): ReactElement {
  const erase = (backUpFirst: boolean): void => {
    onClose();
    onErase({ backUpFirst });
  };
  return (
    <Sheet
      eyebrow={[chip.chipFamily, chip.mac].filter(Boolean).join(' · ')}
      title="Erase this board?"
      onClose={onClose}
      footer={
        <>
          <ActionCard
            emphasis="primary"
            icon="download-outline"
            label="Back up and erase"
            detail="Saves a copy first"
            onPress={() => erase(true)}
          />
          <Button emphasis="danger" label="Erase without a backup" onPress={() => erase(false)} />
          <Button label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Typography tone="soft">
        Its bootloader, apps, settings and files are all removed. It will not start again until you
        flash a factory (merged) image or a backup.
      </Typography>
    </Sheet>
  );
}
