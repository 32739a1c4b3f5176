import { Row } from '@/components/ui/Rows';
import { DateBlock, Pill } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { daysOfEntry, OFFICE_KIND_NAMES, type OfficeEntry } from '@/core/day/office';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';

const TONES = { holiday: 'red', vacation: 'red', event: 'brand', working: 'saffron' } as const;

export function EntryRow({ entry, onPress }: { entry: OfficeEntry; onPress?: () => void }) {
  const f = useFormat();
  const days = daysOfEntry(useAlmanac().calendar, entry);
  const [first, last] = [days[0], days[days.length - 1]];
  if (first === undefined || last === undefined) return null;
  const tone = TONES[entry.kind];
  return (
    <Row
      leading={<DateBlock day={first} holiday={tone === 'red'} />}
      title={entry.name}
      detail={first === last ? `${f.weekday(first)}, ${f.bs(first)}` : `${f.bsShort(first)} – ${f.bs(last)}`}
      onPress={onPress}
    >
      <View className="mt-1 flex-row">
        <Pill tone={tone} label={f.name(OFFICE_KIND_NAMES[entry.kind])} />
      </View>
    </Row>
  );
}
