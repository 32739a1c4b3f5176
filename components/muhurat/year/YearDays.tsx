import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { View } from '@/components/ui/View';
import { feedingMonthOn } from '@/core/almanac/muhurat/pasni';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { byMonth } from '@/lib/muhurat/selection';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import type { Party } from '@/lib/muhurat/use-party';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useLayout } from '@/lib/theme/use-theme';
import { AwaitingTown } from '../AwaitingTown';
import { MuhuratCard } from '../MuhuratCard';
import { YearCard } from './YearCard';

interface YearDaysProps {
  finder: Finder;
  party: Party;
  onShortlisted(): void;
  /** Asks the screen to bring this far down its content into view. */
  onReveal(top: number): void;
}

/** The least heights of a card, of a month's row, and of all else that lies above the cards. */
const LEAST = { card: 100, month: 44, above: 280 };

function Cards({ monthCount, children }: { monthCount: number; children: ReactElement[] }) {
  const inRow = useLayout().isTablet ? 2 : 1;
  const cards = useFirstScreenful(children, LEAST.above + monthCount * LEAST.month, () => LEAST.card / inRow);
  return <View className="-m-[5px] flex-row flex-wrap">{cards}</View>;
}

/** The year by month, then the cards of one month: at first, that of the next date. */
export function YearDays({ finder, party, onShortlisted, onReveal }: YearDaysProps) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const { days, passedCount, atVenue, weekendsOnly } = finder;
  const [chosen, choose] = useKeptState<number>(`muhurat.month.${finder.ceremony}.${finder.year}`);
  const yearCardFoot = useRef(0);
  const months = byMonth(days, calendar);
  const next = days[passedCount] ?? days[0]!;
  const { month, muhurats } =
    months.find((each) => each.month === chosen) ?? months.find((each) => each.muhurats.includes(next))!;
  const hasPassed = ({ day }: Muhurat) => day < next.day;
  const passedLast = [...muhurats.filter((each) => !hasPassed(each)), ...muhurats.filter(hasPassed)];
  const counted = finder.standing === 'possible' ? t.possibleDays : t.dates;

  function select(each: number) {
    choose(each);
    onReveal(yearCardFoot.current);
  }

  return (
    <>
      <View onLayout={({ nativeEvent: { layout } }) => (yearCardFoot.current = layout.y + layout.height)}>
        <YearCard finder={finder} months={months} selected={month} onSelect={select} />
      </View>
      <View className="-mt-3">
        <SectionHeading
          title={`${f.month('BS', month)} · ${counted(f.number(muhurats.length), muhurats.length === 1)}`}
          action={
            <Button
              role="checkbox"
              aria-checked={weekendsOnly}
              variant="quiet"
              icon={weekendsOnly ? 'checkmark-circle' : undefined}
              label={t.weekendsOnly}
              className="gap-1 border-0 px-0 pb-0"
              onPress={() => finder.setWeekendsOnly(!weekendsOnly)}
            />
          }
        />
        {atVenue ? (
          <Cards monthCount={months.length}>
            {passedLast.map((muhurat) => (
              <View key={muhurat.id} className="w-full p-[5px] md:w-1/2">
                <MuhuratCard
                  muhurat={atVenue(muhurat)}
                  monthOfLife={feedingMonthOn(party.feedingMonths ?? [], muhurat.day)?.nth}
                  hasPassed={hasPassed(muhurat)}
                  onShortlisted={onShortlisted}
                />
              </View>
            ))}
          </Cards>
        ) : (
          <AwaitingTown retry={finder.retry} />
        )}
      </View>
    </>
  );
}
