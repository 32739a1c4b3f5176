import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { View } from '@/components/ui/View';
import { rashiName } from '@/core/almanac/panchanga/names';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useFamily } from '@/lib/family/use-family';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** The least room that a chip takes, and the header above them. */
const LEAST = { width: 110, height: 50, above: 80 };

/** Picks a sign by a saved person. One whose rashi is in doubt has a chip for each that it may be. */
export function FamilySigns({ value, onChange }: { value: number; onChange(sign: number): void }) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const signs = useFamily().members.flatMap(({ person, star }) =>
    (star?.rashis ?? []).map((rashi) => ({ person, rashi })),
  );
  const chips = signs.map(({ person, rashi }) => (
    <Chip
      key={`${person.id}:${rashi}`}
      icon="person-outline"
      label={`${person.name} · ${f.name(rashiName(rashi))}`}
      selected={rashi === value}
      onPress={() => onChange(rashi)}
    />
  ));
  const inRow = Math.floor(useWindowDimensions().width / LEAST.width);
  const shown = useFirstScreenful(chips, LEAST.above, () => LEAST.height / inRow);
  if (signs.length === 0) return null;
  return (
    <View role="group" aria-label={t.fromFamily} className="flex-row flex-wrap gap-1.5">
      {shown}
    </View>
  );
}
