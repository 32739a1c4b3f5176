import { useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { isBhadra } from '@/core/almanac/panchanga/vasa';
import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { CHANGING_ELEMENTS } from '@/core/day/elements';
import { localDayOf } from '@/core/day/local-day';
import { timelineOf, type Timeline as Whole } from '@/core/day/timeline';
import { dayStrings } from '@/lib/day/strings';
import { elementStrings, spanName, type NamedSeries } from '@/lib/day/words/elements';
import type { Formatter } from '@/lib/i18n/formatter';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useNow } from '@/lib/time/use-time';
import { DaylightStrip, SunMarks } from './Daylight';
import { Lane, useSpanLooks, type LaneSpan } from './Lane';
import { shareAt } from './share';

const LABEL_WIDTH = { en: 68, ne: 42 };

/** The card's inside on a phone, until it is measured. */
const USUAL_WIDTH = 302;

function spansOf(day: Day, series: NamedSeries, whole: Whole, dawn: Instant, f: Formatter): LaneSpan[] {
  return day.almanac.panchanga.during(series, whole).map((span) => {
    const share = shareAt(whole, span.end) - shareAt(whole, span.start);
    const name = spanName(series, span, f);
    if (series === 'karana' && isBhadra(span.number))
      return { share, look: 'bhadra', names: [dayStrings[f.language].bhadra(name), name] };
    if (span.start > dawn)
      return { share, look: 'other', names: [`${name}, ${f.from(span.start, day.number)}`, name] };
    return { share, look: span.end > dawn ? 'atSunrise' : 'other', names: [name] };
  });
}

function Key({ mark, label }: { mark: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={classes('h-2.5 w-2.5 rounded-sm', mark)} />
      <Text variant="cell" tone="soft" className="pt-0.5">
        {label}
      </Text>
    </View>
  );
}

/** The city's day from sunrise to sunrise, with a lane for each element that changes. */
export function Timeline({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const labels = useStrings(elementStrings);
  const f = useFormat();
  const looks = useSpanLooks();
  const whole = timelineOf(day, f.zone, useNow());
  const [outerWidth, setOuterWidth] = useState(USUAL_WIDTH);
  const indent = LABEL_WIDTH[f.language];
  const width = outerWidth - indent;
  const dawn = localDayOf(day).whole.start;
  const lanes = CHANGING_ELEMENTS.map((series) => ({
    label: labels[series],
    spans: spansOf(day, series, whole, dawn, f),
  }));
  const spoken = lanes.map(
    ({ label, spans }) => `${label}: ${spans.map(({ names }) => names[0]).join('; ')}`,
  );

  return (
    <Section title={t.timeline}>
      <Card testID="timeline" className="gap-1.5 p-3 pb-2">
        <View className="flex-row" style={{ marginLeft: indent }}>
          <SunMarks day={day} whole={whole} />
        </View>
        <View
          accessible
          role="img"
          aria-label={spoken.join('. ')}
          className="gap-[5px]"
          onLayout={({ nativeEvent: { layout } }) => layout.width > indent && setOuterWidth(layout.width)}
        >
          {whole.now !== undefined && (
            // It passes behind the lanes, since over them it would strike through their names.
            <View testID="now-mark" className="absolute -inset-y-1.5 right-0" style={{ left: indent }}>
              <View
                className="-ml-px w-[3px] flex-1 rounded-sm bg-saffron"
                style={{ left: `${shareAt(whole, whole.now) * 100}%` }}
              />
            </View>
          )}
          <View className="flex-row" style={{ marginLeft: indent }}>
            <DaylightStrip day={day} whole={whole} width={width} />
          </View>
          {lanes.map(({ label, spans }) => (
            <View key={label} className="flex-row items-center">
              <Text variant="cell" tone="soft" className="pt-0.5" style={{ width: indent }}>
                {label}
              </Text>
              <Lane spans={spans} width={width} />
            </View>
          ))}
        </View>
        <View className="flex-row flex-wrap gap-x-3 pt-1" style={{ marginLeft: indent }}>
          <Key mark={looks.atSunrise.ground} label={t.atSunrise} />
          <Key mark={looks.other.ground} label={whole.start < dawn ? t.atOtherTimes : t.later} />
          {whole.now !== undefined && <Key mark="w-[3px] bg-saffron" label={t.now} />}
        </View>
      </Card>
    </Section>
  );
}
