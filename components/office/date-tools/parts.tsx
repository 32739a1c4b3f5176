import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { DetailRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { DayNumber, Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** What the user has entered. The tools share it, so that changing tool loses nothing. */
export interface Entries {
  era: Era;
  birth?: DayNumber;
  ageOn: DayNumber;
  from: DayNumber;
  to?: DayNumber;
  count: string;
  direction: 1 | -1;
}

export interface ToolProps {
  entries: Entries;
  onChange(part: Partial<Entries>): void;
}

type DateEntry = 'birth' | 'ageOn' | 'from' | 'to';

/** A date field for each labelled entry, side by side where there is room. */
export function DateFields({
  entries,
  onChange,
  labels,
}: ToolProps & { labels: Partial<Record<DateEntry, string>> }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(labels).map(([name, label]) => (
        <DateField
          key={name}
          className="max-w-full grow basis-56"
          label={label}
          era={entries.era}
          value={entries[name as DateEntry]}
          onChange={(day) => onChange({ [name]: day })}
        />
      ))}
    </View>
  );
}

interface AnswerProps {
  label: string;
  value: string;
  hint?: string;
  /** The days that the answer rests on, to say where their year's month table is not settled. */
  days: readonly (DayNumber | undefined)[];
  children?: ReactNode;
}

/** A tool's result in large type, above its DetailRows. */
export function Answer({ label, value, hint, days, children }: AnswerProps) {
  return (
    <>
      <RowsCard>
        <View role="status" className="bg-brand-wash p-4">
          <Text variant="caption" tone="soft">
            {label}
          </Text>
          <Text variant="result" tone="brand">
            {value}
          </Text>
          {!!hint && <Text tone="soft">{hint}</Text>}
        </View>
        {children}
      </RowsCard>
      <Doubts days={days} />
    </>
  );
}

export function Doubts({ days }: Pick<AnswerProps, 'days'>) {
  const { doubts } = useStrings(dateToolStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const years = new Set(days.flatMap((day) => (day === undefined ? [] : almanac.calendar.toBs(day).year)));
  return [...years].map((year) => {
    const { months } = almanac.status(year);
    return (
      months !== 'published' && (
        <Text key={year} variant="caption" tone="soft">
          {doubts[months](f.number(year))}
        </Text>
      )
    );
  });
}

export function DayRow({ label, day }: { label: string; day: DayNumber }) {
  const f = useFormat();
  return <DetailRow label={label} value={f.bs(day)} hint={`${f.weekday(day)}, ${f.ad(day)}`} />;
}
