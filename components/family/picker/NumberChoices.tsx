import { ChoiceChips } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import type { Bilingual } from '@/core/text/language';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

interface NumberChoicesProps {
  label: string;
  numbers: readonly number[];
  nameOf?(number: number): Bilingual;
  value: number | undefined;
  onChange(value: number | undefined): void;
}

/** One of some rashis, nakshatras or padas, or "Not known". */
export function NumberChoices({ label, numbers, nameOf, ...choice }: NumberChoicesProps) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const known = numbers.map((value) => ({ value, label: nameOf ? f.name(nameOf(value)) : f.number(value) }));
  return (
    <Labelled label={label}>
      <ChoiceChips label={label} options={[...known, { value: undefined, label: t.notKnown }]} {...choice} />
    </Labelled>
  );
}
