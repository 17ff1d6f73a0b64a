import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/base/format';
import { ActionCard } from '@/components/ActionCard';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { StateCard } from '@/components/StateCard';
import { ToggleRow } from '@/components/ToggleRow';
import { isRunning } from '@/flashing/session';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useRuntime } from '@/hooks/useRuntime';
import {
  chipFamilyOf,
  faultsIn,
  gapsIn,
  isEnabled,
  warningsFor,
  type Review,
  type ReviewPart,
} from '@/storage/importing/review';

import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';
import type { StepProps } from './stepProps';

const MAX_LINES_IN_CARD = 5;
const BACK_LABELS = { builds: 'Choose another build', command: 'Edit the command' };

export function ReviewSheet({ step, onClose }: StepProps<'review'>): ReactElement {
  const { review, error, backTo, canAddFilesOnly, answer } = step;
  const [choosingFor, setChoosingFor] = useState<ReviewPart | null>(null);
  if (choosingFor) {
    return <PartSheet part={choosingFor} onAnswer={answer} onClose={() => setChoosingFor(null)} />;
  }

  const cards = [
    { tone: 'bad', title: 'That did not work', lines: error ? [error] : [] },
    { tone: 'bad', title: 'Mend this in Studio', lines: faultsIn(review) },
    { tone: 'warn', title: 'Check before flashing', lines: warningsFor(review) },
  ] as const;
  return (
    <Sheet
      eyebrow={review.job?.profile ? 'Import profile' : 'Import layout'}
      title={review.name}
      onClose={onClose}
      footer={<ReviewActions step={step} />}
    >
      <View className="flex-row flex-wrap gap-1">
        {settingsOf(review).map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
      {cards
        .filter(({ lines }) => lines.length > 0)
        .map(({ lines, ...card }) => (
          <StateCard
            key={card.title}
            {...card}
            text={lines.slice(0, MAX_LINES_IN_CARD).join('\n\n')}
          />
        ))}
      <RowGroup>
        {review.asksForErase && (
          <ToggleRow
            label="Erase all first"
            detail="Wipes the board’s settings and files"
            value={review.eraseAll}
            onChange={(eraseAll) => answer({ action: 'setErase', eraseAll })}
          />
        )}
        {review.parts.map((part, index) => (
          <PartRow
            key={index}
            part={part}
            enabled={isEnabled(review, index)}
            onPress={() => setChoosingFor(part)}
          />
        ))}
      </RowGroup>
      {backTo && <Button label={BACK_LABELS[backTo]} onPress={() => answer({ action: 'back' })} />}
      {canAddFilesOnly && (
        <Button label="Only add the files" onPress={() => answer({ action: 'filesOnly' })} />
      )}
    </Sheet>
  );
}

function settingsOf(review: Review): string[] {
  const baud = review.job?.profile?.baud;
  const labels = [
    chipFamilyOf(review),
    ...Object.values(review.options),
    baud ? `${baud} baud` : undefined,
  ];
  return labels.filter((label) => label !== undefined && label !== 'keep');
}

function ReviewActions({ step }: Pick<StepProps<'review'>, 'step'>): ReactElement {
  const { review, answer } = step;
  const { hasBoard } = useFlashActions();
  const isFlashing = useStore(useRuntime().session.store, ({ state }) => isRunning(state));

  const gaps = gapsIn(review);
  if (gaps.length > 0) {
    return (
      <ActionCard
        emphasis="primary"
        icon="folder-open-outline"
        label={`Pick ${formatCount(gaps.length, 'file')}`}
        detail="Or tap a row to choose"
        onPress={() => answer({ action: 'pickFiles' })}
      />
    );
  }

  const canFlash = hasBoard && !isFlashing && faultsIn(review).length === 0;
  const saves = review.job?.profile ? 'Saves the profile too' : 'Saves the layout too';
  const place = review.job?.profile?.mode === 'quick' ? 'Quick Flash' : 'Studio';
  const open = {
    label: isFlashing ? 'Save' : `Open in ${place}`,
    onPress: () => answer({ action: 'save', next: 'open' }),
  };
  if (!canFlash) {
    const detail = isFlashing ? 'A flash is running' : saves;
    return <ActionCard {...open} emphasis="primary" icon="layers-outline" detail={detail} />;
  }
  return (
    <>
      <ActionCard
        emphasis="primary"
        icon="flash"
        label="Flash now"
        detail={review.eraseAll ? 'Erases the board first' : saves}
        onPress={() => answer({ action: 'save', next: 'flash' })}
      />
      <Button {...open} />
    </>
  );
}
