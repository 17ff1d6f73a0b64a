import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { textStyles } from '@/components/Typography';
import type { Line } from '@/console/line';
import { SOURCE_MARKS } from '@/console/logText';
import { colors, fontFamilies, toneColors } from '@/theme';

import { ansiLook } from './ansiLook';
import { stretchesOf } from './stretches';

interface LogRowProps {
  line: Line;
  showTime: boolean;
  selected: boolean;
  onPick: (id: number) => void;
}

/** Hundreds are drawn each second, so this is bare `Text`, without the wrapper for class names. */
export const LogRow = memo(function LogRow({
  line,
  showTime,
  selected,
  onPick,
}: LogRowProps): ReactElement {
  const stretches = stretchesOf(line);
  const { style: first } = stretches[0];
  // One plain colour, the usual case, needs no nested text.
  const uniform =
    stretches.length === 1 && first.background === null && !first.inverse && !first.underline;
  return (
    <Text
      cssInterop={false}
      role="listitem"
      onPress={() => onPick(line.id)}
      style={[styles.row, inkOf(line), uniform && ansiLook(first), selected && styles.selected]}
    >
      {showTime && line.time !== '' ? (
        <Text cssInterop={false} style={styles.time}>{`${line.time} `}</Text>
      ) : null}
      {SOURCE_MARKS[line.source] || null}
      {uniform
        ? stretches[0].text
        : stretches.map(({ text, style }, index) => (
            <Text key={index} cssInterop={false} style={ansiLook(style)}>
              {text}
            </Text>
          ))}
    </Text>
  );
});

function inkOf({ source, level }: Line): TextStyle | null {
  if (source !== 'board') return styles[source];
  return level === 'error' || level === 'warning' ? styles[level] : null;
}

const styles = StyleSheet.create({
  row: {
    ...textStyles.caption,
    minHeight: textStyles.caption.lineHeight,
    paddingHorizontal: 12,
    color: colors.ink.soft,
  },
  time: { fontSize: 10, fontFamily: fontFamilies.regular, color: colors.silver.pressed },
  sent: { fontFamily: fontFamilies.strong, color: colors.ink.DEFAULT },
  note: { color: colors.silver.pressed },
  error: { color: toneColors.bad },
  warning: { color: toneColors.warn },
  selected: { backgroundColor: colors.line.strong },
});
