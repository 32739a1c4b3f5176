import type { ReactNode } from 'react';
import { HeroCard } from '@/components/art/HeroCard';
import { RowsCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { DetailRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useYearDoubts, type Doubt } from '@/lib/office/date-tools/use-doubts';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** What the user has entered. The tools share it, so that changing tool loses nothing. */
export interface Entries {
  birth?: DayNumber;
  ageOn: DayNumber;
  from: DayNumber;
  to?: DayNumber;
  count: string;
  unit: 'days' | 'workingDays';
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
          value={entries[name as DateEntry]}
          onChange={(day) => onChange({ [name]: day })}
        />
      ))}
    </View>
  );
}

export interface AnswerProps {
  label: string;
  value: string;
  hint?: string;
  /** The days that the answer rests on, to say where their year's month table is not settled. */
  days: readonly (DayNumber | undefined)[];
  /** Other doubts, the weightiest first. */
  doubts?: readonly Doubt[];
  children?: ReactNode;
}

/** A tool's result in large type, above its DetailRows and one badge for all that it is unsure of. */
export function Answer({ label, value, hint, days, doubts = [], children }: AnswerProps) {
  const t = useStrings(dateToolStrings);
  const all = [...doubts, ...useYearDoubts(days)];
  return (
    <>
      <HeroCard className="px-5 py-4">
        <View role="status">
          <Text variant="label" tone="hero-soft">
            {label}
          </Text>
          <Text variant="result" tone="white">
            {value}
          </Text>
          {!!hint && <Text tone="hero-soft">{hint}</Text>}
        </View>
      </HeroCard>
      {all[0] && (
        <QuietBadge
          className="-my-2"
          label={all[0].label}
          title={t.aboutAnswer}
          notes={all.map(({ note }) => note)}
        />
      )}
      {children && <RowsCard>{children}</RowsCard>}
    </>
  );
}

export function DayRow({ label, day }: { label: string; day: DayNumber }) {
  const f = useFormat();
  return <DetailRow label={label} value={f.bs(day)} hint={`${f.weekday(day)}, ${f.ad(day)}`} />;
}
