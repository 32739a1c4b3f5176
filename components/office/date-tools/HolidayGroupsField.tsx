import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { PickerField } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { DEFAULT_REGION, regionOf, REGIONS, withScope } from '@/core/almanac/festivals/scopes';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useOffice } from '@/lib/office/calendar/use-office';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

export function HolidayGroupsField() {
  const t = useStrings(dateToolStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const all = useAlmanac().holidays.scopes();
  const {
    office: { scopes },
    update,
  } = useOffice();
  const choose = (id: string, on: boolean) =>
    update((now) => ({ scopes: on ? withScope(now.scopes, id) : now.scopes.filter((each) => each !== id) }));
  const [open, setOpen] = useState(false);
  const region = regionOf(scopes) ?? DEFAULT_REGION;
  const applies = (id: string) => [NATIONAL, region, ...scopes].includes(id);
  const close = () => setOpen(false);
  return (
    <>
      <PickerField
        label={t.scopes}
        value={all.flatMap(({ id, name }) => (applies(id) ? [f.name(name)] : [])).join(' · ')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t.scopes}
        onClose={close}
        footer={<Button variant="primary" label={common.done} onPress={close} />}
      >
        <Text tone="soft">{t.region}</Text>
        <ChoiceChips
          fill
          label={t.region}
          options={all
            .filter(({ id }) => REGIONS.includes(id))
            .map(({ id, name }) => ({ value: id, label: f.name(name) }))}
          value={region}
          onChange={(id) => void choose(id, true)}
        />
        <RowsCard>
          {all
            .filter(({ id }) => !REGIONS.includes(id))
            .map(({ id, name }) => (
              <SwitchRow
                key={id}
                title={f.name(name)}
                value={applies(id)}
                disabled={id === NATIONAL}
                onChange={(on) => void choose(id, on)}
              />
            ))}
        </RowsCard>
      </Sheet>
    </>
  );
}
