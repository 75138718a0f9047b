const COLOR_TOKENS = [
  'background',
  'card',
  'control',
  'key',
  'modifierKey',
  'text',
  'mutedText',
  'accent',
  'onAccent',
  'success',
  'danger',
  'warning',
  'border',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  // Each Inter weight is its own font asset, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // ThemeProvider sets the variables.
      colors: Object.fromEntries(
        COLOR_TOKENS.map(token => [token, `var(--color-${token})`]),
      ),
      fontFamily: {
        regular: ['Inter-Regular'],
        medium: ['Inter-Medium'],
        semibold: ['Inter-SemiBold'],
        bold: ['Inter-Bold'],
      },
    },
  },
};
