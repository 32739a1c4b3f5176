import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { RowsCard, Section } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { matchOf, MOST_GUNAS } from '@/core/family/match';
import type { Star } from '@/core/family/star';
import { birthStrings } from '@/lib/family/strings/birth';
import { matchStrings } from '@/lib/family/strings/match';
import { COMPARED, pointsWords } from '@/lib/family/words/match';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

interface MatchResultProps {
  by: 'birth' | 'name';
  bride: Star;
  groom: Star;
  names: string;
}

/** The total and its eight rows. It looks the same whatever the total, since it gives no verdict. */
export function MatchResult({ by, bride, groom, names }: MatchResultProps) {
  const t = useStrings(matchStrings);
  const { notCaste } = useStrings(birthStrings);
  const f = useFormat();
  const { total, rows, eased } = matchOf(groom, bride);
  const notes: Record<string, string> = {
    varna: notCaste,
    ...Object.fromEntries(eased.map((koota) => [koota, t.eased[koota]])),
  };
  return (
    <>
      <HeroCard testID="guna-total" className="gap-1 px-5 pb-2 pt-4">
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="max-w-full grow basis-[10rem]">
            <Text variant="link" tone="hero-soft">
              {t.by[by]}
            </Text>
            <Text variant={total.least < total.most ? 'result' : 'hero'} tone="white" level={2}>
              {t.outOf(pointsWords(total, f), f.number(MOST_GUNAS))}
            </Text>
            <Text variant="label" tone="white">
              {names}
            </Text>
          </View>
          <Medallion name="kalash" size={76} />
        </View>
        {total.least < total.most && (
          <Text variant="caption" tone="hero-soft">
            {t.inDoubt}
          </Text>
        )}
        <QuietBadge
          tone="on-hero"
          className="self-start"
          label={t.differ}
          notes={[t.notes.differ, t.notes.scale]}
        />
      </HeroCard>
      <Section title={t.rows}>
        <RowsCard testID="kootas">
          {rows.map(({ koota, points, outOf }) => (
            <Row
              key={koota}
              title={t.kootas[koota]}
              detail={`${COMPARED[koota](bride, f)} · ${COMPARED[koota](groom, f)}`}
              aside={
                <View className="min-w-[4rem] items-end gap-1">
                  <Text variant="link" tone="brand">
                    {t.outOf(pointsWords(points, f), f.number(outOf))}
                  </Text>
                  <Meter shape="bar" value={points.least} max={outOf} />
                </View>
              }
            >
              {notes[koota] && (
                <Text variant="small" tone="soft">
                  {notes[koota]}
                </Text>
              )}
            </Row>
          ))}
        </RowsCard>
      </Section>
    </>
  );
}
