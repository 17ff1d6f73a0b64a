import type { ReactElement, ReactNode } from 'react';

import { parseAddress } from '@/firmware/address';

import { TextField } from './TextField';

interface AddressFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  placeholder?: string;
  trailing?: ReactNode;
}

/** A flash address in hex, with what is wrong with it shown beside it. */
export function AddressField({
  placeholder = 'In hex, as 0x10000',
  ...field
}: AddressFieldProps): ReactElement {
  const parsed = parseAddress(field.value);
  const error = field.value.trim() !== '' && 'problem' in parsed ? parsed.problem : null;
  return (
    <TextField
      label="Address"
      keyboardType="visible-password"
      placeholder={placeholder}
      error={error}
      {...field}
    />
  );
}
