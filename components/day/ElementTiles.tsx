import type { ReactNode } from 'react';
import { Term } from '@/components/patro/Term';
import { Card } from '@/components/ui/Card';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { FactTiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { dayStrings } from '@/lib/day/strings';
import { cityTithiLine } from '@/lib/day/words/city-tithi';
import { elementWords, varaWords } from '@/lib/day/words/elements';
import { inOneLine, type FactWords } from '@/lib/day/words/fact';
import { tileWords } from '@/lib/day/words/running';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useNowOn } from '@/lib/time/use-time';
import { DayMoon } from './DayMoon';
import { RunningTithi } from './RunningTithi';

interface TileProps extends FactWords {
  about: string;
  /** With a picture, it takes a whole row. */
  picture?: ReactNode;
  children?: ReactNode;
}

function Tile({ label, value, details, about, picture, children }: TileProps) {
  const f = useFormat();
  return (
    <Term
      term={{ label, about: f.digits(about) }}
      className={classes(
        'grow flex-row flex-wrap gap-2 rounded-lg bg-well px-3 py-2',
        picture ? 'basis-full items-center' : 'min-w-[8rem] basis-2/5',
      )}
    >
      <View className="min-w-[6.5rem] flex-1">
        <Text variant="caption" tone="soft">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" tone="soft">
          {details?.join(picture ? ', ' : '\n')}
        </Text>
        {children}
      </View>
      {picture}
    </Term>
  );
}

/** The five elements, each with its end. `withTithi` is false under a hero that already gives it. */
export function ElementTiles({ day, withTithi = true }: { day: Day; withTithi?: boolean }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const now = useNowOn(day.number);
  const inCity = cityTithiLine(day, f);
  return (
    <Card testID="elements" className="p-1.5">
      <FactTiles>
        {withTithi && (
          <Tile
            {...elementWords(day, 'tithi', f, { now })}
            about={t.about.tithi}
            picture={
              <LeadingBox round ground="night" size={50}>
                <DayMoon day={day} size={34} />
              </LeadingBox>
            }
          >
            <RunningTithi day={day} tone="brand" />
          </Tile>
        )}
        <Tile {...tileWords(day, 'nakshatra', f, now)} about={t.about.nakshatra} />
        <Tile {...tileWords(day, 'yoga', f, now)} about={t.about.yoga} />
        <Tile
          {...tileWords(day, 'karana', f, now)}
          about={`${t.about.karana}\n\n${inOneLine(elementWords(day, 'karana', f))}`}
        />
        <Tile {...varaWords(day, f)} details={[t.untilNextSunrise]} about={t.about.vara} />
      </FactTiles>
      {!!inCity && (
        <Text variant="caption" tone="soft" className="px-3 pb-1 pt-2">
          {inCity}
        </Text>
      )}
    </Card>
  );
}
