const { COLUMN_WIDTH, colors, fontFamilies, radii, typeScale } = require('./src/theme');

const px = (value) => `${value}px`;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    fontSize: mapValues(typeScale, (sizes) => sizes.map(px)),
    borderRadius: mapValues(radii, px),
    extend: { borderWidth: { hairline: px(1) }, maxWidth: { column: px(COLUMN_WIDTH) } },
  },
};
