import { memo } from 'react';
import { View } from 'react-native';
import { spokenLabel } from '@/components/ui/spoken-label';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { dayToAd } from '@/core/dates/gregorian';
import type { DayNumber } from '@/core/dates/types';
import { tithiName, tithiNameNumber } from '@/core/almanac/panchanga/names';
import { holidayLabel } from '@/lib/calendar/holiday-label';
import type { DayGlance } from '@/lib/calendar/month';
import { calendarStrings, SHORT_TITHIS } from '@/lib/calendar/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';

export const CELL = 'w-[14.28%] border-l border-t border-hairline';

export const MARKS = {
  holiday: 'h-[3px] bg-red',
  festival: 'h-1.5 w-1.5 rotate-45 bg-saffron',
  muhurat: 'h-1.5 w-1.5 rounded-full bg-green',
};

const Numeral = memo(function Numeral({ text, red }: { text: string; red: boolean }) {
  return (
    <Text variant="numeral" tone={red ? 'red' : 'ink'} className="-mb-1 md:text-numeral-wide">
      {text}
    </Text>
  );
});

interface DayCellProps {
  glance: DayGlance;
  bsDay: number;
  dayOff: boolean;
  muhurat: boolean;
  today: boolean;
  selected: boolean;
  roomy: boolean;
  /** Handed down, so that 32 cells do not each watch the settings. */
  f: Formatter;
  onPress(day: DayNumber): void;
}

export const DayCell = memo(function DayCell({
  glance,
  bsDay,
  dayOff,
  muhurat,
  today,
  selected,
  roomy,
  f,
  onPress,
}: DayCellProps) {
  const { day, holiday } = glance;
  const national = holiday === 'national';
  const tithi = f.name(tithiName(glance.tithi));
  const occasions = glance.occasions.map(f.name);
  const adDay = dayToAd(day).day;
  const shownTithi = f.language === 'en' && !roomy ? SHORT_TITHIS[tithiNameNumber(glance.tithi) - 1]! : tithi;
  const shownAd = adDay === 1 ? f.adShort(day) : f.number(adDay);
  const numeral = f.number(bsDay);
  const named = roomy ? occasions.slice(0, 2) : [];
  const label = [
    f.bs(day),
    f.weekday(day),
    f.ad(day),
    today && commonStrings[f.language].today,
    tithi,
    ...occasions,
    holidayLabel(glance, f),
    muhurat && calendarStrings[f.language].muhurat,
  ];
  const ground = national ? 'bg-red-wash' : today ? 'bg-brand-wash' : 'bg-card';

  return (
    <Touch
      aria-label={spokenLabel(label.filter(Boolean).join(', '), [shownTithi, numeral, shownAd, ...named])}
      onPress={() => onPress(day)}
      className={`${CELL} min-h-[77px] items-center pb-1.5 pt-1 md:min-h-[105px] ${ground}`}
    >
      <Text fit variant="cell" tone="soft" className="max-w-none">
        {shownTithi}
      </Text>
      <Numeral text={numeral} red={national || dayOff} />
      <Text variant="cell" tone="soft">
        {shownAd}
      </Text>
      {named.length > 0 && (
        <Text
          variant="cell"
          tone={national ? 'red' : 'saffron'}
          className="px-1.5 pb-1.5 text-center font-semibold"
        >
          {named.join('\n')}
        </Text>
      )}
      {(today || selected) && (
        <View className={`absolute inset-0 border-2 ${today ? 'border-brand' : 'border-saffron'}`} />
      )}
      {glance.festivals.length > 0 && <View className={`absolute bottom-1.5 left-1 ${MARKS.festival}`} />}
      {muhurat && <View className={`absolute bottom-1.5 right-1 ${MARKS.muhurat}`} />}
      {holiday && <View className={`absolute bottom-0 ${national ? 'w-full' : 'w-3'} ${MARKS.holiday}`} />}
    </Touch>
  );
});
