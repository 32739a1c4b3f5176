import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usePreference, usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { withListed } from '@/lib/storage/record';
import { useReaderType, useReading } from './reading';

export function Materials() {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const type = useReaderType();
  const { id, materials } = useReading().text;
  const { update } = usePreferences();
  const ticks = usePreference('ticks');
  const ticked = materials.map(({ ne }) => ne).filter((name) => ticks[id]?.includes(name));
  const setTicked = (names: readonly string[], on: boolean) =>
    update((saved) => ({ ticks: { ...saved.ticks, [id]: withListed(saved.ticks[id] ?? [], names, on) } }));
  return (
    <View className="gap-2 pt-6">
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-1">
        <Text variant="title" tone="brand" level={2} className="grow" style={type.heading}>
          {t.materials}
        </Text>
        <Text tone="soft">{t.ready(f.number(ticked.length), f.number(materials.length))}</Text>
        {ticked.length > 0 && (
          <IconButton icon="refresh-outline" label={t.clearTicks} onPress={() => setTicked(ticked, false)} />
        )}
      </View>
      <RowsCard>
        {materials.map((material) => {
          const checked = ticked.includes(material.ne);
          return (
            <Touch
              key={material.ne}
              role="checkbox"
              aria-checked={checked}
              onPress={() => setTicked([material.ne], !checked)}
              className="min-h-11 flex-row items-center gap-3 px-3 py-2"
            >
              <Icon
                name={checked ? 'checkbox' : 'square-outline'}
                tone={checked ? 'brand' : 'outline'}
                size={22}
              />
              <Text tone={checked ? 'soft' : 'ink'} className="flex-1" style={type.prose}>
                {f.name(material)}
              </Text>
            </Touch>
          );
        })}
      </RowsCard>
    </View>
  );
}
