import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { spanBetween } from '@/core/dates/months';
import type { Birth } from '@/core/family/birth';
import { ELDER_YEARS, oldAgeRites } from '@/core/family/rites';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayStrings } from '@/lib/family/strings/days';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay } from '@/lib/time/use-time';

/** The ages of the jankus and the chaurasi, with the next one marked. It draws nothing for the young. */
export function ElderRites({ birth }: { birth: Birth }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const today = useStartDay();
  if (spanBetween(calendar, birth.day, today).years < ELDER_YEARS) return null;
  const rites = oldAgeRites(calendar, birth.day);
  const next = rites.find(({ day }) => day >= today)?.rite;
  return (
    <Section title={t.oldAge}>
      <RowsCard testID="old-age">
        {rites.map(({ rite, age: { years, months, days }, day }) => (
          <Row
            key={rite}
            title={t.rites[rite]}
            detail={
              rite === 'chaurasi' ? t.eightyFourth : t.age(f.number(years), f.number(months), f.number(days))
            }
            aside={f.bs(day)}
            className={rite === next ? 'bg-saffron-wash' : undefined}
          />
        ))}
      </RowsCard>
      <Text variant="caption" tone="soft">
        {t.aboutOldAge}
      </Text>
    </Section>
  );
}
