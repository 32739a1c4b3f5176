import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { BackupProblem } from '@/lib/backup/problem';
import { addsAnything, type SectionPlan } from '@/lib/backup/section';
import { backupStrings } from '@/lib/backup/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

const TITLES_SHOWN = 8;

export function RestoreRefusal({ problem }: { problem: BackupProblem }) {
  const t = useStrings(backupStrings);
  const f = useFormat();

  function cause() {
    if (problem.kind === 'too-many') return t.tooMany(f.name(problem.section), f.number(problem.limit));
    if (problem.kind !== 'bad-field') return t.problems[problem.kind];
    const { section, position, field } = problem;
    return t.badField(position ? t.numbered(f.name(section), f.number(position)) : f.name(section), field);
  }

  return <Notice error message={`${cause()} ${t.unchanged}`} />;
}

function SectionRow({ plan }: { plan: SectionPlan }) {
  const t = useStrings(backupStrings);
  const f = useFormat();
  const { name, counts, titles = [] } = plan;
  const adds = addsAnything(plan);
  const counted = (['added', 'updated', 'kept'] as const)
    .flatMap((group) => (counts?.[group] ? `${t.counts[group]}: ${f.number(counts[group])}` : []))
    .join(' · ');
  return (
    <Row
      icon={adds ? 'add-circle-outline' : 'checkmark-outline'}
      tone={adds ? undefined : 'soft'}
      title={f.name(name)}
      detail={counted || (adds ? t.willRestore : t.nothingToAdd)}
    >
      {titles.length > 0 && (
        <Text variant="caption" tone="soft">
          {titles.slice(0, TITLES_SHOWN).join(' · ') + (titles.length > TITLES_SHOWN ? ' · …' : '')}
        </Text>
      )}
    </Row>
  );
}

export function RestorePreview({ plans }: { plans: readonly SectionPlan[] }) {
  const t = useStrings(backupStrings);
  return (
    <>
      <Text tone="soft">{plans.some(addsAnything) ? t.mergeNote : t.nothingNew}</Text>
      {plans.length > 0 && (
        <RowsCard>
          {plans.map((plan) => (
            <SectionRow key={plan.key} plan={plan} />
          ))}
        </RowsCard>
      )}
    </>
  );
}
