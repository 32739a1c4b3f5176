import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips, Segments } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DEFAULT_REGION, regionOf, REGIONS, withScope } from '@/core/almanac/festivals/scopes';
import { NATIONAL, type HolidayScope } from '@/core/almanac/festivals/types';
import { withProvince } from '@/core/office/calendar/edit';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { holidayStrings } from '@/lib/festivals/holiday-words';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { officeStrings } from '@/lib/office/calendar/strings';
import { useOffice } from '@/lib/office/calendar/use-office';
import { withListed } from '@/lib/storage/record';

/** The region, province and groups whose holidays the office keeps. */
export function GroupChoices() {
  const t = useStrings(officeStrings);
  const { provincesPartial } = useStrings(holidayStrings);
  const f = useFormat();
  const all = useAlmanac().holidays.scopes();
  const { office, update } = useOffice();
  const provinces = all.filter((scope) => scope.province === scope.id);
  const province = provinces.find(({ id }) => office.scopes.includes(id))?.id;
  // A part of a province is offered once that province is chosen.
  const groups = all
    .filter((scope) => ![NATIONAL, ...REGIONS, scope.province].includes(scope.id))
    .filter((scope) => (scope.province ?? province) === province || office.scopes.includes(scope.id));
  const option = ({ id, name }: HolidayScope) => ({ value: id, label: f.name(name) });
  const choose = (id: string, on = true) =>
    void update(({ scopes }) => ({ scopes: on ? withScope(scopes, id) : withListed(scopes, [id], false) }));
  return (
    <>
      <Text variant="label">{t.region}</Text>
      <Segments
        label={t.region}
        options={all.filter(({ id }) => REGIONS.includes(id)).map(option)}
        value={regionOf(office.scopes) ?? DEFAULT_REGION}
        onChange={choose}
      />
      <Text variant="label">{t.province}</Text>
      <ChoiceChips
        label={t.province}
        options={[{ value: undefined, label: t.none }, ...provinces.map(option)]}
        value={province}
        onChange={(id) => void update(({ scopes }) => ({ scopes: withProvince(scopes, all, id) }))}
      />
      {province && (
        <Text variant="caption" tone="soft">
          {provincesPartial}
        </Text>
      )}
      <Text variant="label">{t.otherGroups}</Text>
      <RowsCard>
        {groups.map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={f.name(name)}
            value={office.scopes.includes(id)}
            onChange={(on) => choose(id, on)}
          />
        ))}
      </RowsCard>
    </>
  );
}
