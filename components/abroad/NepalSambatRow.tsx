import { DetailRow } from '@/components/ui/Rows';
import type { DayNumber } from '@/core/dates/types';
import { nepalSambat } from '@/core/almanac/panchanga/nepal-sambat';
import { abroadStrings } from '@/lib/abroad/strings';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

export function NepalSambatRow({ day }: { day: DayNumber }) {
  const t = useStrings(abroadStrings);
  const f = useFormat();
  const { year, name } = nepalSambat(useAlmanac().panchanga, day);
  return <DetailRow label={t.nepalSambat} value={f.number(year)} hint={f.name(name)} />;
}
