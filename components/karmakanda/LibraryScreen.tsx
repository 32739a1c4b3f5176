import { useEffect } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Section } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { HEADING_HEIGHT, ROW_HEIGHT, useFirstScreenful } from '@/components/ui/first-screenful';
import { EmptyState } from '@/components/ui/States';
import { GROUPS } from '@/core/karmakanda/groups';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { CATALOG } from '@/lib/karmakanda/catalog';
import { loadRoman } from '@/lib/karmakanda/load-roman';
import { usePreference, useRoman } from '@/lib/karmakanda/preferences';
import { findTexts } from '@/lib/karmakanda/search';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { Entries } from './Entries';
import { SwasthaniCard } from './swasthani/SwasthaniCard';
import { UnreviewedBadge } from './UnreviewedBadge';

/** The header, the search field and the badge. */
const LEAST_ABOVE = 150;

function Shelves() {
  const t = useStrings(karmakandaStrings);
  const ids = usePreference('favourites');
  const shelves = [
    { title: t.favourites, entries: CATALOG.filter(({ id }) => ids.includes(id)) },
    ...GROUPS.map((group) => ({
      title: t.groups[group],
      entries: CATALOG.filter((entry) => entry.group === group),
    })),
  ].filter(({ entries }) => entries.length > 0);
  const sections = shelves.map(({ title, entries }) => (
    <Section key={title} title={title}>
      <Entries entries={entries} />
    </Section>
  ));
  return (
    <>
      <UnreviewedBadge />
      <SwasthaniCard />
      {useFirstScreenful(
        sections,
        LEAST_ABOVE,
        (place) => HEADING_HEIGHT + ROW_HEIGHT * shelves[place]!.entries.length,
      )}
    </>
  );
}

function Matches({ query }: { query: string }) {
  const t = useStrings(karmakandaStrings);
  const matches = findTexts(query);
  return matches.length > 0 ? (
    <Entries entries={matches} />
  ) : (
    <EmptyState icon="search-outline" message={t.noMatch} />
  );
}

export function LibraryScreen() {
  const t = useStrings(karmakandaStrings);
  const { screens } = useStrings(commonStrings);
  const [query, setQuery] = useKeptState('karmakanda.query', '');
  const roman = useRoman();
  // Loaded while a text is being chosen. If that fails, the reader tries again and says so.
  useEffect(() => {
    if (roman) loadRoman().catch(() => undefined);
  }, [roman]);
  return (
    <Screen kind="tool" title={screens.karmakanda}>
      <SearchField label={t.search} value={query} onChangeText={setQuery} />
      {query.trim() ? <Matches query={query} /> : <Shelves />}
    </Screen>
  );
}
