import { useStore } from 'zustand';

import { askName, confirm, toast } from '@/components/dialogs/dialogs';
import { draftOfLayout, EMPTY_STUDIO, hasUnsavedChanges } from '@/flashing/drafts';
import { useRuntime } from '@/hooks/useRuntime';
import type { SavedLayout } from '@/storage/schemas';

import { useStudioDraft } from './useStudioDraft';

interface SavedLayoutActions {
  layouts: readonly SavedLayout[];
  /** The saved layout behind the draft. */
  saved?: SavedLayout;
  unsaved: boolean;
  /** Resolves with null if the user gives it no name. */
  save(): Promise<SavedLayout | null>;
  rename(layout: SavedLayout): Promise<void>;
  /** Saves the draft, edits included, as a new layout and carries on in that. */
  duplicate(layout: SavedLayout): Promise<unknown>;
  remove(layout: SavedLayout): Promise<void>;
}

export function useSavedLayout(): SavedLayoutActions {
  const { storage, drafts } = useRuntime();
  const [draft, edit] = useStudioDraft();
  const layouts = useStore(storage.layouts.store);
  const saved = layouts.find(({ id }) => id === draft.layoutId);
  const unsaved = hasUnsavedChanges(draft, layouts);

  const saveAs = async (name: string | null, id?: string): Promise<SavedLayout | null> => {
    if (name === null) return null;
    const layout = await storage.layouts.save({
      ...draft.options,
      id,
      name,
      entries: [...draft.entries],
    });
    edit(draftOfLayout(layout));
    toast('Layout saved');
    return layout;
  };

  return {
    layouts,
    saved,
    unsaved,
    async save() {
      if (!saved) return saveAs(await askName('Save as layout', ''));
      return unsaved ? saveAs(saved.name, saved.id) : saved;
    },
    async rename({ id, name }) {
      const newName = await askName('Rename layout', name);
      if (newName !== null) await storage.layouts.rename(id, newName);
    },
    duplicate: async ({ name }) => saveAs(await askName('Duplicate layout', `${name} copy`)),
    async remove({ id, name }) {
      const profiles = storage.layouts.usedBy(id).map((profile) => profile.name);
      const confirmed = await confirm({
        title: `Delete ${name}?`,
        text: `Its files stay in the Library.${profiles.length > 0 ? ' These profiles will lose their layout:' : ''}`,
        items: profiles,
        confirmLabel: 'Delete',
        danger: true,
      });
      if (!confirmed) return;
      await storage.layouts.remove(id);
      drafts.setState({ studio: EMPTY_STUDIO });
    },
  };
}
