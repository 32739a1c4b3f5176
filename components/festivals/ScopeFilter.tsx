import { useState } from 'react';
import type { HolidayScope } from '@/core/almanac/festivals/types';
import { ALL_SCOPES, OFFICE_SCOPE } from '@/core/office/calendar/year';
import { useDayContext } from '@/lib/day/use-day';
import { holidayStrings } from '@/lib/festivals/holiday-words';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { ChoiceChips, PickerChip } from '../ui/Choices';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ScopeFilterProps {
  /** Undefined for all scopes. */
  value: HolidayScope | undefined;
  className?: string;
  /** Gives the choice as a link names it. */
  onChange(id: string): void;
}

export function ScopeFilter({ value, className, onChange }: ScopeFilterProps) {
  const t = useStrings(festivalStrings);
  const { provinces } = useStrings(holidayStrings);
  const f = useFormat();
  const { almanac, office } = useDayContext();
  const [open, setOpen] = useState(false);
  const scopes = almanac.holidays.scopes();
  const labelOf = (scope?: HolidayScope) => (scope ? f.name(scope.name) : t.allScopes);
  const chips = (label: string, listed: (HolidayScope | undefined)[]) => (
    <ChoiceChips
      label={label}
      options={listed.map((scope) => ({ value: scope?.id ?? ALL_SCOPES, label: labelOf(scope) }))}
      value={value?.id ?? ALL_SCOPES}
      onChange={(id) => {
        onChange(id);
        setOpen(false);
      }}
    />
  );
  return (
    <>
      <PickerChip
        icon="people-outline"
        className={className}
        selected={!!value}
        label={t.scope}
        value={labelOf(value)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t.scope} onClose={() => setOpen(false)}>
        {chips(t.scope, [
          ...(office ? [OFFICE_SCOPE] : []),
          undefined,
          ...scopes.filter(({ province }) => !province),
        ])}
        <Text variant="label" level={3}>
          {provinces}
        </Text>
        {chips(
          provinces,
          scopes.filter(({ province }) => province),
        )}
      </Sheet>
    </>
  );
}
