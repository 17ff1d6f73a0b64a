import type { ReactElement } from 'react';

import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';

import type { StepProps } from './stepProps';

export function DuplicateSheet({ step, onClose }: StepProps<'duplicate'>): ReactElement {
  const { duplicates, answer } = step;
  return (
    <Sheet
      eyebrow="Duplicate"
      title="Already in the Library"
      onClose={onClose}
      footer={
        <>
          <OptionRow
            icon="checkmark-done-outline"
            title={duplicates.length === 1 ? 'Use the existing one' : 'Use the existing ones'}
            detail="Adds no second copy"
            onPress={() => answer(false)}
          />
          <OptionRow
            icon="copy-outline"
            title="Keep both"
            detail="Each has its own name and tags"
            onPress={() => answer(true)}
          />
        </>
      }
    >
      {duplicates.map(({ name, existingName }, index) => (
        <Typography key={index} tone="soft">
          {name === existingName
            ? `${name} is there, with the same MD5.`
            : `${name} has the same MD5 as ${existingName}.`}
        </Typography>
      ))}
    </Sheet>
  );
}
