import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { attempt } from '@/components/dialogs/dialogs';
import { Section } from '@/components/Section';
import { esptoolCommand } from '@/firmware/command/preview';
import { useTargetBoard } from '@/hooks/useBoard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import { FlashFrame } from '@/screens/flash/FlashFrame';
import { RunSettingsRows } from '@/screens/flash/RunSettingsRows';
import { TargetSection } from '@/screens/flash/TargetSection';

import { CommandSection } from './CommandSection';
import { EntriesSection } from './EntriesSection';
import { HeaderOptionRows } from './HeaderOptionRows';
import { LayoutCard } from './LayoutCard';
import { MapSection } from './MapSection';
import { planStudio } from './studioPlan';
import { useSavedLayout } from './useSavedLayout';
import { useStudioDraft } from './useStudioDraft';

export function StudioView(): ReactElement {
  const { library, settings } = useRuntime().storage;
  const nav = useNav();
  const [draft, edit] = useStudioDraft();
  const { save } = useSavedLayout();
  const chip = useTargetBoard().known?.chip;
  const defaultBaud = useStore(settings.store, (all) => all.defaultBaud);
  const plan = planStudio(
    draft,
    useStore(library.store),
    useStore(library.missing),
    chip?.flashSizeBytes ?? null,
  );

  const madeFor = [...plan.enabledRows.map((row) => row.chipFamily), draft.chipFamily];
  const run = {
    chipFamily: madeFor.find(Boolean) ?? chip?.chipFamily,
    baud: draft.baud ?? defaultBaud,
    eraseAll: draft.eraseAll,
  };

  const saveAsProfile = async (): Promise<void> => {
    const layout = await save();
    if (layout)
      nav.navigate('ProfileForm', {
        prefill: { ...run, mode: 'studio', layoutId: layout.id, name: layout.name },
      });
  };

  return (
    <FlashFrame readiness={plan}>
      <LayoutCard />
      {plan.rows.length > 0 && <MapSection plan={plan} />}
      <EntriesSection rows={plan.rows} problems={plan.problems} />
      {plan.rows.length > 0 && (
        <>
          <TargetSection label="Device" madeFor={madeFor} />
          <Section label="Options">
            <HeaderOptionRows
              options={draft.options}
              chipFamily={run.chipFamily}
              onChange={(options) => edit({ options })}
            />
            <RunSettingsRows value={draft} onChange={edit} />
            <Button
              icon="bookmark-outline"
              label="Save as profile"
              disabled={!plan.request}
              onPress={() => attempt(saveAsProfile)}
            />
          </Section>
        </>
      )}
      {plan.problems.length === 0 && (
        <CommandSection
          command={esptoolCommand({ ...run, options: draft.options, entries: plan.enabledRows })}
        />
      )}
    </FlashFrame>
  );
}
