import type { ReactElement } from 'react';

import { attempt } from '@/components/dialogs/dialogs';
import { MenuSheet } from '@/components/MenuButton';
import { useAddSample } from '@/hooks/useAddSample';
import { useTargetBoard } from '@/hooks/useBoard';
import { SAMPLE_ASSETS } from '@/samples';
import type { Firmware } from '@/storage/schemas';

interface SampleSheetProps {
  onAdded: (firmware: Firmware) => void;
  onClose: () => void;
}

/** Asks which family's sample to add, with the attached board's first. */
export function SampleSheet({ onAdded, onClose }: SampleSheetProps): ReactElement {
  const addSample = useAddSample();
  const { known, saved } = useTargetBoard();
  const likely = known?.chip.chipFamily ?? saved?.chipFamily;
  const why = known ? 'Your board' : 'Last seen on this USB device';
  const families = Object.keys(SAMPLE_ASSETS).sort(
    (a, b) => Number(b === likely) - Number(a === likely),
  );
  return (
    <MenuSheet
      eyebrow="Add sample"
      title="For which chip?"
      onClose={onClose}
      actions={families.map((family) => ({
        title: family,
        detail: family === likely ? why : undefined,
        onPress: () => void attempt(async () => onAdded(await addSample(family))),
      }))}
    />
  );
}
