import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { isNepalZone, wallClock } from '@/core/dates/zone';
import { coming, ringOf } from '@/core/reminders/agenda';
import { isProvisional, type Occurrence } from '@/core/reminders/occurrences';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { joined, leadLabel } from '@/lib/reminders/wording';

import { MovableDate, type RuleProps } from './MovableDate';

/** The next three dates, each of which a family can move, and when the first will ring. */
export function NextDates({ rule, onChange }: RuleProps) {
  const t = useStrings(formStrings);
  const words = useStrings(reminderStrings);
  const f = useFormat();
  const present = usePresent();
  const once = rule.repeat === 'none';
  if (once && rule.silent) return null;

  const dates = coming(rule, 3, present);
  const [first] = dates;
  if (!first) return <Notice message={once ? t.passed : rule.until ? t.ended : words.noDate} />;

  const provisional = ({ day }: Occurrence) => isProvisional(present.almanac, day);
  const hints = [!once && t.moveHint, dates.some(provisional) && t.provisionalNote].filter(Boolean);
  const ring = ringOf(rule, first.day, present);
  const ringClock = wallClock(ring.at, f.zone);
  const ringTime = `${f.bs(ringClock.day)}, ${f.clockOnDate(ringClock.minute)}`;

  return (
    <Section title={dates.length > 1 ? t.nextDates : t.nextDate}>
      <RowsCard>
        {dates.map((occurrence) => {
          const { day, sorha, festival, ruleDay = day } = occurrence;
          const key = `${ruleDay}${sorha}`;
          const kind = sorha ? words.sorha : rule.repeat !== 'festival' && festival && f.name(festival.name);
          const row = {
            title: f.bs(day),
            detail: joined(
              `${f.weekdayShort(day)}, ${f.ad(day)}`,
              provisional(occurrence) && words.provisional,
            ),
            children: !!kind && (
              <Text variant="caption" tone="saffron">
                {kind}
              </Text>
            ),
          };
          return once ? (
            <Row key={key} {...row} />
          ) : (
            <MovableDate key={key} {...row} rule={rule} occurrence={occurrence} onChange={onChange} />
          );
        })}
      </RowsCard>
      {!rule.silent && ring.leadPassed && (
        <Notice icon="time-outline" message={t.leadPassed(leadLabel(rule.leadMinutes, f))} />
      )}
      {!rule.silent && (
        <Text variant="label" tone="brand">
          {t.rings(isNepalZone(f.zone) ? ringTime : `${ringTime} (${f.zoneLabel})`)}
        </Text>
      )}
      {hints.length > 0 && (
        <Text variant="caption" tone="soft">
          {hints.join(' ')}
        </Text>
      )}
    </Section>
  );
}
