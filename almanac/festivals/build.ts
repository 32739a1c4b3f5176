import { addDays, type DayNumber } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import type { FestivalsSection } from '@/core/almanac/festivals/schema';
import { FESTIVAL_RANKS } from '@/core/almanac/festivals/types';
import { encodeFestivals } from '@/core/almanac/festivals/columns';
import type { Rule } from '@/core/almanac/observance/rule';
import { lunarYearsOf } from '@/core/almanac/observance/rule-days';
import type { Pack } from '@/core/almanac/pack/types';
import type { BuildContext } from '../context';
import { buildCitySaits } from './city-saits';
import { festivalDates } from './dates';
import { buildHolidays } from './holidays';
import { buildSeasons } from './seasons';
import { readAbout, readFestivals, readPublished, readShortNames } from './tables';

/** Tihar's first days fall just before the new moon, and would move with its last. */
const DAYS_BEFORE_NEW_MOON = 4;

function datingOf(root: Rule) {
  if (root.kind === 'announced') return 'announced';
  return root.kind === 'tithi' && root.month !== 'every' ? 'lunar' : undefined;
}

/** From the adhik month before a kshaya month to the end of the month after the next, until it is published. */
function unsettledStretches(context: BuildContext): FestivalsSection['unsettled'] {
  const { calendar, panchanga } = context;
  const months = lunarYearsOf(context).flatMap((year) => panchanga.lunarMonths(year));
  return months.flatMap((month, at) => {
    if (!month.kshaya || context.status(month.lunarYear).panchanga !== 'provisional') return [];
    const first = months.findLast(({ adhik }, other) => adhik && other < at) ?? month;
    const last = months.find((_, other) => other > at && months[other - 1]!.adhik);
    return {
      from: addDays(packClock(first.start).day, -DAYS_BEFORE_NEW_MOON),
      to: last ? packClock(last.end).day : calendar.lastDay,
    };
  });
}

function yearColumns(
  { calendar }: BuildContext,
  daysByFestival: readonly (readonly DayNumber[])[],
): string[] {
  const entries = daysByFestival.flatMap((days, place) => days.map((day) => ({ day, place })));
  const columns: string[] = [];
  for (let year = calendar.firstYear; year <= calendar.lastYear; year++) {
    const { firstDay, lastDay } = calendar.year(year);
    const own = entries.filter(({ day }) => day >= firstDay && day <= lastDay);
    columns.push(encodeFestivals(own, firstDay));
  }
  return columns;
}

export function buildFestivals(
  context: BuildContext,
): Pick<Pack, 'festivals' | 'holidays' | 'seasons' | 'citySaits'> {
  const festivals = readFestivals(context).sort(
    (a, b) => FESTIVAL_RANKS.indexOf(a.rank) - FESTIVAL_RANKS.indexOf(b.rank),
  );
  const about = readAbout(context, festivals);
  const shortNames = readShortNames(context, festivals);
  const published = readPublished(context, festivals);
  const daysOf = festivalDates(context, festivals, published);
  return {
    festivals: {
      list: festivals.map((row) => ({
        id: row.id,
        name: { ne: row.name_ne, en: row.name_en },
        shortName: shortNames.get(row.id),
        rank: row.rank,
        about: about.get(row.id),
        alsoCalled: row.also_called,
        series: row.series,
        vaishnavaOf: row.when.kind === 'vaishnava' ? row.when.to : undefined,
        dating: datingOf(row.root),
        rule: row.when,
        nepalOnly: row.marks?.includes('Nepal only') || undefined,
        hasSait: row.marks?.includes('has sait') || undefined,
      })),
      years: yearColumns(
        context,
        festivals.map(({ id }) => daysOf(id)),
      ),
      saits: published.flatMap(({ festival, date, sait }) =>
        sait === undefined ? [] : { id: festival.id, day: date, minute: sait },
      ),
      unsettled: unsettledStretches(context),
    },
    holidays: buildHolidays(context, festivals, daysOf),
    seasons: buildSeasons(context, festivals),
    citySaits: buildCitySaits(context, festivals, daysOf),
  };
}
