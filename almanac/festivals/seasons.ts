import type { SeasonsSection } from '@/core/almanac/festivals/seasons';
import type { BuildContext } from '../context';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats } from '../tables/table';
import { festivalOf, id, rowOf, type FestivalRow } from './tables';

export function buildSeasons({ sources }: BuildContext, festivals: readonly FestivalRow[]): SeasonsSection {
  const seasons = readTable(sources, 'festivals/seasons.csv', {
    id,
    name_en: cell.text,
    name_ne: cell.text,
    main: festivalOf(festivals),
    main_en: cell.text,
    main_ne: cell.text,
  });
  refuseRepeats(seasons, (row) => `The id ${row.id}`);
  const days = readTable(sources, 'festivals/season-days.csv', {
    season: rowOf(seasons, 'seasons.csv'),
    festival: festivalOf(festivals),
    words_en: cell.text,
    words_ne: cell.text,
    afterwards_en: cell.optional(cell.text),
    afterwards_ne: cell.optional(cell.text),
  });
  refuseRepeats(days, (row) => row.festival.id);

  function dayOf(row: (typeof days)[number]) {
    const { afterwards_en: en, afterwards_ne: ne } = row;
    if (!en !== !ne) refuse(row, 'The words for the days afterwards are needed in both languages.');
    return {
      festival: row.festival.id,
      words: { ne: row.words_ne, en: row.words_en },
      afterwards: en && ne ? { ne, en } : undefined,
    };
  }

  return seasons.map((season) => {
    const own = days.filter((row) => row.season === season);
    if (!own.some(({ festival }) => festival === season.main))
      refuse(season, `main: season-days.csv does not list ${season.main.id} for this season.`);
    return {
      id: season.id,
      name: { ne: season.name_ne, en: season.name_en },
      main: season.main.id,
      mainName: { ne: season.main_ne, en: season.main_en },
      days: own.map(dayOf),
    };
  });
}
