import { Card, RowsCard, Section } from '@/components/ui/Card';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { OptionRow, Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { FactTile, FactTiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import type { Person } from '@/core/family/person';
import type { Profile } from '@/core/family/profile';
import { nakshatraOf, padaOf, quarterAt, rashiOf } from '@/core/family/quarters';
import type { FactWords } from '@/lib/day/words/fact';
import { savePerson } from '@/lib/family/save';
import { birthStrings } from '@/lib/family/strings/birth';
import type { Skies } from '@/lib/family/use-chart';
import { basisWords, birthFacts } from '@/lib/family/words/birth';
import { chinaLine } from '@/lib/family/words/star';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { cautionOf } from '@/lib/sources/status-text';

const tile = ({ label, value, details }: FactWords) => (
  <FactTile key={label} label={label} value={value} hint={details?.join('\n')} />
);

function SkyOptions({ person, skies }: { person: Person; skies: Skies }) {
  const t = useStrings(birthStrings);
  const f = useFormat();
  const runtime = useRuntime();
  return (
    <View role="radiogroup" aria-label={t.whichSky}>
      {(['patro', 'modern'] as const).map((sky) => {
        const quarter = quarterAt(skies[sky].moon);
        const modern = sky === 'modern' ? skies.modern : undefined;
        return (
          <OptionRow
            key={sky}
            title={chinaLine(
              { rashi: rashiOf(quarter), nakshatra: nakshatraOf(quarter), pada: padaOf(quarter) },
              f,
            )}
            detail={t.skies[sky]}
            selected={!modern === !person.birth?.modern}
            onPress={() => void savePerson(runtime, { ...person, birth: { ...person.birth!, modern } })}
          />
        );
      })}
    </View>
  );
}

/** The birth's panchanga and traits and, where the two Moons part, both of them. */
export function BirthFacts({ profile, skies, onEdit }: { profile: Profile; skies?: Skies; onEdit(): void }) {
  const t = useStrings(birthStrings);
  const f = useFormat();
  const { almanac, person, birth, moon } = profile;
  const facts = birthFacts(profile, f);
  // The tithi's name is long, so it has a row to itself.
  const wide = birth ? 1 : 0;
  const options = skies && <SkyOptions person={person} skies={skies} />;
  const caution = birth && cautionOf(almanac.status(almanac.calendar.toBs(birth.day).year), f);
  return (
    <Section
      title={t.title}
      action={
        <QuietBadge
          label={basisWords(profile, f)}
          title={t.about}
          notes={[birth && t.notes.sky, moon && t.notes.time, caution, t.notes.tradition]}
        >
          {options && <RowsCard>{options}</RowsCard>}
        </QuietBadge>
      }
    >
      <Card className="gap-1.5 p-1.5" testID="birth-facts">
        {wide > 0 && <FactTiles>{facts.slice(0, wide).map(tile)}</FactTiles>}
        <FactTiles>{facts.slice(wide).map(tile)}</FactTiles>
      </Card>
      {skies && quarterAt(skies.patro.moon) !== quarterAt(skies.modern.moon) && (
        <RowsCard>
          <View className="bg-saffron-wash px-4 pb-2 pt-3">
            <Text variant="row" level={3}>
              {t.whichSky}
            </Text>
            <Text variant="caption" tone="soft">
              {t.skiesDiffer}
            </Text>
          </View>
          {options}
          <Row
            title={person.rashi ? chinaLine(person, f) : t.neither}
            detail={!!person.rashi && t.overrules}
            onPress={onEdit}
          />
        </RowsCard>
      )}
    </Section>
  );
}
