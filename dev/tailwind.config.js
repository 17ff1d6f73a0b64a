module.exports = {
  ...require('../tailwind.config'),
  content: { relative: true, files: ['../App.tsx', '../src/**/*.{ts,tsx}', './panel/**/*.tsx'] },
};
