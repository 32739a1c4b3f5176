import { encodeList } from '@/core/almanac/muhurat/columns';
import type { MuhuratsSection, PackedList } from '@/core/almanac/muhurat/schema';
import { NAMED_CEREMONIES, RITES } from '@/core/almanac/muhurat/types';
import type { BuildContext } from '../context';
import * as cell from '../tables/cells';
import { readTable } from '../tables/table';
import { possibleDays } from './possible';
import { readPublishedLists } from './published';
import { bestWindows, judgeDay } from '@/core/muhurat/windows/windows';

export function buildMuhurats(context: BuildContext): MuhuratsSection {
  const { sources, calendar } = context;
  const lists = readPublishedLists(sources, calendar).map(({ year, rite, source, days }): PackedList => {
    const found = days.map((day) => bestWindows(day, judgeDay(context, rite, day)));
    return { year, rite, source, ...encodeList(found, calendar.year(year).firstDay) };
  });

  const years = readTable(sources, 'muhurat-possible-years.csv', {
    year: cell.integer(calendar.firstYear, calendar.lastYear),
  });
  for (const { year } of years) {
    for (const rite of NAMED_CEREMONIES) {
      if (lists.some((list) => list.year === year && list.rite === rite)) continue;
      lists.push({
        year,
        rite,
        ...encodeList(possibleDays(context, year, rite), calendar.year(year).firstDay),
      });
    }
  }
  return { lists: lists.sort((a, b) => a.year - b.year || RITES.indexOf(a.rite) - RITES.indexOf(b.rite)) };
}
