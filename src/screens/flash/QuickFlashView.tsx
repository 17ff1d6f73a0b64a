import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatSize } from '@/base/format';
import { AddressField } from '@/components/AddressField';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StateCard } from '@/components/StateCard';
import { kindLabel } from '@/firmware/describe';
import type { QuickDraft } from '@/flashing/drafts';
import { useTargetBoard } from '@/hooks/useBoard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { FirmwareSheet } from '@/screens/shared/FirmwareSheet';

import { FlashFrame } from './FlashFrame';
import { planQuickFlash } from './quickPlan';
import { RunSettingsRows } from './RunSettingsRows';
import { TargetSection } from './TargetSection';

export function QuickFlashView(): ReactElement {
  const { drafts, storage } = useRuntime();
  const nav = useNav();
  const draft = useStore(drafts, ({ quick }) => quick);
  const firmware = useStore(storage.library.store, (all) =>
    all.find(({ id }) => id === draft.firmwareId),
  );
  const isMissing = useStore(
    storage.library.missing,
    (ids) => firmware !== undefined && ids.has(firmware.id),
  );
  const plan = planQuickFlash(draft, firmware, isMissing, useTargetBoard().known);
  const [choosing, setChoosing] = useState(false);

  const edit = (change: Partial<QuickDraft>): void =>
    drafts.setState(({ quick }) => ({ quick: { ...quick, ...change } }));

  const saveAsProfile = (): void => {
    const offset = plan.request?.entries[0].offset;
    nav.navigate('ProfileForm', {
      prefill: {
        mode: 'quick',
        firmwareId: draft.firmwareId,
        address: offset === 'auto' ? undefined : offset,
        chipFamily: firmware?.chipFamily,
        baud: draft.baud ?? storage.settings.store.getState().defaultBaud,
        eraseAll: draft.eraseAll,
      },
    });
  };

  return (
    <FlashFrame readiness={plan}>
      <TargetSection label="1 · Device" madeFor={[firmware?.chipFamily, draft.chipFamily]} />
      <Section label="2 · Firmware">
        <Card>
          <ListRow
            icon={firmware ? 'document-outline' : 'add'}
            title={firmware?.name ?? 'Choose firmware'}
            detail={
              firmware
                ? `${kindLabel(firmware.facts.kind)} · ${formatSize(firmware.sizeBytes)}`
                : 'Library, sample or a file'
            }
            onPress={() => setChoosing(true)}
          >
            {isMissing && <Badge tone="bad" label="Missing file" />}
          </ListRow>
        </Card>
      </Section>
      <Section label="3 · Options">
        <AddressField
          value={plan.addressText}
          hint={plan.addressHint}
          onChangeText={(addressText) => edit({ addressText })}
          trailing={
            draft.addressText !== undefined && (
              <IconButton
                icon="arrow-undo-outline"
                label="Use the automatic address"
                onPress={() => edit({ addressText: undefined })}
              />
            )
          }
        />
        {plan.overrun ? <StateCard tone="bad" title="It does not fit" text={plan.overrun} /> : null}
        <RunSettingsRows value={draft} onChange={edit} />
        <Button
          icon="bookmark-outline"
          label="Save as profile"
          disabled={!plan.request}
          onPress={saveAsProfile}
        />
      </Section>
      {choosing && (
        <FirmwareSheet
          selectedId={draft.firmwareId}
          onPick={({ id }) => edit({ firmwareId: id, chipFamily: undefined })}
          onClose={() => setChoosing(false)}
        />
      )}
    </FlashFrame>
  );
}
