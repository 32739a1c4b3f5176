import { Chip } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import { View } from '@/components/ui/View';
import type { Person } from '@/core/family/person';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useFamily } from '@/lib/family/use-family';
import { useStrings } from '@/lib/i18n/use-i18n';
import { usePreference, usePreferences } from '@/lib/karmakanda/preferences';

const SPEAKERS = { female: 'woman', male: 'man' } as const;

/** Fills in the sankalpa's name, gotra and speaker. It draws nothing until someone is saved. */
export function SankalpaPeople() {
  const t = useStrings(pickerStrings);
  const people = useFamily().members.map(({ person }) => person);
  const { update } = usePreferences();
  const chosen = usePreference('name');
  if (people.length === 0) return null;

  // Another person's gotra must not stay: it changes at marriage.
  const choose = ({ name, gotra = '', gender }: Person) =>
    update({ name, gotra, ...(gender && { speaker: SPEAKERS[gender] }) });

  return (
    <Labelled label={t.fromFamily}>
      <View role="radiogroup" aria-label={t.fromFamily} className="flex-row flex-wrap gap-1.5">
        {people.map((person) => (
          <Chip
            key={person.id}
            role="radio"
            label={person.name}
            selected={person.name === chosen}
            onPress={() => choose(person)}
          />
        ))}
      </View>
    </Labelled>
  );
}
