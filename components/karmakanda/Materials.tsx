import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usePreference, usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { useToast } from '@/lib/runtime/runtime';
import { useShareText } from '@/lib/sharing/use-sharing';
import { withListed } from '@/lib/storage/record';
import { useReaderType, useReading } from './reading';

export function Materials() {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const type = useReaderType();
  const common = useStrings(commonStrings);
  const toast = useToast();
  const shareText = useShareText();
  const { id, title, materials } = useReading().text;
  const { update } = usePreferences();
  const ticks = usePreference('ticks');
  const ticked = materials.map(({ ne }) => ne).filter((name) => ticks[id]?.includes(name));
  const setTicked = (names: readonly string[], on: boolean) =>
    update((saved) => ({ ticks: { ...saved.ticks, [id]: withListed(saved.ticks[id] ?? [], names, on) } }));

  function clearTicks() {
    void setTicked(ticked, false);
    toast({
      message: t.ticksCleared,
      action: { label: common.undo, onPress: () => void setTicked(ticked, true) },
    });
  }

  /** What is still wanted comes first, so that whoever shops buys nothing twice. */
  function shareList() {
    const lines = (mark: string, isTicked: boolean) =>
      materials.filter(({ ne }) => ticked.includes(ne) === isTicked).map((each) => `${mark} ${f.name(each)}`);
    const atHand = ticked.length > 0 ? ['', `${t.alreadyHave}:`, ...lines('✓', true)] : [];
    void shareText([t.shoppingList(f.name(title)), ...lines('☐', false), ...atHand].join('\n'));
  }

  return (
    <View className="gap-2 pt-4">
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-1">
        <Text variant="title" level={2} className="grow" style={type.heading}>
          {t.materials}
        </Text>
        <Text tone="soft">{t.ready(f.number(ticked.length), f.number(materials.length))}</Text>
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
      <View className="flex-row flex-wrap gap-2">
        <Button icon="share-social-outline" label={t.shareList} className="grow" onPress={shareList} />
        {ticked.length > 0 && <Button label={t.clearTicks} className="grow" onPress={clearTicks} />}
      </View>
    </View>
  );
}
