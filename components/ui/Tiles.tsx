import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Lays FactTiles two across. */
export function FactTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function FactLabel({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {icon && <Icon name={icon} tone="saffron" size={16} />}
      <Text variant="caption" tone="soft" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function FactTile({
  label,
  value,
  hint,
  icon,
}: {
  label: string;
  value: string;
  hint?: string;
  icon?: IconName;
}) {
  return (
    <View className="min-w-[7rem] grow basis-2/5 rounded-lg bg-well px-3 py-2.5">
      <FactLabel label={label} icon={icon} />
      <Text variant="heading">{value}</Text>
      {!!hint && (
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The BS day over its month, at the head of a row. */
export function DateBlock({ day, holiday }: { day: DayNumber; holiday?: boolean }) {
  const f = useFormat();
  const { calendar } = useAlmanac();
  const date = calendar.toDate(calendar.hasDay(day) ? 'BS' : 'AD', day);
  return (
    <View
      className={classes(
        'min-w-[3.5rem] items-center rounded-lg px-1 pb-1',
        holiday ? 'bg-red-wash' : 'bg-well',
      )}
    >
      <Text variant="result" tone={holiday ? 'red' : 'ink'}>
        {f.number(date.day)}
      </Text>
      <Text variant="small" tone="soft" className="-mt-[0.375rem]">
        {f.month(date.era, date.month)}
      </Text>
    </View>
  );
}

const WASHES = { brand: 'bg-brand-wash', saffron: 'bg-saffron-wash', red: 'bg-red-wash', soft: 'bg-well' };

/** A small rounded label. A time window is a brand pill with the "time-outline" icon. */
export function Pill({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: keyof typeof WASHES;
  icon?: IconName;
}) {
  return (
    <View
      className={classes('max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-0.5', WASHES[tone])}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
