import { ChoiceChips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { MAX_NAME_LENGTH, type Clues } from '@/core/family/person';
import { starOf } from '@/core/family/star';
import { readName } from '@/core/family/syllables';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { pickerStrings } from '@/lib/family/strings/picker';
import { starLine, syllableWords } from '@/lib/family/words/star';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

type Named = Pick<Clues, 'nwaranName' | 'syllable'>;

/** "Chhr" may still become a name; anything longer without a syllable will not. */
const LONGEST_START = 4;

/** A nwaran name with the rashi that it gives, and a choice where its spelling leaves a doubt. */
export function NwaranNameField({ value, onChange }: { value: Named; onChange(value: Named): void }) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const { nwaranName = '', syllable } = value;
  const readings = readName(nwaranName);
  const star = starOf(useAlmanac(), { nwaranName, syllable });
  return (
    <>
      <Field
        label={t.nwaranName}
        value={nwaranName}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        hint={star ? starLine(star, f) : t.nwaranHint}
        error={!star && nwaranName.trim().length > LONGEST_START ? t.unreadableName : undefined}
        onChangeText={(typed) => onChange({ nwaranName: typed, syllable })}
      />
      {readings.length > 1 && (
        <Labelled label={t.whichSyllable}>
          <ChoiceChips
            label={t.whichSyllable}
            options={readings.map((each) => ({
              value: each.syllable.ne,
              label: syllableWords(each.syllable, f),
            }))}
            value={syllable}
            onChange={(chosen) => onChange({ nwaranName, syllable: chosen })}
          />
        </Labelled>
      )}
    </>
  );
}
