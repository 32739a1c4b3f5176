import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { KeptNotes } from '@/components/festivals/KeptNotes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { Day } from '@/core/day/day';
import { vaishnavasFastNextDay } from '@/core/day/festivals';
import type { KeptFestival } from '@/core/day/kept';
import { seasonOfFestival } from '@/core/day/seasons';
import { emblemOf } from '@/lib/art/festival-motif';
import { dayStrings } from '@/lib/day/strings';
import { elementWords } from '@/lib/day/words/elements';
import { lunarMonthWords } from '@/lib/day/words/tithi';
import { tithiTitle } from '@/lib/day/words/tithi-lines';
import { festivalStrings } from '@/lib/festivals/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useNowOn, useToday } from '@/lib/time/use-time';
import { DayMoon } from './DayMoon';
import { FestivalBell } from './FestivalBell';
import { HolidayPill } from './HolidayPill';
import { RunningTithi } from './RunningTithi';
import { useOpenFestival } from './use-open-festival';

const SKY = 'flex-row flex-wrap content-center items-center gap-x-2 gap-y-3 pl-5';

/** Heads a day that has no festival. */
export function TithiHero({ day }: { day: Day }) {
  const f = useFormat();
  const away = f.daysAway(day.number - useToday());
  const now = useNowOn(day.number);
  const month = lunarMonthWords(day, f);
  return (
    <HeroCard testID="hero" className={classes(SKY, 'min-h-[116px] py-4 pr-5')}>
      <View className="min-w-[7.5rem] flex-1 items-start">
        <Text variant="caption" tone="hero-soft">{`${away} · ${month.label} ${month.value}`}</Text>
        <Text variant="result" tone="white" level={2}>
          {tithiTitle(day, f)}
        </Text>
        <Text variant="caption" tone="hero-soft">
          {elementWords(day, 'tithi', f, { now }).details?.join(', ')}
        </Text>
        <RunningTithi day={day} tone="white" />
        <HolidayPill day={day} />
      </View>
      <DayMoon day={day} size={60} halo />
    </HeroCard>
  );
}

interface FestivalProps {
  day: Day;
  kept: KeptFestival;
}

function FestivalFoot({ day, kept, onPress }: FestivalProps & { onPress(): void }) {
  const t = useStrings(festivalStrings);
  const { moreAbout } = useStrings(dayStrings);
  const f = useFormat();
  const { festival } = kept;
  return (
    <View className="-my-1.5 -mr-3 flex-row items-center pl-1">
      <Touch onPress={onPress} className="min-h-11 flex-1 flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <KeptNotes context={day} kept={kept} tone="gold" />
          {vaishnavasFastNextDay(day, festival) && (
            <Text variant="link" tone="white">
              {t.smartaDay}
            </Text>
          )}
          <Text variant="caption" tone="hero-soft">
            {festival.about ? f.name(festival.about) : moreAbout(f.name(festival.name))}
          </Text>
        </View>
        <Icon name="chevron-forward-outline" tone="hero-soft" size={16} />
      </Touch>
      <FestivalBell day={day} festival={festival} variant="quiet-on-hero" />
    </View>
  );
}

export function DayFestivalHero({ day, kept }: FestivalProps) {
  const f = useFormat();
  const away = f.daysAway(day.number - useToday());
  const openFestival = useOpenFestival();
  const { festival } = kept;
  const name = f.name(festival.name);
  const season = seasonOfFestival(day, festival.id)?.name;
  const emblem = emblemOf(festival);
  const motif = emblem === 'moon' ? undefined : emblem;
  // A garland on every small observance would leave the great days unnoticed.
  const toran = !!motif && (festival.rank === 'major' || motif !== 'kalash');
  return (
    <HeroCard
      testID="hero"
      sky={toran ? 'festival' : 'day'}
      toran={toran}
      className={classes(SKY, toran ? 'pb-2.5 pt-8' : 'min-h-[116px] py-3', motif ? 'pr-3' : 'pr-5')}
      foot={<FestivalFoot day={day} kept={kept} onPress={() => openFestival(kept)} />}
    >
      <View className="min-w-[7.5rem] flex-1 items-start">
        <Text variant={f.language === 'ne' ? 'screen' : 'title'} tone="white" level={2}>
          {name}
        </Text>
        <Text tone="hero-soft">
          {season && !name.includes(f.name(season)) ? `${f.name(season)} · ${away}` : away}
        </Text>
        <HolidayPill day={day} />
      </View>
      {motif ? <Medallion name={motif} size={104} halo /> : <DayMoon day={day} size={60} halo />}
    </HeroCard>
  );
}
