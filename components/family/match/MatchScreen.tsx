import { router } from 'expo-router';
import { goBack, Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { EmptyState, Notice } from '@/components/ui/States';
import { comparableStars } from '@/core/family/match';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { matchStrings } from '@/lib/family/strings/match';
import { useSomeone, type Who } from '@/lib/family/use-family';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { WhoField } from '../picker/WhoField';
import { MangalikPair } from './MangalikPair';
import { MatchResult } from './MatchResult';

export function MatchScreen() {
  const t = useStrings(matchStrings);
  const almanac = useAlmanac();
  const [brideChoice, setBride] = useKeptState<Who>('family.bride');
  const [groomChoice, setGroom] = useKeptState<Who>('family.groom');
  const bride = useSomeone(brideChoice);
  const groom = useSomeone(groomChoice);
  const stars = bride && groom && comparableStars(almanac, groom, bride);
  return (
    <Screen title={t.title} onBack={() => goBack('/family')}>
      <WhoField label={t.bride} value={brideChoice} onChange={setBride} />
      <WhoField label={t.groom} value={groomChoice} onChange={setGroom} />
      {!(bride && groom) && <EmptyState icon="heart-outline" message={t.choose} />}
      {bride && groom && !stars && <Notice message={t.mixed} />}
      {stars && <MatchResult {...stars} names={`${bride.name} · ${groom.name}`} />}
      {stars && bride.person && groom.person && <MangalikPair bride={bride.person} groom={groom.person} />}
      {bride && groom && (
        <RowsCard>
          <Row
            icon="sparkles-outline"
            title={t.weddingDates}
            onPress={() => router.push('/muhurat?ceremony=bibaha')}
          />
        </RowsCard>
      )}
    </Screen>
  );
}
