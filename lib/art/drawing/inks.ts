import palette from '@/lib/theme/palette.json';

const { light, dark, fixed } = palette;

/** The drawings' colours, which are the same in both themes. */
export const INKS = {
  night: fixed.night,
  dusk: fixed['hero-top'],
  deepTeal: fixed['hero-card'],
  teal: light.brand,
  mist: dark.outline,
  cream: fixed['hero-soft'],
  paper: fixed.paper,
  white: fixed.white,
  gold: fixed.gold,
  marigold: dark.saffron,
  rust: light.saffron,
  red: fixed.vermilion,
  leaf: dark.green,
  darkLeaf: light.green,
};
