import type { ReactNode } from 'react';
import type { DayNumber } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { WASHES, type WashTone } from './LeadingBox';
import { Text } from './Text';
import { View } from './View';

/** Lays FactTiles two across. */
export function FactTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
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
    <View className="min-w-[7rem] grow basis-2/5 rounded-lg bg-well px-3 py-2">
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

/** A number over a short word, at the head of a row. */
export function DateBox({ number, word, tone = 'brand' }: { number: string; word: string; tone?: WashTone }) {
  return (
    <View
      className={classes(
        'min-h-11 min-w-[2.75rem] items-center justify-center rounded-lg px-0.5',
        WASHES[tone],
      )}
    >
      <Text variant="heading" tone={tone} className="pt-0.5">
        {number}
      </Text>
      <Text variant="small" tone={tone} className="-mt-[0.25rem]">
        {word}
      </Text>
    </View>
  );
}

/** The BS day over its month. */
export function DateBlock({ day, holiday }: { day: DayNumber; holiday?: boolean }) {
  const f = useFormat();
  const { calendar } = useAlmanac();
  const date = calendar.toDate(calendar.hasDay(day) ? 'BS' : 'AD', day);
  return (
    <DateBox
      number={f.number(date.day)}
      word={f.month(date.era, date.month)}
      tone={holiday ? 'red' : 'brand'}
    />
  );
}

const PILLS = {
  brand: { ground: WASHES.brand, ink: 'brand' },
  saffron: { ground: WASHES.saffron, ink: 'saffron' },
  red: { ground: WASHES.red, ink: 'red' },
  soft: { ground: WASHES.soft, ink: 'soft' },
  'on-hero': { ground: 'bg-night', ink: 'hero-soft' },
  'red-on-hero': { ground: 'bg-vermilion', ink: 'white' },
} as const;

export interface PillProps {
  label: string;
  tone?: keyof typeof PILLS;
  icon?: IconName;
}

/** A small rounded label. A time window is a brand pill with the "time-outline" icon. */
export function Pill({ label, tone = 'brand', icon }: PillProps) {
  const { ground, ink } = PILLS[tone];
  return (
    <View
      className={classes(
        'min-h-[26px] max-w-full flex-row items-center gap-1 rounded-[13px] px-2.5 py-0.5',
        ground,
      )}
    >
      {icon && <Icon name={icon} tone={ink} size={14} />}
      <Text variant="caption" tone={ink} className="shrink pt-0.5 font-semibold">
        {label}
      </Text>
    </View>
  );
}
