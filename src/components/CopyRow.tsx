import type { ReactElement } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

import { attempt, toast } from './dialogs/dialogs';
import { ValueRow } from './ValueRow';

interface CopyRowProps {
  label: string;
  value: string;
}

/** A label/value row that copies its value when pressed. */
export function CopyRow({ label, value }: CopyRowProps): ReactElement {
  const { services } = useRuntime();
  const copy = async (): Promise<void> => {
    if (await attempt(() => services.copyText(value))) toast(`${label} copied`);
  };
  return <ValueRow label={label} value={value} icon="copy-outline" onPress={copy} />;
}
