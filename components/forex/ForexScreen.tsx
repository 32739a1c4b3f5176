import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { LastUpdated, NotDownloaded } from '@/components/query/DownloadStatus';
import { Screen, useContentStyle } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { ListsScrollView } from '@/components/ui/first-screenful';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { Notice, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { LatestRates } from '@/core/api/forex';
import { dayOfRates } from '@/core/forex/history';
import { useCurrencies } from '@/lib/forex/preferences';
import { forexStrings } from '@/lib/forex/strings';
import { useRates } from '@/lib/forex/use-forex';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { Downloaded } from '@/lib/query/use-download';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { useToday } from '@/lib/time/use-time';
import { Calculator } from './Calculator';
import { HistoryCard } from './HistoryCard';
import { RatesCard } from './RatesCard';

/** A long weekend can pass without a new table. */
const USUAL_AGE_DAYS = 3;

export function ForexScreen() {
  const { screens } = useStrings(commonStrings);
  const t = useStrings(forexStrings);
  const download = useRates();
  const { copy, busy, refresh } = download;

  return (
    <Screen
      kind="tool"
      title={screens.forex}
      scroll={!copy}
      action={
        copy && <IconButton label={t.refresh} icon="refresh-outline" disabled={busy} onPress={refresh} />
      }
    >
      {copy && <Rates table={copy.value} download={download} />}
      {!copy && busy && <Skeleton blocks={['h-64', 'mt-4 h-6 w-2/3', 'h-4 w-1/2', 'h-80']} />}
      {!copy && !busy && <NotDownloaded download={download} message={t.unavailable} />}
    </Screen>
  );
}

function Rates({ table, download }: { table: LatestRates; download: Downloaded<unknown> }) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const content = useContentStyle();
  const { rates, chosen, isPinned, choose, togglePin } = useCurrencies(table.rates);
  const day = dayOfRates(table.publishedOn);
  const age = useToday() - day;

  const scroller = useRef<ScrollView>(null);
  const still = useReducedMotion();
  const calculateWith = useCallback(
    (currency: string) => {
      choose(currency);
      scroller.current?.scrollTo({ y: 0, animated: !still });
    },
    [choose, still],
  );

  return (
    <ListsScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[content, { gap: 12 }]}
    >
      {age > USUAL_AGE_DAYS && <Notice icon="time-outline" message={t.aged(f.number(age))} />}
      <Calculator rates={rates} rate={chosen} onChoose={choose} />
      <HistoryCard currency={chosen.currency} publishedOn={table.publishedOn} />
      <View className="mt-2 px-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" level={2}>
            {t.ratesFor(f.bs(day))}
          </Text>
          <Text tone="soft">{f.ad(day)}</Text>
        </View>
        {table.previous && (
          <Text variant="caption" tone="soft">
            {t.movesSince(f.bs(dayOfRates(table.previous.publishedOn)))}
          </Text>
        )}
        <LastUpdated download={download} />
      </View>
      <RatesCard
        rates={rates}
        previous={table.previous}
        chosen={chosen}
        isPinned={isPinned}
        onChoose={calculateWith}
        onPin={togglePin}
      />
      <QuietBadge label={t.basis} notes={[t.source]} />
    </ListsScrollView>
  );
}
