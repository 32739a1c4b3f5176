import { useState } from 'react';
import type { HolidayScope } from '@/core/almanac/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { Sheet } from '../ui/Sheet';

interface ScopeFilterProps {
  /** Undefined for all scopes. */
  value: HolidayScope | undefined;
  className?: string;
  onChange(scope: HolidayScope | undefined): void;
}

export function ScopeFilter({ value, className, onChange }: ScopeFilterProps) {
  const t = useStrings(festivalStrings);
  const f = useFormat();
  const { holidays } = useAlmanac();
  const [open, setOpen] = useState(false);
  const labelOf = (scope?: HolidayScope) => (scope ? f.name(scope.name) : t.allScopes);
  return (
    <>
      <Button
        icon="funnel-outline"
        className={className}
        variant={value ? 'primary' : 'secondary'}
        label={labelOf(value)}
        aria-label={`${t.scope}: ${labelOf(value)}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t.scope} onClose={() => setOpen(false)}>
        <ChoiceChips
          label={t.scope}
          options={[undefined, ...holidays.scopes()].map((scope) => ({
            value: scope,
            label: labelOf(scope),
          }))}
          value={value}
          onChange={(scope) => {
            onChange(scope);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
