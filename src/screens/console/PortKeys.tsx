import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import type { Choice } from '@/components/ChoiceSheet';
import { attempt } from '@/components/dialogs/dialogs';
import { Pill } from '@/components/Pill';
import { CONSOLE_BAUDS } from '@/console/bauds';
import { useRuntime } from '@/hooks/useRuntime';
import type { LineEnding } from '@/storage/schemas';

import { ChoicePill } from './ChoicePill';

const BAUD_NOTES: Record<number, string> = {
  74_880: 'ESP8266 start-up, 26 MHz crystals',
  115_200: 'Most firmware',
};

const BAUD_CHOICES: readonly Choice<number>[] = CONSOLE_BAUDS.map((baud) => ({
  value: baud,
  title: String(baud),
  detail: BAUD_NOTES[baud],
}));

const ENDING_CHOICES: readonly Choice<LineEnding>[] = [
  { value: 'none', title: 'None', detail: 'Only what you type' },
  { value: 'lf', title: 'LF', detail: 'Most Arduino sketches' },
  { value: 'crlf', title: 'CRLF', detail: 'MicroPython, AT commands' },
];

interface PortKeysProps {
  canSend: boolean;
}

export function PortKeys({ canSend }: PortKeysProps): ReactElement {
  const { port, serialConsole, storage } = useRuntime();
  const baud = useStore(port.store, (state) => state.consoleBaud);
  const ending = useStore(storage.settings.store, (settings) => settings.lineEnding);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow flex-row gap-0.5 px-3">
        <ChoicePill
          title="Baud"
          choices={BAUD_CHOICES}
          value={baud}
          onChange={(chosen) => attempt(() => serialConsole.setBaud(chosen))}
        />
        <ChoicePill
          title="Line ending"
          choices={ENDING_CHOICES}
          value={ending}
          onChange={(lineEnding) => attempt(() => storage.settings.update({ lineEnding }))}
        />
        <View className="grow flex-row justify-end gap-0.5">
          {['C', 'D'].map((letter) => (
            <Pill
              key={letter}
              label={`Ctrl-${letter}`}
              disabled={!canSend}
              onPress={() => attempt(() => serialConsole.sendControl(letter))}
            />
          ))}
          <Pill
            label="Reset"
            spokenLabel="Reset board"
            disabled={!canSend}
            onPress={() => attempt(() => serialConsole.resetBoard())}
          />
        </View>
      </View>
    </ScrollView>
  );
}
