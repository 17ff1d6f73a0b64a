import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Badges under the text. */
  children?: ReactNode;
}

export function RowContent({
  title,
  detail,
  icon,
  iconTone,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} tone={iconTone} />}
      <View className="flex-1 gap-0.5">
        <Typography variant="label" numberOfLines={2}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" tone="muted">
            {detail}
          </Typography>
        ) : null}
        {children ? <View className="mt-1 flex-row flex-wrap gap-1">{children}</View> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Controls of their own beside the row, in place of the chevron. */
  trailing?: ReactNode;
}

const ROW = 'flex-1 flex-row items-center gap-3 p-3';

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable onPress={onPress} className={`${ROW} active:bg-pressed`}>
          <RowContent {...content} />
          {!trailing && <Icon name="chevron-forward" tone="muted" size={16} />}
        </Touchable>
      ) : (
        <View className={ROW}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}
