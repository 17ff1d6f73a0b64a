import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAddress, formatCount } from '@/base/format';
import { Button } from '@/components/Button';
import { Typography } from '@/components/Typography';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useRuntime } from '@/hooks/useRuntime';
import type { FlashRecord } from '@/storage/schemas';

import { rematch } from './flashAgain';

interface FlashAgainButtonProps {
  record: FlashRecord;
}

/** Sets the job up and leaves the last tap to the user: another board may be attached by now. */
export function FlashAgainButton({ record }: FlashAgainButtonProps): ReactElement {
  const { library } = useRuntime().storage;
  const { entries, gone } = rematch(record, useStore(library.store), useStore(library.missing));
  const { openQuick, openStudio } = useFlashActions();

  // The recorded baud is left out: it is what that cable held, not what the user chose.
  const setUp = (): void => {
    const { options, eraseAll } = record;
    const [{ firmwareId, offset }] = entries;
    const addressText = record.entries[0].isAutomatic ? undefined : formatAddress(offset);
    const fitsQuick =
      entries.length === 1 && Object.values(options).every((value) => value === 'keep');
    if (fitsQuick) openQuick({ firmwareId, addressText, eraseAll });
    else void openStudio({ entries, options, eraseAll });
  };

  return (
    <>
      {gone.length > 0 && (
        <Typography variant="caption" tone="warn" className="text-center">
          {gone.length === 1 ? `${gone[0]} is` : `${formatCount(gone.length, 'file')} are`} missing
          from the Library.
        </Typography>
      )}
      <Button
        emphasis="primary"
        icon="refresh"
        label="Flash again"
        disabled={gone.length > 0 || entries.length === 0}
        onPress={setUp}
      />
    </>
  );
}
