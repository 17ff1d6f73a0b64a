import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BaudRow } from '@/components/BaudRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceSheet';
import { attempt } from '@/components/dialogs/dialogs';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { CONSOLE_BAUDS } from '@/console/bauds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { SCROLLBACK_BOUNDS, type Settings } from '@/storage/schemas';

import { parseScrollback } from './scrollbackInput';

const CONSOLE_CHOICES = CONSOLE_BAUDS.map((value: number) => ({ value, title: String(value) }));
const BOUNDS = `from ${SCROLLBACK_BOUNDS.min} to ${SCROLLBACK_BOUNDS.max}`;

export function SettingsScreen(): ReactElement {
  const { settings } = useRuntime().storage;
  const { defaultBaud, consoleBaud, scrollbackLines } = useStore(settings.store);
  const [linesText, setLinesText] = useState(String(scrollbackLines));
  const lines = parseScrollback(linesText);
  const linesChanged = lines !== scrollbackLines;

  useLeaveGuard(linesChanged, { title: 'Discard the new scrollback?', confirmLabel: 'Discard' });

  const update = (change: Partial<Settings>): void => void attempt(() => settings.update(change));
  // Saved on request, not per key: 500 on the way to 50000 would drop lines for good.
  const saveLines = (): void => {
    if (lines !== null) update({ scrollbackLines: lines });
  };

  return (
    <Screen
      title="Settings"
      footer={
        linesChanged && (
          <Button emphasis="primary" label="Save" disabled={lines === null} onPress={saveLines} />
        )
      }
    >
      <Section
        label="Flashing"
        note="From 115200 to 2000000. If the link cannot hold a speed, Bootpin steps down by itself."
      >
        <Card>
          <BaudRow
            label="Default baud"
            value={defaultBaud}
            onChange={(baud) => update({ defaultBaud: baud })}
          />
        </Card>
      </Section>
      <Section label="Console">
        <Card>
          <ChoiceRow
            label="Console baud"
            choices={CONSOLE_CHOICES}
            value={consoleBaud}
            onChange={(baud) => update({ consoleBaud: baud })}
          />
        </Card>
        <TextField
          label="Scrollback lines"
          inputMode="numeric"
          value={linesText}
          onChangeText={setLinesText}
          onSubmitEditing={saveLines}
          hint={`Any number ${BOUNDS}. The oldest lines are dropped first.`}
          error={lines === null ? `Enter a whole number ${BOUNDS}.` : null}
        />
      </Section>
    </Screen>
  );
}
