import type { HolidayScope } from '@/core/almanac/festivals/types';
import type { DayContext } from '@/core/day/day';
import { coversProvince, type ListedDay } from '@/core/office/calendar/year';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { festivalStrings } from './strings';

export const holidayStrings = defineStrings({
  en: {
    provinces: 'Provinces',
    fromNotice: 'From the government’s notice',
    expectedList: 'Expected holidays',
    partialList: 'The province’s list is partial',
    provincesPartial:
      'The provinces’ lists are partial: they hold only days that the press reported, and none is projected. Check your province’s own notice.',
    about: 'About this list',
  },
  ne: {
    provinces: 'प्रदेश',
    fromNotice: 'सरकारी सूचनाअनुसार',
    expectedList: 'सम्भावित बिदा',
    partialList: 'प्रदेशको सूची अपूरो छ',
    provincesPartial:
      'प्रदेशका बिदाको सूची अपूरो छ: समाचारमा आएका दिन मात्र राखिएका छन्, अनुमान गरिएको छैन। आफ्नो प्रदेशको सूचना पनि हेर्नुहोस्।',
    about: 'यो सूचीबारे',
  },
});

/** The office's own names keep their digits as they were typed. */
export const listedName = ({ entry, name }: ListedDay, f: Formatter) => entry?.name ?? f.name(name);

/** Where a year's list comes from, and what it may lack. */
export function holidayListNotes(
  context: DayContext,
  year: number,
  scope: HolidayScope | undefined,
  f: Formatter,
) {
  const t = festivalStrings[f.language];
  const { festivals, holidays } = context.almanac;
  if (year < holidays.firstYear) return [t.beforeNotices(f.number(holidays.firstYear))];
  const issuer = holidays.source(year);
  const notes = [issuer ? t.source(f.name(issuer), f.number(year)) : t.noticeNotOut(f.number(year))];
  if (!issuer && festivals.inYear(year).some(({ unsettled }) => unsettled)) notes.push(t.unsettled);
  if (coversProvince(context, scope)) notes.push(holidayStrings[f.language].provincesPartial);
  return notes;
}
