import { memo } from 'react';
import { View } from 'react-native';
import { spokenLabel } from '@/components/ui/spoken-label';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { dayToAd } from '@/core/dates/gregorian';
import type { DayNumber } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { mainFestivals } from '@/core/day/festivals';
import { dayOffOf, officeEntriesOf } from '@/core/day/holidays';
import { hasMuhuratMark } from '@/core/day/muhurats';
import { calendarStrings } from '@/lib/calendar/strings';
import { holidayLabel } from '@/lib/day/words/holidays';
import { occasionNames } from '@/lib/day/words/occasions';
import { tithiCellNames, tithiWords } from '@/lib/day/words/tithi';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';

export const CELL = 'w-[14.28%] border-l border-t border-hairline';

export const MARKS = {
  holiday: 'h-[3px] bg-red',
  // iOS dashes a border only when all four sides have one.
  expected: 'h-0.5 border border-dashed border-red',
  officeEvent: 'h-2 w-1.5 bg-brand',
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
  day: Day;
  today: boolean;
  selected: boolean;
  roomy: boolean;
  /** Handed down, so that 32 cells do not each watch the settings. */
  f: Formatter;
  onPress(day: DayNumber): void;
}

export const DayCell = memo(function DayCell({ day, today, selected, roomy, f, onPress }: DayCellProps) {
  const { number, date } = day;
  const { isOff, holiday, expected } = dayOffOf(day);
  const mine = holiday === 'mine';
  const officeDays = officeEntriesOf(day);
  const muhurat = hasMuhuratMark(day);
  const occasions = [...occasionNames(day, f), ...officeDays.map(({ name }) => name)];
  const [tithi, skippedTithi] = tithiCellNames(day, f, { narrow: !roomy });
  const adDay = dayToAd(number).day;
  const shownAd = adDay === 1 ? f.adShort(number) : f.number(adDay);
  const numeral = f.number(date.day);
  const named = roomy ? occasions.slice(0, 2) : [];
  const shown = [tithi, numeral, shownAd, ...(skippedTithi ? [skippedTithi] : []), ...named];
  const label = [
    f.date(date),
    f.weekday(number),
    f.ad(number),
    today && commonStrings[f.language].today,
    ...tithiWords(day, f).names,
    ...occasions,
    holidayLabel(day, f),
    muhurat && calendarStrings[f.language].muhurat,
  ];
  const wash = expected ? 'bg-card' : 'bg-red-wash';
  const ground = mine ? wash : today ? 'bg-brand-wash' : 'bg-card';

  return (
    <Touch
      aria-label={spokenLabel(label.filter(Boolean).join(', '), shown)}
      onPress={() => onPress(number)}
      className={`${CELL} min-h-[77px] items-center pb-1.5 pt-1 md:min-h-[105px] ${ground}`}
    >
      <Text fit variant="cell" tone="soft" className="max-w-none">
        {tithi}
      </Text>
      <Numeral text={numeral} red={isOff} />
      <Text variant="cell" tone="soft">
        {shownAd}
      </Text>
      {!!skippedTithi && (
        <Text fit variant="cell" tone="soft" className="max-w-none pb-1">
          {skippedTithi}
        </Text>
      )}
      {named.length > 0 && (
        <Text
          variant="cell"
          tone={mine ? 'red' : 'saffron'}
          className="px-1.5 pb-1.5 text-center font-semibold"
        >
          {named.join('\n')}
        </Text>
      )}
      {(today || selected) && (
        <View className={`absolute inset-0 border-2 ${today ? 'border-brand' : 'border-saffron'}`} />
      )}
      {mainFestivals(day).length > 0 && <View className={`absolute bottom-1.5 left-1 ${MARKS.festival}`} />}
      {muhurat && <View className={`absolute bottom-1.5 right-1 ${MARKS.muhurat}`} />}
      {holiday && (
        <View
          className={`absolute bottom-0 ${mine ? 'w-full' : 'w-3'} ${expected ? MARKS.expected : MARKS.holiday}`}
        />
      )}
      {officeDays.some(({ kind }) => kind === 'event') && (
        <View className={`absolute right-1 top-7 ${MARKS.officeEvent}`} />
      )}
    </Touch>
  );
});
