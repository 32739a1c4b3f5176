import { SourceBadge } from '@/components/sources/SourceBadge';
import type { Participant } from '@/core/muhurat/checks';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { inASeries } from '@/lib/muhurat/ranking-words';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import { useVenue } from '@/lib/muhurat/venue';
import { abroadNote, calculatedNote } from '@/lib/muhurat/wording';

/** The screen's one badge: who published the days, that their times are ours, and how they are ranked. */
export function ListBadge({ finder, people = [] }: { finder: Finder; people?: readonly Participant[] }) {
  const t = useStrings(muhuratStrings);
  const ranking = useStrings(rankingStrings);
  const venue = useVenue();
  const { ceremony, year, standing } = finder;
  const sources = useAlmanac().muhurats.sources(year, ceremony);
  const publishers = [...new Set(sources.map(({ publisher }) => publisher[venue.f.language]))];
  const notes = [
    standing === 'possible'
      ? t.possibleNote
      : t.publishedBy(t.meanings[ceremony], inASeries(publishers, ranking.and)),
    sources.some(({ partial }) => partial) && t.partial,
    calculatedNote(venue),
    abroadNote(venue),
    people.length > 0 && ranking.method,
    ...people.map(({ name, star }) => !star.nakshatra && ranking.noTara(name)),
  ];
  return <SourceBadge year={year} label={t.standings[standing]} notes={notes} />;
}
