const { spacing } = require('tailwindcss/defaultTheme');
const palette = require('./lib/theme/palette.json');
const typeScale = require('./lib/theme/type-scale.json');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([role, hex]) => [`--${role}`, hex]));

// NativeWind compiles this file once for each platform.
const onPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

// Space stays in points. Text follows a browser's text size by being in rem; a phone enlarges points by
// itself. In the grid and the tab bar it grows to 1.2× at most, and only as the screen is wider than 320.
const fixed = (size, line) => [`${size}px`, `${line}px`];
const scaling = onPhone ? fixed : (size, line) => [`${size / 16}rem`, `${line / 16}rem`];
const cap = (size) => `min(${size / 16}rem, clamp(${size}px, ${size / 3.2}vw, ${(size * 12) / 10}px))`;
const capped = onPhone ? fixed : (size, line) => [cap(size), cap(line)];

module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    screens: { md: '768px', lg: '1024px' },
    colors: {
      transparent: 'transparent',
      ...palette.fixed,
      ...mapValues(palette.light, (_, role) => `var(--${role})`),
    },
    spacing: mapValues(spacing, (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)),
    borderRadius: {
      none: '0px',
      sm: '2px',
      DEFAULT: '4px',
      md: '8px',
      lg: '12px',
      xl: '16px',
      '2xl': '24px',
      '3xl': '26px',
      full: '9999px',
    },
    // Weight is chosen by font file, so font-bold names a family here.
    fontWeight: {},
    fontFamily: {
      normal: ['NotoSansDevanagari_400Regular'],
      semibold: ['NotoSansDevanagari_600SemiBold'],
      bold: ['NotoSansDevanagari_700Bold'],
    },
    fontSize: mapValues(typeScale, (type) => (type.capped ? capped : scaling)(type.size, type.line)),
    // On phones the preset has a width of this name, which would rule all four sides of `border-hairline`.
    extend: { borderWidth: { hairline: undefined } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': { ...variables(palette.light), ...(onPhone && { fontSize: '16px' }) },
        '.dark:root': variables(palette.dark),
      }),
  ],
};
