import { isoDate, isoTime } from '../../dates/iso';
import type { DayNumber } from '../../dates/types';
import { packClock } from '../../dates/zone';
import { cached } from '../columns/cached';
import type { AlmanacBase, Panchanga } from '../panchanga/types';
import { decodeDays, decodeList } from './columns';
import { CEREMONY_NAMES, windowReason } from './names';
import type { MuhuratsSection, PackedList } from './schema';
import {
  ceremonyOf,
  MARKED_RITES,
  type Ceremony,
  type Muhurat,
  type MuhuratDay,
  type Muhurats,
  type MuhuratWindow,
  type TimeWindow,
} from './types';

export function withElements(panchanga: Panchanga, window: TimeWindow): MuhuratWindow {
  const during = (series: 'nakshatra' | 'tithi') =>
    panchanga.during(series, window).map(({ number }) => number);
  const { start, end, lagnas } = window;
  return { start, end, lagnas, nakshatras: during('nakshatra'), tithis: during('tithi') };
}

function toMuhurat(
  { calendar, panchanga }: AlmanacBase,
  { rite, source }: PackedList,
  found: MuhuratDay,
): Muhurat {
  const windows = found.windows.map((window) => withElements(panchanga, window));
  const first = windows[0]!;
  const bsDate = isoDate(calendar.toBs(found.day));
  return {
    day: found.day,
    relaxed: found.relaxed,
    id: `${bsDate}-${rite}`,
    bsDate,
    ceremony: ceremonyOf(rite),
    startTime: isoTime(packClock(first.start).minute),
    endTime: isoTime(packClock(first.end).minute),
    note: `${CEREMONY_NAMES[rite].en}: ${windowReason(rite, first, 'en')}`,
    rite,
    standing: source ? 'published' : 'possible',
    windows,
  };
}

export function openMuhurats({ lists }: MuhuratsSection, base: AlmanacBase): Muhurats {
  const { calendar } = base;
  const firstDayOf = (list: PackedList) => calendar.year(list.year).firstDay;
  const publishedIn = cached((year: number) => lists.filter((list) => list.year === year && list.source));
  const daysOf = cached((list: PackedList) => decodeDays(list, firstDayOf(list)));
  const foundIn = cached((list: PackedList) => decodeList(list, firstDayOf(list)));
  const muhuratsOf = cached((list: PackedList) => foundIn(list).map((found) => toMuhurat(base, list, found)));

  const publishedAround = (day: DayNumber) =>
    calendar.hasDay(day) ? publishedIn(calendar.toBs(day).year) : [];
  const listsOf = (year: number, ceremony: Ceremony) =>
    lists.filter((list) => list.year === year && ceremonyOf(list.rite) === ceremony);
  const inOrder = (chosen: readonly PackedList[]) => chosen.flatMap(muhuratsOf).sort((a, b) => a.day - b.day);

  function onDay(chosen: readonly PackedList[], day: DayNumber): Muhurat[] {
    return chosen.flatMap((list) => {
      const index = daysOf(list).indexOf(day);
      return index < 0 ? [] : [toMuhurat(base, list, foundIn(list)[index]!)];
    });
  }

  return {
    on: (day) => onDay(publishedAround(day), day),
    find(day, rite) {
      const { year } = calendar.toBs(day);
      return onDay(
        lists.filter((list) => list.year === year && list.rite === rite),
        day,
      )[0];
    },
    published: (year, ceremony) => inOrder(listsOf(year, ceremony).filter((list) => list.source)),
    nextPublished(rite, from) {
      if (!calendar.hasDay(from)) return undefined;
      const { year } = calendar.toBs(from);
      const ofRite = [year, year + 1].flatMap(publishedIn).filter((list) => list.rite === rite);
      const [day] = ofRite
        .flatMap(daysOf)
        .filter((each) => each >= from)
        .sort((a, b) => a - b);
      return day === undefined ? undefined : onDay(ofRite, day)[0];
    },
    possible: (year, ceremony) => inOrder(listsOf(year, ceremony).filter((list) => !list.source)),
    sources: (year, ceremony) => listsOf(year, ceremony).flatMap((list) => list.source ?? []),
    isMarked: (day) =>
      publishedAround(day).some((list) => MARKED_RITES.includes(list.rite) && daysOf(list).includes(day)),
  };
}
