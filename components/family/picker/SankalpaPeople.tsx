import { ChoiceChips } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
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
  const name = usePreference('name');
  if (people.length === 0) return null;
  return (
    <Labelled label={t.fromFamily}>
      <ChoiceChips
        label={t.fromFamily}
        options={people.map((person) => ({ value: person, label: person.name }))}
        value={people.find((person) => person.name === name)}
        // Another person's gotra must not stay: it changes at marriage.
        onChange={({ name, gotra = '', gender }) =>
          update({ name, gotra, ...(gender && { speaker: SPEAKERS[gender] }) })
        }
      />
    </Labelled>
  );
}
