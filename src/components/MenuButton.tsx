import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export type MenuAction = Omit<OptionRowProps, 'selected'>;

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'eyebrow' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** A sheet of actions that closes when one is taken. */
export function MenuSheet({ actions, ...sheet }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {actions.map((action, index) => (
        <OptionRow
          key={index}
          {...action}
          onPress={() => {
            sheet.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

interface MenuButtonProps extends Pick<MenuSheetProps, 'actions' | 'eyebrow'> {
  label: string;
  icon?: IconName;
}

export function MenuButton({
  label,
  icon = 'ellipsis-horizontal',
  ...menu
}: MenuButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
