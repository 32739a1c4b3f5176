import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { RiteListItem } from '@/lib/karmakanda/rows';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

/** Points left above the present step, to show the one or two before it. */
const LEAD_IN = 96;

interface ContentsSheetProps {
  visible: boolean;
  rows: readonly RiteListItem[];
  /** The index of the row that is being read. */
  place: number;
  onChoose(key: string): void;
  onClose(): void;
}

export function ContentsSheet({ rows, place, onChoose, ...sheet }: ContentsSheetProps) {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const scroll = useRef<ScrollView>(null);
  const headings = rows.flatMap((row, index) => {
    if (row.kind === 'about' || row.kind === 'materials') return { key: row.key, index, title: t[row.kind] };
    if (row.kind !== 'step') return [];
    const number = row.number ? `${f.number(row.number)}. ` : '';
    return { key: row.key, index, title: number + f.name(row.step.title) };
  });
  const current = headings.filter(({ index }) => index <= place).pop() ?? headings[0];
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroll.current?.scrollTo({ y: Math.max(layout.y - LEAD_IN, 0), animated: false });
  return (
    <Sheet title={t.contents} scrollRef={scroll} {...sheet}>
      <RowsCard>
        {headings.map(({ key, title }) => {
          const here = key === current?.key;
          return (
            <View key={key} onLayout={here ? reveal : undefined}>
              <Row
                title={title}
                detail={here ? t.here : undefined}
                trailing={here && <Icon name="bookmark" tone="brand" size={16} />}
                className={here ? 'min-h-11 bg-brand-wash' : 'min-h-11 bg-card'}
                onPress={() => onChoose(key)}
              />
            </View>
          );
        })}
      </RowsCard>
    </Sheet>
  );
}
