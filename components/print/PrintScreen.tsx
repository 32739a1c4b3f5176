import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/Rows';
import { EmptyState } from '@/components/ui/States';
import { isoMonth } from '@/core/dates/iso';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { createPrintContext } from '@/lib/print/page';
import { readSelection, SUBJECTS, type Selection } from '@/lib/print/selection';
import { printStrings } from '@/lib/print/strings';
import { useStartDay } from '@/lib/time/use-time';
import { MonthOutput, YearOutput } from './Outputs';

const ICONS = {
  calendar: 'calendar-outline',
  panchanga: 'moon-outline',
  holidays: 'flag-outline',
  festivals: 'flame-outline',
  muhurats: 'sparkles-outline',
} as const;

const putInLink = ({ year, month, ...choices }: Selection) =>
  router.setParams({ ...choices, month: isoMonth(year, month), year: undefined });

export function PrintScreen() {
  const common = useStrings(commonStrings);
  const t = useStrings(printStrings);
  const { calendar } = useAlmanac();
  const params = useLocalSearchParams();
  const linked = readSelection(params, calendar, calendar.toBs(useStartDay()));
  return (
    <Screen title={common.screens.print} kind="tool">
      {typeof linked === 'string' ? (
        <EmptyState
          icon="print-outline"
          message={linked === 'bad-link' ? t.badLink : common.yearUnavailable}
          action={{ label: t.startOver, onPress: () => router.replace('/print') }}
        />
      ) : (
        <Chooser selection={linked} />
      )}
    </Screen>
  );
}

function Chooser({ selection }: { selection: Selection }) {
  const t = useStrings(printStrings);
  const f = useFormat();
  const dayContext = useDayContext();
  const context = useMemo(() => createPrintContext(dayContext, f), [dayContext, f]);
  const change = (part: Partial<Selection>) => putInLink({ ...selection, ...part });
  const Output = selection.what === 'calendar' || selection.what === 'panchanga' ? MonthOutput : YearOutput;
  return (
    <>
      <RowsCard role="radiogroup" aria-label={t.subject}>
        {SUBJECTS.map((what) => (
          <OptionRow
            key={what}
            icon={ICONS[what]}
            {...t.subjects[what]}
            selected={what === selection.what}
            onPress={() => change({ what })}
          />
        ))}
      </RowsCard>
      <Output context={context} selection={selection} onChange={change} />
    </>
  );
}
