import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAddress, formatDateTime, formatSize } from '@/base/format';
import { Badge } from '@/components/Badge';
import { OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import { baseName, folderOf } from '@/firmware/command/paths';
import { useRuntime } from '@/hooks/useRuntime';
import { searchLibrary } from '@/screens/library/librarySearch';
import { namesakesOf } from '@/storage/importing/libraryMatch';
import type { ReviewPart } from '@/storage/importing/review';
import type { ReviewAnswer } from '@/storage/importing/steps';

const MAX_LIBRARY_ROWS = 8;

interface PartSheetProps {
  part: ReviewPart;
  onAnswer: (answer: ReviewAnswer) => void;
  onClose: () => void;
}

/** Chooses one part's file: from the phone, the download itself or the Library. */
export function PartSheet({ part, onAnswer, onClose }: PartSheetProps): ReactElement {
  const { storage } = useRuntime();
  const all = useStore(storage.library.store);
  const missing = useStore(storage.library.missing);
  const [query, setQuery] = useState('');

  const answer = (reply: ReviewAnswer): void => {
    onClose();
    onAnswer(reply);
  };
  const likeliest = query === '' ? namesakesOf(part, storage) : [];
  const found = [...new Set([...likeliest, ...searchLibrary(all, query)])].filter(
    ({ id }) => !missing.has(id),
  );

  return (
    <Sheet
      eyebrow="Choose the file"
      title={`${formatAddress(part.offset)} ${part.name}`}
      onClose={onClose}
    >
      <OptionRow
        icon="folder-open-outline"
        title="Pick a file"
        detail="From this phone"
        onPress={() => answer({ action: 'pickFiles', part })}
      />
      {part.candidates.length > 0 && (
        <Section label="In this import">
          {part.candidates.map((source, index) => (
            <OptionRow
              key={index}
              title={baseName(source.path)}
              detail={[formatSize(source.sizeBytes), folderOf(source.path)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => answer({ action: 'useFile', part, source })}
            />
          ))}
        </Section>
      )}
      {all.length > 0 && (
        <Section label="Library" note={found.length === 0 ? 'Nothing matches.' : undefined}>
          {all.length > MAX_LIBRARY_ROWS && (
            <SearchField label="Search the Library" value={query} onChangeText={setQuery} />
          )}
          {found.slice(0, MAX_LIBRARY_ROWS).map((source) => (
            <OptionRow
              key={source.id}
              title={source.name}
              detail={`${formatSize(source.sizeBytes)} · ${formatDateTime(source.importedAt)}`}
              selected={source === part.file}
              onPress={() => answer({ action: 'useFile', part, source })}
            >
              {source.chipFamily ? <Badge label={source.chipFamily} /> : null}
            </OptionRow>
          ))}
        </Section>
      )}
    </Sheet>
  );
}
