import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { StateCard } from '@/components/StateCard';

import type { StepProps } from './stepProps';

export function BusySheet({ step, onClose }: StepProps<'busy'>): ReactElement {
  return (
    <Sheet
      title="One moment"
      onClose={onClose}
      footer={<Button label="Cancel" disabled={!step.canCancel} onPress={onClose} />}
    >
      <StateCard busy tone="neutral" title={step.text} />
    </Sheet>
  );
}
