import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { addDays, type Instant, type Interval } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { CHANGING_ELEMENTS } from '@/core/day/elements';
import { timelineOf } from '@/core/day/timeline';
import { dayStrings } from '@/lib/day/strings';
import { elementStrings, spanName } from '@/lib/day/words/elements';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useNow } from '@/lib/time/use-time';

/** The least share of the day that has room for a name on a phone. The table names them all. */
const NAMED_SHARE = 0.27;

const shareAt = ({ start, end }: Interval, instant: Instant) =>
  Math.min(Math.max((instant - start) / (end - start), 0), 1);

const placeOf = (whole: Interval, instant: Instant) => ({
  left: `${shareAt(whole, instant) * 100}%` as const,
});
type Place = ReturnType<typeof placeOf>;

interface BandProps {
  whole: Interval;
  parts: (Interval & { name: string })[];
  /** Where the present moment lies, on the day that holds it. */
  now?: Place;
}

function Band({ whole, parts, now }: BandProps) {
  return (
    <View className="min-h-7 flex-row overflow-hidden rounded-lg border border-outline">
      {parts.map(({ start, end, name }, index) => {
        const share = shareAt(whole, end) - shareAt(whole, start);
        return (
          <View
            key={index}
            style={{ width: `${share * 100}%` }}
            className={`justify-center border-outline ${index % 2 ? 'bg-brand-wash' : 'bg-saffron-wash'} ${index > 0 ? 'border-l' : ''}`}
          >
            {share >= NAMED_SHARE && (
              <Text variant="cell" className="text-center font-semibold">
                {name}
              </Text>
            )}
          </View>
        );
      })}
      {/* Two notches, since a line would strike through the names. */}
      {now && <View className="absolute -ml-px h-full w-0.5 border-y-[6px] border-red" style={now} />}
    </View>
  );
}

/** The day from sunrise to sunrise, with a band for each element. */
export function Timeline({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const labels = useStrings(elementStrings);
  const whole = timelineOf(day, f.zone, useNow());
  const sunset = whole.light.findLast(({ isDay, start }) => !isDay && start > whole.start)?.start;
  const now = whole.now === undefined ? undefined : placeOf(whole, whole.now);
  // A vara begins at sunrise, so in the small hours the day before's still holds.
  const [first, second] = whole.light;
  const dawn = second && !first!.isDay ? second.start : whole.start;
  const bands = [
    {
      label: labels.vara,
      parts: [
        { start: whole.start, end: dawn, name: f.weekday(addDays(day.number, -1)) },
        { start: dawn, end: whole.end, name: f.weekday(day.number) },
      ].filter(({ start, end }) => end > start),
    },
    ...CHANGING_ELEMENTS.map((series) => ({
      label: labels[series],
      parts: day.almanac.panchanga
        .during(series, whole)
        .map((span) => ({ ...span, name: spanName(series, span, f) })),
    })),
  ];

  return (
    <Card accessible role="img" aria-label={t.timeline} className="pb-1">
      <View className="gap-1 pb-5">
        <View className="flex-row justify-between">
          <Text variant="cell" tone="soft">
            {f.time(whole.start)}
          </Text>
          {sunset !== undefined && (
            <Text
              variant="cell"
              tone="soft"
              className="absolute -ml-6 w-12 text-center"
              style={placeOf(whole, sunset)}
            >
              {f.time(sunset)}
            </Text>
          )}
          <Text variant="cell" tone="soft">
            {f.time(whole.end)}
          </Text>
        </View>
        <Band
          whole={whole}
          now={now}
          parts={whole.light.map((part) => ({ ...part, name: part.isDay ? t.daytime : t.night }))}
        />
        {bands.map(({ label, parts }) => (
          <View key={label}>
            <Text variant="cell" tone="soft">
              {label}
            </Text>
            <Band whole={whole} parts={parts} now={now} />
          </View>
        ))}
        {now && (
          <Text
            testID="now-mark"
            variant="cell"
            tone="red"
            className="absolute bottom-0 -ml-6 w-12 text-center font-semibold"
            style={now}
          >
            {t.now}
          </Text>
        )}
      </View>
    </Card>
  );
}
