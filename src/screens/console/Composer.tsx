import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { attempt } from '@/components/dialogs/dialogs';
import { Icon } from '@/components/Icon';
import { MenuSheet } from '@/components/MenuButton';
import { InputBox } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/hooks/useRuntime';

const ROUND = 'items-center justify-center rounded-full';

interface ComposerProps {
  text: string;
  onChangeText: (change: string | ((text: string) => string)) => void;
  canSend: boolean;
}

export function Composer({ text, onChangeText, canSend }: ComposerProps): ReactElement {
  const { serialConsole } = useRuntime();
  const sent = useStore(serialConsole.sent);
  const [recalling, setRecalling] = useState(false);

  const send = async (): Promise<void> => {
    if (!canSend) return;
    onChangeText('');
    if (!(await attempt(() => serialConsole.sendLine(text))))
      onChangeText((typed) => typed || text);
  };

  return (
    <View className="flex-row items-center gap-2 px-3 pb-2">
      <Touchable
        aria-label="Recall a sent line"
        disabled={sent.length === 0}
        onPress={() => setRecalling(true)}
        className={`${ROUND} border border-line bg-sheet active:bg-tile`}
      >
        <Icon name="time-outline" tone="soft" />
      </Touchable>
      <View className="flex-1">
        <InputBox
          label="Text to send"
          placeholder="Send to the board"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={send}
          // Many Android keyboards correct words in every other kind of field.
          keyboardType="visible-password"
          importantForAutofill="no"
          enterKeyHint="send"
          blurOnSubmit={false}
        />
      </View>
      <Touchable
        aria-label="Send"
        disabled={!canSend}
        onPress={send}
        className={`${ROUND} bg-silver active:bg-silver-pressed`}
      >
        <Icon name="arrow-up" tone="inverse" />
      </Touchable>
      {recalling && (
        <MenuSheet
          title="Sent lines"
          eyebrow="Latest first"
          actions={sent.map((line) => ({ title: line, onPress: () => onChangeText(line) }))}
          onClose={() => setRecalling(false)}
        />
      )}
    </View>
  );
}
