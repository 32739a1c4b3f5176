import { PrintButtons } from '@/components/print/OutputButtons';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DateBlock, FactTile, FactTiles } from '@/components/ui/Tiles';
import { stepName } from '@/core/reminders/days-of-year';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { createPrintContext } from '@/lib/print/page';
import { firstYearPrintout, firstYearText } from '@/lib/reminders/first-year/output';
import { scheduleOf } from '@/lib/reminders/first-year/schedule';
import { firstYearStrings } from '@/lib/reminders/first-year/strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { joined } from '@/lib/reminders/wording';
import { useShareText } from '@/lib/sharing/use-sharing';

import { MovableDate, type RuleProps } from '../form/MovableDate';

/** The year's rites by date, to move, share or print. */
export function Rites({ rule, onChange }: RuleProps) {
  const t = useStrings(firstYearStrings);
  const words = useStrings(reminderStrings);
  const { share } = useStrings(commonStrings);
  const f = useFormat();
  const context = useDayContext();
  const shareText = useShareText();
  const { tithi, lines, notes } = scheduleOf(rule, context, f);
  const barakhi = lines.find(({ step }) => step.kind === 'barakhi');
  return (
    <>
      <Card className="p-1.5">
        <FactTiles>
          <FactTile label={t.tithi} value={tithi} />
          {barakhi && (
            <FactTile
              label={barakhi.name}
              value={f.bs(barakhi.occurrence.day)}
              hint={f.ad(barakhi.occurrence.day)}
            />
          )}
        </FactTiles>
      </Card>
      <Text variant="caption" tone="soft">
        {t.moveHint}
      </Text>
      {[true, false].map((mourning) => (
        <Section key={`${mourning}`} title={mourning ? t.thirteenDays : t.throughTheYear}>
          <RowsCard inset="box">
            {lines
              .filter((line) => line.mourning === mourning)
              .map(({ occurrence, occurrence: { day }, step, name, about, provisional, ...line }) => (
                <MovableDate
                  key={stepName(step)}
                  rule={rule}
                  occurrence={occurrence}
                  onChange={onChange}
                  leading={<DateBlock day={day} />}
                  title={joined(name, about)}
                  detail={`${joined(`${f.weekdayShort(day)}, ${f.ad(day)}`, provisional && words.provisional)}\n${line.tithi}`}
                />
              ))}
          </RowsCard>
        </Section>
      ))}
      <Text variant="caption" tone="soft">
        {notes.join(' ')}
      </Text>
      <Button
        icon="share-social-outline"
        label={share}
        onPress={() => shareText(firstYearText(rule, context, f))}
      />
      <PrintButtons
        job={() =>
          firstYearPrintout(rule, createPrintContext({ almanac: context.almanac, city: context.city }, f))
        }
      />
    </>
  );
}
