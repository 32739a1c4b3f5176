import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Instant } from '@/core/dates/types';
import { holds } from '@/core/day/local-day';
import { useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import type { PatroFact, PatroTable, Quality, TimedWords } from '@/lib/patro/words/types';
import type { GrahaTable } from '@/lib/patro/words/grahas';
import { classes } from '@/lib/theme/classes';
import { useNow } from '@/lib/time/use-time';
import { Term, TermHeading } from './Term';

const isPresent = ({ interval }: TimedWords, now: Instant) => !!interval && holds(interval, now);

const stripe = (index: number, present = false) =>
  classes('flex-row items-center rounded-lg', present ? 'bg-saffron-wash' : index % 2 === 0 && 'bg-well');

function QualityMark({ quality, size }: { quality: Quality; size: number }) {
  const t = useStrings(patroStrings);
  const good = quality === 'good';
  return (
    <View accessible role="img" aria-label={t[quality]}>
      <Icon
        name={good ? 'checkmark-circle' : 'remove-circle-outline'}
        tone={good ? 'green' : 'red'}
        size={size}
      />
    </View>
  );
}

function NameAndTime({ row, present, small }: { row: TimedWords; present: boolean; small?: boolean }) {
  const t = useStrings(patroStrings);
  const under = [present && t.now, ...(row.details ?? [])].filter(Boolean).join(' · ');
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1 pt-0.5">
      <View>
        <Text variant={small ? 'link' : 'label'}>{row.label}</Text>
        {!!under && (
          <Text
            variant="small"
            tone={present ? 'saffron' : 'soft'}
            className={present ? 'font-semibold' : undefined}
          >
            {under}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="soft">
        {row.value}
      </Text>
    </View>
  );
}

export function TimeRows({ facts }: { facts: readonly PatroFact[] }) {
  const now = useNow();
  return facts.map((fact, index) => (
    <Term key={index} term={fact} className={classes(stripe(index), 'min-h-11 gap-2 px-3 py-1')}>
      {fact.quality ? (
        <QualityMark quality={fact.quality} size={16} />
      ) : (
        <Icon name="information-circle-outline" tone="outline" size={16} />
      )}
      <NameAndTime row={fact} present={isPresent(fact, now)} />
    </Term>
  ));
}

export function StartsTable({ table }: { table: PatroTable }) {
  const now = useNow();
  return (
    <>
      <TermHeading term={table} />
      <View className="flex-row flex-wrap gap-1.5">
        {table.columns.map(({ heading, rows }, column) => (
          <View key={column} className="min-w-[8.5rem] flex-1">
            {heading && (
              <Text variant="caption" tone="soft" className="px-2 pb-1">
                {heading}
              </Text>
            )}
            {rows.map((row, index) => (
              <View
                key={index}
                className={classes(stripe(index, isPresent(row, now)), 'min-h-[38px] gap-1 px-2')}
              >
                {row.quality && <QualityMark quality={row.quality} size={14} />}
                <NameAndTime small row={row} present={isPresent(row, now)} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

export function GrahaRows({ table, wideValues }: { table: GrahaTable; wideValues?: boolean }) {
  return (
    <>
      <TermHeading term={table} />
      {table.rows.map(({ name, mark, sign, value }, index) => (
        <View key={name} className={classes(stripe(index), 'flex-wrap gap-x-2 px-3 pb-1.5 pt-2')}>
          <Text variant="label" className="grow">
            {name}
            {mark && <Text variant="small" tone="saffron" className="font-semibold">{`  ${mark}`}</Text>}
          </Text>
          <Text className="w-[4.75rem]">{sign}</Text>
          <Text
            variant="caption"
            tone="soft"
            className={classes('text-right', wideValues ? 'w-[6.75rem]' : 'w-[3.5rem]')}
          >
            {value}
          </Text>
        </View>
      ))}
    </>
  );
}
