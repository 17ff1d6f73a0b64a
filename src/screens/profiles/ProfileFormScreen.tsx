import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ChoiceRow, type Choice } from '@/components/ChoiceSheet';
import { attempt, confirm, toast } from '@/components/dialogs/dialogs';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { CHIP_FAMILIES } from '@/esp/chips';
import { useAttempt } from '@/hooks/useAttempt';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/hooks/useNav';
import { useRuntime } from '@/hooks/useRuntime';
import type { RouteProps } from '@/navigation/routes';
import { RunSettingsRows } from '@/screens/flash/RunSettingsRows';

import { readForm, startForm, type ProfileForm } from './profileForm';
import { ProfileSourceFields } from './ProfileSourceFields';

const FAMILIES: readonly Choice<string | undefined>[] = [
  { value: undefined, title: 'Any' },
  ...CHIP_FAMILIES.map((family) => ({ value: family, title: family })),
];

export function ProfileFormScreen({ route }: RouteProps<'ProfileForm'>): ReactElement {
  const { id, prefill } = route.params;
  const { profiles, library, layouts, settings } = useRuntime().storage;
  const saved = useStore(profiles.store, (all) => all.find((profile) => profile.id === id));
  const defaultBaud = useStore(settings.store, (current) => current.defaultBaud);
  const nav = useNav();

  const [initial] = useState(() => startForm({ ...saved, ...prefill }, defaultBaud));
  const [form, setForm] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [finished, setFinished] = useState(false);
  const [saving, runSave] = useAttempt();
  const change = (patch: Partial<ProfileForm>): void => setForm((old) => ({ ...old, ...patch }));

  const firmware = useStore(library.store, (all) =>
    all.find((item) => item.id === form.firmwareId),
  );
  const layout = useStore(layouts.store, (all) => all.find((item) => item.id === form.layoutId));
  const source = form.mode === 'quick' ? firmware : layout;
  const { profile, errors } = readForm(form, source !== undefined);
  const shownErrors = submitted ? errors : {};

  useLeaveGuard(!finished && JSON.stringify(form) !== JSON.stringify(initial), {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
  });
  // Leaves only after a render has taken the guard down.
  useEffect(() => {
    if (finished) nav.goBack();
  }, [finished, nav]);

  const save = async (): Promise<void> => {
    setSubmitted(true);
    // The field at fault may be scrolled out of view.
    if (!profile) return toast('Check the marked fields');
    if (!(await runSave(() => profiles.save(profile)))) return;
    toast('Profile saved');
    setFinished(true);
  };

  const remove = async (): Promise<void> => {
    if (!saved) return;
    const agreed = await confirm({
      title: `Delete ${saved.name}?`,
      text: 'Its firmware and layout are kept.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed) setFinished(await attempt(() => profiles.remove(saved.id)));
  };

  return (
    <Screen
      title={id ? 'Edit profile' : 'New profile'}
      actions={saved && <IconButton icon="trash-outline" label="Delete" onPress={remove} />}
      footer={
        <Button
          emphasis="primary"
          label="Save profile"
          busy={saving}
          disabled={finished}
          onPress={save}
        />
      }
    >
      <TextField
        label="Name"
        autoCapitalize="sentences"
        value={form.name}
        onChangeText={(name) => change({ name })}
        error={shownErrors.name}
      />
      <ProfileSourceFields
        form={form}
        sourceName={source?.name}
        error={shownErrors.source}
        onChange={change}
      />
      <Section label="How to flash">
        <RowGroup>
          <ChoiceRow
            label="Chip family"
            choices={FAMILIES}
            value={form.chipFamily}
            onChange={(chipFamily) => change({ chipFamily })}
          />
        </RowGroup>
        <RunSettingsRows value={form} onChange={change} />
      </Section>
    </Screen>
  );
}
