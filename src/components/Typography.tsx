import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { fontFamilies, toneColors, typeScale, type Tone } from '@/theme';

function textStyle(size: keyof typeof typeScale, weight: keyof typeof fontFamilies): TextStyle {
  const [fontSize, lineHeight] = typeScale[size];
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const textStyles = {
  banner: textStyle('banner', 'strong'),
  title: textStyle('title', 'strong'),
  heading: textStyle('heading', 'strong'),
  label: textStyle('label', 'strong'),
  strong: textStyle('body', 'strong'),
  body: textStyle('body', 'regular'),
  caption: textStyle('caption', 'regular'),
  tag: textStyle('caption', 'strong'),
  eyebrow: { ...textStyle('caption', 'strong'), textTransform: 'uppercase', letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

export function Typography({
  variant = 'body',
  tone = 'neutral',
  style,
  ...rest
}: TypographyProps): ReactElement {
  return <Text {...rest} style={[textStyles[variant], { color: toneColors[tone] }, style]} />;
}
