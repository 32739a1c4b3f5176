import { useLocalSearchParams } from 'expo-router';
import { SeasonCards } from '@/components/calendar/SeasonCards';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { FurtherDown, ROW_HEIGHT } from '@/components/ui/first-screenful';
import { Text } from '@/components/ui/Text';
import type { Festival } from '@/core/almanac/festivals/types';
import { dayAt } from '@/core/day/day';
import { vaishnavasFastNextDay } from '@/core/day/festivals';
import { seasonIn, seasonOfFestival } from '@/core/day/seasons';
import { turnOf, turnsIn } from '@/core/festivals/turns';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { emblemOf } from '@/lib/art/festival-motif';
import { phaseAt } from '@/lib/art/moon';
import { useDayContext } from '@/lib/day/use-day';
import { useLinkedYear } from '@/lib/festival-pages/links';
import { pageStrings } from '@/lib/festival-pages/strings';
import { festivalFacts, festivalMessage, seasonCardWords } from '@/lib/festival-pages/words';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay, useToday } from '@/lib/time/use-time';
import { PageHero } from './PageHero';
import { Actions, MissingYear, PageBadge, Reading, Sait, ShareDates } from './parts';
import { OtherYears, TurnsOfYear } from './Turns';

/** The least heights of the sky with the buttons, and of the facts, the story or the season's card. */
const LEAST = { above: 345, card: 78 };

export function FestivalScreen() {
  const f = useFormat();
  const { calendar, festivals } = useAlmanac();
  const festival = festivals.byId(useLocalSearchParams<{ id: string }>().id);
  const year = useLinkedYear();
  if (!festival) return <NotFoundScreen />;
  if (year !== undefined && !calendar.hasYear(year)) return <MissingYear title={f.name(festival.name)} />;
  // Another year is another page, which opens at its top.
  return <FestivalPage key={`${festival.id} ${year}`} festival={festival} linkedYear={year} />;
}

function FestivalPage({ festival, linkedYear }: { festival: Festival; linkedYear?: number }) {
  const t = useStrings(pageStrings);
  const words = useStrings(festivalStrings);
  const f = useFormat();
  const context = useDayContext();
  const { calendar, panchanga } = context.almanac;
  const today = useToday();
  const startDay = useStartDay();
  const kept = turnOf(context, festival.id, startDay, linkedYear);
  const year = linkedYear ?? calendar.toBs(kept?.day ?? startDay).year;
  const turns = turnsIn(context, festival.id, year);
  const season = seasonOfFestival(context, festival.id);
  const run = season && seasonIn(context, season, year);
  const emblem = emblemOf(festival);
  const awaited = festival.dating === 'announced' && year >= calendar.toBs(startDay).year;
  const noDay = linkedYear === undefined ? words.noLaterDate : t.notIn(f.number(year));
  const smarta = kept && vaishnavasFastNextDay(dayAt(context, kept.day), festival);
  const underTurns =
    LEAST.above + [kept, festival.about, run].filter(Boolean).length * LEAST.card + turns.length * ROW_HEIGHT;

  return (
    <Screen
      title={f.name(festival.name)}
      action={kept && <ShareDates message={() => festivalMessage(context, kept, f)} />}
      hero={
        <PageHero
          name={f.name(festival.name)}
          countdown={kept && f.daysAway(kept.cityDay - today)}
          date={kept ? f.bs(kept.day) : awaited ? words.notAnnounced : noDay}
          adDate={kept && f.ad(kept.day)}
          art={
            emblem === 'moon' ? kept && { phase: phaseAt(panchanga, panchanga.sunrise(kept.day)) } : emblem
          }
          facts={kept && festivalFacts(context, kept, f)}
        />
      }
    >
      <Actions festival={festival} year={year} />
      {(festival.about || smarta) && (
        <Card className="gap-2">
          {festival.about && <Text>{f.name(festival.about)}</Text>}
          {smarta && <Text tone="soft">{words.smartaDay}</Text>}
        </Card>
      )}
      {kept && <Sait kept={kept} />}
      {run && <SeasonCards seasons={[seasonCardWords(context, run, f)]} />}
      <TurnsOfYear year={year} turns={turns} />
      <FurtherDown top={underTurns}>
        <Reading ids={[festival.id]} />
        <OtherYears id={festival.id} year={year} />
        <PageBadge year={year} days={kept ? [kept] : []} />
      </FurtherDown>
    </Screen>
  );
}
