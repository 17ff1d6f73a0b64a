import { useState, type ReactElement } from 'react';

import { formatCount, formatDateTime } from '@/base/format';
import { Card } from '@/components/Card';
import { attempt } from '@/components/dialogs/dialogs';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MenuButton, MenuSheet, type MenuAction } from '@/components/MenuButton';
import { draftOfLayout } from '@/flashing/drafts';
import { useFlashActions } from '@/hooks/useFlashActions';
import { useImport } from '@/screens/import/useImport';
import type { SavedLayout } from '@/storage/schemas';

import { useSavedLayout } from './useSavedLayout';

/** The open layout's name, with everything that can be done to a layout as a whole. */
export function LayoutCard(): ReactElement {
  const { layouts, saved, unsaved, save, rename, duplicate, remove } = useSavedLayout();
  const { openStudio } = useFlashActions();
  const { exportLayout } = useImport();
  const [opening, setOpening] = useState(false);

  const exportZip = async (): Promise<void> => {
    const layout = await save();
    if (layout) await exportLayout(layout.id);
  };

  const actionsOn = (layout: SavedLayout): MenuAction[] => [
    { icon: 'pencil-outline', title: 'Rename', onPress: () => attempt(() => rename(layout)) },
    { icon: 'copy-outline', title: 'Duplicate', onPress: () => attempt(() => duplicate(layout)) },
    {
      icon: 'share-outline',
      title: unsaved ? 'Save and export as ZIP' : 'Export as ZIP',
      onPress: () => attempt(exportZip),
    },
    {
      icon: 'trash-outline',
      iconTone: 'bad',
      title: 'Delete',
      onPress: () => attempt(() => remove(layout)),
    },
  ];

  const openable = layouts.map((layout): MenuAction => ({
    icon: 'layers-outline',
    title: layout.name,
    detail: `${formatCount(layout.entries.length, 'file')} · ${formatDateTime(layout.updatedAt)}`,
    onPress: () => openStudio(draftOfLayout(layout)),
  }));
  const restingDetail = saved ? 'Saved' : formatCount(layouts.length, 'saved layout');

  return (
    <Card>
      <ListRow
        icon="folder-open-outline"
        title={saved?.name ?? 'New layout'}
        detail={unsaved ? 'Unsaved changes' : restingDetail}
        onPress={() => setOpening(true)}
        trailing={
          (saved || unsaved) && (
            <>
              {unsaved && (
                <IconButton
                  icon="save-outline"
                  label={saved ? 'Save changes' : 'Save as layout'}
                  onPress={() => attempt(save)}
                />
              )}
              {saved && (
                <MenuButton
                  label="Layout actions"
                  eyebrow={saved.name}
                  actions={actionsOn(saved)}
                />
              )}
            </>
          )
        }
      />
      {opening && (
        <MenuSheet
          title="Open a layout"
          actions={[
            { icon: 'add', title: 'Start a new layout', onPress: () => openStudio({}) },
            ...openable,
          ]}
          onClose={() => setOpening(false)}
        />
      )}
    </Card>
  );
}
