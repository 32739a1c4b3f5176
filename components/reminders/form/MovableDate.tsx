import { useState, type ComponentProps } from 'react';

import { IconButton } from '@/components/ui/Button';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { DayNumber } from '@/core/dates/types';
import type { Settled } from '@/core/reminders/draft';
import { movedTo } from '@/core/reminders/moves';
import { SAME_YEAR_DAYS, type Occurrence } from '@/core/reminders/occurrences';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { usePresent } from '@/lib/reminders/use-reminders';

import type { DraftProps } from './DraftDateField';

export interface RuleProps extends Pick<DraftProps, 'onChange'> {
  rule: Settled;
}

type Props = RuleProps & { occurrence: Occurrence } & ComponentProps<typeof Row>;

/** A row for one of a rule's dates. A tap moves it to the day that the family's priest gives. */
export function MovableDate({ rule, occurrence, onChange, children, ...row }: Props) {
  const t = useStrings(formStrings);
  const f = useFormat();
  const present = usePresent();
  const { calendar } = present.almanac;
  // The sheet is made at the first tap, since the first year has thirty such rows.
  const [picking, setPicking] = useState<boolean>();
  const [refused, setRefused] = useState(false);
  const { day, ruleDay = day, step } = occurrence;

  function moveTo(to: DayNumber) {
    const moves = movedTo(rule, occurrence, to, present);
    setRefused(!moves);
    if (moves) onChange({ moves });
  }

  return (
    <>
      <View className="flex-row items-center">
        <Row
          {...row}
          className="flex-1"
          trailing={<Icon name="create-outline" tone="brand" />}
          onPress={() => setPicking(true)}
        >
          {children}
          {occurrence.move && (
            <Text variant="caption" tone="saffron">
              {t.movedFrom(f.bsShort(ruleDay))}
            </Text>
          )}
        </Row>
        {occurrence.move && (
          <IconButton
            icon="arrow-undo-outline"
            label={t.putBack(f.bs(ruleDay))}
            className="mr-1"
            onPress={() => moveTo(ruleDay)}
          />
        )}
      </View>
      {refused && (
        <View className="px-3 pb-3">
          <Notice
            error
            message={t[step ? 'riteTooFar' : 'tooFar'](f.number(SAME_YEAR_DAYS), f.bs(ruleDay))}
          />
        </View>
      )}
      {picking !== undefined && (
        <DateSheet
          visible={picking}
          mode="day"
          title={t.move}
          value={calendar.toBs(day)}
          onDone={(to) => moveTo(calendar.toDay(to))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
