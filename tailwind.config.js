const { spacing } = require('tailwindcss/defaultTheme');
const palette = require('./lib/theme/palette.json');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([role, hex]) => [`--${role}`, hex]));

// Text is in rem, so that it follows a browser's text size. Space, and text in the grid, stay in points.
const scaling = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];
const fixed = (size, line) => [`${size}px`, `${line}px`];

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
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    // Weight is chosen by font file, so font-bold names a family here.
    fontWeight: {},
    fontFamily: {
      normal: ['NotoSansDevanagari_400Regular'],
      semibold: ['NotoSansDevanagari_600SemiBold'],
      bold: ['NotoSansDevanagari_700Bold'],
    },
    fontSize: {
      hero: scaling(34, 50),
      result: scaling(24, 35),
      title: scaling(20, 30),
      heading: scaling(16, 24),
      body: scaling(14, 22),
      caption: scaling(12, 19),
      numeral: fixed(24, 35),
      'numeral-wide': fixed(30, 44),
      cell: fixed(11, 17),
    },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) }),
  ],
};
