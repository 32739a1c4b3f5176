import { router } from 'expo-router';
import { memo } from 'react';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { View } from '@/components/ui/View';
import { ERAS, type Era } from '@/core/dates/types';
import { yearLink } from '@/lib/calendar/months';
import { calendarStrings } from '@/lib/calendar/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useMonthActions, useShown } from './ShownMonth';

const Choices = memo(function Choices({ era }: { era: Era }) {
  const t = useStrings(calendarStrings);
  const f = useFormat();
  const { shown, turnTo } = useMonthActions();
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <View className="min-w-[8.5rem]">
        <Segments
          label={t.monthsOf}
          options={ERAS.map((value) => ({ value, label: f.era(value) }))}
          value={era}
          onChange={turnTo}
        />
      </View>
      <Button
        icon="apps-outline"
        label={t.wholeYear}
        onPress={() => router.navigate(`/year/${yearLink(shown())}`)}
      />
    </View>
  );
});

/** BS or AD months, and the way to the whole year. */
export const ViewChoices = () => <Choices era={useShown().month.era} />;
