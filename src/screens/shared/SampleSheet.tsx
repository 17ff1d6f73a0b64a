import type { ReactElement } from 'react';

import { ERROR_HELP } from '@/base/errors';
import { BootPrompt } from '@/components/BootPrompt';
import { Button } from '@/components/Button';
import { attempt } from '@/components/dialogs/dialogs';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { StateCard } from '@/components/StateCard';
import { useAddSample } from '@/hooks/useAddSample';
import { useTargetBoard } from '@/hooks/useBoard';
import { useBoardTask } from '@/hooks/useBoardTask';
import { SAMPLE_ASSETS } from '@/samples';
import type { Firmware } from '@/storage/schemas';

interface SampleSheetProps {
  onAdded: (firmware: Firmware) => void;
  onClose: () => void;
}

/** Asks which family's sample to add, or finds that out from the board. */
export function SampleSheet({ onAdded, onClose }: SampleSheetProps): ReactElement {
  const addSample = useAddSample();
  const task = useBoardTask();
  const { device, known } = useTargetBoard();
  const detected = known?.chip.chipFamily;
  const families = Object.keys(SAMPLE_ASSETS).sort(
    (a, b) => Number(b === detected) - Number(a === detected),
  );

  const add = (family: string): void => {
    onClose();
    void attempt(async () => onAdded(await addSample(family)));
  };
  const detect = async (usbId: string): Promise<void> => {
    const family = (await task.identify(usbId))?.chip.chipFamily;
    if (family && family in SAMPLE_ASSETS) add(family);
  };

  return (
    <Sheet eyebrow="Add sample" title="For which chip?" onClose={onClose}>
      {device && !known && (
        <Button
          emphasis="primary"
          icon="scan-outline"
          label="Ask the board"
          busy={task.running}
          onPress={() => detect(device.id)}
        />
      )}
      {task.needsBootButton && <BootPrompt />}
      {task.error && (
        <StateCard tone="bad" title={ERROR_HELP[task.error.code].title} text={task.error.message} />
      )}
      {families.map((family) => (
        <OptionRow
          key={family}
          title={family}
          detail={family === detected ? 'Your board' : undefined}
          onPress={() => add(family)}
        />
      ))}
    </Sheet>
  );
}
