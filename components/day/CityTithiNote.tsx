import { Notice } from '@/components/ui/States';
import type { DayNumber } from '@/core/dates/types';
import { useCity } from '@/lib/abroad/city';
import { localTithiLine } from '@/lib/day/message';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';

export function LocalTithiNote({ day }: { day: DayNumber }) {
  const line = localTithiLine(useAlmanac().panchanga, useCity(), day, useFormat());
  return line ? <Notice icon="location-outline" message={line} /> : null;
}
