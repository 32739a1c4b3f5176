import { useState } from 'react';
import { Art } from '@/components/art/Art';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { Fold } from '@/components/ui/Fold';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { BirthChart } from '@/core/family/chart';
import type { Lord } from '@/core/family/dashas';
import { CHART_KINDS, type ChartKind } from '@/core/family/houses';
import { CHART_SIZE, chartDrawing } from '@/lib/art/birth-chart';
import { birthStrings } from '@/lib/family/strings/birth';
import { CHART_COLUMNS, chartRows, drawnHouses } from '@/lib/family/words/chart';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useColours } from '@/lib/theme/use-theme';

interface ChartProps {
  chart: BirthChart;
  kind: ChartKind;
  /** The lord of the running dasha. */
  stressed?: Lord;
}

/** Its letters grow with the picture and not with the text size, which the table follows. */
function Diagram({ chart, kind, stressed }: ChartProps) {
  const t = useStrings(birthStrings);
  const f = useFormat();
  const [scale, setScale] = useState(1);
  const sized = (size: number) => ({ fontSize: size * scale, lineHeight: size * scale * 1.42 });
  return (
    <View
      accessible
      role="img"
      aria-label={t.charts[kind]}
      style={{ aspectRatio: CHART_SIZE.width / CHART_SIZE.height }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setScale(layout.width / CHART_SIZE.width)
      }
    >
      <View className="absolute inset-0">
        <Art drawing={chartDrawing(useColours())} width="100%" height="100%" />
      </View>
      {drawnHouses(chart, kind, f).map(({ sign, numberBox, namesBox, occupants }) => [
        <View key={sign} className="absolute items-center justify-center" style={numberBox}>
          <Text allowFontScaling={false} tone="soft" style={sized(11)}>
            {sign}
          </Text>
        </View>,
        occupants.length > 0 && (
          <View
            key={`in ${sign}`}
            className="absolute flex-row flex-wrap content-center justify-center gap-x-[4px]"
            style={namesBox}
          >
            {occupants.map(({ key, name }) => (
              <Text
                key={key}
                variant="label"
                allowFontScaling={false}
                tone={key === 'lagna' ? 'brand' : key === stressed ? 'saffron' : 'ink'}
                style={sized(occupants.length > 6 ? 11 : 14)}
              >
                {name}
              </Text>
            ))}
          </View>
        ),
      ])}
    </View>
  );
}

const COLUMN_WIDTHS = {
  graha: 'min-w-[5.5rem] flex-1',
  sign: 'w-[4.75rem]',
  house: 'w-[2.5rem] text-center',
  degrees: 'w-[3.5rem] text-right',
};
const TABLE_ROW = 'flex-row flex-wrap items-center rounded-lg px-2 pb-1.5 pt-2';

function Table({ chart, kind }: ChartProps) {
  const t = useStrings(birthStrings);
  const f = useFormat();
  return (
    <View role="table" aria-label={t.charts[kind]}>
      <View role="row" className={TABLE_ROW}>
        {CHART_COLUMNS.map((key) => (
          <Text key={key} role="columnheader" variant="caption" tone="soft" className={COLUMN_WIDTHS[key]}>
            {t.columns[key]}
          </Text>
        ))}
      </View>
      {chartRows(chart, kind, f).map((row, index) => (
        // A phone's screen reader knows no tables, so each row is also one sentence.
        <View
          key={row.graha}
          accessible
          role="row"
          aria-label={`${row.graha}: ${row.sign} ${row.degrees}, ${t.columns.house} ${row.house}`}
          className={classes(TABLE_ROW, index % 2 === 0 && 'bg-well')}
        >
          {CHART_COLUMNS.map((key) => (
            <Text
              key={key}
              role={key === 'graha' ? 'rowheader' : 'cell'}
              variant={key === 'graha' ? 'link' : 'body'}
              className={COLUMN_WIDTHS[key]}
            >
              {row[key]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ChartCard(props: Omit<ChartProps, 'kind'>) {
  const t = useStrings(birthStrings);
  const [kind, setKind] = useState<ChartKind>('lagna');
  return (
    <Card className="overflow-hidden p-0">
      <View className="p-1.5">
        <Segments
          label={t.chart}
          options={CHART_KINDS.map((value) => ({ value, label: t.tabs[value] }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <View className="px-3 pt-1">
        <Diagram {...props} kind={kind} />
      </View>
      <Fold name="chart-table" title={t.table}>
        <Table {...props} kind={kind} />
      </Fold>
    </Card>
  );
}
