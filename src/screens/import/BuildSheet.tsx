import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { totalSize } from '@/base/bytes';
import { formatAddress, formatCount, formatSize } from '@/base/format';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { StateCard } from '@/components/StateCard';
import { SearchField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { isComplete, memberOf, rankBuilds, type Build } from '@/firmware/bundle/build';
import { folderOf } from '@/firmware/command/paths';
import { kindLabel } from '@/firmware/describe';
import { useTargetBoard } from '@/hooks/useBoard';
import { useBoardTask } from '@/hooks/useBoardTask';
import { createSearch } from '@/storage/search';

import type { StepProps } from './stepProps';

const SEARCH_FROM = 6;
const LINK_LABELS = { uart: 'UART bridge', cdc: 'Native USB' };

const searchBuilds = createSearch<Build>({
  words: (build) => [build.name, build.chipFamily, placeOf(build)],
  codes: () => [],
});

export function BuildSheet({ step, onClose }: StepProps<'build'>): ReactElement {
  const { device, known, saved } = useTargetBoard();
  const [query, setQuery] = useState('');
  const task = useBoardTask();
  const error = step.error ?? task.error?.message;
  const isUnidentified = device !== undefined && !known;
  const isLong = step.builds.length >= SEARCH_FROM;

  const rows = rankBuilds(searchBuilds(step.builds, query), {
    chipFamily: known?.chip.chipFamily ?? saved?.chipFamily,
    link: device?.bridge?.link === 'uart' ? 'uart' : 'cdc',
  }).map((build, index) => ({ id: `${index}`, build }));

  const renderRow = ({ id, build }: (typeof rows)[number]): ReactElement => (
    <BuildRow
      key={isLong ? undefined : id}
      build={build}
      boardFamily={known?.chip.chipFamily}
      onPress={() => step.answer(build)}
    />
  );

  return (
    <Sheet
      eyebrow={step.title}
      title="Choose a build"
      holdsList={isLong}
      onClose={onClose}
      footer={
        (error || isUnidentified || step.canAddFilesOnly) && (
          <>
            {error ? <StateCard tone="bad" title="That did not work" text={error} /> : null}
            {task.needsBootButton && <StateCard tone="warn" title="Hold BOOT and press RESET" />}
            {isUnidentified && (
              <Button
                icon="hardware-chip-outline"
                label="Show my chip’s builds first"
                busy={task.running}
                onPress={() => void task.identify(device.id)}
              />
            )}
            {step.canAddFilesOnly && (
              <Button label="Only add the files" onPress={() => step.answer('filesOnly')} />
            )}
          </>
        )
      }
    >
      {isLong ? (
        <>
          <View className="px-4 pb-2">
            <SearchField
              label={`Search ${step.builds.length} builds`}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <CardList
            items={rows}
            renderItem={renderRow}
            empty={
              <Typography tone="muted">No build matches. Try part of the board’s name.</Typography>
            }
          />
        </>
      ) : (
        rows.map(renderRow)
      )}
    </Sheet>
  );
}

interface BuildRowProps {
  build: Build;
  boardFamily: string | undefined;
  onPress: () => void;
}

function BuildRow({ build, boardFamily, onPress }: BuildRowProps): ReactElement {
  const { name, chipFamily, link, problem, loneKind } = build;
  const fits = chipFamily !== undefined && chipFamily === boardFamily;
  if (problem) {
    return (
      <StateCard tone="bad" title={[name, chipFamily].filter(Boolean).join(' · ')} text={problem} />
    );
  }
  return (
    <OptionRow title={name} detail={detailOf(build)} onPress={onPress}>
      {chipFamily ? <Badge label={chipFamily} /> : null}
      {fits && <Badge label="Your chip" tone="good" icon="checkmark" />}
      {link && <Badge label={LINK_LABELS[link]} />}
      {loneKind ? <Badge label={loneKind === 'app' ? 'App only' : kindLabel(loneKind)} /> : null}
      {!isComplete(build) && <Badge label="Needs files" tone="warn" />}
    </OptionRow>
  );
}

/** Where in the download it is, which may be all that tells two builds apart. */
function placeOf({ source, parts }: Build): string {
  return source ?? folderOf(parts.at(-1)?.path ?? '');
}

function detailOf(build: Build): string {
  const { parts, loneKind } = build;
  const isAddressed = parts.length === 1 && !loneKind;
  const count = isAddressed
    ? `At ${formatAddress(parts[0].offset)}`
    : formatCount(parts.length, 'file');
  const size =
    isComplete(build) && formatSize(totalSize(parts.flatMap((part) => memberOf(part) ?? [])));
  return [count, size, placeOf(build)].filter(Boolean).join(' · ');
}
