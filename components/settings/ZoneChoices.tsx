import { useEffect, useRef, useState } from 'react';
import { SearchField } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { OptionRow } from '@/components/ui/Rows';
import { EmptyState, Notice } from '@/components/ui/States';
import { zoneName } from '@/core/places/zone-name';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useServices } from '@/lib/runtime/runtime';
import { DEVICE_ZONE } from '@/lib/runtime/settings';
import { settingsStrings } from '@/lib/settings/strings';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { findZones, knownName } from '@/lib/settings/zone-list';

export function ZoneChoices({ onChosen }: { onChosen(): void }) {
  const t = useStrings(settingsStrings);
  const f = useFormat();
  const { system } = useServices();
  const update = useUpdateSettings();
  const chosen = useSetting('timeZone');
  const located = useSetting('useLocation');
  const [query, setQuery] = useState('');
  const [state, setState] = useState<'locating' | 'refused' | 'unavailable' | 'unknownZone'>();
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function choose(zone: string, useLocation = false) {
    const timeZone = zone === DEVICE_ZONE ? zone : knownName(zone);
    if (!timeZone) return setState('unknownZone');
    void update({ timeZone, useLocation });
    onChosen();
  }

  async function locate() {
    setState('locating');
    const found = await system.locateZone();
    // A slow answer must not undo what the user chose in the meantime.
    if (!open.current) return;
    if (found.kind === 'found') return choose(found.zone, true);
    void update({ timeZone: DEVICE_ZONE, useLocation: false });
    setState(found.kind);
  }

  const automatic = (
    <>
      <OptionRow
        title={t.fromDevice}
        detail={f.name(zoneName(system.timeZone()))}
        selected={chosen === DEVICE_ZONE}
        onPress={() => choose(DEVICE_ZONE)}
      />
      <OptionRow
        title={t.fromLocation}
        detail={state === 'locating' ? t.locating : t.locationUse}
        selected={located}
        disabled={state === 'locating'}
        className="border-t border-hairline"
        onPress={locate}
      />
    </>
  );

  return (
    <>
      <SearchField label={t.searchZones} value={query} onChangeText={setQuery} />
      {state && state !== 'locating' && <Notice error message={t[state]} />}
      <OptionList
        label={t.timeZone}
        key={query}
        data={findZones(query)}
        ListHeaderComponent={query ? null : automatic}
        ListEmptyComponent={<EmptyState icon="globe-outline" message={t.noZone} />}
        renderItem={({ item: { zone, name, region } }) => (
          <OptionRow
            title={f.name(name)}
            detail={f.name(region)}
            selected={!located && zone === chosen && name.en === zoneName(zone).en}
            className="-mt-px border-t border-hairline"
            onPress={() => choose(zone)}
          />
        )}
      />
    </>
  );
}
