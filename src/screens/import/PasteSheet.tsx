import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { attempt, confirm } from '@/components/dialogs/dialogs';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useRuntime } from '@/hooks/useRuntime';

import type { StepProps } from './stepProps';

/** Android's text box crawls when it holds a whole build log. */
const MAX_SHOWN_LENGTH = 10_000;

export function PasteSheet({ step, onClose }: StepProps<'paste'>): ReactElement {
  const { services } = useRuntime();
  const shownPart = (given: string): string => (given.length > MAX_SHOWN_LENGTH ? '' : given);
  const [text, setText] = useState(shownPart(step.text));
  const isEmpty = text.trim() === '';

  const readClipboard = async (): Promise<void> => {
    const pasted = await services.pasteText();
    setText(shownPart(pasted));
    step.answer(pasted);
  };
  const close = async (): Promise<void> => {
    const question = { title: 'Discard this command?', confirmLabel: 'Discard', danger: true };
    if (isEmpty || (await confirm(question))) onClose();
  };

  return (
    <Sheet
      eyebrow="Import"
      title="Paste a command"
      onClose={close}
      footer={
        <Button
          emphasis="primary"
          icon={isEmpty ? 'clipboard-outline' : undefined}
          label={isEmpty ? 'Paste from clipboard' : 'Continue'}
          onPress={() => (isEmpty ? void attempt(readClipboard) : step.answer(text))}
        />
      }
    >
      <TextField
        multiline
        label="esptool command"
        placeholder="esptool write-flash 0x10000 app.bin"
        value={text}
        onChangeText={setText}
        error={text === shownPart(step.text) ? step.error : null}
        hint="Or a whole README, script or log."
      />
    </Sheet>
  );
}
