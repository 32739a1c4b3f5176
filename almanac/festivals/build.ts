import type { FestivalsSection, HolidaysSection } from '@/core/festivals/schema';
import type { BuildContext } from '../context';

export function buildFestivals(_context: BuildContext): {
  festivals: FestivalsSection;
  holidays: HolidaysSection;
} {
  return { festivals: {}, holidays: {} };
}
