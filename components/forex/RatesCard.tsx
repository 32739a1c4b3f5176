import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { Icon } from '@/components/ui/Icon';
import { spokenLabel } from '@/components/ui/spoken-label';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { Rate, RateTable } from '@/core/api/forex';
import { currencyName } from '@/core/forex/currencies';
import { moveSince } from '@/core/forex/history';
import { forexStrings } from '@/lib/forex/strings';
import { priceWords, signedPrice } from '@/lib/forex/words';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useFontScale } from '@/lib/theme/text-size';
import { classes } from '@/lib/theme/classes';
import { Move } from './Move';

interface RowActions {
  onChoose(currency: string): void;
  onPin(currency: string): void;
}

interface RatesCardProps extends RowActions {
  rates: readonly Rate[];
  previous?: RateTable;
  chosen: Rate;
  isPinned(rate: Rate): boolean;
}

/** The least heights of a row, and of the header, the calculator and the heading above them. */
const LEAST = { above: 560, row: 52 };

export function RatesCard({ rates, previous, chosen, isPinned, ...actions }: RatesCardProps) {
  const t = useStrings(forexStrings);
  const rows = rates.map((rate) => (
    <RateRow
      key={rate.currency}
      rate={rate}
      move={moveSince(previous, rate)}
      chosen={rate === chosen}
      pinned={isPinned(rate)}
      {...actions}
    />
  ));
  return (
    <Card className="overflow-hidden p-0">
      {/* Each row speaks its own column names. */}
      <View aria-hidden className="bg-well py-1 pl-11">
        <Columns figures={[t.unit, t.buy, t.sell]} variant="caption" tone="soft">
          <Text variant="caption" tone="soft">
            {t.currency}
          </Text>
        </Columns>
      </View>
      {useFirstScreenful(rows, LEAST.above, () => LEAST.row)}
    </Card>
  );
}

type RateRowProps = RowActions & { rate: Rate; move?: number; chosen: boolean; pinned: boolean };

const RateRow = memo(function RateRow({ rate, move, chosen, pinned, onChoose, onPin }: RateRowProps) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const { currency } = rate;
  const name = f.name(currencyName(currency));
  const [unit, buy, sell] = [f.number(rate.unit), priceWords(rate.buy, f), priceWords(rate.sell, f)];
  const moved = move === undefined ? [] : [signedPrice(move, f)];
  const spoken = [
    currency,
    name,
    `${t.unit} ${unit}`,
    `${t.buy} ${buy}`,
    `${t.sell} ${sell}`,
    ...moved.map((by) => `${t.move} ${by}`),
  ];

  return (
    <View className={classes('flex-row border-t border-hairline', chosen ? 'bg-brand-wash' : 'bg-card')}>
      <Touch
        role="checkbox"
        aria-label={t.pin(name)}
        aria-checked={pinned}
        onPress={() => onPin(currency)}
        className="w-11 items-center justify-center"
      >
        <Icon name={pinned ? 'star' : 'star-outline'} tone={pinned ? 'saffron' : 'outline'} size={18} />
      </Touch>
      <Touch
        role="radio"
        aria-checked={chosen}
        aria-label={spokenLabel(spoken.join(', '), [name, currency, ...moved, unit, buy, sell])}
        onPress={() => onChoose(currency)}
        className="flex-1"
      >
        <Columns figures={[unit, buy, sell]}>
          <Text variant="caption" tone="soft">
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="label">{currency}</Text>
            {chosen && <Icon name="checkmark-circle" tone="brand" size={16} />}
            {!!move && <Move by={move} />}
          </View>
        </Columns>
      </Touch>
    </View>
  );
});

interface ColumnsProps extends Pick<TextProps, 'variant' | 'tone'> {
  figures: readonly [unit: string, buy: string, sell: string];
  children: ReactNode;
}

/** A currency and its three figures. With large text, the figures take a line of their own. */
function Columns({ figures: [unit, buy, sell], children, ...look }: ColumnsProps) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap items-center py-1.5 pr-3">
      <View
        className={classes('grow flex-col-reverse', width / fontScale < 320 ? 'basis-full' : 'basis-[5rem]')}
      >
        {children}
      </View>
      <View className="max-w-full grow basis-[9rem] flex-row">
        <Text {...look} tone="soft" className="w-[22%] text-right">
          {unit}
        </Text>
        <Text {...look} className="flex-1 text-right">
          {buy}
        </Text>
        <Text {...look} className="flex-1 text-right">
          {sell}
        </Text>
      </View>
    </View>
  );
}
