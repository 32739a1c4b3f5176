import { useState } from 'react';
import { Keyboard } from 'react-native';
import { HeroCard } from '@/components/art/HeroCard';
import { IconButton } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Field, PickerField } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Rate } from '@/core/api/forex';
import { formatAmount, formatPrice, parseAmount } from '@/core/forex/amount';
import { convert, exchangeOf, type Direction } from '@/core/forex/convert';
import { currencyName, decimalsOf, RUPEE } from '@/core/forex/currencies';
import { forexStrings } from '@/lib/forex/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';

/** What an empty field stands for when rupees are being changed. */
const SAMPLE_RUPEES = 1000;

/** A result of more characters is set smaller, so that it stays on one line. */
const LONG_SUM = 9;

interface CalculatorProps {
  rates: readonly Rate[];
  rate: Rate;
  onChoose(currency: string): void;
}

export function Calculator({ rates, rate, onChoose }: CalculatorProps) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const [typed, setTyped] = useKeptState('forex.amount', '');
  const [direction, setDirection] = useKeptState<Direction>('forex.direction', 'to-rupees');

  const { from, to, price } = exchangeOf(rate, direction);
  const sample = `${from === RUPEE ? SAMPLE_RUPEES : rate.unit}`;
  const parsed = parseAmount(typed, decimalsOf(from));
  const error = parsed.kind === 'amount' || parsed.kind === 'empty' ? undefined : t.problems[parsed.kind];
  const amount = parsed.kind === 'amount' ? parsed.value : sample;
  const given = formatAmount(amount, amount.includes('.') ? decimalsOf(from) : 0);
  const received = formatAmount(convert(amount, rate, direction));
  const sign = (code: string) => (code === RUPEE ? t.rupees : code);
  const money = (code: string, value: string) => `${sign(code)} ${f.digits(value)}`;
  const unitRate = `${money(rate.currency, `${rate.unit}`)} = ${money(RUPEE, formatPrice(rate[price]))}`;
  const sumIsRate = !error && from !== RUPEE && amount === sample;

  return (
    <>
      <HeroCard
        className="flex-row flex-wrap items-center gap-2 px-5 py-4"
        foot={
          <Text variant="caption" tone="hero-soft" className="px-1">
            {sumIsRate ? t.price[price] : `${t.price[price]}: ${unitRate}`}
          </Text>
        }
      >
        <View role="status" aria-live="polite" className="max-w-full grow basis-[10rem]">
          <Text variant="row" tone="hero-soft">
            {money(from, error ? '—' : `${given} =`)}
          </Text>
          <Text variant={received.length > LONG_SUM ? 'title' : 'result'} tone="white">
            {money(to, error ? '—' : received)}
          </Text>
        </View>
        <IconButton
          label={t.swap}
          icon="swap-vertical-outline"
          variant="gold"
          onPress={() => setDirection(from === RUPEE ? 'to-rupees' : 'from-rupees')}
        />
      </HeroCard>
      <Card className="gap-3 md:flex-row">
        <CurrencyPicker rates={rates} rate={rate} onChoose={onChoose} />
        <Field
          className="md:flex-1"
          label={t.amountIn(sign(from))}
          placeholder={f.digits(formatAmount(sample))}
          value={typed}
          onChangeText={setTyped}
          error={error}
          inputMode="decimal"
          enterKeyHint="done"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </>
  );
}

function CurrencyPicker({ rates, rate, onChoose }: CalculatorProps) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <View className="md:flex-1">
      <PickerField
        label={t.currency}
        value={`${f.name(currencyName(rate.currency))} (${rate.currency})`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet visible={open} title={t.currency} onClose={() => setOpen(false)}>
        <CurrencyOptions
          rates={rates}
          rate={rate}
          onChoose={(currency) => {
            onChoose(currency);
            setOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

function CurrencyOptions({ rates, rate, onChoose }: CalculatorProps) {
  const t = useStrings(forexStrings);
  const f = useFormat();
  return (
    <RowsCard role="radiogroup" aria-label={t.currency}>
      {rates.map(({ currency }) => (
        <OptionRow
          key={currency}
          title={f.name(currencyName(currency))}
          detail={currency}
          selected={currency === rate.currency}
          onPress={() => onChoose(currency)}
        />
      ))}
    </RowsCard>
  );
}
