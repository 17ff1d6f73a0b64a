import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';

import { colors, fontFamilies } from '@/theme';

import { BoardDrawing } from './BoardDrawing';

const HEIGHT = 112;

/** Places in the drawing, in dp from its top left, for laying animation over it. */
export const LINK_POINTS = {
  cableStart: 72,
  cableEnd: 150,
  cableY: HEIGHT / 2,
  led: { x: 227, y: 56 },
} as const;

interface LinkDrawingProps {
  labelled?: boolean;
  children?: ReactNode;
}

/** A phone joined to a board by an OTG adapter and a cable. */
export function LinkDrawing({ labelled, children }: LinkDrawingProps): ReactElement {
  const { cableStart, cableEnd, cableY } = LINK_POINTS;
  const ink = colors.ink.muted;
  return (
    <View aria-hidden className="flex-row items-center self-center">
      <Svg width={cableEnd} height={HEIGHT} fill="none">
        <Rect
          x={1}
          y={1}
          width={56}
          height={HEIGHT - 2}
          rx={11}
          fill={colors.raised}
          stroke={ink}
          strokeWidth={1.5}
        />
        <Path
          d="M23 9h12M13 44l8 7-8 7M26 59h12"
          stroke={ink}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Line
          x1={cableStart}
          y1={cableY}
          x2={cableEnd}
          y2={cableY}
          stroke={colors.line.bright}
          strokeWidth={4}
        />
        <Rect
          x={58}
          y={cableY - 7}
          width={cableStart - 58}
          height={14}
          rx={3}
          fill={colors.field}
          stroke={ink}
        />
        {labelled && (
          <G fill={ink} fontFamily={fontFamilies.regular} fontSize={12}>
            <Text x={62} y={cableY - 14}>
              OTG
            </Text>
            <Text x={74} y={cableY + 22}>
              data cable
            </Text>
          </G>
        )}
      </Svg>
      <BoardDrawing pressed={[]} />
      {children}
    </View>
  );
}
