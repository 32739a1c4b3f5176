import { memo, useCallback, useMemo } from 'react';
import { WideArt } from '@/components/art/Art';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { SPANS, trendOver, type Span, type Trend } from '@/core/forex/history';
import { rateChart } from '@/lib/forex/chart';
import { forexStrings } from '@/lib/forex/strings';
import { useRateHistory } from '@/lib/forex/use-forex';
import { priceWords } from '@/lib/forex/words';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useColours } from '@/lib/theme/use-theme';
import { Move } from './Move';

function Chart({ trend }: { trend: Trend }) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const { brand, hairline } = useColours();
  const draw = useCallback(
    (width: number) => rateChart(trend, width, { line: brand, rule: hairline }),
    [trend, brand, hairline],
  );
  const { first, last } = trend;
  const [low, high] = [priceWords(trend.low, f), priceWords(trend.high, f)];
  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={t.chart(priceWords(first.buy, f), priceWords(last.buy, f), low, high)}
        className="flex-row gap-2"
      >
        <WideArt draw={draw} className="flex-1" />
        <View className={low === high ? 'justify-center' : 'justify-between'}>
          {[...new Set([high, low])].map((price) => (
            <Text key={price} variant="caption" tone="soft">
              {price}
            </Text>
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {[first, last].map(({ day }) => (
          <Text key={day} variant="caption" tone="soft">
            {f.bs(day)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** One currency's buying rate, up to the table that was published on `publishedOn`. */
export const HistoryCard = memo(function HistoryCard({
  currency,
  publishedOn,
}: {
  currency: string;
  publishedOn: string;
}) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const [span, setSpan] = useKeptState<Span>('forex.span', 'month');
  const { copy, busy, problem, refresh } = useRateHistory(currency, publishedOn);
  const history = copy?.value;
  const trend = useMemo(() => history && trendOver(history, span), [history, span]);
  const drawn = trend && trend.points.length > 1 ? trend : undefined;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" level={2} className="shrink">
          {t.historyOf(history && history.unit > 1 ? `${currency} ${f.number(history.unit)}` : currency)}
        </Text>
        {drawn && <Move by={drawn.move} />}
      </View>
      {drawn && <Chart trend={drawn} />}
      {trend && !drawn && <Text tone="soft">{t.oneDay}</Text>}
      {trend && (
        <Segments
          label={t.span}
          options={SPANS.map((value) => ({ value, label: t.spans[value] }))}
          value={span}
          onChange={setSpan}
        />
      )}
      {!trend && busy && <Skeleton blocks={['h-36', 'h-11']} />}
      {!trend && !busy && (
        <Text tone="soft">{problem === 'offline' ? t.historyOffline : t.historyFailed}</Text>
      )}
      {!trend && !busy && problem !== 'offline' && (
        <Button variant="secondary" label={t.loadHistory} onPress={refresh} />
      )}
    </Card>
  );
});
