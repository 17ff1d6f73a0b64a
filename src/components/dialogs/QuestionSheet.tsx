import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';

import type { OpenQuestion } from './dialogs';

const MAX_ANSWER_LENGTH = 120;

interface QuestionSheetProps {
  question: OpenQuestion;
}

export function QuestionSheet({ question }: QuestionSheetProps): ReactElement {
  const {
    title,
    text,
    items = [],
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    detour,
    field,
    answer,
  } = question;
  const [typed, setTyped] = useState(field?.initial ?? '');
  const incomplete = field !== undefined && typed.trim() === '';
  const accept = (): void => {
    if (!incomplete) answer(typed.trim());
  };
  return (
    <Sheet
      title={title}
      onClose={() => answer(null)}
      footer={
        <>
          <Button
            label={confirmLabel}
            emphasis={danger ? 'danger' : 'primary'}
            disabled={incomplete}
            onPress={accept}
          />
          {detour && (
            <Button
              label={detour.label}
              onPress={() => {
                answer(null);
                detour.onPress();
              }}
            />
          )}
          {cancelLabel !== null && <Button label={cancelLabel} onPress={() => answer(null)} />}
        </>
      }
    >
      {text ? <Typography tone="soft">{text}</Typography> : null}
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <Typography key={index} className="px-4 py-3">
              {item}
            </Typography>
          ))}
        </RowGroup>
      )}
      {field && (
        <TextField
          autoFocus
          label={field.label}
          value={typed}
          maxLength={MAX_ANSWER_LENGTH}
          onChangeText={setTyped}
          onSubmitEditing={accept}
        />
      )}
    </Sheet>
  );
}
