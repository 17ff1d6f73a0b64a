import { type ReactElement, useState } from 'react';

import { type Choice, ChoiceSheet } from '@/components/ChoiceSheet';
import { Pill } from '@/components/Pill';

interface ChoicePillProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A pill that shows a value and opens its choices in a sheet. */
export function ChoicePill<Value>(choice: ChoicePillProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const label =
    choice.choices.find(({ value }) => value === choice.value)?.title ?? String(choice.value);
  return (
    <>
      <Pill label={label} spokenLabel={`${choice.title}: ${label}`} onPress={() => setOpen(true)} />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
