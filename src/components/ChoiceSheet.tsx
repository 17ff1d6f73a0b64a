import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';
import { ValueRow } from './ValueRow';

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

type ChoiceSheetProps<Value> = ChoiceProps<Value> &
  Pick<SheetProps, 'title' | 'eyebrow' | 'onClose'>;

/** Picks one value, then closes. */
export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      {choices.map(({ value: candidate, ...content }) => (
        <OptionRow
          key={String(candidate)}
          {...content}
          selected={candidate === value}
          onPress={() => {
            sheet.onClose();
            onChange(candidate);
          }}
        />
      ))}
    </Sheet>
  );
}

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  label: string;
}

/** A label/value row that opens its choices in a sheet. */
export function ChoiceRow<Value>({ label, ...choice }: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const current = choice.choices.find(({ value }) => value === choice.value);
  return (
    <>
      <ValueRow
        label={label}
        value={current?.title ?? String(choice.value ?? 'Choose')}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
