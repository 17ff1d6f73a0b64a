import type { ReactElement } from 'react';

import { AUTO_BAUD } from '@/flashing/job';

import { ChoiceRow, type Choice } from './ChoiceSheet';

export function flashBaudLabel(baud: number): string {
  return baud === AUTO_BAUD ? 'Automatic' : String(baud);
}

const CHOICES: readonly Choice<number>[] = [
  AUTO_BAUD,
  115_200,
  230_400,
  460_800,
  921_600,
  1_500_000,
  2_000_000,
].map((value) => ({
  value,
  title: flashBaudLabel(value),
  detail: value === AUTO_BAUD ? 'The fastest safe speed for the board' : undefined,
}));

interface BaudRowProps {
  label?: string;
  value: number;
  onChange: (baud: number) => void;
}

/** The speed for flashing. The console has its own. */
export function BaudRow({ label = 'Baud rate', ...choice }: BaudRowProps): ReactElement {
  return <ChoiceRow label={label} choices={CHOICES} {...choice} />;
}
