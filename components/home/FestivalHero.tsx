import { router } from 'expo-router';
import { WideArt } from '@/components/art/Art';
import { HeroCard, HeroFacts } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { PresentMoon } from '@/components/day/DayMoon';
import { HolidayPill } from '@/components/day/HolidayPill';
import { useOpenFestival } from '@/components/day/use-open-festival';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import type { KeptFestival } from '@/core/day/kept';
import { seasonOfFestival } from '@/core/day/seasons';
import { isSolemn, motifOf } from '@/lib/art/festival-motif';
import { kites } from '@/lib/art/festive';
import { bothDays } from '@/lib/day/words/both-days';
import { saitLines } from '@/lib/day/words/saits';
import { homeStrings } from '@/lib/home/strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { readerPath, textsForFestivals } from '@/lib/karmakanda/catalog';
import { DateCard } from './DateCard';

interface FestivalProps {
  day: Day;
  kept: KeptFestival;
}

/** Where it is kept today, if the two places differ; or else what is done on this day of its season. */
function subtitleOf({ day, kept }: FestivalProps, f: Formatter): string | undefined {
  const t = homeStrings[f.language];
  const { id } = kept.festival;
  const season = seasonOfFestival(day, id);
  const days = bothDays(day, kept, f);
  if (!days) return season?.days.find(({ festival }) => festival === id)?.words[f.language];
  const { place } = days.city.day === day.number ? days.city : days.nepal;
  return season?.main === id && kept.festival.hasSait
    ? t.isTodayIn(f.name(season.mainName), place)
    : t.keptTodayIn(place);
}

function Actions({ day, kept }: FestivalProps) {
  const t = useStrings(homeStrings);
  const openFestival = useOpenFestival();
  const { id } = kept.festival;
  const { year } = day.almanac.calendar.toBs(kept.day);
  const rite = textsForFestivals([id]).find(({ recitation }) => !recitation);
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isSolemn(id) && (
        <Button
          variant="gold"
          icon="paper-plane-outline"
          label={t.greet}
          className="grow px-2"
          onPress={() => router.navigate(`/greetings?festival=${id}&year=${year}`)}
        />
      )}
      <Button
        variant="on-hero"
        icon="book-outline"
        label={rite ? t.mantras : t.readMore}
        className="grow px-2"
        onPress={() => (rite ? router.navigate(readerPath(rite)) : openFestival(kept))}
      />
    </View>
  );
}

function Foot({ day, kept }: FestivalProps) {
  const f = useFormat();
  const days = bothDays(day, kept, f);
  const saits = saitLines(day, kept, f, day.number);
  const { about } = kept.festival;
  return (
    <>
      {days && (
        <HeroFacts
          facts={[days.city, days.nepal].map((each) => ({
            label: each.place,
            value: f.daysAway(each.day - day.number),
            hint: each.date,
            stressed: each.day === day.number,
          }))}
        />
      )}
      {saits.length > 0 && (
        <Text
          variant="label"
          tone={(kept.citySait ?? kept.sait) === undefined ? 'hero-soft' : 'gold'}
          className="text-center"
        >
          {saits.join('\n')}
        </Text>
      )}
      {about && !days && saits.length === 0 && (
        <Text variant="caption" tone="hero-soft" className="text-center">
          {f.name(about)}
        </Text>
      )}
      <Actions day={day} kept={kept} />
    </>
  );
}

/** A major festival leads Home, and the date moves to a card below. A day of mourning stays plain. */
export function FestivalHero({ day, kept }: FestivalProps) {
  const f = useFormat();
  const openFestival = useOpenFestival();
  const motif = motifOf(kept.festival.id);
  const subtitle = subtitleOf({ day, kept }, f);
  return (
    <View testID="hero" className="gap-3">
      <HeroCard
        sky={motif ? 'radiant' : 'day'}
        toran={!!motif}
        className="items-center px-3 pb-4 pt-9"
        onPress={() => openFestival(kept)}
        foot={<Foot day={day} kept={kept} />}
      >
        {motif === 'dashain' && <WideArt draw={kites} className="absolute inset-x-0 top-0" />}
        {motif ? <Medallion name={motif} size={132} halo /> : <PresentMoon day={day} size={54} halo />}
        <Text variant={motif ? 'hero' : 'result'} tone="white" className="pt-3 text-center">
          {f.name(kept.festival.name)}
        </Text>
        {!!subtitle && (
          <Text tone="hero-soft" className="text-center">
            {subtitle}
          </Text>
        )}
        <HolidayPill day={day} />
      </HeroCard>
      <DateCard day={day} />
    </View>
  );
}
