import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '@/base/format';
import { AddressField } from '@/components/AddressField';
import { RowGroup } from '@/components/Card';
import { ChoiceRow, ChoiceSheet, type Choice } from '@/components/ChoiceSheet';
import { LiveRegion } from '@/components/LiveRegion';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { ValueRow } from '@/components/ValueRow';
import { useRuntime } from '@/hooks/useRuntime';
import { FirmwareSheet } from '@/screens/shared/FirmwareSheet';
import type { Profile } from '@/storage/schemas';

import type { ProfileForm } from './profileForm';

const MODES: readonly Choice<Profile['mode']>[] = [
  { value: 'quick', title: 'Quick firmware', detail: 'One file', icon: 'flash-outline' },
  { value: 'studio', title: 'Studio layout', detail: 'Several files', icon: 'layers-outline' },
];

interface ProfileSourceFieldsProps {
  form: ProfileForm;
  /** The name of the chosen firmware or layout. */
  sourceName?: string;
  error?: string;
  onChange: (patch: Partial<ProfileForm>) => void;
}

export function ProfileSourceFields({
  form,
  sourceName,
  error,
  onChange,
}: ProfileSourceFieldsProps): ReactElement {
  const layouts = useStore(useRuntime().storage.layouts.store);
  const [choosing, setChoosing] = useState(false);
  const isQuick = form.mode === 'quick';
  const canChoose = isQuick || layouts.length > 0;

  return (
    <Section
      label="What to flash"
      note={canChoose ? undefined : 'Save a layout in Flash Studio first.'}
    >
      <RowGroup>
        <ChoiceRow
          label="Type"
          choices={MODES}
          value={form.mode}
          onChange={(mode) => onChange({ mode })}
        />
        <ValueRow
          label={isQuick ? 'Firmware' : 'Layout'}
          value={sourceName ?? (canChoose ? 'Choose' : 'None saved')}
          onPress={canChoose ? () => setChoosing(true) : undefined}
        />
      </RowGroup>
      {error ? (
        <LiveRegion>
          <Typography variant="caption" tone="bad" className="px-1">
            {error}
          </Typography>
        </LiveRegion>
      ) : null}
      {isQuick && (
        <AddressField
          placeholder="Automatic"
          hint="Left empty, it is worked out from the file and the board at each flash."
          value={form.addressText}
          onChangeText={(addressText) => onChange({ addressText })}
        />
      )}
      {choosing && isQuick && (
        <FirmwareSheet
          selectedId={form.firmwareId}
          onPick={({ id, chipFamily }) =>
            onChange({ firmwareId: id, chipFamily: chipFamily ?? form.chipFamily })
          }
          onClose={() => setChoosing(false)}
        />
      )}
      {choosing && !isQuick && (
        <ChoiceSheet
          title="Choose a layout"
          choices={layouts.map(({ id, name, entries }) => ({
            value: id,
            title: name,
            detail: formatCount(entries.length, 'entry', 'entries'),
          }))}
          value={form.layoutId}
          onChange={(layoutId) => onChange({ layoutId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
