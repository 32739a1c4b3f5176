import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLaterScreens } from '@/components/shell/LaterPart';
import { EmptyState, Skeleton } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { packRest } from '@/lib/packs/bundled';

interface AwaitedYearsProps {
  /** What to say if the download fails. */
  message?: 'yearNotLoaded' | 'remindersNotLoaded';
  meanwhile?: ReactNode;
}

function NotLoaded({ message = 'yearNotLoaded' }: AwaitedYearsProps) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message={useStrings(faultStrings)[message]}
      action={{ label: useStrings(commonStrings).retry, onPress: useLaterScreens(false).retry }}
    />
  );
}

/** Takes the place of something that needs the rest of the pack, while a browser fetches that. */
export function AwaitedYears({ message, meanwhile }: AwaitedYearsProps) {
  if (useStore(packRest, ({ status }) => status === 'failed')) return <NotLoaded message={message} />;
  return meanwhile === undefined ? <Skeleton blocks={['m-3 h-80']} /> : meanwhile;
}
