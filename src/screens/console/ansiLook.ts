import type { TextStyle } from 'react-native';

import { type AnsiStyle, paletteRgb, type Rgb } from '@/console/ansi';
import { colors, fontFamilies } from '@/theme';

/** Black, red, green, yellow, blue, magenta, cyan and white; then their bright forms. */
const NAMED_COLORS = [
  0x000000, 0xf87171, 0x5fd07f, 0xf7d27e, 0x7aa7ff, 0xd998f0, 0x6ed3dd, 0xd0d5df, 0x8b929f,
  0xffa0a0, 0x8ff0a8, 0xffe9a8, 0xa8c6ff, 0xf0bfff, 0xa0f0f5, 0xffffff,
];
const BLACK = 0;
const WHITE = 7;

/** WCAG's least contrast for text. */
const MIN_CONTRAST = 4.5;

/** The board's colours, changed only where they could not be read. */
export function ansiLook(style: AnsiStyle): TextStyle {
  const ink = style.inverse ? (style.background ?? BLACK) : style.color;
  const paper = style.inverse ? (style.color ?? WHITE) : style.background;
  const look: TextStyle = {};
  if (paper !== null) {
    look.backgroundColor = css(rgbOf(paper));
    look.color = readableOn(rgbOf(paper), rgbOf(ink ?? WHITE));
  } else if (ink !== null) {
    look.color = readableOn(rgbOf(BLACK), rgbOf(ink));
  }
  if (style.bold) look.fontFamily = fontFamilies.strong;
  if (style.underline) look.textDecorationLine = 'underline';
  return look;
}

function rgbOf(color: number): Rgb {
  if (color >= NAMED_COLORS.length) return paletteRgb(color);
  const value = NAMED_COLORS[color];
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Lightens `ink` as far as it takes. Where even white falls short, black does not. */
function readableOn(paper: Rgb, ink: Rgb): string {
  for (const share of [0, 0.25, 0.5, 0.75, 1]) {
    const lighten = (channel: number): number => Math.round(channel + (255 - channel) * share);
    const lighter: Rgb = [lighten(ink[0]), lighten(ink[1]), lighten(ink[2])];
    const ratio = (luminance(lighter) + 0.05) / (luminance(paper) + 0.05);
    if (Math.max(ratio, 1 / ratio) >= MIN_CONTRAST) return css(lighter);
  }
  return colors.ground;
}

function luminance(rgb: Rgb): number {
  const [red, green, blue] = rgb.map((channel) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function css(rgb: Rgb): string {
  return `rgb(${rgb.join(', ')})`;
}
