import { useEffect, useRef, useState } from 'react';
import { OptionRow } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { mainCityOf } from '@/core/places/main-city';
import { zoneName } from '@/core/places/zone-name';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { choiceFromLocation, choosePlace, type PlaceChoice } from '@/lib/places/choose';
import { useChosenCity } from '@/lib/places/city';
import { placeStrings } from '@/lib/places/strings';
import { useRuntime } from '@/lib/runtime/runtime';
import { DEVICE_ZONE } from '@/lib/runtime/settings';
import { useSetting } from '@/lib/runtime/use-settings';
import { CityList } from './CityList';

const UTC = 'UTC';
const UTC_NAMES = ['utc', 'gmt', 'greenwich mean time', 'universal time', 'युटिसी', 'जिएमटी', 'ग्रिनविच'];
const asksForUtc = (query: string) =>
  query.length > 1 && UTC_NAMES.some((name) => name.startsWith(query.toLowerCase()));

export function PlaceChoices({ onChosen }: { onChosen(): void }) {
  const t = useStrings(placeStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const { system, clock } = runtime.services;
  const city = useChosenCity();
  const zone = useSetting('timeZone');
  const located = useSetting('useLocation');
  const [deviceCity] = useState(
    () => mainCityOf(system.timeZone(), clock.now())?.name ?? zoneName(system.timeZone()),
  );
  const [state, setState] = useState<'locating' | 'refused' | 'unavailable' | 'unknownZone'>();
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  const choose = (choice: PlaceChoice) =>
    choosePlace(runtime, choice) ? onChosen() : setState('unknownZone');

  async function locate() {
    setState('locating');
    const found = await system.locateZone();
    // A slow answer must not undo what the user chose in the meantime.
    if (!open.current) return;
    const choice = choiceFromLocation(runtime, found);
    if (found.kind === 'found') return choose(choice);
    choosePlace(runtime, choice);
    setState(found.kind);
  }

  const automatic = (
    <>
      <Text variant="caption" tone="soft" className="border-b border-hairline px-4 py-2.5">
        {t.use}
      </Text>
      <OptionRow
        title={t.fromDevice}
        detail={f.name(deviceCity)}
        selected={!city && zone === DEVICE_ZONE}
        onPress={() => choose({ zone: DEVICE_ZONE })}
      />
      <OptionRow
        title={t.fromLocation}
        detail={state === 'locating' ? t.locating : t.locationUse}
        selected={!city && located}
        disabled={state === 'locating'}
        className="border-t border-hairline"
        onPress={locate}
      />
    </>
  );
  const universal = (
    <OptionRow
      title={UTC}
      detail={t.universalTime}
      selected={!city && zone === UTC}
      onPress={() => choose({ zone: UTC })}
    />
  );

  return (
    <>
      {state && state !== 'locating' && <Notice error message={t[state]} />}
      <CityList
        label={t.title}
        chosenId={city?.id}
        onChoose={(chosen) => choose({ zone: chosen.zone, city: chosen })}
        rowsAbove={(query) => (!query ? automatic : asksForUtc(query) ? universal : null)}
      />
    </>
  );
}
