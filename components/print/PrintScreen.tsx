import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { Chip, Segments } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { isoMonth } from '@/core/dates/iso';
import { LANGUAGE_OPTIONS } from '@/core/text/language';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { readSelection, SUBJECTS, type Selection } from '@/lib/print/selection';
import { printStrings } from '@/lib/print/strings';
import { usePrintContext } from '@/lib/print/use-print-context';
import { useStartDay } from '@/lib/time/use-time';
import { DayOutput } from './DayOutput';
import { CalendarOutput, ListOutput, MonthOutput } from './Outputs';

const OUTPUTS = {
  calendar: { icon: 'calendar-outline', Output: CalendarOutput },
  panchanga: { icon: 'moon-outline', Output: MonthOutput },
  day: { icon: 'today-outline', Output: DayOutput },
  holidays: { icon: 'flag-outline', Output: ListOutput },
  festivals: { icon: 'flame-outline', Output: ListOutput },
  muhurats: { icon: 'sparkles-outline', Output: ListOutput },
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
  const context = usePrintContext(selection.language);
  const change = (part: Partial<Selection>) => putInLink({ ...selection, ...part });
  const { Output } = OUTPUTS[selection.what];
  return (
    <>
      <View role="radiogroup" aria-label={t.subject} className="flex-row flex-wrap gap-1.5">
        {SUBJECTS.map((what) => (
          <Chip
            key={what}
            role="radio"
            className="grow basis-[9.5rem] px-1"
            icon={OUTPUTS[what].icon}
            label={t.subjects[what].title}
            selected={what === selection.what}
            onPress={() => change({ what })}
          />
        ))}
      </View>
      <Text tone="soft">{t.subjects[selection.what].detail}</Text>
      <Segments
        label={t.language}
        options={LANGUAGE_OPTIONS}
        value={context.f.language}
        onChange={(language) => change({ language })}
      />
      <Output context={context} selection={selection} onChange={change} />
    </>
  );
}
