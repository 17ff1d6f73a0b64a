import type { ReactElement } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { StateCard } from '@/components/StateCard';
import type { Finding } from '@/flashing/review';
import { useRuntime } from '@/hooks/useRuntime';
import type { StateTone } from '@/theme';

export const SEVERITY_TONES: Record<Finding['severity'], StateTone> = {
  note: 'neutral',
  confirm: 'warn',
  block: 'bad',
};

interface FindingsSheetProps {
  findings: readonly Finding[];
}

/** What the flash would do to this board, asked before anything is erased. */
export function FindingsSheet({ findings }: FindingsSheetProps): ReactElement {
  const { session } = useRuntime();
  const blocked = findings.some(({ severity }) => severity === 'block');
  const mainFix = findings.find(({ fix }) => fix)?.fix;
  // A question with a safe default, such as keeping the user's data, is never waved through.
  const choice = findings.find(({ fix }) => fix?.isDefault);
  const onlyChoice = findings.every((finding) => finding === choice || finding.severity === 'note');
  return (
    <Sheet
      eyebrow="Nothing written yet"
      title={blocked ? 'This cannot be flashed as it is' : 'Check before flashing'}
      onClose={() => session.cancel()}
      footer={
        <>
          {mainFix ? (
            <ActionCard
              emphasis="primary"
              icon="shield-checkmark-outline"
              label={mainFix.label}
              onPress={() => session.applyFix(mainFix)}
            />
          ) : (
            <Button emphasis="primary" label="Do not flash" onPress={() => session.cancel()} />
          )}
          {onlyChoice && (
            <Button
              emphasis="danger"
              label={choice?.proceedLabel ?? 'Flash anyway'}
              onPress={() => session.proceed()}
            />
          )}
          {!onlyChoice && !blocked && (
            <Button
              emphasis="danger"
              label="Flash anyway"
              onPress={() => session.proceedWithDefaults()}
            />
          )}
        </>
      }
    >
      {findings.map(({ severity, title, text, fix }) => (
        <StateCard key={text} tone={SEVERITY_TONES[severity]} title={title} text={text}>
          {fix && fix.label !== mainFix?.label && (
            <Button label={fix.label} onPress={() => session.applyFix(fix)} />
          )}
        </StateCard>
      ))}
    </Sheet>
  );
}
