import { useMemo, useState } from 'react';
import { SearchField } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { OptionRow } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { KATHMANDU_ID } from '@/core/day/sun';
import { CITIES, citiesOfZone, findCities } from '@/core/places/list';
import { cityChoiceOf, useCity } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';

export function CityChoices({ onChosen }: { onChosen(): void }) {
  const t = useStrings(placeStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const chosenId = useCity()?.id ?? KATHMANDU_ID;
  const [query, setQuery] = useState('');
  const inZone = useMemo(() => citiesOfZone(f.zone, runtime.services.clock.now()), [f.zone, runtime]);
  const kathmandu = CITIES.filter(({ id }) => id === KATHMANDU_ID);
  const chosen = CITIES.filter(({ id }) => id === chosenId);
  const inRegion = CITIES.filter(({ region }) => region.en === inZone[0]?.region.en);
  const byName = [...CITIES].sort((a, b) => (a.name[f.language] < b.name[f.language] ? -1 : 1));
  const cities = query.trim()
    ? findCities(query)
    : [...new Set([...inZone.slice(0, 1), ...chosen, ...kathmandu, ...inZone, ...inRegion, ...byName])];

  return (
    <>
      <Text variant="caption" tone="soft">
        {t.cityUse}
      </Text>
      <SearchField label={t.search} value={query} onChangeText={setQuery} />
      {cities.length === 0 ? (
        <EmptyState icon="location-outline" message={t.noCity} />
      ) : (
        <OptionList
          label={t.city}
          key={query}
          data={cities}
          renderItem={({ item: city, index }) => (
            <OptionRow
              title={city.id === KATHMANDU_ID ? t.kathmanduOnly : f.name(city.name)}
              detail={city.id === KATHMANDU_ID ? undefined : f.name(city.region)}
              selected={city.id === chosenId}
              className={index > 0 ? 'border-t border-hairline' : 'border-hairline'}
              onPress={() => {
                void cityChoiceOf(runtime).update({ city });
                onChosen();
              }}
            >
              {city === inZone[0] && (
                <Text variant="caption" tone="saffron">
                  {t.suggested}
                </Text>
              )}
            </OptionRow>
          )}
        />
      )}
    </>
  );
}
