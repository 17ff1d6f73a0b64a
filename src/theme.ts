/** Design tokens. Tailwind reads them too, so every class and every prop shares one value. */
export const colors = {
  ground: '#000000',
  raised: '#0C0D10',
  sheet: '#0E1116',
  tile: '#1B1D21',
  field: '#23262B',
  card: 'rgba(255, 255, 255, 0.04)',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.52)',
  line: {
    DEFAULT: 'rgba(255, 255, 255, 0.12)',
    strong: 'rgba(255, 255, 255, 0.18)',
    bright: 'rgba(255, 255, 255, 0.28)',
  },
  ink: { DEFAULT: '#F3F4F8', soft: '#D0D5DF', muted: 'rgba(232, 236, 244, 0.74)' },
  silver: { DEFAULT: '#B5BDCC', pressed: '#9CA5B7' },
  good: { DEFAULT: '#34C759', tint: 'rgba(52, 199, 89, 0.1)', line: 'rgba(52, 199, 89, 0.3)' },
  warn: {
    DEFAULT: '#F7D27E',
    tint: 'rgba(247, 210, 126, 0.08)',
    line: 'rgba(247, 210, 126, 0.26)',
  },
  bad: {
    DEFAULT: '#EF4444',
    // The plain red falls short of 4.5:1 on its own tint inside a sheet.
    text: '#F87171',
    tint: 'rgba(239, 68, 68, 0.12)',
    line: 'rgba(239, 68, 68, 0.32)',
  },
} as const;

export const fontFamilies = {
  regular: 'JetBrainsMono-Regular',
  strong: 'JetBrainsMono-Bold',
} as const;

/** Font size and line height. */
export const typeScale = {
  banner: [40, 48],
  title: [24, 30],
  heading: [17, 23],
  label: [15, 20],
  body: [14, 20],
  caption: [12, 17],
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

/** Padding between a screen's edge and its content. */
export const GUTTER = 16;

/** Width of the centred column on tablets and in landscape. */
export const COLUMN_WIDTH = 640;

export type StateTone = 'neutral' | 'good' | 'warn' | 'bad';
export type Tone = StateTone | 'soft' | 'muted' | 'inverse';

export const toneColors: Record<Tone, string> = {
  neutral: colors.ink.DEFAULT,
  soft: colors.ink.soft,
  muted: colors.ink.muted,
  inverse: colors.ground,
  good: colors.good.DEFAULT,
  warn: colors.warn.DEFAULT,
  bad: colors.bad.text,
};

/** Background and border classes for a surface that shows a state. */
export const toneSurfaces: Record<StateTone, string> = {
  neutral: 'border-line-strong bg-card',
  good: 'border-good-line bg-good-tint',
  warn: 'border-warn-line bg-warn-tint',
  bad: 'border-bad-line bg-bad-tint',
};
