import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BaudRow } from '@/components/BaudRow';
import { RowGroup } from '@/components/Card';
import { ToggleRow } from '@/components/ToggleRow';
import type { RunSettings } from '@/flashing/drafts';
import { useRuntime } from '@/hooks/useRuntime';

interface RunSettingsRowsProps {
  value: RunSettings;
  onChange: (change: Partial<RunSettings>) => void;
}

export function RunSettingsRows({ value, onChange }: RunSettingsRowsProps): ReactElement {
  const defaultBaud = useStore(
    useRuntime().storage.settings.store,
    (settings) => settings.defaultBaud,
  );
  return (
    <RowGroup>
      <BaudRow value={value.baud ?? defaultBaud} onChange={(baud) => onChange({ baud })} />
      <ToggleRow
        label="Erase all first"
        value={value.eraseAll}
        onChange={(eraseAll) => onChange({ eraseAll })}
      />
    </RowGroup>
  );
}
