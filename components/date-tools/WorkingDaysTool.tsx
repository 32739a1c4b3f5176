import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/Field';
import { DetailRow, Row, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { workingDays } from '@/core/date-tools/working-days';
import type { DayNumber } from '@/core/dates/types';
import { NATIONAL, type Holiday } from '@/core/festivals/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/date-tools/strings';
import { useDuration } from '@/lib/date-tools/use-duration';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Answer, DateFields, type ToolProps } from './parts';

export function WorkingDaysTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const { from, to, scopes } = props.entries;
  return (
    <>
      <DateFields {...props} labels={{ from: t.from, to: t.to }} />
      <ScopesField {...props} />
      {to !== undefined && <Count from={from} to={to} scopes={scopes} />}
    </>
  );
}

function ScopesField({ entries: { scopes }, onChange }: ToolProps) {
  const t = useStrings(dateToolStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const all = useAlmanac().holidays.scopes();
  const [open, setOpen] = useState(false);
  const applies = (id: string) => id === NATIONAL || scopes.includes(id);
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
        <RowsCard>
          {all.map(({ id, name }) => (
            <SwitchRow
              key={id}
              title={f.name(name)}
              value={applies(id)}
              disabled={id === NATIONAL}
              onChange={(on) =>
                onChange({ scopes: on ? [...scopes, id] : scopes.filter((other) => other !== id) })
              }
            />
          ))}
        </RowsCard>
      </Sheet>
    </>
  );
}

function Count({ from, to, scopes }: { from: DayNumber; to: DayNumber; scopes: readonly string[] }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const duration = useDuration();
  const almanac = useAlmanac();
  const count = useMemo(() => workingDays(almanac, from, to, scopes), [almanac, from, to, scopes]);
  const names = (holidays: readonly Holiday[]) =>
    [...new Set(holidays.map(({ name }) => f.name(name)))].join(', ');
  const unknown = count.unknownYears.map(({ first, last }) => (first === last ? first : `${first}–${last}`));

  return (
    <>
      <Answer label={t.tools.working} value={duration({ days: count.working })} days={[from, to]}>
        <DetailRow label={t.total} value={f.number(count.total)} />
        <DetailRow label={t.weeklyOff} value={f.number(count.weeklyDaysOff)} />
        <DetailRow label={t.holidays} value={f.number(count.closures.length)} />
      </Answer>
      {unknown.length > 0 && <Notice message={t.unknown(f.digits(unknown.join(', ')))} />}
      {count.undated.map(({ year, holidays }) => (
        <Notice key={year} message={t.undated(f.number(year), names(holidays))} />
      ))}
      {count.closures.length > 0 && (
        <Section title={t.holidays}>
          <RowsCard>
            {count.closures.map(({ day, holidays }) => (
              <Row key={day} title={names(holidays)} detail={`${f.weekday(day)}, ${f.bs(day)}`} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
