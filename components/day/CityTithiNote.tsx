import { Notice } from '@/components/ui/States';
import type { Day } from '@/core/day/day';
import { cityTithiLine } from '@/lib/day/words/city-tithi';
import { useFormat } from '@/lib/i18n/use-i18n';

export function CityTithiNote({ day }: { day: Day }) {
  const line = cityTithiLine(day, useFormat());
  return line ? <Notice icon="location-outline" message={line} /> : null;
}
