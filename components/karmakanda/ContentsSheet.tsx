import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { RiteListItem } from '@/lib/karmakanda/rows';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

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
  const headings = rows.flatMap((row, index) => {
    if (row.kind === 'verse' || row.kind === 'sankalpa') return [];
    const title = row.kind === 'step' ? `${f.number(row.number)}. ${f.name(row.step.title)}` : t[row.kind];
    return { key: row.key, index, title };
  });
  const current = headings.filter(({ index }) => index <= place).pop();
  return (
    <Sheet title={t.contents} {...sheet}>
      <RowsCard>
        {headings.map(({ key, title }) => {
          const here = key === current?.key;
          return (
            <Row
              key={key}
              title={title}
              detail={here ? t.here : undefined}
              trailing={here && <Icon name="bookmark" tone="brand" size={16} />}
              className={here ? 'min-h-11 bg-brand-wash' : 'min-h-11 bg-card'}
              onPress={() => onChoose(key)}
            />
          );
        })}
      </RowsCard>
    </Sheet>
  );
}
