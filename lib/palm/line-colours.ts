import type { LineName } from '@/core/api/palm';
import palette from '@/lib/theme/palette.json';

/** Light colours in both themes: edged in `night`, they show on any skin. */
export const LINE_COLOURS: Record<LineName, string> = {
  heart: palette.dark.red,
  head: '#8fd0f5',
  life: palette.dark.green,
  fate: palette.fixed.gold,
};
