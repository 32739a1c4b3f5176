import type { DayNumber } from '../../dates/types';
import { cached } from '../columns/cached';
import { fillList, fillYears, type Overlay } from '../panchanga/section';
import { decodeFestivals, decodeHolidays, encodeFestivals, encodeHolidays } from './columns';
import type { FestivalsSection, HolidaysSection } from './schema';
import { FESTIVAL_RANKS } from './types';

type Listed = readonly { id: string }[];

/** Turns an entry that points into `from` into one that points at the same item in `to`. */
function relisting(from: Listed, to: Listed) {
  const places = new Map(to.map(({ id }, place) => [id, place]));
  return <Entry extends { place: number }>(entry: Entry) => ({
    ...entry,
    place: places.get(from[entry.place]!.id)!,
  });
}

/** The bundled years that overlap a year, which are several where a correction has moved its ends. */
function bundledYearsOver(year: number, { calendar, bundled }: Overlay): number[] {
  const { firstDay, lastDay } = calendar.year(year);
  return [year - 1, year, year + 1].filter(
    (each) =>
      bundled.hasYear(each) &&
      bundled.year(each).firstDay <= lastDay &&
      bundled.year(each).lastDay >= firstDay,
  );
}

/** A pack dates its own festivals in its own years. The bundled pack dates all the rest. */
export function fillFestivals(
  own: FestivalsSection,
  bundled: FestivalsSection,
  overlay: Overlay,
): FestivalsSection {
  const { calendar } = overlay;
  const filled = fillList(own.list, bundled.list);
  const list = FESTIVAL_RANKS.flatMap((rank) => filled.filter((festival) => festival.rank === rank));
  const fromOwn = relisting(own.list, list);
  const fromBundled = relisting(bundled.list, list);
  const ownIds = new Set(own.list.map(({ id }) => id));
  const isBorrowed = (id: string, day: DayNumber) => !ownIds.has(id) || !overlay.own.hasDay(day);
  const isSameList = list.every(({ id }, place) => id === own.list[place]?.id);

  function column(index: number): string {
    const year = calendar.firstYear + index;
    const ownColumn = overlay.own.hasYear(year) ? own.years.at(year - overlay.own.firstYear) : undefined;
    if (isSameList && ownColumn !== undefined) return ownColumn;
    const { firstDay, lastDay } = calendar.year(year);
    const borrowed = bundledYearsOver(year, overlay)
      .flatMap((each) =>
        decodeFestivals(
          bundled.years.at(each - overlay.bundled.firstYear)!,
          overlay.bundled.year(each).firstDay,
        ),
      )
      .map(fromBundled)
      .filter(({ day, place }) => day >= firstDay && day <= lastDay && isBorrowed(list[place]!.id, day));
    return encodeFestivals(
      [...decodeFestivals(ownColumn ?? '', firstDay).map(fromOwn), ...borrowed],
      firstDay,
    );
  }

  return {
    ...bundled,
    ...own,
    list,
    years: { length: calendar.lastYear - calendar.firstYear + 1, at: cached(column) },
    saits: [...own.saits, ...bundled.saits.filter(({ id, day }) => isBorrowed(id, day))],
    unsettled: [...own.unsettled, ...bundled.unsettled.filter(({ from }) => !overlay.own.hasDay(from))],
  };
}

/** A pack has the last word on its own groups in its own years, so a holiday that it withdrew stays away. */
export function fillHolidays(
  own: HolidaysSection,
  bundled: HolidaysSection,
  overlay: Overlay,
): HolidaysSection {
  const list = fillList(own.list, bundled.list);
  const fromBundled = relisting(bundled.list, list);
  const ownScopes = new Set(own.scopes.map(({ id }) => id));

  function column(year: number): string {
    const days = overlay.calendar.year(year);
    const columnOf = ({ years }: HolidaysSection, wanted: number) =>
      years.find((row) => row.year === wanted)?.days ?? '';
    const borrowed = bundledYearsOver(year, overlay).flatMap((each) =>
      decodeHolidays(columnOf(bundled, each), overlay.bundled.year(each).firstDay)
        .filter(({ day }) =>
          day === undefined ? each === year : day >= days.firstDay && day <= days.lastDay,
        )
        .filter(({ place }) => !overlay.own.hasYear(year) || !ownScopes.has(bundled.list[place]!.scope))
        .map(fromBundled),
    );
    return encodeHolidays([...decodeHolidays(columnOf(own, year), days.firstDay), ...borrowed], days);
  }

  return {
    ...bundled,
    ...own,
    scopes: fillList(own.scopes, bundled.scopes),
    list,
    years: fillYears(own.years, bundled.years, overlay).map((row) =>
      Object.defineProperty({ ...row }, 'days', { get: () => column(row.year) }),
    ),
    weekends: [
      ...bundled.weekends.filter(({ from }) => from < (own.weekends[0]?.from ?? Infinity)),
      ...own.weekends,
    ],
  };
}
