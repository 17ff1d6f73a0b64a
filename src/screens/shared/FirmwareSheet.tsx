import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDateTime, formatSize } from '@/base/format';
import { attempt } from '@/components/dialogs/dialogs';
import { OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import { useAddSample } from '@/hooks/useAddSample';
import { useTargetBoard } from '@/hooks/useBoard';
import { useRuntime } from '@/hooks/useRuntime';
import { SAMPLE_ASSETS } from '@/samples';
import { useImport } from '@/screens/import/useImport';
import { searchLibrary } from '@/screens/library/librarySearch';
import type { Firmware } from '@/storage/schemas';

import { SampleSheet } from './SampleSheet';

const SEARCH_FROM = 6;
const MAX_ROWS = 20;

interface FirmwareSheetProps {
  selectedId?: string;
  onPick: (firmware: Firmware) => void;
  onClose: () => void;
}

/** Picks firmware from a file, the bundled sample or the Library, newest first. */
export function FirmwareSheet({ selectedId, onPick, onClose }: FirmwareSheetProps): ReactElement {
  const { library } = useRuntime().storage;
  const all = useStore(library.store);
  const missing = useStore(library.missing);
  const family = useTargetBoard().known?.chip.chipFamily;
  const addSample = useAddSample();
  const { pickFirmware } = useImport();
  const [query, setQuery] = useState('');
  const [askingFamily, setAskingFamily] = useState(false);

  if (askingFamily) return <SampleSheet onAdded={onPick} onClose={onClose} />;

  const pickFrom = (source: () => Promise<Firmware | null>): void => {
    onClose();
    void attempt(async () => {
      const firmware = await source();
      if (firmware) onPick(firmware);
    });
  };
  const found = searchLibrary(all, query);
  const hasSample = family !== undefined && family in SAMPLE_ASSETS;

  return (
    <Sheet title="Choose firmware" onClose={onClose}>
      <OptionRow
        icon="folder-open-outline"
        title="Pick a file"
        detail="From this phone"
        onPress={() => pickFrom(pickFirmware)}
      />
      <OptionRow
        icon="sparkles-outline"
        title={hasSample ? `Sample for ${family}` : 'Sample'}
        detail="Prints a greeting"
        onPress={() => (hasSample ? pickFrom(() => addSample(family)) : setAskingFamily(true))}
      />
      {all.length > 0 && (
        <Section label="Library" note={libraryNote(found.length)}>
          {all.length >= SEARCH_FROM && (
            <SearchField label="Search the Library" value={query} onChangeText={setQuery} />
          )}
          {found.slice(0, MAX_ROWS).map((firmware) => (
            <OptionRow
              key={firmware.id}
              title={firmware.name}
              detail={
                missing.has(firmware.id)
                  ? 'Missing file'
                  : `${formatSize(firmware.sizeBytes)} · ${formatDateTime(firmware.importedAt)}`
              }
              disabled={missing.has(firmware.id)}
              selected={firmware.id === selectedId}
              onPress={() => pickFrom(async () => firmware)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

function libraryNote(foundCount: number): string | undefined {
  if (foundCount === 0) return 'Nothing matches.';
  return foundCount > MAX_ROWS ? `Search to reach the other ${foundCount - MAX_ROWS}.` : undefined;
}
