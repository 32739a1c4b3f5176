import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack, Screen } from '@/components/shell/Screen';
import { EmptyState, Notice, Skeleton } from '@/components/ui/States';
import type { Person } from '@/core/family/person';
import { familyStrings } from '@/lib/family/strings/family';
import { useFamily } from '@/lib/family/use-family';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';

/** Draws a saved person's screen or, in its place, one that says why it cannot. */
export function WithPerson({ id, children }: { id: string; children(person: Person): ReactNode }) {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const { status, members, reload } = useFamily();
  const member = members.find(({ person }) => person.id === id);
  if (member) return children(member.person);
  return (
    <Screen title={common.screens.family} onBack={() => goBack('/family')}>
      {status === 'loading' && <Skeleton blocks={['h-40']} />}
      {status === 'failed' && (
        <Notice error message={t.notRead} action={{ label: common.retry, onPress: () => void reload() }} />
      )}
      {status === 'ready' && (
        <EmptyState
          icon="people-outline"
          message={t.gone}
          action={{ label: t.seeFamily, onPress: () => router.dismissTo('/family') }}
        />
      )}
    </Screen>
  );
}
