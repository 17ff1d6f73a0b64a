import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

export interface OptionRowProps extends RowContentProps {
  onPress: () => void;
  /** Makes it one of several choices; leave it out for an action. */
  selected?: boolean;
  disabled?: boolean;
}

export function OptionRow({
  onPress,
  selected,
  disabled,
  ...content
}: OptionRowProps): ReactElement {
  const surface = selected ? 'border-line-bright bg-field' : 'border-line bg-card';
  const padding = content.icon ? 'p-2.5' : 'px-4 py-3';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      className={`flex-row items-center gap-3 rounded-lg border active:bg-pressed ${padding} ${surface}`}
    >
      <RowContent {...content} />
      {selected && <Icon name="checkmark-circle" />}
    </Touchable>
  );
}
