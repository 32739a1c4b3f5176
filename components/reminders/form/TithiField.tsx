import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChoiceChips } from '@/components/ui/Choices';
import { OptionGrid, sequence } from '@/components/ui/date-sheet/Grids';
import { PickerField } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { lunarMonthName, PAKSHA_NAMES, tithiName } from '@/core/almanac/panchanga/names';
import { toAmanta, toPurnimanta } from '@/core/almanac/panchanga/lunar-date';
import { fromTithiKey, toTithiKey, type LunarDate } from '@/core/reminders/tithi-key';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { monthlyTithiLabel, tithiLabel } from '@/lib/reminders/wording';

interface TithiFieldProps {
  value: string;
  /** It is for every month, so none is asked for. */
  monthly: boolean;
  onChange(tithiKey: string): void;
}

/** Names a tithi as a patro prints it: purnimanta month, paksha, tithi. */
export function TithiField({ value, monthly, onChange }: TithiFieldProps) {
  const t = useStrings(formStrings);
  const { done } = useStrings(commonStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const [key, setKey] = useState(value);

  const nameOf = monthly ? monthlyTithiLabel : tithiLabel;
  const amanta = fromTithiKey(key);
  const shown = { ...amanta, month: toPurnimanta(amanta.month, amanta.tithi, amanta.adhik) };
  const fortnight = shown.tithi > 15 ? 15 : 0;

  function change(part: Partial<LunarDate>) {
    const { month, tithi, adhik } = { ...shown, ...part };
    setKey(toTithiKey({ month: toAmanta(month, tithi, adhik), tithi, adhik }));
  }

  function begin() {
    setKey(value);
    setOpen(true);
  }

  function commit() {
    onChange(key);
    setOpen(false);
  }

  return (
    <>
      <PickerField label={t.tithi} value={nameOf(value, f)} icon="moon-outline" onPress={begin} />
      <Sheet
        visible={open}
        title={nameOf(key, f)}
        onClose={() => setOpen(false)}
        footer={<Button variant="primary" label={done} onPress={commit} />}
      >
        {!monthly && (
          <Labelled label={t.lunarMonth}>
            <OptionGrid
              label={t.lunarMonth}
              columns={3}
              options={sequence(1, 12).map((month) => ({
                value: month,
                label: f.name(lunarMonthName(month)),
              }))}
              value={shown.month}
              onChange={(month) => change({ month })}
            />
          </Labelled>
        )}
        <ChoiceChips
          fill
          label={t.paksha}
          options={[
            { value: 15, label: f.name(PAKSHA_NAMES.krishna) },
            { value: 0, label: f.name(PAKSHA_NAMES.shukla) },
          ]}
          value={fortnight}
          onChange={(next) => change({ tithi: shown.tithi - fortnight + next })}
        />
        <OptionGrid
          label={t.tithi}
          columns={3}
          options={sequence(fortnight + 1, fortnight + 15).map((tithi) => ({
            value: tithi,
            label: f.name(tithiName(tithi)),
          }))}
          value={shown.tithi}
          onChange={(tithi) => change({ tithi })}
        />
        {!monthly && (
          <Chip
            label={t.adhik}
            icon={shown.adhik ? 'checkbox-outline' : 'square-outline'}
            selected={shown.adhik}
            onPress={() => change({ adhik: !shown.adhik })}
          />
        )}
      </Sheet>
    </>
  );
}
