import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ChoiceRow, type Choice } from '@/components/ChoiceSheet';
import { chipByFamily } from '@/esp/chips';
import { FLASH_FREQS, FLASH_MODES, FLASH_SIZES, type FlashOptions } from '@/firmware/flashOptions';

function choicesOf<Value extends string>(
  values: readonly Value[],
  supported?: object,
): Choice<Value>[] {
  return values
    .filter((value) => value === 'keep' || !supported || value in supported)
    .map((value) =>
      value === 'keep'
        ? { value, title: 'Keep', detail: 'As the bootloader was built' }
        : { value, title: value.replace(/m$/, ' MHz').replace(/([KM])B$/, ' $1iB') },
    );
}

interface HeaderOptionRowsProps {
  options: FlashOptions;
  /** Narrows the choices to those that this family has. */
  chipFamily?: string;
  onChange: (options: FlashOptions) => void;
}

export function HeaderOptionRows({
  options,
  chipFamily,
  onChange,
}: HeaderOptionRowsProps): ReactElement {
  const chip = chipFamily ? chipByFamily(chipFamily) : undefined;
  return (
    <RowGroup>
      <ChoiceRow
        label="Flash mode"
        choices={choicesOf(FLASH_MODES)}
        value={options.flashMode}
        onChange={(flashMode) => onChange({ ...options, flashMode })}
      />
      <ChoiceRow
        label="Flash frequency"
        choices={choicesOf(FLASH_FREQS, chip?.flashFreqCodes)}
        value={options.flashFreq}
        onChange={(flashFreq) => onChange({ ...options, flashFreq })}
      />
      <ChoiceRow
        label="Flash size"
        choices={choicesOf(FLASH_SIZES, chip?.flashSizeCodes)}
        value={options.flashSize}
        onChange={(flashSize) => onChange({ ...options, flashSize })}
      />
    </RowGroup>
  );
}
