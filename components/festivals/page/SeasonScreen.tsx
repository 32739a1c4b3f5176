import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { FurtherDown } from '@/components/ui/first-screenful';
import { nextSeason, seasonIn } from '@/core/day/seasons';
import { motifOf } from '@/lib/art/festival-motif';
import { useDayContext } from '@/lib/day/use-day';
import { useLinkedYear } from '@/lib/festival-pages/links';
import { seasonCountdown, seasonFacts, seasonMessage } from '@/lib/festival-pages/words';
import { spanWithYear } from '@/lib/calendar/spans';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';
import { DayByDay, footOfDays } from './DayByDay';
import { PageHero } from './PageHero';
import { Actions, MissingYear, PageBadge, Reading, Sait, ShareDates } from './parts';
import { OtherYears } from './Turns';

export function SeasonScreen() {
  const f = useFormat();
  const context = useDayContext();
  const { calendar, seasons } = context.almanac;
  const today = useToday();
  const { id } = useLocalSearchParams();
  const year = useLinkedYear();
  const season = seasons.find((each) => each.id === id);
  if (!season) return <NotFoundScreen />;
  const name = f.name(season.name);
  const run =
    year === undefined
      ? nextSeason(context, season, today)
      : calendar.hasYear(year) && seasonIn(context, season, year);
  if (!run) return <MissingYear title={name} />;

  return (
    <Screen
      key={`${season.id} ${run.year}`}
      title={name}
      action={<ShareDates message={() => seasonMessage(context, run, f)} />}
      hero={
        <PageHero
          name={name}
          countdown={seasonCountdown(run, today, f)}
          date={spanWithYear(calendar, 'BS', run, f)}
          adDate={spanWithYear(calendar, 'AD', run, f)}
          art={season.id === 'dashain' ? 'swing' : motifOf(season.id)}
          facts={seasonFacts(context, run, f)}
        />
      }
    >
      <Actions festival={run.main.festival} year={run.year} />
      <DayByDay run={run} />
      <FurtherDown top={footOfDays(run)}>
        <Sait kept={run.main} />
        <Reading ids={season.days.map(({ festival }) => festival)} />
        <OtherYears id={season.main} year={run.year} name={f.name(season.mainName)} />
        <PageBadge year={run.year} days={run.days} />
      </FurtherDown>
    </Screen>
  );
}
