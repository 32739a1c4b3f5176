import { router } from 'expo-router';
import { MotifBox } from '@/components/art/FestivalBox';
import { RowsCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBox, type WashTone } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import type { CatalogEntry } from '@/core/karmakanda/schema';
import { motifOf } from '@/lib/art/festival-motif';
import { useFormat } from '@/lib/i18n/use-i18n';
import { readerPath } from '@/lib/karmakanda/catalog';

const EMBLEMS: Record<CatalogEntry['group'], { icon: IconName; tone: WashTone }> = {
  daily: { icon: 'sunny-outline', tone: 'brand' },
  aartis: { icon: 'flame-outline', tone: 'saffron' },
  festivals: { icon: 'sparkles-outline', tone: 'saffron' },
  life: { icon: 'flower-outline', tone: 'brand' },
  home: { icon: 'home-outline', tone: 'saffron' },
  ancestors: { icon: 'water-outline', tone: 'soft' },
  hymns: { icon: 'book-outline', tone: 'brand' },
};

function Emblem({ entry: { group, festivals } }: { entry: CatalogEntry }) {
  const motif = group === 'festivals' && festivals && motifOf(festivals[0]!);
  return motif ? <MotifBox name={motif} /> : <IconBox {...EMBLEMS[group]} />;
}

/** A card of texts, each of which opens. */
export function Entries({ entries }: { entries: readonly CatalogEntry[] }) {
  const f = useFormat();
  if (entries.length === 0) return null;
  return (
    <RowsCard inset="box">
      {entries.map((entry) => (
        <Row
          key={entry.id}
          leading={<Emblem entry={entry} />}
          title={f.name(entry.title)}
          detail={f.name(entry.summary)}
          onPress={() => router.navigate(readerPath(entry))}
        />
      ))}
    </RowsCard>
  );
}
