/** Colours are places in the 256-colour terminal palette; null is the default. */
export interface AnsiStyle {
  readonly color: number | null;
  readonly background: number | null;
  readonly bold: boolean;
  readonly underline: boolean;
  readonly inverse: boolean;
}

export type Rgb = readonly [red: number, green: number, blue: number];

export const PLAIN: AnsiStyle = {
  color: null,
  background: null,
  bold: false,
  underline: false,
  inverse: false,
};

const CUBE_START = 16;
const GREYS_START = 232;
const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];

const CHANGES = new Map<number, Partial<AnsiStyle>>([
  [1, { bold: true }],
  [4, { underline: true }],
  [7, { inverse: true }],
  [22, { bold: false }],
  [24, { underline: false }],
  [27, { inverse: false }],
  [39, { color: null }],
  [49, { background: null }],
]);
for (let color = 0; color < 8; color++) {
  CHANGES.set(30 + color, { color });
  CHANGES.set(40 + color, { background: color });
  CHANGES.set(90 + color, { color: color + 8 });
  CHANGES.set(100 + color, { background: color + 8 });
}

/** Applies the parameters of one `ESC [ ... m`. Codes that it does not know change nothing. */
export function restyle(before: AnsiStyle, parameters: string): AnsiStyle {
  const codes = parameters.split(';').map(Number);
  let style = before;
  for (let code = codes.shift(); code !== undefined; code = codes.shift()) {
    if (code === 0) style = PLAIN;
    else if (code === 38) style = { ...style, color: takeColor(codes) };
    else if (code === 48) style = { ...style, background: takeColor(codes) };
    else if (CHANGES.has(code)) style = { ...style, ...CHANGES.get(code) };
  }
  return style;
}

/** The value of a palette entry past the 16 named ones, which the theme chooses. */
export function paletteRgb(color: number): Rgb {
  if (color >= GREYS_START) {
    const grey = 8 + 10 * (color - GREYS_START);
    return [grey, grey, grey];
  }
  const level = (weight: number): number =>
    CUBE_LEVELS[Math.floor((color - CUBE_START) / weight) % 6];
  return [level(36), level(6), level(1)];
}

/** Takes `5;index` or `2;red;green;blue` off the front of `codes`. */
function takeColor(codes: number[]): number | null {
  const count = codes.shift() === 2 ? 3 : 1;
  const values = codes.splice(0, count).filter((value) => value >= 0 && value <= 255);
  if (values.length < count) return null;
  if (count === 1) return values[0];
  return CUBE_START + values.reduce((place, value) => place * 6 + nearestCubeLevel(value), 0);
}

function nearestCubeLevel(value: number): number {
  return value < 48 ? 0 : Math.max(1, Math.round((value - 55) / 40));
}
