import { useState } from 'react';
import { PickerField } from '@/components/ui/Field';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useSomeone } from '@/lib/family/use-family';
import { starLine } from '@/lib/family/words/star';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { WhoSheet, type WhoChoice } from './WhoSheet';

/** A field, such as "Bride", that holds a saved person, a rashi or a nwaran name. */
export function WhoField({ label, className, ...choice }: WhoChoice & { label: string; className?: string }) {
  const t = useStrings(pickerStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const someone = useSomeone(choice.value);
  const isNamed = someone?.person || someone?.star.basis === 'name';
  const line = someone && starLine(someone.star, f);
  return (
    <>
      <PickerField
        label={label}
        value={isNamed ? `${someone.name} · ${line}` : (line ?? t.choose)}
        className={className}
        onPress={() => setOpen(true)}
      />
      <WhoSheet visible={open} title={label} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}
