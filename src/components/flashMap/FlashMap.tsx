import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { formatAddress, formatSize } from '@/base/format';
import { colors, fontFamilies, typeScale } from '@/theme';

import { placeFlags, type Flag } from './addressFlags';
import { scaleMap, type Span } from './mapScale';
import { describeMap, type MapRegion } from './regions';

export type { MapRegion } from './regions';

const [FONT_SIZE, ROW_HEIGHT] = typeScale.caption;
/** The font is monospaced, so text is measured by counting. */
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const TEXT_PADDING = 4;
const BAR = { y: ROW_HEIGHT + 3, height: 36 };
const BAR_BOTTOM = BAR.y + BAR.height;

const LOOKS = {
  normal: { fill: colors.silver.DEFAULT, stroke: colors.ground, ink: colors.ground },
  active: { fill: colors.good.DEFAULT, stroke: colors.ground, ink: colors.ground },
  problem: { fill: colors.bad.line, stroke: colors.bad.DEFAULT, ink: colors.ink.DEFAULT },
};

interface FlashMapProps {
  flashSizeBytes: number;
  regions: readonly MapRegion[];
}

/** The flash as a bar to scale, with each region's address. Overlaps and overruns are solid red. */
export function FlashMap({ flashSizeBytes, regions }: FlashMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describeMap(regions, flashSizeBytes)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ minHeight: BAR_BOTTOM }}
    >
      {width > 0 && <Drawing flashSizeBytes={flashSizeBytes} regions={regions} width={width} />}
    </View>
  );
}

function Drawing({
  flashSizeBytes,
  regions,
  width,
}: FlashMapProps & { width: number }): ReactElement {
  const { spanOf, conflicts } = scaleMap(regions, flashSizeBytes, width);
  const flash = spanOf({ offset: 0, sizeBytes: flashSizeBytes });
  const poles = new Map(regions.map((region) => [formatAddress(region.offset), spanOf(region).x]));
  const requests = [...poles].map(([text, pole]) => ({
    text,
    pole,
    width: text.length * CHARACTER_WIDTH + 2 * TEXT_PADDING,
  }));
  const flags = placeFlags(requests, width);
  const rowCount = Math.max(0, ...flags.map(({ row }) => row + 1));

  return (
    <Svg width={width} height={BAR_BOTTOM + rowCount * ROW_HEIGHT + TEXT_PADDING}>
      <Label x={0} y={FONT_SIZE} text="0" />
      <Label x={flash.width} y={FONT_SIZE} text={formatSize(flashSizeBytes)} anchor="end" />
      <Rect {...flash} {...BAR} rx={2} fill={colors.field} />
      {regions.map((region) => {
        const { fill, stroke } = LOOKS[region.tone ?? 'normal'];
        return (
          <Rect key={region.id} {...spanOf(region)} {...BAR} rx={2} fill={fill} stroke={stroke} />
        );
      })}
      {conflicts.map((span) => (
        <Rect key={span.x} {...span} {...BAR} fill={colors.bad.DEFAULT} />
      ))}
      {regions.map((region) => (
        <RegionName key={region.id} region={region} span={spanOf(region)} conflicts={conflicts} />
      ))}
      {flags.map((flag) => (
        <AddressFlag key={flag.text} flag={flag} />
      ))}
    </Svg>
  );
}

interface RegionNameProps {
  region: MapRegion;
  span: Span;
  conflicts: readonly Span[];
}

/** As much of the name as fits before the region ends or meets another. */
function RegionName({ region, span, conflicts }: RegionNameProps): ReactElement | null {
  const stops = conflicts.map(({ x }) => x - span.x).filter((distance) => distance >= 0);
  const room = Math.floor((Math.min(span.width, ...stops) - 2 * TEXT_PADDING) / CHARACTER_WIDTH);
  const letters = [...region.label];
  if (room < Math.min(4, letters.length)) return null;
  return (
    <Label
      x={span.x + TEXT_PADDING}
      y={BAR.y + BAR.height / 2 + FONT_SIZE / 3}
      text={letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : region.label}
      fill={LOOKS[region.tone ?? 'normal'].ink}
    />
  );
}

function AddressFlag({ flag: { text, pole, x, row } }: { flag: Flag }): ReactElement {
  const baseline = BAR_BOTTOM + (row + 1) * ROW_HEIGHT;
  const centre = pole + 0.5;
  return (
    <G>
      <Line x1={centre} x2={centre} y1={BAR_BOTTOM} y2={baseline} stroke={colors.line.bright} />
      <Label x={x + TEXT_PADDING} y={baseline} text={text} />
    </G>
  );
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
  fill?: string;
  anchor?: 'start' | 'end';
}

function Label({ text, fill = colors.ink.muted, anchor, ...position }: LabelProps): ReactElement {
  return (
    <SvgText
      {...position}
      fill={fill}
      textAnchor={anchor}
      fontFamily={fontFamilies.regular}
      fontSize={FONT_SIZE}
    >
      {text}
    </SvgText>
  );
}
