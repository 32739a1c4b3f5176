import { router, useLocalSearchParams } from 'expo-router';
import { View } from '@/components/ui/View';
import { toLatinDigits } from '@/core/text/digits';
import { ALL_SCOPES, linkedScope } from '@/core/office/calendar/year';
import { useDayContext } from '@/lib/day/use-day';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';
import { ExportButton } from '../print/ExportButton';
import { Screen, useContentStyle } from '../shell/Screen';
import { YearStepper } from '../ui/date-sheet/DateControls';
import { EmptyState } from '../ui/States';
import { HolidayList } from './HolidayList';
import { HolidaysBadge } from './HolidaysBadge';
import { ScopeFilter } from './ScopeFilter';

const showYear = (year: number) => router.setParams({ year: `${year}` });
const showScope = (scope: string) => router.setParams({ scope });

export function HolidaysScreen() {
  const t = useStrings(festivalStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const context = useDayContext();
  const { calendar, holidays } = context.almanac;
  const content = useContentStyle();
  const params = useLocalSearchParams();
  const thisYear = calendar.toBs(useStartDay()).year;
  const year = params.year ? Number(toLatinDigits(`${params.year}`)) : thisYear;
  const scope = linkedScope(context, params.scope);
  const known = calendar.hasYear(year);
  const listed = known && year >= holidays.firstYear;

  return (
    <Screen
      title={common.screens.holidays}
      kind="tool"
      scroll={false}
      action={listed && <ExportButton list="holidays" year={year} scope={scope?.id ?? ALL_SCOPES} />}
    >
      {known && (
        <View style={[content, { paddingBottom: 0 }]}>
          <View className="flex-row flex-wrap gap-2">
            <YearStepper year={year} onChange={showYear} className="max-w-full grow-[100] basis-56" />
            {listed && <ScopeFilter className="grow" value={scope} onChange={showScope} />}
          </View>
          {listed && <HolidaysBadge year={year} scope={scope} />}
        </View>
      )}
      {listed ? (
        <HolidayList key={`${year} ${scope?.id}`} year={year} scope={scope} />
      ) : (
        <EmptyState
          icon="flag-outline"
          message={known ? t.beforeNotices(f.number(holidays.firstYear)) : common.yearUnavailable}
          action={{ label: t.showThisYear, onPress: () => showYear(thisYear) }}
        />
      )}
    </Screen>
  );
}
