import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

interface LogoProps {
  size: number;
}

/** A chip with one pin pulled low: the boot pin. The same drawing as assets/brand/mark.svg. */
export function Logo({ size }: LogoProps): ReactElement {
  const ink = colors.ink.DEFAULT;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Rect x={15} y={5} width={34} height={34} rx={8} stroke={ink} strokeWidth={4.5} />
      <Path
        d="M7 16h8M7 28h8M49 16h8M49 28h8M32 22v27M21 50h22M27 58.5h10"
        stroke={ink}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle cx={32} cy={21} r={5.5} fill={ink} />
    </Svg>
  );
}
