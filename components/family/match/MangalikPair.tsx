import { useMemo } from 'react';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/family/person';
import { profileOf } from '@/core/family/profile';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { matchStrings } from '@/lib/family/strings/match';
import { periodStrings } from '@/lib/family/strings/periods';
import { useChart } from '@/lib/family/use-chart';
import { mangalikList } from '@/lib/family/words/periods';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Initial } from '../Initial';

function useMangalik(person: Person) {
  const almanac = useAlmanac();
  const f = useFormat();
  const { chart } = useChart(useMemo(() => profileOf(almanac, person), [almanac, person]));
  return chart && { name: person.name, ...mangalikList(chart, f) };
}

/** It draws nothing unless both have a chart. */
export function MangalikPair({ bride, groom }: Record<'bride' | 'groom', Person>) {
  const t = useStrings(periodStrings);
  const { bothMangalik } = useStrings(matchStrings);
  const hers = useMangalik(bride);
  const his = useMangalik(groom);
  if (!hers || !his) return null;
  return (
    <Section title={t.mangalik}>
      <RowsCard inset="box">
        {[hers, his].map(({ name, summary }, index) => (
          <Row key={index} leading={<Initial name={name} size={44} />} title={name} detail={summary} />
        ))}
      </RowsCard>
      <Text variant="caption" tone="soft">
        {hers.present && his.present ? bothMangalik : t.aboutMangalik}
      </Text>
    </Section>
  );
}
