import { router } from 'expo-router';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { ritesOf, type Ceremony, type Rite } from '@/core/almanac/muhurat/types';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { CATALOG, readerPath, textsForFestivals } from '@/lib/karmakanda/catalog';
import { karmakandaStrings } from '@/lib/karmakanda/strings';

interface RiteLinkProps {
  /** A festival's id. */
  festival?: string;
  ceremony?: Ceremony | Rite;
  className?: string;
  /** Called just before the text opens, so that a sheet can close. */
  onOpen?: () => void;
}

/** Leads to the texts of a festival or a ceremony. Draws nothing where the library has none. */
export function RiteLink({ festival, ceremony, className, onOpen }: RiteLinkProps) {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const rites = ceremony ? ritesOf(ceremony) : [];
  const entries = festival
    ? textsForFestivals([festival])
    : CATALOG.filter(({ muhurat }) => muhurat && rites.includes(muhurat));
  if (entries.length === 0) return null;
  return (
    <RowsCard className={className}>
      {entries.map((entry) => (
        <Row
          key={entry.id}
          icon="book-outline"
          title={entry.recitation ? f.name(entry.title) : `${f.name(entry.title)}: ${t.readText}`}
          className="min-h-11"
          onPress={() => {
            onOpen?.();
            router.navigate(readerPath(entry));
          }}
        />
      ))}
    </RowsCard>
  );
}
