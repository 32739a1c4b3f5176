import { useMemo, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { OptionRow } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { presentZoneName } from '@/core/dates/zone';
import { KATHMANDU_ID } from '@/core/day/sun';
import { CITIES } from '@/core/places/list';
import type { City } from '@/core/places/types';
import { findCities, WORLD_CITIES } from '@/core/places/world';
import type { Language } from '@/core/text/language';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { placeStrings } from '@/lib/places/strings';

/** The chosen city, Kathmandu, the zone's cities and its country's, then the rest by name. */
function likeliestFirst(chosenId: string | undefined, zone: string, language: Language): City[] {
  const withId = (wanted?: string) => WORLD_CITIES.filter(({ id }) => id === wanted);
  const byName = [...CITIES].sort((a, b) => (a.name[language] < b.name[language] ? -1 : 1));
  const inZone = CITIES.filter((city) => city.zone === presentZoneName(zone));
  const inCountry = byName.filter(({ region }) => region.en === inZone[0]?.region.en);
  return [...new Set([...withId(chosenId), ...withId(KATHMANDU_ID), ...inZone, ...inCountry, ...byName])];
}

interface CityListProps {
  label: string;
  chosenId?: string;
  onChoose(city: City): void;
  /** Further choices, to stand above the cities that a query finds. */
  rowsAbove?(query: string): ReactElement | null;
}

/** A search field and the cities that it finds, for a tall sheet. It changes no setting. */
export function CityList({ label, chosenId, onChoose, rowsAbove }: CityListProps) {
  const t = useStrings(placeStrings);
  const f = useFormat();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const cities = useMemo(
    () => (query ? findCities(query) : likeliestFirst(chosenId, f.zone, f.language)),
    [query, chosenId, f],
  );
  const above = rowsAbove?.(query);
  return (
    <>
      <SearchField label={t.search} value={typed} onChangeText={setTyped} />
      {cities.length === 0 && !above ? (
        <EmptyState icon="location-outline" message={t.noCity} />
      ) : (
        <OptionList
          label={label}
          key={query}
          data={cities}
          ListHeaderComponent={above}
          renderItem={({ item: city }) => (
            <OptionRow
              title={f.name(city.name)}
              detail={city.region.en !== city.name.en && f.name(city.region)}
              selected={city.id === chosenId}
              className="-mt-px border-t border-hairline"
              onPress={() => onChoose(city)}
            />
          )}
        />
      )}
    </>
  );
}
