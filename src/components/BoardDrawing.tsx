import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { colors, fontFamilies } from '@/theme';

export type BoardButton = 'BOOT' | 'RESET';

const BUTTON_ROWS: Record<BoardButton, number> = { BOOT: 30, RESET: 62 };

interface BoardDrawingProps {
  pressed: readonly BoardButton[];
  width?: number;
}

/** A development board from above, with the buttons that are held down filled in. */
export function BoardDrawing({ pressed, width = 132 }: BoardDrawingProps): ReactElement {
  const outline = colors.line.bright;
  return (
    <Svg aria-hidden width={width} height={(width * 92) / 160} viewBox="0 0 160 92" fill="none">
      <Rect
        x={8}
        y={2}
        width={150}
        height={88}
        rx={8}
        fill={colors.raised}
        stroke={outline}
        strokeWidth={1.5}
      />
      {[10, 82].map((y) => (
        <Line
          key={y}
          x1={22}
          y1={y}
          x2={146}
          y2={y}
          stroke={outline}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 10.2"
        />
      ))}
      <Rect
        x={1}
        y={37}
        width={17}
        height={18}
        rx={3}
        fill={colors.field}
        stroke={colors.ink.muted}
      />
      <Rect x={100} y={26} width={34} height={40} rx={3} fill={colors.field} stroke={outline} />
      <Path d="M139 28h11v9h-8v9h8v9h-8v9h8" stroke={outline} strokeWidth={1.5} />
      {(['BOOT', 'RESET'] as const).map((button) => {
        const down = pressed.includes(button);
        const ink = down ? colors.ink.DEFAULT : colors.ink.muted;
        const y = BUTTON_ROWS[button];
        return (
          <G key={button}>
            {down && <Circle cx={35} cy={y} r={12} stroke={ink} strokeWidth={2} />}
            <Circle cx={35} cy={y} r={down ? 7 : 5} fill={down ? ink : 'none'} stroke={ink} />
            <Text
              x={52}
              y={y + 4.5}
              fontSize={13}
              fontFamily={down ? fontFamilies.strong : fontFamilies.regular}
              fill={ink}
            >
              {button}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
