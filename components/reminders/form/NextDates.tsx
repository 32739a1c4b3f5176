import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { BsDate } from '@/core/dates/types';
import { isNepalZone, wallClock } from '@/core/dates/zone';
import { coming, ringOf } from '@/core/reminders/agenda';
import type { Settled } from '@/core/reminders/draft';
import { movedTo } from '@/core/reminders/moves';
import { isProvisional, SAME_YEAR_DAYS, type Occurrence } from '@/core/reminders/occurrences';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { joined, leadLabel } from '@/lib/reminders/wording';

import type { DraftProps } from './DraftDateField';

/** The next three dates, each of which a family can move, and when the first will ring. */
export function NextDates({ draft, onChange }: { draft: Settled } & Pick<DraftProps, 'onChange'>) {
  const t = useStrings(formStrings);
  const words = useStrings(reminderStrings);
  const f = useFormat();
  const present = usePresent();
  const { calendar } = present.almanac;
  const [moving, setMoving] = useState<Occurrence>();
  const [picking, setPicking] = useState(false);
  const [refused, setRefused] = useState(false);

  const dates = coming(draft, 3, present);
  const [first] = dates;
  if (!first) return <Notice message={draft.repeat === 'none' ? t.passed : words.noDate} />;

  const movable = ['yearlyBs', 'yearlyTithi', 'festival'].includes(draft.repeat);
  const provisional = ({ day }: Occurrence) => isProvisional(present.almanac, day);
  const hints = [movable && t.moveHint, dates.some(provisional) && t.provisionalNote].filter(Boolean);
  const ring = ringOf(draft, first.day, present);
  const ringTime = `${f.bs(wallClock(ring.at, f.zone).day)}, ${f.time(ring.at)}`;

  function pick(occurrence: Occurrence) {
    setMoving(occurrence);
    setRefused(false);
    setPicking(true);
  }

  function move(occurrence: Occurrence, to: BsDate) {
    const moves = movedTo(draft, occurrence, calendar.toDay(to), present);
    setRefused(!moves);
    if (moves) onChange({ moves });
  }

  return (
    <Section title={dates.length > 1 ? t.nextDates : t.nextDate}>
      <RowsCard>
        {dates.map((occurrence) => {
          const { day, sorha, festival, ruleDay = day } = occurrence;
          const note = joined(
            sorha && words.sorha,
            !movable && festival && f.name(festival.name),
            occurrence.move && t.movedFrom(f.bsShort(ruleDay)),
          );
          return (
            <View key={`${day}${sorha}`} className="flex-row items-center">
              <Row
                className="flex-1"
                title={f.bs(day)}
                detail={joined(
                  `${f.weekdayShort(day)}, ${f.ad(day)}`,
                  provisional(occurrence) && words.provisional,
                )}
                trailing={movable && <Icon name="create-outline" tone="brand" />}
                onPress={movable ? () => pick(occurrence) : undefined}
              >
                {note !== '' && (
                  <Text variant="caption" tone="saffron">
                    {note}
                  </Text>
                )}
              </Row>
              {occurrence.move && (
                <IconButton
                  icon="arrow-undo-outline"
                  label={t.putBack(f.bs(ruleDay))}
                  className="mr-1"
                  onPress={() => move(occurrence, calendar.toBs(ruleDay))}
                />
              )}
            </View>
          );
        })}
      </RowsCard>
      {refused && moving && (
        <Notice error message={t.tooFar(f.number(SAME_YEAR_DAYS), f.bs(moving.ruleDay ?? moving.day))} />
      )}
      {ring.leadPassed && (
        <Notice icon="time-outline" message={t.leadPassed(leadLabel(draft.leadMinutes, f))} />
      )}
      <Text variant="label" tone="brand">
        {t.rings(isNepalZone(f.zone) ? ringTime : `${ringTime} (${f.zoneLabel})`)}
      </Text>
      {hints.length > 0 && (
        <Text variant="caption" tone="soft">
          {hints.join(' ')}
        </Text>
      )}
      {moving && (
        <DateSheet
          visible={picking}
          mode="day"
          title={t.move}
          value={calendar.toBs(moving.day)}
          onDone={(to) => move(moving, to)}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
