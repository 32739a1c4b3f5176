import type { DayContext } from '@/core/day/day';
import type { Formatter } from '@/lib/i18n/formatter';

export const placeName = ({ city }: DayContext, f: Formatter) =>
  f.name(city?.name ?? { en: 'Kathmandu', ne: 'काठमाडौं' });
